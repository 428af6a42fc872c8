import { expect, test } from 'vitest';

import { contentsPdf } from '../support/readerPdfs';
import { openPdf } from './openPdf';

test('the nearest link gives its page and depth or its address, and no other action', async () => {
  const { findLink } = await openPdf(await contentsPdf());
  const at = (xPt: number, yPt: number) => findLink({ pageIndex: 0, xPt, yPt, reachPt: 10 });

  expect([0, 1, 2, 3, 4, 5].map((row) => at(100, 338 + 40 * row))).toEqual([
    { pageIndex: 4, topPt: 100 },
    { address: 'https://example.org/terms' },
    { pageIndex: 2, topPt: 200 },
    { pageIndex: 1, topPt: 0 },
    { pageIndex: 7, topPt: 150 },
    null,
  ]);
  expect([at(408, 320), at(412, 320)]).toEqual([{ pageIndex: 4, topPt: 100 }, null]);
});
