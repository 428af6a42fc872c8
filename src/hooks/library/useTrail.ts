import { useCallback } from 'react';

import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

/** Empty for a deleted folder, as what is saved there goes to the top of the library. */
export function useTrail(folderId: string | null) {
  const { library } = useServices();
  const query = useCallback(() => library.breadcrumb(folderId), [library, folderId]);
  const trail = useLiveQuery('library', query);
  return trail?.at(-1)?.deletedAt === null ? trail : [];
}
