import { compoundFile, lockedOfficeFile, officeParts, zipOf } from '../../../support/officeFiles';

// Each is longer than a part.
const repeated = (text: string) => text.repeat(250_000 / text.length);

export const makeInputs = () => ({
  workbook: zipOf(officeParts('xlsx')),
  cutShort: zipOf(officeParts('pptx')).subarray(0, -40),
  locked: lockedOfficeFile(),
  oldWord: compoundFile(['WordDocument']),
  heic: Buffer.from('\0\0\0\x18ftypheic'),
  page: Buffer.from('<!doctype html>'),
  ascii: Buffer.from(repeated('The van comes at half past eight.\r\n')),
  giantLine: Buffer.from(repeated('世界📄é')),
  utf16: Buffer.from(`\ufeff${repeated('Привет, мир 📄\r\n')}`, 'utf16le').swap16(),
  legacy: Buffer.from(repeated('\xcf\xf0\xe8\xe2\xe5\xf2 caf\xe9\n'), 'latin1'),
});
