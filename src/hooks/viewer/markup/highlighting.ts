import type { PageRegion } from '@/domain/openPdf';
import { keepOnPage } from '@/domain/markGeometry';
import type { HighlightMark, Mark, PagePoint } from '@/domain/marks';
import type { TextPoint } from '@/domain/pageText';
import { draggedRange, wordAt } from '@/engine/pageText/pointing';
import { rangeRects } from '@/engine/pageText/ranges';

import { regionBetween } from '../placedPage';
import type { Desk, Spot, Touch } from './desk';
import { penSizeOn, usePens } from './pens';

// A level stroke over a scan marks one line of print.
const LINE_HEIGHT_PT = 14;
const NO_TEXT = { text: '', runs: [] };

export const asTextPoint = ([xPt, yPt]: PagePoint): TextPoint => ({ xPt, yPt });

const covers = (outer: PageRegion, inner: PageRegion) =>
  outer.leftPt - 1 <= inner.leftPt &&
  outer.topPt - 1 <= inner.topPt &&
  outer.leftPt + outer.widthPt + 1 >= inner.leftPt + inner.widthPt &&
  outer.topPt + outer.heightPt + 1 >= inner.topPt + inner.heightPt;

const coverAll = (outers: PageRegion[], inners: PageRegion[]) =>
  inners.every((inner) => outers.some((outer) => covers(outer, inner)));

const highlightsOver = (marks: Mark[], pageIndex: number, rects: PageRegion[]) =>
  marks.filter(
    (mark): mark is HighlightMark =>
      mark.kind === 'highlight' && mark.pageIndex === pageIndex && coverAll(mark.rects, rects),
  );

export const isHighlighted = (marks: Mark[], pageIndex: number, rects: PageRegion[]) =>
  highlightsOver(marks, pageIndex, rects).length > 0;

function atLeast(region: PageRegion, sidePt: number): PageRegion {
  const [widthPt, heightPt] = [Math.max(region.widthPt, sidePt), Math.max(region.heightPt, sidePt)];
  const leftPt = region.leftPt - (widthPt - region.widthPt) / 2;
  return { leftPt, topPt: region.topPt - (heightPt - region.heightPt) / 2, widthPt, heightPt };
}

export function createHighlighting({ documentId, services, store, land, readText }: Desk) {
  let lastSweep = 0;

  /** The same words are never marked twice: a new colour replaces the old one, and does not mix. */
  function highlight(pageIndex: number, rects: PageRegion[]) {
    const { color } = usePens.getState().highlight;
    return land(async () => {
      const earlier = highlightsOver(store.getState().marks, pageIndex, rects);
      if (rects.length === 0 || earlier.some((mark) => mark.color === color)) return;
      const same = earlier.find((mark) => coverAll(rects, mark.rects));
      if (same) await services.marks.change(documentId, { ...same, color });
      else await services.marks.add(documentId, { kind: 'highlight', pageIndex, color, rects });
    });
  }

  async function sweptRects({ pageIndex, point }: Spot, to: PagePoint) {
    const text = await readText(pageIndex).catch(() => NO_TEXT);
    const range = draggedRange(text, asTextPoint(point), asTextPoint(to));
    if (range) return rangeRects(text, range);
    const page = store.getState().pages[pageIndex];
    return [keepOnPage(atLeast(regionBetween(point, to), penSizeOn(page, LINE_HEIGHT_PT)), page)];
  }

  return {
    highlight,

    async highlightWord({ pageIndex, point, reachPt }: Touch) {
      const text = await readText(pageIndex).catch(() => NO_TEXT);
      const word = wordAt(text, asTextPoint(point), reachPt);
      if (word) await highlight(pageIndex, rangeRects(text, word));
    },

    /** Shows what a stroke takes: whole words, or an area where it meets none. */
    async sweep(from: Spot, to: PagePoint, isLifted: boolean) {
      const turn = ++lastSweep;
      const sweep = { pageIndex: from.pageIndex, rects: await sweptRects(from, to) };
      if (turn === lastSweep) store.setState({ sweep, selectedId: null });
      if (!isLifted) return;
      await highlight(sweep.pageIndex, sweep.rects);
      if (turn === lastSweep) store.setState({ sweep: null });
    },

    dropSweep() {
      lastSweep++;
      store.setState({ sweep: null });
    },
  };
}
