import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { OfficeType } from '@/domain/office';
import { showToast } from '@/store/notices';

import { useBusy } from '../useBusy';
import { usePorts } from '../usePorts';
import { useServices } from '../useServices';
import { useTaskOnScreen } from '../useTaskOnScreen';
import type { Editing } from './editing';

/** The ways in which an edited Office document is kept or sent. */
export function useSaving<Type extends OfficeType>(editing: Editing<Type>) {
  const { documentId, whenLanded } = editing;
  const { sharing } = useServices();
  const { haptics } = usePorts();
  const [isBusy, whileBusy] = useBusy();
  const [doing, setDoing] = useState('');
  const newTask = useTaskOnScreen();

  function run(label: string, work: () => Promise<unknown>) {
    return whileBusy(async () => {
      setDoing(label);
      await whenLanded();
      await work();
    });
  }

  function confirm(text: string) {
    haptics.success();
    showToast({ text });
  }

  return {
    /** What is under way, for the header. */
    doing: isBusy ? doing : null,
    share: () => run('Preparing…', () => sharing.shareDocument(documentId, 'asSeen', newTask())),
    save: () =>
      run('Saving…', async () => {
        if (await editing.save()) confirm('Saved');
        else showToast({ text: 'There are no changes to save' });
      }),
    /** The editor goes on with the copy. */
    async saveAsCopy(name: string) {
      const copy = await editing.saveAsCopy(name);
      confirm(`Saved as “${copy.name}”`);
      router.setParams({ id: copy.id });
    },
    /** For a step that leaves the typing behind. */
    afterTyping: (go: () => void) =>
      run('Preparing…', async () => {
        Keyboard.dismiss();
        go();
      }),
  };
}
