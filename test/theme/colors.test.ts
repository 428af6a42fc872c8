import { describe, expect, test } from 'vitest';

import { type ColorName, DARK, LIGHT } from '@/theme/colors';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const ANY_TEXT: ColorName[] = [
  'text',
  'secondText',
  'faintText',
  'primary',
  'success',
  'danger',
  'warning',
];

const TEXT_ON: Partial<Record<ColorName, ColorName[]>> = {
  page: ANY_TEXT,
  panel: ANY_TEXT,
  card: ANY_TEXT,
  field: ANY_TEXT,
  inset: ['text', 'secondText'],
  stage: ['text', 'secondText'],
  primaryTint: ['text', 'secondText', 'onPrimaryTint'],
  primaryFill: ['onFill'],
  successFill: ['onFill'],
  successFillEnd: ['onFill'],
  dangerFill: ['onFill'],
  warningFill: ['onFill'],
  toast: ['onToast', 'toastAction'],
};

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s theme', (_, palette) => {
  test.each(Object.entries(TEXT_ON))('has readable text on %s', (ground, inks) => {
    const unreadable = inks.filter(
      (ink) => !(contrast(palette[ink], palette[ground as ColorName]) >= 4.5),
    );
    expect(unreadable).toEqual([]);
  });
});
