import {
  ClipOp,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';

import type { Box } from '@/domain/drawing';
import { type GridLayout, type Track, tracksOf } from '@/hooks/office/sheet/gridLayout';
import type { Tile } from '@/hooks/office/sheet/tiles';
import type { Viewpoint } from '@/hooks/viewer/viewpoint';
import { ACCENTS, type Palette, tintOf } from '@/theme/colors';
import { ON_PAPER } from '@/theme/inks';

/** What the editor lays over the cells, in the sheet's points. */
export interface GridMarks {
  chosen: Box | null;
  /** The choice is more than one cell. */
  isRange: boolean;
  /** What the formula in the bar refers to. */
  referred: Box[];
  /** It has the handle at its last corner. */
  handled: Box | null;
}

/** A stretch of the stage, and where the start of what it shows lies. */
interface Strip {
  from: number;
  to: number;
  origin: number;
  isHeading: boolean;
}

const HANDLE_RADIUS = 5.5;
// A whole column is millions of units long, which Skia's floats cannot place to a pixel.
const OFF_STAGE = 2 * HANDLE_RADIUS;
const INTERSECT = ClipOp.Intersect;

export function createPaints(colors: Palette) {
  function paintOf(color: string, strokeWidth = 0): SkPaint {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    paint.setStyle(strokeWidth > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
    paint.setStrokeWidth(strokeWidth);
    return paint;
  }
  return {
    paper: paintOf(colors.paper),
    heading: paintOf(colors.panel),
    chosenHeading: paintOf(colors.primaryTint),
    headingRule: paintOf(colors.border, 1),
    frozenRule: paintOf(ON_PAPER.rule, 2),
    wash: paintOf(tintOf('blue')),
    outline: paintOf(colors.primaryFill, 2),
    handle: paintOf(colors.primaryFill),
    referredWash: paintOf(tintOf('violet')),
    referredOutline: paintOf(ACCENTS.violet, 1.5),
  };
}

interface Scene {
  layout: GridLayout;
  viewpoint: Viewpoint;
  tiles: Tile<SkPicture>[];
  marks: GridMarks;
  paints: ReturnType<typeof createPaints>;
}

function stripsOf({ headingEnd, frozenEnd, length, scroll }: Track): Strip[] {
  'worklet';
  return [
    { from: frozenEnd, to: length, origin: headingEnd - scroll, isHeading: false },
    { from: headingEnd, to: frozenEnd, origin: headingEnd, isHeading: false },
    { from: 0, to: headingEnd, origin: 0, isHeading: true },
  ].filter(({ from, to }) => to > from);
}

/** One frame, on the UI thread. It only places tiles that are already recorded, whatever they hold. */
export function paintGrid(canvas: SkCanvas, { layout, viewpoint, tiles, marks, paints }: Scene) {
  'worklet';
  const { unitsPerPt, across, down } = tracksOf(layout, viewpoint);
  const mirrored = (x: number) => (layout.isRightToLeft ? across.length - x : x);
  const rectOf = (left: number, top: number, right: number, bottom: number) => ({
    x: Math.min(mirrored(left), mirrored(right)),
    y: top,
    width: right - left,
    height: bottom - top,
  });
  const along = ({ from, to, origin }: Strip, pt: number) =>
    Math.min(to + OFF_STAGE, Math.max(from - OFF_STAGE, origin + pt * unitsPerPt));

  const paintTiles = (xs: Strip, ys: Strip) => {
    const part = xs.isHeading ? 'rows' : ys.isHeading ? 'columns' : 'cells';
    for (const tile of tiles) {
      if (tile.part !== part) continue;
      const left = xs.origin + tile.box.leftPt * unitsPerPt;
      const top = ys.origin + tile.box.topPt * unitsPerPt;
      const right = left + tile.box.widthPt * unitsPerPt;
      const bottom = top + tile.box.heightPt * unitsPerPt;
      if (left >= xs.to || right <= xs.from || top >= ys.to || bottom <= ys.from) continue;
      const rect = rectOf(left, top, right, bottom);
      canvas.save();
      // Hard edges meet exactly, where soft ones would leave a seam.
      canvas.clipRect(rect, INTERSECT, false);
      canvas.translate(rect.x, rect.y);
      canvas.scale(unitsPerPt, unitsPerPt);
      canvas.drawPicture(tile.picture);
      canvas.restore();
    }
  };

  const paintCells = (xs: Strip, ys: Strip) => {
    const placed = ({ leftPt, topPt, widthPt, heightPt }: Box) =>
      rectOf(
        along(xs, leftPt),
        along(ys, topPt),
        along(xs, leftPt + widthPt),
        along(ys, topPt + heightPt),
      );
    const { chosen, isRange, referred, handled } = marks;
    canvas.drawPaint(paints.paper);
    paintTiles(xs, ys);
    const [frozenX, frozenY] = [mirrored(across.frozenEnd), down.frozenEnd];
    if (across.frozenEnd > across.headingEnd && across.scroll > 1)
      canvas.drawLine(frozenX, 0, frozenX, down.length, paints.frozenRule);
    if (down.frozenEnd > down.headingEnd && down.scroll > 1)
      canvas.drawLine(0, frozenY, across.length, frozenY, paints.frozenRule);
    for (const box of referred) {
      canvas.drawRect(placed(box), paints.referredWash);
      canvas.drawRect(placed(box), paints.referredOutline);
    }
    if (chosen && isRange) canvas.drawRect(placed(chosen), paints.wash);
    if (chosen) canvas.drawRect(placed(chosen), paints.outline);
    if (!handled) return;
    const x = mirrored(along(xs, handled.leftPt + handled.widthPt));
    const y = along(ys, handled.topPt + handled.heightPt);
    canvas.drawCircle(x, y, HANDLE_RADIUS + 1.5, paints.paper);
    canvas.drawCircle(x, y, HANDLE_RADIUS, paints.handle);
  };

  const paintHeadings = (xs: Strip, ys: Strip) => {
    const { chosen } = marks;
    const ends = (strip: Strip, startPt: number, sizePt: number) =>
      strip.isHeading
        ? [strip.from, strip.to]
        : [along(strip, startPt), along(strip, startPt + sizePt)];
    canvas.drawPaint(paints.heading);
    if (xs.isHeading !== ys.isHeading) {
      if (chosen) {
        const [left, right] = ends(xs, chosen.leftPt, chosen.widthPt);
        const [top, bottom] = ends(ys, chosen.topPt, chosen.heightPt);
        canvas.drawRect(rectOf(left, top, right, bottom), paints.chosenHeading);
      }
      paintTiles(xs, ys);
    }
    const [x, y] = [mirrored(across.headingEnd - 0.5), down.headingEnd - 0.5];
    canvas.drawLine(x, 0, x, down.length, paints.headingRule);
    canvas.drawLine(0, y, across.length, y, paints.headingRule);
  };

  for (const ys of stripsOf(down)) {
    for (const xs of stripsOf(across)) {
      canvas.save();
      canvas.clipRect(rectOf(xs.from, ys.from, xs.to, ys.to), INTERSECT, false);
      if (xs.isHeading || ys.isHeading) paintHeadings(xs, ys);
      else paintCells(xs, ys);
      canvas.restore();
    }
  }
}
