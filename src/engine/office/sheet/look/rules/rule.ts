import { parseRange } from '@/domain/cellNames';
import type { Color } from '@/domain/drawing';
import type { CellAddress, CellRange, CellValue } from '@/domain/sheet';

import {
  attribute,
  child,
  children,
  descendants,
  numberAttribute,
  textOf,
  type XmlElement,
} from '../../../xml/tree';
import type { Accent } from '../styles/cellLook';

/** Its ends are shares of the cell's width. It grows from `from`, which is where zero lies. */
export interface Bar {
  from: number;
  to: number;
  color: Color;
  rim: Color | undefined;
  isFaded: boolean;
}

export interface IconChoice {
  set: string;
  index: number;
}

/** What one rule does to one cell. */
export interface Outcome {
  accent?: Accent;
  bar?: Bar;
  icon?: IconChoice;
  hidesValue?: boolean;
}

export type Effect = (value: CellValue, at: CellAddress) => Outcome | undefined;

export interface Rule {
  type: string;
  xml: XmlElement;
  /** What Excel 2010 added to a data bar, which it keeps apart. */
  extension: XmlElement | undefined;
  ranges: CellRange[];
  /** Around all its ranges. Its formulas are written for the top left of this. */
  bounds: CellRange;
  priority: number;
}

/** What a rule may need to know of its sheet. */
export interface Surroundings {
  /** All in its ranges that are not empty. */
  values(): Promise<CellValue[]>;
  /** Ascending. */
  numbers(): Promise<Float64Array>;
  /** Undefined where it cannot be calculated. */
  calculate(formula: string, at?: CellAddress): CellValue | undefined;
}

export const boundsOfRanges = (ranges: readonly CellRange[]) =>
  ranges.reduce((all, one) => ({
    top: Math.min(all.top, one.top),
    left: Math.min(all.left, one.left),
    bottom: Math.max(all.bottom, one.bottom),
    right: Math.max(all.right, one.right),
  }));

export const formulasOf = (rule: XmlElement) =>
  [...children(rule, 'formula'), ...children(rule, 'f')].map(textOf);

export const formulaOfThreshold = (threshold: XmlElement) =>
  attribute(threshold, 'val') ?? textOf(child(threshold, 'f'));

/** Both the first kind of rules and those that Excel 2010 added at the sheet's end. */
export function readRules(sheet: XmlElement): Rule[] {
  const later = descendants(child(sheet, 'extLst'), 'conditionalFormatting');
  const laterById = new Map(
    later.flatMap((group) => children(group, 'cfRule')).map((xml) => [attribute(xml, 'id'), xml]),
  );
  const rules = [...children(sheet, 'conditionalFormatting'), ...later].flatMap((group) => {
    const names = attribute(group, 'sqref') ?? textOf(child(group, 'sqref'));
    const ranges = names.split(/\s+/).flatMap((name) => parseRange(name) ?? []);
    return (ranges.length > 0 ? children(group, 'cfRule') : []).map((xml) => ({
      type: attribute(xml, 'type') ?? '',
      xml,
      extension: laterById.get(textOf(descendants(child(xml, 'extLst'), 'id')[0])),
      ranges,
      bounds: boundsOfRanges(ranges),
      priority: numberAttribute(xml, 'priority') ?? 0,
    }));
  });
  const extensions = new Set(rules.map(({ extension }) => extension));
  return rules.filter(({ xml }) => !extensions.has(xml));
}
