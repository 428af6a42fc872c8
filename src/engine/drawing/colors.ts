import type { Color } from '@/domain/drawing';

const hexOf = (value: number) =>
  Math.round(Math.max(0, Math.min(255, value || 0)))
    .toString(16)
    .padStart(2, '0');

/** Red, green and blue run to 255, and alpha to 1. */
export const colorOf = (red: number, green: number, blue: number, alpha = 1): Color =>
  `#${hexOf(red)}${hexOf(green)}${hexOf(blue)}${alpha < 1 ? hexOf(alpha * 255) : ''}`;

export const BLACK = colorOf(0, 0, 0);
export const WHITE = colorOf(255, 255, 255);

const shareAt = (color: Color, at: number) => (parseInt(color.slice(at, at + 2), 16) || 0) / 255;

/** Each from 0 to 1. */
export const rgbOf = (color: Color) => [shareAt(color, 1), shareAt(color, 3), shareAt(color, 5)];

export const alphaOf = (color: Color) => (color.length > 7 ? shareAt(color, 7) : 1);

export const withAlpha = (color: Color, alpha: number): Color =>
  color.slice(0, 7) + (alpha < 1 ? hexOf(alpha * 255) : '');
