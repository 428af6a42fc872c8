import { readSection, type Section } from '../../../office/word/format/section';
import { createListCounter } from '../../../office/word/listCounter';
import { descend, type XmlElement } from '../../../office/xml/tree';
import type { SetBlock, SetSection } from '../content';
import { blocksAndBookmarksOf } from './bookmarks';
import { settleNeighbours } from './neighbours';
import { createNoteBook } from './noteBook';
import { createPieceParser, type PieceParser } from './pieceParser';
import { setBlocks } from './setBlocks';
import type { PagedText, Story } from './story';

/** A piece's paragraphs, tables and bookmarks, with each section's properties after its last one. */
const elementsOf = (root: XmlElement) =>
  root.tag === 'sectPr'
    ? [root]
    : blocksAndBookmarksOf(root).flatMap((block) =>
        [block].concat(descend(block, 'pPr', 'sectPr') ?? []),
      );

/** A section is described at its end, and its text cannot be set without that. */
async function readSections(
  pieces: string[],
  parse: PieceParser,
  { context }: Story,
): Promise<Section[]> {
  const sections: Section[] = [];
  for (const piece of pieces.filter((one) => one.includes('sectPr'))) {
    for (const source of elementsOf(await parse(piece))) {
      if (source.tag !== 'sectPr') continue;
      const own = readSection(source, context.themeLookup, context.settings.hasGutterAtTop);
      const { headers, footers } = sections[sections.length - 1] ?? own;
      sections.push({
        ...own,
        headers: { ...headers, ...own.headers },
        footers: { ...footers, ...own.footers },
      });
    }
  }
  return sections.length > 0 ? sections : [readSection(undefined, context.themeLookup)];
}

/** Parses the body a piece at a time, so that its XML is never all in memory as a tree. */
export async function setBody(
  pieces: string[],
  base: Story,
  paged: PagedText,
  onShare: (share: number) => void,
): Promise<SetSection[]> {
  const noteBook = createNoteBook(base);
  const body = {
    ...base,
    paged,
    noteBook,
    fields: [],
    looseBookmarks: [],
    labelOf: createListCounter(base.context.numbering),
  };
  const parse = createPieceParser(base.drawing.task);
  const sections = (await readSections(pieces, parse, base)).map((section) => {
    const story: Story = { ...body, place: 'body', section, gridPitchPt: section.gridPitchPt };
    return { story, blocks: [] as SetBlock[] };
  });

  let at = 0;
  for (const [index, piece] of pieces.entries()) {
    for (const source of elementsOf(await parse(piece))) {
      if (source.tag === 'sectPr') at = Math.min(at + 1, sections.length - 1);
      else await setBlocks(source, sections[at].story, sections[at].blocks);
    }
    onShare((index + 1) / pieces.length);
  }
  return sections.map(({ story, blocks }, index) => ({
    section: story.section,
    blocks: settleNeighbours(blocks, story).concat(
      index === sections.length - 1 ? noteBook.endnotes : [],
    ),
  }));
}
