import { useEffect } from 'react';

import { attempt } from '@/store/notices';

import { usePorts } from '../usePorts';
import { useServices } from '../useServices';
import { reportRejected } from '../imports/reportRejected';

/** Android may close the app behind the photo picker. What was picked becomes a new scan. */
export function useInterruptedPick() {
  const { gallery } = usePorts();
  const { scans, holdIncoming } = useServices();

  useEffect(() => {
    async function recover() {
      const files = await gallery.takeInterruptedPick();
      if (files.length === 0) return;
      const { session } = await scans.start();
      const { added, rejected } = await scans.addPhotos(session.id, files);
      reportRejected(rejected, added.length);
    }
    attempt(recover().finally(holdIncoming()));
  }, [gallery, scans, holdIncoming]);
}
