import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type AppError, toAppError } from '@/domain/errors';
import type { OfficeType } from '@/domain/office';
import { startWork } from '@/utils/startWork';

import { useServices } from '../useServices';
import { createEditing, type Editing } from './editing';

/** Opens an Office document with its draft, and puts it among the recents. */
export function useEditing<Type extends OfficeType>(id: string, type: Type) {
  const { office, history, library } = useServices();
  const [opened, setOpened] = useState<{ editing?: Editing<Type>; error?: AppError }>({});
  const { editing } = opened;

  useEffect(
    () =>
      startWork(
        async (task) => createEditing(history, id, await office.open(id, type, task)),
        (made) => {
          setOpened({ editing: made });
          void library.markOpened(id);
        },
        (error) => setOpened({ error: toAppError(error) }),
      ),
    [office, history, library, id, type],
  );

  // Android may kill the app at any time once it is out of sight.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') editing?.landQuietly();
    });
    return () => watch.remove();
  }, [editing]);

  return opened;
}
