import { create } from 'zustand';

import type { PageSize } from '@/domain/geometry';
import { HIGHLIGHTER_INKS, PEN_INKS } from '@/theme/inks';

export type Tool = 'select' | 'highlight' | 'ink' | 'text' | 'signature';

export interface Pen {
  color: string;
  /** A line's width or a text's size. A highlighter has none. */
  sizePt: number;
}

const FIRST_PENS = {
  highlight: { color: HIGHLIGHTER_INKS.Yellow, sizePt: 0 },
  ink: { color: PEN_INKS.Blue, sizePt: 2 },
  text: { color: PEN_INKS.Black, sizePt: 12 },
};

export type PenKind = keyof typeof FIRST_PENS;

export const hasPen = (kind: string): kind is PenKind => kind in FIRST_PENS;

/** Kept from one document to the next. */
export const usePens = create<Record<PenKind, Pen>>(() => FIRST_PENS);

// A4 on its side.
const WIDEST_USUAL_PAGE_PT = 842;

/** On a poster, or a photo stored at a point to the pixel, a usual pen would be too fine to see. */
export function penSizeOn(page: PageSize, sizePt: number) {
  'worklet';
  return sizePt * Math.max(1, page.widthPt / WIDEST_USUAL_PAGE_PT);
}
