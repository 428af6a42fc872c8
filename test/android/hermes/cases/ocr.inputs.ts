import { readFileSync } from 'node:fs';

const sample = (path: string) => new Uint8Array(readFileSync(`dev/samples/files/${path}`));

export const makeInputs = async () => ({
  docx: sample('docx/agreement.docx'),
  xlsx: sample('xlsx/budget.xlsx'),
  pptx: sample('pptx/talk.pptx'),
});
