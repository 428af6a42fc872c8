import { dilate, quantile, type Field } from './grid';
import { A_MARK } from './inkLevels';
import type { Light } from './light';

// Paper this little under its estimate still comes out white. Grain widens the margin.
export const WHITE_MARGIN = 0.05;
const GRAIN_MARGIN = 1.8;
const WIDEST_MARGIN = 0.16;
// Among pale print the margin takes no more than this share of its depth.
const PALE_MARGIN = { ofInk: 0.22, least: 0.015, grains: 1.4 };
// A page is pale or blurred when even its darker marks are this shallow.
const PALE_PAGE = { darkerShare: 0.02, depth: 0.36 };
// Dense, blurred print passes for grain, so there the grain is taken from the calmest cells.
const CALM_SHARE = 0.2;

/** The contrast of the crispest mark within about a centimetre. A crease is too soft to have much. */
function crispInkAround(light: Light) {
  const { darkest, lightest, ground, grain } = light;
  const contrast = new Float64Array(ground.length);
  for (let at = 0, end = ground.length; at < end; at++) {
    // The lightest pixel is a ridge of the grain, which is no part of the mark.
    contrast[at] = ((lightest[at] >>> 24) - (darkest[at] >>> 24)) / ground[at] - grain[at];
  }
  return dilate(light, contrast, 1, 3, 6);
}

const marginAmong = (ink: number, grain: number) =>
  ink < A_MARK.depth + A_MARK.grains * grain
    ? WIDEST_MARGIN
    : Math.max(PALE_MARGIN.least + PALE_MARGIN.grains * grain, PALE_MARGIN.ofInk * ink);

/** How far under the paper's light each cell still comes out white, as a share of that light. */
export function chooseWhiteMargins(light: Light): Field {
  const { depth, grain, isPaper } = light;
  const pageInk = quantile(depth, 1 - PALE_PAGE.darkerShare, WHITE_MARGIN, isPaper);
  const ofPage = pageInk < PALE_PAGE.depth ? marginAmong(pageInk, quantile(grain, CALM_SHARE)) : 1;
  const widest = Math.min(WIDEST_MARGIN, ofPage);
  const margins = crispInkAround(light);
  for (let at = 0, end = margins.length; at < end; at++) {
    const usual = WHITE_MARGIN + GRAIN_MARGIN * grain[at];
    margins[at] = Math.min(widest, usual, marginAmong(margins[at], grain[at]));
  }
  return margins;
}
