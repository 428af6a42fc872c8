import { useEffect, useRef } from 'react';

import { createTask } from '@/utils/task';

/** Makes tasks that end with the screen, so that none brings up a system sheet over the next one. */
export function useTaskOnScreen() {
  const isLeft = useRef(false);
  useEffect(() => {
    isLeft.current = false;
    return () => void (isLeft.current = true);
  }, []);
  return () => createTask({ isCancelled: () => isLeft.current });
}
