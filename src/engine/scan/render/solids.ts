import { erode, quantile, takeAreas, type Field } from './grid';
import type { Light } from './light';

// A filled area darker than this share of the paper is black, unless that would bury print on it.
const PLAIN_FILL = 0.62;
const PRINTED_FILL = 0.28;
const PRINT_ON_FILL = 0.75;
const LEAST_PRINTED_SHARE = 0.02;
const CELLS_OF_A_WORD = 15;
const NOISE_LEVELS = 6;
// What is lighter than its fill by this share of white is lettering, and stays white.
const LIGHT_LETTERING = 0.11;

/** The threshold that keeps each dark filled area black, and 0 elsewhere. */
export function findSolids(light: Light): Field {
  const { ground, darkest, isPaper } = light;
  const [red, green, blue] = light.paper;
  const count = ground.length;
  const thresholds = new Float64Array(count);
  const waiting = new Uint8Array(count);
  const whiteAt = (at: number) => (red[at] + 2 * green[at] + blue[at]) / 4;
  for (let at = 0; at < count; at++) {
    if (!isPaper?.[at] && ground[at] < PLAIN_FILL * whiteAt(at)) waiting[at] = 1;
  }
  if (!waiting.includes(1)) return thresholds;

  // White lettering lifts the ground around it, so print must also be darker than the fill at large.
  const lowGround = erode(light, ground, 1, 3);
  function bearsPrint(area: number[]) {
    const tones = new Float64Array(area.map((at) => ground[at] / whiteAt(at)));
    const fill = quantile(tones, 0.25);
    const printed = area.filter((at) => {
      const ink = ((darkest[at] >>> 24) + NOISE_LEVELS) / PRINT_ON_FILL;
      const white = whiteAt(at);
      return lowGround[at] > Math.max(ink, PRINTED_FILL * white) && ink < fill * white;
    });
    // In a picture, with its many tones, a few dark details are no reason to whiten the rest.
    // Without paper the light is unknown, so there only black parts show that it is one.
    const darkPart = isPaper ? PRINT_ON_FILL * quantile(tones, 0.75) : PRINTED_FILL;
    const isPicture = quantile(tones, 0.05) < darkPart;
    const enough = area.length * LEAST_PRINTED_SHARE;
    return printed.length > (isPicture ? enough : Math.min(enough, CELLS_OF_A_WORD));
  }

  for (const area of takeAreas(light, waiting)) {
    const limit = bearsPrint(area) ? PRINTED_FILL : PLAIN_FILL;
    for (const at of area) {
      const white = whiteAt(at);
      if (ground[at] >= limit * white) continue;
      const step = LIGHT_LETTERING * white;
      thresholds[at] = Math.min(ground[at], (darkest[at] >>> 24) + step / 2) + step;
    }
  }
  return thresholds;
}
