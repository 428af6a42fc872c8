import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ReorderStrip } from '@/components/ui/ReorderStrip';
import { STRIP_ITEM_BORDER, StripItem } from '@/components/ui/StripItem';
import type { ScanPage } from '@/domain/scan';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { PageThumbnail } from '../PageThumbnail';
import { FILTER_LABELS } from './filterLabels';

interface PageStripProps {
  pages: ScanPage[];
  currentIndex: number;
  isCompact: boolean;
  onSelect(index: number): void;
  onMove(page: ScanPage, toIndex: number): Promise<void>;
}

export function PageStrip({ pages, currentIndex, isCompact, onSelect, onMove }: PageStripProps) {
  const colors = useColors();
  const picture = isCompact ? { width: 44, height: 56 } : { width: 54, height: 74 };
  const itemSize = {
    width: picture.width + 2 * STRIP_ITEM_BORDER,
    height: picture.height + 2 * STRIP_ITEM_BORDER,
  };

  function renderPage(page: ScanPage, index: number) {
    const isUnsure = page.cropSource === 'unsure';
    return (
      <StripItem
        label={`Page ${index + 1}, ${FILTER_LABELS[page.filter]}${isUnsure ? ', check the crop' : ''}`}
        index={index}
        count={pages.length}
        isCurrent={page.id === pages[currentIndex].id}
        onSelect={() => onSelect(index)}
        onMove={(toIndex) => onMove(page, toIndex)}
      >
        <PageThumbnail page={page} size={picture} />
        {isUnsure && (
          <View style={[styles.flag, { backgroundColor: colors.warningFill }]}>
            <Icon name="crop" size={14} color="onFill" />
          </View>
        )}
      </StripItem>
    );
  }

  return (
    <View role="tablist" aria-label="Pages" style={styles.strip}>
      <ReorderStrip
        items={pages}
        itemSize={itemSize}
        currentIndex={currentIndex}
        renderItem={renderPage}
        onMove={onMove}
        onSlowPress={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: SPACE.md },
  flag: {
    position: 'absolute',
    minWidth: 18,
    alignItems: 'center',
    borderRadius: RADIUS.badge + 1,
    top: 3,
    left: 3,
    paddingVertical: 2,
  },
});
