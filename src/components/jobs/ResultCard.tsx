import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { lengthOf, TYPE_LOOKS } from '@/components/library/documentLooks';
import { ShareItemsSheet } from '@/components/library/ShareItemsSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardHead } from '@/components/ui/CardHead';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Document } from '@/domain/document';
import type { JobCard } from '@/domain/job';
import { openDocument, openFolder } from '@/hooks/navigation';
import { useBusy } from '@/hooks/useBusy';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { countOf, formatSize, joinFacts } from '@/utils/wording';

import { SizeChange } from './SizeChange';

interface ResultCardProps {
  card: JobCard;
  onDismiss?(): void;
}

function describe(documents: Document[]): string {
  const { label } = TYPE_LOOKS[documents[0].type];
  if (documents.length === 1) return joinFacts(label, lengthOf(documents[0]));
  const sizeBytes = documents.reduce((sum, document) => sum + document.sizeBytes, 0);
  return joinFacts(countOf(documents.length, `${label} file`), formatSize(sizeBytes));
}

export function ResultCard({ card, onDismiss }: ResultCardProps) {
  const colors = useColors();
  const { jobs, sharing } = useServices();
  const [isSharing, whileSharing] = useBusy();
  const [isListing, setIsListing] = useState(false);
  const { documents, folder, notes, sizeBeforeBytes } = card;
  const first = documents.at(0);
  if (!first) return null;

  const { name } = folder ?? first;
  const open = () => {
    attempt(jobs.dismiss(card.id));
    if (folder) openFolder(folder.id);
    else openDocument(first.id);
  };
  const share = () =>
    folder ? setIsListing(true) : whileSharing(() => sharing.shareDocument(first.id));

  return (
    <View role="group" aria-label={`${name} is ready`} aria-live="polite">
      <LinearGradient
        colors={[colors.successFill, colors.successFillEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.card}
      >
        <CardHead
          isOnFill
          title={name}
          detail={describe(documents)}
          onDismiss={onDismiss}
          picture={
            <View style={[styles.tick, { backgroundColor: colors.veil }]}>
              <Icon name="checkmark" size={26} color="onFill" />
            </View>
          }
        />
        {sizeBeforeBytes !== null && (
          <SizeChange beforeBytes={sizeBeforeBytes} afterBytes={first.sizeBytes} />
        )}
        {notes.map((note) => (
          <Text key={note} variant="meta" color="onFill">
            {note}
          </Text>
        ))}
        <ButtonRow>
          <Button
            label="Share"
            icon="share-social-outline"
            look="veiled"
            isBusy={isSharing}
            onPress={share}
          />
          <Button label="Open" look="onGreen" onPress={open} />
        </ButtonRow>
      </LinearGradient>
      {isListing && folder && (
        <ShareItemsSheet items={[folder]} onClose={() => setIsListing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: SPACE.lg, borderRadius: RADIUS.card },
  tick: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
