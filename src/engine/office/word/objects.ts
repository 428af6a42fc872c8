import { clamp } from '@/utils/numbers';

import { EMU_PER_POINT, WHOLE } from '../drawingMl/units';
import {
  attribute,
  child,
  children,
  descend,
  flagAttribute,
  numberAttribute,
  textOf,
  type XmlElement,
} from '../xml/tree';
import type { FloatAxis, Floating } from './format/frame';
import { SIDES, type Sides } from './format/paint';
import { readVmlObject } from './vml/placement';
import { contentOf } from './wrappers';

export interface RelativeSize {
  /** Such as `page`, `margin` or, for a horizontal rule, `line`. */
  from: string;
  share: number;
}

/** The size and place of a picture, chart, shape or text box. */
export interface WordObject {
  markup: 'drawingMl' | 'vml';
  /** `wp:inline`, `wp:anchor` or a VML shape. */
  source: XmlElement;
  widthPt: number;
  heightPt: number;
  /** Where they are given, these count in place of the stored size. */
  relativeWidth?: RelativeSize;
  relativeHeight?: RelativeSize;
  /** Set for a box that is as tall as its text: its room above and below that. */
  textPaddingPt?: number;
  /** What its shadow or turned corners add to the room that it takes. */
  overhangPt: Sides<number>;
  /** Null where it sits in the line. */
  floating: Floating | null;
  /** False where it is placed on the page although its anchor is in a table. */
  staysInCell: boolean;
  description: string;
}

// Larger than any page that Word allows.
const LONGEST_PT = 5000;
const USUAL_INSET_EMU = 45_720;

const toPt = (emu: number | undefined) =>
  clamp((emu || 0) / EMU_PER_POINT, -LONGEST_PT, LONGEST_PT);

const sidesOf = (read: (initial: string) => number | undefined) =>
  Object.fromEntries(SIDES.map((side) => [side, toPt(read(side[0]))])) as Sides<number>;

function readAxis(position: XmlElement | undefined, usualFrom: string): FloatAxis {
  const [setting]: (XmlElement | undefined)[] = contentOf(position);
  const text = textOf(setting).trim();
  return {
    from: attribute(position, 'relativeFrom') ?? usualFrom,
    align: setting?.tag === 'align' ? text : undefined,
    offsetPt: setting?.tag === 'posOffset' ? toPt(Number(text)) : 0,
    offsetShare: setting?.tag.startsWith('pct') ? Number(text) / WHOLE || 0 : undefined,
  };
}

function readFloating(anchor: XmlElement): Floating {
  const parts = contentOf(anchor);
  const starting = (name: string) => parts.find(({ tag }) => tag.startsWith(name));
  const wrap = starting('wrap');
  const isOver = !wrap || wrap.tag === 'wrapNone';
  const simple = flagAttribute(anchor, 'simplePos') && starting('simplePos');
  const axis = (name: 'x' | 'y', tag: string, usualFrom: string) =>
    simple
      ? { from: 'page', offsetPt: toPt(numberAttribute(simple, name)) }
      : readAxis(starting(tag), usualFrom);
  return {
    x: axis('x', 'positionH', 'column'),
    y: axis('y', 'positionV', 'paragraph'),
    wrap: isOver ? 'none' : wrap.tag === 'wrapTopAndBottom' ? 'topAndBottom' : 'around',
    wrapSide: attribute(wrap, 'wrapText') ?? 'bothSides',
    distancePt: sidesOf((initial) => numberAttribute(anchor, `dist${initial.toUpperCase()}`)),
    isBehindText: flagAttribute(anchor, 'behindDoc') ?? false,
    depth: numberAttribute(anchor, 'relativeHeight') ?? 0,
  };
}

function readRelativeSize(size: XmlElement | undefined): RelativeSize | undefined {
  const share = Number(textOf(size)) / WHOLE;
  return share > 0 ? { from: attribute(size, 'relativeFrom') ?? 'page', share } : undefined;
}

function readTextPadding(source: XmlElement): number | undefined {
  const body = descend(source, 'graphic', 'graphicData', 'wsp', 'bodyPr');
  if (!child(body, 'spAutoFit') || (attribute(body, 'vert') ?? 'horz') !== 'horz') return undefined;
  const insetPt = (name: string) => toPt(numberAttribute(body, name) ?? USUAL_INSET_EMU);
  return insetPt('tIns') + insetPt('bIns');
}

function readDrawing(source: XmlElement): WordObject {
  const sizePt = (name: string) =>
    Math.max(0, toPt(numberAttribute(child(source, 'extent'), name)));
  const overhang = child(source, 'effectExtent');
  return {
    markup: 'drawingMl',
    source,
    widthPt: sizePt('cx'),
    heightPt: sizePt('cy'),
    relativeWidth: readRelativeSize(child(source, 'sizeRelH')),
    relativeHeight: readRelativeSize(child(source, 'sizeRelV')),
    textPaddingPt: readTextPadding(source),
    overhangPt: sidesOf((initial) => numberAttribute(overhang, initial)),
    floating: source.tag === 'anchor' ? readFloating(source) : null,
    staysInCell: flagAttribute(source, 'layoutInCell') ?? true,
    description: attribute(descend(source, 'docPr'), 'descr') ?? '',
  };
}

/** Those of a `w:drawing`, `w:pict`, `w:object` or `mc:AlternateContent`. Nearly always one. */
export function readObjects(source: XmlElement): WordObject[] {
  if (source.tag === 'AlternateContent') return contentOf(source).flatMap(readObjects);
  if (source.tag === 'drawing') return children(source).map(readDrawing);
  return children(source).flatMap((one) =>
    one.tag === 'drawing' ? readObjects(one) : (readVmlObject(one) ?? []),
  );
}
