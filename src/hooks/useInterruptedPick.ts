import { router } from 'expo-router';
import { useEffect } from 'react';

import type { ResumedPick } from '@/services/picks';
import { endImport } from '@/store/importing';
import { ask, attempt } from '@/store/notices';

import { reportRejected } from './imports/reportRejected';
import { openDocument, openToolForm, pageEditorOf } from './navigation';
import { offerRetakeUndo } from './scan/offerRetakeUndo';
import { usePorts } from './usePorts';
import { useServices } from './useServices';

const NOTHING_ARRIVED = {
  title: 'No photo was added',
  message:
    'Deckle was closed while you were choosing. The rest of your work is safe. Choose again.',
};

function returnTo(place: ResumedPick['place']) {
  if (place.kind === 'tool') {
    // If the process has outlived its screens, their import is still waiting for the picker.
    endImport();
    openToolForm(place.form);
  } else if (place.kind === 'mark') openDocument(place.documentId);
  else if (place.scanId) router.navigate(pageEditorOf(place.scanId));
}

/** After Android has closed the app behind the photo picker, this goes on where the user was. */
export function useInterruptedPick() {
  const { gallery } = usePorts();
  const { picks, scans, holdIncoming } = useServices();

  useEffect(() => {
    async function resume() {
      const resumed = await picks.resume(gallery);
      if (!resumed) return;
      const { place, pickedCount, rejected } = resumed;
      if (pickedCount === 0) void ask(NOTHING_ARRIVED);
      else if (place.kind === 'retake') offerRetakeUndo(scans, place.pageId);
      reportRejected(rejected, pickedCount - rejected.length);
      returnTo(place);
    }
    attempt(resume().finally(holdIncoming()));
  }, [gallery, picks, scans, holdIncoming]);
}
