import type { Task } from '@/domain/task';
import type { ShownParagraph } from '@/domain/word';
import { memoize } from '@/utils/memoize';

import { skipDamaged } from '../../lazyChildren';
import type { Swapped } from '../body/change';
import {
  type Branch,
  type Content,
  elementOf,
  type Item,
  type Leaf,
  paragraphsIn,
  WRAPPERS,
} from '../body/outline';
import { w } from '../markup';
import { createCounts, glanceAt } from './counts';
import { createListing } from './listing';
import { type Neighbourhood, showParagraph, type Viewed } from './showParagraph';

const DAMAGED = { kind: 'note', label: 'Damaged paragraph', text: 'It is kept as it is.' } as const;

// About as many blocks of a table as the screen mounts at first.
const FIRST_BLOCKS = 12;
// One cell can hold a whole document, which Share and Convert open without showing it.
const MOST_FIRST_PARAGRAPHS = 500;

const isInBody = ({ tag, parent }: Branch): boolean =>
  !parent || (WRAPPERS.includes(tag) && isInBody(parent));

/** What the screen reads. An edit costs it the paragraphs that changed, however many others there are. */
export function createView(viewed: Viewed) {
  const { file, tables, stories } = viewed;
  const { header, footer } = stories;
  // A paragraph that is gone stays here, as the screen may ask for it once more.
  const leaves = new Map<number, Leaf>();
  const shown = new WeakMap<Content, { around: string; paragraph: ShownParagraph }>();
  let counts = createCounts(() => file.paragraphs, file.context);
  let tableOf = memoize(tables.show);

  function meetParagraphs(item: Item) {
    const found = paragraphsIn(item);
    for (const leaf of found) leaves.set(leaf.key, leaf);
    return found;
  }
  const paragraphs = createListing(meetParagraphs(file.body), meetParagraphs);
  const blocks = createListing(
    header.concat(tables.blocksIn(file.body), footer),
    tables.blocksOf,
    footer.length,
  );
  const { indexOf } = paragraphs;
  file.paragraphs = paragraphs.all();

  function follow({ rewritten, moves }: Swapped) {
    if (counts.context !== file.context) counts = createCounts(() => file.paragraphs, file.context);
    for (const move of moves) {
      counts.forgetFrom(paragraphs.follow(move));
      if (isInBody(move.branch)) blocks.follow(move);
      else tableOf = memoize(tables.show);
    }
    file.paragraphs = paragraphs.all();
    for (const { leaf, old } of rewritten) {
      if (glanceAt(old) !== glanceAt(leaf.content)) counts.forgetFrom(indexOf(leaf.key));
    }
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
    const leaf = leaves.get(key)!;
    const index = indexOf(key);
    const count = counts.at(index);
    const styleIds = [index - 1, index + 1].map((at) => counts.at(at)?.styleId);
    const { footnote, endnote } = count?.notesBefore ?? {};
    const around = [count?.label?.text, footnote, endnote, ...styleIds].join();
    let known = shown.get(leaf.content);
    if (known?.around !== around) {
      known = { around, paragraph: showOrLabel(leaf, { count, styleIds }) };
      shown.set(leaf.content, known);
    }
    return known.paragraph;
  }

  /** Reads in steps what the screen will ask for all at once, which in a table is hundreds of paragraphs. */
  async function readFirstBlocks(task: Task) {
    const first = blocks
      .all()
      .slice(0, FIRST_BLOCKS)
      .map(({ key }) => key);
    for (const leaf of file.paragraphs.slice(0, MOST_FIRST_PARAGRAPHS)) {
      if (!first.includes(tables.blockKeyOf(leaf))) break;
      await task.checkpoint();
      paragraph(leaf.key);
    }
  }

  return {
    follow,
    readFirstBlocks,
    indexOf,
    paragraph,
    table: (key: number) => tableOf(key),
    blocks: blocks.all,
    blockKeyOf: (key: number) => tables.blockKeyOf(leaves.get(key)!),
    paragraphCount: () => file.paragraphs.length,
    keyAt: (index: number) => file.paragraphs[index]?.key,
  };
}
