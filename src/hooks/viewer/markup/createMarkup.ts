import { isBoxed, markAt } from '@/domain/markGeometry';
import type { Mark } from '@/domain/marks';
import { rangeRects } from '@/engine/pageText/ranges';
import { hideToast, showError } from '@/store/notices';
import { noteTap } from '@/store/tapShield';

import { createDesk, type DeskOptions, NOTHING_SELECTED, selectedMarkOf, type Touch } from './desk';
import { createHighlighting } from './highlighting';
import { createMarkEditing } from './markEditing';
import type { Tool } from './pens';
import { createPlacing } from './placing';
import { createTextSelecting } from './textSelecting';
import { createTyping } from './typing';

export type Markup = ReturnType<typeof createMarkup>;

/** The marks that a tap selects. Under a tool, a tap on any other makes a new mark over it. */
const SELECTS: Record<Tool, (mark: Mark) => boolean> = {
  select: () => true,
  highlight: ({ kind }) => kind === 'highlight',
  ink: () => false,
  text: isBoxed,
  signature: isBoxed,
};

/** All that the tools do to one open PDF, apart from how it looks and how it is touched. */
export function createMarkup(options: DeskOptions) {
  const desk = createDesk(options);
  const { documentId, pdf, services, store, refresh, readText, land, select } = desk;
  const highlighting = createHighlighting(desk);
  const selecting = createTextSelecting(desk);
  const typing = createTyping(desk);
  const placing = createPlacing(desk);
  let measuring: Promise<void> | undefined;

  const markUnder = ({ pageIndex, point, reachPt }: Touch, isWanted: (mark: Mark) => boolean) =>
    markAt(
      store.getState().marks.filter((mark) => mark.pageIndex === pageIndex && isWanted(mark)),
      point,
      reachPt,
    );

  async function tap(touch: Touch) {
    const { tool, selection } = store.getState();
    const selected = selectedMarkOf(store.getState());
    const hit = markUnder(touch, SELECTS[tool]);
    hideToast();
    select(hit?.id ?? null);
    if (tool === 'text' && hit === selected && hit?.kind === 'text') typing.startTyping(hit);
    // A tap beside the selected mark only lets go of it.
    if (hit || selected?.pageIndex === touch.pageIndex) return;
    if (tool === 'select' && !selection) store.setState({ bareTap: touch });
    if (tool === 'text' || tool === 'signature') noteTap();
    if (tool === 'highlight') await highlighting.highlightWord(touch);
    if (tool === 'text') typing.startTyping(touch);
    if (tool === 'signature') await placing.signAt(touch);
  }

  async function hold(touch: Touch) {
    const hit = markUnder({ ...touch, reachPt: 0 }, isBoxed);
    hideToast();
    if (hit) select(hit.id);
    else await selecting.selectWord(touch);
  }

  function setTool(tool: Tool) {
    hideToast();
    store.setState({ tool, ...NOTHING_SELECTED });
  }

  return {
    documentId,
    pdf,
    store,
    refresh,
    texts: desk.texts,
    readText,
    select,
    whenLanded: desk.whenLanded,
    ...createMarkEditing(desk),
    ...highlighting,
    ...selecting,
    ...typing,
    ...placing,
    tap: (touch: Touch) => tap(touch).catch(showError),
    hold: (touch: Touch) => hold(touch).catch(showError),
    undo: () => land(() => services.history.undo(documentId)),
    redo: () => land(() => services.history.redo(documentId)),

    /** Once. If the reader has stopped, the pages say so, and the next call tries again. */
    measurePages: () =>
      (measuring ??= pdf.measurePages().then(
        (pages) => store.setState({ pages }),
        () => void (measuring = undefined),
      )),

    async chooseTool(tool: Tool | 'image') {
      setTool(tool === 'image' ? 'select' : tool);
      if (tool === 'image') await placing.placeImage();
      if (tool === 'signature' && (await services.signatures.list()).length === 0)
        placing.openPad();
    },

    async highlightSelection() {
      const { selection } = store.getState();
      if (!selection) return;
      await highlighting.highlight(
        selection.pageIndex,
        rangeRects(selection.text, selection.range),
      );
      select(null);
    },

    /** A colour chosen for the next mark must not change one that has been scrolled away. */
    letGoUnlessOn(shownPages: number[]) {
      const selected = selectedMarkOf(store.getState());
      if (selected && !shownPages.includes(selected.pageIndex)) select(null);
    },

    /** For a screen reader, which cannot aim a tap. */
    selectNextMark() {
      const { marks, currentPageIndex, selectedId } = store.getState();
      const onPage = marks.filter(({ pageIndex }) => pageIndex === currentPageIndex);
      select(onPage[onPage.findIndex(({ id }) => id === selectedId) + 1]?.id ?? null);
    },
  };
}
