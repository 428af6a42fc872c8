// Each page starts a section, and so does each change in its number of columns.
import {
  Bookmark,
  Column,
  ColumnBreak,
  type IColumnsAttributes,
  type ISectionOptions,
  PageOrientation,
  SectionType,
} from 'docx';

import type { Tickets } from '../../docxTickets';
import { type Block, HAIRLINE_PT, isColumns, type Table, type WordPage } from '../blocks';
import { cutBefore } from '../measures';
import { type Desk, type Draft, draftBlocks, finish, isSelfContained, isTable } from './blocks';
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

export interface PageOpening extends Pick<ISectionOptions, 'headers' | 'footers'> {
  /** Where it does not follow from the page before. */
  firstNumber?: number;
  bookmark?: string;
}

export function sectionsOf(
  page: WordPage,
  opening: PageOpening,
  desk: Desk,
  tickets: Tickets,
): ISectionOptions[] {
  const { headers, footers, firstNumber, bookmark } = opening;
  const floats = writeFloats(page, desk);
  const stretches = draftStretches(page.blocks, { ...desk, floats });
  const anchored = floats.get(undefined) ?? [];
  if (bookmark) anchored.push(new Bookmark({ id: bookmark, children: [] }));
  const { drafts } = stretches[0];
  const first = drafts.length === 0 || isTable(drafts[0]) ? spacerOf() : drafts.shift()!;
  if (!isTable(first))
    drafts.unshift({ ...first, children: [...anchored, ...(first.children ?? [])] });

  const paper = paperOf(page);
  return stretches.map(({ drafts: own, column }, index) => {
    // The last paragraph is to hold the section's properties.
    const children = finish(own).map((child, at, { length }) =>
      at < length - 1 && isSelfContained(child) ? tickets.forXml(child) : child,
    );
    if (index > 0)
      return { properties: { type: SectionType.CONTINUOUS, page: paper, column }, children };
    const numbered = { ...paper, pageNumbers: { start: firstNumber } };
    return {
      properties: { type: SectionType.NEXT_PAGE, page: numbered, column },
      headers,
      footers,
      children,
    };
  });
}
