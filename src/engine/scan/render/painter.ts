import type { SkCanvas, SkImage, SkPaint, SkRect } from '@shopify/react-native-skia';

import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';
import { makeImage, readCanvas, type Pixels } from '@/engine/graphics/pixels';
import * as Sk from '@/engine/graphics/skiaEnums';

import type { Band } from './bands';
import { compose, invert, project, scaling, tangentAt, type Homography } from './homography';
import type { PageLayout } from './layout';

const WHITE = Float32Array.of(1, 1, 1, 1);
// Past this, sampling between four pixels would step over some of the photo's.
const MOST_PLAIN_REDUCTION = 2;
const MOST_TILE_ERROR_PX = 0.15;
const LEAST_TILE_PX = 16;

/** A page being drawn. */
export interface Sheet {
  graphics: Graphics;
  photo: SkImage;
  layout: PageLayout;
  task: Task;
}

export interface Toning {
  /** Stretched over the page: 255 minus the colour that comes out white at each place. */
  shade?: Pixels;
  /** Skia's 4×5 colour matrix, applied last. */
  matrix?: number[];
}

type Keep = <Thing extends { dispose(): void }>(thing: Thing) => Thing;

function makePaint(sheet: Sheet, { shade, matrix }: Toning, isReduced: boolean, keep: Keep) {
  const { graphics, photo, layout } = sheet;
  const { skia } = graphics;
  const sampling = [Sk.TILE_CLAMP, Sk.TILE_CLAMP, Sk.FILTER_LINEAR] as const;
  let shader = keep(
    photo.makeShaderOptions(...sampling, isReduced ? Sk.MIPMAP_NEAREST : Sk.MIPMAP_NONE),
  );
  if (photo.getImageInfo().alphaType !== Sk.ALPHA_OPAQUE) {
    const white = keep(skia.Shader.MakeColor(WHITE));
    shader = keep(skia.Shader.MakeBlend(Sk.BLEND_SOURCE_OVER, white, shader));
  }
  if (shade) {
    const place = keep(skia.Matrix(pixelsToPhoto(layout, shade)));
    const image = keep(makeImage(graphics, shade));
    const stretched = keep(image.makeShaderOptions(...sampling, Sk.MIPMAP_NONE, place));
    // Dodging divides by one minus the shade, several times faster on a CPU than a custom shader.
    shader = keep(skia.Shader.MakeBlend(Sk.BLEND_COLOR_DODGE, shader, stretched));
  }
  const paint = keep(skia.Paint());
  paint.setAntiAlias(false);
  paint.setBlendMode(Sk.BLEND_SOURCE);
  paint.setShader(shader);
  if (matrix) paint.setColorFilter(keep(skia.ColorFilter.MakeMatrix(matrix)));
  return paint;
}

const pixelsToPhoto = (layout: PageLayout, { widthPx, heightPx }: PixelSize) =>
  compose(layout.toPhoto, scaling(1 / widthPx, 1 / heightPx));

const cornersOf = ({ widthPx, heightPx }: PixelSize) =>
  [0, widthPx].flatMap((x) => [0, heightPx].map((y) => [x, y]));

/** The most photo pixels that one step across or down the page passes. */
function greatestReduction(toPhoto: Homography, size: PixelSize) {
  const tangents = cornersOf(size).map(([x, y]) => tangentAt(toPhoto, x, y));
  return Math.max(...tangents.flatMap(([a, b, , c, d]) => [Math.hypot(a, c), Math.hypot(b, d)]));
}

/** The side of a tile within which the perspective can be taken for a plain skew. */
function flatTilePx(toPhoto: Homography, size: PixelSize) {
  const [perX, perY, base] = toPhoto.slice(6);
  const leastDepth = Math.min(...cornersOf(size).map(([x, y]) => perX * x + perY * y + base));
  const bend = (Math.abs(perX) + Math.abs(perY)) / leastDepth;
  return Math.max(LEAST_TILE_PX, Math.floor(2 * Math.sqrt(MOST_TILE_ERROR_PX / bend)));
}

function fill(canvas: SkCanvas, area: SkRect, toPage: Homography, paint: SkPaint) {
  canvas.save();
  canvas.clipRect(area, Sk.CLIP_INTERSECT, false);
  canvas.concat(toPage);
  canvas.drawPaint(paint);
  canvas.restore();
}

/** Draws the page a band at a time, white outside each band's areas, and hands over its RGBA. */
export async function paintBands(
  sheet: Sheet,
  size: PixelSize,
  toning: Toning,
  bands: Band[],
  take: (rgba: Uint8Array, band: Band) => void,
) {
  const { graphics, layout, task } = sheet;
  const toPhoto = pixelsToPhoto(layout, size);
  const toPage = invert(toPhoto);
  const isReduced = greatestReduction(toPhoto, size) > MOST_PLAIN_REDUCTION;
  const tilePx = flatTilePx(toPhoto, size);

  // On a CPU, Skia leaves its mipmaps unused under perspective, so fine print would alias.
  function fillByTiles(canvas: SkCanvas, area: SkRect, paint: SkPaint) {
    const [right, bottom] = [area.x + area.width, area.y + area.height];
    for (let y = area.y; y < bottom; y += tilePx) {
      for (let x = area.x; x < right; x += tilePx) {
        const width = Math.min(tilePx, right - x);
        const height = Math.min(tilePx, bottom - y);
        const middle = project(toPhoto, x + width / 2, y + height / 2);
        fill(canvas, { x, y, width, height }, tangentAt(toPage, middle[0], middle[1]), paint);
      }
    }
  }

  const kept: { dispose(): void }[] = [];
  try {
    const paint = makePaint(sheet, toning, isReduced, (thing) => {
      kept.push(thing);
      return thing;
    });
    for (const band of bands) {
      await task.checkpoint();
      const bandSize = { widthPx: size.widthPx, heightPx: band.heightPx };
      const { rgba } = graphics.withSurface(bandSize, (surface) => {
        const canvas = surface.getCanvas();
        canvas.clear(WHITE);
        canvas.translate(0, -band.topPx);
        for (const area of band.areas) {
          if (isReduced) fillByTiles(canvas, area, paint);
          else fill(canvas, area, toPage, paint);
        }
        return readCanvas(canvas, bandSize);
      });
      take(rgba, band);
    }
  } finally {
    for (const thing of kept) thing.dispose();
  }
}
