import type { ShownParagraph, ShownTable, WordBlock } from '@/domain/word';
import { memoize } from '@/utils/memoize';

import { skipDamaged } from '../../lazyChildren';
import { type Content, elementOf, type Leaf, paragraphsIn } from '../body/outline';
import { w } from '../markup';
import { createCounts } from './counts';
import { type Neighbourhood, showParagraph, type Viewed } from './showParagraph';

const DAMAGED = { kind: 'note', label: 'Damaged paragraph', text: 'It is kept as it is.' } as const;

/** What the screen reads. Typing within a paragraph costs it that paragraph alone. */
export function createView(viewed: Viewed) {
  const { file, tables, stories } = viewed;
  // A paragraph that is gone stays here, as the screen may ask for it once more.
  const places = new Map<number, { leaf: Leaf; index: number }>();
  const shown = new WeakMap<Content, { around: string; paragraph: ShownParagraph }>();
  let countAt: ReturnType<typeof createCounts>;
  let tableOf: (key: number) => ShownTable;
  let blocks: WordBlock[] | undefined;

  const recount = () => void (countAt = createCounts(file.paragraphs, file.context));

  function relist() {
    file.paragraphs = paragraphsIn(file.body);
    file.paragraphs.forEach((leaf, index) => places.set(leaf.key, { leaf, index }));
    tableOf = memoize(tables.show);
    blocks = undefined;
    recount();
  }

  function indexOf(key: number) {
    const index = places.get(key)?.index ?? -1;
    return file.paragraphs[index]?.key === key ? index : -1;
  }

  function showOrLabel(leaf: Leaf, around: Neighbourhood): ShownParagraph {
    try {
      return showParagraph(viewed, leaf, elementOf(leaf.content), around);
    } catch (error) {
      skipDamaged(error);
      const empty = showParagraph(viewed, { ...leaf, parent: file.body }, w('p'), around);
      return { ...empty, isAbsent: true, isLocked: true, notes: [DAMAGED] };
    }
  }

  function paragraph(key: number) {
    const { leaf } = places.get(key)!;
    const index = indexOf(key);
    const count = countAt(index);
    const styleIds = [index - 1, index + 1].map((at) => countAt(at)?.styleId);
    const { footnote, endnote } = count?.notesBefore ?? {};
    const around = [count?.label?.text, footnote, endnote, ...styleIds].join();
    let known = shown.get(leaf.content);
    if (known?.around !== around) {
      known = { around, paragraph: showOrLabel(leaf, { count, styleIds }) };
      shown.set(leaf.content, known);
    }
    return known.paragraph;
  }

  relist();
  return {
    /** After paragraphs came or went. */
    relist,
    /** After one changed its style, its list or its notes. */
    recount,
    indexOf,
    paragraph,
    table: (key: number) => tableOf(key),
    blocks: () => (blocks ??= stories.header.concat(tables.blocksIn(file.body), stories.footer)),
    blockKeyOf: (key: number) => tables.blockKeyOf(places.get(key)!.leaf),
    paragraphCount: () => file.paragraphs.length,
    keyAt: (index: number) => file.paragraphs[index]?.key,
  };
}
