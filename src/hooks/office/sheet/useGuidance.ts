import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Guidance } from '@/domain/sheet';
import { createTask } from '@/utils/task';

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
    let isLeft = false;
    void file
      .guidanceAt(
        placeOf(view, store.getState().sheet, choice.cell),
        createTask({ isCancelled: () => isLeft }),
      )
      // A list that cannot be read leaves the cell to be typed in.
      .catch(() => null)
      .then((found) => isLeft || setGuidance(found));
    return () => void (isLeft = true);
  }, [file, store, view, choice]);

  return view && isOneCell(view, choice) ? guidance : null;
}
