import type { SkCanvas, SkImage, SkShader } from '@shopify/react-native-skia';

import type { Color, DrawnPage } from '@/domain/drawing';
import type { Graphics } from '@/domain/ports/graphics';

import { createRecall } from '../../fonts/recall';
import { FILTER_LINEAR, MIPMAP_LINEAR, TILE_CLAMP, TILE_REPEAT } from '../../graphics/skiaEnums';
import { alphaOf, rgbOf } from '../colors';
import { patternPath } from '../patterns';
import type { Flood } from '../play';
import type { Paintable } from './imageCache';
import { snapshotOf } from './snapshot';

const ORIGIN = { x: 0, y: 0 };
// Four pixels to a pattern's dot keep it crisp on a phone's screen.
const PATTERN_TILE_PX = 32;
const DRAWING_TILE_PX = 256;

type PaintTile = (canvas: SkCanvas, tile: { drawing: DrawnPage }) => void;

const recallColor = createRecall<Float32Array>();

/** Native Skia paints black if any part is above 1. */
export const skiaColorOf = (color: Color, alpha = 1) =>
  recallColor(`${color} ${alpha}`, () =>
    Float32Array.of(...rgbOf(color), Math.max(0, Math.min(1, alpha * alphaOf(color)))),
  );

function tilesOf({ skia }: Graphics, image: SkImage): SkShader {
  const toUnit = skia.Matrix([1 / image.width(), 0, 0, 0, 1 / image.height(), 0, 0, 0, 1]);
  try {
    return image.makeShaderOptions(TILE_REPEAT, TILE_REPEAT, FILTER_LINEAR, MIPMAP_LINEAR, toUnit);
  } finally {
    toUnit.dispose();
  }
}

function drawnTilesOf(graphics: Graphics, drawing: DrawnPage, sidePx: number, paint: PaintTile) {
  const image = snapshotOf(graphics, { widthPx: sidePx, heightPx: sidePx }, (canvas) => {
    canvas.scale(sidePx, sidePx);
    paint(canvas, { drawing });
  });
  try {
    return tilesOf(graphics, image);
  } finally {
    image.dispose();
  }
}

/** The caller disposes of it. `paint` draws a tile into the unit square. */
export function shaderOf(graphics: Graphics, flood: Flood<Paintable>, paint: PaintTile): SkShader {
  if (flood.kind === 'pattern') {
    const dots = { kind: 'path', path: patternPath(flood.rows), fill: flood.color } as const;
    return drawnTilesOf(
      graphics,
      { widthPt: 1, heightPt: 1, items: [dots] },
      PATTERN_TILE_PX,
      paint,
    );
  }
  if (flood.kind === 'tiles') {
    return 'image' in flood.image
      ? tilesOf(graphics, flood.image.image)
      : drawnTilesOf(graphics, flood.image.drawing, DRAWING_TILE_PX, paint);
  }
  const { Shader } = graphics.skia;
  const colors = flood.stops.map(({ color }) => skiaColorOf(color));
  const offsets = flood.stops.map(({ offset }) => offset);
  return flood.kind === 'linear'
    ? Shader.MakeLinearGradient(ORIGIN, { x: 1, y: 0 }, colors, offsets, TILE_CLAMP)
    : Shader.MakeRadialGradient(ORIGIN, 1, colors, offsets, TILE_CLAMP);
}
