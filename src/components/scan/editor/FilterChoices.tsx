import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SCAN_FILTERS, type ScanFilter, type ScanPage } from '@/domain/scan';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { PageThumbnail } from '../PageThumbnail';
import { FILTER_LABELS } from './filterLabels';

interface FilterChoicesProps {
  page: ScanPage;
  isCompact: boolean;
  onChoose(filter: ScanFilter): void;
}

const GAP = 6;
const BORDER = 2;
const PADDING = 2;

export function FilterChoices({ page, isCompact, onChoose }: FilterChoicesProps) {
  const colors = useColors();
  const [row, onLayout] = useLayoutSize();
  const tileWidth = ((row?.width ?? 0) + GAP) / SCAN_FILTERS.length - GAP;
  const size = {
    width: Math.max(0, Math.floor(tileWidth) - 2 * (BORDER + PADDING)),
    height: isCompact ? 32 : 48,
  };
  const resting = { backgroundColor: colors.inset, borderColor: colors.inset };
  const active = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label="Filter" onLayout={onLayout} style={styles.row}>
      {SCAN_FILTERS.map((filter) => {
        const isChosen = filter === page.filter;
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(filter)}
            style={[styles.choice, isChosen ? active : resting]}
          >
            <PageThumbnail page={page} filter={filter} size={size} isCloseUp />
            <Text
              variant="caption"
              color={isChosen ? 'onPrimaryTint' : 'secondText'}
              maxFontSizeMultiplier={1.15}
            >
              {FILTER_LABELS[filter]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, marginHorizontal: SPACE.lg },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    padding: PADDING,
    borderWidth: BORDER,
    borderRadius: RADIUS.control,
  },
});
