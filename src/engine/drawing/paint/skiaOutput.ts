import type {
  FillType,
  PaintStyle,
  SkCanvas,
  SkPaint,
  SkPath,
  SkRect,
} from '@shopify/react-native-skia';

import type { Box, Color, Drawn, Stroke } from '@/domain/drawing';
import type { EnginePorts } from '@/domain/ports';

import { CLIP_INTERSECT, FILTER_LINEAR, MIPMAP_NEAREST } from '../../graphics/skiaEnums';
import { BLACK } from '../colors';
import { scaling } from '../matrix';
import { boundsOf, isRectangleAt, mapSteps, rectPath } from '../paths';
import { type Clip, createPlayer, type Output } from '../play';
import { CAP_NUMBERS, dashesOf, JOIN_NUMBERS } from '../strokes';
import type { Paintable } from './imageCache';
import { shaderOf, skiaColorOf } from './shaders';
import { skiaTextOf } from './skiaText';

const STROKED: PaintStyle.Stroke = 1;
const EVEN_ODD: FillType.EvenOdd = 1;
const VERBS: Record<string, number> = { M: 0, L: 1, C: 4, Z: 5 };
// PDF's own, where Skia's is 4.
const MITER_LIMIT = 10;

type Ports = Pick<EnginePorts, 'fonts' | 'graphics'>;

const skiaRectOf = (box: Box): SkRect => ({
  x: box.leftPt,
  y: box.topPt,
  width: box.widthPt,
  height: box.heightPt,
});

const rectOf = ({ path }: Clip) =>
  path.points.length === 8 && isRectangleAt(path, 0, 0) ? skiaRectOf(boundsOf(path)) : null;

function skiaPathOf({ graphics: { skia } }: Ports, { path, isEvenOdd }: Clip): SkPath {
  const made = skia.Path.MakeFromCmds(mapSteps(path, (verb, points) => [VERBS[verb], ...points]));
  if (!made) return skia.Path.Make();
  if (!isEvenOdd) return made;
  const builder = skia.PathBuilder.MakeFromPath(made);
  builder.setFillType(EVEN_ODD);
  const evenOdd = builder.build();
  builder.dispose();
  made.dispose();
  return evenOdd;
}

/** Draws items on a canvas, in points. */
export function paintItems(
  ports: Ports,
  canvas: SkCanvas,
  items: readonly Drawn[],
  imageOf: Output<Paintable>['imageOf'],
) {
  const { skia } = ports.graphics;
  const [filling, stroking] = [skia.Paint(), skia.Paint()];
  stroking.setStyle(STROKED);
  stroking.setStrokeMiter(MITER_LIMIT);

  function withPaints(
    fill: Color | undefined,
    stroke: Stroke | undefined,
    alpha: number,
    draw: (paint: SkPaint) => void,
  ) {
    if (fill) {
      filling.setColor(skiaColorOf(fill, alpha));
      draw(filling);
    }
    if (!stroke) return;
    const dashes = dashesOf(stroke);
    const dashing = dashes.length > 0 ? skia.PathEffect.MakeDash(dashes, 0) : null;
    stroking.setColor(skiaColorOf(stroke.color, alpha));
    stroking.setStrokeWidth(Math.abs(stroke.widthPt) || 0);
    stroking.setStrokeCap(CAP_NUMBERS[stroke.cap ?? 'butt']);
    stroking.setStrokeJoin(JOIN_NUMBERS[stroke.join ?? 'miter']);
    stroking.setPathEffect(dashing);
    dashing?.dispose();
    draw(stroking);
  }

  function clipTo(clip: Clip) {
    const rect = rectOf(clip);
    if (rect) return canvas.clipRect(rect, CLIP_INTERSECT, true);
    const path = skiaPathOf(ports, clip);
    canvas.clipPath(path, CLIP_INTERSECT, true);
    path.dispose();
  }

  /** As items that fill the unit square. */
  function unitItemsOf({ drawing }: Extract<Paintable, { drawing: unknown }>): Drawn[] {
    const matrix = scaling(1 / drawing.widthPt, 1 / drawing.heightPt);
    const clip = rectPath({ ...drawing, leftPt: 0, topPt: 0 });
    return [{ kind: 'group', matrix, clip, items: drawing.items }];
  }

  const play = createPlayer<Paintable>(ports.fonts, {
    imageOf,
    within(m, clip, draw) {
      canvas.save();
      if (m) canvas.concat([m[0], m[2], m[4], m[1], m[3], m[5], 0, 0, 1]);
      if (clip) clipTo(clip);
      draw();
      canvas.restore();
    },
    path(shape, fill, stroke, alpha) {
      const { verbs, points: at } = shape.path;
      const rect = rectOf(shape);
      if (rect) return withPaints(fill, stroke, alpha, (paint) => canvas.drawRect(rect, paint));
      if (verbs === 'ML') {
        const drawLine = (paint: SkPaint) => canvas.drawLine(at[0], at[1], at[2], at[3], paint);
        return withPaints(undefined, stroke, alpha, drawLine);
      }
      const path = skiaPathOf(ports, shape);
      withPaints(fill, stroke, alpha, (paint) => canvas.drawPath(path, paint));
      path.dispose();
    },
    flood(flood, area, alpha) {
      const shader = shaderOf(ports.graphics, flood, (tile, paintable) =>
        paintItems(ports, tile, unitItemsOf(paintable), imageOf),
      );
      filling.setShader(shader);
      shader.dispose();
      withPaints(BLACK, undefined, alpha, (paint) => canvas.drawPaint(paint));
      filling.setShader(null);
    },
    text(text, stroke, alpha) {
      const { font, ids, places } = skiaTextOf(ports, text);
      if (ids.length === 0) return;
      const draw = (paint: SkPaint) => canvas.drawGlyphs(ids, places, 0, 0, font, paint);
      withPaints(text.color, stroke, alpha, draw);
    },
    image(paintable, alpha) {
      if ('drawing' in paintable) return play(unitItemsOf(paintable), alpha);
      const { image } = paintable;
      canvas.scale(1 / image.width(), 1 / image.height());
      withPaints(BLACK, undefined, alpha, (paint) =>
        canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NEAREST, paint),
      );
    },
  });

  const saveCount = canvas.save();
  try {
    play(items);
  } finally {
    canvas.restoreToCount(saveCount);
    filling.dispose();
    stroking.dispose();
  }
}
