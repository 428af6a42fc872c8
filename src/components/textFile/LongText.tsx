import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { textBlocks } from '@/hooks/textFile/textBlocks';
import { SPACE, TOUCH_TARGET } from '@/theme/metrics';

interface LongTextProps {
  text: string;
  /** Follows the last line. */
  footer?: ReactElement | false;
}

const TOAST_CLEARANCE = TOUCH_TARGET + SPACE.xxl;

// The next row starts a line by itself. A space holds the height of an empty last line.
const shown = (block: string) => block.replace(/\n$/, '').replace(/(^|\n)$/, '$1 ');

const renderBlock = ({ item }: { item: string }) => (
  <Text selectable variant="input" style={[styles.column, styles.text]}>
    {shown(item)}
  </Text>
);

/** Selectable text, of which only what is near the screen is laid out. */
export function LongText({ text, footer }: LongTextProps) {
  const blocks = useMemo(() => textBlocks(text), [text]);
  return (
    <FlashList
      data={blocks}
      renderItem={renderBlock}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.lg, paddingBottom: TOAST_CLEARANCE },
  column: { width: '100%', maxWidth: 720, alignSelf: 'center', paddingHorizontal: SPACE.xl },
  text: { lineHeight: 25 },
  footer: { paddingTop: SPACE.xl },
});
