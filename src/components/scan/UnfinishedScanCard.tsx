import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { CardHead } from '@/components/ui/CardHead';
import { Text } from '@/components/ui/Text';
import type { Scan } from '@/domain/scan';
import { useDiscardScan } from '@/hooks/scan/useDiscardScan';
import { usePorts } from '@/hooks/usePorts';
import { RADIUS, SHADOW } from '@/theme/metrics';
import { countOf, formatDay, joinFacts } from '@/utils/wording';

import { PageThumbnail } from './PageThumbnail';

interface UnfinishedScanCardProps {
  scan: Scan;
  onResume(sessionId: string): void;
}

const THUMBNAIL = { width: 44, height: 56 };

export function UnfinishedScanCard({ scan, onResume }: UnfinishedScanCardProps) {
  const { clock } = usePorts();
  const discard = useDiscardScan();
  const { session, pages } = scan;
  return (
    <Card role="group" aria-label="Unfinished scan">
      <CardHead
        title={session.name ? `Unfinished scan: ${session.name}` : 'Unfinished scan'}
        detail={joinFacts(countOf(pages.length, 'page'), formatDay(session.createdAt, clock.now()))}
        picture={
          <View style={styles.thumbnail}>
            <PageThumbnail page={pages[0]} size={THUMBNAIL} isCloseUp />
          </View>
        }
      />
      {session.photosNotAdded > 0 && (
        <Text color="warning">{`It still lacks ${countOf(session.photosNotAdded, 'photo')} that you picked.`}</Text>
      )}
      <ButtonRow>
        <Button label="Discard" look="plain" onPress={() => discard(scan)} />
        <Button label="Resume" onPress={() => onResume(session.id)} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADIUS.thumbnail, boxShadow: SHADOW.card },
});
