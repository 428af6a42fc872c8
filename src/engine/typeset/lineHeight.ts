import type { Look } from './looks';
import { type Run, runIndexAt } from './runs';
import type { Line, LineMetrics } from './types';

type Height = Pick<Line, keyof LineMetrics | 'text' | 'sizePt'>;

function taller(one: LineMetrics, other: LineMetrics): LineMetrics {
  const ascentPt = Math.max(one.ascentPt, other.ascentPt);
  return {
    ascentPt,
    descentPt: Math.max(one.descentPt, other.descentPt),
    gapPt: Math.max(one.ascentPt + one.gapPt, other.ascentPt + other.gapPt) - ascentPt,
  };
}

/** As in Word, a tab or a line's end gives a line its height only where no text does. */
export function heightOf(runs: Run[], start: number, end: number, emptyLook: Look): Height {
  let text: LineMetrics | undefined;
  let objects: LineMetrics | undefined;
  let blank = emptyLook;
  let sizePt = 0;
  for (let index = runIndexAt(runs, start); runs[index]?.start < end; index++) {
    const run = runs[index];
    if (run.kind === 'text') {
      const { metrics } = run.pen;
      text = text && text !== metrics ? taller(text, metrics) : metrics;
      sizePt = Math.max(sizePt, run.look.sizePt);
    } else if (run.kind === 'object') {
      const { heightPt, descentPt = 0 } = run.object;
      const metrics = { ascentPt: (heightPt || 0) - descentPt, descentPt, gapPt: 0 };
      objects = objects ? taller(objects, metrics) : metrics;
    } else blank = run.look;
  }
  // A picture that stands alone leaves no room under it for descenders.
  const isAlone =
    !text && objects && objects.ascentPt > blank.metrics.ascentPt + blank.metrics.descentPt;
  text ??= blank.metrics;
  const all = !objects ? text : isAlone ? objects : taller(text, objects);
  const { ascentPt, descentPt, gapPt } = all;
  return { ascentPt, descentPt, gapPt, text, sizePt: sizePt || blank.sizePt };
}
