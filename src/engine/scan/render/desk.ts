import { wholeBands } from './bands';
import { compose, scaling } from './homography';
import { paintBands, type Sheet } from './painter';
import { CELL_PX, type Colours, type Survey } from './survey';
import { findWedges, sidesOf, type Wedge } from './wedges';

// How far outside the page the desk is sampled, as a share of it: well past the trim.
const OUTSIDE = 0.035;
// How much of a wedge's colour the desk's may leave unexplained.
const MOST_MISMATCH = 0.35;
// The desk is darker in the sheet's own shadow, and a hairline of it is mixed with paper.
const DESK_STRENGTH = { most: 1.8, least: 0.6, leastOfHairline: 0.15 };
const HAIRLINE_PX = 2;

/** A line of pixels beside the top, right, bottom or left of the page, as long as the survey's. */
async function readOutside(sheet: Sheet, side: number, lengthPx: number) {
  const offset = side === 0 || side === 3 ? -OUTSIDE : 1 + OUTSIDE;
  const [size, strip] =
    side % 2
      ? [{ widthPx: 1, heightPx: lengthPx }, scaling(1 / lengthPx, 1, offset, 0)]
      : [{ widthPx: lengthPx, heightPx: 1 }, scaling(1, 1 / lengthPx, 0, offset)];
  const layout = { ...sheet.layout, toPhoto: compose(sheet.layout.toPhoto, strip) };
  const line = new Uint8Array(lengthPx * 4);
  await paintBands({ ...sheet, layout }, size, {}, wholeBands(size), (rgba) => line.set(rgba));
  return line;
}

const dot = (one: number[], other: number[]) =>
  one[0] * other[0] + one[1] * other[1] + one[2] * other[2];

/** A design that runs off the page ends at its edge, while the desk goes on outside. */
function goesOnOutside({ slices }: Wedge, outside: Uint8Array) {
  const alike = slices.filter(({ along, thicknessPx, colour, paper }) => {
    const own = paper.map((level, part) => level - colour[part]);
    const desk = paper.map((level, part) => level - outside[along * 4 + part]);
    const { most, least, leastOfHairline } = DESK_STRENGTH;
    const strength = Math.max(
      thicknessPx > HAIRLINE_PX ? least : leastOfHairline,
      Math.min(most, dot(own, desk) / (dot(desk, desk) + 1)),
    );
    const rest = own.map((level, part) => level - strength * desk[part]);
    return dot(rest, rest) < MOST_MISMATCH ** 2 * dot(own, own);
  });
  return alike.length > slices.length / 2;
}

/** Marks with 1 the cells where desk shows, because a cut side of the sheet bows inward. */
export async function findDesk(sheet: Sheet, survey: Survey, paper: Colours) {
  const isDesk = new Uint8Array(survey.ground.length);
  for (const [index, side] of sidesOf(survey).entries()) {
    const wedges = sheet.layout.cutSides[index] ? findWedges(survey, paper, side) : [];
    if (wedges.length === 0) continue;
    const outside = await readOutside(sheet, index, side.lengthPx);
    for (const { slices } of wedges.filter((wedge) => goesOnOutside(wedge, outside))) {
      for (const { along, thicknessPx } of slices) {
        for (let inward = 0; inward <= thicknessPx; inward += CELL_PX) {
          isDesk[side.cellAt(along, inward)] = 1;
        }
      }
      for (const { along, printPx } of slices) {
        for (const inward of printPx) isDesk[side.cellAt(along, inward)] = 0;
      }
    }
  }
  return isDesk;
}
