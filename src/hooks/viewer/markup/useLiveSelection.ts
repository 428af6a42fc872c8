import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { isBoxed } from '@/domain/markGeometry';
import type { BoxedMark } from '@/domain/marks';
import { type Caret, rangeEnds } from '@/engine/pageText/ranges';

import type { Markup } from './createMarkup';
import { selectedMarkOf } from './desk';

/** What is selected, on the UI thread. A drag moves `liveMark` ahead of the stored mark. */
export function useLiveSelection({ store }: Markup) {
  const liveMark = useSharedValue<BoxedMark | null>(null);
  const liveEnds = useSharedValue<{ pageIndex: number; start: Caret; end: Caret } | null>(null);

  useEffect(
    () =>
      store.subscribe((state, before) => {
        const mark = selectedMarkOf(state);
        if (mark !== selectedMarkOf(before)) liveMark.set(mark && isBoxed(mark) ? mark : null);
        const { selection } = state;
        if (selection === before.selection) return;
        const ends = selection && rangeEnds(selection.text, selection.range);
        liveEnds.set(ends && { pageIndex: selection.pageIndex, ...ends });
      }),
    [store, liveMark, liveEnds],
  );

  return { liveMark, liveEnds };
}
