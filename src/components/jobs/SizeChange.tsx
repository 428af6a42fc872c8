import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { formatSize } from '@/utils/wording';

export function SizeChange({
  beforeBytes,
  afterBytes,
}: {
  beforeBytes: number;
  afterBytes: number;
}) {
  const colors = useColors();
  const figures = {
    Before: formatSize(beforeBytes),
    After: formatSize(afterBytes),
    Saved: `${Math.floor(100 * (1 - afterBytes / beforeBytes))}%`,
  };
  return (
    <View style={[styles.row, { backgroundColor: colors.darkVeil }]}>
      {Object.entries(figures).map(([label, figure]) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" color="onFill">
            {label}
          </Text>
          <Text variant="title" color="onFill">
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
});
