import { findTag } from '../image/bytes';
import type { Inspector } from './inspector';

// Readers look this far for the header, as mail and web servers sometimes put bytes before it.
const HEADER_WITHIN_BYTES = 1024;

export const pdfInspector: Inspector = {
  type: 'pdf',
  matches: async (file) => findTag(await file.read(0, HEADER_WITHIN_BYTES), '%PDF-') >= 0,
  async open({ pdfReader }, { path }) {
    const pdf = await pdfReader.open(path);
    await pdf.close();
    return { pageCount: pdf.pages.length };
  },
};
