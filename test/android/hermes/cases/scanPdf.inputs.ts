import { makeJpeg } from '../../../support/pictures';

export const makeInputs = () => ({
  jpeg: makeJpeg(96, 128, (x, y) => [2 * x, 2 * y, 128]),
  // In Group 4, a set bit is a row like the one above it: 128 white rows.
  ccitt: new Uint8Array(16).fill(0xff),
});
