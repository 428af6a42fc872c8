import type { PDFRawStream } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { deflate, type Filter, filtersOf, setFilters, undoFilter } from '../file/streamFilters';
import { key, valueAt } from '../objects';

// Naming the filter and framing the data cost some 30 bytes.
const FRAME_BYTES = 30;
const SMALLEST_DEFLATED_BYTES = 100;

export const isFilter = (filter: Filter | undefined, ...names: string[]) =>
  names.some((name) => filter?.name === key(name));

/** Some writers use Flate with its compression off. The type of the first block tells. */
const isOnlyFramed = (filter: Filter, bytes: Uint8Array) =>
  isFilter(filter, 'FlateDecode') && (bytes[2] & 0b110) === 0;

/** Takes off the codings that keep a file printable, which cost a quarter or more. */
export async function unwrapStream(stream: PDFRawStream, task: Task) {
  const [first, ...rest] = filtersOf(stream);
  if (!isFilter(first, 'ASCII85Decode', 'ASCIIHexDecode')) return;
  stream.updateContents(await undoFilter(stream.contents, first, task));
  setFilters(stream, rest);
}

/** Stores a stream's data in fewer bytes where that is cheap. The data itself does not change. */
export async function packStream(stream: PDFRawStream, task: Task) {
  // Its data lies in another file.
  if (valueAt(stream.dict, 'F')) return;
  await unwrapStream(stream, task);
  const { contents } = stream;
  const [first, ...rest] = filtersOf(stream);
  const isLoose =
    !first || isFilter(first, 'LZWDecode', 'RunLengthDecode') || isOnlyFramed(first, contents);
  if (!isLoose || contents.length < SMALLEST_DEFLATED_BYTES) return;

  const deflated = await deflate(first ? await undoFilter(contents, first, task) : contents, task);
  if (deflated.length + FRAME_BYTES >= contents.length) return;
  stream.updateContents(deflated);
  // A predictor stays, and with it its parameters.
  setFilters(stream, [{ name: key('FlateDecode'), parameters: first?.parameters }, ...rest]);
}
