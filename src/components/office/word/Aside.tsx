import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Labelled, ShownNote } from '@/domain/word';
import { LIGHT } from '@/theme/colors';
import { ON_DOCUMENT } from '@/theme/documentInks';
import { ON_PAPER } from '@/theme/inks';
import { RADIUS, SPACE } from '@/theme/metrics';

const FILLS = { note: LIGHT.panel, comment: ON_DOCUMENT.comment, deleted: ON_DOCUMENT.deletion };

export function BreakLine({ label }: { label: string }) {
  return (
    <View style={styles.break}>
      <View style={styles.rule} />
      <Text variant="caption" color="faintText">
        {label}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

/** Something that the file holds and the editor only shows. */
export function Aside({ label, text, kind = 'note' }: Labelled & Partial<ShownNote>) {
  if (kind === 'section') return <BreakLine label={label} />;
  return (
    <View
      accessible
      role="note"
      style={[styles.aside, kind === 'note' && styles.outlined, { backgroundColor: FILLS[kind] }]}
    >
      <Text variant="badge" color={kind === 'note' ? 'faintText' : 'secondText'}>
        {label}
      </Text>
      {text ? (
        <Text variant="meta" color="secondText" style={kind === 'deleted' && styles.struck}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  aside: {
    gap: 2,
    marginVertical: SPACE.xs,
    paddingVertical: 6,
    paddingHorizontal: SPACE.sm + 2,
    borderRadius: RADIUS.thumbnail,
  },
  outlined: { borderWidth: 1, borderColor: LIGHT.border },
  struck: { textDecorationLine: 'line-through', color: ON_DOCUMENT.inserted },
  break: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  rule: { flex: 1, height: 1, backgroundColor: ON_PAPER.rule },
});
