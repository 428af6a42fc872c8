import {
  bytesOf,
  cameraJpeg,
  halfTransparentPng,
  pngChunk,
  pngStart,
} from '../../../support/pictures';

export const makeInputs = () => ({
  upright: cameraJpeg(),
  turned: cameraJpeg({ orientation: 6 }),
  transparent: halfTransparentPng(),
  cutShort: cameraJpeg().subarray(0, 1000),
  huge: bytesOf(pngStart(20_000, 20_000), pngChunk('IDAT', bytesOf())),
  text: bytesOf('Dear landlord'),
});
