import type { Task } from '@/domain/task';

import type { Point } from './plane';
import type { Profile } from './profile';
import { bestFirst } from './ranking';
import { inSlices } from './slices';

/** A possible page. Side i runs clockwise from corner i to the next. */
export interface Outline {
  corners: Point[];
  sides: Profile[];
  roughScore: number;
}

// Gathered for each place on the list, since many turn out to be twins.
const SPARES = 3;
// The two edges of one thin line give outlines this close.
const TWIN_PX = 2.5;

function areTwins(a: Outline, b: Outline): boolean {
  for (let index = 0; index < 4; index++) {
    const x = a.corners[index].x - b.corners[index].x;
    const y = a.corners[index].y - b.corners[index].y;
    if (x * x + y * y > TWIN_PX * TWIN_PX) return false;
  }
  return true;
}

/** Keeps the best few distinct outlines of very many. */
export function createShortlist(places: number) {
  let outlines: Outline[] = [];
  const trim = () => bestFirst(outlines, (outline) => outline.roughScore).slice(0, places * SPARES);

  const shortlist = {
    /** An outline that scores no more than this need not be built. */
    cutoff: 0,
    add(outline: Outline) {
      outlines.push(outline);
      if (outlines.length < 2 * places * SPARES) return;
      outlines = trim();
      shortlist.cutoff = outlines[outlines.length - 1].roughScore;
    },
    async close(task: Task): Promise<Outline[]> {
      const ranked = trim();
      const kept: Outline[] = [];
      await inSlices(task, 0, ranked.length, (index) => {
        const outline = ranked[index];
        if (kept.length < places && !kept.some((other) => areTwins(outline, other))) {
          kept.push(outline);
        }
      });
      return kept;
    },
  };
  return shortlist;
}
