import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isDocument, type LibraryItem, type LibraryView, type Listing } from '@/domain/listing';
import { placeName } from '@/hooks/library/itemWording';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { SPACE } from '@/theme/metrics';

import { type ItemEvent, ListedItem } from './ListedItem';

interface ItemListProps extends Record<ItemEvent, (item: LibraryItem) => void> {
  listing: Listing;
  search?: string;
  view: LibraryView;
  /** The item to start near. */
  startIndex: number;
  chosenIds: ReadonlySet<string> | null;
  onEndReached(): void;
}

const LEAST_TILE_WIDTH = 170;
// The last row can be scrolled clear of a toast and the raised Scan button.
export const LIST_FOOT = 96;
// So many lines are in view at the top on the smallest phone.
const LINES_IN_VIEW = 3;

/** Folders and documents never share a line, as their tiles differ in height. */
function intoLines(items: LibraryItem[], columns: number): LibraryItem[][] {
  const lines: LibraryItem[][] = [];
  for (const item of items) {
    const line = lines.at(-1);
    if (line && line.length < columns && isDocument(line[0]) === isDocument(item)) line.push(item);
    else lines.push([item]);
  }
  return lines;
}

export function ItemList({ listing, search, view, startIndex, chosenIds, ...on }: ItemListProps) {
  const { items, placeOf } = listing;
  const { width } = useWindowDimensions();
  const isTypeLarge = useIsTypeLarge();
  const columns =
    view === 'grid' && !isTypeLarge ? Math.max(2, Math.floor(width / LEAST_TILE_WIDTH)) : 1;
  const lines = useMemo(() => intoLines(items, columns), [items, columns]);
  const [firstIndex] = useState(startIndex);
  const startLine = Math.min(Math.floor(firstIndex / columns), lines.length - 1);
  const paddingBottom = Math.max(LIST_FOOT, useBottomClearance());

  const handlers = useRef(on);
  useLayoutEffect(() => void (handlers.current = on));
  const send = useCallback(
    (event: ItemEvent, item: LibraryItem) => handlers.current[event](item),
    [],
  );

  const renderItem = (item: LibraryItem) => (
    <ListedItem
      item={item}
      view={view}
      place={placeOf ? placeName(placeOf(item)) : undefined}
      search={search}
      chosen={chosenIds?.has(item.id)}
      send={send}
    />
  );

  return (
    <FlashList
      key={columns}
      data={lines}
      keyExtractor={([first]) => first.id}
      getItemType={([first]) => (isDocument(first) ? 'documents' : 'folders')}
      initialScrollIndex={startLine > LINES_IN_VIEW ? startLine - 1 : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={on.onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
      renderItem={({ item: line }) => (
        <View style={[styles.line, view === 'grid' && styles.gridLine]}>
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} style={styles.cell}>
              {column < line.length && renderItem(line[column])}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.md, paddingBottom: SPACE.sm },
  gridLine: { paddingBottom: SPACE.md },
  cell: { flex: 1 },
});
