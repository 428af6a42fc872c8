import { useCallback, useState } from 'react';

import { useLiveQuery } from '../useLiveQuery';

// Several screens of rows, so that the next read starts well before they run out.
export const FIRST_PAGE_LENGTH = 40;

/** A live list, read only as far as it has been scrolled. A new `read` starts at the top again. */
export function usePaged<Answer extends { hasMore: boolean; items: unknown[] }>(
  read: (limit: number) => Promise<Answer>,
  firstLength = FIRST_PAGE_LENGTH,
) {
  const [reach, setReach] = useState({ read, limit: firstLength });
  const limit = reach.read === read ? reach.limit : firstLength;
  const answer = useLiveQuery(
    'library',
    useCallback(() => read(limit), [read, limit]),
  );
  const readUpTo = (length: number) => setReach({ read, limit: Math.max(length, firstLength) });
  return {
    answer,
    readUpTo,
    /** Each read starts at the top, so growing by half keeps the total work in step with the length. */
    readMore() {
      if (answer?.hasMore && answer.items.length === limit) readUpTo(Math.ceil(limit * 1.5));
    },
  };
}
