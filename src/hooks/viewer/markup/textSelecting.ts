import type { PagePoint } from '@/domain/marks';
import type { PageText, TextRange } from '@/domain/pageText';
import { caretNear, wordAt } from '@/engine/pageText/pointing';
import { rangeEnds, rangeText, wholeRange } from '@/engine/pageText/ranges';
import { showToast } from '@/store/notices';

import type { Desk, Touch } from './desk';
import { asTextPoint } from './highlighting';

export type SelectionEnd = keyof TextRange;

const NO_TEXT = 'No text found on this page';

export function createTextSelecting({ ports, store, texts }: Desk) {
  /** What a drag grows from: the other handle's place, or the word that was long-pressed. */
  let anchor: TextRange | null = null;
  let lastTurn = 0;

  /** Null when the user has taken another tool, or asked again, while a scanned page was being read. */
  async function textToSelect(pageIndex: number) {
    const [turn, { tool }] = [++lastTurn, store.getState()];
    const text = await texts.recogniseText(pageIndex);
    return turn === lastTurn && tool === store.getState().tool ? text : null;
  }

  function setRange(range: TextRange) {
    const { selection } = store.getState();
    if (!selection || !rangeEnds(selection.text, range)) return;
    if (range.start === selection.range.start && range.end === selection.range.end) return;
    store.setState({ selection: { ...selection, range } });
  }

  return {
    async selectWord({ pageIndex, point, reachPt }: Touch) {
      anchor = null;
      lastTurn++;
      const wordIn = (page: PageText) => wordAt(page, asTextPoint(point), reachPt);
      const known = await texts.readText(pageIndex);
      const text = wordIn(known) ? known : await textToSelect(pageIndex);
      if (!text) return;
      const range = (anchor = wordIn(text));
      store.setState({ selectedId: null, selection: range && { pageIndex, text, range } });
      if (range) ports.haptics.tick();
      else if (text.runs.length === 0) showToast({ text: NO_TEXT });
    },

    async selectPageText(pageIndex: number) {
      const text = await textToSelect(pageIndex);
      if (!text) return;
      if (text.runs.length === 0) return showToast({ text: NO_TEXT });
      store.setState({ selectedId: null, selection: { pageIndex, text, range: wholeRange(text) } });
    },

    takeHandle(end: SelectionEnd) {
      const fixed = store.getState().selection?.range[end === 'start' ? 'end' : 'start'];
      anchor = fixed === undefined ? null : { start: fixed, end: fixed };
    },

    /** By characters from a handle, and by words from a long press. */
    dragSelection(to: PagePoint) {
      const text = store.getState().selection?.text;
      if (!text || !anchor) return;
      const caret = caretNear(text, asTextPoint(to)) ?? anchor.start;
      const word = anchor.start < anchor.end && wordAt(text, asTextPoint(to), Infinity);
      const { start, end } = word || { start: caret, end: caret };
      setRange({ start: Math.min(anchor.start, start), end: Math.max(anchor.end, end) });
    },

    moveHandleByWord(end: SelectionEnd, direction: 1 | -1) {
      const { selection } = store.getState();
      if (!selection) return;
      const { text, range } = selection;
      const stops = Array.from(
        text.text.matchAll(/\S+/g),
        (word) => word.index + (end === 'end' ? word[0].length : 0),
      ).filter((stop) => Math.sign(stop - range[end]) === direction);
      const stop = stops.at(direction === 1 ? 0 : -1);
      if (stop !== undefined) setRange({ ...range, [end]: stop });
    },

    async copySelection() {
      const { selection } = store.getState();
      if (!selection) return;
      await ports.clipboard.copy(rangeText(selection.text, selection.range));
      store.setState({ selection: null });
      showToast({ text: 'Copied' });
    },
  };
}
