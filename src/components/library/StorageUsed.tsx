import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { useStorageUse } from '@/hooks/library/useStorageUse';
import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import type { StoragePart } from '@/services/library/storageUse';
import { type Accent, ACCENTS } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { countOf, formatSize, joinFacts } from '@/utils/wording';

import { FILTER_LABELS } from './FilterChips';

const PARTS: Record<StoragePart['kind'], { label: string; accent: Accent; noun?: string }> = {
  pdf: { label: FILTER_LABELS.pdf, accent: 'red', noun: 'file' },
  office: { label: FILTER_LABELS.office, accent: 'blue', noun: 'file' },
  images: { label: FILTER_LABELS.images, accent: 'violet', noun: 'file' },
  text: { label: FILTER_LABELS.text, accent: 'cyan', noun: 'file' },
  recycler: { label: 'Recycler', accent: 'amber', noun: 'file' },
  scans: { label: 'Unfinished scans', accent: 'pink', noun: 'page' },
  other: { label: 'Thumbnails and signatures', accent: 'green' },
};

const fillOf = ({ kind }: StoragePart) => ({ backgroundColor: ACCENTS[PARTS[kind].accent] });

export function StorageUsed() {
  const use = useStorageUse();
  const isTypeLarge = useIsTypeLarge();
  const parts = use?.parts.filter(({ fileCount }) => fileCount > 0) ?? [];
  return (
    <Card role="group" aria-label="Storage used" style={styles.card}>
      <View style={styles.head}>
        {!isTypeLarge && <TintedIcon name="pie-chart-outline" accent="cyan" size={38} />}
        <View style={styles.words}>
          <Text variant="rowTitle">Storage used</Text>
          <Text variant="meta" color="secondText">
            {use
              ? joinFacts(formatSize(use.usedBytes), `${formatSize(use.freeBytes)} free`)
              : 'Measuring…'}
          </Text>
        </View>
      </View>
      {use && use.usedBytes > 0 && (
        <View aria-hidden style={styles.bar}>
          {parts.map((part) => (
            <View
              key={part.kind}
              style={[
                styles.share,
                fillOf(part),
                { flexGrow: (100 * part.sizeBytes) / use.usedBytes },
              ]}
            />
          ))}
        </View>
      )}
      {parts.map((part) => {
        const { label, noun } = PARTS[part.kind];
        return (
          <View key={part.kind} accessible style={styles.part}>
            <View style={[styles.dot, fillOf(part)]} />
            <Text variant="meta" color="secondText" style={styles.words}>
              {joinFacts(label, noun !== undefined && countOf(part.fileCount, noun))}
            </Text>
            <Text variant="meta">{formatSize(part.sizeBytes)}</Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  share: { flexBasis: 3 },
  part: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
});
