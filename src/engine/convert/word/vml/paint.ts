import type {
  Box,
  Color,
  Drawn,
  Fill,
  GradientStop,
  Path,
  Picture,
  Stroke,
} from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { alphaOf, BLACK, WHITE, withAlpha } from '../../../drawing/colors';
import { labelledBox } from '../../../drawing/labelledBox';
import { translation } from '../../../drawing/matrix';
import { strokeWithEnds } from '../../../office/drawingMl/arrowheads';
import { pictureOf } from '../../../office/drawingMl/blip';
import { readColor } from '../../../office/drawingMl/color';
import type { DrawingContext } from '../../../office/drawingMl/context';
import { WHOLE } from '../../../office/drawingMl/units';
import { mixColors } from '../../../office/word/format/paint';
import { vmlFlag, vmlLengthPt, vmlNumber, vmlPair } from '../../../office/word/vml/style';
import { element } from '../../../office/xml/build';
import { attribute, foreignAttribute, type XmlElement } from '../../../office/xml/tree';
import { gradientOf } from './gradient';
import { hasPicture, type VmlShape } from './shape';

const USUAL_STROKE_PT = 0.75;
const USUAL_SHADOW = { offsetPt: 2, color: '#808080' };
const ARROW_SIZES = new Map(Object.entries({ narrow: 'sm', short: 'sm', wide: 'lg', long: 'lg' }));
const ARROWHEADS = new Map(
  Object.entries({ block: 'triangle', classic: 'stealth', open: 'arrow' }),
);

/** Such as `#fc0`, `silver [3212]` or `fill darken(118)`. */
function vmlColor(
  written: string | undefined,
  context: DrawingContext,
  base = WHITE,
): Color | undefined {
  if (!written) return undefined;
  const [, change, amount] = /(darken|lighten)\((\d+)\)/.exec(written) ?? [];
  if (change) return mixColors(base, change === 'darken' ? BLACK : WHITE, Number(amount) / 255);
  const name = /\w+/.exec(written)?.[0] ?? '';
  const val = /^[\da-f]{3}$/i.test(name) ? name.replace(/./g, '$&$&') : name;
  const as = (tag: string) => readColor(element('', tag, { val }), context);
  return as('srgbClr') ?? as('prstClr') ?? as('sysClr');
}

/** Of an `imagedata` or a `fill`. VML's adjustments are DrawingML's under other names. */
function vmlPicture(source: XmlElement | undefined, context: DrawingContext): Picture | undefined {
  const gain = vmlNumber(attribute(source, 'gain')) ?? 1;
  const effects = [
    element('', 'lum', {
      bright: 2 * (vmlNumber(attribute(source, 'blacklevel')) ?? 0) * WHOLE,
      contrast: (gain > 1 ? 1 - 1 / gain : gain - 1) * WHOLE,
    }),
  ];
  if (vmlFlag(attribute(source, 'grayscale'))) effects.push(element('', 'grayscl'));
  const id = foreignAttribute(source, 'id') ?? foreignAttribute(source, 'relid');
  return pictureOf(element('', 'blip', { 'r:embed': id }, effects), context);
}

export function drawImageData(source: XmlElement, box: Box, context: DrawingContext): Drawn[] {
  const picture = vmlPicture(source, context);
  const cut = (side: string) => vmlNumber(attribute(source, `crop${side}`)) ?? 0;
  const crop = { left: cut('left'), top: cut('top'), right: cut('right'), bottom: cut('bottom') };
  if (picture) return [{ kind: 'picture', picture, box, crop }];
  if (!hasPicture(source)) return [];
  context.typesetter.notes.leftOut('pictures that are not stored in the file');
  return [labelledBox(context.typesetter, box, 'Picture')];
}

/** `colors`, as in `0 red;.5 #fc0;1 blue`, takes the place of the two end colours. */
function stopsOf(
  shape: VmlShape,
  first: Color,
  second: Color,
  context: DrawingContext,
): GradientStop[] {
  const stops = new Map([
    [0, first],
    [1, second],
  ]);
  for (const stop of shape.ofPart('fill', 'colors')?.split(';') ?? []) {
    const [place, name] = stop.trim().split(/\s+/);
    const color = vmlColor(name, context);
    if (color) stops.set(clamp(vmlNumber(place) ?? 0, 0, 1), withAlpha(color, alphaOf(first)));
  }
  return Array.from(stops, ([offset, color]) => ({ offset, color })).sort(
    (one, other) => one.offset - other.offset,
  );
}

/** A plain one, that is the shape moved aside. */
export function shadowOf(shape: VmlShape, context: DrawingContext) {
  const stated = (name: string) => shape.ofPart('shadow', name);
  if (!vmlFlag(stated('on')) || stated('matrix')) return undefined;
  const [xPt, yPt] = vmlPair(stated('offset'), USUAL_SHADOW.offsetPt, vmlLengthPt);
  const color = vmlColor(stated('color'), context) ?? USUAL_SHADOW.color;
  return {
    color: withAlpha(color, vmlNumber(stated('opacity')) ?? 1),
    shift: translation(xPt, yPt),
  };
}

export function fillColorOf(shape: VmlShape, context: DrawingContext): Color {
  const color = vmlColor(shape.ofPart('fill', 'color') ?? shape.get('fillcolor'), context) ?? WHITE;
  return withAlpha(color, vmlNumber(shape.ofPart('fill', 'opacity')) ?? 1);
}

/** `isOnUsually` counts where neither the shape nor its type says. */
export function fillOf(
  shape: VmlShape,
  box: Box,
  context: DrawingContext,
  isOnUsually: boolean,
): Fill | undefined {
  if (!(vmlFlag(shape.ofPart('fill', 'on') ?? shape.get('filled')) ?? isOnUsually))
    return undefined;
  const type = shape.ofPart('fill', 'type') ?? 'solid';
  const color = fillColorOf(shape, context);
  const second = vmlColor(shape.ofPart('fill', 'color2'), context, color) ?? WHITE;
  if (type.startsWith('gradient'))
    return gradientOf(shape, stopsOf(shape, color, second, context), box);
  if (type === 'pattern') return mixColors(color, second, 0.3);
  const picture = type !== 'solid' && vmlPicture(shape.part('fill'), context);
  return picture ? { kind: 'picture', picture, box } : color;
}

/** In line widths. */
function dashesOf(style: string): number[] {
  if (/^[\d ]+$/.test(style)) return style.trim().split(/ +/).map(Number);
  const gap = style.startsWith('short') ? 1 : 3;
  const dash = style.startsWith('long') ? 8 : 4;
  return (style.toLowerCase().match(/dash|dot/g) ?? []).flatMap((one) => [
    one === 'dot' ? 1 : dash,
    gap,
  ]);
}

export function strokeOf(
  shape: VmlShape,
  context: DrawingContext,
  isOnUsually: boolean,
): Stroke | undefined {
  const stated = (name: string) => shape.ofPart('stroke', name) ?? shape.get(`stroke${name}`);
  if (!(vmlFlag(shape.ofPart('stroke', 'on') ?? shape.get('stroked')) ?? isOnUsually))
    return undefined;
  const widthPt = Math.abs(vmlLengthPt(stated('weight')) ?? USUAL_STROKE_PT);
  const dashPt = dashesOf(shape.ofPart('stroke', 'dashstyle') ?? '').map(
    (length) => length * widthPt,
  );
  return {
    color: withAlpha(
      vmlColor(stated('color'), context) ?? BLACK,
      vmlNumber(stated('opacity')) ?? 1,
    ),
    widthPt,
    dashPt: dashPt.some(Boolean) ? dashPt : undefined,
  };
}

export function drawStroke(
  shape: VmlShape,
  path: Path,
  context: DrawingContext,
  isOnUsually: boolean,
): Drawn[] {
  const stroke = strokeOf(shape, context, isOnUsually);
  const ends = ['startarrow', 'endarrow'].map((name) => {
    const head = shape.ofPart('stroke', name) ?? '';
    const [w, len] = ['width', 'length'].map((size) =>
      ARROW_SIZES.get(shape.ofPart('stroke', name + size) ?? ''),
    );
    return element('', 'end', { type: ARROWHEADS.get(head) ?? head, w, len });
  });
  return stroke ? strokeWithEnds(path, stroke, ends) : [];
}
