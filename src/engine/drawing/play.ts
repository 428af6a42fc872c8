// The one walk over a page's items. The PDF writer and the Skia painter only supply the strokes.
import type {
  Box,
  Color,
  Drawn,
  DrawnAnchor,
  DrawnLink,
  DrawnPath,
  DrawnPicture,
  DrawnText,
  Fill,
  GradientStop,
  Matrix,
  Path,
  Picture,
  Stroke,
} from '@/domain/drawing';
import type { Fonts } from '@/domain/ports/fonts';

import { THICKENING_EM } from '../typeset/glyphs';
import { createTypesetter } from '../typeset/typesetter';
import { labelledBox } from './labelledBox';
import { inverseOf, unitSquareOnto } from './matrix';
import { boundsOf, rectPath, transformPath } from './paths';

// Eight pixels of a 96 dpi screen.
const PATTERN_TILE_PT = 6;
// A gradient of no length would have no direction.
const SHORTEST_PT = 0.001;

/** Goes on without end. A gradient runs from 0 to 1 along x or the radius, and a tile is the unit square. */
export type Flood<Image> =
  | { kind: 'linear' | 'radial'; stops: readonly GradientStop[] }
  | Extract<Fill, { kind: 'pattern' }>
  | { kind: 'tiles'; image: Image };

export interface Output<Image> {
  /** Null for a picture that could not be read. */
  imageOf(picture: Picture): Image | null;
  /** Draws under a further matrix and then a further clip. */
  within(matrix: Matrix | undefined, clip: Clip | undefined, draw: () => void): void;
  path(shape: Clip, fill: Color | undefined, stroke: Stroke | undefined, alpha: number): void;
  /** Covers at least `area`. */
  flood(flood: Flood<Image>, area: Box, alpha: number): void;
  text(text: DrawnText, stroke: Stroke | undefined, alpha: number): void;
  /** Into the unit square. */
  image(image: Image, alpha: number): void;
  mark?(item: DrawnLink | DrawnAnchor): void;
}

export interface Clip {
  path: Path;
  isEvenOdd?: boolean;
}

/** From 0 to 1 exactly, and never falling. */
function wholeStops(given: readonly GradientStop[]): GradientStop[] {
  let reached = 0;
  const stops = given.map(({ offset, color }) => ({
    offset: (reached = Math.min(1, Math.max(reached, offset || 0))),
    color,
  }));
  return [{ ...stops[0], offset: 0 }, ...stops, { ...stops[stops.length - 1], offset: 1 }];
}

/** Where the whole of a cropped picture lies. */
export function uncroppedBox({ box, crop }: DrawnPicture): Box {
  if (!crop || crop.left + crop.right >= 1 || crop.top + crop.bottom >= 1) return box;
  const widthPt = box.widthPt / (1 - crop.left - crop.right);
  const heightPt = box.heightPt / (1 - crop.top - crop.bottom);
  const [leftPt, topPt] = [box.leftPt - crop.left * widthPt, box.topPt - crop.top * heightPt];
  return { leftPt, topPt, widthPt, heightPt };
}

export function createPlayer<Image>(fonts: Fonts, output: Output<Image>) {
  function flood(shape: Clip, matrix: Matrix, what: Flood<Image>, alpha: number) {
    const inverse = inverseOf(matrix);
    if (!inverse) return;
    const area = boundsOf(transformPath(shape.path, inverse));
    output.within(undefined, shape, () =>
      output.within(matrix, undefined, () => output.flood(what, area, alpha)),
    );
  }

  function playPicture(picture: Picture, box: Box, clip: Clip | undefined, alpha: number) {
    const image = output.imageOf(picture);
    if (!image) {
      const shown = clip ? boundsOf(clip.path) : box;
      play([labelledBox(createTypesetter(fonts), shown, 'Unreadable picture')], alpha);
    } else if (box.widthPt && box.heightPt) {
      output.within(undefined, clip, () =>
        output.within(unitSquareOnto(box), undefined, () => output.image(image, alpha)),
      );
    }
  }

  function playFill(shape: Clip, fill: Exclude<Fill, Color>, alpha: number) {
    if (fill.kind === 'pattern') {
      output.path(shape, fill.background, undefined, alpha);
      flood(shape, [PATTERN_TILE_PT, 0, 0, PATTERN_TILE_PT, 0, 0], fill, alpha);
    } else if (fill.kind === 'picture') {
      const image = fill.isTiled && output.imageOf(fill.picture);
      const faded = alpha * (fill.alpha ?? 1);
      if (image) flood(shape, unitSquareOnto(fill.box), { kind: 'tiles', image }, faded);
      else playPicture(fill.picture, fill.box, shape, faded);
    } else if (fill.stops.length > 0) {
      const gradient = { kind: fill.kind, stops: wholeStops(fill.stops) };
      if (fill.kind === 'linear') {
        const [x, y] = [fill.to[0] - fill.from[0], fill.to[1] - fill.from[1]];
        const along = x || y ? x : SHORTEST_PT;
        flood(shape, [along, y, -y, along, ...fill.from], gradient, alpha);
      } else {
        const [x, y] = fill.radii.map((radius) => radius || SHORTEST_PT);
        flood(shape, [x, 0, 0, y, ...fill.center], gradient, alpha);
      }
    }
  }

  function playPath(item: DrawnPath, alpha: number) {
    const { fill, stroke } = item;
    if (!item.path.verbs) return;
    if (typeof fill === 'object') playFill(item, fill, alpha);
    const color = typeof fill === 'object' ? undefined : fill;
    if (color || stroke) output.path(item, color, stroke, alpha);
  }

  function playText(item: DrawnText, alpha: number) {
    const { color, outline, lettering } = item;
    const thickening = lettering.isThickened
      ? { color, widthPt: THICKENING_EM * lettering.sizePt, join: 'round' as const }
      : undefined;
    output.text(item, outline ?? thickening, alpha);
  }

  function play(items: readonly Drawn[], alpha = 1) {
    for (let index = 0; index < items.length; index++) {
      const item = items[index];
      if (item.kind === 'text') playText(item, alpha);
      else if (item.kind === 'path') playPath(item, alpha);
      else if (item.kind === 'picture') {
        const clip = item.crop && { path: rectPath(item.box) };
        playPicture(item.picture, uncroppedBox(item), clip, alpha * (item.alpha ?? 1));
      } else if (item.kind !== 'group') output.mark?.(item);
      else if (item.items.length > 0 && item.clip?.verbs !== '') {
        const playInside = () => play(item.items, alpha * (item.alpha ?? 1));
        if (!item.matrix && !item.clip) playInside();
        else if (!item.matrix || inverseOf(item.matrix)) {
          output.within(item.matrix, item.clip && { path: item.clip }, playInside);
        }
      }
    }
  }

  return play;
}
