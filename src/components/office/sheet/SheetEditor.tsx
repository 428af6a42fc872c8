import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { keepPictures } from '@/engine/drawing/paint/keepPictures';
import type { EditorProps } from '@/hooks/office/editing';
import { createSheetDesk } from '@/hooks/office/sheet/sheetDesk';
import { factsOf, placeOf } from '@/hooks/office/sheet/sheetState';
import { useGuidance } from '@/hooks/office/sheet/useGuidance';
import { useBackButton } from '@/hooks/useBackButton';
import { usePorts } from '@/hooks/usePorts';
import { useSceneChange } from '@/hooks/useSceneChange';
import { attempt } from '@/store/notices';
import { useColors } from '@/theme/palette';

import { CellChoices } from './CellChoices';
import { CellNotice } from './CellNotice';
import { FormulaBar } from './FormulaBar';
import { QuickKeys } from './QuickKeys';
import { SheetStage } from './SheetStage';
import { SheetTabs } from './SheetTabs';
import { SheetTools } from './SheetTools';

// On a lower screen, the keyboard leaves no room for the tabs.
const TALL_SCREEN = 640;

export function SheetEditor({ editing, foundLine }: EditorProps<'xlsx'>) {
  const colors = useColors();
  const { clock } = usePorts();
  const window = useWindowDimensions();
  const desk = useMemo(() => createSheetDesk(editing, clock), [editing, clock]);
  useEffect(() => desk.start(), [desk]);
  useEffect(() => {
    if (foundLine) attempt(desk.showText(foundLine.query));
  }, [desk, foundLine]);
  useEffect(() => keepPictures(), []);

  const sheet = useStore(desk.store, (state) => state.sheet);
  const view = useStore(desk.store, (state) => (state.failure ? null : state.view));
  const cell = useStore(desk.store, (state) => state.choice.cell);
  const isTyping = useStore(desk.store, (state) => state.typing !== null);
  const isFormula = useStore(desk.store, (state) => state.typing?.text[0] === '=');
  const guidance = useGuidance(desk);
  const [hasNumberPad, setHasNumberPad] = useState(false);
  useBackButton(desk.typing.leave, isTyping);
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
        <CellNotice desk={desk} facts={facts} prompt={guidance?.prompt} />
        {guidance && guidance.choices.length > 0 && facts?.refusal === null && (
          <CellChoices desk={desk} facts={facts} choices={guidance.choices} />
        )}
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
