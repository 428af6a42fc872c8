import { wholeBands } from './bands';
import { dilate, erode, type Field, type Grid } from './grid';
import { paintBands, type Sheet } from './painter';

// About 60 dpi on A4: bare paper still shows between lines of small print.
const SURVEY_PIXELS = 330_000;
export const CELL_PX = 3;

export type Colours = [red: Field, green: Field, blue: Field];

/** What a small picture of the page shows in each cell. Levels are 1–255. */
export interface Survey extends Grid {
  /** What lies under the strokes: paper as it is lit, or a picture or a filled area. */
  ground: Field;
  groundColour: Colours;
  /** The darkest and the lightest pixel, each as grey, blue, green and red from the top byte down. */
  darkest: Field;
  lightest: Field;
  /** The picture itself, `CELL_PX` pixels to the side of a cell. */
  pixels: Uint32Array;
}

function findExtremes(
  pixels: Uint32Array,
  columns: number,
  row: number,
  darkest: Field,
  lightest: Field,
) {
  const widthPx = columns * CELL_PX;
  const side = CELL_PX;
  let corner = row * side * widthPx;
  for (let cell = row * columns, end = cell + columns; cell < end; cell++, corner += side) {
    let least = 256;
    let most = -1;
    let dark = 0;
    let light = 0;
    for (let start = corner, bottom = corner + side * widthPx; start < bottom; start += widthPx) {
      for (let at = start, right = start + side; at < right; at++) {
        const pixel = pixels[at];
        const grey =
          (77 * (pixel & 255) + 150 * ((pixel >> 8) & 255) + 29 * ((pixel >> 16) & 255)) >> 8;
        if (grey < least) {
          least = grey;
          dark = pixel;
        }
        if (grey > most) {
          most = grey;
          light = pixel;
        }
      }
    }
    darkest[cell] = least * 0x1000000 + (dark & 0xffffff);
    lightest[cell] = most * 0x1000000 + (light & 0xffffff);
  }
}

/** On a shadow's slope a cell's lightest pixel is off its middle: this takes the level back there. */
function centre({ columns, rows }: Grid, closed: Field) {
  const [ground, red, green, blue] = [0, 1, 2, 3].map(() => new Float64Array(closed.length));
  for (let y = 0, at = 0; y < rows; y++) {
    const up = y > 0 ? columns : 0;
    const down = y + 1 < rows ? columns : 0;
    for (let x = 0; x < columns; x++, at++) {
      const pixel = closed[at];
      const grey = pixel >>> 24;
      const left = closed[x > 0 ? at - 1 : at];
      const right = closed[x + 1 < columns ? at + 1 : at];
      const above = closed[at - up];
      const below = closed[at + down];
      const across = grey - ((left < right ? left : right) >>> 24);
      const along = grey - ((above < below ? above : below) >>> 24);
      const share =
        1 - ((across > 0 ? across : 0) + (along > 0 ? along : 0)) / (CELL_PX * grey + 1);
      ground[at] = grey * share || 1;
      red[at] = (pixel & 255) * share || 1;
      green[at] = ((pixel >> 8) & 255) * share || 1;
      blue[at] = ((pixel >> 16) & 255) * share || 1;
    }
  }
  const groundColour: Colours = [red, green, blue];
  return { ground, groundColour };
}

export async function surveyPage(sheet: Sheet): Promise<Survey> {
  const { layout, task } = sheet;
  const scale = Math.min(1, Math.sqrt(SURVEY_PIXELS / (layout.widthPx * layout.heightPx)));
  const columns = Math.ceil((layout.widthPx * scale) / CELL_PX);
  const rows = Math.ceil((layout.heightPx * scale) / CELL_PX);
  const grid = { columns, rows };
  const size = { widthPx: columns * CELL_PX, heightPx: rows * CELL_PX };
  const picture = new Uint8Array(size.widthPx * size.heightPx * 4);
  await paintBands(sheet, size, {}, wholeBands(size), (rgba, { topPx }) =>
    picture.set(rgba, topPx * size.widthPx * 4),
  );

  const pixels = new Uint32Array(picture.buffer);
  const darkest = new Float64Array(columns * rows);
  const lightest = new Float64Array(columns * rows);
  for (let row = 0; row < rows; row++) {
    if (row % 16 === 0) await task.checkpoint();
    findExtremes(pixels, columns, row, darkest, lightest);
  }
  await task.checkpoint();
  // Closing wipes out what is under five cells wide, and leaves a shadow's edge where it is.
  const closed = erode(grid, dilate(grid, lightest, 1, 1), 1, 1);
  return { ...grid, ...centre(grid, closed), darkest, lightest, pixels };
}
