import type { Drawn, Stroke } from '@/domain/drawing';

import { createPath, type PathBuilder } from '../../../drawing/paths';
import { child, descend } from '../../xml/tree';
import type { DrawingContext } from '../context';
import { referencedOutline, strokeOf } from '../outline';
import { styledPalette } from '../shapeBody';
import type { MaybeElement } from '../units';
import type { Cell } from './grid';
import type { StylePart } from './tableStyle';

const SIDES = [
  { side: 'left', own: 'lnL', inside: 'insideV' },
  { side: 'right', own: 'lnR', inside: 'insideV' },
  { side: 'top', own: 'lnT', inside: 'insideH' },
  { side: 'bottom', own: 'lnB', inside: 'insideH' },
] as const;
// Above every part of a style.
const OWN_RANK = 100;

interface Rule {
  rank: number;
  stroke?: Stroke;
}

/** From one crossing of the grid to another: column, row, column, row. */
type Reach = [number, number, number, number];

function ruleOf(
  cell: Cell,
  parts: StylePart[],
  { side, own, inside }: (typeof SIDES)[number],
  context: DrawingContext,
) {
  let styled: MaybeElement;
  let rank = 0;
  for (const part of parts) {
    const border = descend(
      part.element,
      'tcStyle',
      'tcBdr',
      part[side] === cell[side] ? side : inside,
    );
    if (border) [styled, rank] = [border, part.rank];
  }
  const line = descend(cell.element, 'tcPr', own);
  if (!line && !styled) return undefined;
  const reference = child(styled, 'lnRef');
  const lines = [line, child(styled, 'ln'), referencedOutline(reference, context)];
  return {
    rank: line ? OWN_RANK : rank,
    stroke: strokeOf(lines, styledPalette(reference, context)),
  };
}

/** Two cells share each inner border. It goes to the stronger rule, and in a tie to one that shows. */
export function createBorders(context: DrawingContext) {
  const rules = new Map<string, Rule & { reach: Reach }>();

  function offer(reach: Reach, rule: Rule) {
    const key = reach.join();
    const rival = rules.get(key);
    const wins = !rival || rule.rank > rival.rank || (rule.rank === rival.rank && !rival.stroke);
    if (wins) rules.set(key, { ...rule, reach });
  }

  return {
    add(cell: Cell, parts: StylePart[]) {
      const { top, left, bottom, right } = cell;
      for (const one of SIDES) {
        const rule = ruleOf(cell, parts, one, context);
        const at = cell[one.side];
        if (!rule) continue;
        if (one.inside === 'insideV')
          for (let row = top; row < bottom; row++) offer([at, row, at, row + 1], rule);
        else
          for (let column = left; column < right; column++)
            offer([column, at, column + 1, at], rule);
      }
      const diagonal = (name: string, reach: Reach) => {
        const line = descend(cell.element, 'tcPr', name);
        if (line) offer(reach, { rank: OWN_RANK, stroke: strokeOf([line], context) });
      };
      diagonal('lnTlToBr', [left, top, right, bottom]);
      diagonal('lnBlToTr', [left, bottom, right, top]);
    },

    /** One path for each kind of line, with the widest on top. */
    draw(xs: number[], ys: number[]): Drawn[] {
      const kinds = new Map<string, { stroke: Stroke; path: PathBuilder }>();
      for (const { stroke, reach } of rules.values()) {
        if (!stroke) continue;
        const key = JSON.stringify(stroke);
        // Square ends close the corners.
        const cap = stroke.dashPt ? stroke.cap : 'square';
        if (!kinds.has(key)) kinds.set(key, { stroke: { ...stroke, cap }, path: createPath() });
        kinds.get(key)!.path.moveTo(xs[reach[0]], ys[reach[1]]).lineTo(xs[reach[2]], ys[reach[3]]);
      }
      return Array.from(kinds.values())
        .sort((one, other) => one.stroke.widthPt - other.stroke.widthPt)
        .map(({ stroke, path }) => ({ kind: 'path', path: path.build(), stroke }));
    },
  };
}
