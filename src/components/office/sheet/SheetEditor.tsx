import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Spinner } from '@/components/ui/Spinner';
import { keepPictures } from '@/engine/drawing/paint/keepPictures';
import type { Editing } from '@/hooks/office/editing';
import { createSheetDesk, type SheetDesk } from '@/hooks/office/sheet/sheetDesk';
import { factsOf, placeOf } from '@/hooks/office/sheet/sheetState';
import type { Bookmark } from '@/hooks/office/sheet/useGridViewpoint';
import { useBackButton } from '@/hooks/useBackButton';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePorts } from '@/hooks/usePorts';
import { useSceneChange } from '@/hooks/useSceneChange';
import { useColors } from '@/theme/palette';

import { CellNotice } from './CellNotice';
import { ChartSheet } from './ChartSheet';
import { FormulaBar } from './FormulaBar';
import { Grid } from './Grid';
import { QuickKeys } from './QuickKeys';
import { SheetTabs } from './SheetTabs';
import { SheetTools } from './SheetTools';

// On a lower screen, the keyboard leaves no room for the tabs.
const TALL_SCREEN = 640;
// A click on a cell must not take the focus from the formula bar. Android's views ignore the prop.
const KEEPS_FOCUS = { onMouseDown: (event: MouseEvent) => event.preventDefault() };

function SheetStage({ desk }: { desk: SheetDesk }) {
  const { sheet, view, failure } = useStore(desk.store);
  const [stage, onLayout] = useLayoutSize();
  const [bookmarks] = useState(() => new Map<number, Bookmark>());
  const { kind, name } = desk.file.tabs[sheet];

  function content() {
    if (kind === 'other') {
      const hint =
        'Deckle does not show macro and dialog sheets. This one stays in the file as it is.';
      return <EmptyState icon="code-slash-outline" hint={hint} />;
    }
    if (failure) {
      return (
        <ErrorState error={failure}>
          <Button label="Try again" onPress={desk.load} />
        </ErrorState>
      );
    }
    if (!view || !stage) return <Spinner label="Reading the sheet" />;
    if (kind === 'chart')
      return <ChartSheet key={sheet} name={name} view={view} stage={stage} onFailure={desk.fail} />;
    return (
      <Grid key={sheet} desk={desk} sheet={sheet} view={view} stage={stage} bookmarks={bookmarks} />
    );
  }

  return (
    <View style={styles.fill} onLayout={onLayout} {...KEEPS_FOCUS}>
      {content()}
    </View>
  );
}

export function SheetEditor({ editing }: { editing: Editing<'xlsx'> }) {
  const colors = useColors();
  const { clock } = usePorts();
  const window = useWindowDimensions();
  const desk = useMemo(() => createSheetDesk(editing, clock), [editing, clock]);
  useEffect(() => desk.start(), [desk]);
  useEffect(() => keepPictures(), []);

  const sheet = useStore(desk.store, (state) => state.sheet);
  const view = useStore(desk.store, (state) => (state.failure ? null : state.view));
  const cell = useStore(desk.store, (state) => state.choice.cell);
  const isTyping = useStore(desk.store, (state) => state.typing !== null);
  const isFormula = useStore(desk.store, (state) => state.typing?.text[0] === '=');
  const [hasNumberPad, setHasNumberPad] = useState(false);
  useBackButton(desk.typing.leave, useIsFocused() && isTyping);
  useSceneChange(isTyping);

  const { tabs } = editing.file;
  const isGrid = tabs[sheet].kind === 'grid';
  const facts = view && isGrid ? factsOf(editing.file, placeOf(view, sheet, cell)) : null;
  // On its side, a phone has width to spare and no height.
  const isWide = window.width > window.height;
  const pair = isWide && styles.pair;
  const half = isWide && styles.fill;

  return (
    <View style={styles.fill}>
      <SheetStage desk={desk} />
      <View style={[styles.foot, { borderColor: colors.border }]}>
        <CellNotice desk={desk} facts={facts} />
        <View style={pair}>
          <View style={isWide && styles.bar}>
            {(isGrid || isTyping) && (
              <FormulaBar desk={desk} facts={facts} hasNumberPad={hasNumberPad} />
            )}
          </View>
          {(!isTyping || (isFormula && tabs.length > 1 && window.height >= TALL_SCREEN)) && (
            <View style={half}>
              <SheetTabs tabs={tabs} current={sheet} onChoose={desk.showTab} />
            </View>
          )}
          <View style={isWide && (isTyping ? styles.fill : styles.tools)}>
            {isTyping ? (
              <QuickKeys
                typing={desk.typing}
                hasNumberPad={hasNumberPad}
                onSwitchPad={() => setHasNumberPad(!hasNumberPad)}
              />
            ) : (
              <SheetTools editing={editing} desk={desk} facts={facts} />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { borderTopWidth: 1 },
  bar: { flex: 1.6 },
  pair: { flexDirection: 'row' },
  // Its own rule lies on the foot's.
  tools: { width: '40%', marginTop: -1 },
});
