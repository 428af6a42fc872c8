import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { StoredImage } from '@/components/ui/StoredImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Signature } from '@/domain/marks';
import { useSignatures } from '@/hooks/signatures/useSignatures';
import { shieldFromSecondTap } from '@/store/tapShield';
import { ON_PAPER } from '@/theme/inks';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

interface SignatureStripProps {
  onChoose(signature: Signature): void;
  onAdd(): void;
}

export function SignatureStrip({ onChoose, onAdd }: SignatureStripProps) {
  const colors = useColors();
  const { saved = [], remove } = useSignatures();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.strip}
    >
      <Touchable
        aria-label="New signature"
        onPress={onAdd}
        style={[styles.add, { borderColor: colors.primary }]}
      >
        <Icon name="add" size={18} color="primary" />
        <Text variant="strong" color="primary">
          {saved.length > 0 ? 'New' : 'New signature'}
        </Text>
      </Touchable>
      {saved.map((signature) => (
        <Touchable
          key={signature.id}
          aria-label={signature.label}
          onPress={() => {
            onChoose(signature);
            shieldFromSecondTap();
          }}
          onLongPress={() => remove(signature)}
          style={[styles.card, { backgroundColor: colors.paper }]}
        >
          <StoredImage path={signature.imagePath} contentFit="contain" style={styles.picture} />
        </Touchable>
      ))}
      {saved.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label="Manage signatures"
          color="secondText"
          onPress={() => router.navigate('/signatures')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // On Android, a child that grows stretches its tray across the screen.
  scroller: { flexGrow: 0 },
  strip: { gap: SPACE.sm, padding: SPACE.sm },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.thumbnail,
  },
  card: {
    width: 92,
    padding: 6,
    borderWidth: 1,
    borderRadius: RADIUS.thumbnail,
    borderColor: ON_PAPER.rule,
  },
  picture: { flex: 1, pointerEvents: 'none' },
});
