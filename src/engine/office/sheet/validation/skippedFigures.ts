import { cellName, rangeOfCell } from '@/domain/cellNames';
import type { CellPlace } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { Book } from '../book/book';
import { isError } from '../book/errors';
import { cellsIn, eachRow } from '../book/rows';
import { fixedAreaOf } from '../formula/fixedArea';
import { eachNode, treeOf } from '../formula/syntaxTree';
import type { Area } from '../formula/values';
import { CURRENCY_SIGNS } from '../typing/formatFacts';
import { plainSigns } from '../typing/typedValue';

const SKIPPING_TEXT = new Set(['SUM', 'AVERAGE', 'MIN', 'MAX', 'MEDIAN', 'PRODUCT']);
// In the spelling of any country, as exports write them: 1.234,50 €, (990) or 990-.
const SIGNS = `[ ()%+${CURRENCY_SIGNS}-]{0,4}`;
const FIGURE = new RegExp(`^${SIGNS}\\d[\\d.,' ]{0,24}${SIGNS}$`);

const isFigure = (value: unknown) =>
  typeof value === 'string' && !/[a-z]/i.test(value) && FIGURE.test(plainSigns(value).trim());

function areasTotalledBy(formula: string, book: Book, place: CellPlace): Area[] {
  const areas: Area[] = [];
  eachNode(treeOf({ text: formula }), (node) => {
    if (node.type !== 'call' || !SKIPPING_TEXT.has(node.name)) return;
    for (const argument of node.args) {
      const area = fixedAreaOf(argument, book, { sheet: place.sheet, ...rangeOfCell(place) });
      if (area && !isError(area)) areas.push(area);
    }
  });
  return areas;
}

/**
 * A total passes over text, and must here too, or Excel would show another. Where that text looks like
 * a number, this says so. It looks only at the sheets that have been read.
 */
export async function tellOfSkippedFigures(
  book: Book,
  place: CellPlace,
  formula: string | undefined,
  task: Task,
): Promise<string | null> {
  let [count, first] = [0, ''];
  for (const area of formula ? areasTotalledBy(formula, book, place) : []) {
    const sheet = book.sheets[area.sheet];
    if (!sheet) continue;
    const where = area.sheet === place.sheet ? '' : ` on ${sheet.name}`;
    await eachRow(
      sheet,
      task,
      (cells, row) => {
        for (const { column, value } of cellsIn(sheet, cells)) {
          if (column < area.left || column > area.right || !isFigure(value)) continue;
          if (count++ === 0) first = cellName({ row, column }) + where;
        }
      },
      area,
    );
  }
  if (count === 0) return null;
  return count === 1
    ? `${first} is not counted: its number is stored as text.`
    : `${first} and ${count - 1} more are not counted: their numbers are stored as text.`;
}
