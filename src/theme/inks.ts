/** Colours by their names. They lie on paper, so they are the same in both themes. */
export type Inks = Record<string, string>;

export const PEN_INKS = {
  Black: '#000000',
  Blue: '#2563EB',
  Red: '#DC2626',
  Green: '#059669',
  Amber: '#F59E0B',
  Violet: '#8B5CF6',
  White: '#FFFFFF',
};

export const HIGHLIGHTER_INKS = {
  Yellow: '#FFE94D',
  Green: '#9BF2A6',
  Blue: '#9AD9FF',
  Pink: '#FFB0D9',
  Orange: '#FFC27A',
};

export const SIGNATURE_INKS = {
  Black: '#000000',
  Blue: '#1E40AF',
  Red: '#DC2626',
  Green: '#059669',
};

/** What the app itself lays over paper. */
export const ON_PAPER = {
  selection: 'rgba(37,99,235,0.28)',
  match: 'rgba(249,115,22,0.3)',
  currentMatch: '#EA580C',
  rule: '#CBD5E1',
};

/**
 * The most transparent colour that looks like this one on white. Android blends views only from
 * version 10, and before that an opaque highlight would hide its text.
 */
export function asWash(color: string): string {
  const depths = [1, 3, 5].map((at) => 255 - parseInt(color.slice(at, at + 2), 16));
  const alpha = Math.max(1, ...depths) / 255;
  return `rgba(${depths.map((depth) => Math.round(255 - depth / alpha)).join()},${alpha})`;
}
