import { ScrollView, StyleSheet, View } from 'react-native';

import { DocumentTile } from '@/components/library/DocumentTile';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openDocument } from '@/hooks/navigation';
import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { useLibrary } from '@/store/library';
import { SPACE } from '@/theme/metrics';

export function Recents() {
  const recents = useLibrary((state) => state.recents);
  const isTypeLarge = useIsTypeLarge();
  if (!recents) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" style={styles.title}>
        Recents
      </Text>
      {recents.length === 0 ? (
        <Card style={styles.empty}>
          <Icon name="time-outline" color="faintText" />
          <Text color="secondText" style={styles.hint}>
            No recent files. Scan or import to start.
          </Text>
        </Card>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {recents.map((document) => (
            <View key={document.id} style={isTypeLarge ? styles.wideSlot : styles.slot}>
              <DocumentTile document={document} onOpen={openDocument} />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md },
  title: { paddingHorizontal: SPACE.xl },
  strip: { alignItems: 'flex-start', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    marginHorizontal: SPACE.lg,
  },
  hint: { flex: 1 },
  slot: { width: 144 },
  wideSlot: { width: 240 },
});
