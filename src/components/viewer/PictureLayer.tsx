import { Image } from 'expo-image';
import { Fragment, memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { renderSizeOf } from '@/domain/ports/pdfReader';
import type { Detail, PagePictures } from '@/hooks/viewer/pagePictures';
import type { PlacedPage } from '@/hooks/viewer/placedPage';
import { LIGHT } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { PaletteContext } from '@/theme/palette';
import type { Size } from '@/utils/fit';

import { placedAt } from './placement';

/** A view that shows part of a page. It is never larger than a picture that a phone can draw. */
export interface Tile extends Size {
  leftPt: number;
  topPt: number;
  /** The view's units to a point. */
  scale: number;
}

interface PictureLayerProps {
  page: PlacedPage;
  pictures: PagePictures | undefined;
  drawOver?(tile: Tile): ReactNode;
}

const Picture = memo(function Picture({ uri }: { uri: string }) {
  // With `fill`, expo-image neither reduces the picture to the view nor decodes it anew on a resize.
  return (
    <Image source={{ uri }} cachePolicy="none" contentFit="fill" style={StyleSheet.absoluteFill} />
  );
});

/**
 * A PDF page as the reader drew it: the whole of it, and over that the sharp part in view. Each
 * picture has its own drawing of the marks, so the sharp one hides the stretched one.
 */
export function PictureLayer({ page, pictures = {}, drawOver }: PictureLayerProps) {
  const { whole, details, damage } = pictures;
  const { widthPt, heightPt, unitsPerPt } = page;
  const pixelRatio = useWindowDimensions().scale;

  /** Laid out at its own pixels and scaled, so that the page's zoom brings it back to them. */
  function placed({ region, pxPerPt }: Pick<Detail, 'region' | 'pxPerPt'>, picture?: ReactNode) {
    const { leftPt, topPt } = region;
    const scale = pxPerPt / pixelRatio;
    const size = { width: region.widthPt * scale, height: region.heightPt * scale };
    const transform = placedAt(leftPt * unitsPerPt, topPt * unitsPerPt, unitsPerPt / scale, size);
    return (
      <View style={[styles.tile, size, { transform }]}>
        {picture}
        {drawOver?.({ leftPt, topPt, scale, ...size })}
      </View>
    );
  }

  if (!whole) return <BlankPage damage={damage} />;
  const pxPerPt = renderSizeOf(page, whole.widthPx).widthPx / widthPt;
  return (
    <>
      <Picture uri={whole.uri} />
      {drawOver && placed({ region: { leftPt: 0, topPt: 0, widthPt, heightPt }, pxPerPt })}
      {details?.map((detail) => (
        <Fragment key={detail.id}>{placed(detail, <Picture uri={detail.uri} />)}</Fragment>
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
  tile: { position: 'absolute', left: 0, top: 0 },
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
