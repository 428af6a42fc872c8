import { memoize } from '@/utils/memoize';

import { parseXml } from '../../../xml/syntax';
import type { WordContext } from '../../context';
import { createListCounter, type ListLabel } from '../../listCounter';
import type { Content, Leaf } from '../body/outline';

/** What a paragraph owes to those before it. */
export interface Count {
  styleId: string;
  label: ListLabel | undefined;
  notesBefore: { footnote: number; endnote: number };
}

// Up to the mark's own properties, or to a revision's copy of the old ones.
const PROPERTIES = /^<[^>]*>\s*<(?:[\w.-]+:)?pPr>([^]*?)<\/?(?:[\w.-]+:)?(?:[pr]Pr|sectPr)/;
const LIST_PROPERTY = /<(?:[\w.-]+:)?(?:pStyle|ilvl|numId)\s[^>]*?(?=\/?>)/g;
const NOTE = /[<:](foot|end)noteReference\s(?![^>]*customMarkFollows=["'](?:1|true|on))/g;

const glances = new WeakMap<Content, string>();

/** All that counting needs, as one string, found without parsing. */
export function glanceAt(content: Content): string {
  let glance = glances.get(content);
  if (glance === undefined) {
    const { xml } = content;
    const stated = PROPERTIES.exec(xml)?.[1].match(LIST_PROPERTY) ?? [];
    const notes = xml.includes('noteReference') ? Array.from(xml.matchAll(NOTE)) : [];
    glance = `${notes.map(([, kind]) => kind[0]).join('')}${stated.map((tag) => `${tag}/>`).join('')}`;
    glances.set(content, glance);
  }
  return glance;
}

/** Counts lists and notes only as far as it is asked to. */
export function createCounts(paragraphs: readonly Leaf[], context: WordContext) {
  const labelOf = createListCounter(context.numbering);
  const counts: Count[] = [];
  let notesBefore = { footnote: 0, endnote: 0 };
  const readGlance = memoize((glance: string) => {
    const [notes] = glance.split('<', 1);
    const properties = parseXml(`<pPr>${glance}<numPr>${glance}</numPr></pPr>`);
    const footnotes = notes.replace(/e/g, '').length;
    return {
      ...context.formats.ofParagraph(properties),
      footnotes,
      endnotes: notes.length - footnotes,
    };
  });

  return (index: number): Count | undefined => {
    while (counts.length <= Math.min(index, paragraphs.length - 1)) {
      const glance = glanceAt(paragraphs[counts.length].content);
      const { styleId, format, footnotes, endnotes } = readGlance(glance);
      counts.push({ styleId, label: labelOf(format), notesBefore });
      if (footnotes + endnotes === 0) continue;
      const { footnote, endnote } = notesBefore;
      notesBefore = { footnote: footnote + footnotes, endnote: endnote + endnotes };
    }
    return counts[index];
  };
}
