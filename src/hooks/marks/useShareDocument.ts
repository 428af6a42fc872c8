import type { Document } from '@/domain/document';
import { choose, hideToast, showToast } from '@/store/notices';

import { useServices } from '../useServices';

/** Shares a document from a list. For one that has marks, it first asks which version to send. */
export function useShareDocument() {
  const { marks, sharing } = useServices();

  return async function share({ id, name, hasMarks }: Document): Promise<void> {
    if (!hasMarks) return sharing.shareDocument(id);
    const version = await choose({
      title: `Share “${name}”`,
      message: (await marks.signatureWarning(id)) ?? 'Send it with your marks, or without them?',
      options: [
        { value: 'original', label: 'Original', look: 'plain' },
        { value: 'asSeen', label: 'With my marks', look: 'primary' },
      ],
    });
    if (!version) return;
    if (version === 'asSeen') showToast({ text: 'Adding your marks…' });
    await sharing.shareDocument(id, version).finally(hideToast);
  };
}
