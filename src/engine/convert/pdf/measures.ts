import type { PageBox } from '@/domain/pageContent';
import { turnPoint } from '@/domain/pageText';
import { boundsOf, touches } from '@/utils/pageBoxes';

// About a line of text.
const BAND_PT = 12;

/** The lower one, where two are in the middle. */
export const medianOf = (values: number[]) =>
  [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];

export const spreadOf = (values: number[]) => Math.max(...values) - Math.min(...values);

/** Unlike `clamp`, `most` wins where the bounds cross, as it is the room that is left. */
export const within = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export const isNear = (a: number, b: number, slack: number) => Math.abs(a - b) <= slack;

/** The key that weighs most. */
export function commonest<One, Key>(
  all: readonly One[],
  keyOf: (one: One) => Key,
  weightOf: (one: One) => number,
): Key | undefined {
  const weights = new Map<Key, number>();
  let [best, most]: [Key | undefined, number] = [undefined, -1];
  for (const one of all) {
    const key = keyOf(one);
    const weight = (weights.get(key) ?? 0) + weightOf(one);
    weights.set(key, weight);
    if (weight <= most) continue;
    best = key;
    most = weight;
  }
  return best;
}

/** Cuts a list before each entry that `startsAnew`. */
export function cutBefore<One>(
  all: readonly One[],
  startsAnew: (one: One, before: One, index: number) => boolean,
): One[][] {
  const parts: One[][] = [];
  all.forEach((one, index) => {
    if (index === 0 || startsAnew(one, all[index - 1], index)) parts.push([one]);
    else parts[parts.length - 1].push(one);
  });
  return parts;
}

export const byTop = (a: { topPt: number }, b: { topPt: number }) => a.topPt - b.topPt;
export const byLeft = (a: PageBox, b: PageBox) => a.leftPt - b.leftPt;

/** The bounds of a box that is turned clockwise about the page's top left. */
export function turnBox(box: PageBox, angleDeg: number): PageBox {
  if (angleDeg === 0) return boundsOf([box]);
  const corners = [box.leftPt, box.rightPt].flatMap((xPt) =>
    [box.topPt, box.bottomPt].map((yPt) => turnPoint({ xPt, yPt }, angleDeg)),
  );
  return boundsOf(
    corners.map(({ xPt, yPt }) => ({ leftPt: xPt, rightPt: xPt, topPt: yPt, bottomPt: yPt })),
  );
}

/** Gives the function that finds the boxes which touch another, without trying them all. */
export function createFinder<One extends PageBox>(all: readonly One[]) {
  const bandOf = (levelPt: number) => Math.floor(levelPt / BAND_PT);
  const bands = new Map<number, One[]>();
  for (const one of all) {
    for (let band = bandOf(one.topPt), last = bandOf(one.bottomPt); band <= last; band++) {
      if (!bands.get(band)?.push(one)) bands.set(band, [one]);
    }
  }
  return (box: PageBox, reachPt = 0): One[] => {
    const found: One[] = [];
    const first = bandOf(box.topPt - Math.max(0, reachPt));
    const last = bandOf(box.bottomPt + Math.max(0, reachPt));
    for (let band = first; band <= last; band++) {
      for (const one of bands.get(band) ?? []) {
        const isMet = touches(one, box, reachPt);
        if (isMet && (band === first || bandOf(one.topPt) === band)) found.push(one);
      }
    }
    return found;
  };
}

export type Finder<One> = (box: PageBox, reachPt?: number) => One[];

/** Sorts boxes into the groups that hang together. Each group keeps the order of the list. */
export function groupTouching<One extends PageBox>(all: readonly One[], reachPt: number): One[][] {
  const find = createFinder(all);
  const groupOf = new Map<One, One[]>();
  const groups: One[][] = [];
  for (const start of all) {
    if (!groupOf.has(start)) {
      const group: One[] = [];
      groups.push(group);
      groupOf.set(start, group);
      for (const waiting = [start]; waiting.length > 0;) {
        for (const one of find(waiting.pop()!, reachPt)) {
          if (groupOf.has(one)) continue;
          groupOf.set(one, group);
          waiting.push(one);
        }
      }
    }
    groupOf.get(start)!.push(start);
  }
  return groups;
}
