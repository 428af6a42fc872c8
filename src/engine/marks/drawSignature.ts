import type {
  PaintStyle,
  SkCanvas,
  SkPath,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type { PixelSize } from '@/domain/geometry';
import { inkPath } from '@/domain/markGeometry';
import type { Ink } from '@/domain/marks';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Graphics } from '@/domain/ports/graphics';

import { readCanvas } from '../graphics/pixels';
import { planeOf } from '../image/planes';
import { encodeStencilPng } from './stencilPng';

// 300 dpi for a signature three inches long.
const SIDE_PX = 900;
// Keeps the smoothed edge of a stroke.
const MARGIN_PX = 1;

const STYLE_STROKE: PaintStyle.Stroke = 1;
const CAP_ROUND: StrokeCap.Round = 1;
const JOIN_ROUND: StrokeJoin.Round = 1;

function drawWhiteOnBlack({ skia }: Graphics, canvas: SkCanvas, path: SkPath, widthPt: number) {
  canvas.clear(Float32Array.of(0, 0, 0, 1));
  const paint = skia.Paint();
  paint.setColor(Float32Array.of(1, 1, 1, 1));
  paint.setStyle(STYLE_STROKE);
  paint.setStrokeWidth(widthPt);
  paint.setStrokeCap(CAP_ROUND);
  paint.setStrokeJoin(JOIN_ROUND);
  canvas.drawPath(path, paint);
}

export async function drawSignature(
  { graphics, files }: Pick<EnginePorts, 'graphics' | 'files'>,
  ink: Ink,
  target: StoredPath,
): Promise<PixelSize> {
  const path = graphics.skia.Path.MakeFromSVGString(inkPath(ink.strokes));
  if (!path) throw new Error('Skia made no path');
  const curve = path.computeTightBounds();
  const [leftPt, topPt] = [curve.x, curve.y].map((pt) => pt - ink.widthPt / 2);
  const [widthPt, heightPt] = [curve.width, curve.height].map((pt) => pt + ink.widthPt);
  const pxPerPt = SIDE_PX / Math.max(widthPt, heightPt);
  const [width, height] = [widthPt, heightPt].map((pt) => Math.round(pt * pxPerPt) + 2 * MARGIN_PX);
  const size = { widthPx: width, heightPx: height };

  const opacity = graphics.withSurface(size, (surface) => {
    const canvas = surface.getCanvas();
    canvas.translate(MARGIN_PX - leftPt * pxPerPt, MARGIN_PX - topPt * pxPerPt);
    canvas.scale(pxPerPt, pxPerPt);
    drawWhiteOnBlack(graphics, canvas, path, ink.widthPt);
    return planeOf(readCanvas(canvas, size));
  });
  await files.write(target, encodeStencilPng(graphics, opacity, ink.color));
  return size;
}
