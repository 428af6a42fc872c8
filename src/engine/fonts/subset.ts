// fontkit's own subsets unpack every outline and keep the hinting, which PDF readers hardly use.
// Copying the outlines without it takes a fraction of the time, and gives a file of half the size.
import { joinBytes, viewOf } from '../image/bytes';
import { ENTRY_BYTES, FILE_HEAD_BYTES, METRIC_COUNT_OFFSET, readMetrics, tableOf } from './tables';

const GLYPH_HEAD_BYTES = 10;
const [CHECKSUM_OFFSET, PLACE_FORMAT_OFFSET, GLYPH_COUNT_OFFSET] = [8, 50, 4];
const FILE_CHECKSUM = 0xb1b0afba;
// The flags of a part of a glyph that is made of others.
const [HAS_WORD_OFFSETS, HAS_SCALE, HAS_MORE, HAS_TWO_SCALES] = [0x1, 0x8, 0x20, 0x40];
const [HAS_MATRIX, HAS_HINTS] = [0x80, 0x100];

const padded = (parts: Uint8Array[]) =>
  joinBytes([...parts, new Uint8Array(-parts.reduce((sum, part) => sum + part.length, 0) & 3)]);

/** `include` gives a part's number in the subset. */
function withoutHints(glyph: Uint8Array, include: (part: number) => number): Uint8Array {
  if (glyph.length === 0) return glyph;
  const contourCount = viewOf(glyph).getInt16(0);
  if (contourCount >= 0) {
    const at = GLYPH_HEAD_BYTES + 2 * contourCount;
    const points = glyph.subarray(at + 2 + viewOf(glyph).getUint16(at));
    return padded([glyph.subarray(0, at), new Uint8Array(2), points]);
  }
  const copy = new Uint8Array(glyph);
  const view = viewOf(copy);
  let at = GLYPH_HEAD_BYTES;
  for (let flags = HAS_MORE; flags & HAS_MORE;) {
    flags = view.getUint16(at) & ~HAS_HINTS;
    view.setUint16(at, flags);
    view.setUint16(at + 2, include(view.getUint16(at + 2)));
    at += flags & HAS_WORD_OFFSETS ? 8 : 6;
    at += flags & HAS_SCALE ? 2 : flags & HAS_TWO_SCALES ? 4 : flags & HAS_MATRIX ? 8 : 0;
  }
  return padded([copy.subarray(0, at)]);
}

function checksumOf(words: Uint8Array): number {
  const view = viewOf(words);
  let sum = 0;
  for (let at = 0; at < words.length; at += 4) sum = (sum + view.getInt32(at)) | 0;
  return sum;
}

/** The tables come in the order of their tags. */
function fileOf(tables: Record<string, Uint8Array>): Uint8Array {
  const entries = Object.entries(tables);
  const directory = new Uint8Array(FILE_HEAD_BYTES + entries.length * ENTRY_BYTES);
  const view = viewOf(directory);
  const steps = Math.floor(Math.log2(entries.length));
  const range = ENTRY_BYTES << steps;
  const head = [1, 0, entries.length, range, steps, entries.length * ENTRY_BYTES - range];
  head.forEach((value, index) => view.setUint16(2 * index, value));

  const bodies = entries.map(([, table]) => padded([table]));
  let [offset, sum] = [directory.length, 0];
  entries.forEach(([tag, table], index) => {
    const [at, checksum] = [FILE_HEAD_BYTES + index * ENTRY_BYTES, checksumOf(bodies[index])];
    directory.set(new TextEncoder().encode(tag), at);
    [checksum, offset, table.length].forEach((value, field) =>
      view.setUint32(at + 4 + 4 * field, value),
    );
    offset += bodies[index].length;
    sum += checksum;
  });
  const fontHead = bodies[Object.keys(tables).indexOf('head')];
  viewOf(fontHead).setUint32(CHECKSUM_OFFSET, FILE_CHECKSUM - sum - checksumOf(directory));
  return joinBytes([directory, ...bodies]);
}

/** A TrueType file of these glyphs alone, and the number that each has in it. */
export function subsetOf(file: Uint8Array, wanted: number[]) {
  const numbers = new Map([[0, 0]]);
  function include(glyph: number) {
    if (!numbers.has(glyph)) numbers.set(glyph, numbers.size);
    return numbers.get(glyph)!;
  }
  const glyphs = wanted.map(include);

  const [head, hhea, maxp] = ['head', 'hhea', 'maxp'].map(
    (tag) => new Uint8Array(tableOf(file, tag)),
  );
  const [places, shapes] = [viewOf(tableOf(file, 'loca')), tableOf(file, 'glyf')];
  const hasLongPlaces = viewOf(head).getUint16(PLACE_FORMAT_OFFSET) === 1;
  const placeOf = (glyph: number) =>
    hasLongPlaces ? places.getUint32(4 * glyph) : 2 * places.getUint16(2 * glyph);
  const outlines: Uint8Array[] = [];
  // The parts that this adds are visited in their turn.
  numbers.forEach((_, glyph) =>
    outlines.push(withoutHints(shapes.subarray(placeOf(glyph), placeOf(glyph + 1)), include)),
  );

  const { advanceOf, bearingOf } = readMetrics(file);
  const [hmtx, loca] = [new Uint8Array(4 * numbers.size), new Uint8Array(4 * numbers.size + 4)];
  const [metrics, ends] = [viewOf(hmtx), viewOf(loca)];
  let end = 0;
  numbers.forEach((number, glyph) => {
    metrics.setUint16(4 * number, advanceOf(glyph));
    metrics.setInt16(4 * number + 2, bearingOf(glyph));
    ends.setUint32(4 * number + 4, (end += outlines[number].length));
  });
  viewOf(head).setUint32(CHECKSUM_OFFSET, 0);
  viewOf(head).setUint16(PLACE_FORMAT_OFFSET, 1);
  viewOf(hhea).setUint16(METRIC_COUNT_OFFSET, numbers.size);
  viewOf(maxp).setUint16(GLYPH_COUNT_OFFSET, numbers.size);
  return { glyphs, program: fileOf({ glyf: joinBytes(outlines), head, hhea, hmtx, loca, maxp }) };
}
