import { useCallback, useEffect } from 'react';

import type { Scan, ScanOutput, ScanPage } from '@/domain/scan';
import { useScans } from '@/store/scans';

import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

/** A scan, kept from being erased while it is on screen. Null when there is none. */
export function useScan(sessionId: string | null) {
  const { scans } = useServices();
  useEffect(() => (sessionId ? scans.hold(sessionId) : undefined), [scans, sessionId]);
  const query = useCallback(
    async () => (sessionId ? scans.get(sessionId) : null),
    [scans, sessionId],
  );
  return useLiveQuery('scans', query);
}

/** The pictures of a page that are ready so far. */
export function usePagePictures(page: ScanPage) {
  const { scans } = useServices();
  useScans((state) => state.picturesRevision);
  return scans.darkroom.picturesOf(page);
}

/** The export's size in bytes: a guess that turns exact as pages are prepared. */
export function useSizeEstimate(scan: Scan) {
  const { scans } = useServices();
  useScans((state) => state.picturesRevision);
  return (output: ScanOutput) => scans.darkroom.estimateBytes(scan, output);
}
