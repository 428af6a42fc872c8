import { hasCode } from '@/domain/errors';
import type { ReadTerms } from '@/domain/ocr';
import type { OpenPdf } from '@/domain/openPdf';
import type { EnginePorts } from '@/domain/ports';
import type { Task } from '@/domain/task';

import { createNotes } from '../../drawing/notes';
import { createTypesetter } from '../../typeset/typesetter';
import { createAlbum } from './album';
import { allBlocksIn, isMeasurable, type WordPage } from './blocks';
import { analysePage } from './page/analysePage';
import { type EdgeWord, edgeWordsOf, type Neighbour, PAGES_COMPARED } from './page/furniture';
import { createPageNotes } from './pageNotes';
import { createPageReader } from './read/pageReader';
import { createRuler } from './read/ruler';
import { blankSheet, type Sheet, toShown } from './read/sheet';
import { createVocabulary } from './read/vocabulary';

// 150 dpi on an A4 page.
const WHOLE_PAGE_WIDTH_PX = 1240;

const figuresOn = ({ blocks, pictures }: WordPage) =>
  [...allBlocksIn(blocks).filter((block) => block.kind === 'picture'), ...pictures].map(
    ({ figure }) => figure,
  );

/** Reads and lays out each page in turn. It fails only if it is cancelled, or no page can be read. */
export async function convertPages(ports: EnginePorts, pdf: OpenPdf, terms: ReadTerms, task: Task) {
  const sizes = await pdf.measurePages();
  const [notes, pageNotes, album] = [createNotes(), createPageNotes(), createAlbum()];
  const [ruler, vocabulary] = [createRuler(createTypesetter(ports.fonts)), createVocabulary()];
  const readPage = createPageReader({ ports, pdf, terms, ruler, notes, pageNotes, task });
  const pages: WordPage[] = [];
  const edgeWords: EdgeWord[][] = [];
  const waiting: (Sheet | null)[] = [];
  let [lastFailure, blankCount]: [unknown, number] = [undefined, 0];

  const orNull = <Result>(work: Promise<Result>) =>
    work.catch((error: unknown) => {
      if (hasCode(error, 'cancelled')) throw error;
      lastFailure = error;
      return null;
    });

  async function readAhead() {
    while (waiting.length <= PAGES_COMPARED && edgeWords.length < sizes.length) {
      const sheet = await orNull(readPage(edgeWords.length));
      if (sheet) vocabulary.learn(sheet.segments);
      edgeWords.push(sheet ? edgeWordsOf(sheet) : []);
      waiting.push(sheet);
      await task.checkpoint();
    }
  }

  function neighboursOf(pageIndex: number): Neighbour[] {
    const first = Math.max(0, pageIndex - PAGES_COMPARED);
    return edgeWords
      .slice(first)
      .map((own, at) => ({ distance: first + at - pageIndex, edgeWords: own }))
      .filter(({ distance }) => distance !== 0);
  }

  async function convert(sheet: Sheet, pageIndex: number) {
    const context = {
      ruler,
      vocabulary,
      neighbours: neighboursOf(pageIndex),
      pageBefore: pages[pageIndex - 1],
    };
    const page = await analysePage(sheet, context, task);
    if (!isMeasurable(page)) throw new Error('The page has a length that is no number');
    if (sheet.scale < 1) pageNotes.add('shrunk', pageIndex);
    for (const figure of figuresOn(page)) {
      const part = { box: toShown(figure, sheet), objects: figure.objects };
      const drawn =
        figure.image ?? (await orNull(pdf.drawPart(pageIndex, part).then((image) => image ?? '')));
      if (drawn) album.keep(figure, drawn);
      else if (drawn === null) pageNotes.add('pictureLost', pageIndex);
      await task.checkpoint();
    }
    return page;
  }

  async function asPicture(pageIndex: number) {
    const sheet = blankSheet(sizes[pageIndex]);
    const image = await orNull(pdf.renderPage({ pageIndex, widthPx: WHOLE_PAGE_WIDTH_PX }));
    pageNotes.add(image ? 'pictured' : 'blank', pageIndex);
    if (image) sheet.remains = [{ kind: 'figure', ...sheet.box, objects: [], layer: 0, image }];
    else if (++blankCount === sizes.length) throw lastFailure;
    return convert(sheet, pageIndex);
  }

  for (let pageIndex = 0; pageIndex < sizes.length; pageIndex++) {
    task.report(pageIndex, sizes.length);
    await readAhead();
    const sheet = waiting.shift();
    pages.push(
      (sheet && (await orNull(convert(sheet, pageIndex)))) ?? (await asPicture(pageIndex)),
    );
  }
  return { pages, album, notes: [...pageNotes.list(), ...notes.list()] };
}
