import type { Grid } from './grid';
import { CELL_PX, type Colours, type Survey } from './survey';

// The thickest wedge, as a share of the page's short side: about 8 mm of A4.
const THICKEST = 0.04;
// A pixel with a channel under this share of the paper's is something else.
const NOT_PAPER = 0.86;
// Print in a shadow is darker than this share of it, by more than the noise.
const PRINT_IN_SHADE = 0.7;
const NOISE_LEVELS = 12;
// The sheet's edge is blurred over this many pixels, and may cast a dark line.
const EDGE_PX = 3;
// Longer than a letter that the crop has cut through.
const LEAST_LENGTH = { px: 18, perThickness: 6 };

/** One side of the survey, addressed by pixels along it and inward from it. */
export interface Side {
  lengthPx: number;
  pixelAt(along: number, inward: number): number;
  cellAt(along: number, inward: number): number;
}

/** A wedge at one place along its side. */
interface Slice {
  along: number;
  thicknessPx: number;
  /** Of its outermost pixel, and of the paper further in. */
  colour: number[];
  paper: number[];
  /** How far inward each pixel of print lies, in the cells that the slice reaches. */
  printPx: number[];
}

export interface Wedge {
  slices: Slice[];
}

/** The top, right, bottom and left. */
export function sidesOf({ columns, rows }: Grid): Side[] {
  const [widthPx, heightPx] = [columns * CELL_PX, rows * CELL_PX];
  const side = (lengthPx: number, first: number, perAlong: number, perInward: number): Side => {
    const pixelAt = (along: number, inward: number) =>
      first + along * perAlong + inward * perInward;
    const cellAt = (along: number, inward: number) => {
      const at = pixelAt(along, inward);
      return ((at / widthPx / CELL_PX) | 0) * columns + (((at % widthPx) / CELL_PX) | 0);
    };
    return { lengthPx, pixelAt, cellAt };
  };
  return [
    side(widthPx, 0, 1, widthPx),
    side(heightPx, widthPx - 1, widthPx, -1),
    side(widthPx, (heightPx - 1) * widthPx, 1, -widthPx),
    side(heightPx, 0, widthPx, 1),
  ];
}

const isUnder = (pixel: number, colour: number[], share: number, byLevels = 0) =>
  (pixel & 255) + byLevels < share * colour[0] ||
  ((pixel >> 8) & 255) + byLevels < share * colour[1] ||
  ((pixel >> 16) & 255) + byLevels < share * colour[2];

/** The long, thin, tapering stretches of a side that are not paper. */
export function findWedges(survey: Survey, [red, green, blue]: Colours, side: Side): Wedge[] {
  const { lengthPx, pixelAt, cellAt } = side;
  const { pixels } = survey;
  const reachPx = Math.floor(THICKEST * Math.min(survey.columns, survey.rows) * CELL_PX);
  if (reachPx < CELL_PX) return [];
  const offCorners = (along: number) => Math.min(Math.max(along, reachPx), lengthPx - 1 - reachPx);

  function sliceAt(along: number): Slice | null {
    const cell = cellAt(offCorners(along), reachPx + CELL_PX);
    const paper = [red[cell], green[cell], blue[cell]];
    let thicknessPx = 0;
    while (thicknessPx < reachPx && isUnder(pixels[pixelAt(along, thicknessPx)], paper, NOT_PAPER))
      thicknessPx++;
    // In a corner, the next side's wedge runs inward from this one.
    if (thicknessPx === 0 || (thicknessPx === reachPx && along !== offCorners(along))) return null;

    const outermost = pixels[pixelAt(along, 0)];
    const colour = [outermost & 255, (outermost >> 8) & 255, (outermost >> 16) & 255];
    const printPx: number[] = [];
    for (let inward = 1; inward < thicknessPx + CELL_PX; inward++) {
      const pixel = pixels[pixelAt(along, inward)];
      const isPrint =
        inward > thicknessPx
          ? isUnder(pixel, paper, NOT_PAPER)
          : inward < thicknessPx - EDGE_PX && isUnder(pixel, colour, PRINT_IN_SHADE, NOISE_LEVELS);
      if (isPrint) printPx.push(inward);
    }
    return { along, thicknessPx, colour, paper, printPx };
  }

  function isWedge({ slices }: Wedge) {
    const thicknesses = slices.map(({ thicknessPx }) => thicknessPx);
    const mostPx = Math.max(...thicknesses);
    const thinEndPx = Math.min(thicknesses[0], thicknesses[slices.length - 1]);
    return (
      mostPx < reachPx &&
      slices.length >= Math.max(LEAST_LENGTH.px, LEAST_LENGTH.perThickness * mostPx) &&
      thinEndPx <= Math.max(1, mostPx / 2)
    );
  }

  const stretches: Wedge[] = [];
  let open: Wedge | null = null;
  for (let along = 0; along < lengthPx; along++) {
    const slice = sliceAt(along);
    if (!slice) open = null;
    else if (open) open.slices.push(slice);
    else stretches.push((open = { slices: [slice] }));
  }
  return stretches.filter(isWedge);
}
