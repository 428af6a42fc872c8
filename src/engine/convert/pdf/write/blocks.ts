import { type IParagraphOptions, type Paragraph, type ParagraphChild, Table } from 'docx';

import { type Block, HAIRLINE_PT, type InlinePicture } from '../blocks';
import type { Lists } from './lists';
import { type ParagraphDraft, paragraphOptionsOf, spacerOf, writeParagraph } from './paragraphs';
import { type Album, writePicture } from './pictures';
import type { Styles } from './styles';
import { writeTable } from './tables';
import { extentTwips, twips } from './units';

export interface Desk extends Album {
  styles: Styles;
  /** Absent outside the body, where a number is only text. */
  lists?: Lists;
  floats?: Map<Block | undefined, ParagraphChild[]>;
}

/** A paragraph stays as its options until it is known what else it must hold. */
export type Draft = ParagraphDraft | Table;

export const isTable = (draft?: Draft): draft is Table => draft instanceof Table;

function pictureOptionsOf(block: InlinePicture, desk: Desk): IParagraphOptions {
  const children = writePicture(block.figure, block.figure, desk);
  if (children.length === 0) return spacerOf(block.beforePt + block.bottomPt - block.topPt);
  return {
    spacing: { before: extentTwips(block.beforePt) },
    indent: { left: twips(block.startPt) },
    run: { size: HAIRLINE_PT * 2 },
    children,
  };
}

/** Leaves a gap after the drafts, for a table, which can have none above itself. */
function addGap(drafts: Draft[], gapPt: number) {
  const last = drafts[drafts.length - 1];
  if (last && !isTable(last)) {
    drafts[drafts.length - 1] = {
      ...last,
      spacing: { ...last.spacing, after: extentTwips(gapPt) },
    };
  } else if (last || gapPt >= HAIRLINE_PT) drafts.push(spacerOf(gapPt));
}

/** Word wants a paragraph at the end of every cell and section. */
export function finish(drafts: Draft[]): (Paragraph | Table)[] {
  const isOpen = drafts.length === 0 || isTable(drafts[drafts.length - 1]);
  return [...drafts, ...(isOpen ? [spacerOf()] : [])].map((draft) =>
    isTable(draft) ? draft : writeParagraph(draft),
  );
}

export function draftBlocks(blocks: Block[], desk: Desk): Draft[] {
  const drafts: Draft[] = [];
  blocks.forEach((block, index) => {
    if (block.kind === 'paragraph') {
      const { children = [], ...options } = paragraphOptionsOf(block, index, desk);
      drafts.push({ ...options, children: [...(desk.floats?.get(block) ?? []), ...children] });
    } else if (block.kind === 'picture') drafts.push(pictureOptionsOf(block, desk));
    else {
      addGap(drafts, block.beforePt);
      drafts.push(writeTable(block, (own) => finish(draftBlocks(own, desk))));
    }
  });
  return drafts;
}
