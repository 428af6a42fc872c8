import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { DocumentType } from '@/domain/document';
import { tintOf } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { TYPE_LOOKS } from './documentLooks';

export function TypeBadge({ type }: { type: DocumentType }) {
  const { label, accent } = TYPE_LOOKS[type];
  return (
    <View style={[styles.badge, { backgroundColor: tintOf(accent) }]}>
      <Text variant="badge" color="secondText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 1, paddingHorizontal: 5, borderRadius: RADIUS.badge },
});
