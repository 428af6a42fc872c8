import { type PDFContext, type PDFRawStream, typedArrayFor } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { deflate } from './file/streamFilters';

// Below this, setting Flate up takes longer than making the content did, and saves next to nothing.
const LEAST_DEFLATED_BYTES = 2048;

export type StreamEntries = Parameters<PDFContext['stream']>[1];

/** Deflated where that pays. A text is taken as one character to a byte. */
export async function newStream(
  context: PDFContext,
  content: string | Uint8Array,
  entries: StreamEntries,
  task: Task,
): Promise<PDFRawStream> {
  if (content.length < LEAST_DEFLATED_BYTES) return context.stream(content, entries);
  const deflated = await deflate(typedArrayFor(content), task);
  return context.stream(deflated, { ...entries, Filter: 'FlateDecode' });
}
