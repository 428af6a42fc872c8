import {
  attribute,
  children,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../../xml/tree';
import { type Frame, readFrame } from './frame';
import { type Borders, readBorders, readShading, type ThemeLookup } from './paint';
import { isOn, lengthPt, numberOf, setStated, valueOf } from './values';

export interface TabStop {
  positionPt: number;
  align: 'start' | 'center' | 'end' | 'decimal' | 'bar' | 'clear';
  /** The character that fills the gap, or none. */
  leader: string;
}

/** `start` and `end` follow the paragraph's direction. */
export interface ParagraphFormat {
  align: 'start' | 'center' | 'end' | 'justify' | 'distribute';
  isRightToLeft: boolean;
  startIndentPt: number;
  endIndentPt: number;
  /** Below 0 where the first line hangs. */
  firstLinePt: number;
  beforePt: number;
  afterPt: number;
  /** Spaced as a browser would, whatever `beforePt` says. */
  isAutoBefore: boolean;
  isAutoAfter: boolean;
  /** No spacing beside a paragraph of the same style. */
  isContextual: boolean;
  lineRule: 'auto' | 'exact' | 'atLeast';
  /** With `auto`, `SINGLE_LINE_PT` stands for single spacing in any size of type. */
  linePt: number;
  snapsToGrid: boolean;
  keepsWithNext: boolean;
  keepsLines: boolean;
  avoidsWidows: boolean;
  startsPage: boolean;
  skipsLineNumbers: boolean;
  tabs: TabStop[];
  borders: Borders;
  shading: string | null;
  /** `0` where it is in no list. */
  listId: string;
  /** From 0. */
  listLevel: number;
  /** From 0 for a top heading, to `BODY_LEVEL`. */
  outlineLevel: number;
  frame: Partial<Frame> | null;
}

export const SINGLE_LINE_PT = 12;
export const BODY_LEVEL = 9;
export const NO_LIST = '0';

export const PLAIN_PARAGRAPH: ParagraphFormat = {
  align: 'start',
  isRightToLeft: false,
  startIndentPt: 0,
  endIndentPt: 0,
  firstLinePt: 0,
  beforePt: 0,
  afterPt: 0,
  isAutoBefore: false,
  isAutoAfter: false,
  isContextual: false,
  lineRule: 'auto',
  linePt: SINGLE_LINE_PT,
  snapsToGrid: true,
  keepsWithNext: false,
  keepsLines: false,
  avoidsWidows: true,
  startsPage: false,
  skipsLineNumbers: false,
  tabs: [],
  borders: {},
  shading: null,
  listId: NO_LIST,
  listLevel: 0,
  outlineLevel: BODY_LEVEL,
  frame: null,
};

const SWITCHES = new Map([
  ['bidi', 'isRightToLeft'],
  ['contextualSpacing', 'isContextual'],
  ['snapToGrid', 'snapsToGrid'],
  ['keepNext', 'keepsWithNext'],
  ['keepLines', 'keepsLines'],
  ['suppressLineNumbers', 'skipsLineNumbers'],
  ['widowControl', 'avoidsWidows'],
  ['pageBreakBefore' as string, 'startsPage'],
] as const);

const LEADERS = new Map(
  Object.entries({ dot: '.', hyphen: '-', underscore: '_', heavy: '_', middleDot: '·' }),
);
// East Asian files may count in characters alone, and this is their usual size.
const CHARACTER_PT = 10.5;

export function alignNamed(name: string | undefined): 'start' | 'center' | 'end' {
  if (name === 'center') return name;
  return name === 'right' || name === 'end' ? 'end' : 'start';
}

function readTab(tab: XmlElement): TabStop {
  const name = attribute(tab, 'val');
  return {
    positionPt: lengthPt(tab, 'pos') ?? 0,
    align: name === 'decimal' || name === 'bar' || name === 'clear' ? name : alignNamed(name),
    leader: LEADERS.get(attribute(tab, 'leader') ?? '') ?? '',
  };
}

function lengthOrCount(element: XmlElement, name: string, unit: string, unitPt: number) {
  const length = lengthPt(element, name);
  if (length !== undefined) return length;
  const hundredths = numberAttribute(element, name + unit);
  return hundredths ? (hundredths * unitPt) / 100 : undefined;
}

function readIndents(indents: XmlElement): Partial<ParagraphFormat> {
  const indentPt = (name: string) => lengthOrCount(indents, name, 'Chars', CHARACTER_PT);
  const hangingPt = indentPt('hanging');
  return {
    startIndentPt: indentPt('left') ?? indentPt('start'),
    endIndentPt: indentPt('right') ?? indentPt('end'),
    firstLinePt: hangingPt ? -hangingPt : (indentPt('firstLine') ?? hangingPt),
  };
}

function readSpacing(spacing: XmlElement): Partial<ParagraphFormat> {
  const linePt = lengthPt(spacing, 'line');
  const named = linePt !== undefined && linePt < 0 ? 'exact' : attribute(spacing, 'lineRule');
  // A stated length ends the automatic spacing that a style asked for.
  const isAuto = (side: string) =>
    flagAttribute(spacing, `${side}Autospacing`) ?? (attribute(spacing, side) ? false : undefined);
  const lineRule = named === 'exact' || named === 'atLeast' ? named : 'auto';
  return {
    beforePt: lengthOrCount(spacing, 'before', 'Lines', SINGLE_LINE_PT),
    afterPt: lengthOrCount(spacing, 'after', 'Lines', SINGLE_LINE_PT),
    isAutoBefore: isAuto('before'),
    isAutoAfter: isAuto('after'),
    linePt: linePt && Math.abs(linePt),
    lineRule: linePt === undefined ? undefined : linePt === 0 ? 'atLeast' : lineRule,
  };
}

function readProperty(one: XmlElement, theme: ThemeLookup): Partial<ParagraphFormat> | undefined {
  switch (one.tag) {
    case 'jc': {
      const name = attribute(one, 'val') ?? '';
      if (name === 'distribute') return { align: name };
      return { align: /both|Kashida|Distribute/.test(name) ? 'justify' : alignNamed(name) };
    }
    case 'ind':
      return readIndents(one);
    case 'spacing':
      return readSpacing(one);
    case 'tabs':
      return { tabs: children(one, 'tab').map(readTab) };
    case 'pBdr':
      return { borders: readBorders(one, theme) };
    case 'shd':
      return { shading: readShading(one, theme) };
    case 'numPr':
      return { listId: valueOf(one, 'numId'), listLevel: numberOf(one, 'ilvl') };
    case 'outlineLvl':
      return { outlineLevel: numberAttribute(one, 'val') };
    case 'framePr':
      return { frame: readFrame(one) };
  }
}

/** What one `w:pPr` says by itself. */
export function readParagraphProperties(properties: XmlElement | undefined, theme: ThemeLookup) {
  const format: Partial<ParagraphFormat> = {};
  for (const one of properties?.children ?? []) {
    const name = SWITCHES.get(one.tag);
    if (name) format[name] = isOn(one);
    const stated = !name && readProperty(one, theme);
    if (stated) setStated(format, stated);
  }
  return format;
}

/** Tabs, borders and a frame's settings add to those beneath. The rest replaces. */
export function overlayParagraph<Format extends Partial<ParagraphFormat>>(
  under: Format,
  over: Partial<ParagraphFormat>,
): Format {
  const format = { ...under, ...over };
  const { tabs, borders, frame } = over;
  if (borders) format.borders = { ...under.borders, ...borders };
  if (frame) format.frame = { ...under.frame, ...frame };
  if (tabs) {
    const isKept = (old: TabStop) => tabs.every(({ positionPt }) => positionPt !== old.positionPt);
    const all = [...(under.tabs ?? []).filter(isKept), ...tabs];
    format.tabs = all
      .filter(({ align }) => align !== 'clear')
      .sort((one, other) => one.positionPt - other.positionPt);
  }
  return format;
}
