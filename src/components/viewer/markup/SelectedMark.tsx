import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { boundsOf, isBoxed, moveMark, resizeMark } from '@/domain/markGeometry';
import type { BoxedMark, Mark, PagePoint } from '@/domain/marks';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import { selectedMarkOf } from '@/hooks/viewer/markup/desk';
import { FRAME_GAP, HANDLE_SIZE } from '@/hooks/viewer/markup/grips';
import { type PlacedPage, toStageFrame } from '@/hooks/viewer/placedPage';
import { LIGHT } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { offerActions } from '../offerActions';
import { FloatingMenu, type MenuAction, type OverStageProps } from './FloatingMenu';

const NAMES: Record<Mark['kind'], string> = {
  highlight: 'highlight',
  ink: 'drawing',
  text: 'text',
  signature: 'signature',
  image: 'image',
};

// Of the page's width: about a line of print.
const NUDGE = 0.02;
const GROWTH = 1.15;

function nudgesOf({ change }: Markup, mark: BoxedMark, page: PlacedPage) {
  const stepPt = page.widthPt * NUDGE;
  const move = (by: PagePoint) => () => change(mark, (stored) => moveMark(stored, by, page));
  const resize = (factor: number) => () =>
    change(mark, (stored) => resizeMark(stored, factor, page));
  return [
    { label: 'Move left', run: move([-stepPt, 0]) },
    { label: 'Move right', run: move([stepPt, 0]) },
    { label: 'Move up', run: move([0, -stepPt]) },
    { label: 'Move down', run: move([0, stepPt]) },
    { label: 'Make larger', run: resize(GROWTH) },
    { label: 'Make smaller', run: resize(1 / GROWTH) },
  ];
}

function menuOf(markup: Markup, mark: Mark) {
  const actions: MenuAction[] = [];
  if (mark.kind === 'text') actions.push({ label: 'Edit', run: () => markup.startTyping(mark) });
  if (isBoxed(mark) && markup.pdf.pages.length > 1) {
    actions.push({ label: 'Every page', run: () => markup.repeatOnEveryPage(mark) });
  }
  return [...actions, { label: 'Delete', isDestructive: true, run: () => markup.remove(mark) }];
}

function MarkFrame(props: OverStageProps & { mark: Mark; page: PlacedPage }) {
  const { markup, viewpoint, toolHand, mark, page } = props;
  const { zoom, scrollX, scrollY, extent } = viewpoint;
  const { liveMark, isDragging } = toolHand;
  const { id } = mark;
  const bounds = useMemo(() => boundsOf(mark), [mark]);

  const around = useDerivedValue(() => {
    const live = liveMark.get();
    const view = { zoom: zoom.get(), scrollX: scrollX.get(), scrollY: scrollY.get() };
    return toStageFrame(page, view, live?.id === id ? live.box : bounds);
  });
  const place = useAnimatedStyle(() => {
    const { left, top, width, height } = around.get();
    return {
      width: width + 2 * FRAME_GAP,
      height: height + 2 * FRAME_GAP,
      transform: [{ translateX: left - FRAME_GAP }, { translateY: top - FRAME_GAP }],
    };
  });

  return (
    <>
      <Animated.View
        accessible
        role="img"
        aria-label={`Selected ${NAMES[mark.kind]}`}
        style={[styles.frame, place]}
        {...offerActions(isBoxed(mark) ? nudgesOf(markup, mark, page) : [])}
      >
        {isBoxed(mark) && (
          <View style={styles.corner}>
            <Icon name="resize" size={14} color="onFill" />
          </View>
        )}
      </Animated.View>
      <FloatingMenu
        actions={menuOf(markup, mark)}
        around={around}
        stage={extent.stage}
        isDragging={isDragging}
      />
    </>
  );
}

/** The frame and the menu of the selected mark. They keep their size at any zoom. */
export function SelectedMark(props: OverStageProps) {
  const mark = useStore(props.markup.store, selectedMarkOf);
  const page = props.nearPages.find(({ pageIndex }) => pageIndex === mark?.pageIndex);
  return mark && page && <MarkFrame key={mark.id} mark={mark} page={page} {...props} />;
}

const styles = StyleSheet.create({
  // Touches pass through to the stage, so that a pinch may start on the mark.
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderWidth: 1.5,
    borderRadius: RADIUS.badge,
    borderColor: LIGHT.primaryFill,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    right: FRAME_GAP + 2 - HANDLE_SIZE,
    bottom: FRAME_GAP + 2 - HANDLE_SIZE,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: LIGHT.primaryFill,
    transform: [{ scaleX: -1 }],
  },
});
