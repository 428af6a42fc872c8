import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import { dictAt, dictsAt, nameAt, numbersAt } from '@/engine/pdf/objects';
import { createTask } from '@/utils/task';

import {
  awkwardPdf,
  offsetPt,
  openMarking,
  renderInPdfium,
  signedPdf,
} from '../../support/markedPdfs';
import { scrawl } from '../../support/marks';
import {
  cameraJpeg,
  GPS_PLACE,
  quartersOf,
  textOf,
  UPRIGHT_QUARTERS,
} from '../../support/pictures';

/** Puts all five kinds on every page, and measures the worst of them. */
async function markEveryPage(bytes: Uint8Array) {
  const { engine, files, store, write, fiveKinds } = await openMarking();
  const source = await store(bytes);
  const pdf = await engine.openPdf(source);
  await pdf.close();
  const plans = await Promise.all(pdf.pages.map((page, index) => fiveKinds(index, page)));
  const marked = await write(
    source,
    plans.flatMap(({ marks }) => marks),
  );

  let worstPt = 0;
  for (const [index, { inked, area, marginPt }] of plans.entries()) {
    const before = await renderInPdfium(engine, source, index, area);
    const after = await renderInPdfium(engine, marked, index, area);
    worstPt = Math.max(worstPt, ...inked.map((one) => offsetPt(before, after, one, marginPt)));
  }
  const fate = await engine.signatureFate(source, createTask());
  return { engine, source, marked, worstPt, fate, output: await files.read(marked) };
}

test('all five kinds land upright and within a point on turned and cropped pages', async () => {
  const pdf = await awkwardPdf([0, 90, 180, 270, -90]);

  expect((await markEveryPage(await pdf.save())).worstPt).toBeLessThan(1);
});

const SQUARE = '600 300 100 100 re f';

test.each([
  ['a matrix and a clip', `0.5 0 0 0.5 0 0 cm ${SQUARE} 0 0 1 1 re W n`],
  ['states that it saved', `0.5 0 0 0.5 0 0 cm q ${SQUARE} q 3 Tr 0 0 1 1 re W n % Q Q`],
  ['a state too few', `0.5 0 0 0.5 0 0 cm Q ${SQUARE} Q 2 0 0 3 0 0 cm`],
  [
    'a Q in a string, a name and a picture',
    `0.5 0 0 0.5 0 0 cm q /Q <</A (\\) Q (Q) )>> DP BI /W 3 /H 1 /BPC 8 /CS /G ID  Q \nEI ${SQUARE}`,
  ],
])('a page that leaves %s neither moves the marks nor is changed by them', async (_, content) => {
  const { engine, source, marked, worstPt } = await markEveryPage(
    await (await awkwardPdf([0], content)).save(),
  );
  const aroundSquare = { leftPt: 250, topPt: 340, widthPt: 100, heightPt: 100 };
  const before = await renderInPdfium(engine, source, 0, aroundSquare);
  const after = await renderInPdfium(engine, marked, 0, aroundSquare);

  expect(worstPt).toBeLessThan(1);
  expect(before.data.includes(0)).toBe(true);
  expect(Buffer.compare(after.data, before.data)).toBe(0);
});

test.each([false, true])(
  'marks show over form fields with a filled ground (signed: %s)',
  async (isSigned) => {
    const pdf = await (isSigned ? signedPdf() : awkwardPdf([0]));
    const [form, page] = [pdf.getForm(), pdf.getPage(0)];
    form.createTextField('Date').addToPage(page, { x: 50, y: 430, width: 120, height: 40 });
    form
      .createCheckBox('Agreed')
      .addToPage(page, { x: 170, y: 350, width: 75, height: 120, rotate: degrees(90) });

    const { worstPt, output } = await markEveryPage(await pdf.save());

    expect(worstPt).toBeLessThan(1);
    expect((await PDFDocument.load(output)).getForm().getFieldMaybe('Date')).toBeDefined();
  },
);

test('print stays black under a highlight', async () => {
  const { engine, store, write } = await openMarking();
  const source = await store(await (await awkwardPdf([0], '0 0 40.5 600 re f')).save());
  const area = { leftPt: 0, topPt: 0, widthPt: 20, heightPt: 10 };

  const marked = await write(source, [
    { id: 'h', kind: 'highlight', pageIndex: 0, color: '#FFFF00', rects: [area] },
  ]);

  const { data } = await renderInPdfium(engine, marked, 0, area);
  const colourAt = (xPx: number) => [0, 1, 2].map((at) => Math.round(data[xPx * 4 + at] / 51));
  expect([colourAt(10).join(), colourAt(70).join()]).toEqual(['0,0,0', '5,5,0']);
});

test('a highlight tints ink that was drawn after it, as it does on the screen', async () => {
  const { engine, store, write } = await openMarking();
  const source = await store(await (await awkwardPdf([0])).save());
  const area = { leftPt: 0, topPt: 0, widthPt: 20, heightPt: 10 };

  const marked = await write(source, [
    { id: 'h', kind: 'highlight', pageIndex: 0, color: '#FFFF00', rects: [area] },
    { id: 'i', kind: 'ink', pageIndex: 0, color: '#00FFFF', widthPt: 30, strokes: [[[5, 5]]] },
  ]);

  const { data } = await renderInPdfium(engine, marked, 0, area);
  expect([0, 1, 2].map((at) => Math.round(data[10 * 4 + at] / 51))).toEqual([0, 5, 0]);
});

test('highlights and ink are standard annotations with appearances, and nothing else is one', async () => {
  const { output } = await markEveryPage(await (await awkwardPdf([0])).save());

  const annotations = dictsAt((await PDFDocument.load(output)).getPage(0).node, 'Annots');

  expect(annotations.map((one) => nameAt(one, 'Subtype'))).toEqual(['Ink', 'Highlight']);
  expect(annotations.map((one) => dictAt(one, 'AP')?.keys().join())).toEqual(['/N', '/N']);
  expect(numbersAt(annotations[1], 'QuadPoints')).toEqual([
    70.5, 540, 150.5, 540, 70.5, 520, 150.5, 520,
  ]);
});

test.each([true, false])(
  'a signed file stays an exact prefix (object streams: %s)',
  async (useObjectStreams) => {
    const signed = await (await signedPdf()).save({ useObjectStreams });

    const { output, worstPt, fate } = await markEveryPage(signed);

    expect(fate).toBe('kept');
    expect(Buffer.compare(output.subarray(0, signed.length), signed)).toBe(0);
    expect(worstPt).toBeLessThan(1);
  },
);

test('a file encrypted without a password takes marks, and says that its signature will go', async () => {
  const pdf = await signedPdf();
  pdf.encrypt({ ownerPassword: 'bank', userPassword: '' });

  const { worstPt, fate } = await markEveryPage(await pdf.save());

  expect(fate).toBe('lost');
  expect(worstPt).toBeLessThan(1);
});

test('a signature is a transparent PNG whose ink touches all four sides', async () => {
  const { engine, files, graphics, freshPath } = await openMarking();
  const path = freshPath();

  const { widthPx, heightPx } = await engine.drawSignature(scrawl(), path);

  const image = graphics.decode(graphics.skia.Data.fromBytes(await files.read(path)))!;
  const pixels = image.readPixels()!;
  const inked = Array.from({ length: widthPx * heightPx }, (_, at) => at).filter(
    (at) => pixels[at * 4 + 3] > 0,
  );
  const columns = new Set(inked.map((at) => at % widthPx));
  const rows = new Set(inked.map((at) => Math.floor(at / widthPx)));
  expect([image.width(), image.height()]).toEqual([widthPx, heightPx]);
  expect(inked.length).toBeLessThan((widthPx * heightPx) / 2);
  expect(widthPx - columns.size).toBeLessThan(4);
  expect(heightPx - rows.size).toBeLessThan(4);
});

test('a picked photo is stored upright, smaller and without its place', async () => {
  const { engine, files, store, freshPath } = await openMarking();
  const path = freshPath();

  const size = await engine.takePictureIn(
    await store(cameraJpeg({ orientation: 6, widthPx: 200, heightPx: 3000 })),
    path,
  );

  expect(Math.max(size.widthPx, size.heightPx)).toBe(2400);
  expect(quartersOf(await files.read(path))).toEqual(UPRIGHT_QUARTERS);
  expect(textOf(await files.read(path))).not.toContain(GPS_PLACE);
});
