import { StyleSheet } from 'react-native';

import { ItemRow } from '@/components/library/ItemRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { LibraryItem } from '@/domain/listing';
import { daysLeft } from '@/domain/retention';
import { usePorts } from '@/hooks/usePorts';
import { useSettings } from '@/store/settings';
import { SPACE } from '@/theme/metrics';
import { countOf } from '@/utils/wording';

interface RecycledRowProps {
  item: LibraryItem;
  onPress(item: LibraryItem): void;
  onRestore(item: LibraryItem): void;
  onDeleteForever(item: LibraryItem): void;
}

// Less than half of the shortest retention.
const FEW_DAYS = 3;

export function RecycledRow({ item, onPress, onRestore, onDeleteForever }: RecycledRowProps) {
  const now = usePorts().clock.now();
  const retentionDays = useSettings((settings) => settings.retentionDays);
  const days = daysLeft(item.deletedAt ?? now, retentionDays, now);
  return (
    <ItemRow
      item={item}
      onPress={() => onPress(item)}
      status={
        <Text variant="badge" color={days <= FEW_DAYS ? 'danger' : 'secondText'}>
          {days === 0 ? 'Erased at next start' : `${countOf(days, 'day')} left`}
        </Text>
      }
      actions={
        <>
          <IconButton
            icon="arrow-undo-outline"
            label={`Restore ${item.name}`}
            color="primary"
            onPress={() => onRestore(item)}
            style={styles.first}
          />
          <IconButton
            icon="trash-outline"
            label={`Delete ${item.name} forever`}
            color="danger"
            onPress={() => onDeleteForever(item)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  first: { marginLeft: -SPACE.sm },
});
