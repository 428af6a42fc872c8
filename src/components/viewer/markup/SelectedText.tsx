import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { boundsOf } from '@/domain/markGeometry';
import { type Caret, rangeEnds, rangeRects } from '@/engine/pageText/ranges';
import type { TextSelection } from '@/hooks/viewer/markup/desk';
import { HANDLE_SIZE, handlePlace } from '@/hooks/viewer/markup/grips';
import type { SelectionEnd } from '@/hooks/viewer/markup/textSelecting';
import { type PlacedPage, toStageFrame } from '@/hooks/viewer/placedPage';
import { attempt } from '@/store/notices';
import { LIGHT } from '@/theme/colors';

import { offerActions } from '../offerActions';
import { FloatingMenu, type OverStageProps } from './FloatingMenu';

interface SelectionProps extends OverStageProps {
  selection: TextSelection;
  page: PlacedPage;
}

// Enough for a screen reader to say where a handle stands.
const SPOKEN_LENGTH = 40;

function Handle(props: SelectionProps & { end: SelectionEnd; caret: Caret }) {
  const { markup, viewpoint, selection, page, end, caret } = props;
  const { zoom, scrollX, scrollY } = viewpoint;
  const selected = selection.text.text.slice(selection.range.start, selection.range.end);
  const spoken =
    end === 'start' ? selected.slice(0, SPOKEN_LENGTH) : selected.slice(-SPOKEN_LENGTH);

  const place = useAnimatedStyle(() => {
    const view = { zoom: zoom.get(), scrollX: scrollX.get(), scrollY: scrollY.get() };
    const { x, y } = handlePlace(page, view, caret, end);
    return {
      transform: [{ translateX: x - HANDLE_SIZE / 2 }, { translateY: y - HANDLE_SIZE / 2 }],
    };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Selection ${end}: ${spoken}`}
      style={[styles.handle, styles[end], place]}
      {...offerActions([
        { label: 'Move back a word', run: () => markup.moveHandleByWord(end, -1) },
        { label: 'Move on a word', run: () => markup.moveHandleByWord(end, 1) },
      ])}
    />
  );
}

function Selection(props: SelectionProps) {
  const { markup, viewpoint, toolHand, selection, page } = props;
  const { zoom, scrollX, scrollY, extent } = viewpoint;
  const { pageIndex, text, range } = selection;
  const ends = useMemo(() => rangeEnds(text, range), [text, range]);
  const bounds = useMemo(
    () =>
      boundsOf({ id: '', kind: 'highlight', pageIndex, color: '', rects: rangeRects(text, range) }),
    [pageIndex, text, range],
  );
  const around = useDerivedValue(() =>
    toStageFrame(
      page,
      { zoom: zoom.get(), scrollX: scrollX.get(), scrollY: scrollY.get() },
      bounds,
    ),
  );

  if (!ends) return null;
  const actions = [
    { label: 'Copy', run: () => attempt(markup.copySelection()) },
    { label: 'Highlight', run: markup.highlightSelection },
    { label: 'Select all', run: () => attempt(markup.selectPageText(pageIndex)) },
  ];
  return (
    <>
      <Handle end="start" caret={ends.start} {...props} />
      <Handle end="end" caret={ends.end} {...props} />
      <FloatingMenu
        actions={actions}
        around={around}
        stage={extent.stage}
        isDragging={toolHand.isDragging}
      />
    </>
  );
}

/** The handles and the menu of the selected text. */
export function SelectedText(props: OverStageProps) {
  const selection = useStore(props.markup.store, (state) => state.selection);
  const page = props.nearPages.find(({ pageIndex }) => pageIndex === selection?.pageIndex);
  return selection && page && <Selection selection={selection} page={page} {...props} />;
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: LIGHT.primaryFill,
    pointerEvents: 'none',
  },
  start: { borderTopRightRadius: 0 },
  end: { borderTopLeftRadius: 0 },
});
