import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { SPACE } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface CardHeadProps {
  picture: ReactNode;
  title: string;
  detail: string;
  isOnFill?: boolean;
  onDismiss?(): void;
}

export function CardHead({ picture, title, detail, isOnFill, onDismiss }: CardHeadProps) {
  const secondColor = isOnFill ? 'onFill' : 'secondText';
  const isTypeLarge = useIsTypeLarge();
  return (
    <View style={styles.head}>
      {!isTypeLarge && picture}
      <View style={styles.words}>
        <Text variant="rowTitle" color={isOnFill ? 'onFill' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta" color={secondColor}>
          {detail}
        </Text>
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color={secondColor}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
  dismiss: { alignSelf: 'flex-start', margin: -SPACE.sm },
});
