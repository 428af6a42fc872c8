import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/palette';
import { largestScaleOf, TYPE, type TypeVariant } from '@/theme/type';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...rest }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={largestScaleOf(variant)}
      // On Android, only a View passes `aria-live` on.
      accessibilityLiveRegion={rest['aria-live'] === 'off' ? 'none' : rest['aria-live']}
      style={[
        TYPE[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
