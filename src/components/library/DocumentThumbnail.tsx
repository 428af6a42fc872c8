import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StoredImage } from '@/components/ui/StoredImage';
import type { Document } from '@/domain/document';
import { tintOf } from '@/theme/colors';
import { useColors } from '@/theme/palette';

import { TYPE_LOOKS } from './documentLooks';

interface DocumentThumbnailProps {
  document: Document;
  style: StyleProp<ViewStyle>;
}

// A slide is much wider than its frame, which would cut its title.
const WHOLE = { contentFit: 'contain' } as const;
const FROM_THE_TOP = { contentPosition: 'top' } as const;

export function DocumentThumbnail({ document, style }: DocumentThumbnailProps) {
  const colors = useColors();
  const { id, type, thumbnailPath } = document;
  const { icon, accent } = TYPE_LOOKS[type];
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: tintOf(accent), borderColor: colors.border }, style]}
    >
      {thumbnailPath ? (
        <StoredImage
          path={thumbnailPath}
          recyclingKey={id}
          {...(type === 'pptx' ? WHOLE : FROM_THE_TOP)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} accent={accent} size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
