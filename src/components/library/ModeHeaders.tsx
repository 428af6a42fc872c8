import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { MAX_NAME_LENGTH } from '@/domain/names';
import { useBusy } from '@/hooks/useBusy';
import { SPACE } from '@/theme/metrics';
import { BAR_SCALE } from '@/theme/type';

// Each stands in place of a screen's title, at the same height.

interface SelectionHeaderProps {
  count: number;
  onSelectAll(): Promise<void>;
  onEnd(): void;
}

export function SelectionHeader({ count, onSelectAll, onEnd }: SelectionHeaderProps) {
  const [isBusy, whileBusy] = useBusy();
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="End selection" fill="panel" onPress={onEnd} />
      <Text
        role="heading"
        aria-live="polite"
        variant="title"
        maxFontSizeMultiplier={BAR_SCALE}
        numberOfLines={1}
        style={styles.middle}
      >
        {count} selected
      </Text>
      <Button
        label="Select all"
        look="text"
        isInBar
        isBusy={isBusy}
        onPress={() => whileBusy(onSelectAll)}
        style={styles.tight}
      />
    </View>
  );
}

interface SearchHeaderProps {
  search: string;
  onChange(search: string): void;
  onEnd(): void;
}

export function SearchHeader({ search, onChange, onEnd }: SearchHeaderProps) {
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-back" label="Close search" fill="panel" onPress={onEnd} />
      <View style={styles.middle}>
        <SearchField
          label="Search names and text"
          initialText={search}
          autoFocus={search === ''}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 64,
    paddingLeft: 14,
    paddingRight: SPACE.lg,
  },
  middle: { flex: 1 },
  tight: { paddingHorizontal: SPACE.xs },
});
