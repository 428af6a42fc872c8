import type { TextChange } from '@/utils/textChange';

import { rewrite, withAttributes } from '../../xml/build';
import { attribute, descend, numberAttribute, type XmlElement } from '../../xml/tree';
import { paragraphAt, textOfBody } from './bodyText';

/** Where a place goes when those from `start` to `oldEnd` come to end at `newEnd`. */
const follower = (start: number, oldEnd: number, newEnd: number) => (at: number) =>
  at <= start ? at : at >= oldEnd ? at + newEnd - oldEnd : Math.min(at, newEnd);

/** An animation names a shape's paragraphs or letters by number, and must name none that is gone. */
export function withAnimationsFollowing(
  slide: XmlElement,
  shape: XmlElement,
  [before, after]: XmlElement[],
  { start, end }: TextChange,
): XmlElement {
  const id = attribute(descend(shape, 'nvSpPr', 'cNvPr'), 'id');
  const newEnd = end + textOfBody(after).length - textOfBody(before).length;
  const followers = new Map([
    ['charRg', follower(start, end, newEnd)],
    [
      'pRg',
      follower(paragraphAt(before, start), paragraphAt(before, end), paragraphAt(after, newEnd)),
    ],
  ]);

  function moved(range: XmlElement) {
    const follow = followers.get(range.tag);
    if (!follow) return range;
    const [first, last] = ['st', 'end'].map((name) => follow(numberAttribute(range, name) ?? 0));
    return withAttributes(range, { st: first, end: last });
  }
  return rewrite(slide, (one) =>
    one.tag === 'spTgt' && attribute(one, 'spid') === id ? rewrite(one, moved) : one,
  );
}
