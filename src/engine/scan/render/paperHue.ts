import type { Field } from './grid';
import type { Survey } from './survey';

const SAMPLE_STEP = 13;
// Leaves out glare and small white marks.
const LIGHTEST_SHARE = 0.08;
const WELL_LIT = 0.8;
// Lamps differ much less from green to pink than they do from warm to cool.
const GREEN_WEIGHT = 3.6;
const COLOUR_NOISE_LEVELS = 6;

export interface PaperHue {
  /** The grey of well-lit paper. */
  level: number;
  saturation: number;
  /** How far each cell's hue is from the paper's. */
  tint: Field;
}

/** Takes the usual colour of the lightest part of the page for the paper's. */
export function findPaperHue({ ground, groundColour: [red, green, blue] }: Survey): PaperHue {
  const cells: number[] = [];
  for (let at = 0; at < ground.length; at += SAMPLE_STEP) cells.push(at);
  cells.sort((one, other) => ground[other] - ground[one] || one - other);
  const level = ground[cells[Math.floor(cells.length * LIGHTEST_SHARE)]];
  const lit = cells.filter(
    (at, rank) => rank <= cells.length / 2 && ground[at] >= level * WELL_LIT,
  );
  const shares = [red, green, blue].map(
    (channel) =>
      Float64Array.from(lit, (at) => channel[at] / (red[at] + green[at] + blue[at])).sort()[
        lit.length >> 1
      ],
  );

  const [redGain, greenGain, blueGain] = shares.map((share) => 1 / (3 * share));
  const { sqrt } = Math;
  const tint = new Float64Array(ground.length);
  for (let at = 0, end = tint.length; at < end; at++) {
    const r = red[at] * redGain;
    const g = green[at] * greenGain;
    const b = blue[at] * blueGain;
    const sum = r + g + b;
    const warmer = (r - b) / sum;
    const greener = (g / sum - 1 / 3) * GREEN_WEIGHT;
    tint[at] = sqrt(warmer * warmer + greener * greener) - COLOUR_NOISE_LEVELS / sum;
  }
  return { level, saturation: 1 - Math.min(...shares) / Math.max(...shares), tint };
}
