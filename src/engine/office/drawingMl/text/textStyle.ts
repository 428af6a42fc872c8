import type { Color } from '@/domain/drawing';

import { BLACK, withAlpha } from '../../../drawing/colors';
import type { FontKind, TextStyle, Underline } from '../../../typeset/types';
import type { Typesetter } from '../../../typeset/typesetter';
import { attribute, descendants, numberAttribute } from '../../xml/tree';
import { colorIn, schemeColor } from '../color';
import type { DrawingContext } from '../context';
import { findFill, flatColorOf } from '../fill';
import { perElement } from '../inherit';
import { linkOf } from '../link';
import { strokeOf } from '../outline';
import { familyOf } from '../theme';
import type { MaybeElement } from '../units';
import type { RunFormat } from './runFormat';

export const USUAL_SIZE_PT = 18;

/** A run names a font for Latin, East Asian, complex and symbol characters. */
export type FontSlot = 'latin' | 'ea' | 'cs' | 'sym';

/** By the high half of `pitchFamily`. */
const FONT_KINDS: (FontKind | undefined)[] = [undefined, 'serif', 'sans', 'mono'];
const STRIKES = new Map(
  Object.entries<TextStyle['strike']>({ sngStrike: 'single', dblStrike: 'double' }),
);
const UNDERLINES: [start: string, Underline | undefined][] = [
  ['none', undefined],
  ['dbl', 'double'],
  ['heavy', 'thick'],
  ['dotted', 'dotted'],
  ['dot', 'dashed'],
  ['dash', 'dashed'],
  ['wavy', 'wavy'],
  ['words', 'words'],
  ['', 'single'],
];

const underlineOf = (name = 'none') => UNDERLINES.find(([start]) => name.startsWith(start))![1];
const kindOf = (font: MaybeElement) => FONT_KINDS[(numberAttribute(font, 'pitchFamily') ?? 0) >> 4];

function colorOfRun({ fill, hlinkClick }: RunFormat, context: DrawingContext): Color {
  // A link takes the theme's colour over its own, unless an extension says otherwise.
  if (hlinkClick && attribute(descendants(hlinkClick, 'hlinkClr')[0], 'val') !== 'tx') {
    return schemeColor('hlink', context) ?? BLACK;
  }
  if (fill?.tag === 'noFill') return withAlpha(BLACK, 0);
  return flatColorOf(fill, context) ?? schemeColor('tx1', context) ?? BLACK;
}

// The typesetter keeps its measurements by a style's identity, so equal styles are one object.
const stylesOf = perElement((_: Typesetter) => new Map<string, TextStyle>());

/** As in `textStyleOf({ sizePt: 10, ...runFormatOf([rPr, defRPr]) }, context)`. */
export function textStyleOf(
  format: RunFormat,
  context: DrawingContext,
  slot: FontSlot = 'latin',
): TextStyle {
  const { sizePt = USUAL_SIZE_PT, rise, caps, kernedFromPt, hlinkClick } = format;
  const font = format[slot] ?? format.latin;
  const style: TextStyle = {
    family: familyOf(attribute(font, 'typeface') ?? '+mn-lt', context.theme),
    familyKind: kindOf(font),
    sizePt,
    color: colorOfRun(format, context),
  };
  if (format.isBold) style.isBold = true;
  if (format.isItalic) style.isItalic = true;
  if (kernedFromPt && sizePt >= kernedFromPt) style.isKerned = true;
  if (format.underline) style.underline = underlineOf(format.underline);
  if (format.uFill) style.underlineColor = flatColorOf(findFill(format.uFill), context);
  if (format.strike) style.strike = STRIKES.get(format.strike);
  if (caps === 'all' || caps === 'small') style.caps = caps;
  if (format.spacingPt) style.letterSpacingPt = format.spacingPt;
  if (format.highlight) style.highlight = colorIn(format.highlight, context);
  if (format.ln) style.outline = strokeOf([format.ln], context);
  if (rise) {
    style.script = rise > 0 ? 'super' : 'sub';
    style.baselineShiftPt = rise * sizePt;
  }
  if (hlinkClick) {
    style.underline ??= 'single';
    style.link = linkOf(hlinkClick, context);
  }

  const styles = stylesOf(context.typesetter);
  const key = JSON.stringify(style);
  if (!styles.has(key)) styles.set(key, style);
  return styles.get(key)!;
}
