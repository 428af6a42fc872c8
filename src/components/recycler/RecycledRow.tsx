import { StyleSheet } from 'react-native';

import type { ItemProps } from '@/components/library/ItemFrame';
import { ItemRow } from '@/components/library/ItemRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { daysLeft } from '@/domain/retention';
import { usePorts } from '@/hooks/usePorts';
import { useSettings } from '@/store/settings';
import { SPACE } from '@/theme/metrics';
import { countOf } from '@/utils/wording';

interface RecycledRowProps extends ItemProps {
  onRestore(): void;
  onDeleteForever(): void;
}

// Less than half of the shortest retention.
const FEW_DAYS = 3;

export function RecycledRow({ item, onRestore, onDeleteForever, ...row }: RecycledRowProps) {
  const now = usePorts().clock.now();
  const retentionDays = useSettings((settings) => settings.retentionDays);
  const days = daysLeft(item.deletedAt ?? now, retentionDays, now);
  return (
    <ItemRow
      item={item}
      {...row}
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
            onPress={onRestore}
            style={styles.first}
          />
          <IconButton
            icon="trash-outline"
            label={`Delete ${item.name} forever`}
            color="danger"
            onPress={onDeleteForever}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Laps over the row, to leave the name more room.
  first: { marginLeft: -SPACE.lg, paddingLeft: SPACE.sm },
});
