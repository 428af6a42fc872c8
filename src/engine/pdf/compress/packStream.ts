import { PDFRawStream } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { deflate, type Filter, filtersOf, setFilters, undoFilter } from '../file/streamFilters';
import { key, valueAt } from '../objects';
import { compactStream, isWasteful } from '../pages/compactStream';

// What it costs to name the filter.
const FILTER_BYTES = 20;
// A film or a ZIP is packed already. A sample shows that, where the whole would take a phone a minute.
const SAMPLE = { aboveBytes: 1_000_000, bytes: 32_000, largestShare: 0.97 };

export const isFilter = (filter: Filter | undefined, ...names: string[]) =>
  names.some((name) => filter?.name === key(name));

/** Run lengths save little, and some writers use Flate with its compression off, as its first block tells. */
const isSlack = (filter: Filter | undefined, bytes: Uint8Array) =>
  isFilter(filter, 'RunLengthDecode') ||
  (isFilter(filter, 'FlateDecode') && !filter?.parameters && (bytes[2] & 0b110) === 0);

async function isPackedAlready(bytes: Uint8Array, task: Task) {
  if (bytes.length < SAMPLE.aboveBytes) return false;
  const sample = bytes.subarray(bytes.length >> 1).subarray(0, SAMPLE.bytes);
  return (await deflate(sample, task)).length > SAMPLE.bytes * SAMPLE.largestShare;
}

/** Stores a stream in fewer bytes where that is cheap, and never in more. Its data does not change. */
export async function packStream(stream: PDFRawStream, task: Task) {
  const { dict, contents } = stream;
  const [first, ...rest] = filtersOf(stream);
  const isWorthTrying = isWasteful(stream) || isSlack(first, contents);
  // With an F, the data lies in another file.
  if (!isWorthTrying || valueAt(dict, 'F')) return;
  if (!first && (await isPackedAlready(contents, task))) return;

  const trial = PDFRawStream.of(dict.clone(), contents);
  if (isSlack(first, contents)) {
    trial.updateContents(await undoFilter(contents, first, task));
    setFilters(trial, rest);
  }
  await compactStream(trial, task);
  if (trial.contents.length + FILTER_BYTES >= contents.length) return;
  stream.updateContents(trial.contents);
  setFilters(stream, filtersOf(trial));
}
