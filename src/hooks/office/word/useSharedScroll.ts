import { createContext, use } from 'react';
import type Animated from 'react-native-reanimated';
import {
  makeMutable,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
} from 'react-native-reanimated';

import { memoize } from '@/utils/memoize';

// A block that only follows reports its scrolling too, and must not take the lead by that.
const LEAD_MS = 200;

export const createTableScrolls = () =>
  memoize((_tableKey: number) => makeMutable({ x: 0, leader: 0, at: 0 }));

export const TableScrollsContext = createContext<ReturnType<typeof createTableScrolls> | null>(
  null,
);

/** Makes the blocks of one wide table scroll sideways as one. */
export function useSharedScroll(tableKey: number, blockKey: number) {
  const scroll = use(TableScrollsContext)!(tableKey);
  const ref = useAnimatedRef<Animated.ScrollView>();

  const onScroll = useAnimatedScrollHandler({
    onBeginDrag({ contentOffset }) {
      scroll.set({ x: contentOffset.x, leader: blockKey, at: Date.now() });
    },
    onScroll({ contentOffset }) {
      const { leader, at } = scroll.get();
      if (leader !== blockKey && Date.now() - at < LEAD_MS) return;
      scroll.set({ x: contentOffset.x, leader: blockKey, at: Date.now() });
    },
  });

  useAnimatedReaction(
    () => scroll.get(),
    ({ x, leader }, before) => {
      if (before && leader !== blockKey) scrollTo(ref, x, 0, false);
    },
  );

  /** Call once the block has its width. `startX` is for a table that has not been scrolled yet. */
  function catchUp(startX: number) {
    const { x, leader } = scroll.get();
    ref.current?.scrollTo({ x: leader ? x : startX, animated: false });
  }

  return { ref, onScroll, catchUp };
}
