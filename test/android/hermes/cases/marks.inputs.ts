import { readFace } from '../../../../dev/standins/node/fonts';
import { awkwardPdf, signedPdf } from '../../../support/markedPdfs';
import { makeJpeg } from '../../../support/pictures';

const FACES = [
  'Noto Sans',
  'Noto Sans Arabic',
  'Noto Sans Hebrew',
  'Noto Sans Devanagari',
] as const;

export const makeInputs = async () => ({
  ...Object.fromEntries(FACES.map((face) => [face, readFace(face)])),
  plain: await (await awkwardPdf([0, 90], '2 0 0 2 0 0 cm Q q')).save(),
  signed: await (await signedPdf()).save(),
  photo: makeJpeg(96, 128, (x, y) => [2 * x, 2 * y, 128]),
});
