import { resizeMark } from '@/domain/markGeometry';
import type { TextMark } from '@/domain/marks';

import type { Desk, Spot } from './desk';
import { penSizeOn, usePens } from './pens';

// Shares of the page's width. Text begun near the right edge moves left rather than wrap at each word.
const RIGHT_MARGIN = 0.03;
const NARROWEST_COLUMN = 0.4;
// In font sizes, from the top of a line to the middle of its letters, which go where the tap was.
const MIDDLE_OF_LINE = 0.75;

export function createTyping({ documentId, services: { marks }, store, land, latest }: Desk) {
  function blankAt({ pageIndex, point }: Spot): TextMark {
    const { color, sizePt } = usePens.getState().text;
    const fontSizePt = penSizeOn(store.getState().pages[pageIndex], sizePt);
    const topPt = point[1] - fontSizePt * MIDDLE_OF_LINE;
    const box = { leftPt: point[0], topPt, widthPt: 0, heightPt: 0 };
    return { id: '', kind: 'text', pageIndex, color, fontSizePt, box, text: '' };
  }

  async function write(target: Spot | TextMark, text: string) {
    const old = 'kind' in target ? latest(target) : blankAt(target);
    const page = store.getState().pages[old.pageIndex];
    const roomPt = page.widthPt * (1 - RIGHT_MARGIN) - old.box.leftPt;
    const { widthPt, heightPt } = await marks.layOutText({
      text,
      fontSizePt: old.fontSizePt,
      widthPt: Math.max(roomPt, old.box.widthPt, page.widthPt * NARROWEST_COLUMN),
    });
    // Text that is taller than the page shrinks, so that none of it is cut off.
    const mark = resizeMark({ ...old, text, box: { ...old.box, widthPt, heightPt } }, 1, page);
    if (!('kind' in target)) return marks.add(documentId, { ...mark, id: undefined });
    await marks.change(documentId, mark);
    return mark;
  }

  return {
    startTyping: (typing: Spot | TextMark) => store.setState({ typing }),
    stopTyping: () => store.setState({ typing: null }),
    /** If it cannot be stored, the dialog stays open with the text in it. */
    async finishTyping(text: string) {
      const { typing } = store.getState();
      const mark = typing && (await land(() => write(typing, text)));
      if (mark) store.setState({ typing: null, selectedId: mark.id });
    },
  };
}
