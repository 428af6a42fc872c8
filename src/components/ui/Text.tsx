import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useIsTypeOver } from '@/hooks/useIsTypeLarge';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/palette';
import { largestScaleOf, scaledBy, TYPE, type TypeVariant } from '@/theme/type';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...rest }: TextProps) {
  const colors = useColors();
  const largestScale = rest.maxFontSizeMultiplier ?? largestScaleOf(variant);
  // Android stops the letters at the limit and lets their lines grow on, so both are set here.
  const isAtLimit = useIsTypeOver(largestScale);
  return (
    <NativeText
      // In a browser, only new text is fitted to the font size.
      key={String(isAtLimit)}
      allowFontScaling={!isAtLimit}
      // On Android, only a View passes `aria-live` on.
      accessibilityLiveRegion={rest['aria-live'] === 'off' ? 'none' : rest['aria-live']}
      style={[
        TYPE[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
        isAtLimit && scaledBy(largestScale, { ...TYPE[variant], ...StyleSheet.flatten(style) }),
      ]}
      {...rest}
    />
  );
}
