import type { ByteReader } from './bytes';
import { isMetadata, type JpegSegment, MARKER, readSegmentBody } from './jpeg';

const TABLE_IDS = [0x00, 0x01, 0x02, 0x03, 0x10, 0x11, 0x12, 0x13];
const AC_TABLE = 0x10;
const CODE_LENGTHS = 16;
const LARGEST_DC_SYMBOL = 11;
const LUMA_SAMPLINGS = [0x11, 0x12, 0x21, 0x22];
const CHROMA_SAMPLING = 0x11;
// Larger ids, such as the letters R, G and B, change how decoders read the colours.
const LARGEST_COMPONENT_ID = 3;

interface Coding {
  areColoursNamed: boolean;
  quantisers: number[];
  huffmanTables: number[];
  quantiserByComponent: Map<number, number>;
}

type Check = (body: Uint8Array, coding: Coding) => boolean;

const readQuantisers: Check = (body, { quantisers }) => {
  for (let at = 0; at < body.length; at += 1 + 64) quantisers.push(body[at]);
  return body.length % (1 + 64) === 0 && quantisers.every((id) => id <= 3);
};

const readHuffmanTables: Check = (body, { huffmanTables }) => {
  let at = 0;
  while (at < body.length) {
    const id = body[at++];
    const counts = body.subarray(at, (at += CODE_LENGTHS));
    const symbols = body.subarray(at, (at += counts.reduce((sum, count) => sum + count, 0)));
    const shareOfCodes = counts.reduce((sum, count, index) => sum + count / 2 ** (index + 1), 0);
    if (!TABLE_IDS.includes(id) || shareOfCodes >= 1 || symbols.length > 256) return false;
    if (id < AC_TABLE && symbols.some((symbol) => symbol > LARGEST_DC_SYMBOL)) return false;
    huffmanTables.push(id);
  }
  return at === body.length;
};

const readFrame: Check = (body, { areColoursNamed, quantiserByComponent }) => {
  const [bitsPerSample, count] = [body[0], body[5]];
  if (bitsPerSample !== 8 || quantiserByComponent.size > 0) return false;
  for (let at = 6; at < body.length; at += 3) {
    const samplings = at === 6 || areColoursNamed ? LUMA_SAMPLINGS : [CHROMA_SAMPLING];
    if (body[at] > LARGEST_COMPONENT_ID && !areColoursNamed) return false;
    if (!samplings.includes(body[at + 1])) return false;
    quantiserByComponent.set(body[at], body[at + 2]);
  }
  const hasKnownColours = count === 1 || count === 3 || (count === 4 && areColoursNamed);
  return hasKnownColours && body.length === 6 + 3 * count && quantiserByComponent.size === count;
};

const readScan: Check = (body, { quantisers, huffmanTables, quantiserByComponent }) => {
  const end = 1 + 2 * body[0];
  const [firstCoefficient, lastCoefficient] = [body[end], body[end + 1]];
  for (let at = 1; at < end; at += 2) {
    const tables = body[at + 1];
    if (!quantisers.includes(quantiserByComponent.get(body[at]) ?? -1)) return false;
    if (firstCoefficient === 0 && !huffmanTables.includes(tables >> 4)) return false;
    if (lastCoefficient > 0 && !huffmanTables.includes(AC_TABLE | (tables & 0xf))) return false;
  }
  const isInOrder = firstCoefficient <= lastCoefficient && lastCoefficient < 64;
  return end > 1 && body.length === end + 3 && isInOrder;
};

const CHECKS: Partial<Record<number, Check>> = {
  [MARKER.DQT]: readQuantisers,
  [MARKER.DHT]: readHuffmanTables,
  [MARKER.SOF0]: readFrame,
  [MARKER.SOF2]: readFrame,
  [MARKER.SOS]: readScan,
  [MARKER.DRI]: (body) => body.length === 2,
  [MARKER.EOI]: () => true,
};

/**
 * True for an 8-bit grey or YCbCr JPEG whose tables are whole and fit together, which every decoder
 * reads. Anything else may be damaged or merely rare, and only a decoder can tell.
 * Where something else names its colours, as a PDF does, RGB and CMYK pass too.
 */
export async function isPlainlyCoded(
  file: ByteReader,
  segments: JpegSegment[],
  { areColoursNamed = false } = {},
): Promise<boolean> {
  const coding: Coding = {
    areColoursNamed,
    quantisers: [],
    huffmanTables: [],
    quantiserByComponent: new Map(),
  };
  for (const segment of segments) {
    if (isMetadata(segment)) continue;
    if (!CHECKS[segment.marker]?.(await readSegmentBody(file, segment), coding)) return false;
  }
  return true;
}
