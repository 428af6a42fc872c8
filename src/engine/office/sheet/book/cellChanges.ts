import type { CellValue } from '@/domain/sheet';

import { type NewAttributes, rewrite } from '../../xml/build';
import { escapeXml } from '../../xml/escape';
import { writeXml } from '../../xml/syntax';
import { isElement } from '../../xml/tree';
import type { TextRun } from '../model';
import { readFormula, type StoredCell } from './cells';
import { isError, storedError } from './errors';
import { enclose, firstTagOf, prefixOf, tagWith } from './rawTags';
import { toExcelText } from './strings';

const [FORMULA, VALUE] = ['f', '(?:v|is)'].map(
  (name) => new RegExp(`<((?:[\\w.-]+:)?${name})(?:\\s[^>]*?)?(?:/>|>[^]*?</\\1>)`, 'g'),
);

/** `rest` is whatever else it holds, which is kept. */
function takeApart(xml: string) {
  const tag = firstTagOf(xml);
  const content = tag.length === xml.length ? '' : xml.slice(tag.length, xml.lastIndexOf('</'));
  const formula = content.match(FORMULA)?.[0] ?? '';
  const others = content.replace(formula, '');
  const rest = others.replace(VALUE, '');
  return { tag, prefix: prefixOf(tag), formula, others, rest };
}

function writeValue(value: CellValue, p: string): { type: string | undefined; xml: string } {
  const as = (type: string | undefined, text: string) => ({ type, xml: `<${p}v>${text}</${p}v>` });
  if (typeof value === 'number') return as(undefined, String(value).toUpperCase());
  if (typeof value === 'string') return as('str', escapeXml(toExcelText(value)));
  if (typeof value === 'boolean') return as('b', value ? '1' : '0');
  return value && storedError(value.error) ? as('e', value.error) : { type: undefined, xml: '' };
}

function writeText(text: string, runs: readonly TextRun[] | undefined, p: string) {
  const lettersOf = (one: string) =>
    `<${p}t xml:space="preserve">${escapeXml(toExcelText(one))}</${p}t>`;
  // The shared strings, where a run may come from, can have another prefix than the sheet.
  const formatOf = ({ properties }: TextRun) =>
    properties
      ? writeXml(
          rewrite({ ...properties, prefix: p }, (one) =>
            isElement(one) ? { ...one, prefix: p } : one,
          ),
        )
      : '';
  const written = runs?.map((run) => `<${p}r>${formatOf(run)}${lettersOf(run.text)}</${p}r>`);
  return { type: 'inlineStr', xml: `<${p}is>${written?.join('') ?? lettersOf(text)}</${p}is>` };
}

const plainCell = (column: number, style: number, value: CellValue, xml: string): StoredCell => ({
  column,
  style,
  value,
  runs: undefined,
  isStale: false,
  xml,
  formula: undefined,
  sharedString: undefined,
  staleReason: undefined,
});

export const emptyCell = (prefix: string, column: number, style: number) =>
  plainCell(column, style, null, `<${prefix}c r=""${style ? ` s="${style}"` : ''}/>`);

export const isEmpty = (cell: StoredCell | undefined) =>
  !cell || (cell.value === null && !cell.formula);

export const isSameValue = (one: CellValue, other: CellValue) =>
  one === other || (isError(one) && isError(other) && one.error === other.error);

/** A constant in place of all that it held. Text goes inline, so the shared strings stay as they are. */
export function withValue(
  cell: StoredCell,
  value: CellValue,
  style = cell.style,
  runs?: readonly TextRun[],
): StoredCell {
  const { tag, prefix, rest } = takeApart(cell.xml);
  const written =
    typeof value === 'string' ? writeText(value, runs, prefix) : writeValue(value, prefix);
  const changes = { s: style || undefined, t: written.type, cm: undefined, vm: undefined };
  const xml = enclose(tagWith(tag, changes), 'c', written.xml + rest);
  return { ...plainCell(cell.column, style, value, xml), runs };
}

/** A stale result is shown with a mark, and is left out of the file, where nothing could mark it. */
export function withResult(cell: StoredCell, value: CellValue, staleReason?: string): StoredCell {
  const { tag, prefix, formula, rest } = takeApart(cell.xml);
  const isStale = staleReason !== undefined;
  const written = writeValue(isStale ? null : value, prefix);
  const newTag = tagWith(tag, { t: written.type, vm: undefined });
  const xml = enclose(newTag, 'c', formula + written.xml + rest);
  return { ...cell, value, runs: undefined, isStale, xml, sharedString: undefined, staleReason };
}

export function withFormula(
  cell: StoredCell,
  text: string,
  attributes: NewAttributes = {},
  cellAttributes: NewAttributes = {},
): StoredCell {
  const { tag, prefix, others } = takeApart(cell.xml);
  const formulaTag = tagWith(cell.formula?.tag ?? `<${prefix}f>`, attributes);
  const written = enclose(formulaTag, 'f', escapeXml(toExcelText(text)));
  const xml = enclose(tagWith(tag, cellAttributes), 'c', written + others);
  return { ...cell, xml, formula: readFormula(formulaTag, text, xml) };
}

/** Whether Excel has to calculate it on opening the file. */
export const lacksStoredResult = ({ formula, isStale, value }: StoredCell) =>
  formula !== undefined &&
  (isStale || value === null || (isError(value) && !storedError(value.error)));
