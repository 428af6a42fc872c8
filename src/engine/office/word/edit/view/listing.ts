import type { Move } from '../body/change';
import type { Branch, Item } from '../body/outline';
import { spliced } from '../body/spliced';

interface Keyed {
  key: number;
}

/**
 * The body's paragraphs or its blocks, in order. An edit mends the list where it changed, so Enter
 * does not read a long document again.
 */
export function createListing<One extends Keyed>(
  first: One[],
  listedIn: (item: Item) => One[],
  tailCount = 0,
) {
  let all = first;
  // Where each was last seen. Edits since have moved it a few places at most.
  const lastPlaces = new Map<number, number>();
  all.forEach(({ key }, index) => lastPlaces.set(key, index));

  function indexOf(key: number): number {
    const last = lastPlaces.get(key);
    if (last === undefined) return -1;
    let distance = 0;
    while (all[last + distance]?.key !== key) distance = distance > 0 ? -distance : 1 - distance;
    lastPlaces.set(key, last + distance);
    return last + distance;
  }

  function firstIndexFrom(branch: Branch, from: number): number {
    for (let at = from; at < branch.items.length; at++) {
      const next = listedIn(branch.items[at]).at(0);
      if (next) return indexOf(next.key);
    }
    const { parent } = branch;
    return parent
      ? firstIndexFrom(parent, parent.items.indexOf(branch) + 1)
      : all.length - tailCount;
  }

  return {
    all: () => all,
    indexOf,
    /** Gives the first place that changed. */
    follow(move: Move): number {
      const [gone, come] = [move.gone, move.come].map((items) =>
        items.flatMap((item) => listedIn(item)),
      );
      const start = firstIndexFrom(move.branch, move.start + move.come.length) - gone.length;
      all = spliced(all, start, gone.length, come);
      for (const { key } of gone) lastPlaces.delete(key);
      come.forEach(({ key }, at) => lastPlaces.set(key, start + at));
      return start;
    },
  };
}
