import type { Task } from '@/domain/task';

import { blur, dilate, quantile, takeAreas } from './grid';
import { fillHollows } from './hollows';
import { paperColours, SENSOR_NOISE, type Light } from './light';

// The light of a photograph strays from its centimetre's mean by this much in half of its cells,
// and by this share of its fine detail. On paper, print is far deeper than the light is uneven.
const UNEVEN = { level: 0.011, ofDetail: 0.25 };
const STROKE = { depth: 0.15, perUnevenness: 15, leastShare: 0.45 };
// Ground under this share of its rim is in a hollow.
const HOLLOW = 0.975;
// A hollow is a picture when this share of it is plainly not paper.
const LEAST_PICTURE_SHARE = 0.08;
// Blurred print has no gaps, so it sinks the ground and is shallow. A crease is smooth or narrow.
const BLURRED_PRINT = { leastDepth: 0.03, mostDepth: 0.25, leastShare: 0.7, leastCells: 60 };
// Crisp print that runs across a hollow shows it to be creased or stained paper.
const CRISP_PRINT_DEPTH = 0.5;

/** Whether what passed for unevenly lit paper is the tones of a photograph. */
function isPhotograph(light: Light, isPaper: Uint8Array) {
  const { depth, grain } = light;
  const levels = light.paper[1];
  const unevenness = blur(light, levels, 2, 5);
  let [marks, strokes] = [0, 0];
  for (let at = 0, end = levels.length; at < end; at++) {
    unevenness[at] = Math.abs(levels[at] / unevenness[at] - 1);
    if (!isPaper[at] || depth[at] < STROKE.depth + 2 * grain[at]) continue;
    marks++;
    if (depth[at] > STROKE.perUnevenness * unevenness[at]) strokes++;
  }
  if (strokes > STROKE.leastShare * marks) return false;
  const least = Math.max(UNEVEN.level, UNEVEN.ofDetail * quantile(light.detail, 0.5));
  return quantile(unevenness, 0.5, -1, isPaper) > least;
}

/** Marks with 1 the hollows that are printed, as opposed to stains and creases. */
function findPrintedHollows(light: Light, isPaper: Uint8Array) {
  const { ground, detail } = light;
  const sunken = fillHollows(light, ground);
  for (let at = 0, end = ground.length; at < end; at++) {
    sunken[at] = ground[at] < HOLLOW * sunken[at] ? 1 : 0;
  }
  const { leastDepth, mostDepth, leastShare, leastCells } = BLURRED_PRINT;
  const printed = new Float64Array(ground.length);
  for (const area of takeAreas(light, sunken)) {
    let [pictured, blurred, written] = [0, 0, 0];
    for (const at of area) {
      const depth = detail[at] - SENSOR_NOISE / ground[at];
      if (!isPaper[at]) pictured++;
      else if (depth > leastDepth && depth < mostDepth) blurred++;
      if (isPaper[at] && light.depth[at] > CRISP_PRINT_DEPTH) written++;
    }
    const isPrinted =
      pictured - written > LEAST_PICTURE_SHARE * area.length ||
      blurred - written > Math.max(leastCells, leastShare * area.length);
    if (isPrinted) for (const at of area) printed[at] = 1;
  }
  return printed;
}

/** The light without the soft tones that are the page's own, which dividing by it would wipe out. */
export async function sparePictures(light: Light, task: Task): Promise<Light> {
  if (!light.isPaper) return light;
  const over = (isPaper: Uint8Array | null) => ({
    ...light,
    isPaper,
    paper: paperColours(light, isPaper),
  });
  if (isPhotograph(light, light.isPaper)) return over(null);
  await task.checkpoint();
  const printed = findPrintedHollows(light, light.isPaper);
  if (!printed.includes(1)) return light;
  await task.checkpoint();
  const withFringe = dilate(light, printed, 1);
  const isPaper = light.isPaper.map((was, at) => (withFringe[at] ? 0 : was));
  return over(isPaper.includes(1) ? isPaper : null);
}
