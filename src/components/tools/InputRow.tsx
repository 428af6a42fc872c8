import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { lengthOf } from '@/components/library/documentLooks';
import { DocumentThumbnail } from '@/components/library/DocumentThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Document } from '@/domain/document';
import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { TYPE } from '@/theme/type';

interface InputRowProps {
  document: Document;
  /** Given for a row that can be moved. */
  moves?: AccessibilityProps;
  action: ReactNode;
}

const useFactLines = () => (useIsTypeLarge() ? 2 : 1);

export function useInputRowHeight() {
  const words = TYPE.rowTitle.lineHeight + useFactLines() * TYPE.meta.lineHeight;
  return Math.round(words * useWindowDimensions().fontScale) + SPACE.wide;
}

export function InputRow({ document, moves, action }: InputRowProps) {
  const colors = useColors();
  const isTypeLarge = useIsTypeLarge();
  const factLines = useFactLines();
  const { name, warning } = document;
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.panel, borderColor: colors[warning ? 'danger' : 'border'] },
      ]}
    >
      <View style={moves ? styles.grip : styles.noGrip}>
        {moves && <Icon name="reorder-two-outline" size={24} color="faintText" />}
      </View>
      {!isTypeLarge && <DocumentThumbnail document={document} style={styles.thumbnail} />}
      <View accessible {...moves} style={styles.words}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="meta" color={warning ? 'danger' : 'secondText'} numberOfLines={factLines}>
          {warning ?? lengthOf(document)}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  grip: { width: TOUCH_TARGET, alignItems: 'center' },
  noGrip: { width: SPACE.md },
  thumbnail: {
    width: 40,
    height: 50,
    marginRight: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.thumbnail,
  },
  words: { flex: 1, gap: 2 },
});
