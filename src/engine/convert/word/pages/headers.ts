import { memoize } from '@/utils/memoize';

import { inPart } from '../../../office/drawingMl/context';
import { orElse } from '../../../office/drawingMl/orElse';
import type { Section } from '../../../office/word/format/section';
import { createListCounter } from '../../../office/word/listCounter';
import type { PageFacts } from '../content';
import { flow } from '../flow/flow';
import { bottomWithSpace, openRegion } from '../flow/region';
import { type Flowed, type Sheet, START } from '../flow/types';
import { asideOf, type PagedText, type Story } from '../set/story';

/** What decides a page's header and footer. */
export interface PageKind {
  section: Section;
  sheet: Sheet;
  isSectionStart: boolean;
}

/** Lays headers and footers out where they lie on the page. Without `facts`, fields show what the file stores. */
export function createHeaders(base: Story) {
  const { context } = base;

  async function set(id: string, section: Section, facts?: PageFacts) {
    let isPaged = false;
    const paged: PagedText = (word) => {
      isPaged = true;
      return { text: word(facts, facts?.landings) };
    };
    const blocks = await orElse(null, async () => {
      const drawing = await inPart(base.drawing, base.drawing.relationships.get(id)!.target);
      const story = asideOf(base, {
        drawing,
        section,
        paged,
        labelOf: createListCounter(context.numbering),
      });
      return story.setWhole(await context.parts.readXml(drawing.partName, drawing.task), story);
    });
    if (!blocks) base.drawing.typesetter.notes.leftOut('headers or footers that could not be read');
    return { blocks: blocks ?? [], isPaged };
  }
  const setOnce = memoize((section: Section) => memoize((id: string) => set(id, section)));

  async function layOut(
    side: 'headers' | 'footers',
    { section, sheet, isSectionStart }: PageKind,
    facts?: PageFacts,
  ): Promise<(Flowed & { topPt: number }) | undefined> {
    const isEven = context.settings.hasEvenPageHeaders && sheet.isEven;
    const id =
      section[side][isSectionStart && section.hasTitlePage ? 'first' : isEven ? 'even' : 'default'];
    if (id === undefined) return undefined;
    const stored = await setOnce(section)(id);
    const { blocks } = stored.isPaged && facts ? await set(id, section, facts) : stored;

    const { left, right } = sheet.marginsPt;
    const region = { ...openRegion(sheet.widthPt - left - right), leftPt: left, sheet };
    const from = (topPt: number) => ({ ...flow(blocks, START, { ...region, topPt }), topPt });
    if (side === 'headers') return from(section.headerDistancePt);
    const footPt = sheet.heightPt - section.footerDistancePt;
    const middlePt = sheet.heightPt / 2;
    return from(footPt - (bottomWithSpace(from(middlePt)) - middlePt));
  }

  return async (kind: PageKind, facts?: PageFacts) => ({
    header: await layOut('headers', kind, facts),
    footer: await layOut('footers', kind, facts),
  });
}

export type Headers = ReturnType<typeof createHeaders>;
