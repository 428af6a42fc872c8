import { ALIGN_MARK, centredOn, gap, inRow, inStack, type MathBox } from './boxes';
import { EMS, type MathStyle } from './style';

/** `shareBefore` tells how much of a column's spare width goes before its cells. */
function grid(
  cells: MathBox[][],
  shareBefore: (column: number) => number,
  padPt: number,
  { sizePt }: MathStyle,
): MathBox {
  const widths: number[] = [];
  for (const row of cells)
    row.forEach(({ widthPt }, at) => (widths[at] = Math.max(widths[at] ?? 0, widthPt)));
  const padded = (box: MathBox, at: number) => {
    const [sparePt, share] = [widths[at] - box.widthPt, shareBefore(at)];
    return [gap(padPt + sparePt * share), box, gap(padPt + sparePt * (1 - share))];
  };
  const rows = cells.map((row) => inRow(row.flatMap(padded)));
  return centredOn(inStack(rows, 0, EMS.thin * sizePt), EMS.axis * sizePt);
}

export const matrix = (cells: MathBox[][], style: MathStyle) =>
  grid(cells, () => 0.5, 2 * EMS.thin * style.sizePt, style);

function cutAtMarks(terms: MathBox[]): MathBox[] {
  const cells: MathBox[][] = [[]];
  for (const term of terms) {
    if (term === ALIGN_MARK) cells.push([]);
    else cells[cells.length - 1].push(term);
  }
  return cells.map(inRow);
}

/** The rows meet at their first, third and fifth marks. Without marks they are centred. */
export function equationArray(rows: MathBox[][], style: MathStyle): MathBox {
  const isAligned = rows.some((terms) => terms.includes(ALIGN_MARK));
  const shareBefore = (column: number) => (isAligned ? 1 - (column % 2) : 0.5);
  return grid(rows.map(cutAtMarks), shareBefore, 0, style);
}
