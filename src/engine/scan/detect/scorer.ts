export interface Cues {
  sides: ArrayLike<number>[];
  whole: ArrayLike<number>;
}

/** A row for each output: a weight for each input, then the bias. */
export type Layer = ArrayLike<number>[];

/** A small neural network. All four sides go through the same first two layers. */
export type Scorer = Record<'side' | 'sideSummary' | 'whole' | 'verdict', Layer>;

function apply(layer: Layer, inputs: ArrayLike<number>, floor: number): number[] {
  const count = inputs.length;
  const outputs: number[] = [];
  for (let output = 0; output < layer.length; output++) {
    const weights = layer[output];
    let sum = weights[count];
    for (let input = 0; input < count; input++) sum += weights[input] * inputs[input];
    outputs[output] = sum > floor ? sum : floor;
  }
  return outputs;
}

/** The mean and the highest of each entry of the sides' summaries, then the cues of the whole. */
function pool([a, b, c, d]: number[][], whole: ArrayLike<number>): number[] {
  const pooled: number[] = [];
  for (let entry = 0; entry < a.length; entry++) {
    pooled.push(
      (a[entry] + b[entry] + c[entry] + d[entry]) / 4,
      Math.max(a[entry], b[entry], c[entry], d[entry]),
    );
  }
  for (let entry = 0; entry < whole.length; entry++) pooled.push(whole[entry]);
  return pooled;
}

/**
 * `rank` orders the outlines of one photo, and `confidence` is the log-odds that this one is
 * the page. The layers' outputs are returned for fitting.
 */
export function score(scorer: Scorer, cues: Cues) {
  const sides = cues.sides.map((side) => apply(scorer.side, side, 0));
  const summaries = sides.map((side) => apply(scorer.sideSummary, side, 0));
  const pooled = pool(summaries, cues.whole);
  const whole = apply(scorer.whole, pooled, 0);
  const [rank, confidence] = apply(scorer.verdict, whole, -Infinity);
  return { rank, confidence, sides, summaries, pooled, whole };
}
