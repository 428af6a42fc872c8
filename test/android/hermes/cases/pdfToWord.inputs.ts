import { readFileSync } from 'node:fs';

import type { Face } from '@/domain/ports/fonts';

import type { Inputs } from '../../../../dev/hermes/cases';
import { readFace } from '../../../../dev/standins/node/fonts';
import { loadNodePdfium } from '../../../../dev/standins/node/pdfReader';
import { openDocument } from '../../../../pdf-host/document';
import { sourceOfBytes } from '../../../../pdf-host/file';
import { convertContents } from './pdfToWord';

const SAMPLES = ['invoice', 'lease'].map((name) => `dev/samples/files/pdf/${name}.pdf`);

/** What the host says of the pages, and the faces that are asked for in converting them. */
export async function makeInputs(paths = SAMPLES): Promise<Inputs> {
  const pdfium = await loadNodePdfium();
  const pages = paths.flatMap((path) => {
    const document = openDocument(pdfium, sourceOfBytes(readFileSync(path)));
    const contents = document.pages.map((_, pageIndex) => document.readContent(pageIndex));
    document.close();
    return contents;
  });
  const inputs: Inputs = { contents: new TextEncoder().encode(JSON.stringify(pages)) };
  await convertContents(inputs.contents, (face: Face) => (inputs[face] = readFace(face)));
  return inputs;
}
