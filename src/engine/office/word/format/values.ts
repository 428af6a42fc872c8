import { clamp } from '@/utils/numbers';

import { attribute, child, numberAttribute, type XmlElement } from '../../xml/tree';

type Maybe = XmlElement | undefined;

const TWIPS_PER_PT = 20;

const PT_PER_UNIT: Record<string, number | undefined> = {
  pt: 1,
  in: 72,
  cm: 72 / 2.54,
  mm: 72 / 25.4,
  pc: 12,
  pi: 12,
  px: 0.75,
};
// Word's own limit on any length, 22 inches.
const LONGEST_PT = 1584;

/** A bare number counts in `unitsPerPt`. Strict files and VML name their unit. */
export function toPt(written: string | undefined, unitsPerPt: number): number | undefined {
  const number = parseFloat(written ?? '');
  if (!Number.isFinite(number)) return undefined;
  const ptPerUnit = PT_PER_UNIT[written!.slice(-2)];
  return ptPerUnit ? number * ptPerUnit : number / unitsPerPt;
}

export function lengthPt(element: Maybe, name = 'val', unitsPerPt = TWIPS_PER_PT) {
  const length = toPt(attribute(element, name), unitsPerPt);
  return length && clamp(length, -LONGEST_PT, LONGEST_PT);
}

export const valueOf = (parent: Maybe, tag: string) => attribute(child(parent, tag), 'val');

export const numberOf = (parent: Maybe, tag: string) => numberAttribute(child(parent, tag), 'val');

/** Such an element is on unless it says otherwise. */
export function isOn(element: Maybe): boolean {
  if (!element) return false;
  const value = attribute(element, 'val');
  return value !== '0' && value !== 'false' && value !== 'off' && value !== 'none';
}

/** Formats are laid over each other, so what a layer leaves unsaid must be absent from it. */
export function setStated<Format>(format: Partial<Format>, stated: Partial<Format>) {
  for (const key in stated) if (stated[key] !== undefined) format[key] = stated[key];
  return format;
}
