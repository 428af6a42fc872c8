import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ask } from '@/store/notices';

import { useBusy } from '../useBusy';

/** Asks before a form is left with work in it. The result says whether there is any. */
export function useLeaveGuard(isFormShown: boolean) {
  const navigation = useNavigation();
  const [hasWork, setHasWork] = useState(false);
  const [, whileAsking] = useBusy();

  usePreventRemove(isFormShown && hasWork, ({ data }) =>
    whileAsking(async () => {
      const isSure = await ask({
        title: 'Leave without saving?',
        message: 'What you set here will be lost. Your files stay in the library.',
        confirmLabel: 'Leave',
      });
      if (isSure) navigation.dispatch(data.action);
    }),
  );

  return setHasWork;
}
