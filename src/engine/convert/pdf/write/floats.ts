import { Paragraph, type ParagraphChild, WpsShapeRun } from 'docx';

import type { PageBox } from '@/domain/pageContent';
import { heightOf, middleOf, widthOf } from '@/utils/pageBoxes';

import { type Block, isColumns, type TextBox, type WordPage } from '../blocks';
import { type Desk, draftBlocks, finish } from './blocks';
import { floatingAt, writePicture } from './pictures';
import { pixels } from './units';

/** The paragraph beside or after a floating thing. One in a cell would keep it inside that cell. */
function anchorOf(box: PageBox, { blocks, body }: WordPage): Block | undefined {
  const paragraphs = blocks
    .flatMap((block) => {
      if (!isColumns(block)) return block;
      let endPt = body.leftPt + block.startPt;
      const column = block.widthsPt.findIndex((widthPt) => (endPt += widthPt) > middleOf(box));
      return block.cells[Math.max(0, column)].blocks;
    })
    .filter(({ kind }) => kind === 'paragraph');
  return paragraphs.find(({ bottomPt }) => bottomPt > box.topPt) ?? paragraphs.pop();
}

const writeTextBox = (box: TextBox, order: number, desk: Desk) =>
  new WpsShapeRun({
    type: 'wps',
    transformation: { width: pixels(widthOf(box)), height: pixels(heightOf(box)) },
    floating: floatingAt(box, order, false),
    altText: { id: String(desk.newId()) },
    bodyProperties: { margins: { top: 0, right: 0, bottom: 0, left: 0 } },
    children: finish(draftBlocks(box.blocks, { ...desk, lists: undefined })).filter(
      (one) => one instanceof Paragraph,
    ),
  });

/** What floats on a page, by the paragraph that is to hold it. Undefined where the page has none. */
export function writeFloats(page: WordPage, desk: Desk) {
  const anchored = new Map<Block | undefined, ParagraphChild[]>();
  function add(box: PageBox, runs: ParagraphChild[]) {
    const anchor = anchorOf(box, page);
    anchored.set(anchor, [...(anchored.get(anchor) ?? []), ...runs]);
  }
  page.pictures.forEach((picture, order) => {
    const floatAt = (box: PageBox) => floatingAt(box, order, picture.isBehindText);
    add(picture, writePicture(picture.figure, picture, desk, floatAt));
  });
  page.textBoxes.forEach((box, at) =>
    add(box, [writeTextBox(box, page.pictures.length + at, desk)]),
  );
  return anchored;
}
