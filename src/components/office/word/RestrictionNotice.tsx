import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { OpenWordDocument } from '@/domain/word';
import { SPACE } from '@/theme/metrics';

const NOTICES = {
  tracked: ['git-compare-outline', 'Track Changes is on, so your edits are marked for review.'],
  form: ['lock-closed-outline', 'This is a protected form. Only its blanks can be filled in.'],
  readOnly: ['lock-closed-outline', 'Its author has protected this document from editing.'],
} as const;

export function RestrictionNotice({ restriction }: Pick<OpenWordDocument, 'restriction'>) {
  if (restriction === 'none') return null;
  const [icon, text] = NOTICES[restriction];
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={16} color="secondText" />
      <Text variant="caption" color="secondText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingBottom: SPACE.sm },
  text: { flex: 1 },
});
