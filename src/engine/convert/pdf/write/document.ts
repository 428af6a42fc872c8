import type { Task } from '@/domain/task';

import type { DocxContent, Relations } from '../../docxContent';
import type { NewDocx } from '../../writeDocx';
import { allBlocksIn, type Band, type WordPage } from '../blocks';
import { draftBlocks, finish } from './blocks';
import { writePageBookmark } from './links';
import { createLists } from './lists';
import type { Album } from './pictures';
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
  images: Album['images'],
  title: string,
  task: Task,
): Promise<NewDocx> {
  await task.giveWay();
  const styles = chooseStyles(pages);
  const linkedPages = linkedPagesOf(pages);

  async function fill(content: DocxContent) {
    const { newId } = content;
    const inBody = { lists: createLists(content), relations: content.bodyRelations };
    let nextNumber = 1;
    for (const [index, page] of pages.entries()) {
      await task.checkpoint();
      const desk = { styles, images, newId, turnDeg: page.pictureTurnDeg };
      // A section that names no header keeps that of the one before.
      const changed = (side: 'header' | 'footer') =>
        keyOf(page[side]) === keyOf(pages[index - 1]?.[side])
          ? undefined
          : (relations: Relations) =>
              finish(draftBlocks(page[side]?.blocks ?? [], { ...desk, relations }));
      const [header, footer] = [changed('header'), changed('footer')];
      const opening = {
        bands: {
          headerWrapperGroup: header && { default: content.addHeader(header) },
          footerWrapperGroup: footer && { default: content.addFooter(footer) },
        },
        firstNumber: page.number === nextNumber ? undefined : page.number,
        bookmark: linkedPages.has(index) ? writePageBookmark(index, newId()) : [],
      };
      for (const { properties, drafts } of sectionsOf(page, opening, { ...desk, ...inBody })) {
        content.startSection(properties);
        for (const block of finish(drafts)) {
          await task.checkpoint();
          content.addBlock(block);
        }
      }
      nextNumber = (page.number ?? nextNumber) + 1;
    }
  }

  return { options: { title, creator: '', lastModifiedBy: '', styles: styles.options }, fill };
}
