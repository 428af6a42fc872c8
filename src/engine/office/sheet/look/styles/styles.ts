import type { TextStyle } from '../../../../typeset/types';
import {
  attribute,
  child,
  children,
  descend,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../../../xml/tree';
import type { Workbook } from '../../model';
import type { Accent, CellLook } from './cellLook';
import { readEdges } from './edges';
import { readFill } from './fills';
import { readFont } from './fonts';
import type { Palette } from './palette';

const EXCELS_FONT: TextStyle = { family: 'Calibri', sizePt: 11 };
const STACKED = 255;
const STRETCHED = ['justify', 'distributed'];
const READING_ORDERS = [undefined, false, true];

function readAlignment(alignment: XmlElement | undefined) {
  const horizontal = attribute(alignment, 'horizontal') ?? 'general';
  const vertical = attribute(alignment, 'vertical') ?? 'bottom';
  const turn = numberAttribute(alignment, 'textRotation') ?? 0;
  const isStretched = STRETCHED.includes(horizontal) || STRETCHED.includes(vertical);
  return {
    horizontal,
    vertical,
    indent: numberAttribute(alignment, 'indent') ?? 0,
    isWrapped: isStretched || Boolean(flagAttribute(alignment, 'wrapText')),
    isShrunk: Boolean(flagAttribute(alignment, 'shrinkToFit')),
    isStacked: turn === STACKED,
    // Up to 90 it counts anticlockwise, and from there on clockwise.
    degrees: turn > 180 ? 0 : turn > 90 ? turn - 90 : 0 - turn,
    isRightToLeft: READING_ORDERS[numberAttribute(alignment, 'readingOrder') ?? 0],
  };
}

export type Styles = ReturnType<typeof readStyles>;

/** Each style is read on first use: some workbooks carry tens of thousands that no cell has. */
export function readStyles(workbook: Workbook, palette: Palette) {
  const { styles } = workbook;
  const listOf = (tag: string) =>
    children(child(styles, tag)).map((one) =>
      one.tag === 'AlternateContent' ? children(child(one, 'Fallback'))[0] : one,
    );
  const [fonts, fills, borders, formats, changes] = [
    'fonts',
    'fills',
    'borders',
    'cellXfs',
    'dxfs',
  ].map(listOf);
  const textStyles: TextStyle[] = [];
  const looks: CellLook[] = [];
  const accents: Accent[] = [];

  const fontAt = (index: number) =>
    (textStyles[index] ??= { ...EXCELS_FONT, ...readFont(fonts[index] ?? fonts[0], palette) });
  const usualFont = fontAt(numberAttribute(descend(styles, 'cellStyleXfs', 'xf'), 'fontId') ?? 0);

  function readLook(style: number): CellLook {
    const idOf = (name: string) => numberAttribute(formats[style], name) ?? 0;
    const font = fontAt(idOf('fontId'));
    return {
      font,
      hasOwnInk: font.color !== undefined && font.color !== usualFont.color,
      fill: readFill(fills[idOf('fillId')], palette),
      edges: readEdges(borders[idOf('borderId')], palette),
      format: workbook.formatOf(style),
      ...readAlignment(child(formats[style], 'alignment')),
    };
  }

  function readAccent(change: XmlElement | undefined): Accent {
    // Excel lets neither a rule nor a table's style change these.
    const { family, familyKind, sizePt, ...font } = readFont(child(change, 'font'), palette);
    return {
      font,
      fill: readFill(child(change, 'fill'), palette, true),
      edges: readEdges(child(change, 'border'), palette),
      format: attribute(child(change, 'numFmt'), 'formatCode'),
    };
  }

  return {
    xml: styles,
    palette,
    /** Column widths are counted in its digits. */
    usualFont,
    lookOf: (style: number) => (looks[style] ??= readLook(style)),
    accentAt: (index: number) => (accents[index] ??= readAccent(changes[index])),
    readAccent,
  };
}
