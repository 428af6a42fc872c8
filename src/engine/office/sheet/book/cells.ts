import { columnOf, parseRange, SHEET_COLUMNS } from '@/domain/cellNames';
import type { CellRange, CellValue } from '@/domain/sheet';

import { unescapeXml } from '../../xml/escape';
import { damagedError, parseXml, writeXml } from '../../xml/syntax';
import { attribute, child, children, textOf } from '../../xml/tree';
import type { Cell } from '../model';
import { serialOfIsoDate } from './dates';
import { storedError } from './errors';
import { attributeIn, firstTagOf } from './rawTags';
import {
  fromExcelText,
  plainText,
  readRichText,
  type RichText,
  type SharedStrings,
} from './strings';

export interface Formula {
  /** A `spill` is an array that takes the size of its result. */
  readonly kind: 'plain' | 'shared' | 'array' | 'spill' | 'dataTable';
  /** Empty in a cell that shares the formula of another. */
  readonly text: string;
  /** Its start tag, as written. */
  readonly tag: string;
  readonly group: string | undefined;
  /** The cells that it fills or is shared with. */
  readonly range: CellRange | undefined;
}

export interface StoredCell extends Cell {
  /** The whole `c` element. Its `r` is brought up to date on saving. */
  readonly xml: string;
  readonly formula: Formula | undefined;
  readonly sharedString: number | undefined;
  /** In the user's words. */
  readonly staleReason: string | undefined;
}

export type CellReader = (rowXml: string) => StoredCell[];

interface Written {
  xml: string;
  name: string | undefined;
  style: string | undefined;
  type: string | undefined;
  formula: Formula | undefined;
  value: string | undefined;
  inline: RichText | undefined;
}

export function readFormula(tag: string, text: string, cellXml: string): Formula | undefined {
  if (!tag.includes('=')) {
    return text ? { kind: 'plain', text, tag, group: undefined, range: undefined } : undefined;
  }
  const type = attributeIn(tag, 't');
  const group = type === 'shared' ? attributeIn(tag, 'si') : undefined;
  // Excel gives each cell of a volatile array an empty formula.
  if (!text && group === undefined && type !== 'dataTable') return undefined;
  let kind: Formula['kind'] = group === undefined ? 'plain' : 'shared';
  if (type === 'dataTable') kind = type;
  if (type === 'array') kind = attributeIn(firstTagOf(cellXml), 'cm') ? 'spill' : type;
  const ref = kind === 'plain' ? undefined : attributeIn(tag, 'ref');
  return { kind, text, tag, group, range: ref ? parseRange(ref) : undefined };
}

/** A cell as Excel and most others write it. Matching it is far quicker than parsing it. */
const usualCell = (p: string) =>
  new RegExp(
    `<${p}c(?: r="([A-Z]+)\\d+")?(?: t="(\\w+)")?(?: s="(\\d+)")?(?: t="(\\w+)")?(?: cm="\\d+")?(?: ?/>|>` +
      `(?:(<${p}f(?: \\w+="[^"]*")* ?/?>)(?:([^<\\r]*)</${p}f>)?)?` +
      `(?:<${p}v(?: xml:space="preserve")?>([^<\\r]*)</${p}v>|<${p}v( ?)/>|` +
      `<${p}is><${p}t(?: xml:space="preserve")?>([^<\\r]*)</${p}t></${p}is>)?</${p}c>)`,
    'y',
  );

function matchUsualCells(rowXml: string, pattern: RegExp): Written[] | undefined {
  const cells: Written[] = [];
  const end = rowXml.lastIndexOf('</');
  for (pattern.lastIndex = rowXml.indexOf('>') + 1; pattern.lastIndex < end;) {
    const found = pattern.exec(rowXml);
    if (!found) return undefined;
    const xml = found[0];
    cells.push({
      xml,
      name: found[1],
      style: found[3],
      type: found[2] ?? found[4],
      formula: found[5] ? readFormula(found[5], plainText(found[6] ?? '').text, xml) : undefined,
      value: found[8] === undefined ? found[7] && unescapeXml(found[7]) : '',
      inline: found[9] === undefined ? undefined : plainText(found[9]),
    });
  }
  return cells;
}

const parseCells = (rowXml: string): Written[] =>
  children(parseXml(rowXml), 'c').map((cell) => {
    const [formula, value, inline] = ['f', 'v', 'is'].map((tag) => child(cell, tag));
    const xml = writeXml(cell);
    return {
      xml,
      name: attribute(cell, 'r')?.replace('$', '').toUpperCase(),
      style: attribute(cell, 's'),
      type: attribute(cell, 't'),
      formula:
        formula && readFormula(firstTagOf(writeXml(formula)), fromExcelText(textOf(formula)), xml),
      value: value && textOf(value),
      inline: inline && readRichText(inline),
    };
  });

function valueOf({ type, value }: Written, is1904: boolean): CellValue {
  if (value === undefined) return null;
  if (type === 'str' || type === 'inlineStr') return fromExcelText(value);
  const bare = value.trim();
  if (bare === '') return null;
  if (type === 'b') return bare === '1' || bare.toLowerCase() === 'true';
  if (type === 'e') return storedError(bare) ?? { error: bare };
  const number = (type === 'd' ? serialOfIsoDate(bare, is1904) : undefined) ?? Number(bare);
  return Number.isFinite(number) ? number : value;
}

/** Of two cells in one place, the later counts. */
const inOrder = (cells: StoredCell[]) =>
  [...new Map(cells.map((cell) => [cell.column, cell])).values()].sort(
    (one, other) => one.column - other.column,
  );

export function createCellReader(
  prefix: string,
  strings: SharedStrings,
  is1904: boolean,
): CellReader {
  const pattern = usualCell(prefix.replace(/[^\w:-]/g, '.'));
  return (rowXml) => {
    let column = -1;
    let isInOrder = true;
    const cells = (matchUsualCells(rowXml, pattern) ?? parseCells(rowXml)).map((written) => {
      const named = written.name ? columnOf(written.name) : -1;
      if (named >= 0 && named <= column) isInOrder = false;
      column = named >= 0 && named < SHEET_COLUMNS ? named : column + 1;
      if (column >= SHEET_COLUMNS) throw damagedError();
      const sharedString = written.type === 's' && written.value ? +written.value : undefined;
      const rich = sharedString === undefined ? written.inline : strings.at(sharedString);
      return {
        column,
        style: Number(written.style) || 0,
        value: rich ? rich.text : valueOf(written, is1904),
        runs: rich?.runs,
        isStale: false,
        xml: written.xml,
        formula: written.formula,
        sharedString,
        staleReason: undefined,
      };
    });
    return isInOrder ? cells : inOrder(cells);
  };
}
