import { degrees, PDFHexString, PDFName, rgb, type PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startNodePdfium } from '../../dev/standins/node/pdfReader';
import { openDocument } from '../../pdf-host/document';
import type { PagePixels } from '../../pdf-host/draw';
import { greyOfHeavyPage, heavyPdf, numberedPdf, PAGE, SQUARE } from '../support/readerPdfs';

// Not the shared one: memory that other tests have grown would hide a leak.
const pdfium = await startNodePdfium();
const RED = [255, 0, 0];
const WHITE = [255, 255, 255];

function sourceOf(bytes: Uint8Array) {
  const source = {
    sizeBytes: bytes.length,
    bytesRead: 0,
    isFailing: false,
    readInto(target: Uint8Array, offset: number) {
      if (source.isFailing) throw new Error('EIO');
      source.bytesRead += target.length;
      target.set(bytes.subarray(offset, offset + target.length));
    },
  };
  return source;
}

function openSource(source: ReturnType<typeof sourceOf>) {
  const document = openDocument(pdfium, source);
  onTestFinished(document.close);
  return document;
}

const open = async (pdf: PDFDocument) =>
  openSource(sourceOf(await pdf.save({ updateFieldAppearances: false })));

const drawFirstPage = async (pdf: PDFDocument) =>
  (await open(pdf)).draw({ pageIndex: 0, widthPx: PAGE.widthPt });

function colorAt({ rgba, widthPx }: PagePixels, x: number, y: number) {
  const start = (y * widthPx + x) * 4;
  return [...rgba.subarray(start, start + 3)];
}

const refusal = (code: string, reason: string) => expect.objectContaining({ code, reason });

function addSignatureField(pdf: PDFDocument, state: 'signed' | 'empty') {
  const { context } = pdf;
  const look = context.stream('1 0 0 rg 0 0 100 40 re f', {
    Subtype: 'Form',
    BBox: [0, 0, 100, 40],
  });
  const value = { Type: 'Sig', ByteRange: [0, 1, 2, 3], Contents: PDFHexString.of('3082') };
  const field = context.register(
    context.obj({
      FT: 'Sig',
      T: PDFHexString.fromText('tenant'),
      Subtype: 'Widget',
      Rect: [100, 300, 200, 340],
      AP: { N: context.register(look) },
      V: state === 'signed' ? value : undefined,
    }),
  );
  pdf.getPage(0).node.addAnnot(field);
  pdf.getForm().acroForm.addField(field);
}

it.each([
  ['signed', true],
  ['empty', false],
] as const)(
  'tells whether a file whose signature field is %s is signed',
  async (state, isSigned) => {
    const pdf = await numberedPdf(1);
    addSignatureField(pdf, state);

    expect((await open(pdf)).isSigned).toBe(isSigned);
  },
);

describe('drawing', () => {
  it('draws a region to the pixel', async () => {
    const document = await open(await numberedPdf(1));
    const region = { leftPt: 390, topPt: 195, widthPt: 60, heightPt: 50 };
    const pixels = document.draw({ pageIndex: 0, region, widthPx: 600 });

    expect(pixels).toMatchObject({ widthPx: 600, heightPx: 500 });
    const across = [99, 100, 499, 500].map((x) => colorAt(pixels, x, 250));
    const down = [49, 50, 449, 450].map((y) => colorAt(pixels, 300, y));
    expect(across).toEqual([WHITE, RED, RED, WHITE]);
    expect(down).toEqual([WHITE, RED, RED, WHITE]);
  });

  it('measures and draws a cropped, rotated page as it is shown', async () => {
    const pdf = await numberedPdf(1);
    pdf.getPage(0).setCropBox(300, 500, 200, 120);
    pdf.getPage(0).setRotation(degrees(90));
    const document = await open(pdf);
    const region = { ...SQUARE, leftPt: 60, topPt: 100 };
    const pixels = document.draw({ pageIndex: 0, region, widthPx: 40 });

    expect(document.pages).toEqual([{ widthPt: 120, heightPt: 200 }]);
    expect([colorAt(pixels, 0, 0), colorAt(pixels, 39, 39)]).toEqual([RED, RED]);
  });

  it('draws annotations in their colours', async () => {
    const pdf = await numberedPdf(1);
    const highlight = pdf.context.obj({
      Subtype: 'Highlight',
      Rect: [100, 100, 300, 140],
      QuadPoints: [100, 140, 300, 140, 100, 100, 300, 100],
      C: [1, 1, 0],
    });
    pdf.getPage(0).node.addAnnot(pdf.context.register(highlight));

    expect(colorAt(await drawFirstPage(pdf), 200, 680)).toEqual([255, 255, 0]);
  });

  it.each(['has', 'lacks'])('draws a filled field that %s a stored appearance', async (kind) => {
    const pdf = await numberedPdf(1);
    const field = pdf.getForm().createTextField('name');
    field.setText('MMMM');
    field.addToPage(pdf.getPage(0), { x: 100, y: 100, height: 60, textColor: rgb(0, 0, 1) });
    if (kind === 'lacks') field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
    const pixels = await drawFirstPage(pdf);

    const middleRow = Array.from({ length: 200 }, (_, x) => colorAt(pixels, 100 + x, 670));
    expect(middleRow).toContainEqual([0, 0, 255]);
  });

  it('draws a red signature, a filled field and a comment, also after their text is read', async () => {
    const pdf = await numberedPdf(1);
    addSignatureField(pdf, 'signed');
    const field = pdf.getForm().createTextField('name');
    field.setText('MMMM');
    field.addToPage(pdf.getPage(0), { x: 100, y: 100, height: 60, textColor: rgb(0, 0, 1) });
    const comment = { Subtype: 'Square', Rect: [400, 100, 500, 200], IC: [0, 1, 0] };
    pdf.getPage(0).node.addAnnot(pdf.context.register(pdf.context.obj(comment)));
    const document = await open(pdf);
    const draw = () => document.draw({ pageIndex: 0, widthPx: PAGE.widthPt });
    const pixels = draw();

    expect([colorAt(pixels, 150, 480), colorAt(pixels, 450, 650)]).toEqual([RED, [0, 255, 0]]);
    const fieldRow = Array.from({ length: 200 }, (_, x) => colorAt(pixels, 100 + x, 670));
    expect(fieldRow).toContainEqual([0, 0, 255]);
    expect(document.readText(0).text).toContain('MMMM');
    expect(Buffer.from(draw().rgba).equals(Buffer.from(pixels.rgba))).toBe(true);
  });

  it.each([
    [14_400, 14_400, { widthPx: 2828, heightPx: 2828 }],
    [200, 8000, { widthPx: 102, heightPx: 4096 }],
  ])('caps a page of %d × %d pt by its pixels', async (widthPt, heightPt, size) => {
    const pdf = await numberedPdf(1);
    pdf.getPage(0).setSize(widthPt, heightPt);
    const { widthPx, heightPx } = (await open(pdf)).draw({ pageIndex: 0, widthPx: 50_000 });

    expect({ widthPx, heightPx }).toEqual(size);
  });
});

describe('locked and damaged files', () => {
  it.each(['RC4-128', 'AES-128', 'AES-256'] as const)(
    'opens a file under %s that needs no password',
    async (algorithm) => {
      const pdf = await numberedPdf(1);
      pdf.encrypt({ ownerPassword: 'owner', algorithm, allowWeakCryptography: true });

      expect(colorAt(await drawFirstPage(pdf), 420, 220)).toEqual(RED);
    },
  );

  it('says that a locked file needs a password', async () => {
    const pdf = await numberedPdf(1);
    pdf.encrypt({ userPassword: 'secret' });

    await expect(open(pdf)).rejects.toEqual(refusal('cannotOpen', 'It needs a password.'));
  });

  it('says that an empty, foreign, cut or pageless file is damaged', async () => {
    const files = [
      new Uint8Array(),
      new TextEncoder().encode('Dear landlord,'),
      (await (await numberedPdf(3)).save()).subarray(0, 400),
      await (await numberedPdf(0)).save({ addDefaultPage: false }),
    ];
    for (const bytes of files) {
      expect(() => openSource(sourceOf(bytes))).toThrow(
        refusal('cannotOpen', 'It is damaged, or is not a PDF.'),
      );
    }
  });

  it('names a damaged page and still draws the others', async () => {
    const pdf = await numberedPdf(3);
    pdf.context.delete(pdf.getPage(1).ref);
    const document = await open(pdf);

    expect(document.pages).toEqual([PAGE, PAGE, PAGE]);
    expect(() => document.draw({ pageIndex: 1, widthPx: 600 })).toThrow(
      refusal('cannotOpen', 'Page 2 is damaged.'),
    );
    expect(colorAt(document.draw({ pageIndex: 2, widthPx: 600 }), 420, 220)).toEqual(RED);
  });

  it('gives no blank page for a read that failed, and draws it at the next try', async () => {
    const source = sourceOf(await heavyPdf(2));
    const document = openSource(source);
    const draw = () => document.draw({ pageIndex: 1, widthPx: 10 });

    source.isFailing = true;
    expect(draw).toThrow(refusal('readerFailed', 'The file could not be read. Try again.'));
    source.isFailing = false;
    expect(colorAt(draw(), 5, 5)[0]).toBe(greyOfHeavyPage(1));
  });
});

describe('large files', () => {
  it("opens a file without reading its pages' content", async () => {
    const source = sourceOf(await heavyPdf(20));

    expect(openSource(source).pages).toHaveLength(20);
    expect(source.bytesRead).toBeLessThan(source.sizeBytes / 100);
  });

  it('measures the late pages of 1,000 only when asked, and loads none', async () => {
    const pdf = await numberedPdf(1000);
    pdf.getPage(999).setSize(300, 200);
    const withoutLoading = { ...pdfium, FPDF_LoadPage: () => expect.unreachable() };
    const document = openDocument(withoutLoading, sourceOf(await pdf.save()));
    onTestFinished(document.close);

    expect(document.pages).toEqual(Array(1000).fill(PAGE));
    expect(document.measurePages()).toEqual([
      ...Array(999).fill(PAGE),
      { widthPt: 300, heightPt: 200 },
    ]);
  });

  it('mends a broken index once, and not again for each page', async () => {
    const withoutIndexAddress = (await heavyPdf(40)).subarray(0, -20);
    const source = sourceOf(withoutIndexAddress);
    const document = openSource(source);
    expect(source.bytesRead).toBeGreaterThan(source.sizeBytes / 2);

    source.bytesRead = 0;
    for (const pageIndex of [1, 2, 3]) document.draw({ pageIndex, widthPx: 10 });
    expect(source.bytesRead).toBeLessThan(4_000_000);
  });

  it('keeps memory level through 150 MB of pages', async () => {
    const document = openSource(sourceOf(await heavyPdf(150)));
    const memoryBefore = pdfium.pdfium.HEAPU8.length;
    const greys = document.pages.map(
      (_, pageIndex) => colorAt(document.draw({ pageIndex, widthPx: 10 }), 5, 5)[0],
    );

    expect(greys).toEqual(document.pages.map((_, pageIndex) => greyOfHeavyPage(pageIndex)));
    expect(pdfium.pdfium.HEAPU8.length - memoryBefore).toBeLessThan(50_000_000);
  });
});
