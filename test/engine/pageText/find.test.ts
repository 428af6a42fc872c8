import { expect, it, onTestFinished } from 'vitest';

import { findInText } from '@/engine/pageText/find';
import { createPdfSearch } from '@/engine/pageText/pdfSearch';
import { rangeText } from '@/engine/pageText/ranges';
import { readAllText } from '@/engine/pageText/readAllText';
import { createTask } from '@/utils/task';

import { numberedPdf } from '../../support/readerPdfs';
import { openRealEngine } from '../../support/realEngine';
import { SEARCHES } from './searches';

it.each(SEARCHES)('a search ignores %s', (_rule, text, query, found) => {
  expect(findInText(text, query).map(({ start, end }) => text.slice(start, end))).toEqual(found);
});

async function openNumbered(pageCount: number) {
  const { engine, store } = await openRealEngine();
  const pdf = await engine.openPdf(await store(await (await numberedPdf(pageCount)).save()));
  onTestFinished(pdf.close);
  return pdf;
}

it('finds from the first page what only page 47 has', async () => {
  const pdf = await openNumbered(60);
  const matches = new Map();
  await createPdfSearch(pdf)('47', 0, (page, [range]) => matches.set(page, range), createTask());

  expect([...matches.keys()]).toEqual([46]);
  expect(rangeText(await pdf.readText(46), matches.get(46))).toBe('47');
});

it('goes round from the current page, and searches again without the reader', async () => {
  const pdf = await openNumbered(30);
  const search = createPdfSearch(pdf);
  const pages: number[] = [];
  await search('7', 10, (page) => pages.push(page + 1), createTask());
  await pdf.close();
  await search('page 30', 0, (page) => pages.push(page + 1), createTask());

  expect(pages).toEqual([17, 27, 7, 30]);
});

it('tells of no match once it is cancelled', async () => {
  const pages: number[] = [];
  const task = createTask({ isCancelled: () => pages.length > 0 });
  const search = createPdfSearch(await openNumbered(5));

  await expect(search('page', 0, (page) => pages.push(page), task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(pages).toEqual([0]);
});

it("reads a document's text page by page", async () => {
  expect(await readAllText(await openNumbered(2), createTask())).toBe('Page 1\n\nPage 2');
});

it('searches every page’s own text before it recognises any scan, and recognises each once', async () => {
  const own = ['rent', '', '', 'rent', 'footer'];
  const reads: number[] = [];
  const search = createPdfSearch(
    {
      pages: own.map(() => ({ widthPt: 1, heightPt: 1 })),
      readPlainTexts: async (first) => own.slice(first),
    },
    {
      mayBeOne: async (_, text) => text !== 'rent',
      read: async (pageIndex) => `${own[pageIndex]} rent ${reads.push(pageIndex)}`,
    },
  );
  const met: number[] = [];

  await search('rent', 1, (pageIndex) => met.push(pageIndex), createTask());
  await search('footer', 1, (pageIndex) => met.push(pageIndex), createTask());

  expect({ met, reads }).toEqual({ met: [3, 0, 1, 2, 4, 4], reads: [1, 2, 4] });
});
