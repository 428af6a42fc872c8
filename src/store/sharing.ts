import { create } from 'zustand';

import type { Document } from '@/domain/document';

interface SharingState {
  /** The document whose copy is being written for the share sheet. */
  preparing: Document | null;
  isCancelled: boolean;
}

export const useSharing = create<SharingState>(() => ({ preparing: null, isCancelled: false }));

export const setPreparing = (preparing: Document | null) =>
  useSharing.setState({ preparing, isCancelled: false });

export const cancelPreparing = () => useSharing.setState({ isCancelled: true });
