import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardHead } from '@/components/ui/CardHead';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

interface GreenCardProps {
  name: string;
  detail: string;
  figures?: ReactNode;
  notes: string[];
  onDismiss?(): void;
  /** Its buttons. */
  children: ReactNode;
}

export function GreenCard({ name, detail, figures, notes, onDismiss, children }: GreenCardProps) {
  const colors = useColors();
  return (
    <View collapsable={false} role="group" aria-label={`${name} is ready`} aria-live="polite">
      <LinearGradient
        colors={[colors.successFill, colors.successFillEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.card}
      >
        <CardHead
          isOnFill
          title={name}
          detail={detail}
          onDismiss={onDismiss}
          picture={
            <View style={[styles.tick, { backgroundColor: colors.veil }]}>
              <Icon name="checkmark" size={26} color="onFill" />
            </View>
          }
        />
        {figures}
        {notes.map((note) => (
          <Text key={note} variant="meta" color="onFill">
            {note}
          </Text>
        ))}
        <ButtonRow>{children}</ButtonRow>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: SPACE.lg, borderRadius: RADIUS.card },
  tick: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
