import { Image } from 'expo-image';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Detail, PagePictures } from '@/hooks/viewer/pagePictures';
import { LIGHT } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { PaletteContext } from '@/theme/palette';

import { placedAt } from './placement';

interface PictureLayerProps {
  pictures: PagePictures | undefined;
  /** The page's scale at zoom 1. */
  unitsPerPt: number;
}

const Picture = memo(function Picture({ uri }: { uri: string }) {
  // With `fill`, expo-image neither reduces the picture to the view nor decodes it anew on a resize.
  return (
    <Image source={{ uri }} cachePolicy="none" contentFit="fill" style={StyleSheet.absoluteFill} />
  );
});

/** A PDF page as the reader drew it: the whole of it, and over that the sharp part in view. */
export function PictureLayer({ pictures = {}, unitsPerPt }: PictureLayerProps) {
  const { whole, details, damage } = pictures;
  const pixelRatio = useWindowDimensions().scale;

  /** Laid out at its own pixels and scaled down, so that the page's zoom brings it back to them. */
  function placeOf({ region, pxPerPt }: Detail) {
    const zoomedPerPt = pxPerPt / pixelRatio;
    const size = { width: region.widthPt * zoomedPerPt, height: region.heightPt * zoomedPerPt };
    const [x, y] = [region.leftPt * unitsPerPt, region.topPt * unitsPerPt];
    return { ...size, transform: placedAt(x, y, unitsPerPt / zoomedPerPt, size) };
  }

  if (!whole) return <BlankPage damage={damage} />;
  return (
    <>
      <Picture uri={whole.uri} />
      {details?.map((detail) => (
        <View key={detail.id} style={[styles.detail, placeOf(detail)]}>
          <Picture uri={detail.uri} />
        </View>
      ))}
    </>
  );
}

/** Paper is white in both themes. */
function BlankPage({ damage }: Pick<PagePictures, 'damage'>) {
  return (
    <View style={styles.blank}>
      {damage ? (
        <PaletteContext value={LIGHT}>
          <Icon name="warning-outline" size={28} color="warning" />
          <Text color="secondText">{damage}</Text>
        </PaletteContext>
      ) : (
        <ActivityIndicator color={LIGHT.faintText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { position: 'absolute', left: 0, top: 0 },
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
