import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { LibraryItem, Listing } from '@/domain/listing';
import { placeName } from '@/hooks/library/itemWording';
import { SPACE } from '@/theme/metrics';

import type { ItemProps } from './ItemFrame';
import { ItemRow } from './ItemRow';

interface SheetListProps {
  listing: Listing | undefined;
  emptyHint: string;
  rowOf(item: LibraryItem): Omit<ItemProps, 'item'>;
  onMore(): void;
}

/** Rows in a sheet, which scrolls as a whole and so takes them a page at a time. */
export function SheetList({ listing, emptyHint, rowOf, onMore }: SheetListProps) {
  if (!listing) return null;
  const { items, placeOf, hasMore } = listing;
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          place={placeOf ? placeName(placeOf(item)) : undefined}
          {...rowOf(item)}
        />
      ))}
      {items.length === 0 && (
        <Text color="secondText" isCentered style={styles.hint}>
          {emptyHint}
        </Text>
      )}
      {hasMore && <Button label="Show more" look="text" onPress={onMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  hint: { padding: SPACE.xxl },
});
