import type { Task } from '@/domain/task';
import { ask, showToast } from '@/store/notices';

import { useBusy } from '../useBusy';
import { usePorts } from '../usePorts';
import { useServices } from '../useServices';
import { useTaskOnScreen } from '../useTaskOnScreen';
import type { Markup } from './markup/createMarkup';

/** The ways in which a marked PDF is kept or sent. */
export function useSending({ documentId, pdf, store, refresh, whenLanded }: Markup) {
  const { marks, history, sharing } = useServices();
  const { haptics } = usePorts();
  const [isSending, whileSending] = useBusy();
  const newTask = useTaskOnScreen();

  const send = (confirmLabel: string, work: (task: Task) => Promise<unknown>) =>
    whileSending(async () => {
      await whenLanded();
      const isChanged = pdf.isSigned && store.getState().marks.length > 0;
      const message = isChanged && (await marks.signatureWarning(documentId));
      if (message && !(await ask({ title: 'A signed PDF', message, confirmLabel }))) return;
      await work(newTask());
    });

  return {
    isSending,
    share: () => send('Share', (task) => sharing.shareDocument(documentId, 'asSeen', task)),
    saveCopy: () =>
      send('Save copy', async (task) => {
        if (!(await marks.saveCopy(documentId, task))) return;
        await refresh();
        haptics.success();
        showToast({ text: 'Copy saved' });
      }),
    keepDraft: () =>
      whileSending(async () => {
        await whenLanded();
        const { isDirty, hasDraft } = store.getState();
        if (isDirty) await history.keepDraft(documentId).then(refresh);
        showToast({ text: isDirty || hasDraft ? 'Draft kept' : 'There are no new edits to keep' });
      }),
  };
}
