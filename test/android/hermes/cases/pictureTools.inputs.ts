import { deflateSync } from 'node:zlib';

import { FILL_PAGE, jpegObject, photoJpeg, picturePdf } from '../../../support/picturePdfs';
import { bytesOf, cameraJpeg } from '../../../support/pictures';
import { makePng, swappingProfile } from '../../../support/pngs';
import { formXObject, showText } from '../../../support/writtenPdfs';

// Large enough to go to the codec, as the VM has no Skia.
const PICTURE = jpegObject('', 720);

export const makeInputs = () => ({
  report: picturePdf(PICTURE, {
    resources: '/XObject <</P 10 0 R /Twin 11 0 R /Unused 12 0 R /F 13 0 R>>',
    content: `${`${showText('Rent \\(due\\)')}\n`.repeat(2000)} .1 0 0 .1 0 0 cm ${FILL_PAGE} /F Do`,
    objects: {
      11: PICTURE,
      12: jpegObject('', 150),
      13: formXObject('0 240 -240 0 0 0 cm /Twin Do', '/Matrix [2 0 0 2 0 0]'),
    },
  }),
  recoded: photoJpeg(100),
  photo: cameraJpeg({ orientation: 7 }),
  drawing: makePng({
    type: 'palette',
    samplesAt: (x) => [x % 2],
    chunks: {
      iCCP: bytesOf('Screen\0\0', deflateSync(swappingProfile())),
      PLTE: bytesOf([255, 0, 0, 0, 0, 255]),
      tRNS: bytesOf([128]),
    },
  }),
});
