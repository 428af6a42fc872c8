import { memoize } from '@/utils/memoize';

import { parseXml } from '../../../xml/syntax';
import type { WordContext } from '../../context';
import { createListCounter, type ListLabel, newTally, type Tally } from '../../listCounter';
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

// After an edit, counting starts again at the last stop before it.
const PARAGRAPHS_PER_STOP = 32;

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
export function createCounts(paragraphs: () => readonly Leaf[], context: WordContext) {
  const counts: Count[] = [];
  const stops: { tally: Tally; notesBefore: Count['notesBefore'] }[] = [];
  let tally = newTally();
  let labelOf = createListCounter(context.numbering, tally);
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

  function countOne({ content }: Leaf) {
    if (counts.length % PARAGRAPHS_PER_STOP === 0) {
      stops[counts.length / PARAGRAPHS_PER_STOP] ??= { tally: newTally(tally), notesBefore };
    }
    const { styleId, format, footnotes, endnotes } = readGlance(glanceAt(content));
    counts.push({ styleId, label: labelOf(format), notesBefore });
    if (footnotes + endnotes === 0) return;
    const { footnote, endnote } = notesBefore;
    notesBefore = { footnote: footnote + footnotes, endnote: endnote + endnotes };
  }

  return {
    context,
    at(index: number): Count | undefined {
      const all = paragraphs();
      while (counts.length <= Math.min(index, all.length - 1)) countOne(all[counts.length]);
      return counts[index];
    },
    forgetFrom(index: number) {
      if (index < 0 || index >= counts.length) return;
      const last = Math.floor(index / PARAGRAPHS_PER_STOP);
      [stops.length, counts.length] = [last + 1, last * PARAGRAPHS_PER_STOP];
      [tally, notesBefore] = [newTally(stops[last].tally), stops[last].notesBefore];
      labelOf = createListCounter(context.numbering, tally);
    },
  };
}
