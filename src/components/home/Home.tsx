import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { JobStatusCard } from '@/components/jobs/JobStatusCard';
import { UnfinishedScanCard } from '@/components/scan/UnfinishedScanCard';
import { UnfinishedForms } from '@/components/tools/UnfinishedForms';
import { Screen } from '@/components/ui/Screen';
import { ABOVE_TAB_BAR, ToastBar } from '@/components/ui/ToastBar';
import { pageEditorOf } from '@/hooks/navigation';
import { useServices } from '@/hooks/useServices';
import { useJobs } from '@/store/jobs';
import { attempt } from '@/store/notices';
import { useScans } from '@/store/scans';
import { SPACE } from '@/theme/metrics';

import { Band } from './Band';
import { Recents } from './Recents';
import { ToolTiles } from './ToolTiles';

export function Home() {
  const { jobs } = useServices();
  const cards = useJobs((state) => state.cards);
  const unfinished = useScans((state) => state.unfinished);

  return (
    <Screen isTab hasBand>
      <Band />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.cards}>
          {cards.map((card) => (
            <JobStatusCard
              key={card.id}
              card={card}
              onDismiss={() => attempt(jobs.dismiss(card.id))}
            />
          ))}
          {unfinished.map((scan) => (
            <UnfinishedScanCard
              key={scan.session.id}
              scan={scan}
              onResume={(id) => router.navigate(pageEditorOf(id))}
            />
          ))}
          <UnfinishedForms />
          <ToolTiles />
        </View>
        <Recents />
      </ScrollView>
      <ToastBar bottom={ABOVE_TAB_BAR} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xxl, paddingTop: SPACE.lg, paddingBottom: SPACE.huge },
  cards: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
