import type { PDFRawStream } from '@cantoo/pdf-lib';

import { hasCode } from '@/domain/errors';
import type { Task } from '@/domain/task';

import { deflate, filtersOf, setFilters, undoFilter } from '../file/streamFilters';
import { key, valuesAt } from '../objects';

const TEXT_FILTERS = new Set<unknown>(['ASCII85Decode', 'ASCIIHexDecode'].map(key));
const LZW = key('LZWDecode');
// Below this, naming the filter costs more than it saves.
const SMALLEST_BYTES = 100;

export function isWasteful({ dict, contents }: PDFRawStream): boolean {
  const [first] = valuesAt(dict, 'Filter');
  return contents.length >= SMALLEST_BYTES && (!first || first === LZW || TEXT_FILTERS.has(first));
}

/** Stores plain, text-coded or LZW data as Flate, without loss. Data that does not decode stays. */
export async function compactStream(stream: PDFRawStream, task: Task) {
  const filters = filtersOf(stream);
  let bytes = stream.contents;
  try {
    for (; TEXT_FILTERS.has(filters[0]?.name); filters.shift()) {
      bytes = await undoFilter(bytes, filters[0], task);
    }
    if (filters.length === 0 || filters[0].name === LZW) {
      const plain = filters[0] ? await undoFilter(bytes, filters[0], task) : bytes;
      bytes = await deflate(plain, task, 6);
      filters[0] = { name: key('FlateDecode'), parameters: filters[0]?.parameters };
    }
  } catch (error) {
    if (hasCode(error, 'cancelled')) throw error;
    return;
  }
  stream.updateContents(bytes);
  setFilters(stream, filters);
}
