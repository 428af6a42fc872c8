import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { StorageUse } from '@/services/library/storageUse';
import { follow } from '@/store/follow';

import { useServices } from '../useServices';

/** It reads every row, so it is measured only while its screen is in view. */
export function useStorageUse() {
  const { changes, library } = useServices();
  const isFocused = useIsFocused();
  const [use, setUse] = useState<StorageUse>();
  useEffect(
    () => (isFocused ? follow(changes, 'library', library.storageUse, setUse) : undefined),
    [changes, library, isFocused],
  );
  return use;
}
