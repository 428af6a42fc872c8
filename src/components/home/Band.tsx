import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

const MARK = require('../../../assets/mark.png');

export function Band() {
  const colors = useColors();
  return (
    <View style={[styles.band, { backgroundColor: colors.primaryFill }]}>
      <Image
        aria-hidden
        source={MARK}
        cachePolicy="memory"
        contentFit="contain"
        style={styles.mark}
      />
      <View style={styles.words}>
        <Text role="heading" variant="bandTitle" color="onFill">
          Deckle
        </Text>
        <Text variant="meta" color="onFill">
          Stays on this phone
        </Text>
      </View>
      <IconButton
        icon="shield-checkmark-outline"
        label="Privacy"
        color="onFill"
        fill="veil"
        onPress={() => router.navigate('/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.lg,
    paddingLeft: SPACE.xl,
    paddingRight: 14,
  },
  mark: { width: 32, height: 38 },
  words: { flex: 1, marginLeft: SPACE.md },
});
