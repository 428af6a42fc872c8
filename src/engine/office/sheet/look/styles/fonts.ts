import type { FontKind, TextStyle } from '../../../../typeset/types';
import { attribute, children, flagAttribute, type XmlElement } from '../../../xml/tree';
import type { Palette } from './palette';

const KINDS: (FontKind | undefined)[] = [undefined, 'serif', 'sans', 'mono'];
const LARGEST_SIZE_PT = 409;

function readProperty(property: XmlElement, palette: Palette): Partial<TextStyle> {
  const value = attribute(property, 'val');
  const isOn = flagAttribute(property, 'val') ?? true;
  switch (property.tag) {
    case 'name':
    case 'rFont':
      return value ? { family: value } : {};
    case 'family':
      return { familyKind: KINDS[Number(value)] };
    case 'sz':
      return Number(value) > 0 ? { sizePt: Math.min(Number(value), LARGEST_SIZE_PT) } : {};
    case 'b':
      return { isBold: isOn };
    case 'i':
      return { isItalic: isOn };
    case 'strike':
      return { strike: isOn ? 'single' : undefined };
    case 'u':
      if (value === 'none') return { underline: undefined };
      return { underline: value?.startsWith('double') ? 'double' : 'single' };
    case 'vertAlign':
      if (value === 'superscript') return { script: 'super' };
      return { script: value === 'subscript' ? 'sub' : undefined };
    case 'color':
      return { color: palette.read(property) };
    default:
      return {};
  }
}

/** What a `font` or a run's `rPr` sets, and nothing else. */
export const readFont = (font: XmlElement | undefined, palette: Palette) =>
  children(font).reduce<Partial<TextStyle>>(
    (style, property) => Object.assign(style, readProperty(property, palette)),
    {},
  );
