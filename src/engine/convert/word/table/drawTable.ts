import type { Box, Drawn } from '@/domain/drawing';

import { compose, rotation, translation } from '../../../drawing/matrix';
import { rectPath } from '../../../drawing/paths';
import type { SetCell, SetTable } from '../content';
import { boxBetween, drawBorder, drawBorders, filled } from '../flow/borders';
import { drawnBy } from '../flow/canvas';
import { bottomWithSpace, openRegion } from '../flow/region';
import { type Canvas, type Flow, SLACK_PT, START } from '../flow/types';
import type { CellContent } from './cellContent';
import { firstRowOf, insetOf, type PlacedRow } from './placeRows';
import { borderBetween, type Rule, rulesBetween } from './rules';

const SHARE_ABOVE = { top: 0, center: 0.5, bottom: 1 };

function drawTurned({ blocks, format }: SetCell, box: Box, flow: Flow): Drawn {
  const content = flow(blocks, START, openRegion(box.heightPt + SLACK_PT));
  const sparePt = Math.max(0, box.widthPt - bottomWithSpace(content));
  const corner =
    format.turnDegrees === 90
      ? translation(box.leftPt + box.widthPt, box.topPt)
      : translation(box.leftPt, box.topPt + box.heightPt);
  const shift = translation(0, sparePt * SHARE_ABOVE[format.verticalAlign]);
  return {
    kind: 'group',
    matrix: compose(shift, rotation(format.turnDegrees), corner),
    items: drawnBy(content.draw),
  };
}

function drawContent(cell: SetCell, content: CellContent, box: Box, outer: Box, canvas: Canvas) {
  const sparePt = box.heightPt - content.heightPt;
  const topPt = box.topPt + Math.max(0, sparePt) * SHARE_ABOVE[cell.format.verticalAlign];
  if (content.bottomPt <= box.heightPt + SLACK_PT) return content.draw(canvas, box.leftPt, topPt);
  const items: Drawn[] = [];
  content.draw({ ...canvas, items }, box.leftPt, topPt);
  canvas.items.push({ kind: 'group', clip: rectPath(outer), items });
}

function drawGrid(placed: PlacedRow[], edgesPt: number[], items: Drawn[], yPt: number) {
  const drawRules = (rules: Rule[], topPt: number) => {
    for (const { from, to, border } of rules) {
      const halfPt = border.widthPt / 2;
      const [leftPt, rightPt] = [
        Math.min(edgesPt[from], edgesPt[to]),
        Math.max(edgesPt[from], edgesPt[to]),
      ];
      const middlePt = yPt + topPt + halfPt;
      items.push(...drawBorder(border, [leftPt - halfPt, middlePt], [rightPt + halfPt, middlePt]));
    }
  };
  for (const { row, rules, topPt, bottomPt } of placed) {
    for (let at = 0; at <= row.cells.length; at++) {
      const [before, after]: (SetCell | undefined)[] = [row.cells[at - 1], row.cells[at]];
      const xPt = edgesPt[after ? after.column : before!.column + before!.columnSpan];
      const border = borderBetween(before, 'right', after, 'left');
      items.push(...drawBorder(border, [xPt, yPt + topPt], [xPt, yPt + bottomPt]));
    }
    drawRules(rules, topPt);
  }
  const last = placed[placed.length - 1];
  drawRules(rulesBetween(last.row, undefined), last.bottomPt);
}

function drawDiagonals(
  { format: { borders } }: SetCell,
  { leftPt, topPt, widthPt, heightPt }: Box,
) {
  const [rightPt, bottomPt] = [leftPt + widthPt, topPt + heightPt];
  return [
    ...drawBorder(borders.tl2br, [leftPt, topPt], [rightPt, bottomPt]),
    ...drawBorder(borders.tr2bl, [rightPt, topPt], [leftPt, bottomPt]),
  ];
}

/** `edgesPt` are the grid's lines on the page, so they fall in a right-to-left table. */
export function drawTable(
  table: SetTable,
  placed: PlacedRow[],
  edgesPt: number[],
  canvas: Canvas,
  yPt: number,
  flow: Flow,
) {
  const { items } = canvas;
  const { cellSpacingPt: gapPt, isRightToLeft } = table.format;
  const cells = placed.flatMap((last, at) =>
    Array.from(last.contents, ([cell, content]) => {
      const first = firstRowOf(cell, placed, at);
      const sides = [edgesPt[cell.column], edgesPt[cell.column + cell.columnSpan]];
      const insets = [insetOf(cell, 'left', table), insetOf(cell, 'right', table)];
      const [leftPt, rightPt] = isRightToLeft ? sides.reverse() : sides;
      const [leftInsetPt, rightInsetPt] = isRightToLeft ? insets.reverse() : insets;
      const outer = boxBetween(
        leftPt + gapPt,
        yPt + first.topPt + gapPt,
        rightPt - gapPt,
        yPt + last.bottomPt - gapPt,
      );
      const inner = boxBetween(
        leftPt + leftInsetPt,
        yPt + first.textTopPt,
        rightPt - rightInsetPt,
        yPt + last.textBottomPt,
      );
      return { cell, content, outer, inner };
    }),
  );
  // Copied text then reads row by row, with a merged cell in its first row.
  cells.sort(
    (one, other) => one.outer.topPt - other.outer.topPt || one.cell.column - other.cell.column,
  );

  for (const { cell, outer } of cells)
    if (cell.format.shading) items.push(filled(outer, cell.format.shading));
  for (const { cell, content, outer, inner } of cells) {
    if (cell.format.turnDegrees) items.push(drawTurned(cell, inner, flow));
    else if (content) drawContent(cell, content, inner, outer, canvas);
    if (gapPt > 0) items.push(...drawBorders(cell.format.borders, outer));
    items.push(...drawDiagonals(cell, outer));
  }
  if (gapPt === 0) drawGrid(placed, edgesPt, items, yPt);
}
