import { useState } from 'react';

import { everyPage, readRanges, togglePage, writeRanges } from '@/domain/pageRanges';

/** Pages chosen by typing ranges, by tapping them, or all one by one. */
export function usePageChoice(pageCount: number) {
  const [isEveryPage, setIsEveryPage] = useState(false);
  const [typed, setTyped] = useState<string | null>(null);
  // Counts the times that a tap has rewritten the field.
  const [rewrites, setRewrites] = useState(0);
  const { ranges, problem } = isEveryPage
    ? { ranges: everyPage(pageCount), problem: null }
    : readRanges(typed ?? '', pageCount);

  return {
    isEveryPage,
    text: typed ?? '',
    rewrites,
    ranges,
    /** An untouched field is not yet a mistake. */
    problem: typed === null ? null : problem,
    setIsEveryPage,
    setText: setTyped,
    toggle(page: number) {
      setTyped(writeRanges(togglePage(ranges ?? [], page)));
      setIsEveryPage(false);
      setRewrites(rewrites + 1);
    },
  };
}
