import type { PDFContext, PDFRawStream } from '@cantoo/pdf-lib';
import { latin1fromString } from '@exodus/bytes/single-byte.js';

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
  const bytes = typeof content === 'string' ? latin1fromString(content) : content;
  if (bytes.length < LEAST_DEFLATED_BYTES) return context.stream(bytes, entries);
  const deflated = await deflate(bytes, task);
  return context.stream(deflated, { ...entries, Filter: 'FlateDecode' });
}
