import { ScrollView, StyleSheet, View } from 'react-native';

import { LARGEST_LABEL_SCALE } from '@/components/ui/BarButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FUNCTION_KEYS } from '@/hooks/office/sheet/formulaText';
import type { SheetDesk } from '@/hooks/office/sheet/sheetDesk';
import { attempt } from '@/store/notices';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

interface QuickKeysProps {
  typing: SheetDesk['typing'];
  hasNumberPad: boolean;
  onSwitchPad(): void;
}

const SIGNS = {
  '=': 'Equals',
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Times',
  '/': 'Divided by',
  '(': 'Open bracket',
  ')': 'Close bracket',
  ':': 'Colon',
  ',': 'Comma',
};

function Key({ face, label = face, onPress }: { face: string; label?: string; onPress(): void }) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.key}>
      <View style={[styles.face, { backgroundColor: colors.inset }]}>
        <Text
          variant={face.length > 1 ? 'strong' : 'barTitle'}
          maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
        >
          {face}
        </Text>
      </View>
    </Touchable>
  );
}

/** What a formula needs, and a phone's keyboard hides on its second and third pages. */
export function QuickKeys({ typing, hasNumberPad, onSwitchPad }: QuickKeysProps) {
  const [equals, ...signs] = Object.entries(SIGNS).map(([sign, label]) => (
    <Key key={sign} face={sign} label={label} onPress={() => typing.pressSign(sign)} />
  ));
  const [sum, ...functions] = FUNCTION_KEYS.map((name) => (
    <Key key={name} face={name} onPress={() => attempt(typing.pressFunction(name))} />
  ));
  return (
    <ScrollView
      horizontal
      role="toolbar"
      accessibilityLabel="Formula keys"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      <Key
        face={hasNumberPad ? 'ABC' : '123'}
        label={hasNumberPad ? 'Show letters' : 'Show the number pad'}
        onPress={onSwitchPad}
      />
      {[equals, sum, ...signs, ...functions]}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  keys: { alignItems: 'center', paddingHorizontal: 5 },
  key: { paddingVertical: SPACE.xs, paddingHorizontal: 3 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.thumbnail,
  },
});
