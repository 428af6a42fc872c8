import { viewOf } from '../image/bytes';

export type TextEncoding = 'utf-8' | 'utf-16le' | 'utf-16be';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

/**
 * The last good place to break these bytes: after a line, else after a word, else between
 * characters. It is before their last code unit, which is read only to see what follows.
 */
export function findPartBreak(bytes: Uint8Array, encoding: TextEncoding): number {
  const view = viewOf(bytes);
  const isUtf8 = encoding === 'utf-8';
  const unitBytes = isUtf8 ? 1 : 2;
  const unitAt = (offset: number) =>
    isUtf8 ? bytes[offset] : view.getUint16(offset, encoding === 'utf-16le');
  const continuesCharacter = (unit: number) =>
    isUtf8 ? (unit & 0xc0) === 0x80 : (unit & 0xfc00) === 0xdc00;

  const last = bytes.length - (bytes.length % unitBytes) - unitBytes;
  let afterWord: number | undefined;
  let betweenCharacters: number | undefined;
  for (let offset = last; offset > 0; offset -= unitBytes) {
    const before = unitAt(offset - unitBytes);
    const after = unitAt(offset);
    if (continuesCharacter(after) || (before === CARRIAGE_RETURN && after === LINE_FEED)) continue;
    if (before === LINE_FEED || before === CARRIAGE_RETURN) return offset;
    if (before === SPACE) afterWord ??= offset;
    betweenCharacters ??= offset;
  }
  return afterWord ?? betweenCharacters ?? last;
}
