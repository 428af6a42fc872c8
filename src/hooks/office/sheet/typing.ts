import { cellName } from '@/domain/cellNames';
import { toAppError } from '@/domain/errors';
import type { Clock } from '@/domain/ports/system';
import type { CellRange } from '@/domain/sheet';
import { ask } from '@/store/notices';
import { createTask } from '@/utils/task';
import { changeBetween } from '@/utils/textChange';

import type { Editing } from '../editing';
import {
  type Entry,
  entryOf,
  type Stretch,
  withFunction,
  withReference,
  withSign,
} from './formulaText';
import type { SheetEdits } from './sheetEdits';
import {
  areLinesMoving,
  cellBeside,
  type Choice,
  choiceOf,
  choiceOfRange,
  factsOf,
  placeOf,
  type SheetStore,
  type Typing,
} from './sheetState';

interface Surroundings {
  editing: Editing<'xlsx'>;
  store: SheetStore;
  edits: SheetEdits;
  clock: Clock;
  goTo(sheet: number, choice?: Choice): void;
}

/** What happens in the formula bar. Typed text is dropped only by Cancel. */
export function createTyping({ editing, store, edits, clock, goTo }: Surroundings) {
  const { file } = editing;

  const set = (typing: Typing | null) => store.setState({ typing });
  store.subscribe(({ typing, waiting }) =>
    editing.holdTyping(waiting.length > 0 || typing?.text !== typing?.original ? land : null),
  );

  function begin(selects: (original: string) => boolean = () => false): Typing | null {
    const { typing, view, sheet, choice, sent } = store.getState();
    if (typing || !view || areLinesMoving(store.getState())) return typing;
    const place = placeOf(view, sheet, choice.cell);
    const { typed, refusal } = factsOf(file, place);
    if (refusal) return null;
    const isSent = sent?.place.sheet === sheet && cellName(sent.place) === cellName(place);
    const original = isSent ? sent.text : typed;
    return {
      ...entryOf(original, selects(original)),
      place,
      below: cellBeside(view, choice.cell, 1, 0),
      original,
      cause: null,
      pointer: null,
      isCaretSet: true,
    };
  }

  function change(how: (typing: Typing) => Partial<Typing>) {
    const typing = begin();
    if (typing) set({ ...typing, ...how(typing) });
  }

  const rewrite = (how: (entry: Entry) => Entry, pointer: Choice | null = null) =>
    change((typing) => ({ ...how(typing), pointer, cause: null, isCaretSet: true }));

  function refuse(typing: Typing, error: unknown) {
    const { message: title, reason } = toAppError(error);
    const later = store.getState().typing;
    if (later && later !== typing && later.text !== later.original) {
      void ask({
        title,
        message: `“${typing.text}” was not put in ${cellName(typing.place)}. ${reason}`,
      });
      return;
    }
    goTo(typing.place.sheet, choiceOf(typing.place));
    set({ ...typing, cause: reason, isCaretSet: true });
  }

  /** Throws at once what cannot be understood, so that the next cell can be typed in without a wait. */
  function send(): Promise<void> {
    const { typing } = store.getState();
    if (!typing) return Promise.resolve();
    const fail = (error: unknown): never => {
      refuse(typing, error);
      throw error;
    };
    const thisYear = new Date(clock.now()).getFullYear();
    const read = () => file.readTyped(typing.place, typing.text, thisYear);
    const isChanged = typing.text !== typing.original;
    try {
      if (isChanged) read();
    } catch (error) {
      fail(error);
    }
    set(null);
    goTo(typing.place.sheet);
    if (!isChanged) return Promise.resolve();
    const sent = { place: typing.place, text: typing.text, view: store.getState().view };
    const unsend = () => store.getState().sent === sent && store.setState({ sent: null });
    store.setState({ sent });
    return edits.enter(read).then(
      (isMade) => void (isMade || unsend()),
      (error: unknown) => {
        unsend();
        fail(error);
      },
    );
  }

  async function land() {
    await send();
    await edits.whenDone();
  }

  /** False when the entry was refused. Its cause is then beside the field. */
  function finish(): boolean {
    void land().catch(() => {});
    return store.getState().typing === null;
  }

  function point(pointer: Choice) {
    const { sheet, typing } = store.getState();
    const otherSheet = sheet === typing?.place.sheet ? undefined : file.tabs[sheet].name;
    rewrite((entry) => withReference(entry, pointer.range, otherSheet), pointer);
  }

  function cancel() {
    const { typing } = store.getState();
    set(null);
    if (typing) goTo(typing.place.sheet);
  }

  return {
    cancel,
    finish,
    point,
    /** From the grid. A figure or a single word is selected, as it is more often replaced than mended. */
    start() {
      const typing = begin((original) => !/^=|\s/.test(original));
      if (typing) set({ ...typing, caret: { ...typing.caret }, isCaretSet: true });
    },
    /** From a tap on the field, which places the caret by itself. */
    focus() {
      if (!store.getState().typing) change(() => ({ isCaretSet: false }));
    },
    type: (text: string) =>
      change((typing) => {
        const { start, text: added } = changeBetween(typing.text, text);
        const caret = { start: start + added.length, end: start + added.length };
        return { text, caret, pointed: null, pointer: null, cause: null, isCaretSet: false };
      }),
    moveCaret(caret: Stretch) {
      const { typing } = store.getState();
      if (!typing || (caret.start === typing.caret.start && caret.end === typing.caret.end)) return;
      set({ ...typing, caret, isCaretSet: false });
    },
    replace: (text: string) => rewrite(() => entryOf(text)),
    pressSign: (sign: string) => rewrite((entry) => withSign(entry, sign)),
    /** A formula that is only the function is offered the numbers beside its cell. */
    async pressFunction(name: string, given?: CellRange) {
      rewrite((entry) => withFunction(entry, name));
      const { view, typing, sheet } = store.getState();
      if (typing?.text !== `=${name}()` || typing.place.sheet !== sheet) return;
      const range = given ?? (await view?.numbersBeside(typing.place, createTask()));
      if (range && store.getState().typing?.text === typing.text) point(choiceOfRange(range));
    },
    enter() {
      const typing = begin();
      if (!typing || !finish()) return;
      goTo(typing.place.sheet, choiceOf(typing.below));
      set(begin(() => true));
    },
    /** For Back, which must neither lose an entry nor be held up for good by a refused one. */
    async leave() {
      const cause = store.getState().typing?.cause;
      if (!cause) return void finish();
      const question = { title: 'Discard what you typed?', message: cause };
      if (await ask({ ...question, confirmLabel: 'Discard', isDestructive: true })) cancel();
    },
  };
}
