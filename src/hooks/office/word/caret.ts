import { createStore } from 'zustand';

import type { Emphasis, OpenWordDocument, ShownSpan, Stretch, WordBlock } from '@/domain/word';

import { emphasisAt, textOfSpans, toShown } from './shownText';

export interface Selection {
  start: number;
  end: number;
}

/** Asks a field to take a selection. */
export interface Placement extends Selection {
  key: number;
  takesFocus: boolean;
}

export interface WritingState {
  blocks: WordBlock[];
  /** By key: paragraphs as they are shown while they are ahead of the file. */
  typed: ReadonlyMap<number, ShownSpan[]>;
  /** It outlasts the focus, which a menu or a button may take. */
  caret: { key: number; fromEnd: number; length: number } | null;
  /** For what is typed next, until the caret is moved. */
  emphasis: Emphasis;
  placement: Placement | null;
  /** What Find points at. */
  match: (Selection & { key: number }) | null;
}

export type Caret = ReturnType<typeof createCaret>;

/** Where the user is in the document, and what is shown there. */
export function createCaret(file: OpenWordDocument) {
  const store = createStore<WritingState>(() => ({
    blocks: file.blocks(),
    typed: new Map(),
    caret: null,
    emphasis: {},
    placement: null,
    match: null,
  }));
  const spansOf = (key: number) => store.getState().typed.get(key) ?? file.paragraph(key).spans;
  const lengthOf = (key: number) => textOfSpans(spansOf(key)).length;
  let moveCount = 0;

  function selection() {
    const { caret } = store.getState();
    if (!caret) return null;
    const end = Math.max(0, lengthOf(caret.key) - caret.fromEnd);
    return { key: caret.key, start: Math.max(0, end - caret.length), end };
  }

  /** Records where the user has put it. False if it was there already. */
  function move(key: number, { start, end }: Selection): boolean {
    const old = selection();
    if (old?.key === key && old.start === start && old.end === end) return false;
    moveCount++;
    const fromEnd = Math.max(0, lengthOf(key) - end);
    store.setState({ caret: { key, fromEnd, length: end - start }, emphasis: {} });
    return true;
  }

  /** Has its field take the caret again. */
  function restore(takesFocus = true) {
    const now = selection();
    if (now) store.setState({ placement: { ...now, takesFocus } });
  }

  function put(key: number, start = lengthOf(key), end = start, takesFocus = true) {
    move(key, { start, end });
    restore(takesFocus);
  }

  /** The nearest paragraph on one side that has a line to stand on. */
  function beside(key: number, step: 1 | -1): number | undefined {
    let [index, next] = [file.indexOf(key), key as number | undefined];
    do next = file.keyAt((index += step));
    while (next !== undefined && file.paragraph(next).isAbsent);
    return next;
  }

  return {
    store,
    spansOf,
    selection,
    move,
    restore,
    put,
    beside,
    moveCount: () => moveCount,
    goTo({ paragraph, start, end }: Stretch, takesFocus = true) {
      const key = file.keyAt(Math.min(paragraph, file.paragraphCount() - 1))!;
      const { spans } = file.paragraph(key);
      put(key, toShown(spans, start), toShown(spans, end), takesFocus);
    },
    emphasis(): Emphasis {
      const now = selection();
      if (!now) return {};
      const { markLook } = file.paragraph(now.key);
      return {
        ...emphasisAt(spansOf(now.key), now.start, now.end, markLook),
        ...store.getState().emphasis,
      };
    },
  };
}
