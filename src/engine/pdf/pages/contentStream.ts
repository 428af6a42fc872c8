import type { Task } from '@/domain/task';

import { readWord, skipSpace, SLASH } from '../file/tokens';

/** A resource that content calls for, such as "XObject/Im1". */
export type Use = `${string}/${string}`;

/** By the first two letters of the operator that follows the name. */
const KIND_BY_OPERATOR = new Map(
  Object.entries({
    Do: 'XObject',
    gs: 'ExtGState',
    sh: 'Shading',
    sc: 'Pattern',
    SC: 'Pattern',
    cs: 'ColorSpace',
    CS: 'ColorSpace',
    BD: 'Properties',
    DP: 'Properties',
  }),
);
/** In an inline picture, a colour space follows one of these. */
const BEFORE_COLOUR_SPACE = new Set(['CS', 'ColorSpace', 'I', 'Indexed']);
const FONT_SIZE_START = '0123456789.-+';
const NAMES_PER_CHECKPOINT = 512;

/**
 * Looks only at names and what follows them, which is many times faster than parsing.
 * Text that reads like an operator can add a use, but none is ever missed.
 */
export async function findUses(content: Uint8Array, task: Task): Promise<Set<Use>> {
  const uses = new Set<Use>();
  const cursor = { bytes: content, offset: 0 };
  let previous = '';
  for (let slash = content.indexOf(SLASH), count = 1; slash >= 0; count++) {
    cursor.offset = slash + 1;
    const name = readWord(cursor);
    slash = content.indexOf(SLASH, cursor.offset);
    skipSpace(cursor);
    const next = String.fromCharCode(content[cursor.offset], content[cursor.offset + 1]);
    const kind = FONT_SIZE_START.includes(next[0]) ? 'Font' : KIND_BY_OPERATOR.get(next);
    if (kind) uses.add(`${kind}/${name}`);
    if (BEFORE_COLOUR_SPACE.has(previous)) uses.add(`ColorSpace/${name}`);
    previous = name;
    if (count % NAMES_PER_CHECKPOINT === 0) await task.checkpoint();
  }
  return uses;
}
