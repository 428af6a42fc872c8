import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SlideTextBox } from '@/domain/slides';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

interface BoxListProps {
  boxes: SlideTextBox[];
  onChoose(box: SlideTextBox): void;
}

/** The slide's texts as rows: on a phone most of its boxes are too small to read or to hit. */
export function BoxList({ boxes, onChoose }: BoxListProps) {
  const colors = useColors();
  const listed = boxes.filter(({ text, isPrompt }) => isPrompt || text.trim() !== '');
  const isTitle = ({ label }: SlideTextBox) => label === 'Title';

  const renderBox = ({ item: box }: { item: SlideTextBox }) => (
    <Touchable
      aria-label={`${box.label}: ${box.text || 'empty'}`}
      onPress={() => onChoose(box)}
      style={[styles.row, { backgroundColor: colors.panel, borderColor: colors.border }]}
    >
      <View style={styles.words}>
        <Text variant="caption" color="faintText">
          {box.label}
        </Text>
        <Text color={box.isPrompt ? 'faintText' : 'text'} numberOfLines={3}>
          {box.isPrompt ? 'Tap to add text' : box.text.trim()}
        </Text>
      </View>
      <Icon name="create-outline" size={20} color="faintText" />
    </Touchable>
  );

  return (
    <FlashList
      data={[...listed.filter(isTitle), ...listed.filter((box) => !isTitle(box))]}
      keyExtractor={({ number }) => String(number)}
      renderItem={renderBox}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <Text color="secondText" isCentered style={styles.none}>
          This slide has no text to edit.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginBottom: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
  none: { padding: SPACE.xxl },
});
