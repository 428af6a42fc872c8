import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Pill } from '@/components/ui/Pill';
import type { PageTexts } from '@/hooks/viewer/pageTexts';
import { SPACE } from '@/theme/metrics';

import { SOLID_PILL } from './PageIndicator';

/** Says why Select or Search is waiting. */
export function ReadingNotice({ texts }: { texts: PageTexts }) {
  const pageIndex = useStore(texts.store, ({ beingRead }) => beingRead.at(0));
  return (
    <View collapsable={false} aria-live="polite" style={styles.notice}>
      {pageIndex !== undefined && (
        <Pill
          text={`Reading scanned page ${pageIndex + 1}…`}
          icon="text-outline"
          style={SOLID_PILL}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: SPACE.lg, alignSelf: 'center', pointerEvents: 'none' },
});
