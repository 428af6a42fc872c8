import type { Task } from '@/domain/task';
import type { FindOptions, ShownParagraph, Stretch } from '@/domain/word';

import { unescapeXml } from '../../xml/escape';
import { skipDamaged } from '../lazyChildren';
import { type Content, elementOf, type Leaf } from './body/outline';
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
  text
    .normalize('NFC')
    .toUpperCase()
    .replace(/[\s'"\-\u00ad\u2000-\u206f\ufeff]/g, '');

function textIn(content: Content): string {
  try {
    return textOfAtoms(flatten(elementOf(content)).atoms);
  } catch (error) {
    return skipDamaged(error) ?? '';
  }
}

function isShown({ spans, isAbsent }: ShownParagraph, start: number, end: number): boolean {
  let offset = 0;
  return (
    !isAbsent &&
    spans.some(({ text, length }) => (offset += length) > start && offset - length < end && text)
  );
}

export async function findText(
  paragraphs: readonly Leaf[],
  show: (key: number) => ShownParagraph,
  { wanted, matchesCase, most }: FindOptions & { wanted: string },
  task: Task,
) {
  const found: (Stretch & { text: string })[] = [];
  if (wanted === '') return found;
  const letters = Array.from(wanted.normalize('NFC').replace(/\s+/g, ' '), patternOf);
  const pattern = new RegExp(letters.join(`${UNSEEN}*`), matchesCase ? 'g' : 'gi');
  const needed = lettersOf(wanted);

  /** Rules most paragraphs out without parsing them. */
  function mayHold(xml: string) {
    const text = lettersOf(unescapeXml(xml.replace(NOT_TEXT, '')));
    return text.includes(needed) || HOLDS_OTHER_TEXT.test(xml);
  }

  for (const [paragraph, { key, content }] of paragraphs.entries()) {
    await task.checkpoint();
    for (const match of mayHold(content.xml) ? textIn(content).matchAll(pattern) : []) {
      const [start, end] = [match.index, match.index + match[0].length];
      if (!isShown(show(key), start, end)) continue;
      if (found.push({ paragraph, start, end, text: match[0] }) === most) return found;
    }
  }
  return found;
}
