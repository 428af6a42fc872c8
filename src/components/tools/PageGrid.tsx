import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { holdsPage, type PageRange } from '@/domain/pageRanges';
import type { StoredPath } from '@/domain/ports/files';
import { usePageThumbnails } from '@/hooks/tools/usePageThumbnails';
import { OPACITY, RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

interface PageGridProps {
  path: StoredPath;
  pageCount: number;
  ranges: PageRange[];
  tagOf(rangeIndex: number): string;
  onToggle(page: number): void;
}

const FIRST_SHOWN = 12;
const MORE_SHOWN = 48;

/** A PDF's pages, with a tag on each that is chosen. */
export function PageGrid({ path, pageCount, ranges, tagOf, onToggle }: PageGridProps) {
  const colors = useColors();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const count = Math.min(limit, pageCount);
  const pictures = usePageThumbnails(path, count);

  function renderPage(page: number) {
    const rangeIndex = ranges.findIndex((range) => holdsPage(range, page));
    const isChosen = rangeIndex >= 0;
    const isLeftOut = !isChosen && ranges.length > 0;
    const picture = pictures.at(page - 1);
    return (
      <Touchable
        key={page}
        role="checkbox"
        aria-label={`Page ${page}`}
        aria-checked={isChosen}
        onPress={() => onToggle(page)}
        style={styles.cell}
      >
        <View
          style={[
            styles.page,
            { backgroundColor: colors.paper, borderColor: colors[isChosen ? 'primary' : 'border'] },
            isLeftOut && styles.leftOut,
          ]}
        >
          {picture && (
            <Image
              aria-hidden
              source={{ uri: picture }}
              cachePolicy="none"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
          {isChosen && (
            <Text
              variant="badge"
              color="onFill"
              isCentered
              numberOfLines={1}
              style={{ backgroundColor: colors.primaryFill }}
            >
              {tagOf(rangeIndex)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="secondText" isCentered>
          {page}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.grid}>
        {Array.from({ length: count }, (_, index) => renderPage(index + 1))}
      </View>
      {count < pageCount && (
        <Button label="Show more pages" look="text" onPress={() => setLimit(limit + MORE_SHOWN)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '25%', maxWidth: 120, gap: 2, padding: SPACE.xs },
  page: {
    aspectRatio: 0.75,
    justifyContent: 'flex-end',
    borderWidth: 2,
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
  },
  leftOut: { opacity: OPACITY.disabled },
});
