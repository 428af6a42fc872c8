import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { LIBRARY_FILTERS, type LibraryFilter } from '@/domain/listing';
import { SPACE } from '@/theme/metrics';

export const FILTER_LABELS: Record<LibraryFilter, string> = {
  all: 'All',
  favorites: 'Favorites',
  pdf: 'PDF',
  office: 'Office',
  images: 'Images',
  text: 'Text',
};

interface FilterChipsProps {
  chosen: LibraryFilter;
  onChoose(filter: LibraryFilter): void;
}

export function FilterChips({ chosen, onChoose }: FilterChipsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label="Show" style={styles.chips}>
        {LIBRARY_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={FILTER_LABELS[filter]}
            isChosen={filter === chosen}
            onPress={() => onChoose(filter)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.lg },
});
