import { ScrollView, StyleSheet, View } from 'react-native';

import { TYPE_LOOKS } from '@/components/library/documentLooks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { Document, DocumentType } from '@/domain/document';
import { SPACE } from '@/theme/metrics';
import { formatSize, joinFacts } from '@/utils/wording';

const KINDS: Partial<Record<DocumentType, string>> = {
  docx: 'Word document',
  xlsx: 'Excel workbook',
  pptx: 'PowerPoint presentation',
};

/** Stands for a file that is kept here and read in another app. */
export function FileCard({ document, onShare }: { document: Document; onShare(): void }) {
  const { name, type, sizeBytes } = document;
  const { label, icon, accent } = TYPE_LOOKS[type];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <View style={styles.facts}>
          <TintedIcon name={icon} accent={accent} size={72} />
          <Text variant="title" isCentered style={styles.name}>
            {name}
          </Text>
          <Text color="secondText" isCentered>
            {joinFacts(KINDS[type] ?? label, formatSize(sizeBytes))}
          </Text>
        </View>
        <Button label="Share to another app" icon="share-social-outline" onPress={onShare} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  card: { width: '100%', maxWidth: 400, gap: SPACE.xxl, padding: SPACE.xxl },
  facts: { alignItems: 'center', gap: SPACE.xs },
  name: { alignSelf: 'stretch', marginTop: SPACE.md },
});
