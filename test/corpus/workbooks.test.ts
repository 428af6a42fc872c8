import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { strFromU8, strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { cellName, holdsCell } from '@/domain/cellNames';
import { hasCode } from '@/domain/errors';
import type { CellPlace, CellValue, SheetEdit } from '@/domain/sheet';
import { arraysIn } from '@/engine/office/sheet/book/anchors';
import type { Book } from '@/engine/office/sheet/book/book';
import { isError } from '@/engine/office/sheet/book/errors';
import { cellAt, cellsIn, listRows, rowAt } from '@/engine/office/sheet/book/rows';
import { keyOf } from '@/engine/office/sheet/calc/cellKeys';

import { readAsStored } from '../../dev/bench/workbooks/readAsStored';
import { agree, formulasIn, recalculateAll } from '../../dev/bench/workbooks/recalculateAll';
import { corpusFiles, isThorough } from '../../dev/corpus';
import { convertInLibreOffice } from '../../dev/libreOffice';
import { packageFaults, partsIn } from '../support/officePackages';
import { editorOf, task } from '../support/workbookEditing';
import { oneSheet } from '../support/workbookFiles';
import { runEngine, temporaryFolder } from './runEngine';

const ALL = corpusFiles('xlsx');
const EDITED = isThorough ? ALL : ALL.filter((_, at) => at % 6 === 0);
const LINE_KINDS = ['insertRows', 'deleteRows', 'insertColumns', 'deleteColumns'] as const;

/** LibreOffice trusts the results that a file stores, so they are taken out first. */
async function calculatedInLibreOffice(files: Uint8Array[]): Promise<Book[]> {
  const folder = temporaryFolder();
  const paths = files.map((bytes, at) => {
    const parts = partsIn(bytes);
    for (const name of Object.keys(parts).filter((one) => /sheet\d*\.xml$/.test(one))) {
      const xml = strFromU8(parts[name]).replace(/(<\/f>|<f [^>]*\/>)<v[^>/]*>[^<]*<\/v>/g, '$1');
      parts[name] = strToU8(xml);
    }
    writeFileSync(join(folder, `${at}.xlsx`), zipSync(parts, { level: 0 }));
    return join(folder, `${at}.xlsx`);
  });
  const outputs = await convertInLibreOffice(paths, 'xlsx', join(folder, 'out'));
  return Promise.all(outputs.map((path) => readAsStored(readFileSync(path))));
}

/** LibreOffice holds TRUE as 1, and every line break as one character. */
const plain = (value: CellValue) =>
  typeof value === 'string'
    ? value.replace(/\r\n?/g, '\n')
    : typeof value === 'boolean'
      ? Number(value)
      : value;

const filledCells = ({ sheets }: Book) =>
  sheets.flatMap((sheet) =>
    listRows(sheet).flatMap((row) =>
      cellsIn(sheet, rowAt(sheet, row))
        .filter(({ value }) => value !== null)
        .map(({ column, value, formula }) => {
          const own = { top: row, left: column, bottom: row, right: column };
          const isResult = formula !== undefined || arraysIn(sheet, own).length > 0;
          return { sheet: sheet.index, row, column, value, isResult };
        }),
    ),
  );

type FilledCell = ReturnType<typeof filledCells>[number];

const disagreeing = (book: Book, cells: FilledCell[], peer: Book) =>
  cells.flatMap((cell) => {
    const { sheet, row, column, value } = cell;
    const { name, pivots } = book.sheets[sheet];
    const shown =
      cellAt(
        peer.sheets.find((one) => one.name === name)!,
        row,
        column,
      )?.value ?? '';
    // LibreOffice refreshes a pivot table, with labels of its own, and names some errors differently.
    const pivot = pivots.find(({ range }) => holdsCell(range, row, column));
    if (pivot && (pivot.isOutdated || typeof value === 'string')) return [];
    return (isError(shown) && isError(value)) || agree(plain(shown), plain(value))
      ? []
      : { ...cell, shown };
  });

/** Worked out apart from the engine. Undefined for a cell that the edit takes away. */
function placeAfter(edit: SheetEdit, { sheet, row, column }: CellPlace): CellPlace | undefined {
  const place = { sheet, row, column };
  if (sheet !== edit.sheet || edit.kind === 'clear') return place;
  if (edit.kind === 'cell') return row === edit.row && column === edit.column ? undefined : place;
  const side = edit.kind.endsWith('Rows') ? 'row' : 'column';
  if (place[side] < edit.at) return place;
  if (edit.kind.startsWith('insert')) return { ...place, [side]: place[side] + 1 };
  return place[side] === edit.at ? undefined : { ...place, [side]: place[side] - 1 };
}

test('recalculating gives the stored results, or a mark, or what LibreOffice gives', async () => {
  let [same, others] = [0, 0];
  for (const path of ALL) {
    const { wrong, marked, ...outcome } = await recalculateAll(readFileSync(path));
    [same, others] = [same + outcome.same, others + marked.length + wrong.length];
    // A file can hold a result that was stale when it was saved.
    const [peer] = await calculatedInLibreOffice(wrong.length > 0 ? [readFileSync(path)] : []);
    for (const { sheet, row, column, value, account } of wrong) {
      expect(cellAt(peer.sheets[sheet], row, column)?.value, account).toEqual(value);
    }
  }
  expect(same / (same + others)).toBeGreaterThanOrEqual(0.95);
});

test('after each kind of edit, LibreOffice shows that change and no other', async () => {
  const trials: { path: string; before: Book; edit: SheetEdit; saved: Uint8Array }[] = [];
  for (const path of EDITED) {
    const bytes = readFileSync(path);
    const [before, editor] = [await readAsStored(bytes), await editorOf(bytes)];
    const oldFaults = packageFaults(bytes);
    const constants = filledCells(before).filter(({ isResult }) => !isResult);
    const figures = constants.filter(({ value }) => typeof value === 'number');
    const { sheet, row, column } = figures[Math.min(figures.length >> 1, 12)] ?? constants[0];
    const edits: SheetEdit[] = [
      { kind: 'cell', sheet, row, column, value: 2031 },
      ...LINE_KINDS.map((kind) => ({
        kind,
        sheet,
        at: kind.endsWith('Rows') ? row : column,
        count: 1,
      })),
    ];
    for (const edit of edits) {
      const step = await editor
        .edit(edit)
        .catch((error) => void expect(hasCode(error, 'cannotEdit')).toBe(true));
      if (!step) continue;
      const saved = await editor.save();
      expect(packageFaults(saved).filter((fault) => !oldFaults.includes(fault))).toEqual([]);
      trials.push({ path, before, edit, saved });
      await step.revert(task);
    }
  }
  expect(trials.length).toBeGreaterThan(EDITED.length * 3);

  const originals = EDITED.map((path) => readFileSync(path));
  const peers = await calculatedInLibreOffice([...trials.map(({ saved }) => saved), ...originals]);
  const differences: string[] = [];
  for (const [at, { path, before, edit, saved }] of trials.entries()) {
    const after = await readAsStored(saved);
    const moved = (cells: FilledCell[]) =>
      cells.flatMap((cell) => {
        const place = placeAfter(edit, cell);
        return place ? { ...cell, ...place } : [];
      });
    // It lacks Excel's newer functions, so it is no judge of what it gets otherwise without any edit.
    const untouched = peers[trials.length + EDITED.indexOf(path)];
    const disputed = moved(disagreeing(before, filledCells(before), untouched));
    const unjudged = new Set([
      ...(await formulasIn(after)).byDateOrChance.keys(),
      ...disputed.map(({ sheet, row, column }) => keyOf(sheet, row, column)),
    ]);
    const kept = moved(filledCells(before).filter(({ isResult }) => !isResult));
    for (const cell of disagreeing(after, [...kept, ...filledCells(after)], peers[at])) {
      if (unjudged.has(keyOf(cell.sheet, cell.row, cell.column))) continue;
      differences.push(`${basename(path)} ${edit.kind} ${cellName(cell)}: ${JSON.stringify(cell)}`);
    }
  }
  expect(differences.slice(0, 20)).toEqual([]);
});

test('the runner types into a cell, and tells what the grid shows', () => {
  const folder = temporaryFolder();
  writeFileSync(join(folder, 'sum.xlsx'), oneSheet([[2], [3]]));
  const options = ['--insert-row', '2', '--cell', 'a4', '--value', '=SUM(A1:A3)'];
  const { lines } = runEngine('edit', ...options, join(folder, 'sum.xlsx'));
  expect(lines).toMatchObject([{ shown: '5' }]);
});
