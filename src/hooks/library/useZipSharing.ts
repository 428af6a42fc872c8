import { useEffect, useRef, useState } from 'react';

import type { Document, Folder } from '@/domain/document';
import { idsOf, isDocument } from '@/domain/listing';
import { createTask } from '@/utils/task';
import { datedName } from '@/utils/wording';

import { useBusy } from '../useBusy';
import { usePorts } from '../usePorts';
import { useServices } from '../useServices';

/** Shares documents and folders as one ZIP. Leaving cancels it. */
export function useZipSharing(items: (Document | Folder)[]) {
  const { sharing } = useServices();
  const { clock } = usePorts();
  const [isZipping, whileZipping] = useBusy();
  const [progress, setProgress] = useState(0);
  const hasLeft = useRef(false);
  useEffect(() => () => void (hasLeft.current = true), []);

  function share() {
    hasLeft.current = false;
    setProgress(0);
    return sharing.shareAsZip(
      items.length === 1 ? items[0].name : datedName('Documents', clock.now()),
      {
        documentIds: idsOf(items.filter(isDocument)),
        folderIds: idsOf(items.filter((item) => !isDocument(item))),
      },
      createTask({
        isCancelled: () => hasLeft.current,
        onProgress: (done, total) =>
          setProgress(Math.round((done / Math.max(total, 1)) * 100) / 100),
      }),
    );
  }

  return { isZipping, progress, shareAsZip: () => whileZipping(share) };
}
