import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { moveActions } from '@/components/ui/moveActions';
import { ReorderStrip } from '@/components/ui/ReorderStrip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ScanPage } from '@/domain/scan';
import { attempt } from '@/store/notices';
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

const BORDER = 2;

export function PageStrip({ pages, currentIndex, isCompact, onSelect, onMove }: PageStripProps) {
  const colors = useColors();
  const picture = isCompact ? { width: 44, height: 56 } : { width: 54, height: 74 };
  const itemSize = { width: picture.width + 2 * BORDER, height: picture.height + 2 * BORDER };

  function renderPage(page: ScanPage, index: number) {
    const isCurrent = page.id === pages[currentIndex].id;
    const isUnsure = page.cropSource === 'unsure';
    return (
      <Touchable
        role="tab"
        aria-selected={isCurrent}
        aria-label={`Page ${index + 1}, ${FILTER_LABELS[page.filter]}${isUnsure ? ', check the crop' : ''}`}
        {...moveActions(index, pages.length, (toIndex) => attempt(onMove(page, toIndex)))}
        onPress={() => onSelect(index)}
        style={[styles.page, { borderColor: colors[isCurrent ? 'primary' : 'border'] }]}
      >
        <PageThumbnail page={page} size={picture} />
        <View
          style={[
            styles.tag,
            styles.number,
            { backgroundColor: colors[isCurrent ? 'primaryFill' : 'shade'] },
          ]}
        >
          <Text variant="badge" color="onFill" maxFontSizeMultiplier={1.3}>
            {index + 1}
          </Text>
        </View>
        {isUnsure && (
          <View style={[styles.tag, styles.flag, { backgroundColor: colors.warningFill }]}>
            <Icon name="crop" size={14} color="onFill" />
          </View>
        )}
      </Touchable>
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
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: SPACE.md },
  page: { borderWidth: BORDER, borderRadius: RADIUS.thumbnail + BORDER },
  tag: { position: 'absolute', minWidth: 18, alignItems: 'center', borderRadius: RADIUS.badge + 1 },
  number: { right: 3, bottom: 3, paddingVertical: 1, paddingHorizontal: SPACE.xs },
  flag: { top: 3, left: 3, paddingVertical: 2 },
});
