import { attribute, numberAttribute, type XmlElement } from '../xml/tree';

export type MaybeElement = XmlElement | undefined;

export const EMU_PER_POINT = 12700;
export const ANGLE_UNITS_PER_DEGREE = 60000;
/** A percentage is written in thousandths. */
export const WHOLE = 100000;

// About 350 m. Nothing in a real file is so long, and sums of longer ones overflow.
const LONGEST_PT = 1e6;

const POINTS_PER_UNIT: Record<string, number | undefined> = {
  pt: 1,
  pc: 12,
  pi: 12,
  in: 72,
  cm: 72 / 2.54,
  mm: 72 / 25.4,
};

export const radiansOf = (degrees: number) => (degrees * Math.PI) / 180;

/** A length in EMU or, as strict files may write it, with a unit. */
export function pointsAttribute(element: MaybeElement, name: string): number | undefined {
  const written = attribute(element, name);
  if (!written) return undefined;
  const points = parseFloat(written) * (POINTS_PER_UNIT[written.slice(-2)] ?? 1 / EMU_PER_POINT);
  return Math.abs(points) < LONGEST_PT ? points : undefined;
}

/** A percentage, with 1 for the whole. Strict files write "50%" where others write 50000. */
export function shareAttribute(element: MaybeElement, name: string): number | undefined {
  const written = attribute(element, name);
  if (!written) return undefined;
  const share = parseFloat(written) / (written.endsWith('%') ? 100 : WHOLE);
  return Number.isFinite(share) ? share : undefined;
}

export function degreesAttribute(element: MaybeElement, name: string): number | undefined {
  const angle = numberAttribute(element, name);
  return angle && angle / ANGLE_UNITS_PER_DEGREE;
}

/** How far each side of a rectangle lies inside another's, as shares of that one. */
export const sideShares = (rectangle: MaybeElement) => ({
  left: shareAttribute(rectangle, 'l') ?? 0,
  top: shareAttribute(rectangle, 't') ?? 0,
  right: shareAttribute(rectangle, 'r') ?? 0,
  bottom: shareAttribute(rectangle, 'b') ?? 0,
});
