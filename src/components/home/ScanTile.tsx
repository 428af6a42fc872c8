import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Touchable } from '@/components/ui/Touchable';
import { openCamera } from '@/hooks/navigation';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

export function ScanTile() {
  const colors = useColors();
  return (
    <Touchable onPress={openCamera} style={[styles.scan, { backgroundColor: colors.primaryTint }]}>
      <TintedIcon name="scan" accent="blue" size={56} />
      <View style={styles.words}>
        <Text variant="barTitle">Scan</Text>
        <Text variant="meta" color="secondText">
          Paper to PDF, JPEG or PNG
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="onPrimaryTint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1, gap: 2 },
});
