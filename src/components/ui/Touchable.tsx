import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { noteTap } from '@/store/tapShield';
import { TOUCH_STOP } from '@/theme/colors';
import { OPACITY, TOUCH_TARGET } from '@/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const LEAST_SIZE = { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET };

/** The base of every control: a role, a thumb-sized target and a pressed look. */
export function Touchable({ role = 'button', style, disabled, onPress, ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      // Android enables a view again only for a plain false.
      disabled={disabled ?? false}
      onPress={() => {
        noteTap();
        onPress();
      }}
      style={({ pressed }) => [
        LEAST_SIZE,
        TOUCH_STOP,
        style,
        pressed && { opacity: OPACITY.pressed },
        disabled && { opacity: OPACITY.disabled },
      ]}
      {...rest}
    />
  );
}
