import type { Services } from '@/services/openServices';
import { attempt, carryToastOver, showToast } from '@/store/notices';

/** Call on the way to the page editor. */
export function offerRetakeUndo(scans: Services['scans'], pageId: string) {
  const action = { label: 'Undo', run: () => attempt(scans.undoRetake(pageId)) };
  showToast({ text: 'Page retaken', action });
  carryToastOver();
}
