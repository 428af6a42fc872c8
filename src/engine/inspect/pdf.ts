import type { Inspector } from './inspector';
import { readOpening } from './signatures';

const HEADER_FIRST = /^(\xef\xbb\xbf)?[\s\0]*%PDF-/;
// Readers look this far for the header, as mail and web servers sometimes put bytes before it.
// An object must follow, since a note may speak of the header too.
const HEADER_LATER = /^[^]{0,1024}%PDF-[^]*\d\s+\d+\s+obj/;

export const pdfInspector: Inspector = {
  type: 'pdf',
  async matches(file) {
    const opening = await readOpening(file);
    return HEADER_FIRST.test(opening) || HEADER_LATER.test(opening);
  },
  async open({ pdfReader }, { path }) {
    const pdf = await pdfReader.open(path);
    await pdf.close();
    return { pageCount: pdf.pages.length };
  },
};
