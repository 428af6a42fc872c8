import type { Drawn, Path } from '@/domain/drawing';

import { BLACK } from '../colors';

// Deeper clips are left out. PDF readers keep few nested states.
const MOST_CLIPS = 8;

const isBlackShape = (item: Drawn | undefined) => item?.kind === 'path' && item.fill === BLACK;

/** Gathers a metafile's items, under their clips. */
export function createSheet() {
  const items: Drawn[] = [];
  let open = { clips: [] as readonly Path[], items };
  // GDI fills a shape with a gradient in three steps: it inverts the area with the gradient, blacks
  // out the shape, and inverts the area again. That is turned into a clip.
  let inverted: Drawn[] = [];
  let shapesSince = 0;
  let isInvertingAgain = false;

  function push(item: Drawn, clips: readonly Path[]) {
    if (clips !== open.clips) {
      open = { clips, items };
      for (const clip of clips.slice(-MOST_CLIPS)) {
        const inner: Drawn[] = [];
        open.items.push({ kind: 'group', clip, items: inner });
        open.items = inner;
      }
    }
    open.items.push(item);
  }

  return {
    items,
    add(item: Drawn, clips: readonly Path[]) {
      isInvertingAgain = false;
      shapesSince++;
      push(item, clips);
    },
    invert(item: Drawn) {
      if (isInvertingAgain) return;
      const shape = open.items.at(-1);
      if (inverted.length > 0 && shapesSince > 0) {
        if (shape?.kind === 'path') {
          // A shape that is blacked out with a pattern of dots lets half of the ground through.
          const alpha = isBlackShape(shape) ? 1 : 0.5;
          open.items.splice(-1, 1, { kind: 'group', clip: shape.path, items: inverted, alpha });
        }
        inverted = [];
        isInvertingAgain = true;
      } else inverted.push(item);
      shapesSince = 0;
    },
  };
}
