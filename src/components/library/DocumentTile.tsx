import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Document } from '@/domain/document';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { lengthOf } from './documentLooks';
import { DocumentThumbnail } from './DocumentThumbnail';

interface DocumentTileProps {
  document: Document;
  onOpen(id: string): void;
}

export function DocumentTile({ document, onOpen }: DocumentTileProps) {
  const colors = useColors();
  return (
    <Touchable
      onPress={() => onOpen(document.id)}
      style={[styles.tile, { backgroundColor: colors.panel, borderColor: colors.border }]}
    >
      <DocumentThumbnail document={document} style={styles.thumbnail} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {document.name}
        </Text>
        <Text variant="caption" color="faintText" numberOfLines={1}>
          {lengthOf(document)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  thumbnail: { height: 150, borderBottomWidth: 1 },
  words: { gap: 2, paddingVertical: 10, paddingHorizontal: SPACE.md },
});
