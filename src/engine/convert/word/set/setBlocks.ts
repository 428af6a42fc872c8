import { orElse } from '../../../office/drawingMl/orElse';
import { readParagraph } from '../../../office/word/blocks';
import { element } from '../../../office/xml/build';
import { attribute, type XmlElement } from '../../../office/xml/tree';
import type { SetBlock } from '../content';
import { blocksAndBookmarksOf } from './bookmarks';
import { settleNeighbours } from './neighbours';
import { setParagraph } from './setParagraph';
import { setTable } from './setTable';
import type { Story } from './story';

const setKnown = (source: XmlElement, story: Story) =>
  source.tag === 'tbl'
    ? setTable(source, story)
    : setParagraph(readParagraph(source, story.context, story), story);

/** Says on the page itself that something is missing there. */
function standIn(things: string, story: Story) {
  story.drawing.typesetter.notes.leftOut(things);
  const text = element('', 't', {}, [`[Left out: ${things}]`]);
  return setKnown(element('', 'p', {}, [element('', 'r', {}, [text])]), story);
}

/** Adds the blocks of an element, before their neighbours are known. */
export async function setBlocks(holder: XmlElement, story: Story, blocks: SetBlock[]) {
  for (const source of blocksAndBookmarksOf(holder)) {
    if (source.tag === 'bookmarkStart') {
      story.looseBookmarks.push(attribute(source, 'name') ?? '');
      continue;
    }
    await story.drawing.task.checkpoint();
    const set =
      source.tag === 'altChunk'
        ? await standIn('content embedded in another format', story)
        : await orElse(null, () => setKnown(source, story));
    blocks.push(...(set ?? (await standIn('content that could not be read', story))));
  }
  return blocks;
}

export const setWhole = async (holder: XmlElement, story: Story) =>
  settleNeighbours(await setBlocks(holder, story, []), story);
