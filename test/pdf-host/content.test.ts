import { degrees, PDFDocument, rgb } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import { cameraJpeg } from '../support/pictures';
import { openPdf } from './openPdf';

test('a picture inside a form, on a turned and cropped page, is found where it is shown', async () => {
  const inner = await PDFDocument.create();
  inner
    .addPage([200, 200])
    .drawImage(await inner.embedJpg(cameraJpeg()), { x: 20, y: 40, width: 60, height: 80 });
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([600, 800]);
  page.drawPage((await pdf.embedPdf(await inner.save()))[0], {
    x: 100,
    y: 200,
    xScale: 2,
    yScale: 2,
  });
  page.setCropBox(50, 100, 500, 600);
  page.setRotation(degrees(90));
  expect((await openPdf(pdf)).readPictureBoxes(0)).toEqual([
    { leftPt: 180, topPt: 90, widthPt: 160, heightPt: 120 },
  ]);
});

test('art is drawn without the text on it, also after its page has been let go', async () => {
  const pdf = await PDFDocument.create();
  for (const text of ['Sale', '', '', '', '', '', '']) {
    const page = pdf.addPage([200, 200]);
    page.drawEllipse({ x: 100, y: 100, xScale: 60, yScale: 30, color: rgb(1, 1, 0) });
    page.drawText(text, { x: 80, y: 95 });
  }
  const { readContent, drawPart, pages } = await openPdf(pdf);
  const [{ shapes, lines }] = pages.map((_, pageIndex) => readContent(pageIndex));
  expect(lines).toMatchObject([{ words: [['Sale', 80, expect.any(Number), 105, 0, 1]] }]);
  expect(shapes).toMatchObject([{ kind: 'art', colour: 'FFFF00', leftPt: 40, topPt: 70 }]);
  const part = { box: shapes[0], objects: [shapes[0].objects] };
  expect(drawPart(0, part)).toMatch(/^data:image\/png/);
  expect(drawPart(0, part)).toBe(drawPart(1, part));
});

test('what remains of a page is cut out around its ink, without the words that are wiped', async () => {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([600, 800]);
  page.drawRectangle({ width: 600, height: 800, color: rgb(0.9, 0.88, 0.8) });
  page.drawRectangle({ x: 100, y: 690, width: 60, height: 10, color: rgb(0, 0, 0) });
  page.drawEllipse({ x: 400, y: 200, xScale: 50, yScale: 50, color: rgb(0, 0, 1) });
  const word = { leftPt: 97, topPt: 97, rightPt: 158, bottomPt: 113 };
  const remains = (await openPdf(pdf)).drawRemains(0, [word]);
  expect(
    remains.map(({ box }) => [box.leftPt, box.bottomPt].map((pt) => Math.round(pt / 25) * 25)),
  ).toEqual([[350, 650]]);
});
