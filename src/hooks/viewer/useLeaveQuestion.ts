import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useStore } from 'zustand';

import { choose, showToast } from '@/store/notices';

import { useBusy } from '../useBusy';
import { useServices } from '../useServices';
import type { Markup } from './markup/createMarkup';

/** Asks about unsaved edits before the screen goes, whatever it is that takes it away. */
export function useLeaveQuestion({ documentId, store, whenLanded }: Markup) {
  const mayBeDirty = useStore(store, (state) => state.isDirty || state.landingCount > 0);
  const { history } = useServices();
  const navigation = useNavigation();
  const [, whileAsking] = useBusy();

  usePreventRemove(mayBeDirty, ({ data }) =>
    whileAsking(async () => {
      await whenLanded();
      if (!store.getState().isDirty) return navigation.dispatch(data.action);
      const answer = await choose({
        title: 'Keep your edits?',
        message: 'A draft stays in your library, and you can still undo each edit later.',
        options: [
          { value: 'discard', label: 'Discard', look: 'plain' },
          { value: 'keepDraft', label: 'Keep draft' },
        ],
      });
      if (!answer) return;
      await history[answer](documentId);
      navigation.dispatch(data.action);
      if (answer === 'keepDraft') showToast({ text: 'Draft kept' });
    }),
  );
}
