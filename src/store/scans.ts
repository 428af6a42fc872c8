import { create } from 'zustand';

import type { Scan } from '@/domain/scan';
import type { Services } from '@/services/openServices';

import { follow } from './follow';

interface ScansState {
  /** Newest first. */
  unfinished: Scan[];
  /** Moves each time that a page gains or loses a picture. */
  picturesRevision: number;
}

export const useScans = create<ScansState>(() => ({ unfinished: [], picturesRevision: 0 }));

export function followScans({ changes, scans }: Services) {
  follow(changes, 'scans', scans.listUnfinished, (unfinished) => useScans.setState({ unfinished }));
  changes.subscribe('previews', () =>
    useScans.setState(({ picturesRevision }) => ({ picturesRevision: picturesRevision + 1 })),
  );
}
