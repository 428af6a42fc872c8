import type { Piece, Row } from './pieces';

// In heights of the line. A receipt curls, so a price may lie well off its item's line.
const MOST_DRIFT = 0.7;

const sideGap = (a: Piece, b: Piece) =>
  Math.max(a.leftPt, b.leftPt) - Math.min(a.rightPt, b.rightPt);

/** How far a piece lies off a row, by the neighbour that it would have there. */
function driftFrom(row: Row, piece: Piece): number {
  const near = row.reduce((a, b) => (sideGap(a, piece) <= sideGap(b, piece) ? a : b));
  if (sideGap(near, piece) < -Math.min(near.heightPt, piece.heightPt) / 2) return Infinity;
  return Math.abs(near.middlePt - piece.middlePt) / ((near.heightPt + piece.heightPt) / 2);
}

/** Gathers the pieces that stand side by side, from the top down. */
export function intoRows(pieces: Piece[]): Row[] {
  const rows: Row[] = [];
  for (const piece of [...pieces].sort((a, b) => a.middlePt - b.middlePt)) {
    const row = rows.at(-1);
    if (row && driftFrom(row, piece) < MOST_DRIFT) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) => row.sort((a, b) => a.leftPt - b.leftPt));
}
