import { clamp } from '@/utils/numbers';

import { attribute, type XmlElement } from '../../xml/tree';
import { toPt } from '../format/values';

export type VmlStyle = Record<string, string | undefined>;

const SHAPE_TAGS = /^(shape|group|rect|roundrect|oval|line|polyline|image|curve|arc)$/;
const PIXELS_PER_PT = 4 / 3;
// A group's own units can run this high. Past it, a file is damaged.
const LONGEST_PT = 1e9;
const FIXED_POINT_ONE = 65_536;

export const isVmlShape = ({ tag }: XmlElement) => SHAPE_TAGS.test(tag);

/** The CSS in an element's `style`. */
export function styleOf(element: XmlElement | undefined): VmlStyle {
  const declarations = (attribute(element, 'style') ?? '').split(';');
  return Object.fromEntries(declarations.map((one) => one.split(':').map((part) => part.trim())));
}

export function vmlLengthPt(written: string | undefined): number | undefined {
  const length = toPt(written?.trim(), PIXELS_PER_PT);
  return length && clamp(length, -LONGEST_PT, LONGEST_PT);
}

/** A share or an angle: `.5`, `50%` and `32768f` are the same. */
export function vmlNumber(written: string | undefined): number | undefined {
  const number = parseFloat(written ?? '');
  if (!Number.isFinite(number)) return undefined;
  if (written!.includes('f')) return number / FIXED_POINT_ONE;
  return written!.endsWith('%') ? number / 100 : number;
}

export const vmlFlag = (written: string | undefined) =>
  written === undefined ? undefined : /^(t|true|1|on)$/i.test(written);

/** Two numbers with a comma between, either of which may be left out. */
export const vmlPair = (written: string | undefined, usual = 0, read = vmlNumber) =>
  [0, 1].map((index) => read(written?.split(',')[index]) ?? usual);
