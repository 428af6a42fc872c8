import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageRegion } from '@/domain/openPdf';

interface PatchesProps {
  rects: PageRegion[];
  color: string;
  unitsPerPt: number;
  testID?: string;
}

const SIDE = 16;

/** Rectangles of colour on a page. Each is stretched into place, as layout would round it to a pixel. */
export const Patches = memo(function Patches({ rects, color, unitsPerPt, testID }: PatchesProps) {
  return rects.map(({ leftPt, topPt, widthPt, heightPt }, index) => {
    const transform = [
      { translateX: (leftPt + widthPt / 2) * unitsPerPt - SIDE / 2 },
      { translateY: (topPt + heightPt / 2) * unitsPerPt - SIDE / 2 },
      { scaleX: (widthPt * unitsPerPt) / SIDE },
      { scaleY: (heightPt * unitsPerPt) / SIDE },
    ];
    return (
      <View
        key={index}
        testID={testID}
        style={[styles.patch, { transform, backgroundColor: color }]}
      />
    );
  });
});

const styles = StyleSheet.create({
  patch: { position: 'absolute', left: 0, top: 0, width: SIDE, height: SIDE },
});
