import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/theme/metrics';

export function Place({ name }: { name: string }) {
  return (
    <View style={styles.place}>
      <Icon name="folder-outline" size={13} color="secondText" />
      <Text
        variant="caption"
        color="secondText"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.name}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
