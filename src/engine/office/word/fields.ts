import { attribute, child, children, descend, type XmlElement } from '../xml/tree';
import { isOn, numberOf } from './format/values';
import type { Field, InlineContent, Link } from './model';

/** A field that has begun and not yet ended. A table of contents runs over many paragraphs. */
export interface OpenField extends Field {
  /** Its first `w:fldChar`, which holds a form control's state. */
  opening: XmlElement;
  link?: Link;
  hasResult: boolean;
}

/** Its name, then its arguments and switches, without their quotes. */
export const wordsOfField = ({ instruction }: Field): string[] =>
  (instruction.match(/"[^"]*"|\\.|[^\s"\\]+/g) ?? []).map((word) => word.replace(/^"|"$/g, ''));

export const nameOfField = ({ instruction }: Field) =>
  /\w+/.exec(instruction)?.[0].toUpperCase() ?? '';

export function linkOfField(field: Field): Link | undefined {
  const name = nameOfField(field);
  const [, ...words] = wordsOfField(field);
  if (name.endsWith('REF') && words.includes('\\h')) return { bookmark: words[0] };
  if (name !== 'HYPERLINK') return undefined;
  const follows = (at: number, switches: RegExp) => switches.test(words[at - 1] ?? '');
  return {
    address: words.find((word, at) => word[0] !== '\\' && !follows(at, /^\\[lot]$/)),
    bookmark: words.find((_, at) => follows(at, /^\\l$/)),
  };
}

/** What a field shows when the file stores no result for it. */
export function contentOfBareField(field: OpenField): InlineContent {
  const box = descend(field.opening, 'ffData', 'checkBox');
  if (box) {
    return { kind: 'checkBox', isChecked: isOn(child(box, 'checked') ?? child(box, 'default')) };
  }
  const list = descend(field.opening, 'ffData', 'ddList');
  const chosen = numberOf(list, 'result') ?? numberOf(list, 'default') ?? 0;
  const prompt = /^\s*(?:MACRO|GOTO)BUTTON\s+\S+\s(.*)/i.exec(field.instruction)?.[1];
  const text = attribute(children(list, 'listEntry')[chosen], 'val') ?? prompt ?? '';
  return { kind: 'text', text };
}
