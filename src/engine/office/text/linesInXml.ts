import { unescapeXml } from '../xml/escape';

// Word and DrawingML name these alike. Deleted text and a field's code have other tags.
const TEXT_OR_BREAK =
  /<(?:[\w.-]+:)?(?:t(?:\s[^<>]*)?>([^<]*)|(tab|br|cr|noBreakHyphen)[\s/>])|<\/(?:[\w.-]+:)?p>/g;
const STANDS_FOR: Record<string, string> = { tab: ' ', br: '\n', cr: '\n', noBreakHyphen: '-' };

/** The paragraphs of a part of a Word file or a deck. Words alone need no tree, which is slow to parse. */
export function* linesInXml(xml: string): Generator<string> {
  let line = '';
  for (const [, text, tag] of xml.matchAll(TEXT_OR_BREAK)) {
    if (text !== undefined) line += unescapeXml(text);
    else if (tag) line += STANDS_FOR[tag];
    else {
      yield line;
      line = '';
    }
  }
}
