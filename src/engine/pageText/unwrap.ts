import { rangeText, wholeRange } from './ranges';
import { isUnspaced } from './words';

const FULL_WIDTH = /[\uff01-\uff5e]/;

const needsNoSpace = (unit = '') => isUnspaced(unit) || FULL_WIDTH.test(unit);

/** Chinese and Japanese have none. */
export const spaceAmid = (before?: string, after?: string) =>
  needsNoSpace(before) && needsNoSpace(after) ? '' : ' ';

/** Lines as one, in which a word that was broken is whole again. */
export function unwrap(text: string): string {
  const mended = rangeText({ text }, wholeRange({ text }));
  return mended.replace(/\n/g, (_, at: number) => spaceAmid(mended[at - 1], mended[at + 1]));
}
