import type { PageBox } from '@/domain/pageContent';
import { sumOf } from '@/utils/numbers';
import { boundsOf, grown } from '@/utils/pageBoxes';

import { type Block, type Cell, HAIRLINE_PT, type Table } from '../blocks';
import type { Flow } from '../flow/flow';
import { stack } from '../flow/stack';
import type { Grid, GridCell, Item } from '../items';
import { turnBox, within } from '../measures';
import { boxOfCell } from './ruled';

type LayOut = (items: Item[], room: PageBox, flow: Flow) => Block[];

// Word's own padding.
const MOST_PADDING_PT = 5.4;
// So that rounding never pushes a line's last word off it.
const SPARE_PT = 0.5;

const lengthsBetween = (edgesPt: number[]) =>
  edgesPt.slice(1).map((endPt, at) => endPt - edgesPt[at]);

function paddingOf(grid: Grid) {
  let leastPt = MOST_PADDING_PT;
  for (const cell of grid.cells) {
    const [box, content] = [boxOfCell(grid, cell), boundsOf(cell.items)];
    const sparePt = box.rightPt - content.rightPt - SPARE_PT;
    leastPt = Math.min(
      leastPt,
      content.leftPt - box.leftPt,
      sparePt,
      (box.rightPt - box.leftPt) / 3,
    );
  }
  return Math.max(0, leastPt);
}

/** An edge that nothing marks goes where the lines of the row below it begin. */
function settleEdges({ rowEdgesPt, unmarkedEdges }: Grid, cells: Cell[]): number[] {
  if (!unmarkedEdges) return rowEdgesPt;
  const wantedPt = rowEdgesPt.map(() => Infinity);
  const last = rowEdgesPt.length - 1;
  wantedPt[last] = rowEdgesPt[last];
  for (const { row, blocks } of cells.filter((cell) => cell.blocks.length > 0)) {
    wantedPt[row] = Math.min(wantedPt[row], blocks[0].topPt);
    wantedPt[last] = Math.max(wantedPt[last], blocks[blocks.length - 1].bottomPt);
  }
  return rowEdgesPt.map((edgePt, at) =>
    unmarkedEdges.has(at) && wantedPt[at] < Infinity
      ? within(wantedPt[at], edgePt, rowEdgesPt[at + 1] ?? Infinity)
      : edgePt,
  );
}

export function tableOf(grid: Grid, room: PageBox, flow: Flow, layOut: LayOut): Table {
  const { isColumns, columnEdgesPt } = grid;
  const paddingPt = isColumns || flow.isSideways ? 0 : paddingOf(grid);

  function cellOf({ items, turned, ...frame }: GridCell): Cell {
    const box = grown(boxOfCell(grid, frame), -paddingPt, 0);
    // Readers take a border's width from the cell, each in its own way.
    box.rightPt -= Math.max(frame.borders.left?.widthPt ?? 0, frame.borders.right?.widthPt ?? 0);
    if (turned) {
      const turnDeg = turned[0].angleDeg;
      const own = turnBox(box, -turnDeg);
      const blocks = layOut(
        turned.flatMap(({ segments }) => segments),
        own,
        { ...flow, loose: new Set() },
      );
      stack(blocks, own.topPt, own.bottomPt);
      return { ...frame, blocks, turnDeg };
    }
    const hasGutter = isColumns && !flow.isSideways && frame.column < columnEdgesPt.length - 2;
    if (!hasGutter) return { ...frame, blocks: layOut(items, box, flow) };
    const rightPt = Math.min(box.rightPt, boundsOf(items).rightPt + SPARE_PT);
    return {
      ...frame,
      blocks: layOut(items, { ...box, rightPt }, flow),
      gutterPt: box.rightPt - rightPt,
    };
  }

  const cells = grid.cells.map(cellOf);
  const edgesPt = settleEdges(grid, cells).map((edgePt, at) =>
    grid.unmarkedEdges?.has(at) ? within(edgePt, room.topPt, room.bottomPt - HAIRLINE_PT) : edgePt,
  );
  const growthsPt = edgesPt.map(() => 0);
  for (const { blocks, row, rowSpan, borders, turnDeg } of cells) {
    const borderPt = Math.max(borders.top?.widthPt ?? 0, borders.bottom?.widthPt ?? 0);
    const [topPt, bottomPt] = [edgesPt[row] + borderPt / 2, edgesPt[row + rowSpan] - borderPt / 2];
    const endPt = turnDeg
      ? bottomPt
      : Math.max(topPt + HAIRLINE_PT, stack(blocks, topPt, isColumns ? room.bottomPt : bottomPt));
    const last = row + rowSpan - 1;
    growthsPt[last] = Math.max(growthsPt[last], endPt - bottomPt);
  }
  const heightsPt = lengthsBetween(edgesPt).map((heightPt, row) => heightPt + growthsPt[row]);
  return {
    kind: 'table',
    topPt: edgesPt[0],
    bottomPt: edgesPt[0] + sumOf(heightsPt, (heightPt) => heightPt),
    beforePt: 0,
    startPt: columnEdgesPt[0] - room.leftPt,
    widthsPt: lengthsBetween(columnEdgesPt),
    heightsPt,
    paddingPt,
    cells,
    // LibreOffice sends a table that ends a section's column on to the next page.
    isColumns:
      isColumns && cells.every(({ blocks }) => blocks[blocks.length - 1]?.kind !== 'table'),
  };
}
