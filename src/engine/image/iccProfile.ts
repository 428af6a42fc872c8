import { findTag, viewOf } from './bytes';

const TAG_TABLE_OFFSET = 132;
const FIXED_POINT_ONE = 0x10000;

// The X of each sRGB primary under D50. Display P3, the nearest common space, is 0.014 to 0.09 away.
const SRGB_PRIMARY_X = { rXYZ: 0.436, gXYZ: 0.385, bXYZ: 0.143 };
const TOLERANCE = 0.004;

/** Judges by the primaries, as every maker words the name of its sRGB profile differently. */
export function isSrgbProfile(profile: Uint8Array): boolean {
  const view = viewOf(profile);
  const numberAt = (offset: number) =>
    offset + 4 <= profile.length ? view.getUint32(offset) : NaN;
  return Object.entries(SRGB_PRIMARY_X).every(([tag, x]) => {
    const entry = findTag(profile, tag, TAG_TABLE_OFFSET);
    if (entry < 0) return false;
    return Math.abs(numberAt(numberAt(entry + 4) + 8) / FIXED_POINT_ONE - x) < TOLERANCE;
  });
}
