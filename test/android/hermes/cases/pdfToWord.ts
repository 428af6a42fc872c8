import { strFromU8, unzipSync } from 'fflate';

import type { PageContent } from '@/domain/pageContent';
import type { EnginePorts } from '@/domain/ports';
import type { Fonts } from '@/domain/ports/fonts';
import { pdfToWord } from '@/engine/convert/pdf/pdfToWord';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

/** PDFium does not run on Hermes, so its answers are handed in, and every picture is the same. */
export const pdfOfContents = (contents: PageContent[]) => ({
  measurePages: async () => contents,
  readContent: async (pageIndex: number) => contents[pageIndex],
  drawPart: async () => 'data:image/png;base64,iVBORw0KGgo=',
  close: async () => {},
});

export async function convertContents(json: Uint8Array, read: Fonts['read']) {
  const pdf = pdfOfContents(JSON.parse(strFromU8(json)));
  const files = memoryFiles({});
  const ports = {
    files,
    fonts: { read },
    pdfReader: { open: async () => pdf },
  } as unknown as EnginePorts;
  const source = { path: 'data/pdf', name: 'Papers', type: 'pdf', fitsWidth: false } as const;
  const { notes } = await pdfToWord(ports, source, 'data/docx', createTask());
  const parts = unzipSync(await files.read('data/docx'));
  return { notes, document: parts['word/document.xml'], lists: parts['word/numbering.xml'] };
}

export const cases: Cases = {
  'the pages of a PDF become a Word file': (inputs) =>
    convertContents(inputs.contents, (face) => inputs[face]),
};
