import { StyleSheet, View } from 'react-native';

import type { Inks } from '@/theme/inks';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Touchable } from './Touchable';

interface InkChoicesProps {
  inks: Inks;
  chosen: string;
  onChoose(color: string): void;
}

export function InkChoices({ inks, chosen, onChoose }: InkChoicesProps) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {Object.entries(inks).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === chosen}
          onPress={() => onChoose(color)}
          style={styles.centered}
        >
          <View
            style={[styles.ring, { borderColor: colors[color === chosen ? 'primary' : 'clear'] }]}
          >
            <View
              style={[styles.disc, { backgroundColor: color, borderColor: colors.faintText }]}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2.5, borderWidth: 2.5, borderRadius: RADIUS.round },
  // The rim keeps white ink in sight on a light card, and black on a dark one.
  disc: { width: 28, height: 28, borderWidth: 1, borderRadius: RADIUS.round },
});
