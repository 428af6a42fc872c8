import type { MaybeElement } from '../drawingMl/units';
import { child } from '../xml/tree';
import { numberIn } from './values';

/** Lays values along an axis, from 0 at its start to 1 at its end. */
export interface Scale {
  shareOf(value: number): number;
  /** The values that are labelled. */
  labelled: number[];
  /** The values that get a tick and a gridline. */
  ruled: number[];
}

// Office starts an axis at zero unless the values all lie in its last sixth.
const NEAR_ZERO_SHARE = 5 / 6;
// And it leaves this much of their range clear beyond them.
const HEADROOM_SHARE = 0.05;
const MOST_STEPS = 10;
// A file can ask for a step of a billionth.
const MOST_OWN_STEPS = 200;

/** The least of 1, 2, 5, 10 and so on that is long enough. */
function roundStep(leastStep: number): number {
  const power = 10 ** Math.floor(Math.log10(leastStep));
  return power * ([1, 2, 5].find((factor) => power * factor >= leastStep * (1 - 1e-9)) ?? 10);
}

function stepsFrom(least: number, most: number, step: number): number[] {
  const count = Math.min(MOST_OWN_STEPS, Math.floor((most - least) / step + 1e-9));
  return Array.from({ length: count + 1 }, (_, at) => {
    const value = least + at * step;
    return Math.abs(value) < step * 1e-9 ? 0 : Number(value.toPrecision(14));
  });
}

function rangeOf(values: number[], whenEmpty: number[]): number[] {
  if (values.length === 0) return whenEmpty;
  return [Math.min, Math.max].map((pick) => values.reduce((best, one) => pick(best, one)));
}

function logarithmicScale(values: number[], base: number, scaling: MaybeElement): Scale {
  const powerOf = (value: number) => Math.log(value) / Math.log(base);
  const own = (tag: string) => [powerOf(numberIn(scaling, tag) ?? 0)].find(Number.isFinite);
  const [low, high] = rangeOf(values.filter((one) => one > 0).map(powerOf), [0, 1]);
  const least = own('min') ?? Math.min(0, Math.floor(low));
  const most = Math.max(own('max') ?? Math.ceil(high), least + 1e-9);
  const labelled = stepsFrom(least, most, 1).map((power) => base ** power);
  const shareOf = (value: number) => (value > 0 ? (powerOf(value) - least) / (most - least) : 0);
  return { shareOf, labelled, ruled: labelled };
}

interface ValueRoom {
  /** As many steps as the axis has room to label. */
  stepsThatFit: number;
  isPercent: boolean;
}

export function valueScale(values: number[], axis: MaybeElement, room: ValueRoom): Scale {
  const scaling = child(axis, 'scaling');
  const base = numberIn(scaling, 'logBase') ?? 0;
  if (base > 1) return logarithmicScale(values, base, scaling);

  const [ownLeast, ownMost] = [numberIn(scaling, 'min'), numberIn(scaling, 'max')];
  const [low, high] = rangeOf(values, [0, 1]);
  const headroom = room.isPercent ? 0 : HEADROOM_SHARE;
  const isFromZero = low >= 0 && (low === high || low < high * NEAR_ZERO_SHARE);
  const isToZero = high <= 0 && low < 0 && (low === high || high > low * NEAR_ZERO_SHARE);
  const clear = headroom * ((isToZero ? 0 : high) - (ownLeast ?? (isFromZero ? 0 : low)));
  const from = ownLeast ?? (isFromZero ? 0 : low - clear);
  const wantedTo = ownMost ?? (isToZero ? 0 : high + clear);
  const to = wantedTo > from ? wantedTo : from + (Math.abs(from) || 1);

  const ownStep = numberIn(axis, 'majorUnit') ?? 0;
  const stepCount = Math.max(1, Math.min(MOST_STEPS, Math.floor(room.stepsThatFit)));
  const step =
    ownStep >= (to - from) / MOST_OWN_STEPS ? ownStep : roundStep((to - from) / stepCount);
  const least = ownLeast ?? Math.floor(from / step + 1e-9) * step;
  const most = to === ownMost ? to : least + Math.ceil((to - least) / step - 1e-9) * step;
  const labelled = stepsFrom(least, most, step);
  return { shareOf: (value) => (value - least) / (most - least), labelled, ruled: labelled };
}

/** Its values are the points' indexes. */
export function categoryScale(count: number, isBetweenTicks: boolean): Scale {
  const labelled = Array.from({ length: count }, (_, index) => index);
  if (!isBetweenTicks && count > 1) {
    return { shareOf: (index) => index / (count - 1), labelled, ruled: labelled };
  }
  const ruled = [...labelled, count].map((index) => index - 0.5);
  return { shareOf: (index) => (index + 0.5) / Math.max(1, count), labelled, ruled };
}

/** Categories that stand as far apart as their dates. */
export function dateScale(dates: number[], isBetweenTicks: boolean): Scale {
  const even = categoryScale(dates.length, isBetweenTicks);
  const [first, last] = rangeOf(dates, [0, 0]);
  if (first === last) return even;
  const shareOf = (index: number) =>
    even.shareOf(
      index in dates ? ((dates[index] - first) / (last - first)) * (dates.length - 1) : index,
    );
  return { ...even, shareOf };
}
