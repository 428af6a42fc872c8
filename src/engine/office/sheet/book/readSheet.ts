import { SHEET_ROWS } from '@/domain/cellNames';
import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { Task } from '@/domain/task';

import { readRelationships } from '../../package/relationships';
import { cutXml } from '../../xml/cut';
import { damagedError, parseXml, skipDamaged } from '../../xml/syntax';
import type { Table } from '../model';
import { type Book, noAnchors, type Pivot, type Sheet } from './book';
import { createCellReader } from './cells';
import { readPivot } from './pivots';
import { attributeIn, enclose, findTag, firstTagOf, prefixOf } from './rawTags';
import { editRows } from './rows';
import { readTable } from './tables';

const BEFORE_THE_TAG = /^(?:[^<]+|<!--[^]*?-->|<\?[^]*?\?>)+/;
const ROWS_PER_STEP = 1000;
const CODE_OF_SMALL_A = 97;

const bare = (piece: string) => piece.replace(BEFORE_THE_TAG, '');

const tooManyCellsError = () =>
  new AppError(
    'cannotOpen',
    `Deckle opens workbooks of up to ${LIMITS.workbookCells / 1e6} million cells.`,
  );

function countCells(rowXml: string, opening: string): number {
  let count = 0;
  for (let at = rowXml.indexOf(opening); at >= 0; at = rowXml.indexOf(opening, at + 1)) {
    if (rowXml.charCodeAt(at + opening.length) < CODE_OF_SMALL_A) count++;
  }
  return count;
}

async function placeRows(pieces: string[], prefix: string, cellsLeft: number, task: Task) {
  const [opening, usualOpening] = [`<${prefix}row`, `<${prefix}row r="`];
  const [cellOpening, formulaOpening] = [`<${prefix}c`, `<${prefix}f`];
  const rows = editRows([]);
  let [index, cellCount, strangers] = [-1, 0, ''];

  function place(piece: string) {
    const isUsual = piece.startsWith(usualOpening);
    let xml = isUsual ? piece : bare(piece);
    if (!isUsual && !xml.startsWith(opening)) return void (strangers += piece);
    const number = isUsual
      ? xml.slice(usualOpening.length, xml.indexOf('"', usualOpening.length))
      : attributeIn(firstTagOf(xml), 'r');
    const ofFirstCell = number ?? attributeIn(findTag(xml, 'c'), 'r')?.replace(/\D/g, '');
    const named = Math.floor(Number(ofFirstCell)) - 1;
    index = named >= 0 && named < SHEET_ROWS ? named : index + 1;
    if (index >= SHEET_ROWS) throw damagedError();
    if ((cellCount += countCells(xml, cellOpening)) > cellsLeft) throw tooManyCellsError();

    const earlier = rows.get(index);
    if (earlier) xml = enclose(firstTagOf(xml), 'row', contentOf(earlier.xml) + contentOf(xml));
    rows.set(index, {
      xml,
      writtenAt: number === undefined ? -1 : Number(number) - 1,
      isEdited: false,
      mayHaveFormulas: xml.includes(formulaOpening),
      cells: undefined,
      shape: undefined,
    });
  }

  for (let from = 0; from < pieces.length; from += ROWS_PER_STEP) {
    pieces.slice(from, from + ROWS_PER_STEP).forEach(place);
    await task.checkpoint();
  }
  return { rows: rows.pages, cellCount, strangers };
}

const contentOf = (rowXml: string) =>
  rowXml.slice(firstTagOf(rowXml).length, Math.max(rowXml.lastIndexOf('</'), 0));

async function readTablesAndPivots({ parts }: Book, part: string, task: Task) {
  const [tables, pivots]: [Table[], Pivot[]] = [[], []];
  for (const { kind, target } of (await readRelationships(parts, part, task)).values()) {
    if (!parts.has(target)) continue;
    const xml = kind === 'table' && (await parts.readXml(target, task).catch(skipDamaged));
    const table = xml && readTable(target, xml);
    const pivot =
      kind === 'pivotTable' && (await readPivot(parts, target, task).catch(skipDamaged));
    if (table) tables.push(table);
    if (pivot) pivots.push(pivot);
  }
  return { tables, pivots };
}

/** A chart's sheet has no rows, and nor may a damaged one. */
export const cutIntoRows = async (text: string, task: Task) =>
  (await cutXml(text, 'sheetData', task)) ?? { head: text, pieces: [], tail: '' };

/** Cuts a sheet into rows, and parses none of them. */
export async function readSheet(book: Book, index: number, cellsLeft: number, task: Task) {
  const { sheetParts, tabs, strings, is1904 } = book.source;
  const part = sheetParts[index] ?? '';
  const text = part ? await book.parts.readText(part, task) : '<worksheet/>';
  const cut = await cutIntoRows(text, task);
  const xml = parseXml(cut.head + cut.tail);
  const prefix = prefixOf(findTag(cut.head, 'sheetData')) || xml.prefix;
  const { rows, cellCount, strangers } = await placeRows(cut.pieces, prefix, cellsLeft, task);
  const readCells = createCellReader(prefix, strings, is1904);
  const sheet: Sheet = {
    index,
    name: tabs[index].name,
    part,
    prefix,
    xml,
    original: { head: cut.head, tail: strangers + cut.tail, xml },
    rows,
    readCells,
    anchors: noAnchors(),
    ...(await readTablesAndPivots(book, part, task)),
    isChanged: false,
  };
  return { sheet, cellCount };
}
