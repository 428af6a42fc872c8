import { extractText } from 'unpdf';

import type { ReadParagraph } from '@/domain/ocr';
import { createTask } from '@/utils/task';

import { openRealEngine } from './realEngine';

/** Lays these words over every page of a PDF, as if they had been read there. */
export async function withHiddenText(bytes: Uint8Array, paragraphs: ReadParagraph[]) {
  const { engine, files, store, freshPath } = await openRealEngine();
  const [input, target] = [{ path: await store(bytes), name: 'Scan' }, freshPath()];
  const keeper = { recall: async () => paragraphs, keep: async () => {} };
  await engine.makeSearchable(input, { script: 'latin', keeper }, target, createTask());
  return { engine, source: input.path, target, bytes: await files.read(target) };
}

export const pdfJsTextsOf = async (bytes: Uint8Array) =>
  (await extractText(new Uint8Array(bytes))).text;
