import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSceneChange } from '@/hooks/useSceneChange';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import type { ToolHand } from '@/hooks/viewer/markup/useToolHand';
import type { Frame } from '@/hooks/viewer/pageLayout';
import type { PlacedPage } from '@/hooks/viewer/placedPage';
import type { LiveViewpoint } from '@/hooks/viewer/useViewpoint';
import { SPACE } from '@/theme/metrics';
import { BAR_SCALE } from '@/theme/type';
import type { Size } from '@/utils/fit';

import type { NamedAction } from '../offerActions';
import { Tray, TRAY_HEIGHT } from './Tray';

export interface OverStageProps {
  markup: Markup;
  viewpoint: LiveViewpoint;
  nearPages: PlacedPage[];
  toolHand: ToolHand;
}

export interface MenuAction extends NamedAction {
  isDestructive?: boolean;
}

interface FloatingMenuProps extends Pick<ToolHand, 'isDragging'> {
  actions: MenuAction[];
  /** What is selected, on the stage. */
  around: DerivedValue<Frame>;
  stage: Size;
}

// Clear of a small mark's target above it, and of the handles and the corner below.
const GAP = { above: 18, below: 32 };

function placeMenu(around: Frame, menu: Size, stage: Size) {
  'worklet';
  const centred = around.left + (around.width - menu.width) / 2;
  const x = Math.max(SPACE.xs, Math.min(centred, stage.width - menu.width - SPACE.xs));
  const lowest = stage.height - TRAY_HEIGHT - 2 * menu.height - SPACE.sm;
  const above = around.top - GAP.above - menu.height;
  const below = around.top + around.height + GAP.below;
  if (above >= SPACE.xs) return { x, y: Math.min(above, lowest) };
  return { x, y: below <= lowest + menu.height ? below : SPACE.xs };
}

/** What can be done with a selection, next to it. It steps aside during a drag. */
export function FloatingMenu({ actions, around, stage, isDragging }: FloatingMenuProps) {
  const [size, onLayout] = useLayoutSize();
  useSceneChange();

  const place = useAnimatedStyle(() => {
    const { left, top, width, height } = around.get();
    const isInView =
      top + height > 0 && top < stage.height && left + width > 0 && left < stage.width;
    const isShown = size && isInView && !isDragging.get();
    const { x, y } = isShown ? placeMenu(around.get(), size, stage) : { x: 0, y: -stage.height };
    return { transform: [{ translateX: Math.round(x) }, { translateY: Math.round(y) }] };
  });

  return (
    <Animated.View onLayout={onLayout} style={[styles.menu, place]}>
      <Tray role="menu" style={styles.tray}>
        {actions.map(({ label, run, isDestructive }) => (
          <Touchable key={label} role="menuitem" onPress={run} style={styles.action}>
            <Text
              variant="strong"
              color={isDestructive ? 'danger' : 'text'}
              maxFontSizeMultiplier={BAR_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Tray>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', left: 0, top: 0, zIndex: 1 },
  tray: { paddingHorizontal: SPACE.xs },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.md },
});
