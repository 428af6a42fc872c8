import { hasCode } from '@/domain/errors';
import { EMPHASES, type OpenWordDocument, type WordEdit } from '@/domain/word';

import type { Dice } from '../../dev/bench/corners/scenes/dice';

const TEXTS = ['', '', 'x', ' <&> ', '\n', '\n', 'one\r\ntwo\n', 'a\tb', '007'];

export function randomWordEdit(file: OpenWordDocument, { pick, chance, count }: Dice): WordEdit {
  const below = (limit: number) => count(0, limit - 1);
  const paragraph = below(file.paragraphCount());
  const length = file
    .paragraph(file.keyAt(paragraph)!)
    .spans.reduce((sum, span) => sum + span.length, 0);
  const start = pick([0, length, below(length + 1), below(length + 1)]);
  const end = pick([start, Math.min(length, start + 1), start + below(length - start + 1)]);
  const stretch = { paragraph, start, end };
  return pick<WordEdit>([
    { kind: 'type', ...stretch, text: pick(TEXTS) },
    { kind: 'type', ...stretch, text: pick(TEXTS), bold: true },
    { kind: 'type', ...stretch, text: pick(TEXTS), continues: true },
    { kind: 'emphasis', ...stretch, [pick(EMPHASES)]: chance(0.6) },
    { kind: 'join', paragraph },
    { kind: 'join', paragraph },
    { kind: 'delete', paragraph },
    {
      kind: 'add',
      paragraph,
      side: pick(['above', 'below'] as const),
      outsideTable: pick([true, undefined] as const),
    },
    { kind: 'heading', paragraph, level: below(3) },
    { kind: 'list', paragraph, list: pick(['bullets', 'none'] as const) },
    { kind: 'level', paragraph, level: below(3) },
    pick<WordEdit>([
      { kind: 'tick', paragraph, at: start },
      { kind: 'deleteObject', paragraph, object: 0 },
      { kind: 'append' },
    ]),
  ]);
}

/** For `catch`: a random edit may well be one that cannot be made. */
export function skipRefusal(error: unknown): false {
  if (!hasCode(error, 'cannotEdit')) throw error;
  return false;
}
