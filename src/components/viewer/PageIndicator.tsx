import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { DARK } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';

import { GoToPageDialog } from './GoToPageDialog';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  onGo(pageIndex: number): void;
}

/** No text shows through it, and its rim tells it from the dark stage. */
export const SOLID_PILL = { backgroundColor: DARK.panel, borderColor: DARK.border, borderWidth: 1 };

export function PageIndicator({ pageIndex, pageCount, onGo }: PageIndicatorProps) {
  const [isAsking, setIsAsking] = useState(false);
  const place = `${pageIndex + 1} of ${pageCount}`;

  if (pageCount === 1) {
    return (
      <View style={[styles.indicator, styles.inert]}>
        <Pill text={place} style={SOLID_PILL} />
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
        <Pill text={place} icon="chevron-expand" style={SOLID_PILL} />
      </Touchable>
      {isAsking && (
        <GoToPageDialog pageCount={pageCount} onGo={onGo} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
});
