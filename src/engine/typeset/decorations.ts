import type { Drawn, Path } from '@/domain/drawing';

import { BLACK } from '../drawing/colors';
import { createPath, linePath, rectPath } from '../drawing/paths';
import type { Look } from './looks';
import type { TextStyle, Underline } from './types';

// In ems, near those of Office's usual fonts.
const THICKNESS_EM = 0.055;
const UNDERLINE_EM = 0.12;
const STRIKE_EM = -0.27;
// Dash and gap, in line thicknesses.
const DASHES: Partial<Record<Underline, number[]>> = { dotted: [1, 1.5], dashed: [5, 3] };

export const isDecorated = ({ underline, strike, highlight, link }: TextStyle) =>
  !!(underline ?? strike ?? highlight ?? link);

function wave(leftPt: number, rightPt: number, yPt: number, heightPt: number): Path {
  const count = Math.max(1, Math.round((rightPt - leftPt) / heightPt));
  const stepPt = (rightPt - leftPt) / count;
  const path = createPath().moveTo(leftPt, yPt);
  for (let index = 0; index < count; index++) {
    const xPt = leftPt + index * stepPt;
    path.quadTo(xPt + stepPt / 2, yPt + (index % 2 ? heightPt : -heightPt) / 2, xPt + stepPt, yPt);
  }
  return path.build();
}

function addRule(
  items: Drawn[],
  kind: Underline,
  color: string,
  [leftPt, rightPt]: Stretch,
  yPt: number,
  sizePt: number,
) {
  const unitPt = THICKNESS_EM * sizePt;
  const widthPt = unitPt * (kind === 'thick' ? 2 : kind === 'double' ? 0.7 : 1);
  const stroke = { color, widthPt, dashPt: DASHES[kind]?.map((length) => length * unitPt) };
  for (const y of kind === 'double' ? [yPt - widthPt, yPt + widthPt] : [yPt]) {
    const path =
      kind === 'wavy' ? wave(leftPt, rightPt, y, 3 * unitPt) : linePath(leftPt, y, rightPt, y);
    items.push({ kind: 'path', path, stroke });
  }
}

export type Stretch = readonly [leftPt: number, rightPt: number];

export interface Layers {
  behind: Drawn[];
  before: Drawn[];
}

/** Adds a stretch's highlight, lines and link. `words` are the parts of it that are not spaces. */
export function decorate(
  { behind, before }: Layers,
  { style, sizePt, shiftPt, metrics }: Look,
  stretch: Stretch,
  words: () => Stretch[],
  baselinePt: number,
) {
  const { highlight, underline, strike, link, color = BLACK } = style;
  const box = {
    leftPt: stretch[0],
    topPt: baselinePt - metrics.ascentPt - metrics.gapPt,
    widthPt: stretch[1] - stretch[0],
    heightPt: metrics.gapPt + metrics.ascentPt + metrics.descentPt,
  };
  if (highlight) behind.push({ kind: 'path', path: rectPath(box), fill: highlight });
  if (underline) {
    const yPt = baselinePt - (style.script ? 0 : shiftPt) + UNDERLINE_EM * sizePt;
    for (const part of underline === 'words' ? words() : [stretch]) {
      addRule(before, underline, style.underlineColor ?? color, part, yPt, sizePt);
    }
  }
  if (strike) {
    const yPt = baselinePt - shiftPt + STRIKE_EM * sizePt * (style.script ? 0.6 : 1);
    addRule(before, strike, color, stretch, yPt, sizePt);
  }
  if (link) before.push({ kind: 'link', box, target: link });
}
