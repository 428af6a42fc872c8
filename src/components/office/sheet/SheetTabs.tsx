import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SheetTab } from '@/domain/sheet';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

interface SheetTabsProps {
  tabs: readonly SheetTab[];
  current: number;
  onChoose(sheet: number): void;
}

// So much of the tab before the chosen one stays in view.
const LEAD = 96;

export const SheetTabs = memo(function SheetTabs({ tabs, current, onChoose }: SheetTabsProps) {
  const colors = useColors();
  const scroller = useRef<ScrollView>(null);
  const lefts = useRef<number[]>([]);
  const reveal = (sheet: number, animated: boolean) =>
    scroller.current?.scrollTo({ x: Math.max(0, (lefts.current[sheet] ?? 0) - LEAD), animated });
  useEffect(() => void reveal(current, true), [current]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      accessibilityLabel="Sheets"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {tabs.map(({ name, isHidden }, sheet) =>
        isHidden ? null : (
          <Touchable
            key={sheet}
            role="tab"
            aria-selected={sheet === current}
            onPress={() => onChoose(sheet)}
            onLayout={({ nativeEvent }) => {
              lefts.current[sheet] = nativeEvent.layout.x;
              if (sheet === current) reveal(sheet, false);
            }}
            style={styles.tab}
          >
            <Text
              variant="strong"
              color={sheet === current ? 'primary' : 'secondText'}
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_SCALE}
            >
              {name}
            </Text>
            {sheet === current && (
              <View style={[styles.underline, { backgroundColor: colors.primary }]} />
            )}
          </Touchable>
        ),
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  tab: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.lg },
  underline: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: RADIUS.badge,
    borderTopRightRadius: RADIUS.badge,
  },
});
