import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useLiveQuery } from './useLiveQuery';
import { usePorts } from './usePorts';
import { useServices } from './useServices';

/** The card of the job that a screen started. It pulses when the job is done. */
export function useJobCard(jobId: string | null) {
  const { jobs } = useServices();
  const { haptics } = usePorts();
  const query = useCallback(
    async () => ({ jobId, card: jobId ? await jobs.getCard(jobId) : null }),
    [jobs, jobId],
  );
  const answer = useLiveQuery('jobs', query);
  const card = answer?.jobId === jobId ? answer.card : null;

  const isDone = card?.status === 'done';
  useEffect(() => {
    if (isDone) haptics.success();
  }, [haptics, isDone]);

  return { card, isLoading: jobId !== null && answer?.jobId !== jobId };
}

export function useJobProgress(jobId: string) {
  const { jobs, changes } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => changes.subscribe('progress', onChange),
    [changes],
  );
  return useSyncExternalStore(subscribe, () => jobs.progressOf(jobId));
}
