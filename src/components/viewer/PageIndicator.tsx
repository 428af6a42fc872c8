import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import type { PageLayout } from '@/hooks/viewer/pageLayout';
import { useCurrentPage } from '@/hooks/viewer/useCurrentPage';
import type { LiveViewpoint } from '@/hooks/viewer/useViewpoint';
import { DARK } from '@/theme/colors';
import { SPACE, TOUCH_TARGET } from '@/theme/metrics';

import { GoToPageDialog } from './GoToPageDialog';

interface PageIndicatorProps {
  layout: PageLayout;
  viewpoint: LiveViewpoint;
}

export const INDICATOR_ROOM = TOUCH_TARGET + SPACE.sm;

export function PageIndicator({ layout, viewpoint }: PageIndicatorProps) {
  const { pageIndex, jumpTo } = useCurrentPage(layout, viewpoint);
  const [isAsking, setIsAsking] = useState(false);
  const pageCount = layout.frames.length;
  const place = `${pageIndex + 1} of ${pageCount}`;

  if (pageCount === 1) {
    return (
      <View style={[styles.indicator, styles.inert]}>
        <Pill text={place} style={styles.pill} />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={`Page ${place}. Go to page`}
        onPress={() => setIsAsking(true)}
        style={styles.indicator}
      >
        <Pill text={place} icon="chevron-expand" style={styles.pill} />
      </Touchable>
      {isAsking && (
        <GoToPageDialog pageCount={pageCount} onGo={jumpTo} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    bottom: SPACE.sm,
    minHeight: TOUCH_TARGET,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  // Solid, so that no text shows through, and with a rim that tells it from the dark stage.
  pill: { backgroundColor: DARK.panel, borderColor: DARK.border, borderWidth: 1 },
  inert: { pointerEvents: 'none' },
});
