import { createStore } from 'zustand/vanilla';

import type { OpenPdf } from '@/domain/openPdf';
import type { TextRange } from '@/domain/pageText';
import { createPdfSearch, type ScannedPages } from '@/engine/pageText/pdfSearch';
import { createTask } from '@/utils/task';

export interface PageMatches {
  pageIndex: number;
  ranges: TextRange[];
}

export interface FindingState {
  isOpen: boolean;
  /** What the field starts with. */
  firstQuery: string;
  stage: 'idle' | 'searching' | 'done';
  /** In the order of the pages. */
  found: PageMatches[];
  current: (PageMatches & { index: number }) | null;
}

export type Finding = ReturnType<typeof createFinding>;

const NOTHING_FOUND = { found: [], current: null };
// How often the count is redrawn while a long document is read.
const COUNT_EVERY_MS = 150;

const countIn = (pages: PageMatches[]) => pages.reduce((sum, { ranges }) => sum + ranges.length, 0);

/** The current match's number in the whole document, and how many there are. */
export function countMatches({ found, current }: FindingState) {
  const before = found.filter(({ pageIndex }) => current && pageIndex < current.pageIndex);
  return { number: current ? countIn(before) + current.index + 1 : 0, total: countIn(found) };
}

/** A search that starts on the page being read, and shows its first match while it carries on. */
export function createFinding(
  pdf: Pick<OpenPdf, 'pages' | 'readPlainTexts'>,
  scans?: ScannedPages,
) {
  const store = createStore<FindingState>(() => ({
    isOpen: false,
    firstQuery: '',
    stage: 'idle',
    ...NOTHING_FOUND,
  }));
  const searchPdf = createPdfSearch(pdf, scans);
  let lastSearch = 0;
  /** Null from a step until the pages have come to rest again. */
  let shownPages: number[] | null = null;

  return {
    store,
    open: (firstQuery = '') => store.setState({ isOpen: true, firstQuery }),
    close() {
      lastSearch++;
      store.setState({ isOpen: false, stage: 'idle', ...NOTHING_FOUND });
    },

    async search(query: string, fromPageIndex: number) {
      const turn = ++lastSearch;
      shownPages = null;
      const isCancelled = () => turn !== lastSearch;
      store.setState({ stage: query.trim() ? 'searching' : 'idle', ...NOTHING_FOUND });
      if (!query.trim()) return;

      const met = new Map<number, PageMatches>();
      let shownAt = -Infinity;
      let nextShowing: ReturnType<typeof setTimeout> | undefined;
      function show(stage: FindingState['stage']) {
        clearTimeout(nextShowing);
        nextShowing = undefined;
        if (isCancelled()) return;
        shownAt = Date.now();
        const found = [...met.values()].sort((a, b) => a.pageIndex - b.pageIndex);
        const { current } = store.getState();
        const page = current ? met.get(current.pageIndex) : met.values().next().value;
        const isSame = !page || page.ranges === current?.ranges;
        store.setState({
          stage,
          found,
          current: isSame ? current : { ...page, index: current?.index ?? 0 },
        });
      }
      function onMatches(pageIndex: number, ranges: TextRange[]) {
        // A page is told of again once its picture is read, mostly with nothing new.
        if (met.get(pageIndex)?.ranges.length === ranges.length) return;
        met.set(pageIndex, { pageIndex, ranges });
        if (Date.now() - shownAt >= COUNT_EVERY_MS) show('searching');
        // The next page may be a scan, which takes seconds.
        else nextShowing ??= setTimeout(show, COUNT_EVERY_MS, 'searching');
      }

      try {
        await searchPdf(query, fromPageIndex, onMatches, createTask({ isCancelled }));
        show('done');
      } catch (error) {
        show('idle');
        throw error;
      }
    },

    lookAt: (pageIndexes: number[]) => void (shownPages = pageIndexes),

    /** Goes round at either end. After scrolling away, it goes on from the page being read. */
    step(direction: 1 | -1, readPageIndex: number) {
      const { found, current } = store.getState();
      if (!current) return;
      const isAway = shownPages !== null && !shownPages.includes(current.pageIndex);
      shownPages = null;
      const index = current.index + direction;
      if (!isAway && current.ranges[index])
        return store.setState({ current: { ...current, index } });
      const from = isAway ? readPageIndex : current.pageIndex + direction;
      const inTurn = direction === 1 ? found : [...found].reverse();
      const next = inTurn.find(({ pageIndex }) => (pageIndex - from) * direction >= 0) ?? inTurn[0];
      store.setState({ current: { ...next, index: direction === 1 ? 0 : next.ranges.length - 1 } });
    },
  };
}
