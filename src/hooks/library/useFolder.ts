import { useCallback, useState } from 'react';

import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

const PAGE_LENGTH = 40;

/** From the top of the library down to the folder itself. */
export function useTrail(folderId: string | null) {
  const { library } = useServices();
  const query = useCallback(() => library.breadcrumb(folderId), [library, folderId]);
  return useLiveQuery('library', query) ?? [];
}

export function useSubfolders(folderId: string | null) {
  const { library } = useServices();
  const query = useCallback(() => library.listFolders(folderId), [library, folderId]);
  return useLiveQuery('library', query);
}

/** A folder's documents, read as far as the list has been scrolled. */
export function useDocumentsIn(folderId: string | null) {
  const { library } = useServices();
  const [limit, setLimit] = useState(PAGE_LENGTH);
  const query = useCallback(
    () => library.listDocuments({ folderId, limit }),
    [library, folderId, limit],
  );
  const documents = useLiveQuery('library', query);
  const hasMore = documents?.length === limit;
  return { documents, hasMore, readMore: () => hasMore && setLimit(limit + PAGE_LENGTH) };
}
