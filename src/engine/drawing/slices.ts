import type { Drawn } from '@/domain/drawing';

import { NEEDS_SHAPING } from '../typeset/clusters';

// Some 20 ms of writing on the phone.
const ITEMS_PER_SLICE = 500;

// Shaped text is written glyph by glyph, and its dots one by one.
function countOf(item: Drawn): number {
  if (item.kind === 'group') return item.items.reduce((sum, inner) => sum + countOf(inner), 1);
  const isShaped = item.kind === 'text' && (item.isRightToLeft || NEEDS_SHAPING.test(item.text));
  return isShaped ? 1 + item.text.length : 1;
}

/** The same drawing in short lists. A large group becomes several with its matrix and clip. */
export function slicesOf(items: readonly Drawn[]): Drawn[][] {
  const slices: Drawn[][] = [];
  let room = 0;
  items.forEach((item) => {
    const count = countOf(item);
    if (item.kind === 'group' && count > ITEMS_PER_SLICE) {
      for (const inner of slicesOf(item.items)) slices.push([{ ...item, items: inner }]);
      room = 0;
      return;
    }
    if (count > room) {
      slices.push([]);
      room = ITEMS_PER_SLICE;
    }
    slices[slices.length - 1].push(item);
    room -= count;
  });
  return slices;
}
