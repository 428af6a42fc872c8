import type { Task } from '@/domain/task';
import { clamp, sum } from '@/utils/numbers';

import { CELL_PX } from './cells';
import { nearestColour, PALETTE_SIZE } from './palette';
import { squash, type Point } from './plane';
import { inSlices } from './slices';
import type { Survey } from './survey';

/** What a part of the photo holds, counted in cells. */
export interface Region {
  cells: number;
  ink: number;
  enclosure: number;
  cellsByColour: number[];
  inkByColour: number[];
}

// A tally holds the cells of each palette colour, then the ink on each, then the enclosure.
const INK = PALETTE_SIZE;
const ENCLOSURE = 2 * PALETTE_SIZE;
const TALLY_SIZE = ENCLOSURE + 1;
// Rows of cells are tallied in pairs, which halves the work for each outline.
const BAND_ROWS = 2;
// In grey levels, the enclosure behind one clear edge.
const ENCLOSED = 20;

function toRegion(tally: number[]): Region {
  const cellsByColour = tally.slice(0, INK);
  const inkByColour = tally.slice(INK, ENCLOSURE);
  const enclosure = tally[ENCLOSURE];
  return {
    cells: sum(cellsByColour),
    ink: sum(inkByColour),
    enclosure,
    cellsByColour,
    inkByColour,
  };
}

/** Running tallies from the left end of a band. */
function tallyBand({ ground, ink, enclosure, palette }: Survey, band: number): Float64Array {
  const columns = ground.widthPx;
  const tallies = new Float64Array((columns + 1) * TALLY_SIZE);
  const running = new Float64Array(TALLY_SIZE);
  const endRow = Math.min(ground.heightPx, (band + 1) * BAND_ROWS);
  for (let column = 0; column < columns; column++) {
    for (let row = band * BAND_ROWS; row < endRow; row++) {
      const cell = row * columns + column;
      const colour = nearestColour(palette, ground, cell);
      running[colour] += 1;
      running[INK + colour] += ink[cell];
      running[ENCLOSURE] += squash(enclosure[cell], ENCLOSED);
    }
    tallies.set(running, (column + 1) * TALLY_SIZE);
  }
  return tallies;
}

function tallyInside(bands: Float64Array[], columns: number, corners: Point[]): number[] {
  const tally = new Array<number>(TALLY_SIZE).fill(0);
  for (let band = 0; band < bands.length; band++) {
    const y = (band + 0.5) * BAND_ROWS * CELL_PX;
    let from = 0;
    let to = 0;
    for (let side = 0; side < 4; side++) {
      const a = corners[side];
      const b = corners[(side + 1) % 4];
      if (a.y < y === b.y < y) continue;
      const x = a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y);
      const at = (clamp(x / CELL_PX + 0.5, 0, columns) | 0) * TALLY_SIZE;
      // A clockwise outline comes down on the right.
      if (a.y < y) to = at;
      else from = at;
    }
    if (to <= from) continue;
    const tallies = bands[band];
    for (let entry = 0; entry < TALLY_SIZE; entry++) {
      tally[entry] += tallies[to + entry] - tallies[from + entry];
    }
  }
  return tally;
}

export interface Division {
  inside: Region;
  outside: Region;
  /** For each palette colour, 0–1: how much of it lies inside. */
  belonging: number[];
}

/** Returns a function that divides the photo by a clockwise outline. */
export async function prepareDivision(survey: Survey, task: Task) {
  const { widthPx: columns, heightPx: rows } = survey.ground;
  const bands: Float64Array[] = [];
  await inSlices(task, 0, Math.ceil(rows / BAND_ROWS), (band) =>
    bands.push(tallyBand(survey, band)),
  );
  const whole = Array.from({ length: TALLY_SIZE }, (_, entry) =>
    sum(bands.map((tallies) => tallies[columns * TALLY_SIZE + entry])),
  );

  return (corners: Point[]): Division => {
    const tally = tallyInside(bands, columns, corners);
    return {
      inside: toRegion(tally),
      outside: toRegion(whole.map((value, entry) => Math.max(0, value - tally[entry]))),
      belonging: tally.slice(0, INK).map((cells, colour) => (cells + 1) / (whole[colour] + 2)),
    };
  };
}
