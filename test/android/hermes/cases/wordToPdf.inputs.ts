import {
  Document,
  FootnoteReferenceRun,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableRow,
} from 'docx';

import { officeFace } from '@/domain/ports/fonts';

import { readFace } from '../../../../dev/standins/node/fonts';

const FACE = officeFace('Tinos', false, false);

export async function makeInputs() {
  const cells = ['Berth', '£2,040.00'].map(
    (text) => new TableCell({ children: [new Paragraph(text)] }),
  );
  const children = [
    new Paragraph({ text: 'Fees', bullet: { level: 0 }, children: [new FootnoteReferenceRun(1)] }),
    new Table({ rows: [new TableRow({ children: cells })] }),
  ];
  const footnotes = { 1: { children: [new Paragraph('All amounts include tax.')] } };
  const terms = await Packer.toArrayBuffer(new Document({ footnotes, sections: [{ children }] }));
  return { [FACE]: readFace(FACE), terms: new Uint8Array(terms) };
}
