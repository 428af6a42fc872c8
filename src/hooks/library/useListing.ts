import { useCallback } from 'react';

import type { ListQuery } from '@/domain/listing';
import { useImporting } from '@/store/importing';

import { useServices } from '../useServices';
import { usePaged } from './usePaged';

export const keyOf = (query: ListQuery) => JSON.stringify(query);

/** An import's progress covers the list, and redrawing that for each file would slow the import. */
const importEnded = () =>
  new Promise<void>((resolve) => {
    const unsubscribe = useImporting.subscribe(check);
    function check() {
      if (useImporting.getState().progress) return;
      unsubscribe();
      resolve();
    }
    check();
  });

/** The last answer stays until the next arrives, so it carries the query that it answers. */
export function useListing(query: ListQuery, firstLength?: number) {
  const { library } = useServices();
  const key = keyOf(query);
  const read = useCallback(
    async (limit: number) => {
      await importEnded();
      const asked: ListQuery = JSON.parse(key);
      return { ...(await library.browse({ ...asked, limit })), key, query: asked };
    },
    [library, key],
  );
  const { answer: listing, ...paging } = usePaged(read, firstLength);
  return { listing, ...paging };
}

export type ShownListing = NonNullable<ReturnType<typeof useListing>['listing']>;
