import { grown, heightOf, sharedHeight, sharedWidth } from '@/utils/pageBoxes';

import type { Segment } from '../items';
import { createFinder, isNear, spreadOf } from '../measures';
import { textOf } from '../read/segments';

// Times the size of the text beside it.
const SMALLEST_DROP_CAPITAL = 1.9;

const isAbove = (a: Segment, b: Segment) => a.pieces[0].objects[0] > b.pieces[0].objects[0];

/** Sets apart the text that lies across other text, which no paragraph can hold. */
export function findOverprints(all: Segment[]) {
  const find = createFinder(all);
  const [shadows, overprints] = [new Set<Segment>(), new Set<Segment>()];

  function isDropCapital(one: Segment) {
    if (one.pieces.length > 1 || one.pieces[0].text.length > 1 || one.pieces[0].look.isMath)
      return false;
    const beside = find(grown(one, one.sizePt / 4, -2)).filter(
      ({ sizePt }) => sizePt * SMALLEST_DROP_CAPITAL < one.sizePt,
    );
    return (
      beside.length > 1 &&
      spreadOf(beside.map(({ baselinePt }) => baselinePt)) > beside[0].sizePt / 2
    );
  }

  for (const one of all) {
    if (isDropCapital(one)) overprints.add(one);
    for (const other of find(one, -1)) {
      const emPt = Math.min(one.sizePt, other.sizePt);
      if (other === one || sharedHeight(one, other) < Math.min(heightOf(one), heightOf(other)) / 2)
        continue;
      if (isNear(one.leftPt, other.leftPt, emPt / 4) && textOf(one) === textOf(other)) {
        if (isAbove(other, one)) shadows.add(one);
      } else if (sharedWidth(one, other) > emPt * 1.5) {
        const isLarger =
          one.sizePt === other.sizePt ? isAbove(one, other) : one.sizePt > other.sizePt;
        const isInkOnInk = one.pieces.some((a) =>
          other.pieces.some((b) => sharedWidth(a, b) > emPt / 2 && sharedHeight(a, b) > emPt / 2),
        );
        if (isLarger && isInkOnInk) overprints.add(one);
      }
    }
  }
  const shown = all.filter((one) => !shadows.has(one));
  return {
    segments: shown.filter((one) => !overprints.has(one)),
    overprints: shown.filter((one) => overprints.has(one)),
  };
}
