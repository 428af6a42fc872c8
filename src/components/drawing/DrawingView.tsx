import { Image } from 'expo-image';
import { memo } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { DrawnPage } from '@/domain/drawing';
import { LIGHT } from '@/theme/colors';

import { usePainting } from './usePainting';

interface DrawingViewProps {
  /** It is painted again whenever this is another object. */
  page: DrawnPage;
  /** In dp. The height follows from the page's shape. */
  width: number;
  /** Without one, screen readers pass it over. */
  label?: string;
  /** Otherwise the page is white, in both themes. */
  isTransparent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows a page as a picture and holds no graphics context, so a screen can have any number. */
export const DrawingView = memo(function DrawingView(props: DrawingViewProps) {
  const { page, width, label, isTransparent = false, style } = props;
  const widthPx = Math.ceil(width * useWindowDimensions().scale);
  const { uri, hasFailed } = usePainting(page, widthPx, isTransparent);
  const height = page.widthPt > 0 ? (width * page.heightPt) / page.widthPt : 0;
  const said = hasFailed ? `${label ?? 'Drawing'}, cannot be shown` : label;

  return (
    <View
      accessible={!!said}
      role={said ? 'img' : undefined}
      aria-label={said}
      aria-busy={!uri && !hasFailed}
      style={[styles.frame, !isTransparent && styles.paper, { width, height }, style]}
    >
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          contentFit="fill"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasFailed && <Icon name="warning-outline" size={20} color="warning" />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  paper: { backgroundColor: LIGHT.paper },
});
