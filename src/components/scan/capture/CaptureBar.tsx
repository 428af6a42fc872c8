import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

interface CaptureBarProps {
  pageCount: number;
  isReady: boolean;
  isBusy: boolean;
  onShoot(): void;
  onGallery(): void;
  onDone(): void;
}

export function CaptureBar({
  pageCount,
  isReady,
  isBusy,
  onShoot,
  onGallery,
  onDone,
}: CaptureBarProps) {
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <Touchable aria-label="Gallery" disabled={isBusy} onPress={onGallery} style={styles.side}>
        <View style={[styles.disc, { backgroundColor: colors.veil }]}>
          <Icon name="images-outline" color="onFill" />
        </View>
        <Text variant="caption" maxFontSizeMultiplier={BAR_SCALE}>
          Gallery
        </Text>
      </Touchable>

      <Touchable
        aria-label="Take photo"
        disabled={!isReady || isBusy}
        onPress={onShoot}
        style={[styles.disc, styles.ring, { borderColor: colors.onFill }]}
      >
        <View style={[styles.disc, styles.core, { backgroundColor: colors.onFill }]}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.primaryFill} />}
        </View>
      </Touchable>

      {pageCount === 0 ? (
        <View style={styles.side} />
      ) : (
        <Touchable aria-label="Done" disabled={isBusy} onPress={onDone} style={styles.side}>
          <View style={[styles.disc, { backgroundColor: colors.primaryFill }]}>
            <Icon name="checkmark" size={26} color="onFill" />
            <View style={[styles.counter, { backgroundColor: colors.onFill }]}>
              <Text variant="badge" color="primaryFill" maxFontSizeMultiplier={BAR_SCALE}>
                {pageCount}
              </Text>
            </View>
          </View>
          <Text variant="caption" maxFontSizeMultiplier={BAR_SCALE}>
            Done
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xl,
  },
  // The top margin matches the label, which lines the discs up with the shutter.
  side: { width: 96, alignItems: 'center', gap: 6, marginTop: 22 },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  ring: { width: 78, height: 78, borderWidth: 4 },
  core: { width: 60, height: 60 },
  counter: {
    position: 'absolute',
    top: -4,
    right: -6,
    minWidth: 22,
    alignItems: 'center',
    paddingVertical: 3,
    paddingHorizontal: 6,
    borderRadius: RADIUS.round,
  },
});
