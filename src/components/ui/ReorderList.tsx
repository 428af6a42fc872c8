import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useReorder } from '@/hooks/useReorder';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '@/theme/metrics';

interface ReorderListProps<Item> {
  items: readonly Item[];
  itemHeight: number;
  /** A row that draws its grip in the first `TOUCH_TARGET` of its width. */
  renderItem(item: Item, index: number): ReactElement;
  onMove(item: Item, toIndex: number): Promise<void>;
  /** What scrolls on below the rows. */
  children: ReactNode;
}

const GAP = SPACE.sm;
const GUTTER = SPACE.lg;

/** A scrolling form that starts with rows, which are dragged into order by their grips. */
export function ReorderList<Item extends { id: string }>(props: ReorderListProps<Item>) {
  const { items, itemHeight, renderItem, onMove, children } = props;
  const scroller = useRef<ScrollView>(null);
  const [view, onLayout] = useLayoutSize();
  const pitch = itemHeight + GAP;
  const viewLength = view?.height ?? 0;
  const scrolled = useSharedValue(0);
  const grab = useSharedValue({ at: 0, viewTop: 0 });
  const { shownItems, dragged, finger, pickUp, drop, onScrolled } = useReorder({
    items,
    pitch,
    padding: 0,
    viewLength,
    onMove,
    scrollTo(offset) {
      const end = Math.max(scrolled.get(), items.length * pitch - viewLength);
      scroller.current?.scrollTo({ y: Math.min(offset, end), animated: false });
    },
  });

  // On one strip over all the grips: a row that is moved in the tree would lose its touch.
  const gesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ y, absoluteY }) => {
      const at = y - scrolled.get();
      grab.set({ at, viewTop: absoluteY - at });
      finger.set(at);
    })
    .onStart(() => scheduleOnRN(pickUp, grab.get().at))
    .onUpdate(({ absoluteY }) => finger.set(absoluteY - grab.get().viewTop))
    .onEnd((_, isFinished) => scheduleOnRN(drop, finger.get(), isFinished));

  // The row stays in sight when the finger goes past an edge to scroll.
  const lowest = viewLength - itemHeight;
  const lifted = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, Math.min(lowest, finger.get() - itemHeight / 2)) }],
  }));

  return (
    <View onLayout={onLayout} style={styles.view}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrolled.set(contentOffset.y);
          onScrolled(contentOffset.y);
        }}
        contentContainerStyle={styles.content}
      >
        <View role="list">
          {shownItems.map((item, index) => (
            <View
              key={item.id}
              role="listitem"
              style={[styles.slot, { height: pitch }, item.id === dragged?.id && styles.vacated]}
            >
              {renderItem(item, index)}
            </View>
          ))}
          {items.length > 1 && (
            <GestureDetector gesture={gesture}>
              <View collapsable={false} style={styles.grips} />
            </GestureDetector>
          )}
        </View>
        <View style={styles.rest}>{children}</View>
      </ScrollView>
      {dragged && (
        <Animated.View aria-hidden style={[styles.ghost, { height: itemHeight }, lifted]}>
          {renderItem(
            dragged,
            shownItems.findIndex(({ id }) => id === dragged.id),
          )}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: SPACE.lg, paddingHorizontal: GUTTER },
  slot: { paddingVertical: GAP / 2 },
  vacated: { opacity: 0.25 },
  grips: { position: 'absolute', top: 0, bottom: 0, left: 0, width: TOUCH_TARGET },
  rest: { gap: SPACE.lg, paddingTop: SPACE.sm },
  ghost: {
    position: 'absolute',
    top: 0,
    right: GUTTER,
    left: GUTTER,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.dialog,
    pointerEvents: 'none',
  },
});
