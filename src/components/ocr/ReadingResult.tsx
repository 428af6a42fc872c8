import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { JobSheet } from '@/components/jobs/JobSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PinnedFoot } from '@/components/ui/PinnedFoot';
import { Text } from '@/components/ui/Text';
import type { Reading } from '@/domain/ocr';
import { goHome } from '@/hooks/navigation';
import { useBusy } from '@/hooks/useBusy';
import { useJobCard } from '@/hooks/useJob';
import { useServices } from '@/hooks/useServices';
import { SPACE } from '@/theme/metrics';

import { ReadText } from './ReadText';

export function ReadingResult({ reading }: { reading: Reading }) {
  const { ocr } = useServices();
  const [jobId, setJobId] = useState<string | null>(null);
  const [isQueueing, whileQueueing] = useBusy();
  const { card, isLoading } = useJobCard(jobId);
  const isSaving = isQueueing || isLoading;
  const saveAs = (type: 'txt' | 'docx') => () =>
    whileQueueing(async () => setJobId(await ocr.save(reading.documentId, { type })));

  return (
    <>
      {reading.note ? (
        <Text role="alert" variant="meta" color="warning" style={styles.note}>
          {reading.note}
        </Text>
      ) : null}
      <ReadText text={reading.text} />
      <PinnedFoot>
        <ButtonRow>
          <Button label="Save TXT" look="plain" isDisabled={isSaving} onPress={saveAs('txt')} />
          <Button label="Export DOCX" isDisabled={isSaving} onPress={saveAs('docx')} />
        </ButtonRow>
      </PinnedFoot>
      {card && (
        <JobSheet
          card={card}
          backLabel="Back to text"
          onBack={() => setJobId(null)}
          onDone={goHome}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.xl },
});
