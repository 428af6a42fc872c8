import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Emphasis, WordEdit } from '@/domain/word';

import type { Editing } from '../editing';
import { createCaret, type Selection, type WritingState } from './caret';
import { createFinding } from './finding';
import { placed, toOffset } from './shownText';
import { createTyping } from './typing';

export type Writing = ReturnType<typeof createWriting>;

/** All that the Word editor does, apart from how it looks. */
export function createWriting(editing: Editing<'docx'>) {
  const { file } = editing;
  const caret = createCaret(file);
  const { store } = caret;
  const { queue, showHistory, ...typing } = createTyping(editing, caret);
  const finding = createFinding(editing, caret);

  /** `make` is called once all earlier typing has landed, with the paragraph's place by then. */
  function change(key: number, make: (paragraph: number) => WordEdit, then?: () => void) {
    queue.run(async () => {
      // A second tap on Delete finds it gone.
      if (file.indexOf(key) < 0) return;
      await editing.edit(make(file.indexOf(key)));
      then?.();
    });
  }

  function changeHere(make: (paragraph: number) => WordEdit, then?: () => void) {
    const key = store.getState().caret?.key;
    if (key === undefined) return;
    caret.restore();
    change(key, make, then);
  }

  const showFileText = () => store.setState({ typed: new Map(), blocks: file.blocks() });
  function goToChange() {
    showFileText();
    caret.goTo(file.lastPlace());
  }

  /** The check box that the caret touches. */
  function boxHere() {
    const now = caret.selection();
    if (!now) return undefined;
    return placed(caret.spansOf(now.key)).find(
      ({ span, start, end }) => span.kind === 'box' && start <= now.end && end >= now.start,
    );
  }

  const lastKey = () => file.keyAt(file.paragraphCount() - 1)!;

  return {
    ...typing,
    file,
    store,
    caret,
    finding,
    boxHere,
    onFocus(key: number, selection: Selection) {
      finding.close();
      typing.onFocus(key, selection);
    },
    followHistory: () =>
      editing.onChange(({ way }) => {
        if (way === 'edit') return;
        finding.close();
        showHistory();
      }),
    toggleEmphasis(name: keyof Emphasis) {
      const now = caret.selection();
      if (!now) return;
      const wanted = { [name]: !caret.emphasis()[name] };
      store.setState(({ emphasis }) => ({ emphasis: { ...emphasis, ...wanted } }));
      if (now.start === now.end) return caret.restore();
      changeHere((paragraph) => {
        const { spans } = file.paragraph(now.key);
        const [start, end] = [toOffset(spans, now.start, true), toOffset(spans, now.end)];
        return { kind: 'emphasis', paragraph, start, end, ...wanted };
      });
    },
    setHeading(level: number) {
      store.setState({ emphasis: {} });
      changeHere((paragraph) => ({ kind: 'heading', paragraph, level }));
    },
    toggleBullets: () =>
      changeHere((paragraph) => {
        const { list } = file.paragraph(file.keyAt(paragraph)!);
        return { kind: 'list', paragraph, list: list?.isBullet ? 'none' : 'bullets' };
      }),
    setLevel: (level: number) => changeHere((paragraph) => ({ kind: 'level', paragraph, level })),
    tick() {
      const box = boxHere();
      const at = (paragraph: number) =>
        toOffset(file.paragraph(file.keyAt(paragraph)!).spans, box!.start, true);
      if (box)
        changeHere((paragraph) => ({ kind: 'tick', paragraph, at: at(paragraph) }), showFileText);
    },
    addParagraph: (side: 'above' | 'below', outsideTable?: true) =>
      changeHere((paragraph) => ({ kind: 'add', paragraph, side, outsideTable }), goToChange),
    /** An empty last paragraph serves, if there is one. */
    append() {
      queue.run(async () => {
        const { spans, objects, isInTable, isAbsent } = file.paragraph(lastKey());
        if (spans.length + objects.length > 0 || isInTable || isAbsent)
          await editing.edit({ kind: 'append' });
        caret.put(lastKey());
      });
    },
    deleteParagraph(key: number) {
      const heir = caret.beside(key, 1) ?? caret.beside(key, -1) ?? key;
      change(
        key,
        (paragraph) => ({ kind: 'delete', paragraph }),
        () => {
          showFileText();
          caret.put(file.indexOf(key) < 0 || file.paragraph(key).isAbsent ? heir : key, 0);
        },
      );
    },
    deleteObject: (key: number, object: number) =>
      change(key, (paragraph) => ({ kind: 'deleteObject', paragraph, object })),
  };
}

export const WritingContext = createContext<Writing | null>(null);

export const useWriting = () => use(WritingContext)!;

/** `select` may read the file too: the store changes whenever that has. */
export function useWritten<Value>(select: (writing: Writing, state: WritingState) => Value): Value {
  const writing = useWriting();
  return useStore(writing.store, (state) => select(writing, state));
}
