import { useEffect, useRef } from 'react';

import { attempt, hideToast, showToast, useNotices } from '@/store/notices';

import { useServices } from '../useServices';

/** Pages that are deleted while Undo is on screen join it, and all return together. */
export function usePageDeletion() {
  const { scans } = useServices();
  const deletedIds = useRef<string[]>([]);
  useEffect(() => hideToast, []);

  async function restore(ids: string[]) {
    for (const id of ids) await scans.restorePage(id);
  }

  return async function deletePage(id: string, number: number) {
    await scans.deletePage(id);
    const ids = [...new Set([id, ...(useNotices.getState().toast ? deletedIds.current : [])])];
    deletedIds.current = ids;
    showToast({
      text: ids.length === 1 ? `Page ${number} deleted` : `${ids.length} pages deleted`,
      action: { label: 'Undo', run: () => attempt(restore(ids)) },
    });
  };
}
