import { rgbOf } from '../../../drawing/colors';
import type { Border, Side } from '../../../office/word/format/paint';
import type { SetCell, SetRow } from '../content';

/** A stretch of the line between two rows, from one edge of the grid to another. */
export interface Rule {
  from: number;
  to: number;
  border: Border;
}

const lightnessOf = ({ color }: Border) => rgbOf(color).reduce((total, share) => total + share);

/** Of two cells' borders on one edge: a cell's own before the table's, then the wider, then the darker. */
export function borderBetween(
  first: SetCell | undefined,
  firstSide: Side,
  second: SetCell | undefined,
  secondSide: Side,
) {
  const hasOwn =
    first?.format.ownBorders[firstSide]?.widthPt || second?.format.ownBorders[secondSide]?.widthPt;
  const kind = hasOwn ? 'ownBorders' : 'borders';
  const [one, other] = [first?.format[kind][firstSide], second?.format[kind][secondSide]];
  if (!one || !other || one === other) return one ?? other;
  return (one.widthPt - other.widthPt || lightnessOf(other) - lightnessOf(one)) >= 0 ? one : other;
}

function byColumn(row: SetRow | undefined) {
  const cells: (SetCell | undefined)[] = [];
  for (const cell of row?.cells ?? []) {
    for (let at = 0; at < cell.columnSpan; at++) cells[cell.column + at] = cell;
  }
  return cells;
}

/** At the top or foot of a page, there is a row on one side only. */
export function rulesBetween(upper: SetRow | undefined, lower: SetRow | undefined): Rule[] {
  const [above, below] = [byColumn(upper), byColumn(lower)];
  const rules: Rule[] = [];
  for (let column = 0; column < Math.max(above.length, below.length); column++) {
    if (above[column] === below[column]) continue;
    const border = borderBetween(above[column], 'bottom', below[column], 'top');
    const last: Rule | undefined = rules[rules.length - 1];
    if (last?.to === column && last.border === border) last.to++;
    else if (border?.widthPt) rules.push({ from: column, to: column + 1, border });
  }
  return rules;
}

export const thicknessOf = (rules: Rule[]) =>
  rules.reduce((most, { border }) => Math.max(most, border.widthPt), 0);
