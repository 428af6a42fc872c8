import { StyleSheet, View } from 'react-native';

import type { Inks } from '@/theme/inks';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { type RadioChoice, RadioRow } from './RadioRow';

export function InkChoices({ inks, ...choice }: RadioChoice<string> & { inks: Inks }) {
  const colors = useColors();
  const renderInk = (color: string, isChosen: boolean) => (
    <View style={[styles.ring, { borderColor: colors[isChosen ? 'primary' : 'clear'] }]}>
      <View style={[styles.disc, { backgroundColor: color, borderColor: colors.faintText }]} />
    </View>
  );
  return <RadioRow label="Colour" values={inks} renderFace={renderInk} {...choice} />;
}

const styles = StyleSheet.create({
  ring: { padding: 2.5, borderWidth: 2.5, borderRadius: RADIUS.round },
  // The rim keeps white ink in sight on a light card, and black on a dark one.
  disc: { width: 28, height: 28, borderWidth: 1, borderRadius: RADIUS.round },
});
