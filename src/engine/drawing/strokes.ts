import type { Stroke } from '@/domain/drawing';

// PDF and Skia number them alike.
export const CAP_NUMBERS = { butt: 0, round: 1, square: 2 };
export const JOIN_NUMBERS = { miter: 0, round: 1, bevel: 2 };

/** An even number of lengths that is not all zero, or else none. */
export function dashesOf({ dashPt }: Stroke): number[] {
  if (!dashPt?.some((length) => length >= 0.01)) return [];
  const lengths = dashPt.map((length) => Math.max(0, length || 0));
  return lengths.length % 2 ? [...lengths, ...lengths] : lengths;
}
