import { GAP, parseWithGaps, parseXml } from './syntax';
import type { XmlElement } from './tree';

// A longer one is seldom repeated, and the search for a missing end tag must stop somewhere.
const LONGEST_REPEAT = 2000;
const MOST_KEPT = 5000;

/**
 * Most of a long part is the same few properties over and over. This parser reads each different
 * element with one of `tags` once, and gives the same object wherever it comes again. An editor
 * tells elements apart by identity, and so must not use it.
 */
export function createRepeatParser(tags: string[]) {
  const repeat = new RegExp(
    `<((?:\\w+:)?(?:${tags.join('|')}))>[^]{0,${LONGEST_REPEAT}}?</\\1>`,
    'g',
  );
  const known = new Map<string, XmlElement>();

  return (xml: string): XmlElement => {
    // A comment, CDATA or an instruction may hold what only looks like an element.
    if (xml.includes('<!') || xml.includes('<?')) return parseXml(xml);
    const parsed: XmlElement[] = [];
    const rest = xml.replace(repeat, (written, name: string) => {
      let element = known.get(written);
      if (!element) {
        const holdsItsLike = written.includes(`<${name}`, 1);
        if (holdsItsLike) return written;
        if (known.size === MOST_KEPT) known.clear();
        known.set(written, (element = parseXml(written)));
      }
      parsed.push(element);
      return GAP;
    });
    return parsed.length === 1 && rest.trim() === GAP ? parsed[0] : parseWithGaps(rest, parsed);
  };
}
