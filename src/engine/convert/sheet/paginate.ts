import { rangesMeet } from '@/domain/cellNames';
import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { CellRange } from '@/domain/sheet';
import { isWholeColumns, isWholeRows } from '@/domain/sheetLook';
import type { Task } from '@/domain/task';

import { lastUpTo } from '../../office/sheet/look/axis';
import type { SheetLook } from '../../office/sheet/look/sheetLook';
import { child, children, flagAttribute, numberAttribute } from '../../office/xml/tree';
import { type Band, cutIntoBands, type Direction } from './bands';
import { findInk } from './ink';
import { findObjectInk } from './objectInk';
import { LEAST_PERCENT, type PageSetup } from './pageSetup';

export interface PagePlan {
  rows: Band;
  columns: Band;
  scale: number;
}

export const PRINTED_HEADINGS = { widthPt: 28, heightPt: 13 };

export const tooManyPagesError = () =>
  new AppError(
    'overLimit',
    `This workbook would print on more than ${LIMITS.toolInputPages} pages, which is the limit.`,
  );

/** As in Excel, breaks set by hand do not count in a direction that is fitted to a number of pages. */
function directionsOf({ sheet, rows, columns }: SheetLook, setup: PageSetup): Direction[] {
  const breaksOf = (tag: string, mostPages: number) =>
    children(mostPages === Infinity ? child(sheet.xml, tag) : undefined)
      .filter((one) => flagAttribute(one, 'man'))
      .map((one) => Math.floor(numberAttribute(one, 'id') ?? 0))
      .sort((one, other) => one - other);
  const titles = sheet.namedRanges('_xlnm.Print_Titles');
  const [top, side] = [titles.find(isWholeRows), titles.find(isWholeColumns)];
  return [
    {
      axis: rows,
      titles: top && { first: top.top, last: top.bottom },
      breaks: breaksOf('rowBreaks', setup.mostDown),
    },
    {
      axis: columns,
      titles: side && { first: side.left, last: side.right },
      breaks: breaksOf('colBreaks', setup.mostAcross),
    },
  ];
}

/** A print area of whole rows or columns ends where the sheet's content does. */
function areasOf({ sheet }: SheetLook, bounds: CellRange): CellRange[] {
  const named = sheet.namedRanges('_xlnm.Print_Area').map((area) => ({
    ...area,
    bottom: isWholeColumns(area) ? bounds.bottom : area.bottom,
    right: isWholeRows(area) ? bounds.right : area.right,
  }));
  return named.length > 0 ? named : [bounds];
}

function inkedPages(
  area: CellRange,
  [down, across]: Band[][],
  patches: CellRange[],
  isAcrossFirst: boolean,
) {
  const [tops, lefts] = [down, across].map((bands) => bands.map(({ first }) => first));
  const pages = new Map<number, Pick<PagePlan, 'rows' | 'columns'>>();
  for (const patch of patches) {
    if (!rangesMeet(patch, area)) continue;
    for (let y = Math.max(0, lastUpTo(tops, patch.top)); tops[y] <= patch.bottom; y++) {
      for (let x = Math.max(0, lastUpTo(lefts, patch.left)); lefts[x] <= patch.right; x++) {
        const order = isAcrossFirst ? y * across.length + x : x * down.length + y;
        if (!pages.has(order)) pages.set(order, { rows: down[y], columns: across[x] });
      }
      if (pages.size > LIMITS.toolInputPages) throw tooManyPagesError();
    }
  }
  return Array.from(pages)
    .sort(([one], [other]) => one - other)
    .map(([, page]) => page);
}

/** A sheet's pages in the order of printing, without the empty ones. */
export async function paginate(view: SheetLook, setup: PageSetup, task: Task): Promise<PagePlan[]> {
  const ink = await findInk(view, task);
  if (!ink.bounds) return [];
  const areas = areasOf(view, ink.bounds);
  const [down, across] = directionsOf(view, setup);
  const headings = setup.hasHeadings ? PRINTED_HEADINGS : { widthPt: 0, heightPt: 0 };

  const bandsAt = (percent: number, { top, left, bottom, right }: CellRange) => [
    cutIntoBands(
      down,
      { first: top, last: bottom },
      (setup.body.heightPt * 100) / percent - headings.heightPt,
    ),
    cutIntoBands(
      across,
      { first: left, last: right },
      (setup.body.widthPt * 100) / percent - headings.widthPt,
    ),
  ];
  const fits = (percent: number) =>
    areas.every((area) => {
      const [rows, columns] = bandsAt(percent, area);
      return rows.length <= setup.mostDown && columns.length <= setup.mostAcross;
    });

  let [percent, tooLarge] = [fits(setup.percent) ? setup.percent : LEAST_PERCENT, setup.percent];
  while (percent + 1 < tooLarge) {
    const middle = (percent + tooLarge) >> 1;
    if (fits(middle)) percent = middle;
    else tooLarge = middle;
    await task.checkpoint();
  }
  if (percent === LEAST_PERCENT && !fits(percent)) {
    view.book.typesetter.notes.add(
      `Even at ${LEAST_PERCENT}% of its size, “${view.sheet.name}” takes more pages than were asked for.`,
    );
  }
  const plans: PagePlan[] = [];
  for (const area of areas) {
    const patches = ink.patches.concat(await findObjectInk(view, area, task));
    for (const page of inkedPages(area, bandsAt(percent, area), patches, setup.isAcrossFirst))
      plans.push({ ...page, scale: percent / 100 });
  }
  return plans;
}
