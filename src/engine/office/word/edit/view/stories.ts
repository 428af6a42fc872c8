import type { Task } from '@/domain/task';
import type { WordBlock } from '@/domain/word';

import { findRelated, readRelationships } from '../../../package/relationships';
import { attribute, descendants } from '../../../xml/tree';
import type { WordContext } from '../../context';
import { readSection } from '../../format/section';
import { indexChildren, readLazyChildren, skipDamaged } from '../../lazyChildren';
import type { NoteKind } from '../../model';
import { formatCount } from '../../numberFormats';
import { type Branch, elementOf, type Leaf, newKey, unwrapped } from '../body/outline';
import { plainTextOf } from './plainText';

const USUAL_FORMATS = { footnote: 'decimal', endnote: 'lowerRoman' };
// A page number with a word beside it says nothing in an editor that has no pages.
const SHORTEST_MARGIN_TEXT = 13;

export type Stories = Awaited<ReturnType<typeof readStories>>;

function readFirstSection(body: Branch, context: WordContext) {
  const holder = unwrapped(body).find(
    (item): item is Leaf => !item.items && item.content.xml.includes('sectPr'),
  );
  try {
    const element = holder && elementOf(holder.content);
    const section = holder?.tag === 'sectPr' ? element : descendants(element, 'sectPr')[0];
    return readSection(section, context.themeLookup);
  } catch (error) {
    return readSection(skipDamaged(error), context.themeLookup);
  }
}

/** The text that lies outside the body, which is shown and not edited. */
export async function readStories(body: Branch, context: WordContext, task: Task) {
  const { parts, mainPart } = context;
  const section = readFirstSection(body, context);
  const related = await readRelationships(parts, mainPart, task);

  async function readNotes(kind: string) {
    const part = await findRelated(parts, mainPart, `${kind}s`, task);
    return indexChildren(await readLazyChildren(parts, part, `${kind}s`, task), kind, 'id');
  }

  async function readMargin(label: string, ids: typeof section.headers): Promise<WordBlock[]> {
    const part = related.get((section.hasTitlePage ? ids.first : ids.default) ?? '')?.target;
    const root = part ? await parts.readXml(part, task).catch(skipDamaged) : undefined;
    const text = plainTextOf(root, context);
    const isWorthShowing = text.length >= (text.includes('#') ? SHORTEST_MARGIN_TEXT : 1);
    return isWorthShowing ? [{ kind: 'labelled', key: newKey(), label, text }] : [];
  }

  const notes = {
    footnote: await readNotes('footnote'),
    endnote: await readNotes('endnote'),
    comment: await readNotes('comment'),
  };
  return {
    header: await readMargin('Header', section.headers),
    footer: await readMargin('Footer', section.footers),
    noteOf(kind: keyof typeof notes, id: string) {
      const note = notes[kind].get(id)?.element();
      return { text: plainTextOf(note, context), author: attribute(note, 'author') };
    },
    markOf(kind: NoteKind, index: number) {
      const { start = 1, format = USUAL_FORMATS[kind] } = {
        ...context.settings[kind],
        ...section[kind],
      };
      return formatCount(start + index, format);
    },
  };
}
