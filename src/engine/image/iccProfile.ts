import { findTag, hasTag, viewOf } from './bytes';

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

const SPACE_BY_COMPONENTS: Partial<Record<number, string>> = { 1: 'GRAY', 3: 'RGB ', 4: 'CMYK' };
const TAG_ENTRY_BYTES = 12;
// What converts colours, and the name and copyright, without which a profile is not valid.
const NEEDED_TAG = /^([rgb]XYZ|[rgbk]TRC|A2B\d|B2A\d|wtpt|bkpt|chad|gamt|desc|cprt)$/;
// The date; the platform, maker and model; the author and the checksum.
const TELLING_HEADER_FIELDS = [
  [24, 36],
  [40, 56],
  [80, 100],
];

/**
 * The profile without what it says of a device, such as a screen's serial number.
 * Null when it is damaged, is not for this many components, or says only what readers assume.
 */
export function bareProfile(profile: Uint8Array, components: number): Uint8Array | null {
  const space = SPACE_BY_COMPONENTS[components];
  if (!space || !hasTag(profile, 16, space) || !hasTag(profile, 36, 'acsp')) return null;
  if (profile.length < TAG_TABLE_OFFSET || isSrgbProfile(profile)) return null;
  const view = viewOf(profile);
  const tableEnd = TAG_TABLE_OFFSET + view.getUint32(TAG_TABLE_OFFSET - 4) * TAG_ENTRY_BYTES;
  if (tableEnd > profile.length) return null;

  const bare = new Uint8Array(profile.length);
  bare.set(profile.subarray(0, TAG_TABLE_OFFSET));
  for (const [start, end] of TELLING_HEADER_FIELDS) bare.fill(0, start, end);
  let keptCount = 0;
  for (let at = TAG_TABLE_OFFSET; at < tableEnd; at += TAG_ENTRY_BYTES) {
    const entry = profile.subarray(at, at + TAG_ENTRY_BYTES);
    if (!NEEDED_TAG.test(String.fromCharCode(...entry.subarray(0, 4)))) continue;
    const start = view.getUint32(at + 4);
    const end = start + view.getUint32(at + 8);
    if (start < tableEnd || end > profile.length) return null;
    bare.set(entry, TAG_TABLE_OFFSET + keptCount++ * TAG_ENTRY_BYTES);
    bare.set(profile.subarray(start, end), start);
  }
  viewOf(bare).setUint32(TAG_TABLE_OFFSET - 4, keptCount);
  return bare;
}
