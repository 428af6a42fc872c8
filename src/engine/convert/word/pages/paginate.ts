import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';

import type { Section } from '../../../office/word/format/section';
import type { PageFacts, Reference, SetSection } from '../content';
import { bottomWithSpace } from '../flow/region';
import { type Draw, type PlacedFloat, type Sheet, START } from '../flow/types';
import type { Story } from '../set/story';
import { fillPage, type Position } from './fillPage';
import type { Headers, PageKind } from './headers';

export interface Page extends PageKind {
  facts: PageFacts;
  draw: Draw;
}

// However tall its header and footer are, this share of the room between the margins is the body's.
const LEAST_BODY_SHARE = 0.2;

function sheetOf(
  { widthPt, heightPt, marginsPt }: Section,
  isEven: boolean,
  isMirrored: boolean,
): Sheet {
  const mirrored = { ...marginsPt, left: marginsPt.right, right: marginsPt.left };
  return { widthPt, heightPt, marginsPt: isEven && isMirrored ? mirrored : marginsPt, isEven };
}

/** A section that must start on an odd or even page skips a number if need be. */
function firstNumberOf({ start, firstPageNumber }: Section, following: number): number {
  const isWrongSide = start === (following % 2 === 0 ? 'oddPage' : 'evenPage');
  return firstPageNumber ?? following + (isWrongSide && following > 1 ? 1 : 0);
}

function roomOn({ section, sheet }: PageKind, { header, footer }: Awaited<ReturnType<Headers>>) {
  const [marginTopPt, marginBottomPt] = [
    sheet.marginsPt.top,
    sheet.heightPt - sheet.marginsPt.bottom,
  ];
  const leastPt = (marginBottomPt - marginTopPt) * LEAST_BODY_SHARE;
  const belowHeaderPt = header && !section.isTopFixed ? bottomWithSpace(header) : 0;
  const aboveFooterPt = footer && !section.isBottomFixed ? footer.topPt : Infinity;
  const topPt = Math.max(marginTopPt, Math.min(belowHeaderPt, marginBottomPt - leastPt));
  const bottomPt = Math.min(marginBottomPt, Math.max(aboveFooterPt, topPt + leastPt));
  // A letterhead's page-sized picture may ask for wrapping too, and would leave no room on any page.
  const leavesRoom = ({ box }: PlacedFloat) =>
    box.heightPt < sheet.heightPt / 2 || box.widthPt < sheet.widthPt / 2;
  const obstacles = [...(header?.floats ?? []), ...(footer?.floats ?? [])].filter(leavesRoom);
  return { topPt, bottomPt, obstacles };
}

/** Decides what lies on each page. Nothing is drawn yet, as a footer may ask how many there are. */
export async function paginate(
  sections: SetSection[],
  headersOf: Headers,
  { context, drawing }: Story,
): Promise<Page[]> {
  const pages: Page[] = [];
  const counts = new Map<Section, number>();
  const landings = new Map<Reference['key'], PageFacts>();
  let position: Position = { section: 0, cursor: START, carried: [] };
  let [number, lastSection] = [0, -1];

  while (position.section < sections.length || position.carried.length > 0) {
    if (pages.length === LIMITS.toolInputPages) {
      throw new AppError(
        'overLimit',
        `Deckle converts documents of up to ${LIMITS.toolInputPages} pages.`,
      );
    }
    await drawing.task.checkpoint();
    if (position.section === sections.length) {
      const cursor = { block: sections[lastSection].blocks.length, at: 0 };
      position = { ...position, section: lastSection, cursor };
    }
    const { section } = sections[position.section];
    const isSectionStart = position.section > lastSection;
    number = isSectionStart ? firstNumberOf(section, number + 1) : number + 1;
    const isEven = number % 2 === 0;
    const sheetFor = (one: Section) => sheetOf(one, isEven, context.settings.mirrorsMargins);
    const kind = { section, sheet: sheetFor(section), isSectionStart };
    const body = fillPage(sections, position, {
      ...roomOn(kind, await headersOf(kind)),
      sheetOf: sheetFor,
    });

    const facts = {
      index: pages.length,
      number,
      numberFormat: section.pageNumberFormat,
      count: 0,
      countInSection: 0,
      landings,
    };
    pages.push({ ...kind, facts, draw: body.draw });
    for (const { key } of body.references) if (!landings.has(key)) landings.set(key, facts);
    counts.set(section, (counts.get(section) ?? 0) + 1);
    ({ lastSection } = body);
    if (lastSection > position.section)
      number = sections[lastSection].section.firstPageNumber ?? number;
    position = body.next;
  }

  for (const { facts, section } of pages) {
    facts.count = pages.length;
    facts.countInSection = counts.get(section)!;
  }
  return pages;
}
