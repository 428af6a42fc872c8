import { PDFDocument } from '@cantoo/pdf-lib';

import { encrypted } from '../../../support/encryptedPdfs';
import { handbook } from '../../../support/writtenPdfs';

export const makeInputs = async () => ({
  packed: await (await PDFDocument.load(handbook('A'))).save({ useObjectStreams: true }),
  rc4: await encrypted(handbook('B'), 'RC4-128'),
  aes128: await encrypted(handbook('C'), 'AES-128'),
  aes256: await encrypted(handbook('D'), 'AES-256'),
  withoutItsEnd: handbook('E').subarray(0, -20),
});
