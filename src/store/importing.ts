import { create } from 'zustand';

interface ImportingState {
  /** From the tap on Import to the summary, the time in the picker included. */
  isBusy: boolean;
  isCancelled: boolean;
  /** `name` is the file that is on its way in. */
  progress: { name: string; doneCount: number; totalCount: number } | null;
}

const AT_REST: ImportingState = { isBusy: false, isCancelled: false, progress: null };

export const useImporting = create<ImportingState>(() => AT_REST);

export const cancelImport = () => useImporting.setState(({ isBusy }) => ({ isCancelled: isBusy }));

export const endImport = () => useImporting.setState(AT_REST);
