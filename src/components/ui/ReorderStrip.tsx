import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDragReport } from '@/hooks/useDragReport';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useReorder } from '@/hooks/useReorder';
import { SPACE } from '@/theme/metrics';
import type { Size } from '@/utils/fit';

interface ReorderStripProps<Item> {
  items: readonly Item[];
  itemSize: Size;
  /** Kept in view. */
  currentIndex: number;
  renderItem(item: Item, index: number): ReactElement;
  onMove(item: Item, toIndex: number): Promise<void>;
  /** A slow press picks its item up, and so never reaches the item's own button. */
  onSlowPress(index: number): void;
}

const GAP = SPACE.md;
const PADDING = SPACE.lg - GAP / 2;
const HOLD_MS = 250;
const { MOUSE } = PointerType;

/** A sideways list whose items are dragged into order. Where a drag could scroll, it takes a hold. */
export function ReorderStrip<Item extends { id: string }>(props: ReorderStripProps<Item>) {
  const { items, itemSize, currentIndex, renderItem, onMove, onSlowPress } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const [view, onLayout] = useLayoutSize();
  const viewLength = view?.width ?? 0;
  const pitch = itemSize.width + GAP;
  const isFocused = useIsFocused();
  const reportDrag = useDragReport();
  const touchedAt = useSharedValue(0);
  const { shownItems, dragged, finger, pickUp, drop, onScrolled } = useReorder({
    items,
    pitch,
    padding: PADDING,
    viewLength,
    onMove,
    onPutBack: onSlowPress,
    scrollTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }),
  });

  useEffect(() => {
    const offset = Math.max(0, PADDING + (currentIndex + 0.5) * pitch - viewLength / 2);
    if (isFocused && viewLength > 0) list.current?.scrollToOffset({ offset, animated: true });
  }, [currentIndex, pitch, viewLength, isFocused]);

  const dragging = () =>
    Gesture.Pan()
      .maxPointers(1)
      .onBegin(({ x }) => touchedAt.set(x))
      .onStart(({ x }) => {
        finger.set(x);
        scheduleOnRN(pickUp, touchedAt.get());
      })
      .onUpdate(({ x }) => {
        reportDrag(true);
        finger.set(x);
      })
      .onEnd((_, isFinished) => {
        reportDrag(false);
        scheduleOnRN(drop, finger.get(), isFinished);
      });
  const allFit = items.length * pitch + 2 * PADDING <= viewLength;
  const gesture = Gesture.Race(
    dragging().activateAfterLongPress(HOLD_MS),
    dragging()
      .activeOffsetX([-SPACE.sm, SPACE.sm])
      .onTouchesDown(({ pointerType }, state) => {
        'worklet';
        if (!allFit && pointerType !== MOUSE) state.fail();
      }),
  );

  const lifted = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get() - pitch / 2 }, { translateY: -6 }, { scale: 1.08 }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction={allFit ? 'none' : 'pan-x'}>
      <View collapsable={false} onLayout={onLayout} style={{ height: itemSize.height }}>
        <FlashList
          ref={list}
          horizontal
          data={shownItems}
          keyExtractor={(item) => item.id}
          maintainVisibleContentPosition={{ disabled: true }}
          scrollEnabled={!allFit}
          showsHorizontalScrollIndicator={false}
          onScroll={({ nativeEvent }) => onScrolled(nativeEvent.contentOffset.x)}
          onScrollBeginDrag={() => reportDrag(true)}
          onScrollEndDrag={() => reportDrag(false)}
          scrollEventThrottle={16}
          contentContainerStyle={styles.content}
          renderItem={({ item, index }) => (
            <View style={[styles.slot, item.id === dragged?.id && styles.vacated]}>
              {renderItem(item, index)}
            </View>
          )}
        />
        {dragged && (
          <Animated.View aria-hidden style={[styles.slot, styles.ghost, lifted]}>
            {renderItem(
              dragged,
              shownItems.findIndex(({ id }) => id === dragged.id),
            )}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PADDING },
  slot: { paddingHorizontal: GAP / 2 },
  vacated: { opacity: 0.25 },
  ghost: { position: 'absolute', pointerEvents: 'none' },
});
