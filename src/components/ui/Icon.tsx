import Ionicons from '@expo/vector-icons/Ionicons';

import { type Accent, ACCENTS, ACCENTS_ON_DARK, type ColorName } from '@/theme/colors';
import { useColors, useIsDark } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  accent?: Accent;
}

export function Icon({ name, size = 22, color = 'text', accent }: IconProps) {
  const colors = useColors();
  const accents = useIsDark() ? ACCENTS_ON_DARK : ACCENTS;
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={accent ? accents[accent] : colors[color]}
    />
  );
}
