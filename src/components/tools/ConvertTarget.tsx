import { StyleSheet, View } from 'react-native';

import { TYPE_LOOKS } from '@/components/library/documentLooks';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { CONVERSIONS, type ConvertibleType } from '@/domain/convert';
import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

export const TARGET_NAMES = { pdf: 'PDF', docx: 'Word' };

const OUTCOMES: Record<ConvertibleType, string> = {
  docx: 'The same pages, with text that can be selected',
  pptx: 'A page for each slide. Hidden slides stay out',
  xlsx: 'As it would print. Hidden sheets and rows stay out',
  pdf: 'Text that you can edit. Scanned pages are read first',
};

/** Each type has one format to convert to, which is therefore chosen already. */
export function ConvertTarget({ from }: { from: ConvertibleType }) {
  const colors = useColors();
  const isTypeLarge = useIsTypeLarge();
  const to = CONVERSIONS[from];
  const { icon, accent } = TYPE_LOOKS[to];
  return (
    <View role="radiogroup" aria-label="Convert to" style={styles.group}>
      <Text variant="label">Convert to</Text>
      <View
        accessible
        role="radio"
        aria-checked
        style={[styles.tile, { backgroundColor: colors.primaryTint, borderColor: colors.primary }]}
      >
        {!isTypeLarge && <TintedIcon name={icon} accent={accent} size={40} />}
        <View style={styles.words}>
          <Text variant="rowTitle" color="onPrimaryTint">
            {TARGET_NAMES[to]}
          </Text>
          <Text variant="meta" color="secondText">
            {OUTCOMES[from]}
          </Text>
        </View>
        <Icon name="checkmark-circle" color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, gap: 2 },
});
