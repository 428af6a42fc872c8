import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { showError } from '@/store/notices';

import { usePorts } from './usePorts';

interface ReorderOptions<Item> {
  items: readonly Item[];
  /** From one item's start to the next one's. */
  pitch: number;
  /** Before the first item. */
  padding: number;
  viewLength: number;
  scrollTo(offset: number): void;
  onMove(item: Item, toIndex: number): Promise<void>;
  /** For an item that was picked up and left in its place. */
  onPutBack?(index: number): void;
}

interface Drag<Item> {
  item: Item;
  toIndex: number;
  /** Set at the drop. The new order is shown until the list itself has caught up. */
  droppedOn?: readonly Item[];
}

const FOLLOW_MS = 32;
// Within this of either end the list scrolls, faster the nearer the finger.
const SCROLL_ZONE = 56;

/** The order of a list while one of its items is dragged. `finger` is measured along the view. */
export function useReorder<Item extends { id: string }>(options: ReorderOptions<Item>) {
  const { items, pitch, padding, viewLength, scrollTo, onMove, onPutBack } = options;
  const { haptics } = usePorts();
  const finger = useSharedValue(0);
  const scrolled = useRef(0);
  const held = useRef<Item | undefined>(undefined);
  const [drag, setDrag] = useState<Drag<Item> | null>(null);
  const dragged = drag && !drag.droppedOn ? drag.item : null;

  const indexAt = (at: number) => Math.floor((at + scrolled.current - padding) / pitch);
  const slotAt = (at: number) => Math.max(0, Math.min(items.length - 1, indexAt(at)));

  const follow = useEffectEvent(() => {
    const at = finger.get();
    const push = Math.min(0, at - SCROLL_ZONE) + Math.max(0, at - viewLength + SCROLL_ZONE);
    if (push !== 0) scrollTo(Math.max(0, scrolled.current + push / 2));
    if (drag && drag.toIndex !== slotAt(at)) setDrag({ ...drag, toIndex: slotAt(at) });
  });

  useEffect(() => {
    if (!dragged) return;
    const timer = setInterval(() => follow(), FOLLOW_MS);
    return () => clearInterval(timer);
  }, [dragged]);

  function pickUp(at: number) {
    const item = items[indexAt(at)];
    held.current = item;
    if (!item) return;
    haptics.tick();
    setDrag({ item, toIndex: indexAt(at) });
  }

  function drop(at: number, isFinished: boolean) {
    const item = held.current;
    const toIndex = slotAt(at);
    setDrag(null);
    if (!item || !isFinished) return;
    if (items[toIndex].id === item.id) return onPutBack?.(toIndex);
    haptics.tick();
    setDrag({ item, toIndex, droppedOn: items });
    onMove(item, toIndex).catch((error) => {
      setDrag(null);
      showError(error);
    });
  }

  const isShown = drag && (drag.droppedOn ?? items) === items;
  return {
    shownItems: isShown ? withMoved(items, drag.item.id, drag.toIndex) : items,
    dragged,
    finger,
    pickUp,
    drop,
    onScrolled: (offset: number) => void (scrolled.current = offset),
  };
}

function withMoved<Item extends { id: string }>(items: readonly Item[], id: string, to: number) {
  const others = items.filter((item) => item.id !== id);
  others.splice(to, 0, ...items.filter((item) => item.id === id));
  return others;
}
