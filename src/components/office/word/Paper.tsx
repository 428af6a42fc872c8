import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import type { WordBlock } from '@/domain/word';
import { FieldsContext, useCaretInView } from '@/hooks/office/word/useCaretInView';
import { createTableScrolls, TableScrollsContext } from '@/hooks/office/word/useSharedScroll';
import { useWriting, useWritten } from '@/hooks/office/word/writing';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { LIGHT } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { PaletteContext, useColors } from '@/theme/palette';

import { Aside } from './Aside';
import { Margin } from './Margin';
import { ParagraphView } from './ParagraphView';
import { RestrictionNotice } from './RestrictionNotice';
import { TableView } from './TableView';

const MARGIN = SPACE.lg;
const WIDEST_PAPER = 720;
// The caret's field must stay mounted when Enter or a paste moves it below the screen.
const DRAW_DISTANCE = 600;
// Enter gives the caret's block a new place, and the list must not scroll to follow it.
const NO_ANCHOR = { disabled: true };

function showBlock(block: WordBlock, width: number): ReactNode {
  const { key } = block;
  if (block.kind === 'labelled') return <Aside key={key} label={block.label} text={block.text} />;
  if (block.kind === 'paragraph')
    return <ParagraphView key={key} paragraphKey={key} width={width} />;
  return <TableView key={key} blockKey={key} width={width} showBlock={showBlock} />;
}

/** The rest of the sheet. A tap on it puts the caret at the end. */
function Foot({ height }: { height: number }) {
  const { file, caret, append } = useWriting();
  const lastKey = useWritten(() => file.keyAt(file.paragraphCount() - 1)!);
  const hasEmptyEnd = useWritten(
    () => caret.spansOf(lastKey).length === 0 && !file.paragraph(lastKey).isInTable,
  );
  const canAdd = file.restriction === 'none' || file.restriction === 'tracked';
  return (
    <View style={[styles.foot, { minHeight: height }]}>
      <Margin paragraphKey={lastKey} />
      {canAdd && !(hasEmptyEnd && file.paragraphCount() === 1) && (
        <AddButton label="Add paragraph" onPress={append} />
      )}
    </View>
  );
}

export function Paper() {
  const colors = useColors();
  const writing = useWriting();
  const blocks = useWritten((_, state) => state.blocks);
  const [size, onLayout] = useLayoutSize();
  const { listRef, frameRef, fields } = useCaretInView(writing, size?.height);
  const [tableScrolls] = useState(createTableScrolls);
  const width = (size?.width ?? 0) - 2 * MARGIN;
  const renderItem = useCallback(
    ({ item }: { item: WordBlock }) => <View style={styles.block}>{showBlock(item, width)}</View>,
    [width],
  );

  const head = (
    <PaletteContext value={colors}>
      <View style={[styles.head, { backgroundColor: colors.stage }]}>
        <RestrictionNotice restriction={writing.file.restriction} />
      </View>
    </PaletteContext>
  );
  return (
    <View style={[styles.stage, { backgroundColor: colors.stage }]}>
      <View
        ref={frameRef}
        role="document"
        aria-label="Text"
        onLayout={onLayout}
        style={styles.paper}
      >
        <PaletteContext value={LIGHT}>
          <FieldsContext value={fields}>
            <TableScrollsContext value={tableScrolls}>
              {size && (
                <FlashList
                  ref={listRef}
                  data={blocks}
                  renderItem={renderItem}
                  keyExtractor={({ key }) => String(key)}
                  drawDistance={DRAW_DISTANCE}
                  maintainVisibleContentPosition={NO_ANCHOR}
                  keyboardShouldPersistTaps="always"
                  ListHeaderComponent={head}
                  ListFooterComponent={<Foot height={size.height * 0.6} />}
                />
              )}
            </TableScrollsContext>
          </FieldsContext>
        </PaletteContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', paddingHorizontal: SPACE.sm },
  paper: { flex: 1, width: '100%', maxWidth: WIDEST_PAPER, backgroundColor: LIGHT.paper },
  head: { paddingTop: SPACE.sm, marginBottom: MARGIN },
  block: { minHeight: 1, paddingHorizontal: MARGIN },
  foot: { padding: MARGIN, paddingTop: SPACE.xxl },
});
