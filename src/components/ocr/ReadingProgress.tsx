import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { describeProgress } from '@/components/jobs/ProgressCard';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { JobCard } from '@/domain/job';
import { goBack } from '@/hooks/navigation';
import { useJobProgress } from '@/hooks/useJob';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

export function ReadingProgress({ card }: { card: JobCard }) {
  const colors = useColors();
  const { jobs } = useServices();
  const progress = useJobProgress(card.id);

  function cancel() {
    attempt(jobs.cancel(card.id));
    goBack();
  }

  return (
    <ScrollView contentContainerStyle={styles.stage}>
      <View style={styles.column}>
        <ActivityIndicator accessibilityLabel="Reading" size="large" color={colors.primary} />
        <Text role="status" aria-live="polite" variant="title" isCentered>
          {progress?.total === 1 ? 'Reading the text' : describeProgress(card, progress)}
        </Text>
        {progress && progress.total > 1 && (
          <ProgressBar label={card.title} share={progress.done / progress.total} />
        )}
        <Text color="secondText" isCentered>
          It is read on this phone. You can leave this screen: the result will be on Home.
        </Text>
        <Button label="Cancel" look="plain" onPress={cancel} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xxl },
  column: { width: '100%', maxWidth: 280, gap: SPACE.lg },
});
