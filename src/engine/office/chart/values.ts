import { format } from 'numfmt';

import type { DrawingContext } from '../drawingMl/context';
import type { MaybeElement } from '../drawingMl/units';
import { attribute, child, children, flagAttribute, numberAttribute, textOf } from '../xml/tree';

// A chart keeps each setting in the `val` of an element of its own.

export const wordIn = (parent: MaybeElement, tag: string) => attribute(child(parent, tag), 'val');

export const numberIn = (parent: MaybeElement, tag: string) =>
  numberAttribute(child(parent, tag), 'val');

export function flagIn(parent: MaybeElement, tag: string): boolean | undefined {
  const setting = child(parent, tag);
  return setting && (flagAttribute(setting, 'val') ?? true);
}

export interface ChartContext extends DrawingContext {
  /** The `chartSpace`. */
  space: MaybeElement;
}

/** One list of a series: its values, its categories or its name. */
export interface Data {
  /** Null for a blank or a text. */
  numbers: (number | null)[];
  /** Null where the number is to be shown in `formatCode`. */
  texts: (string | null)[];
  formatCode: string;
}

// As many as Excel 2007 takes in one series. More could not be told apart on a page.
const MOST_POINTS = 32_000;
const DAYS_FROM_1900_TO_1904 = 1462;
const GENERAL = 'General';
const QUOTED_OR_BRACKETED = /"[^"]*"|\[[^\]]*\]|\\./g;

export function showNumber(number: number, formatCode: string, { space }: ChartContext): string {
  const isLateDate =
    flagIn(space, 'date1904') && /[dy]|mmm/i.test(formatCode.replace(QUOTED_OR_BRACKETED, ''));
  const shifted = isLateDate ? number + DAYS_FROM_1900_TO_1904 : number;
  return format(formatCode, shifted, { throws: false, invalid: format(GENERAL, number) }).trim();
}

export function showPoint(data: Data, index: number, context: ChartContext, formatCode?: string) {
  const number = data.numbers[index] ?? null;
  if (number === null) return data.texts[index] ?? '';
  return showNumber(number, formatCode ?? data.formatCode, context);
}

/** The format that an axis or a label asks for in place of its data's own. */
export function ownFormatCode(owner: MaybeElement): string | undefined {
  const setting = child(owner, 'numFmt');
  return flagAttribute(setting, 'sourceLinked')
    ? undefined
    : attribute(setting, 'formatCode') || undefined;
}

function readCells(reference: string, context: ChartContext): Data | undefined {
  const skipsHidden = flagIn(child(context.space, 'chart'), 'plotVisOnly');
  const cells = context.host
    .cellsOf?.(reference)
    ?.slice(0, MOST_POINTS)
    .filter(({ isHidden }) => !(isHidden && skipsHidden));
  return (
    cells && {
      numbers: cells.map(({ value }) => (typeof value === 'number' ? value : null)),
      texts: cells.map(({ value, shown }) => (typeof value === 'number' ? null : shown)),
      formatCode: cells.find(({ value }) => typeof value === 'number')?.formatCode ?? GENERAL,
    }
  );
}

function readStored(list: MaybeElement): Data {
  // Of categories in several levels, the innermost comes first.
  const points = children(child(list, 'lvl') ?? list, 'pt');
  const count = numberIn(list, 'ptCount') ?? points.length;
  const blanks = () => Array.from({ length: Math.min(count, MOST_POINTS) }, () => null);
  const formatCode = textOf(child(list, 'formatCode')) || GENERAL;
  const data: Data = { numbers: blanks(), texts: blanks(), formatCode };
  for (const point of points) {
    const index = numberAttribute(point, 'idx') ?? 0;
    if (!(index in data.texts)) continue;
    const text = textOf(child(point, 'v'));
    const number = list?.tag.startsWith('num') ? parseFloat(text) : NaN;
    if (Number.isFinite(number)) data.numbers[index] = number;
    else data.texts[index] = text;
  }
  return data;
}

/** From a `val`, `cat` or `tx`: the cells as they stand, or else the copy that the chart keeps. */
export function readData(holder: MaybeElement, context: ChartContext): Data {
  const [source] = children(holder);
  if (source?.tag === 'v') return { numbers: [null], texts: [textOf(source)], formatCode: GENERAL };
  const reference = source?.tag === 'multiLvlStrRef' ? '' : textOf(child(source, 'f'));
  const cache = children(source).find(({ tag }) => tag.endsWith('Cache'));
  return (reference && readCells(reference, context)) || readStored(cache ?? source);
}

export function readName(holder: MaybeElement, context: ChartContext): string {
  const data = readData(holder, context);
  return data.texts.map((_, index) => showPoint(data, index, context)).join(' ');
}
