import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Document } from '@/domain/document';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

const LOOKS = {
  warning: { label: 'Cannot open', icon: 'warning', fill: 'warningFill', ink: 'onFill' },
  draft: { label: 'Draft', icon: 'pencil', fill: 'primaryTint', ink: 'onPrimaryTint' },
  marked: { label: 'Marked', icon: 'brush', fill: 'primaryTint', ink: 'onPrimaryTint' },
} as const;

/** Shows that a document is damaged, has a draft or has marks. Most have no badge. */
export function StateBadge({ document }: { document: Document }) {
  const colors = useColors();
  const { warning, hasDraft, hasMarks } = document;
  if (warning === null && !hasDraft && !hasMarks) return null;

  const { label, icon, fill, ink } =
    LOOKS[warning !== null ? 'warning' : hasDraft ? 'draft' : 'marked'];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={11} color={ink} />
      <Text variant="badge" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 1,
    paddingHorizontal: 5,
    borderRadius: RADIUS.badge,
  },
});
