import { attribute, flagAttribute, numberAttribute, type XmlElement } from '../../xml/tree';
import { findFill } from '../fill';
import { type Lineage, perElement } from '../inherit';
import { shareAttribute } from '../units';

/** What one `rPr`, `defRPr` or `endParaRPr` says. What it leaves out is absent, so formats spread. */
export interface RunFormat {
  sizePt?: number;
  isBold?: boolean;
  isItalic?: boolean;
  underline?: string;
  strike?: string;
  caps?: string;
  spacingPt?: number;
  /** A share of the size. */
  rise?: number;
  kernedFromPt?: number;
  fill?: XmlElement;
  latin?: XmlElement;
  ea?: XmlElement;
  cs?: XmlElement;
  sym?: XmlElement;
  ln?: XmlElement;
  uFill?: XmlElement;
  highlight?: XmlElement;
  hlinkClick?: XmlElement;
}

const hundredths = (element: XmlElement, name: string) =>
  (numberAttribute(element, name) ?? 0) / 100;

export function readRunFormat(properties: XmlElement): RunFormat {
  const format: RunFormat = {};
  const { sz, b, i, u, strike, cap, spc, baseline, kern } = properties.attributes;
  if (sz && hundredths(properties, 'sz') > 0) format.sizePt = hundredths(properties, 'sz');
  if (b) format.isBold = flagAttribute(properties, 'b');
  if (i) format.isItalic = flagAttribute(properties, 'i');
  if (u) format.underline = u;
  if (strike) format.strike = strike;
  if (cap) format.caps = cap;
  if (spc) format.spacingPt = hundredths(properties, 'spc');
  if (baseline) format.rise = shareAttribute(properties, 'baseline');
  if (kern) format.kernedFromPt = hundredths(properties, 'kern');
  if (properties.children.length === 0) return format;

  const fill = findFill(properties);
  if (fill) format.fill = fill;
  for (const one of properties.children) {
    const { tag } = one;
    if (tag === 'latin' || tag === 'ea' || tag === 'cs' || tag === 'sym') {
      if (attribute(one, 'typeface')) format[tag] = one;
    } else if (tag === 'ln' || tag === 'uFill' || tag === 'highlight' || tag === 'hlinkClick') {
      format[tag] = one;
    }
  }
  return format;
}

const sharedRunFormat = perElement(readRunFormat);

/** Of `rPr` and `defRPr` elements, the nearest first. */
export const runFormatOf = (lineage: Lineage): RunFormat =>
  lineage.reduceRight<RunFormat>(
    (format, properties) => Object.assign(format, properties && sharedRunFormat(properties)),
    {},
  );
