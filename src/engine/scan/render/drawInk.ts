import type { PixelSize } from '@/domain/geometry';
import type { Bilevel } from '@/engine/graphics/bilevel';

import { cutsOf, markedBands } from './bands';
import { chooseInkLevels, markPossibleInk } from './inkLevels';
import type { Light } from './light';
import { paintBands, type Sheet } from './painter';
import { findSolids } from './solids';
import { probeStrokes, type Strip } from './strokes';
import { toneMatrix } from './toneMatrix';
import { traceRuns } from './traceRuns';

const GREEN_TOLERANCE = 0.07;
const MOST_COLOURED_CELLS = 5;

/** Mixing grey is a quarter of the drawing on a CPU, and without coloured marks green is the same. */
function isGreenAsGood({ darkest, ground, groundColour: [, green] }: Light, marked: Uint8Array) {
  let coloured = 0;
  for (let at = 0, end = marked.length; at < end; at++) {
    if (!marked[at]) continue;
    const pixel = darkest[at];
    const gap = ((pixel >> 8) & 255) / green[at] - (pixel >>> 24) / ground[at];
    if (gap > GREEN_TOLERANCE || gap < -GREEN_TOLERANCE) coloured++;
  }
  return coloured <= MOST_COLOURED_CELLS;
}

export async function drawInk(sheet: Sheet, size: PixelSize, light: Light): Promise<Bilevel> {
  const { task } = sheet;
  const lefts = cutsOf(size.widthPx, light.columns);
  const tops = cutsOf(size.heightPx, light.rows);
  const rowBytes = size.widthPx * 4;
  const solids = findSolids(light);
  await task.checkpoint();
  const marked = markPossibleInk(light, solids);
  const usesGreen = isGreenAsGood(light, marked);
  const ground = usesGreen ? light.groundColour[1] : light.ground;
  const strokes = {
    strength: new Float64Array(marked.length),
    edge: new Float64Array(marked.length),
  };
  const strips: Strip[] = [];

  const toning = usesGreen ? {} : { matrix: toneMatrix(0, 0) };
  await paintBands(
    sheet,
    size,
    toning,
    markedBands(size, light, marked),
    (rgba, { topPx, heightPx }) => {
      for (let row = tops.indexOf(topPx); tops[row] < topPx + heightPx; row++) {
        const [from, to] = [tops[row] - topPx, tops[row + 1] - topPx];
        const strip = {
          row,
          topPx: tops[row],
          rgba: rgba.subarray(from * rowBytes, to * rowBytes),
        };
        probeStrokes(strip, lefts, marked, ground, strokes);
        strips.push(strip);
      }
    },
  );

  const levels = await chooseInkLevels({ ...light, ground }, solids, marked, strokes, task);
  const page = { ...size, rows: new Array<Uint16Array>(size.heightPx).fill(new Uint16Array(0)) };
  for (const strip of strips) {
    await task.checkpoint();
    traceRuns(strip, lefts, levels, page);
  }
  return page;
}
