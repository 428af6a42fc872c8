import type { ShownSpan } from '@/domain/word';

import { type Editing, PHRASE_PAUSE_MS } from '../editing';
import type { Caret, Selection } from './caret';
import { createEditQueue, type Landing } from './editQueue';
import { createFieldEvents, type Typed } from './fieldEvents';
import { respelled, textOfSpans, widened, withChange } from './shownText';
import { located, type Stroke } from './strokes';

// A step of Undo ends at a pause, at a sentence's end, or when the caret is moved.
const SENTENCE_END = /([.!?] |[。！？])$/;
// No keyboard enters a longer word at once, so this was pasted.
const LONGEST_WORD = 24;
// The Bold button must not go by a heading's weight in the moment after Enter.
const BODY_TEXT = { bold: false, italic: false };

/** Turns what the focused field reports into edits, and shows it before the file has it. */
export function createTyping(editing: Editing<'docx'>, caret: Caret) {
  const { file } = editing;
  const { store, spansOf } = caret;
  const field = createFieldEvents();
  const queue = createEditQueue(editing, showLanded);
  let last = { phrase: Symbol(), at: 0, moveCount: -1, isOpen: false, wasLetters: false };
  let hasFocus = false;

  function withStroke(spans: ShownSpan[], { key, fromEnd, removed, text, emphasis }: Stroke) {
    const end = Math.max(0, textOfSpans(spans).length - fromEnd);
    const change = { start: Math.max(0, end - removed), end, text };
    const { headingLevel, markLook } = file.paragraph(key);
    const leavesHeading = headingLevel > 0 && fromEnd === 0 && text === '\n';
    const isInserted = file.restriction === 'tracked';
    return withChange(
      spans,
      change,
      { ...(leavesHeading && BODY_TEXT), ...emphasis, isInserted },
      markLook,
    );
  }

  function showLanded({ edit, wasRefused }: Landing) {
    const { caret: old, typed: wasTyped } = store.getState();
    const typed = new Map<number, ShownSpan[]>();
    const latest = (key: number) => typed.get(key) ?? file.paragraph(key).spans;
    for (const waiting of queue.strokes()) {
      const stroke = located(file, waiting, latest);
      typed.set(stroke.key, withStroke(latest(stroke.key), stroke));
    }
    const blocks = file.blocks();
    if (wasRefused) store.setState({ emphasis: {} });
    if (!old || !wasTyped.has(old.key)) return store.setState({ typed, blocks });

    const text = textOfSpans(wasTyped.get(old.key)!);
    const isReplaced = textOfSpans(latest(old.key)).length !== text.length;
    // A keyboard loses its place if the word that it is composing turns into capitals.
    if (!isReplaced && !wasRefused) typed.set(old.key, respelled(latest(old.key), text));
    store.setState({ typed, blocks, caret: located(file, old, latest) });
    if (isReplaced || wasRefused) {
      field.replace(text);
      caret.restore(hasFocus);
    }
    // A tracked join only marks the break, so the caret steps over it.
    const isMarked = edit?.kind === 'join' && file.restriction === 'tracked';
    const previous =
      isMarked && file.keyAt(edit.paragraph) === old.key && caret.beside(old.key, -1);
    if (previous) caret.put(previous);
  }

  function type(key: number, typed: Typed) {
    const { text, removed, fromEnd } = typed;
    const spans = spansOf(key);
    const head = textOfSpans(spans).slice(0, -fromEnd || undefined);
    const standsAlone = text.includes('\n') || text.length > LONGEST_WORD || removed > head.length;
    const hasStayed = last.moveCount === caret.moveCount();
    const goesOn =
      hasStayed && last.isOpen && !standsAlone && Date.now() - last.at < PHRASE_PAUSE_MS;
    const phrase = goesOn ? last.phrase : Symbol();
    const state = store.getState();
    const continues = hasStayed && last.wasLetters;
    const stroke = { ...typed, key, phrase, continues, emphasis: state.emphasis };
    last = {
      phrase,
      at: Date.now(),
      moveCount: caret.moveCount(),
      isOpen: !standsAlone && !(text && SENTENCE_END.test(head.slice(-1) + text)),
      wasLetters: text !== '' && !standsAlone,
    };
    store.setState({
      typed: new Map(state.typed).set(key, withStroke(spans, stroke)),
      caret: { key, fromEnd: Math.min(fromEnd, state.caret?.fromEnd ?? fromEnd), length: 0 },
    });
    if (standsAlone) queue.run(stroke);
    else queue.hold(stroke);
  }

  /** True if the key was taken, and the field should do nothing with it. */
  function onKey(key: number, name: string): boolean {
    const [now, state] = [caret.selection(), store.getState().caret];
    if (!field.isFreshKey(name) || !state || now?.key !== key || now.start < now.end) return false;
    const isBack = now.start === 0 && /^(Backspace|ArrowLeft|ArrowUp)$/.test(name);
    const isOn = state.fromEnd === 0 && /^(Delete|ArrowRight|ArrowDown)$/.test(name);
    if (name === 'Delete' && !isOn)
      store.setState({ caret: { ...state, fromEnd: state.fromEnd - 1 } });
    if (!isBack && !isOn) return false;

    const target = name === 'Backspace' ? key : caret.beside(key, isBack ? -1 : 1);
    if (target === undefined) return false;
    if (target !== key) caret.put(target, isOn ? 0 : undefined);
    if (name === 'Backspace' || name === 'Delete') {
      type(target, { fromEnd: store.getState().caret!.fromEnd, removed: 1, text: '' });
    }
    return true;
  }

  return {
    queue,
    onKey,
    onFocus(key: number, selection: Selection) {
      hasFocus = true;
      if (store.getState().caret?.key === key) return;
      field.forget();
      caret.move(key, selection);
    },
    onBlur() {
      hasFocus = false;
      queue.landSoon();
    },
    onSelect(key: number, selection: Selection) {
      const now = store.getState().caret;
      if (now?.key !== key || field.isEcho(selection, now.fromEnd)) return;
      if (caret.move(key, selection)) field.forget();
    },
    onChange(key: number, reported: string) {
      const now = store.getState().caret;
      if (now?.key !== key) caret.move(key, { start: reported.length, end: reported.length });
      const spans = spansOf(key);
      const shown = textOfSpans(spans);
      const { fromEnd, removed, text } = field.readChange(shown, reported, now?.fromEnd ?? 0);
      if (removed === 0 && text === '') return;
      const end = shown.length - fromEnd;
      const change = widened(spans, { start: end - removed, end, text });
      type(key, { fromEnd: shown.length - change.end, removed: change.end - change.start, text });
      if (textOfSpans(spansOf(key)) === reported) return;
      field.replace(reported);
      caret.restore();
    },
    /** After Undo or Redo. */
    showHistory() {
      queue.drop();
      field.forget();
      last.moveCount = -1;
      const wasWriting = store.getState().caret !== null;
      store.setState({ typed: new Map(), blocks: file.blocks(), caret: null });
      caret.goTo(file.lastPlace(), wasWriting);
      if (!wasWriting) store.setState({ caret: null });
    },
  };
}
