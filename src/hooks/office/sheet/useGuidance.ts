import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Guidance } from '@/domain/sheet';
import { startWork } from '@/utils/startWork';

import type { SheetDesk } from './sheetDesk';
import { placeOf } from './sheetState';
import { isOneCell } from './wording';

/** For the chosen cell. The last one's stays until this one's is known, so that a list does not blink. */
export function useGuidance({ file, store }: SheetDesk): Guidance | null {
  const view = useStore(store, (state) => state.view);
  const choice = useStore(store, (state) => state.choice);
  const [guidance, setGuidance] = useState<Guidance | null>(null);

  useEffect(() => {
    if (!view) return;
    const place = placeOf(view, store.getState().sheet, choice.cell);
    // A list that cannot be read leaves the cell to be typed in.
    return startWork(
      (task) => file.guidanceAt(place, task),
      setGuidance,
      () => setGuidance(null),
    );
  }, [file, store, view, choice]);

  return view && isOneCell(view, choice) ? guidance : null;
}
