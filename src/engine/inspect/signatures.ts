import { isomorphicDecode } from '@exodus/bytes/encoding.js';

import type { FormatSigns } from '@/domain/fileFormats';

import type { FileReader } from '../fileReader';

// Holds every signature, and enough of a text to tell it from binary data.
export const OPENING_BYTES = 4096;

/** The file's first bytes, one character to a byte. */
export const readOpening = async (file: FileReader) =>
  isomorphicDecode(await file.read(0, OPENING_BYTES));

export const ZIP_SIGNATURE = /^PK(\x03\x04|\x05\x06|\x07\x08)/;
export const COMPOUND_FILE_SIGNATURE = /^\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1/;

/** Where a signature is plain letters, it takes in a byte that no text has. */
export const BINARY_SIGNATURES: FormatSigns = {
  avif: /^\0[^]{3}ftypavi[fs]/,
  heic: /^\0[^]{3}ftyp(hei[cxms]|hevc|m[is]f1)/,
  webp: /^RIFF[^]{4}WEBP/,
  gif: /^GIF8[79]a[^]{0,6}[\0-\x08]/,
  bmp: /^BM[^]{13}\0\0\0/,
  tiff: /^(II[*+]\0|MM\0[*+])/,
  djvu: /^AT&TFORM/,
  media: /^(\0[^]{3}ftyp|RIFF[^]{4}(WAVE|AVI )|ID3[\x02-\x04]|OggS\0|fLaC[\0\x80]|\x1aE\xdf\xa3)/,
  archive: /^(Rar!\x1a\x07|7z\xbc\xaf|\x1f\x8b\x08|BZh\d1AY|\xfd7zXZ|[^]{256}\0ustar)/,
  app: /^(\x7fELF|MZ[^]{0,6}\0)/,
  utf32: /^(\xff\xfe\0\0|\0\0\xfe\xff)/,
};
