import type { SkImage } from '@shopify/react-native-skia';

import type { Drawn, DrawnPage, Picture } from '@/domain/drawing';
import { fitWithin } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';
import { crc32 } from '@/utils/crc32';

import { makeImage } from '../../graphics/pixels';
import { ALPHA_STRAIGHT, FILTER_LINEAR, MIPMAP_NEAREST } from '../../graphics/skiaEnums';
import { nullIfUnreadable } from '../../image/pictureFormat';
import type { DrawingPorts } from '../pdf/drawings';
import { openPicture } from '../pictures/openPicture';
import { effectsOf, picturesIn } from '../pictures/picturesIn';
import { pixelsOf, withImage } from '../pictures/raster';
import { snapshotOf } from './snapshot';

const [SHORTEST_SIDE_PX, LONGEST_SIDE_PX] = [256, 2048];
// Some 20 ms on the phone.
const CHECKSUM_SLICE_BYTES = 256 * 1024;
// About what a metafile's items weigh, for each byte of the file.
const DRAWING_WEIGHT = 8;

/** Pixels, or a metafile's drawing. */
export type Paintable = { image: SkImage } | { drawing: DrawnPage };

interface Entry {
  paintable: Paintable;
  sizeBytes: number;
  /** The longest side at which it is as sharp as it gets. */
  sidePx: number;
}

function reduced(graphics: Graphics, image: SkImage, sidePx: number): SkImage {
  const size = fitWithin({ widthPx: image.width(), heightPx: image.height() }, sidePx);
  return snapshotOf(graphics, size, (canvas) => {
    canvas.scale(size.widthPx / image.width(), size.heightPx / image.height());
    canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NEAREST);
  });
}

export type ImageCache = ReturnType<typeof createImageCache>;

/** Pictures at the size at which they show. They go by content, as keys repeat between documents. */
export function createImageCache() {
  const entries = new Map<string, Entry>();
  const prints = new WeakMap<Picture | Uint8Array, string>();

  function drop(key: string) {
    const paintable = entries.get(key)?.paintable;
    if (paintable && 'image' in paintable) paintable.image.dispose();
    entries.delete(key);
  }

  async function printOf(file: Uint8Array, task: Task) {
    let crc = 0;
    for (let at = 0; at < file.length && !prints.has(file); at += CHECKSUM_SLICE_BYTES) {
      crc = crc32(file.subarray(at, at + CHECKSUM_SLICE_BYTES), crc);
      await task.checkpoint();
    }
    if (!prints.has(file)) prints.set(file, `${file.length} ${crc}`);
    return prints.get(file)!;
  }

  async function decode(
    ports: DrawingPorts,
    picture: Picture,
    file: Uint8Array,
    sidePx: number,
    task: Task,
  ): Promise<Entry> {
    const { graphics } = ports;
    const opened = await openPicture(ports, picture, file, task);
    if ('items' in opened) {
      const sizeBytes = file.length * DRAWING_WEIGHT;
      return { paintable: { drawing: opened }, sizeBytes, sidePx: Infinity };
    }
    let image = await withImage(ports, opened, task, async (whole) =>
      reduced(graphics, whole, sidePx),
    );
    if (effectsOf(picture)) {
      const plain = image;
      const pixels = await pixelsOf(graphics, plain, picture, task).finally(() => plain.dispose());
      image = makeImage(graphics, pixels, ALPHA_STRAIGHT);
    }
    const isWhole = Math.max(opened.widthPx, opened.heightPx) <= sidePx;
    const sizeBytes = 4 * image.width() * image.height();
    return { paintable: { image }, sizeBytes, sidePx: isWhole ? Infinity : sidePx };
  }

  /** Gives the key under which the picture is kept. */
  async function loadOne(ports: DrawingPorts, picture: Picture, wantedPx: number, task: Task) {
    const boundedPx = Math.min(LONGEST_SIDE_PX, Math.max(SHORTEST_SIDE_PX, wantedPx));
    // Sizes go in doublings, so that a zoom does not decode at every step.
    const sidePx = 2 ** Math.ceil(Math.log2(boundedPx));
    let file: Uint8Array | undefined;
    if (!prints.has(picture))
      prints.set(picture, await printOf((file = await picture.read()), task));
    const key = `${prints.get(picture)} ${effectsOf(picture)}`;
    let entry = entries.get(key);
    if (!entry || entry.sidePx < sidePx) {
      entry = await decode(ports, picture, file ?? (await picture.read()), sidePx, task);
      drop(key);
    }
    // A map keeps its order, so the least recently used come first.
    entries.delete(key);
    entries.set(key, entry);
    return key;
  }

  return {
    /** Gives the look-up of these items' pictures, which holds until the next `load` or `trim`. */
    async load(ports: DrawingPorts, items: readonly Drawn[], pxPerPt: number, task: Task) {
      const keys = new Map<Picture, string | null>();
      const paintableOf = (picture: Picture) =>
        entries.get(keys.get(picture) ?? '')?.paintable ?? null;

      async function loadAll(among: readonly Drawn[], scale: number) {
        for (const [picture, sidePt] of picturesIn(among)) {
          const sidePx = sidePt * scale;
          keys.set(picture, await loadOne(ports, picture, sidePx, task).catch(nullIfUnreadable));
          const paintable = paintableOf(picture);
          if (!paintable || 'image' in paintable) continue;
          const { drawing } = paintable;
          await loadAll(drawing.items, sidePx / Math.max(drawing.widthPt, drawing.heightPt));
        }
      }

      await loadAll(items, pxPerPt);
      return paintableOf;
    },
    trim(mostBytes: number) {
      let keptBytes = 0;
      for (const [key, { sizeBytes }] of Array.from(entries).reverse()) {
        if ((keptBytes += sizeBytes) > mostBytes) drop(key);
      }
    },
  };
}
