import type { MeasuredText } from './runs';
import type { ParagraphOptions, TabStop } from './types';

// Half an inch.
const DEFAULT_TAB_PT = 36;
// A pen within half a twip of a stop has reached it.
const REACHED_PT = 0.025;

/** The nearest stop that the paragraph sets past a place. */
export function givenStopAfter({ tabStops = [] }: ParagraphOptions, penPt: number) {
  let nearest: TabStop | undefined;
  for (const stop of tabStops) {
    if (stop.atPt > penPt + REACHED_PT && (!nearest || stop.atPt < nearest.atPt)) nearest = stop;
  }
  return nearest;
}

export function defaultStopAfter({ defaultTabPt }: ParagraphOptions, penPt: number): TabStop {
  const stepPt = defaultTabPt && defaultTabPt > 0 ? defaultTabPt : DEFAULT_TAB_PT;
  return { atPt: (Math.floor((penPt + REACHED_PT) / stepPt) + 1) * stepPt, align: 'left' };
}

/** How much of the text between a tab and the next one lies before the stop. */
export function widthBeforeStop(
  { text, pens }: MeasuredText,
  { align }: TabStop,
  start: number,
  end: number,
): number {
  if (align === 'left') return 0;
  if (align !== 'decimal') return (pens[end] - pens[start]) / (align === 'center' ? 2 : 1);
  // A whole number ends at the stop, as if its point came next.
  const whole = /^[^\d.]*(\d([\d,]*\d)?)?/.exec(text.slice(start, end))![0];
  return pens[start + whole.length] - pens[start];
}
