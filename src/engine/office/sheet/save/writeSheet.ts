import { cellName, rangeName } from '@/domain/cellNames';
import type { Task } from '@/domain/task';

import { joinXml } from '../../xml/cut';
import { writeXml } from '../../xml/syntax';
import { child } from '../../xml/tree';
import type { Sheet } from '../book/book';
import { lacksStoredResult } from '../book/cellChanges';
import type { StoredCell } from '../book/cells';
import { columnCountOf, rangeIn } from '../book/layout';
import { enclose, firstTagOf, tagWith, withTag } from '../book/rawTags';
import { cutIntoRows } from '../book/readSheet';
import { cellsIn, eachRow, type Row } from '../book/rows';

const OWN_EXTENSIONS = /<(?:\w+:)?extLst[\s>](?![^]*<\/(?:\w+:)?c>)[^]*(?=<\/)/;

function writeCell({ xml, column }: StoredCell, row: number, usualOpening: string): string {
  const r = cellName({ row, column });
  if (xml.startsWith(usualOpening)) {
    return usualOpening + r + xml.slice(xml.indexOf('"', usualOpening.length));
  }
  const tag = firstTagOf(xml);
  return tagWith(tag, { r }) + xml.slice(tag.length);
}

/** A row that has only moved gets its new number without being parsed, if its cells are named as usual. */
function renumbered(content: string, from: number, to: number, prefix: string): string | undefined {
  const [opening, old] = [`<${prefix}c`, `${from + 1}"`];
  const stretches = content.split(opening);
  for (let at = 1; at < stretches.length; at++) {
    const stretch = stretches[at];
    const end = stretch.indexOf('"', ' r="'.length) + 1;
    if (!stretch.startsWith(' r="') || !stretch.endsWith(old, end)) return undefined;
    stretches[at] = `${stretch.slice(0, end - old.length)}${to + 1}"${stretch.slice(end)}`;
  }
  return stretches.join(opening);
}

function writeRow(sheet: Sheet, row: Row, index: number): string {
  const { xml, writtenAt, isEdited } = row;
  if (writtenAt === index) return xml;
  const old = firstTagOf(xml);
  // `spans` is a hint about the columns in use, and optional.
  const tag = tagWith(old, isEdited ? { r: index + 1, spans: undefined } : { r: index + 1 });
  if (writtenAt >= 0 && !xml.includes('<!')) {
    const rest = renumbered(xml.slice(old.length), writtenAt, index, sheet.prefix);
    if (rest !== undefined) return tag + rest;
  }
  const usualOpening = `<${sheet.prefix}c r="`;
  const cells = cellsIn(sheet, row).map((cell) => writeCell(cell, index, usualOpening));
  const extensions = xml.includes('extLst') ? (OWN_EXTENSIONS.exec(xml)?.[0] ?? '') : '';
  return enclose(tag, 'row', cells.join('') + extensions);
}

/** Rows that no edit touched are written as they were read. */
export async function writeSheet(sheet: Sheet, task: Task) {
  const pieces: string[] = [];
  const stated = rangeIn(child(sheet.xml, 'dimension'));
  const right = Math.max(columnCountOf(sheet) - 1, 0);
  const used = { top: 0, left: Math.min(stated?.left ?? 0, right), bottom: 0, right };
  let lacksResults = false;
  await eachRow(sheet, task, (row, index) => {
    if (pieces.push(writeRow(sheet, row, index)) === 1) used.top = index;
    used.bottom = index;
    if (!row.isEdited) return;
    used.left = Math.min(used.left, row.cells![0]?.column ?? used.left);
    lacksResults ||= row.cells!.some(lacksStoredResult);
  });

  const { original, xml } = sheet;
  const { head, tail } = xml === original.xml ? original : await cutIntoRows(writeXml(xml), task);
  const sized = withTag(head, 'dimension', { ref: rangeName(used) });
  return { xml: joinXml({ head: sized, pieces, tail }), lacksResults };
}
