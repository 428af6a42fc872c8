import { useRef } from 'react';

import { attempt, isToastShown, showToast, type Toast } from '@/store/notices';

import { useServices } from '../useServices';

/** Pages that are deleted while Undo is on screen join it, and all return together. */
export function usePageDeletion() {
  const { scans } = useServices();
  const last = useRef<{ toast: Toast; ids: string[] }>(null);

  async function restore(ids: string[]) {
    for (const id of ids) await scans.restorePage(id);
  }

  return async function deletePage(id: string, number: number) {
    await scans.deletePage(id);
    const earlier = last.current && isToastShown(last.current.toast) ? last.current.ids : [];
    const ids = [...new Set([id, ...earlier])];
    const toast = {
      text: ids.length === 1 ? `Page ${number} deleted` : `${ids.length} pages deleted`,
      action: { label: 'Undo', run: () => attempt(restore(ids)) },
    };
    last.current = { toast, ids };
    showToast(toast);
  };
}
