import Ionicons from '@expo/vector-icons/Ionicons';

import { type Accent, ACCENTS, type ColorName } from '@/theme/colors';
import { useColors } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  accent?: Accent;
}

export function Icon({ name, size = 22, color = 'text', accent }: IconProps) {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={accent ? ACCENTS[accent] : colors[color]}
    />
  );
}
