import type { PageSize } from '@/domain/geometry';
import { isBoxed, keepOnPage, resizeMark } from '@/domain/markGeometry';
import type { BoxedMark, Mark, Stroke } from '@/domain/marks';
import { showToast } from '@/store/notices';
import { countOf } from '@/utils/wording';

import { type Desk, selectedMarkOf } from './desk';
import { type Pen, type PenKind, penSizeOn, usePens } from './pens';

/** The same distance from the nearer edges, so that initials stay in the corner of a page of any size. */
function copyTo(mark: BoxedMark, from: PageSize, to: PageSize, pageIndex: number): BoxedMark {
  const carried = (startPt: number, lengthPt: number, fromPt: number, toPt: number) =>
    startPt + lengthPt / 2 > fromPt / 2 ? startPt + toPt - fromPt : startPt;
  const { leftPt, topPt, widthPt, heightPt } = mark.box;
  const box = {
    ...mark.box,
    leftPt: carried(leftPt, widthPt, from.widthPt, to.widthPt),
    topPt: carried(topPt, heightPt, from.heightPt, to.heightPt),
  };
  return resizeMark({ ...mark, pageIndex, box: keepOnPage(box, to) }, 1, to);
}

const lookOf = (mark: BoxedMark) =>
  [
    mark.pageIndex,
    Math.round(mark.box.leftPt),
    Math.round(mark.box.topPt),
    mark.kind === 'text' ? mark.text : mark.picturePath,
  ].join();

export function createMarkEditing(desk: Desk) {
  const { documentId, pdf, services, store, land, latest, select } = desk;
  const { marks } = services;
  const change = <Kind extends Mark>(mark: Kind, alter: (stored: Kind) => Mark) =>
    land(() => marks.change(documentId, alter(latest(mark))));

  async function addCopies(mark: BoxedMark) {
    const pages = await pdf.measurePages();
    const present = new Set(store.getState().marks.filter(isBoxed).map(lookOf));
    const copies = pages
      .map((page, pageIndex) => copyTo(mark, pages[mark.pageIndex], page, pageIndex))
      .filter((copy) => !present.has(lookOf(copy)))
      .map((copy) => ({ ...copy, id: undefined }));
    return copies.length > 0 ? marks.addAll(documentId, copies) : [];
  }

  return {
    change,
    /** Stores where a drag has left a mark. */
    putDown: (dragged: BoxedMark) =>
      change(dragged, (stored) =>
        stored.kind === 'text' ? { ...dragged, color: stored.color } : dragged,
      ),
    remove(mark: Mark) {
      // At once, or the next tap would be spent on letting go of it.
      if (store.getState().selectedId === mark.id) select(null);
      return land(() => marks.remove(documentId, mark.id));
    },

    addStroke(pageIndex: number, stroke: Stroke) {
      const { color, sizePt } = usePens.getState().ink;
      const widthPt = penSizeOn(store.getState().pages[pageIndex], sizePt);
      return land(() =>
        marks.add(documentId, { kind: 'ink', pageIndex, color, widthPt, strokes: [stroke] }),
      );
    },

    async repeatOnEveryPage(mark: BoxedMark) {
      if (store.getState().selectedId !== mark.id) return;
      select(null);
      const added = await land(() => addCopies(latest(mark)));
      if (added?.length === 0) showToast({ text: 'It is on every page already' });
      else if (added) showToast({ text: `Added to ${countOf(added.length, 'more page')}` });
    },

    /** For the next marks of that kind, and for the selected one. */
    async setPen(kind: PenKind, wanted: Partial<Pen>) {
      usePens.setState((pens) => ({ [kind]: { ...pens[kind], ...wanted } }));
      const mark = selectedMarkOf(store.getState());
      if (!mark || mark.kind !== kind || !('color' in mark)) return;
      const page = store.getState().pages[mark.pageIndex];
      const sizePt = wanted.sizePt && penSizeOn(page, wanted.sizePt);
      await change(mark, (stored) => {
        if (sizePt && stored.kind === 'ink') return { ...stored, widthPt: sizePt };
        if (sizePt && stored.kind === 'text') {
          return resizeMark(stored, sizePt / stored.fontSizePt, page);
        }
        return { ...stored, color: wanted.color ?? stored.color };
      });
    },
  };
}
