// Shaping a new word takes the phone about a millisecond, and layout and drawing cannot pause. So
// the words are shaped first, in slices, and are then found ready.
import type { Drawn } from '@/domain/drawing';
import type { Face, Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import { splitByFace } from '../fonts/coverage';
import { openFace } from '../fonts/faces';
import { RIGHT_TO_LEFT } from './bidi';
import { NEEDS_SHAPING, shapeIfNew } from './clusters';
import type { LookOf } from './looks';
import { gather } from './runs';
import type { Inline } from './types';

async function shapeWords(fonts: Fonts, name: Face, text: string, task: Task) {
  const face = openFace(fonts, name);
  for (const word of text.split(' ')) {
    if (shapeIfNew(face, word, RIGHT_TO_LEFT.test(word))) await task.checkpoint();
  }
}

export const needsShaping = (inline: Inline) => 'text' in inline && NEEDS_SHAPING.test(inline.text);

export async function shapeInlines(
  fonts: Fonts,
  inlines: readonly Inline[],
  lookOf: LookOf,
  task: Task,
) {
  for (const piece of gather(inlines, lookOf).pieces) {
    if (!('look' in piece)) continue;
    for (const { face, text } of splitByFace(piece.text, piece.look.faces)) {
      if (face && NEEDS_SHAPING.test(text)) await shapeWords(fonts, face, text, task);
    }
  }
}

export async function shapeItems(fonts: Fonts, items: readonly Drawn[], task: Task) {
  for (const item of items) {
    if (item.kind === 'group') await shapeItems(fonts, item.items, task);
    else if (item.kind === 'text' && NEEDS_SHAPING.test(item.text)) {
      await shapeWords(fonts, item.lettering.face, item.text, task);
    }
  }
}
