import { expect, it } from 'vitest';

import type { PageRequest } from '@/domain/openPdf';
import { AppError } from '@/domain/errors';
import type { PageSize } from '@/domain/geometry';
import { layOutPages } from '@/hooks/viewer/pageLayout';
import { createPagePictures } from '@/hooks/viewer/pagePictures';
import { planPictures } from '@/hooks/viewer/picturePlan';
import { nextTurn } from '@/utils/task';

// A page is 400 × 600 at zoom 1, so a point is one unit and two pixels.
const STAGE = { width: 416, height: 500 };
const PITCH = 608;

function setUp(pages: PageSize[] = Array(1000).fill({ widthPt: 400, heightPt: 600 })) {
  const layout = layOutPages(pages, STAGE, 0);
  const asked: PageRequest[] = [];
  const waiting: ((error?: AppError) => void)[] = [];
  const pictures = createPagePictures({
    renderPage: (request) =>
      new Promise((resolve, reject) => {
        asked.push(request);
        waiting.push((error) => (error ? reject(error) : resolve(`page ${request.pageIndex}`)));
      }),
  });

  function look(scrollY: number, { zoom = 1, scrollX = 0, isAtRest = true } = {}) {
    const viewpoint = { zoom, scrollX, scrollY };
    pictures.follow(planPictures({ pages, layout, viewpoint, pixelRatio: 2 }, isAtRest));
  }

  /** Answers until nothing more is asked. The first answer is `error`, where one is given. */
  async function answerAll(error?: AppError) {
    for (let failure = error; waiting.length > 0; failure = undefined) {
      waiting.shift()?.(failure);
      await nextTurn();
    }
  }

  const askedPages = () => asked.map(({ pageIndex }) => pageIndex);
  const askedDetails = () => asked.filter(({ region }) => region);
  const state = pictures.store.getState;
  return { pictures, look, answerAll, askedPages, askedDetails, state };
}

it('draws the page on the stage first, then the next, then the one before, each once', async () => {
  const { look, answerAll, askedPages, state } = setUp();
  look(50 * PITCH);
  await answerAll();
  look(50 * PITCH + 5);

  expect(askedPages()).toEqual([50, 51, 49]);
  expect(state().byPage[50]).toEqual({ whole: { uri: 'page 50', widthPx: 800 } });
});

it('never draws the pages that a fling passes, and keeps only the near ones', async () => {
  const { look, answerAll, askedPages, state } = setUp();
  for (let pageIndex = 0; pageIndex <= 900; pageIndex++)
    look(pageIndex * PITCH, { isAtRest: false });
  await answerAll();

  expect(askedPages()).toEqual([0, 900, 901, 899]);
  expect(Object.keys(state().byPage)).toEqual(['899', '900', '901']);
});

it('draws the part in view pixel for pixel once a pinch has ended', async () => {
  const { look, answerAll, askedDetails } = setUp();
  look(832, { zoom: 4, scrollX: 432, isAtRest: false });
  await answerAll();
  expect(askedDetails()).toEqual([]);

  look(832, { zoom: 4, scrollX: 432 });
  const region = { leftPt: 80, topPt: 180, widthPt: 144, heightPt: 165 };
  expect(askedDetails()).toEqual([{ pageIndex: 0, region, widthPx: 144 * 4 * 2 }]);
});

it('draws another part only when the last no longer covers the view, and keeps two', async () => {
  const { look, answerAll, askedDetails, state } = setUp();
  for (const scrollY of [800, 860, 1000, 1200]) {
    look(scrollY, { zoom: 4 });
    await answerAll();
  }

  expect(askedDetails()).toHaveLength(3);
  expect(state().byPage[0]?.details?.map(({ id }) => id)).toEqual([2, 3]);
});

it('drops the sharp parts on zooming out, also one that was still being drawn', async () => {
  const { look, answerAll, state } = setUp();
  look(0, { zoom: 4 });
  await answerAll();
  look(0, { zoom: 3 });
  look(0);
  await answerAll();

  expect(state().byPage[0]?.details).toBeUndefined();
});

it('sharpens a receipt that is too long for one picture, without any zoom', async () => {
  const { look, answerAll, askedDetails } = setUp([{ widthPt: 200, heightPt: 4000 }]);
  look(3000);
  await answerAll();

  expect(askedDetails()).toMatchObject([{ region: { leftPt: 0, widthPt: 200 }, widthPx: 800 }]);
});

it('marks a damaged page and goes on to the others', async () => {
  const { look, answerAll, askedPages, state } = setUp();
  look(0);
  await answerAll(new AppError('cannotOpen', 'Page 1 is damaged.'));

  expect(askedPages()).toEqual([0, 1]);
  expect(state()).toMatchObject({ failure: null, byPage: { 0: { damage: 'Page 1 is damaged.' } } });
});

it('stops when the reader fails, and goes on only when asked to', async () => {
  const { pictures, look, answerAll, askedPages, state } = setUp();
  look(0);
  await answerAll(new AppError('readerFailed', 'Try again.'));
  look(10);
  expect([askedPages(), state().failure?.code]).toEqual([[0], 'readerFailed']);

  pictures.retry();
  await answerAll();
  expect([askedPages(), state().failure]).toEqual([[0, 0, 1], null]);
});

it('asks for nothing more once stopped', async () => {
  const { pictures, look, answerAll, askedPages } = setUp();
  look(0);
  pictures.stop();
  await answerAll();

  expect(askedPages()).toEqual([0]);
});
