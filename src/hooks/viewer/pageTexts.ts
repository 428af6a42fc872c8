import type { OpenPdf } from '@/domain/openPdf';
import type { PageText } from '@/domain/pageText';

export type ReadText = (pageIndex: number) => Promise<PageText>;

// More than are ever near the stage, and few enough to keep memory level in a long document.
const PAGES_KEPT = 24;

/** Reads each page's text once, for as long as the page is among those last asked for. */
export function keepPageTexts(pdf: Pick<OpenPdf, 'readText'>): ReadText {
  const kept = new Map<number, Promise<PageText>>();
  return (pageIndex) => {
    const text = kept.get(pageIndex) ?? pdf.readText(pageIndex);
    if (!kept.delete(pageIndex)) text.catch(() => kept.delete(pageIndex));
    kept.set(pageIndex, text);
    if (kept.size > PAGES_KEPT) kept.delete(kept.keys().next().value!);
    return text;
  };
}
