import type { Document } from '@/domain/document';
import { choose } from '@/store/notices';
import { setPreparing, useSharing } from '@/store/sharing';
import { createTask } from '@/utils/task';

import { useServices } from '../useServices';

/** Shares a document from a list. For one that has marks, it first asks which version to send. */
export function useShareDocument() {
  const { marks, sharing } = useServices();

  const chooseVersion = async ({ id, name }: Document) =>
    choose({
      title: `Share “${name}”`,
      message: (await marks.signatureWarning(id)) ?? 'Send it with your marks, or without them?',
      options: [
        { value: 'original', label: 'Original', look: 'plain' },
        { value: 'asSeen', label: 'With my marks', look: 'primary' },
      ],
    });

  return async function share(document: Document): Promise<void> {
    const version = document.hasMarks ? await chooseVersion(document) : 'asSeen';
    if (!version || useSharing.getState().preparing) return;
    const endPreparing = () => setPreparing(null);
    const task = createTask({
      isCancelled: () => useSharing.getState().isCancelled,
      onProgress: endPreparing,
    });
    setPreparing(document);
    await sharing.shareDocument(document.id, version, task).finally(endPreparing);
  };
}
