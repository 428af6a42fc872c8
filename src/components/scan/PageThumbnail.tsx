import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { ScanFilter, ScanPage } from '@/domain/scan';
import { usePagePictures } from '@/hooks/scan/useScan';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { fitInside, type Size } from '@/utils/fit';

import { turnedAspect, TurnedPicture } from './TurnedPicture';

interface PageThumbnailProps {
  page: ScanPage;
  size: Size;
  filter?: ScanFilter;
  /** Fills the frame with the top of the page, instead of showing all of it. */
  isCloseUp?: boolean;
}

export function PageThumbnail({ page, size, filter = page.filter, isCloseUp }: PageThumbnailProps) {
  const colors = useColors();
  const { previews, error } = usePagePictures(page);
  const preview = previews[filter];
  const frame = [styles.frame, size, { backgroundColor: colors.stage }];

  if (!preview) {
    return (
      <View aria-hidden style={frame}>
        {error ? (
          <Icon name="alert-circle-outline" color="danger" />
        ) : (
          <ActivityIndicator color={colors.faintText} />
        )}
      </View>
    );
  }

  const aspect = turnedAspect(preview, page.rotation);
  const coveringWidth = Math.max(size.width, size.height * aspect);
  const bounds = isCloseUp ? { width: coveringWidth, height: Infinity } : size;
  return (
    <View style={[frame, isCloseUp && styles.fromTop]}>
      <TurnedPicture
        key={page.id}
        path={preview.path}
        rotation={page.rotation}
        size={fitInside(aspect, bounds)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
  },
  fromTop: { justifyContent: 'flex-start' },
});
