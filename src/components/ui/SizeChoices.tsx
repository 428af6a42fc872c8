import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { type RadioChoice, RadioRow } from './RadioRow';

export interface SizeScale {
  label: string;
  /** By their names. */
  sizes: Record<string, number>;
  Sample: ComponentType<{ size: number }>;
}

export function LineSample({ size }: { size: number }) {
  return <View style={[styles.line, { height: size, backgroundColor: useColors().text }]} />;
}

export function SizeChoices({ sizes, Sample, ...choice }: SizeScale & RadioChoice<number>) {
  const colors = useColors();
  const chosenLook = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  const renderSize = (size: number, isChosen: boolean) => (
    <View style={[styles.face, isChosen ? chosenLook : { borderColor: colors.clear }]}>
      <Sample size={size} />
    </View>
  );
  return <RadioRow values={sizes} renderFace={renderSize} {...choice} />;
}

const styles = StyleSheet.create({
  face: {
    width: 42,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  line: { width: 22, borderRadius: RADIUS.round },
});
