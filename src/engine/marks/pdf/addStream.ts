import { type PDFContext, type PDFRef, typedArrayFor } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { deflate } from '../../pdf/file/streamFilters';

// Below this, deflating takes longer than all else about a mark, and saves next to nothing.
const LEAST_DEFLATED_BYTES = 2048;

export async function addStream(
  context: PDFContext,
  content: string | Uint8Array,
  entries: Parameters<PDFContext['stream']>[1],
  task: Task,
): Promise<PDFRef> {
  if (content.length < LEAST_DEFLATED_BYTES)
    return context.register(context.stream(content, entries));
  const deflated = await deflate(typedArrayFor(content), task);
  return context.register(context.stream(deflated, { ...entries, Filter: 'FlateDecode' }));
}
