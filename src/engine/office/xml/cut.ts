import type { Task } from '@/domain/task';

import { damagedError } from './syntax';

/** Joined again in this order, they are the text that was cut. */
export interface CutXml {
  /** Ends with the parent's start tag. `head + tail` parses as the part without the pieces. */
  head: string;
  /** One child each, after any white space or comment that came before it. */
  pieces: string[];
  tail: string;
}

const NOT_MARKUP = /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<\?[^]*?(?:\?>|$)/g;
// An attribute may hold ">".
const START_TAG = /<([^\s/>]+)[^>"']*(?:(?:"[^"]*"|'[^']*')[^>"']*)*>?/y;
const ENDS_A_NAME = ' />\t\r\n';
const PIECES_PER_STEP = 256;

function readStartTag(xml: string, start: number) {
  START_TAG.lastIndex = start;
  const name = START_TAG.exec(xml)?.[1];
  const end = START_TAG.lastIndex;
  if (!name || xml[end - 1] !== '>') throw damagedError();
  return { name, end, isEmpty: xml[end - 2] === '/' };
}

function findTag(xml: string, opening: string, from: number): number {
  let at = xml.indexOf(opening, from);
  while (at >= 0 && !ENDS_A_NAME.includes(xml[at + opening.length])) {
    at = xml.indexOf(opening, at + opening.length);
  }
  return at;
}

function countOpened(stretch: string, opening: string): number {
  let count = 0;
  for (let at = findTag(stretch, opening, 0); at >= 0; at = findTag(stretch, opening, at + 1)) {
    if (!readStartTag(stretch, at).isEmpty) count++;
  }
  return count;
}

function endOfElement(xml: string, start: number): number {
  const { name, isEmpty, end: contentStart } = readStartTag(xml, start);
  let end = contentStart;
  for (let depth = isEmpty ? 0 : 1; depth > 0; depth--) {
    const close = findTag(xml, `</${name}`, end);
    if (close < 0) throw damagedError();
    depth += countOpened(xml.slice(end, close), `<${name}`);
    end = xml.indexOf('>', close) + 1;
    if (end === 0) throw damagedError();
  }
  return end;
}

/**
 * Cuts the children of the first `parentTag` apart without parsing them. A long sheet or document is
 * then parsed a piece at a time, and a piece that nobody edits is saved as it was read.
 * Null when there is no such element.
 */
export async function cutXml(xml: string, parentTag: string, task: Task): Promise<CutXml | null> {
  const hasOther = xml.includes('<!') || xml.includes('<?');
  const markup = hasOther ? xml.replace(NOT_MARKUP, (found) => ' '.repeat(found.length)) : xml;
  const parentStart = markup.search(new RegExp(`<(?:[\\w.-]+:)?${parentTag}[\\s/>]`));
  if (parentStart < 0) return null;
  const parent = readStartTag(markup, parentStart);
  if (parent.isEmpty) {
    const head = `${xml.slice(0, parent.end - 2)}>`;
    return { head, pieces: [], tail: `</${parent.name}>${xml.slice(parent.end)}` };
  }

  const pieces: string[] = [];
  for (let from = parent.end; ;) {
    const start = markup.indexOf('<', from);
    if (start < 0) throw damagedError();
    if (markup[start + 1] === '/') {
      return { head: xml.slice(0, parent.end), pieces, tail: xml.slice(from) };
    }
    const end = endOfElement(markup, start);
    if (pieces.push(xml.slice(from, end)) % PIECES_PER_STEP === 0) await task.checkpoint();
    from = end;
  }
}

export const joinXml = ({ head, pieces, tail }: CutXml) => head + pieces.join('') + tail;
