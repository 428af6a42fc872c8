import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Cases } from '../../../../dev/hermes/cases';

const decode = (encoding: string, ...bytes: number[]) =>
  new TextDecoder(encoding).decode(Uint8Array.from(bytes));

export const cases: Cases = {
  'UTF-8': () => decode('utf-8', 0xef, 0xbb, 0xbf, 0xc3, 0xa9, 0xf0, 0x9f, 0x93, 0x84, 0xff),
  ASCII: () => decode('ascii', 0x25, 0x50, 0x44, 0x46),
  'Latin-1': () => decode('latin1', 0x63, 0x61, 0x66, 0xe9),
  'UTF-16': () => [decode('utf-16le', 0x14, 0x04), decode('utf-16be', 0xd8, 0x3d, 0xdc, 0xc4)],
  'Shift JIS': () => decode('shift_jis', 0x93, 0xfa, 0x96, 0x7b),
  'Base64, as pages come from the PDF host': () => fromBase64(`${'/9j/4AAQ'.repeat(5000)}2Q==`),
};
