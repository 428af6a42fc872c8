import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { toAppError } from '@/domain/errors';
import type { PickPurpose } from '@/domain/picks';
import type { Shutter } from '@/domain/ports/camera';
import type { IncomingFile } from '@/domain/ports/files';

import { goBack, pageEditorOf } from '../navigation';
import { useBusy } from '../useBusy';
import { usePorts } from '../usePorts';
import { useServices } from '../useServices';
import { reportRejected } from '../imports/reportRejected';
import { offerRetakeUndo } from './offerRetakeUndo';
import { useScan } from './useScan';

export interface CaptureTarget {
  /** The scan whose editor lies under the camera. */
  scanId?: string;
  retakePageId?: string;
}

export function useCapture({ scanId, retakePageId }: CaptureTarget) {
  const { scans, picks, holdIncoming } = useServices();
  const { gallery, haptics } = usePorts();
  const [sessionId, setSessionId] = useState(scanId ?? null);
  const [isBusy, whileBusy] = useBusy();
  const [intake, setIntake] = useState<{ done: number; total: number } | null>(null);
  const pages = useScan(sessionId)?.pages ?? [];

  // Photos go on being added after Back, but must not then steer another screen.
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  function finish(id = sessionId) {
    if (!isOpen.current) return;
    if (scanId || !id) goBack();
    else router.replace(pageEditorOf(id));
  }

  /** The scan that gained pages, if one did. */
  async function keep(files: IncomingFile[]) {
    if (files.length === 0) return null;
    if (retakePageId) {
      await scans.retake(retakePageId, files[0]);
      offerRetakeUndo(scans, retakePageId);
      return sessionId;
    }

    const id = sessionId ?? (await scans.start()).session.id;
    setSessionId(id);
    if (files.length > 1) setIntake({ done: 0, total: files.length });
    const { added, rejected } = await scans
      .addPhotos(id, files, (done, total) => {
        if (total > 1) setIntake({ done, total });
      })
      .finally(() => setIntake(null));
    reportRejected(rejected, added.length);
    return added.length > 0 ? id : null;
  }

  const run = (work: () => Promise<void>) => whileBusy(() => work().finally(holdIncoming()));

  const shoot = (shutter: Shutter) =>
    run(async () => {
      haptics.tick();
      const uri = await shutter.shoot().catch((error) => {
        throw toAppError(error, 'cameraFailed', 'Your other pages are safe. Try again.');
      });
      await keep([{ uri, name: 'The new photo' }]);
      if (retakePageId) finish();
    });

  const pickFromGallery = () =>
    run(async () => {
      const purpose: PickPurpose =
        scanId && retakePageId
          ? { kind: 'retake', scanId, pageId: retakePageId }
          : { kind: 'scan', scanId: sessionId };
      const id = await keep(await picks.pick(gallery, purpose, { multiple: !retakePageId }));
      if (id) finish(id);
    });

  return {
    pages,
    isBusy,
    intake,
    shoot,
    pickFromGallery,
    resume: setSessionId,
    finish,
  };
}
