import type { Task } from '@/domain/task';

import { cutXml } from '../../xml/cut';
import { unescapeXml } from '../../xml/escape';
import { damagedError, parseXml } from '../../xml/syntax';
import { child, children, textOf, type XmlElement } from '../../xml/tree';
import type { TextRun } from '../model';
import { findTag, prefixOf } from './rawTags';

export interface RichText {
  text: string;
  runs: TextRun[] | undefined;
}

export interface SharedStrings {
  /** The whole part. Empty where the file has none. */
  xml: string;
  at(index: number): RichText;
}

const NO_TEXT: RichText = { text: '', runs: undefined };
const ESCAPE = /_x([0-9a-fA-F]{4})_/g;
// A whole pair comes first, so that only half of one is matched alone.
const PAIR_OR_UNWRITABLE =
  /[\ud800-\udbff][\udc00-\udfff]|[^\t\n -\ud7ff\ue000-\ufffd]|_(?=x[0-9a-fA-F]{4})/g;
const PLAIN_ITEM = /^<si><t(?: xml:space="preserve")?>([^<\r]*)<\/t><\/si>/;

/** Excel writes what XML cannot hold as `_x000C_`. */
export const fromExcelText = (text: string) =>
  text.includes('_x')
    ? text.replace(ESCAPE, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    : text;

export const escapeOf = (character: string) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

export const toExcelText = (text: string) =>
  text.replace(PAIR_OR_UNWRITABLE, (found) => (found.length === 2 ? found : escapeOf(found)));

export const plainText = (written: string): RichText => ({
  text: fromExcelText(unescapeXml(written)),
  runs: undefined,
});

/** Reads an `si` or an `is`, without its phonetic readings. */
export function readRichText(item: XmlElement): RichText {
  const runs = children(item)
    .filter(({ tag }) => tag === 't' || tag === 'r')
    .map((one) => ({
      text: fromExcelText(textOf(one.tag === 't' ? one : child(one, 't'))),
      properties: child(one, 'rPr'),
    }));
  const text = runs.map((run) => run.text).join('');
  return { text, runs: runs.some((run) => run.properties) ? runs : undefined };
}

/** Looks no further into the part than the string that is asked for. */
function findItems(xml: string): (index: number) => string | undefined {
  const opening = `<${prefixOf(findTag(xml, 'si'))}si`;
  const starts = [xml.indexOf(opening)];
  return (index) => {
    for (let last = starts[starts.length - 1]; last >= 0 && starts.length <= index + 1;) {
      starts.push((last = xml.indexOf(opening, last + 1)));
    }
    if (!(starts[index] >= 0)) return undefined;
    const next = starts[index + 1];
    return xml.slice(starts[index], next < 0 ? xml.lastIndexOf('</') : next);
  };
}

export async function readSharedStrings(xml: string, task: Task): Promise<SharedStrings> {
  // A comment or CDATA can hold what looks like a tag.
  const cut = xml.includes('<!') ? await cutXml(xml, 'sst', task) : null;
  const itemAt = cut ? (index: number) => cut.pieces[index] : findItems(xml);
  const known = new Map<number, RichText>();
  const isWhole = /^<\/?(?:[\w.-]+:)?sst\b/.test(xml.slice(xml.lastIndexOf('<'))) || cut !== null;

  function read(item: string | undefined): RichText {
    // Without the list, or its end, the cells would lose their text and nothing would say so.
    if (item === undefined && !isWhole) throw damagedError();
    if (item === undefined) return NO_TEXT;
    const plain = PLAIN_ITEM.exec(item);
    return plain ? plainText(plain[1]) : readRichText(parseXml(item));
  }

  return {
    xml,
    at(index) {
      let text = known.get(index);
      if (!text) known.set(index, (text = read(itemAt(index))));
      return text;
    },
  };
}
