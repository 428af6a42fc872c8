// Each page starts a section, and so does each change in its number of columns.
import {
  Column,
  ColumnBreak,
  type IColumnsAttributes,
  type ISectionPropertiesOptions,
  PageOrientation,
  type ParagraphChild,
  SectionType,
} from 'docx';

import { type Block, HAIRLINE_PT, isColumns, type Table, type WordPage } from '../blocks';
import { cutBefore } from '../measures';
import { type Desk, type Draft, draftBlocks, isTable } from './blocks';
import { writeFloats } from './floats';
import { spacerOf } from './paragraphs';
import { extentTwips, twips } from './units';

interface Stretch {
  drafts: Draft[];
  column?: IColumnsAttributes;
}

function draftColumns({ cells, widthsPt, beforePt: gapPt }: Table, desk: Desk): Stretch {
  const drafts = cells.flatMap(({ blocks }, index): Draft[] => {
    const [first] = blocks;
    // LibreOffice drops a gap at the end of a section, and moves every column by one at its start.
    const beforePt = Math.max(0, gapPt + (first?.beforePt ?? 0) - HAIRLINE_PT);
    if (first) first.beforePt = beforePt;
    const own = draftBlocks(blocks, desk);
    // In a paragraph of its own, a break leaves the same room in Word as in LibreOffice.
    if (index > 0) return [{ ...spacerOf(), children: [new ColumnBreak()] }, ...own];
    return beforePt > HAIRLINE_PT || isTable(own[0]) ? [spacerOf(), ...own] : own;
  });
  const children = cells.map(
    ({ gutterPt = 0 }, index) =>
      new Column({ width: extentTwips(widthsPt[index] - gutterPt), space: extentTwips(gutterPt) }),
  );
  return { drafts, column: { count: cells.length, equalWidth: false, children } };
}

function draftStretches(blocks: Block[], desk: Desk): Stretch[] {
  if (blocks.length === 0) return [{ drafts: [] }];
  return cutBefore(blocks, (block, before) => isColumns(block) || isColumns(before)).map((group) =>
    isColumns(group[0]) ? draftColumns(group[0], desk) : { drafts: draftBlocks(group, desk) },
  );
}

function paperOf({ widthPt, heightPt, body, header, footer }: WordPage) {
  const [shortSide, longSide] = [
    twips(Math.min(widthPt, heightPt)),
    twips(Math.max(widthPt, heightPt)),
  ];
  const orientation = widthPt > heightPt ? PageOrientation.LANDSCAPE : PageOrientation.PORTRAIT;
  return {
    size: { width: shortSide, height: longSide, orientation },
    margin: {
      top: extentTwips(body.topPt),
      right: extentTwips(widthPt - body.rightPt),
      bottom: extentTwips(heightPt - body.bottomPt),
      left: extentTwips(body.leftPt),
      header: extentTwips(header?.distancePt ?? 0),
      footer: extentTwips(footer?.distancePt ?? 0),
    },
  };
}

export interface PageOpening {
  bands: Pick<ISectionPropertiesOptions, 'headerWrapperGroup' | 'footerWrapperGroup'>;
  /** Where it does not follow from the page before. */
  firstNumber?: number;
  bookmark: ParagraphChild[];
}

interface Section {
  properties: ISectionPropertiesOptions;
  drafts: Draft[];
}

export function sectionsOf(page: WordPage, opening: PageOpening, desk: Desk): Section[] {
  const { bands, firstNumber, bookmark } = opening;
  const floats = writeFloats(page, desk);
  const stretches = draftStretches(page.blocks, { ...desk, floats });
  const anchored = [...(floats.get(undefined) ?? []), ...bookmark];
  const { drafts } = stretches[0];
  const first = drafts.length === 0 || isTable(drafts[0]) ? spacerOf() : drafts.shift()!;
  if (!isTable(first))
    drafts.unshift({ ...first, children: [...anchored, ...(first.children ?? [])] });

  const paper = paperOf(page);
  return stretches.map(({ drafts: own, column }, index) => {
    const numbered = { ...paper, pageNumbers: { start: firstNumber } };
    const start =
      index === 0
        ? { ...bands, type: SectionType.NEXT_PAGE, page: numbered }
        : { type: SectionType.CONTINUOUS, page: paper };
    return { properties: { ...start, column }, drafts: own };
  });
}
