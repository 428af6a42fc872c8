export const POINTS_PER_INCH = 72;
export const A4 = { shortPt: 595, longPt: 842 };
export const LETTER = { shortPt: 612, longPt: 792 };
// The width of a till roll: a long receipt grows past A4 before it gets narrower than this.
const NARROWEST_PT = (80 / 25.4) * POINTS_PER_INCH;
// PDF readers refuse a page longer than 200 inches.
const LONGEST_PT = 14_400;

/** A page of a picture's own shape that fits inside A4. `slimness` is its short side over its long one. */
export function fitPaper(slimness: number) {
  const fittedPt = Math.min(A4.longPt, A4.shortPt / slimness);
  const longPt = Math.min(LONGEST_PT, Math.max(fittedPt, NARROWEST_PT / slimness));
  return { shortPt: longPt * slimness, longPt };
}
