import type { Drawn, Path } from '@/domain/drawing';

import { translation } from '../../../drawing/matrix';

/** Part of an equation. Its items count from the left end of its baseline. */
export interface MathBox {
  widthPt: number;
  ascentPt: number;
  descentPt: number;
  items: Drawn[];
}

type Placed = [box: MathBox, xPt: number, baselinePt: number];

export const gap = (widthPt: number): MathBox => ({
  widthPt,
  ascentPt: 0,
  descentPt: 0,
  items: [],
});

/** Stands among a row's terms where it meets the other rows. */
export const ALIGN_MARK = gap(0);

export const heightOf = ({ ascentPt, descentPt }: MathBox) => ascentPt + descentPt;

export function arrange(placed: Placed[]): MathBox {
  const whole = gap(0);
  for (const [{ widthPt, ascentPt, descentPt, items }, xPt, yPt] of placed) {
    whole.widthPt = Math.max(whole.widthPt, xPt + widthPt);
    if (items.length === 0) continue;
    whole.ascentPt = Math.max(whole.ascentPt, ascentPt - yPt);
    whole.descentPt = Math.max(whole.descentPt, descentPt + yPt);
    whole.items.push({ kind: 'group', matrix: translation(xPt, yPt), items });
  }
  return whole;
}

export function inRow(boxes: MathBox[]): MathBox {
  if (boxes.length === 1) return boxes[0];
  let endPt = 0;
  return arrange(boxes.map((box) => [box, (endPt += box.widthPt) - box.widthPt, 0]));
}

export const widestOf = (boxes: MathBox[]) =>
  boxes.reduce((most, { widthPt }) => Math.max(most, widthPt), 0);

/** Centred, one under another. The box at `baseIndex` keeps its baseline. */
export function inStack(boxes: MathBox[], baseIndex: number, gapPt: number): MathBox {
  const widthPt = widestOf(boxes);
  let footPt = 0;
  const baselines = boxes.map((box) => (footPt += gapPt + heightOf(box)) - box.descentPt);
  return arrange(
    boxes.map((box, at) => [
      box,
      (widthPt - box.widthPt) / 2,
      baselines[at] - baselines[baseIndex],
    ]),
  );
}

/** With its middle `axisPt` above the baseline. */
export const centredOn = (box: MathBox, axisPt: number) =>
  arrange([[box, 0, (box.ascentPt - box.descentPt) / 2 - axisPt]]);

export const stretched = (box: MathBox, across: number, down: number): MathBox => ({
  widthPt: box.widthPt * across,
  ascentPt: box.ascentPt * down,
  descentPt: box.descentPt * down,
  items: [{ kind: 'group', matrix: [across, 0, 0, down, 0, 0], items: box.items }],
});

export const withStroke = (box: MathBox, path: Path, color: string, widthPt: number): MathBox => ({
  ...box,
  items: [...box.items, { kind: 'path', path, stroke: { color, widthPt } }],
});
