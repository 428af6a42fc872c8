import type { SkCanvas } from '@shopify/react-native-skia';

import type { Drawn } from '@/domain/drawing';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';
import { createTask } from '@/utils/task';
import { createTurns } from '@/utils/turns';

import { shapeItems } from '../../typeset/shapeAhead';
import type { DrawingPorts } from '../pdf/drawings';
import { createImageCache, type ImageCache } from './imageCache';
import { arePicturesKept, whenPicturesAreLetGo } from './keepPictures';
import { paintItems } from './skiaOutput';

// Three pictures at the largest size, or those of a whole deck at a thumbnail's.
const MOST_KEPT_BYTES = 48 * 1024 * 1024;

const createStudio = () => ({
  cache: createImageCache(),
  turns: createTurns(),
  /** One slice for all, so that a long queue of short paintings still lets the screen run. */
  slices: createTask(),
});

const studios = new WeakMap<Graphics, ReturnType<typeof createStudio>>();

const tidy = (cache: ImageCache) => cache.trim(arePicturesKept() ? MOST_KEPT_BYTES : 0);

/** One at a time, so that only one picture is ever decoded at full size. */
function inTurn<Result>(
  graphics: Graphics,
  work: (studio: ReturnType<typeof createStudio>) => Promise<Result>,
): Promise<Result> {
  if (!studios.has(graphics)) {
    whenPicturesAreLetGo(() => void inTurn(graphics, async ({ cache }) => tidy(cache)));
  }
  const studio = studios.get(graphics) ?? createStudio();
  studios.set(graphics, studio);
  return studio.turns.take(async () => {
    await studio.slices.checkpoint();
    return work(studio);
  });
}

/**
 * Decodes the items' pictures for this resolution, and then lends the function that draws the
 * items on a canvas, in points. A cancelled `task` gives up its turn.
 */
export function withPainter<Result>(
  ports: DrawingPorts,
  items: readonly Drawn[],
  pxPerPt: number,
  work: (paint: (canvas: SkCanvas) => void) => Result,
  task?: Task,
): Promise<Result> {
  return inTurn(ports.graphics, async ({ cache, slices }) => {
    try {
      await task?.checkpoint();
      await shapeItems(ports.fonts, items, task ?? slices);
      const imageOf = await cache.load(ports, items, pxPerPt, task ?? slices);
      return work((canvas) => paintItems(ports, canvas, items, imageOf));
    } finally {
      tidy(cache);
    }
  });
}
