import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { newStream, type StreamEntries } from '../../pdf/newStream';

export const addStream = async (
  context: PDFContext,
  content: string | Uint8Array,
  entries: StreamEntries,
  task: Task,
): Promise<PDFRef> => context.register(await newStream(context, content, entries, task));
