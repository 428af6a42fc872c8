import type { PageRegion } from '@/domain/openPdf';
import type { PageBox, PageContent, PageLink, PagePart } from '@/domain/pageContent';
import { areaOf, heightOf, widthOf } from '@/utils/pageBoxes';

import { sizeOfLoadedPage } from '../draw';
import { type ByteSource, FLAT_PAGES, type LoadedFile } from '../file';
import { createOpening } from '../opening';
import type { Pdfium, Pointer } from '../pdfium';
import { isDrawn } from '../text/annotations';
import type { ListedPage } from './drawObjects';
import { drawPart } from './drawPart';
import { clipAwayHiddenLayers } from './layers';
import { listLinks } from './links';
import { IMAGE_OBJECT, listObjects } from './objects';
import { drawRemains } from './remains';
import { readShapes } from './shapes';
import { readWords } from './words';

interface KeptPage extends ListedPage {
  file: LoadedFile;
  pageIndex: number;
  links: PageLink[];
}

export const readPictureBoxes = (pdfium: Pdfium, page: Pointer): PageRegion[] =>
  listObjects(pdfium, page, IMAGE_OBJECT)
    .filter(({ box }) => areaOf(box) > 0)
    .map(({ box }) => ({
      leftPt: box.leftPt,
      topPt: box.topPt,
      widthPt: widthOf(box),
      heightPt: heightOf(box),
    }));

/** Takes pages apart, in an opening of its own: every mark becomes part of a page's content. */
export function createContentReader(pdfium: Pdfium, source: ByteSource) {
  const opening = createOpening(pdfium, source);
  let keptPages: KeptPage[] = [];

  function load(file: LoadedFile, pageIndex: number): KeptPage {
    // Loading closes the oldest page, also when it fails.
    const earlier = keptPages.slice(0, FLAT_PAGES);
    keptPages = [];
    let links: PageLink[] = [];
    const page = file.loadFlatPage(pageIndex, isDrawn, (document, untouched) => {
      links = [...listLinks(pdfium, document, untouched).values()];
    });
    const loaded = { file, pageIndex, page, links, objects: listObjects(pdfium, page) };
    clipAwayHiddenLayers(pdfium, loaded);
    keptPages = [loaded, ...earlier];
    return loaded;
  }

  function withPage<Result>(pageIndex: number, work: (page: KeptPage) => Result) {
    const keptIn = (file: LoadedFile) =>
      keptPages.find((kept) => kept.file === file && kept.pageIndex === pageIndex);
    if (opening.lend(pageIndex, (file) => !keptIn(file) && file.isSpoiled(pageIndex))) {
      opening.close();
    }
    return opening.lend(pageIndex, (file) => work(keptIn(file) ?? load(file, pageIndex)));
  }

  return {
    readContent: (pageIndex: number): PageContent =>
      withPage(pageIndex, (page) => {
        const { styles, lines, unspelt } = readWords(pdfium, page);
        const shapes = readShapes(pdfium, page, unspelt);
        return { ...sizeOfLoadedPage(pdfium, page.page), styles, lines, shapes, links: page.links };
      }),
    drawPart: (pageIndex: number, part: PagePart) =>
      withPage(pageIndex, (page) => drawPart(pdfium, page, part)),
    drawRemains: (pageIndex: number, words: PageBox[]) =>
      withPage(pageIndex, (page) => drawRemains(pdfium, page, words)),
    close() {
      keptPages = [];
      opening.close();
    },
  };
}

export type ContentReader = ReturnType<typeof createContentReader>;
