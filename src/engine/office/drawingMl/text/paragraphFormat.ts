import type { TabStop } from '../../../typeset/types';
import {
  attribute,
  child,
  children,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../../xml/tree';
import { type Lineage, perElement } from '../inherit';
import { type MaybeElement, pointsAttribute, shareAttribute } from '../units';
import { readRunFormat, type RunFormat } from './runFormat';

/** So many lines, or so many points. */
export type Spacing = { lines: number } | { points: number };

/** What one `pPr` or list level says. What it leaves out is absent, so formats spread. */
export interface ParagraphFormat {
  align?: string;
  isRightToLeft?: boolean;
  /** On the side where lines start, and on the other. */
  marginPt?: number;
  endMarginPt?: number;
  indentPt?: number;
  defaultTabPt?: number;
  tabStops?: TabStop[];
  lnSpc?: Spacing;
  spcBef?: Spacing;
  spcAft?: Spacing;
  /** Each of these four may be the element that turns an inherited one off, such as `buNone`. */
  bullet?: XmlElement;
  bulletColor?: XmlElement;
  bulletSize?: XmlElement;
  bulletFont?: XmlElement;
  run?: RunFormat;
}

const LENGTHS = [
  ['marL', 'marginPt'],
  ['marR', 'endMarginPt'],
  ['indent', 'indentPt'],
  ['defTabSz', 'defaultTabPt'],
] as const;
const TAB_ALIGNS = new Map(
  Object.entries<TabStop['align']>({
    ctr: 'center',
    r: 'right',
    dec: 'decimal',
  }),
);

function spacingOf(holder: XmlElement): Spacing {
  const hundredths = numberAttribute(child(holder, 'spcPts'), 'val');
  if (hundredths !== undefined) return { points: hundredths / 100 };
  return { lines: shareAttribute(child(holder, 'spcPct'), 'val') ?? 0 };
}

const tabStopOf = (tab: XmlElement): TabStop => ({
  atPt: pointsAttribute(tab, 'pos') ?? 0,
  align: TAB_ALIGNS.get(attribute(tab, 'algn') ?? '') ?? 'left',
});

const readParagraphFormat = perElement((properties: XmlElement) => {
  const format: ParagraphFormat = {};
  const { algn, rtl } = properties.attributes;
  if (algn) format.align = algn;
  if (rtl) format.isRightToLeft = flagAttribute(properties, 'rtl');
  for (const [name, key] of LENGTHS) {
    if (properties.attributes[name]) format[key] = pointsAttribute(properties, name);
  }
  for (const one of properties.children) {
    const { tag } = one;
    if (tag === 'lnSpc' || tag === 'spcBef' || tag === 'spcAft') format[tag] = spacingOf(one);
    else if (tag === 'defRPr') format.run = readRunFormat(one);
    else if (tag === 'tabLst') format.tabStops = children(one, 'tab').map(tabStopOf);
    else if (tag.startsWith('buClr')) format.bulletColor = one;
    else if (tag.startsWith('buSz')) format.bulletSize = one;
    else if (tag.startsWith('buFont')) format.bulletFont = one;
    else if (tag.startsWith('bu')) format.bullet = one;
  }
  return format;
});

export function withParagraphFormat(
  base: ParagraphFormat,
  properties: MaybeElement,
): ParagraphFormat {
  if (!properties) return base;
  const own = readParagraphFormat(properties);
  return { ...base, ...own, run: own.run ? { ...base.run, ...own.run } : base.run };
}

/** `base`, under what list styles say of a level. The top level is 0. */
export const withLevelFormat = (base: ParagraphFormat, listStyles: Lineage, level: number) =>
  listStyles.reduceRight(
    (format, list) => withParagraphFormat(format, child(list, `lvl${level + 1}pPr`)),
    base,
  );
