import type { DrawnPage } from '@/domain/drawing';
import type { Editable, OfficeFiles, OfficeType } from '@/domain/office';
import type { OpenWorkbook, SheetEdit } from '@/domain/sheet';
import type { OpenPresentation, SlideEdit } from '@/domain/slides';
import type { OpenWordDocument, WordBlock } from '@/domain/word';
import { paintPage } from '@/engine/drawing/paint/paintPage';
import { createTask } from '@/utils/task';

import { createDice } from '../../../dev/bench/corners/scenes/dice';
import { randomWordEdit } from '../../support/randomWordEdits';
import { type Bench, INPUT, OUTPUT } from './bench';
import { requireFitForViews } from './judges';

const SCREEN = { leftPt: 0, topPt: 0, widthPt: 600, heightPt: 600 };
const FIRST_CELLS = { top: 0, left: 0, bottom: 20, right: 8 };
const INK = { text: '#000000', rule: '#000000' };
// Of blocks, sheets or slides: an editor shows only what is scrolled to.
const MOST_SHOWN = 200;
const task = createTask();

const paint = ({ ports }: Bench, page: DrawnPage) => paintPage(ports, page, { widthPx: 32 }, task);

async function showBlocks(
  bench: Bench,
  file: OpenWordDocument,
  blocks: WordBlock[] = file.blocks(),
) {
  for (const { kind, key } of blocks.slice(0, MOST_SHOWN)) {
    if (kind === 'table') {
      requireFitForViews(file.table(key));
      for (const cell of file.table(key).rows.flat()) await showBlocks(bench, file, cell.blocks);
    } else if (kind === 'paragraph') {
      requireFitForViews(file.paragraph(key));
      for (const { drawing } of file.paragraph(key).objects) {
        if (drawing) await paint(bench, await drawing.draw(task));
      }
    }
  }
}

async function showSheets(bench: Bench, file: OpenWorkbook) {
  for (const [sheet, { kind }] of file.tabs.slice(0, MOST_SHOWN).entries()) {
    if (kind === 'other') continue;
    const view = await (await file.viewSheet(sheet, task)).settle(task);
    const items = await (kind === 'chart' ? view.drawChart(SCREEN, task) : view.draw(SCREEN, task));
    const headings = (['rows', 'columns'] as const).flatMap((part) =>
      view.drawHeadings(part, SCREEN, INK),
    );
    await paint(bench, { ...SCREEN, items: [...items, ...headings] });
    const { used, frozen, rows, columns } = view;
    requireFitForViews({ used, frozen, topPt: rows.startOf(40), leftPt: columns.startOf(10) });
    await view.summarise(view.withMerges(FIRST_CELLS), task);
    for (let row = 0; row <= FIRST_CELLS.bottom; row++) {
      for (let column = 0; column <= FIRST_CELLS.right; column++)
        file.describeCell({ sheet, row, column });
    }
  }
}

async function showSlides(bench: Bench, file: OpenPresentation) {
  const ids = file.slideIds();
  if (new Set(ids).size < ids.length) throw new Error('Two slides have one id');
  for (const slide of ids.slice(0, MOST_SHOWN).keys()) {
    const { page, boxes } = await file.show(slide, task);
    requireFitForViews(boxes);
    await paint(bench, page);
  }
}

function wordEdits(file: OpenWordDocument) {
  const dice = createDice(file.paragraphCount());
  const next = () => (file.paragraphCount() > 0 ? randomWordEdit(file, dice) : { kind: 'append' });
  return Array.from({ length: 12 }, () => next);
}

function sheetEdits(file: OpenWorkbook): (() => SheetEdit)[] {
  const sheet = file.firstTab;
  const kinds = ['insertRows', 'deleteColumns', 'deleteRows', 'insertColumns'] as const;
  return [
    () => file.readTyped({ sheet, row: 5, column: 1 }, '12.5%', 2026),
    () => file.readTyped({ sheet, row: 40, column: 2 }, '=SUM(A1:D20)', 2026),
    ...kinds.map((kind) => () => ({ kind, sheet, at: 2, count: 1 })),
  ];
}

function slideEdits() {
  const edits: SlideEdit[] = [
    { kind: 'text', slide: 1, box: 0, changes: [{ start: 0, end: 1, text: 'One\ntwo' }] },
    { kind: 'duplicate', slide: 2 },
    { kind: 'add', slide: 0 },
    { kind: 'move', slide: 0, to: 2 },
    { kind: 'delete', slide: 3 },
  ];
  return edits.map((edit) => () => edit);
}

interface Editor<File> {
  show(bench: Bench, file: File): Promise<void>;
  editsOf(file: File): (() => unknown)[];
}

const EDITORS: { [Type in OfficeType]: Editor<OfficeFiles[Type]> } = {
  docx: { show: showBlocks, editsOf: wordEdits },
  xlsx: { show: showSheets, editsOf: sheetEdits },
  pptx: { show: showSlides, editsOf: slideEdits },
};

/** Opens, shows, edits and saves. What could be shown before must be shown from the saved file too. */
export async function editAndSave<Type extends OfficeType>(bench: Bench, type: Type) {
  const { engine, outcome, tryTo } = bench;
  const { show, editsOf }: Editor<OfficeFiles[Type]> = EDITORS[type];
  const file = await tryTo('open', () => engine.openOffice(type, INPUT, task));
  if (!file) return;
  await tryTo('show', () => show(bench, file));
  const editable: Editable<unknown> = file;
  for (const next of editsOf(file)) {
    await tryTo('edit', async () => (await editable.prepare(next(), task))?.apply(task));
  }
  await tryTo('save', async () => {
    await file.write(OUTPUT, task);
    await show(bench, await engine.openOffice(type, OUTPUT, task));
  });
  const { refusals, faults } = outcome;
  if (refusals.save && !refusals.show) faults.push(`The edits are lost: ${refusals.save}`);
}
