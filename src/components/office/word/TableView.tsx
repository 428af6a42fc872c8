import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ShownCell, ShownTable, WordBlock } from '@/domain/word';
import { useSharedScroll } from '@/hooks/office/word/useSharedScroll';
import { useWritten } from '@/hooks/office/word/writing';
import { ON_DOCUMENT } from '@/theme/documentInks';
import { SPACE } from '@/theme/metrics';

import { Margin } from './Margin';
import { bordersOf, columnWidthsOf } from './measures';

interface TableViewProps {
  blockKey: number;
  width: number;
  showBlock(block: WordBlock, width: number): ReactNode;
}

// Shows where the cells of a table without rules are.
const GRIDLINE = { widthPt: 1, color: ON_DOCUMENT.gridline };
const JUSTIFY = { top: 'flex-start', center: 'center', bottom: 'flex-end' } as const;
const CELL_PADDING = 5;

function Sideways(props: {
  table: ShownTable;
  blockKey: number;
  hiddenWidth: number;
  children: ReactNode;
}) {
  const { table, blockKey, hiddenWidth, children } = props;
  const { ref, onScroll, catchUp } = useSharedScroll(table.tableKey, blockKey);
  return (
    <Animated.ScrollView
      ref={ref}
      horizontal
      nestedScrollEnabled
      overScrollMode="never"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={table.isLast}
      persistentScrollbar
      scrollEventThrottle={1}
      onScroll={onScroll}
      onContentSizeChange={() => catchUp(table.isRightToLeft ? hiddenWidth : 0)}
    >
      {children}
    </Animated.ScrollView>
  );
}

/** A few rows of a table. */
export function TableView({ blockKey, width, showBlock }: TableViewProps) {
  const table = useWritten(({ file }) => file.table(blockKey));
  const { isFirst, isLast, isRightToLeft } = table;
  const widths = columnWidthsOf(table.columns, width, useWindowDimensions().fontScale);
  const widthOf = (from: number, count: number) =>
    Array.from({ length: count }, (_, at) => widths[from + at] ?? widths.at(-1)).reduce(
      (sum, one) => sum + one,
      0,
    );

  function showCell(cell: ShownCell, isTop: boolean, isStart: boolean) {
    const { rules, blocks } = cell;
    const cellWidth = widthOf(cell.column, cell.columnSpan);
    const sides = [isStart ? (rules.left ?? GRIDLINE) : undefined, rules.right ?? GRIDLINE];
    const [left, right] = isRightToLeft ? sides.reverse() : sides;
    const top = isTop ? (rules.top ?? GRIDLINE) : undefined;
    const bottom = cell.goesOn ? undefined : (rules.bottom ?? GRIDLINE);
    const look = {
      width: cellWidth,
      backgroundColor: cell.shading ?? undefined,
      justifyContent: JUSTIFY[cell.verticalAlign],
    };
    const last = blocks.filter(({ kind }) => kind === 'paragraph').pop();
    return (
      <View key={cell.column} style={[styles.cell, bordersOf({ top, left, bottom, right }), look]}>
        {last && <Margin paragraphKey={last.key} />}
        {blocks.map((block) => showBlock(block, cellWidth - 2 * (CELL_PADDING + 1)))}
      </View>
    );
  }

  const rows = (
    <View style={[isFirst && styles.first, isLast && styles.last]}>
      {table.rows.map((cells, row) => (
        <View key={row} style={{ flexDirection: isRightToLeft ? 'row-reverse' : 'row' }}>
          <View style={{ width: widthOf(0, cells[0].column) }} />
          {cells.map((cell, at) => showCell(cell, isFirst && row === 0, at === 0))}
        </View>
      ))}
    </View>
  );
  const columnCount = Math.max(
    widths.length,
    ...table.rows.flat().map((cell) => cell.column + cell.columnSpan),
  );
  const hiddenWidth = widthOf(0, columnCount) - width;
  if (hiddenWidth <= 0) return rows;
  return (
    <>
      {isFirst && (
        <View style={styles.hint}>
          <Icon name="swap-horizontal" size={14} color="faintText" />
          <Text variant="caption" color="faintText">
            Scrolls sideways
          </Text>
        </View>
      )}
      <Sideways {...{ table, blockKey, hiddenWidth }}>{rows}</Sideways>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACE.xs },
  first: { paddingTop: SPACE.sm },
  last: { paddingBottom: SPACE.sm },
  cell: { minHeight: 40, paddingVertical: 6, paddingHorizontal: CELL_PADDING, overflow: 'hidden' },
});
