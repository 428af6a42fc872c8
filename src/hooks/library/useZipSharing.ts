import { useEffect, useRef, useState } from 'react';

import type { Document, Folder } from '@/domain/document';
import { idsOf, isDocument } from '@/domain/listing';
import { ask } from '@/store/notices';
import { createTask } from '@/utils/task';
import { datedName } from '@/utils/wording';

import { useBusy } from '../useBusy';
import { usePorts } from '../usePorts';
import { useServices } from '../useServices';

const confirmLosingSignatures = (names: string[]) =>
  ask({
    title: 'Digitally signed',
    message: 'In the ZIP these have your marks, and their signatures are no longer valid.',
    items: names.map((name) => ({ name, detail: 'PDF' })),
    confirmLabel: 'Share',
  });

/** Shares documents and folders as one ZIP. Leaving cancels it. */
export function useZipSharing(items: (Document | Folder)[]) {
  const { sharing } = useServices();
  const { clock } = usePorts();
  const [isZipping, whileZipping] = useBusy();
  const [progress, setProgress] = useState(0);
  const hasLeft = useRef(false);
  useEffect(() => () => void (hasLeft.current = true), []);

  async function share() {
    hasLeft.current = false;
    setProgress(0);
    const selection = {
      documentIds: idsOf(items.filter(isDocument)),
      folderIds: idsOf(items.filter((item) => !isDocument(item))),
    };
    const task = createTask({
      isCancelled: () => hasLeft.current,
      onProgress: (done, total) => setProgress(Math.round((done / Math.max(total, 1)) * 100) / 100),
    });
    const signedNames = await sharing.losingSignatures(selection, task);
    if (signedNames.length > 0 && !(await confirmLosingSignatures(signedNames))) return;
    const name = items.length === 1 ? items[0].name : datedName('Documents', clock.now());
    await sharing.shareAsZip(name, selection, task);
  }

  return { isZipping, progress, shareAsZip: () => whileZipping(share) };
}
