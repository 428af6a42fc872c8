import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DocumentChooser } from '@/components/library/DocumentChooser';
import { ItemRow } from '@/components/library/ItemRow';
import { TOOLS } from '@/components/tools/toolList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Document } from '@/domain/document';
import { openReading } from '@/hooks/navigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePorts } from '@/hooks/usePorts';
import { useServices } from '@/hooks/useServices';
import { SPACE } from '@/theme/metrics';
import { formatDay } from '@/utils/wording';

import { SCRIPTS_READ } from './scriptWording';

interface OcrSourcesProps {
  onChoose(documents: Document[]): void;
  onGallery(): void;
}

const { icon, accent, hint, chooseLabel, types } = TOOLS.ocr;
const PURPOSE = `${hint} Deckle reads ${SCRIPTS_READ} print.`;

/** Where a picture or PDF can come from, over the results that are kept from earlier. */
export function OcrSources({ onChoose, onGallery }: OcrSourcesProps) {
  const { clock } = usePorts();
  const results = useLiveQuery('library', useServices().ocr.listResults);
  const [isChoosing, setIsChoosing] = useState(false);
  if (!results) return null;

  const sources = (
    <>
      <Button label={chooseLabel} icon="folder-open-outline" onPress={() => setIsChoosing(true)} />
      <ButtonRow>
        <Button
          label="Camera"
          icon="camera-outline"
          look="tinted"
          onPress={() => router.navigate('/tools/ocr-camera')}
        />
        <Button label="Gallery" icon="images-outline" look="tinted" onPress={onGallery} />
      </ButtonRow>
    </>
  );

  return (
    <>
      {results.length === 0 ? (
        <EmptyState icon={icon} accent={accent} hint={PURPOSE}>
          {sources}
        </EmptyState>
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.sources}>
            <Text color="secondText">{PURPOSE}</Text>
            {sources}
          </View>
          <Section title="Earlier results">
            {results.map(({ document, readAt }) => (
              <ItemRow
                key={document.id}
                item={document}
                status={
                  <Text variant="caption" color="secondText">
                    {formatDay(readAt, clock.now())}
                  </Text>
                }
                onPress={() => openReading(document.id)}
              />
            ))}
          </Section>
        </ScrollView>
      )}
      {isChoosing && (
        <DocumentChooser
          title={chooseLabel}
          types={types}
          onChoose={onChoose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xxl, padding: SPACE.lg, paddingTop: SPACE.sm },
  sources: { gap: SPACE.md },
});
