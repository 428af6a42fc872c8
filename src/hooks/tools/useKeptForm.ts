import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { ToolFormValues } from '@/domain/tools';

import { useServices } from '../useServices';

/** Keeps a form through a kill, until the user leaves it or `isSpent` says that its job has it. */
export function useKeptForm({ route, documentIds, name }: ToolFormValues, isSpent: boolean) {
  const { toolForms } = useServices();
  const navigation = useNavigation();
  const isKept = useRef(false);

  useEffect(() => {
    const wasKept = isKept.current;
    isKept.current = !isSpent && documentIds.length > 0;
    if (isKept.current) void toolForms.keep({ route, documentIds, name });
    else if (wasKept) void toolForms.forget(route);
  }, [toolForms, route, documentIds, name, isSpent]);

  useEffect(() => {
    // Android also takes the screen away when it needs the memory, and the form must outlast that.
    let isLeft = false;
    const stopListening = navigation.addListener('beforeRemove', () => (isLeft = true));
    return () => {
      stopListening();
      if (isLeft && isKept.current) void toolForms.forget(route);
    };
  }, [toolForms, navigation, route]);
}
