import { useMemo, useState } from 'react';

import type { Scan, ScanFilter } from '@/domain/scan';
import { showError } from '@/store/notices';

import { useServices } from '../useServices';

/** A scan's pages with each tapped filter in place at once, before the database has it. */
export function useFilteredPages({ session, pages: stored }: Scan) {
  const { scans } = useServices();
  const [tapped, setTapped] = useState<Record<string, ScanFilter | undefined>>({});
  const pages = useMemo(
    () => stored.map((page) => ({ ...page, filter: tapped[page.id] ?? page.filter })),
    [stored, tapped],
  );

  function setFilter(filter: ScanFilter, target: { id: string } | 'all') {
    const changed = (target === 'all' ? stored : [target]).map(({ id }) => [id, filter]);
    setTapped((known) => ({ ...known, ...Object.fromEntries(changed) }));
    const saving =
      target === 'all'
        ? scans.setFilterForAll(session.id, filter)
        : scans.setFilter(target.id, filter);
    saving.catch((error) => {
      setTapped({});
      showError(error);
    });
  }

  return { pages, setFilter };
}
