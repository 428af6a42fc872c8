import UTIF from 'utif2';

import { readFace } from '../../../../dev/standins/node/fonts';
import { LOGO_WMF } from '../../../support/metafiles';
import { makeJpeg } from '../../../support/pictures';

const FACES = ['Carlito', 'Arimo Bold', 'Arimo', 'Tinos'] as const;

export const makeInputs = () => ({
  ...Object.fromEntries(FACES.map((face) => [face, readFace(face)])),
  logo: LOGO_WMF,
  photo: makeJpeg(96, 128, (x, y) => [2 * x, 2 * y, 128]),
  tiff: new Uint8Array(UTIF.encodeImage(Uint8Array.of(1, 2, 3, 255, 4, 5, 6, 7), 2, 1)),
});
