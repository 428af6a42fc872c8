import type { Task } from '@/domain/task';

import { unescapeXml } from '../../xml/escape';
import { elementOf, type Leaf } from './body/outline';
import { flatten, textOfAtoms } from './inline/atoms';

const UNSEEN = '[\\u00ad\\u200b-\\u200f\\u2060\\ufeff]';
// Word puts the later ones in place of the first as people type.
const ALIKE = ["'‘’", '"“”„', '-\u2010\u2011–'];

const NOT_TEXT = /<[\w.:-]+Text(?:\s[^>]*)?>[^<]*|<[^>]*>/g;
const HOLDS_OTHER_TEXT = /txbxContent|[<:](anchor|moveFrom)\s/;

function patternOf(letter: string): string {
  const alike = ALIKE.find((group) => group.includes(letter));
  if (alike) return `[${alike}]`;
  if (/\s/.test(letter)) return '\\s+';
  const forms = new Set([letter, letter.normalize('NFD')]);
  return `(?:${[...forms].map((form) => form.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')).join('|')})`;
}

const lettersOf = (text: string) =>
  text.normalize('NFC').replace(/[\s'"\-\u00ad\u2000-\u206f\ufeff]/g, '');

export async function findText(paragraphs: readonly Leaf[], wanted: string, task: Task) {
  if (wanted === '') return null;
  const letters = Array.from(wanted.normalize('NFC').replace(/\s+/g, ' '), patternOf);
  const pattern = new RegExp(letters.join(`${UNSEEN}*`));
  const needed = lettersOf(wanted);

  /** Rules most paragraphs out without parsing them. */
  function mayHold(xml: string) {
    const text = lettersOf(unescapeXml(xml.replace(NOT_TEXT, '')));
    return text.includes(needed) || HOLDS_OTHER_TEXT.test(xml);
  }

  for (const [paragraph, { content }] of paragraphs.entries()) {
    await task.checkpoint();
    if (!mayHold(content.xml)) continue;
    const match = pattern.exec(textOfAtoms(flatten(elementOf(content)).atoms));
    if (!match) continue;
    return { paragraph, start: match.index, end: match.index + match[0].length, text: match[0] };
  }
  return null;
}
