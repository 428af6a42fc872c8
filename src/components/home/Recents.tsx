import { ScrollView, StyleSheet, View } from 'react-native';

import { DocumentTile } from '@/components/library/DocumentTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { openDocument } from '@/hooks/navigation';
import { useLibrary } from '@/store/library';
import { SPACE } from '@/theme/metrics';

export function Recents() {
  const recents = useLibrary((state) => state.recents);
  if (!recents) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" style={styles.title}>
        Recents
      </Text>
      {recents.length === 0 ? (
        <EmptyState icon="time-outline" hint="No recent files. Scan or import to start." />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {recents.map((document) => (
            <View key={document.id} style={styles.slot}>
              <DocumentTile document={document} onOpen={openDocument} />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: SPACE.md },
  title: { paddingHorizontal: SPACE.xl },
  strip: { alignItems: 'flex-start', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  slot: { width: 144 },
});
