import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { isDocument } from '@/domain/listing';
import { contentsOf } from '@/hooks/library/itemWording';
import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { usePorts } from '@/hooks/usePorts';
import { RADIUS, SPACE } from '@/theme/metrics';
import { formatDay } from '@/utils/wording';

import { ChoiceMark } from './ChoiceMark';
import { lengthOf } from './documentLooks';
import { DocumentThumbnail } from './DocumentThumbnail';
import { ItemFrame, type ItemProps } from './ItemFrame';
import { MatchingLine } from './MatchingLine';
import { Place } from './Place';
import { StateBadge } from './StateBadge';
import { TypeBadge } from './TypeBadge';

interface ItemRowProps extends ItemProps {
  /** Stands in place of the date. */
  status?: ReactNode;
}

const PICTURE_WIDTH = 48;

export function ItemRow({ status, ...props }: ItemRowProps) {
  const { item, place, search, chosen, actions } = props;
  const { clock } = usePorts();
  const isTypeLarge = useIsTypeLarge();
  const document = isDocument(item) ? item : null;
  const endsInButton = Boolean(actions) && chosen === undefined;
  return (
    <ItemFrame
      {...props}
      style={styles.row}
      bodyStyle={[styles.body, !endsInButton && styles.inset]}
    >
      {isTypeLarge ? null : document ? (
        <DocumentThumbnail document={document} style={styles.thumbnail} />
      ) : (
        <TintedIcon name="folder" accent="blue" size={PICTURE_WIDTH} />
      )}
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={2}>
          {item.name}
        </Text>
        <View style={styles.facts}>
          {document && <TypeBadge type={document.type} />}
          <Text variant="caption" color="secondText">
            {isDocument(item) ? lengthOf(item) : contentsOf(item)}
          </Text>
        </View>
        <View style={styles.facts}>
          {status ??
            (document && (
              <Text variant="caption" color="secondText">
                {formatDay(document.modifiedAt, clock.now())}
              </Text>
            ))}
          {document && <StateBadge document={document} />}
          {place ? <Place name={place} /> : null}
        </View>
        {document && search ? <MatchingLine document={document} search={search} /> : null}
      </View>
      {chosen !== undefined && (
        <View style={Boolean(actions && document) && styles.inPlaceOfTwoButtons}>
          <ChoiceMark chosen={chosen} />
        </View>
      )}
    </ItemFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 9,
    paddingLeft: 10,
  },
  inset: { paddingRight: SPACE.md },
  // The name keeps its width, so that rows do not change height when a selection begins.
  inPlaceOfTwoButtons: { marginLeft: SPACE.wide },
  thumbnail: { width: PICTURE_WIDTH, height: 60, borderWidth: 1, borderRadius: RADIUS.thumbnail },
  words: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
});
