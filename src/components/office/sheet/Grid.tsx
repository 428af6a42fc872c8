import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Stage } from '@/components/viewer/Stage';
import { rangeOfCell } from '@/domain/cellNames';
import { areaOf, isWholeColumns, isWholeRows, type SheetView } from '@/domain/sheetLook';
import { rangesIn } from '@/hooks/office/sheet/formulaText';
import { layOutGrid } from '@/hooks/office/sheet/gridLayout';
import type { SheetDesk } from '@/hooks/office/sheet/sheetDesk';
import { factsOf, placeOf, rangeOf } from '@/hooks/office/sheet/sheetState';
import { useGridHand } from '@/hooks/office/sheet/useGridHand';
import { type Bookmark, useGridViewpoint } from '@/hooks/office/sheet/useGridViewpoint';
import { useTiles } from '@/hooks/office/sheet/useTiles';
import { useTypedTile } from '@/hooks/office/sheet/useTypedTile';
import { choiceName, isOneCell, spokenCell } from '@/hooks/office/sheet/wording';
import { useColors } from '@/theme/palette';
import type { Size } from '@/utils/fit';

import { createPaints, type GridMarks, paintGrid } from './paintGrid';

interface GridProps {
  desk: SheetDesk;
  sheet: number;
  view: SheetView;
  stage: Size;
  bookmarks: Map<number, Bookmark>;
}

// The grid grows ahead of the chosen cell in steps, so that moving about seldom lays it out anew.
const GROWTH_STEP = 16;
const reachOf = (used: number, chosen: number) => Math.max(used, chosen - (chosen % GROWTH_STEP));

export const Grid = memo(function Grid({ desk, sheet, view, stage, bookmarks }: GridProps) {
  const colors = useColors();
  const choice = useStore(desk.store, (state) => state.choice);
  const typedOn = useStore(desk.store, ({ typing }) => typing?.place.sheet);
  const formula = useStore(desk.store, ({ typing }) =>
    typing?.text[0] === '=' ? typing.text : '',
  );
  const pointer = useStore(desk.store, ({ typing }) => typing?.pointer);
  const { name } = desk.file.tabs[sheet];

  const rows = reachOf(view.used.rows, choice.cell.row);
  const columns = reachOf(view.used.columns, choice.cell.column);
  const layout = useMemo(
    () => layOutGrid(view, { rows, columns }, stage),
    [view, rows, columns, stage],
  );

  const isAtHome = (typedOn ?? sheet) === sheet;
  const isWhole = isWholeRows(choice.range) || isWholeColumns(choice.range);
  const marks = useMemo((): GridMarks => {
    const chosen = isAtHome ? areaOf(view, rangeOf(view, choice)) : null;
    const referred = rangesIn(formula, name, isAtHome).map((range) => areaOf(view, range));
    const pointed = pointer && referred.length > 0 ? areaOf(view, pointer.range) : null;
    const handled = typedOn === undefined && !isWhole ? chosen : pointed;
    return { chosen, isRange: !isOneCell(view, choice), referred, handled };
  }, [view, choice, formula, pointer, name, typedOn, isAtHome, isWhole]);

  const area =
    marks.chosen &&
    (isWhole ? marks.chosen : areaOf(view, view.withMerges(rangeOfCell(choice.cell))));
  const viewpoint = useGridViewpoint(
    { view, layout, area, choice: choice.cell, isTyping: typedOn !== undefined },
    bookmarks,
    sheet,
  );
  const tiles = useTiles(desk, view, layout, viewpoint);
  const typedTile = useTypedTile(desk, view);
  const hand = useGridHand(desk, layout, viewpoint, marks.handled);

  const paints = useMemo(() => createPaints(colors), [colors]);
  const { zoom, scrollX, scrollY } = viewpoint;
  const picture = useDerivedValue(() => {
    const from = { zoom: zoom.get(), scrollX: scrollX.get(), scrollY: scrollY.get() };
    const scene = {
      layout,
      viewpoint: from,
      tiles: tiles.get().concat(typedTile.get()),
      marks,
      paints,
    };
    return createPicture((canvas) => paintGrid(canvas, scene));
  });

  const spoken = spokenCell(
    choiceName(view, choice),
    factsOf(desk.file, placeOf(view, sheet, choice.cell)),
  );
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);
  const actions = [
    { label: 'Type in this cell', run: desk.typing.start },
    { label: 'Next row', run: () => desk.step(1, 0) },
    { label: 'Previous row', run: () => desk.step(-1, 0) },
    { label: 'Next column', run: () => desk.step(0, 1) },
    { label: 'Previous column', run: () => desk.step(0, -1) },
  ];

  return (
    <Stage label={`${name}, ${spoken}`} viewpoint={viewpoint} hand={hand} actions={actions}>
      <View style={styles.canvas}>
        <Canvas style={stage}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </Stage>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
