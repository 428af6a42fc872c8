import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Document } from '@/domain/document';
import { useBusy } from '@/hooks/useBusy';
import { usePorts } from '@/hooks/usePorts';
import { useServices } from '@/hooks/useServices';
import { RADIUS } from '@/theme/metrics';
import { formatDay } from '@/utils/wording';

import { lengthOf } from './documentLooks';
import { DocumentThumbnail } from './DocumentThumbnail';
import { ItemRow } from './ItemRow';
import { TypeBadge } from './TypeBadge';

interface DocumentRowProps {
  document: Document;
  /** Without it, the whole row shares. */
  onOpen?(id: string): void;
}

export function DocumentRow({ document, onOpen }: DocumentRowProps) {
  const { clock } = usePorts();
  const { sharing } = useServices();
  const [isSharing, whileSharing] = useBusy();
  const { id, name, type, modifiedAt } = document;
  const share = () => whileSharing(() => sharing.shareDocument(id));
  return (
    <ItemRow
      name={name}
      picture={<DocumentThumbnail document={document} style={styles.thumbnail} />}
      onPress={onOpen ? () => onOpen(id) : share}
      actions={
        <IconButton
          icon="share-social-outline"
          label={`Share ${name}`}
          color="secondText"
          disabled={isSharing}
          onPress={share}
        />
      }
    >
      <Text variant="meta" color="secondText">
        {formatDay(modifiedAt, clock.now())}
      </Text>
      <View style={styles.facts}>
        <TypeBadge type={type} />
        <Text variant="caption" color="faintText">
          {lengthOf(document)}
        </Text>
      </View>
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 70, borderWidth: 1, borderRadius: RADIUS.thumbnail },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
