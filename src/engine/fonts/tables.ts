import { hasTag, viewOf } from '../image/bytes';

export const [FILE_HEAD_BYTES, ENTRY_BYTES] = [12, 16];
export const METRIC_COUNT_OFFSET = 34;

/** One table of a TrueType file, without a copy. Empty when the file has none such. */
export function tableOf(file: Uint8Array, tag: string): Uint8Array {
  const view = viewOf(file);
  for (let index = 0; index < view.getUint16(4); index++) {
    const at = FILE_HEAD_BYTES + index * ENTRY_BYTES;
    const start = view.getUint32(at + 8);
    if (hasTag(file, at, tag)) return file.subarray(start, start + view.getUint32(at + 12));
  }
  return file.subarray(0, 0);
}

/** In font units, by glyph. To give one advance, fontkit first unpacks the place of every glyph. */
export function readMetrics(file: Uint8Array) {
  const view = viewOf(tableOf(file, 'hmtx'));
  // The glyphs past these share the last one's advance.
  const count = viewOf(tableOf(file, 'hhea')).getUint16(METRIC_COUNT_OFFSET);
  return {
    advanceOf: (glyph: number) => view.getUint16(4 * Math.min(glyph, count - 1)),
    bearingOf: (glyph: number) =>
      view.getInt16(glyph < count ? 4 * glyph + 2 : 2 * (count + glyph)),
  };
}

/** In whole degrees. To give it, fontkit first unpacks the name of every glyph. */
export const italicAngleOf = (file: Uint8Array) => viewOf(tableOf(file, 'post')).getInt16(4);
