import type { Picture } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';
import { createTask } from '@/utils/task';

import { alphaOf, BLACK, rgbOf, WHITE } from '../../drawing/colors';
import { child, children, type XmlElement } from '../xml/tree';
import { colorIn, type Palette, readColor } from './color';
import { GREY_WEIGHTS } from './colorTransforms';
import { type DrawingContext, relationshipOf } from './context';
import { type MaybeElement, shareAttribute } from './units';

/** For each of red, green and blue: three weights and an offset. */
type Recolouring = number[][];

const UNCHANGED: Recolouring = [
  [1, 0, 0, 0],
  [0, 1, 0, 0],
  [0, 0, 1, 0],
];
// Steep enough to leave no grey between black and white.
const STEEPEST_SLOPE = 255;

const greyed = (rows: Recolouring): Recolouring =>
  rows.map((row) =>
    row.map((_, column) => rows.reduce((sum, one, at) => sum + one[column] * GREY_WEIGHTS[at], 0)),
  );

const stretched = (row: number[], slope: number, offset: number) =>
  row.map((weight, column) => weight * slope + (column === 3 ? offset : 0));

function withEffect(rows: Recolouring, effect: XmlElement, palette: Palette): Recolouring {
  switch (effect.tag) {
    case 'grayscl':
      return greyed(rows);
    case 'biLevel': {
      const offset = 0.5 - (shareAttribute(effect, 'thresh') ?? 0.5) * STEEPEST_SLOPE;
      return greyed(rows).map((row) => stretched(row, STEEPEST_SLOPE, offset));
    }
    case 'duotone': {
      const [first = BLACK, second = WHITE] = children(effect).map((one) =>
        readColor(one, palette),
      );
      const [dark, light] = [rgbOf(first), rgbOf(second)];
      return greyed(rows).map((row, at) => stretched(row, light[at] - dark[at], dark[at]));
    }
    case 'lum': {
      const brightness = shareAttribute(effect, 'bright') ?? 0;
      const contrast = clamp(shareAttribute(effect, 'contrast') ?? 0, -1, 1);
      if (!brightness && !contrast) return rows;
      const slope = contrast > 0 ? Math.min(STEEPEST_SLOPE, 1 / (1 - contrast)) : 1 + contrast;
      // Office adds half of the brightness before the contrast, and half after.
      const offset = (1 - slope + brightness * (1 + slope)) / 2;
      return rows.map((row) => stretched(row, slope, offset));
    }
    default:
      return rows;
  }
}

/** The picture that a `blip` names, recoloured as it asks. Undefined when it is not in the file. */
export function pictureOf(
  blip: MaybeElement,
  context: DrawingContext,
  idName = 'embed',
): Picture | undefined {
  const { parts } = context;
  const related = blip && relationshipOf(blip, idName, context.host.partOf?.(blip) ?? context);
  if (!blip || !related || related.isExternal || !parts.has(related.target)) return undefined;
  // A screen may show the picture long after the task that drew its page has ended.
  const read = () => parts.readBytes(related.target, createTask());
  const picture: Picture = { key: related.target, read };

  const rows = blip.children.reduce((sum, effect) => withEffect(sum, effect, context), UNCHANGED);
  if (rows !== UNCHANGED) {
    const colorRows = rows.flatMap(([red, green, blue, offset]) => [red, green, blue, 0, offset]);
    picture.colorMatrix = [...colorRows, 0, 0, 0, 1, 0];
  }
  const change = child(blip, 'clrChange');
  if (change && alphaOf(colorIn(child(change, 'clrTo'), context) ?? BLACK) === 0) {
    picture.clearColor = colorIn(child(change, 'clrFrom'), context);
  }
  return picture;
}

export const pictureAlpha = (blip: MaybeElement) =>
  shareAttribute(child(blip, 'alphaModFix'), 'amt');
