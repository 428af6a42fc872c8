import { Document, Footer, Header, type ISectionOptions } from 'docx';

import type { Task } from '@/domain/task';

import type { Tickets } from '../../docxTickets';
import { allBlocksIn, type Band, type WordPage } from '../blocks';
import { type Desk, draftBlocks, finish } from './blocks';
import { createLists } from './lists';
import type { Album } from './pictures';
import { bookmarkOfPage } from './runs';
import { sectionsOf } from './sections';
import { chooseStyles } from './styles';

/** The same for headers that differ only in the page's number, or by less than a point. */
const keyOf = (band?: Band) =>
  JSON.stringify(band?.blocks ?? [], (_, value: unknown) => {
    if (typeof value === 'number') return Math.round(value);
    return (value as { isPageNumber?: boolean } | undefined)?.isPageNumber ? '#' : value;
  });

const linkedPagesOf = (pages: WordPage[]) =>
  new Set(
    allBlocksIn(pages.flatMap(({ blocks }) => blocks)).flatMap((block) =>
      block.kind === 'paragraph' ? block.runs.map(({ link }) => link) : [],
    ),
  );

export async function buildDocument(
  pages: WordPage[],
  { images, tickets }: { images: Album['images']; tickets: Tickets },
  title: string,
  task: Task,
): Promise<Document> {
  await task.giveWay();
  const styles = chooseStyles(pages);
  const linkedPages = linkedPagesOf(pages);
  const lists = createLists();
  const sections: ISectionOptions[] = [];
  let nextNumber = 1;

  for (const [index, page] of pages.entries()) {
    await task.checkpoint();
    const desk: Desk = { styles, images, turnDeg: page.pictureTurnDeg };
    // A section that names no header keeps that of the one before.
    const changed = (side: 'header' | 'footer') =>
      keyOf(page[side]) === keyOf(pages[index - 1]?.[side])
        ? undefined
        : { children: finish(draftBlocks(page[side]?.blocks ?? [], desk)) };
    const [header, footer] = [changed('header'), changed('footer')];
    const opening = {
      headers: header && { default: new Header(header) },
      footers: footer && { default: new Footer(footer) },
      firstNumber: page.number === nextNumber ? undefined : page.number,
      bookmark: linkedPages.has(index) ? bookmarkOfPage(index) : undefined,
    };
    sections.push(...sectionsOf(page, opening, { ...desk, lists }, tickets));
    nextNumber = (page.number ?? nextNumber) + 1;
  }
  await task.giveWay();
  return new Document({
    title,
    creator: '',
    lastModifiedBy: '',
    styles: styles.options,
    numbering: { config: lists.config },
    sections,
  });
}
