import { useCallback } from 'react';

import type { ListQuery } from '@/domain/listing';

import { useServices } from '../useServices';
import { usePaged } from './usePaged';

export const keyOf = (query: ListQuery) => JSON.stringify(query);

/** The last answer stays until the next arrives, so it carries the query that it answers. */
export function useListing(query: ListQuery, firstLength?: number) {
  const { library } = useServices();
  const key = keyOf(query);
  const read = useCallback(
    async (limit: number) => {
      const asked: ListQuery = JSON.parse(key);
      return { ...(await library.browse({ ...asked, limit })), key, query: asked };
    },
    [library, key],
  );
  const { answer: listing, ...paging } = usePaged(read, firstLength);
  return { listing, ...paging };
}

export type ShownListing = NonNullable<ReturnType<typeof useListing>['listing']>;
