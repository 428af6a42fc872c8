import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { isDocument } from '@/domain/listing';
import { contentsOf } from '@/hooks/library/itemWording';
import { usePorts } from '@/hooks/usePorts';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { formatDay } from '@/utils/wording';

import { ChoiceMark } from './ChoiceMark';
import { lengthOf } from './documentLooks';
import { DocumentThumbnail } from './DocumentThumbnail';
import { ItemFrame, type ItemProps } from './ItemFrame';
import { MatchingLine } from './MatchingLine';
import { Place } from './Place';
import { StateBadge } from './StateBadge';
import { TypeBadge } from './TypeBadge';

const PICTURE_HEIGHT = 150;

export function ItemTile({ hasDate, ...props }: ItemProps & { hasDate?: boolean }) {
  const { item, place, search, chosen, actions } = props;
  const { clock } = usePorts();
  const backing = [styles.backing, { backgroundColor: useColors().card }];
  const document = isDocument(item) ? item : null;
  return (
    <ItemFrame
      {...props}
      style={styles.tile}
      bodyStyle={styles.body}
      actions={<View style={styles.actions}>{actions}</View>}
    >
      {document ? (
        <DocumentThumbnail document={document} style={styles.thumbnail} />
      ) : (
        <View style={styles.folder}>
          <TintedIcon name="folder" accent="blue" size={44} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {item.name}
        </Text>
        {document && search ? <MatchingLine document={document} search={search} /> : null}
        <View style={[styles.facts, Boolean(actions) && styles.besideActions]}>
          <Text variant="caption" color="secondText" numberOfLines={1}>
            {isDocument(item) ? lengthOf(item) : contentsOf(item)}
          </Text>
          {document && hasDate && (
            <Text variant="caption" color="secondText" numberOfLines={1}>
              {formatDay(document.modifiedAt, clock.now())}
            </Text>
          )}
          {place ? <Place name={place} /> : null}
        </View>
      </View>
      {document && (
        <View style={styles.badges}>
          <View style={backing}>
            <TypeBadge type={document.type} />
          </View>
          <StateBadge document={document} />
        </View>
      )}
      {document?.isFavorite && (
        <View role="img" aria-label="Starred" style={[backing, styles.star]}>
          <Icon name="star" accent="amber" size={16} />
        </View>
      )}
      {chosen !== undefined && (
        <View style={styles.choice}>
          <ChoiceMark chosen={chosen} />
        </View>
      )}
    </ItemFrame>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  body: { flexGrow: 1 },
  thumbnail: { height: PICTURE_HEIGHT, borderBottomWidth: 1 },
  folder: { paddingTop: SPACE.md, paddingLeft: SPACE.md },
  words: { gap: 2, paddingVertical: 10, paddingHorizontal: SPACE.md },
  facts: { gap: 2 },
  besideActions: { marginRight: SPACE.xl },
  actions: { position: 'absolute', right: 0, bottom: 0 },
  badges: {
    position: 'absolute',
    top: 0,
    left: SPACE.sm,
    right: SPACE.sm,
    height: PICTURE_HEIGHT - SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'flex-end',
    gap: SPACE.xs,
  },
  backing: { borderRadius: RADIUS.badge },
  star: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  choice: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
