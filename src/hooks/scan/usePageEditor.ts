import { useEffect, useState } from 'react';

import type { Scan, ScanFilter, ScanPage } from '@/domain/scan';
import { attempt } from '@/store/notices';

import { useServices } from '../useServices';
import { useFilteredPages } from './useFilteredPages';
import { usePageDeletion } from './usePageDeletion';

/** Follows its page through a reorder, moves to a page that arrives, and stays put after a delete. */
function useCurrentPage(pages: ScanPage[]) {
  const [known, setKnown] = useState({ pages, index: 0 });
  let { index } = known;
  if (known.pages !== pages) {
    const knownIds = new Set(known.pages.map(({ id }) => id));
    const places = [
      pages.findIndex(({ id }) => !knownIds.has(id)),
      pages.findIndex(({ id }) => id === known.pages[known.index]?.id),
      Math.min(known.index, pages.length - 1),
    ];
    index = places.find((place) => place >= 0) ?? 0;
    setKnown({ pages, index });
  }
  return [index, (to: number) => setKnown({ pages, index: to })] as const;
}

export function usePageEditor(scan: Scan) {
  const { scans } = useServices();
  const { pages, setFilter } = useFilteredPages(scan);
  const deletePage = usePageDeletion();
  const [index, setIndex] = useCurrentPage(pages);
  const page = pages.at(index);
  // The switch is on only for the page where it was turned on.
  const [applyAllOn, setApplyAllOn] = useState<string | null>(null);
  const pageId = page?.id;
  if (applyAllOn && applyAllOn !== pageId) setApplyAllOn(null);

  useEffect(() => {
    if (pageId) scans.darkroom.focus(pageId);
  }, [scans, pageId]);

  return {
    pages,
    page,
    index,
    isApplyAll: applyAllOn !== null,
    select(to: number) {
      if (to < 0 || to >= pages.length) return;
      setApplyAllOn(null);
      setIndex(to);
    },
    setApplyAll({ id, filter }: ScanPage, isOn: boolean) {
      setApplyAllOn(isOn ? id : null);
      if (isOn) setFilter(filter, 'all');
    },
    setFilter: ({ id }: ScanPage, filter: ScanFilter) =>
      setFilter(filter, applyAllOn ? 'all' : { id }),
    rotate: ({ id }: ScanPage) => attempt(scans.rotate(id)),
    move({ id }: ScanPage, toIndex: number) {
      // At once, or the next tap could be meant for one page and reach another.
      setIndex(pages.findIndex((other) => other.id === id));
      return scans.movePage(id, toIndex);
    },
    remove: ({ id }: ScanPage) => attempt(deletePage(id, index + 1)),
  };
}
