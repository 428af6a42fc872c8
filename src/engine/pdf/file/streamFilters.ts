import { decodePDFRawStream, type PDFDict, type PDFObject, PDFRawStream } from '@cantoo/pdf-lib';
import { Inflate, Zlib, zlibSync } from 'fflate';

import type { Task } from '@/domain/task';

import { joinBytes } from '../../image/bytes';
import { asDict, fresh, key, numberAt, setAt, valuesAt } from '../objects';
import { undoPredictor } from './predictor';

export interface Filter {
  name: PDFObject | undefined;
  parameters?: PDFDict;
}

// Each takes Hermes some 20 ms.
const INFLATE_SLICE_BYTES = 32 * 1024;
const DEFLATE_SLICE_BYTES = 32 * 1024;
const DECODE_SLICE_BYTES = 128 * 1024;
// Damage costs the slice that holds it, so a damaged stream is read again in small ones.
const SALVAGE_SLICE_BYTES = 64;
// No page's text and drawing comes near it, and a phone could not hold much more.
const MAX_DECODED_BYTES = 256 * 1024 * 1024;
const ZLIB_HEADER_BYTES = 2;
// Meant for inline pictures, but readers take them anywhere.
const FULL_NAMES = new Map<unknown, PDFObject>(
  Object.entries({ Fl: 'Flate', A85: 'ASCII85', AHx: 'ASCIIHex', LZW: 'LZW', RL: 'RunLength' }).map(
    ([short, full]) => [key(short), key(`${full}Decode`)],
  ),
);

export function filtersOf({ dict }: PDFRawStream): Filter[] {
  const parameters = valuesAt(dict, 'DecodeParms');
  return valuesAt(dict, 'Filter').map((name, index) => ({
    name: FULL_NAMES.get(name) ?? name,
    parameters: asDict(parameters[index]),
  }));
}

export function setFilters({ dict }: PDFRawStream, filters: Filter[]) {
  const listOf = (values: (PDFObject | undefined)[]) =>
    values.length > 1 && values.some(Boolean) ? dict.context.obj(values) : values[0];
  setAt(dict, 'Filter', listOf(filters.map(({ name }) => name)));
  setAt(dict, 'DecodeParms', listOf(filters.map(({ parameters }) => parameters)));
}

/** Calls `next` until it gives nothing. */
async function gather(next: () => Uint8Array | undefined, task: Task) {
  const parts: Uint8Array[] = [];
  let sizeBytes = 0;
  for (let part = next(); part; part = next()) {
    parts.push(part);
    sizeBytes += part.length;
    if (sizeBytes > MAX_DECODED_BYTES) throw new Error('A stream unpacks without end');
    await task.checkpoint();
  }
  return joinBytes(parts);
}

/** Of a damaged stream it gives the part before the damage, which is what readers draw. */
async function inflate(
  bytes: Uint8Array,
  task: Task,
  damageOffset = Infinity,
): Promise<Uint8Array> {
  let part: Uint8Array | undefined;
  const inflater = new Inflate((data) => (part = data));
  let offset = ZLIB_HEADER_BYTES;
  const inflated = await gather(() => {
    if (offset >= bytes.length) return undefined;
    const end = offset + (offset < damageOffset ? INFLATE_SLICE_BYTES : SALVAGE_SLICE_BYTES);
    try {
      inflater.push(bytes.subarray(offset, end));
    } catch {
      return undefined;
    }
    offset = end;
    return part;
  }, task);
  return offset < bytes.length && damageOffset === Infinity
    ? inflate(bytes, task, offset)
    : inflated;
}

/** Leaves a predictor in place. Throws on the filters that only pictures use. */
export function undoFilter(bytes: Uint8Array, { name, parameters }: Filter, task: Task) {
  if (name === key('FlateDecode')) return inflate(bytes, task);
  const dict = fresh.obj({ Filter: name, DecodeParms: parameters });
  const decoder = decodePDFRawStream(PDFRawStream.of(dict, bytes));
  return gather(() => {
    const part = decoder.getBytes(DECODE_SLICE_BYTES);
    return part.length > 0 ? new Uint8Array(part) : undefined;
  }, task);
}

/** The data of any stream but a picture, decoded in slices. */
export async function decodeStream(stream: PDFRawStream, task: Task): Promise<Uint8Array> {
  let bytes = stream.contents;
  for (const filter of filtersOf(stream)) {
    bytes = await undoFilter(bytes, filter, task);
    const { parameters } = filter;
    if (parameters && (numberAt(parameters, 'Predictor') ?? 1) > 1) {
      bytes = await undoPredictor(bytes, parameters, task);
    }
  }
  return bytes;
}

/** Level 2 is twice as fast as 6, and up to a third larger. */
export async function deflate(
  bytes: Uint8Array,
  task: Task,
  level: 2 | 6 = 2,
): Promise<Uint8Array> {
  await task.checkpoint();
  if (bytes.length <= DEFLATE_SLICE_BYTES) return zlibSync(bytes, { level });
  const parts: Uint8Array[] = [];
  const deflater = new Zlib({ level, mem: 4 }, (part) => parts.push(part));
  for (let offset = 0; offset < bytes.length; offset += DEFLATE_SLICE_BYTES) {
    const end = offset + DEFLATE_SLICE_BYTES;
    deflater.push(bytes.subarray(offset, end), end >= bytes.length);
    await task.checkpoint();
  }
  return joinBytes(parts);
}
