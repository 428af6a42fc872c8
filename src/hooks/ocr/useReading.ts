import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useLiveQuery } from '../useLiveQuery';
import { usePorts } from '../usePorts';
import { useServices } from '../useServices';

/** Where the reading of a document stands. A result that has been shown needs no card on Home. */
export function useReading(documentId: string) {
  const { ocr, jobs } = useServices();
  const { haptics } = usePorts();
  const isFocused = useIsFocused();
  const standing = useLiveQuery(
    'jobs',
    useCallback(() => ocr.standing(documentId), [ocr, documentId]),
  );

  const doneId = isFocused && standing?.card?.status === 'done' ? standing.card.id : null;
  useEffect(() => {
    if (doneId === null) return;
    haptics.success();
    // If this fails, the card only stays.
    jobs.dismiss(doneId).catch(() => {});
  }, [haptics, jobs, doneId]);

  return standing;
}
