import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { attempt, carryToastOver, choose, hideToast, showToast } from '@/store/notices';

import { useBusy } from './useBusy';
import { useServices } from './useServices';

interface Edited {
  documentId: string;
  store: Pick<
    StoreApi<{ isDirty: boolean; landingCount: number }>,
    'getState' | 'getInitialState' | 'subscribe'
  >;
  refresh(): Promise<unknown>;
  whenLanded(): Promise<unknown>;
}

/** Asks about unsaved edits when the screen goes, whatever it is that takes it away. */
export function useLeaveQuestion(name: string, edited: Edited) {
  const { documentId, store, refresh, whenLanded } = edited;
  const { history } = useServices();
  const navigation = useNavigation();
  const mayBeDirty = useStore(store, (state) => state.isDirty || state.landingCount > 0);
  const [isAsking, whileAsking] = useBusy();

  /** False when the user backs out of the question. */
  async function settleEdits() {
    await whenLanded();
    if (!store.getState().isDirty) return true;
    const answer = await choose({
      title: 'Keep your edits?',
      message: `A draft of “${name}” stays in your library, and you can still undo each edit later.`,
      options: [
        { value: 'discard', label: 'Discard', look: 'plain' },
        { value: 'keepDraft', label: 'Keep draft' },
      ],
    });
    if (!answer) return false;
    await history[answer](documentId).then(refresh);
    if (answer === 'keepDraft') showToast({ text: 'Draft kept' });
    return true;
  }

  usePreventRemove(mayBeDirty, ({ data }) =>
    whileAsking(async () => {
      hideToast();
      if (!(await settleEdits())) return;
      carryToastOver();
      navigation.dispatch(data.action);
    }),
  );

  // A reset of the whole stack cannot be held back, so the question follows it.
  const askAfterwards = useEffectEvent(() => {
    if (!isAsking) attempt(settleEdits());
  });
  useEffect(() => () => askAfterwards(), []);
}
