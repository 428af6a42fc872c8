import { createStore } from 'zustand/vanilla';

import { hasCode } from '@/domain/errors';
import type { OpenPdf } from '@/domain/openPdf';
import type { PageText } from '@/domain/pageText';
import { mayBeScanned } from '@/engine/ocr/ownTextOrPicture';
import { toPageText } from '@/engine/ocr/pageText';
import { sizeOfPage } from '@/engine/ocr/readScannedPage';
import type { Services } from '@/services/openServices';

export type ReadText = (pageIndex: number) => Promise<PageText>;
export type PageTexts = ReturnType<typeof createPageTexts>;

// More than are ever near the stage, and few enough to keep memory level in a long document.
const PAGES_KEPT = 24;

/** Reads each page once, for as long as it is among those last asked for. */
function keepLatest(read: ReadText) {
  const kept = new Map<number, Promise<PageText>>();
  function textOf(pageIndex: number) {
    const text = kept.get(pageIndex) ?? read(pageIndex);
    if (!kept.delete(pageIndex)) text.catch(() => kept.delete(pageIndex));
    kept.set(pageIndex, text);
    if (kept.size > PAGES_KEPT) kept.delete(kept.keys().next().value!);
    return text;
  }
  return { textOf, forget: (pageIndex: number) => kept.delete(pageIndex) };
}

/** A damaged page shows nothing, and must not end a search of the others. */
const ifDamaged =
  <Value>(value: Value) =>
  (error: unknown) => {
    if (!hasCode(error, 'cannotOpen')) throw error;
    return value;
  };

/** The text of an open PDF's pages: their own, and what is recognised on those that are scans. */
export function createPageTexts(
  pdf: OpenPdf,
  scanned: ReturnType<Services['ocr']['scannedPagesOf']>,
) {
  const store = createStore<{ beingRead: number[] }>(() => ({ beingRead: [] }));

  const known = keepLatest(async (pageIndex) => {
    const [own, paragraphs] = await Promise.all([
      pdf.readText(pageIndex),
      scanned.recall(pageIndex),
    ]);
    return paragraphs ? toPageText(paragraphs, own) : own;
  });

  const recognised = keepLatest(async (pageIndex) => {
    const onRecognising = () =>
      store.setState(({ beingRead }) => ({ beingRead: [...beingRead, pageIndex] }));
    const onEnded = () =>
      store.setState(({ beingRead }) => ({
        beingRead: beingRead.filter((other) => other !== pageIndex),
      }));
    const own = await pdf.readText(pageIndex);
    const paragraphs = await scanned.read(pageIndex, { own, onRecognising }).finally(onEnded);
    if (!paragraphs) return own;
    known.forget(pageIndex);
    return toPageText(paragraphs, own);
  });

  return {
    store,
    /** Never waits for the recogniser. */
    readText: known.textOf,
    /** A scanned page that has not been read is recognised first. */
    recogniseText: recognised.textOf,
    scans: {
      mayBeOne: async (pageIndex: number, ownText: string) =>
        mayBeScanned(
          await sizeOfPage(pdf, pageIndex),
          await pdf.readPictureBoxes(pageIndex).catch(ifDamaged([])),
          ownText,
        ),
      read: (pageIndex: number) =>
        recognised.textOf(pageIndex).then(({ text }) => text, ifDamaged('')),
    },
  };
}
