import { memoize } from '@/utils/memoize';

import { inPart } from '../../../office/drawingMl/context';
import { findRelated } from '../../../office/package/relationships';
import type { Section } from '../../../office/word/format/section';
import { indexChildren, readLazyChildren } from '../../../office/word/lazyChildren';
import { createListCounter } from '../../../office/word/listCounter';
import type { NoteKind } from '../../../office/word/model';
import { formatCount } from '../../../office/word/numberFormats';
import type { SetBlock } from '../content';
import { asideOf, type PagedText, type Story } from './story';

export interface NoteBook {
  /** Numbers and sets a note. Gives the mark that stands for it in the text. */
  cite(
    reference: { note: NoteKind; id: string; hasOwnMark: boolean },
    story: Story,
  ): Promise<ReturnType<PagedText>>;
  /** Those cited so far. They follow the body. */
  endnotes: SetBlock[];
}

const USUAL_FORMATS = { footnote: 'decimal', endnote: 'lowerRoman' };

export function createNoteBook(base: Story): NoteBook {
  const { context } = base;
  const { parts, mainPart, settings } = context;
  const { task } = base.drawing;
  const labelOf = createListCounter(context.numbering);
  const endnotes: SetBlock[] = [];

  const open = memoize(async (kind: NoteKind) => {
    const part = await findRelated(parts, mainPart, `${kind}s`, task);
    const all = await readLazyChildren(parts, part, `${kind}s`, task);
    return {
      byId: indexChildren(all, kind, 'id'),
      drawing: await inPart(base.drawing, part ?? mainPart),
      /** By what starts the count again: a section, a page's index, or nothing. */
      counts: new Map<Section | number | undefined, number>(),
    };
  });

  return {
    endnotes,
    async cite({ note: kind, id, hasOwnMark }, { section, paged, onBookmark }) {
      const { byId, drawing, counts } = await open(kind);
      const {
        format = USUAL_FORMATS[kind],
        start = 1,
        restart,
      } = { ...settings[kind], ...section[kind] };
      const labelIn = memoize((scope: Section | number | undefined) => {
        counts.set(scope, (counts.get(scope) ?? start - 1) + 1);
        return formatCount(counts.get(scope)!, format);
      });
      const { text, tag } = paged((page) => {
        if (hasOwnMark) return '';
        return labelIn(
          restart === 'eachPage' ? page?.index : restart === 'eachSect' ? section : undefined,
        );
      });
      const source = byId.get(id)?.element();
      if (!source) parts.noteDamage();
      const story = asideOf(base, {
        drawing,
        section,
        labelOf,
        paged,
        noteLabel: text,
        onBookmark: kind === 'footnote' ? onBookmark : undefined,
      });
      const blocks = source ? await story.setWhole(source, story) : [];
      if (kind === 'endnote') endnotes.push(...blocks);
      else if (tag && blocks.length > 0) tag.footnote = blocks;
      return { text, tag };
    },
  };
}
