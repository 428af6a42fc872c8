import type { Task } from '@/domain/task';

import { blur, dilate, quantile, type Field } from './grid';
import { findRuling, SOFT, studyInk } from './inkKind';
import type { Light } from './light';
import type { Strokes } from './strokes';

// Each of these is a depth under the ground, plus so many times the grain.
const WORTH_DRAWING = { depth: 0.03, grains: 1.3 };
export const A_MARK = { depth: 0.04, grains: 2.2 };
const BEYOND_NOISE = { depth: 0.04, grains: 2 };
const BEYOND_DOUBT = { depth: 0.14, grains: 8 };

// A stroke is cut at this share of its strength. Crisp, thin type is cut paler, so that its
// hairlines stay joined; blurred type would close up.
const STROKE_CUT = { ofBlurred: 0.46, ofCrisp: 0.31 };
// A doubtful mark must reach these shares of the ink around it, and of the page's ink and edges.
const DOUBTFUL = { around: 0.33, page: 0.22, edge: 0.25, cut: 0.26 };
// A mark this much softer than the page's ink is a stain or a thin shadow.
const BLURRED = 0.4;
const CRISP = 0.6;
const SHOW_THROUGH = { mark: 1.15, cut: 0.92 };
// A rough ground deepens the cut, up to these shares of the ink around.
const ROUGH = { gain: 3, underFine: 0.3, underBroad: 0.6 };

export interface InkLevels {
  /** 1 for the cells that may have black in them. */
  inked: Uint8Array;
  /** In those cells, a grey under this is black. */
  thresholds: Field;
}

export function markPossibleInk({ depth, grain, isDesk }: Light, solids: Field) {
  const marked = new Uint8Array(depth.length);
  for (let at = 0, end = depth.length; at < end; at++) {
    if (isDesk[at]) continue;
    if (depth[at] > WORTH_DRAWING.depth + WORTH_DRAWING.grains * grain[at] || solids[at])
      marked[at] = 1;
  }
  return marked;
}

export async function chooseInkLevels(
  light: Light,
  solids: Field,
  marked: Uint8Array,
  { strength, edge }: Strokes,
  task: Task,
): Promise<InkLevels> {
  const { ground, grain, depth, roughness, isPaper } = light;
  const { min, max } = Math;
  const count = ground.length;
  for (let at = 0; at < count; at++) {
    if (depth[at] < A_MARK.depth + A_MARK.grains * grain[at]) strength[at] = edge[at] = 0;
    // The survey saw a hairline that the probes missed.
    else if (strength[at] < depth[at] / 2) strength[at] = edge[at] = min(1, 2 * depth[at]);
    // Noise makes every edge look steeper, and a weak mark's most of all.
    else edge[at] = max(edge[at] / 2, edge[at] - grain[at]);
  }
  const pageInk = quantile(strength, 0.9, 0, isPaper) || quantile(strength, 0.9, 0);
  const pageEdge = quantile(edge, 0.9, 0, isPaper);
  await task.checkpoint();
  const nearInk = dilate(light, strength, 1);
  const nearEdge = dilate(light, edge, 1);
  // Reaches from the middle of the broadest stroke to its edge.
  const outline = dilate(light, nearEdge, 1);
  await task.checkpoint();
  const around = blur(light, dilate(light, nearInk, 3, 6), 4);
  for (let at = 0; at < count; at++) if (around[at] > pageInk) around[at] = pageInk;
  const { crispness, showThrough, isBroad } = studyInk(light, strength, {
    strength: nearInk,
    edge: nearEdge,
    around,
  });
  const { ofBlurred, ofCrisp } = STROKE_CUT;
  const cutShare = ofBlurred + (ofCrisp - ofBlurred) * min(1, crispness);
  const roughCut = isBroad ? ROUGH.underBroad : ROUGH.underFine;
  const ghost = SHOW_THROUGH.mark * showThrough;
  const faintest = max(DOUBTFUL.page, ghost) * pageInk;
  const ruling = findRuling(nearInk, outline, pageInk);
  await task.checkpoint();

  const thresholds = new Float64Array(count);
  const inked = new Uint8Array(count);
  for (let at = 0; at < count; at++) {
    const ink = nearInk[at];
    const noise = grain[at];
    const rival = around[at];
    const sharpness = outline[at] / (crispness * (ink < pageInk ? ink : pageInk));
    const isSure =
      sharpness > (showThrough ? SOFT : CRISP) &&
      ink > BEYOND_DOUBT.depth + BEYOND_DOUBT.grains * noise;
    // The ground is the paper's lightest, so its mean lies half the grain lower.
    const strokeCut = (noise + cutShare * (ink + strength[at] - noise)) / 2;
    const cut = max(
      strokeCut,
      ruling,
      BEYOND_NOISE.depth + min(BEYOND_NOISE.grains * noise, rival / 2),
      isSure ? min(DOUBTFUL.cut * rival, ink / 2) : DOUBTFUL.cut * rival,
      SHOW_THROUGH.cut * showThrough * rival,
      min(roughCut * rival, ROUGH.gain * roughness[at]),
    );
    thresholds[at] = max(solids[at], ground[at] * (1 - cut));
    if (!marked[at]) continue;

    const standsOut =
      ink > DOUBTFUL.around * rival &&
      ink > faintest &&
      outline[at] > DOUBTFUL.edge * pageEdge &&
      sharpness > BLURRED;
    if (solids[at] || (ink > ghost * rival && (isSure || standsOut))) inked[at] = 1;
  }
  return { inked, thresholds };
}
