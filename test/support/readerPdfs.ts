import { PDFDocument, PDFName, PDFString, rgb, StandardFonts } from '@cantoo/pdf-lib';
import { decode } from 'jpeg-js';

import { RENDER_PREFIX } from '@/domain/ports/pdfReader';

export const PAGE = { widthPt: 600, heightPt: 800 };
/** A red square on every numbered page, from the page's top left. */
export const SQUARE = { leftPt: 400, topPt: 200, widthPt: 40, heightPt: 40 };

export async function numberedPdf(pageCount: number) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let number = 1; number <= pageCount; number++) {
    const page = pdf.addPage([PAGE.widthPt, PAGE.heightPt]);
    page.drawText(`Page ${number}`, { x: 60, y: 700, size: 40, font });
    page.drawRectangle({
      x: SQUARE.leftPt,
      y: PAGE.heightPt - SQUARE.topPt - SQUARE.heightPt,
      width: SQUARE.widthPt,
      height: SQUARE.heightPt,
      color: rgb(1, 0, 0),
    });
  }
  return pdf;
}

/** Nine pages. The first has links, 40 points high, whose tops lie 300, 340, 380 and so on down it. */
export async function contentsPdf() {
  const pdf = await numberedPdf(9);
  const { context, catalog } = pdf;
  const { ref: turned, node } = pdf.getPage(7);
  node.set(PDFName.of('Rotate'), context.obj(90));
  catalog.set(PDFName.of('Dests'), context.obj({ rent: [pdf.getPage(2).ref, 'FitH', 600] }));
  const targets = [
    { Dest: [pdf.getPage(4).ref, 'XYZ', 60, 700, null] },
    { A: { S: 'URI', URI: PDFString.of('https://example.org/terms') } },
    { A: { S: 'GoTo', D: 'rent' } },
    { Dest: [pdf.getPage(1).ref, 'XYZ', null, null, null] },
    { Dest: [turned, 'XYZ', 150, 700, null] },
    { A: { S: 'Launch', F: PDFString.of('notes.txt') } },
  ];
  targets.forEach((target, row) => {
    const link = { Subtype: 'Link', Rect: [60, 460 - 40 * row, 400, 500 - 40 * row], ...target };
    pdf.getPage(0).node.addAnnot(context.register(context.obj(link)));
  });
  return pdf;
}

export const greyOfHeavyPage = (pageIndex: number) => 20 + ((pageIndex * 8) % 200);

/** Each page is one uncompressed grey picture, of a megabyte unless told otherwise. */
export async function heavyPdf(pageCount: number, kilobytes = 1000) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const { node } = pdf.addPage([500, 500]);
    const picture = context.stream(
      new Uint8Array(1000 * kilobytes).fill(greyOfHeavyPage(pageIndex)),
      {
        Subtype: 'Image',
        Width: 1000,
        Height: kilobytes,
        ColorSpace: 'DeviceGray',
        BitsPerComponent: 8,
      },
    );
    node.setXObject(PDFName.of('Grey'), context.register(picture));
    node.addContentStream(context.register(context.stream('500 0 0 500 0 0 cm /Grey Do')));
  }
  return pdf.save({ useObjectStreams: false });
}

/** A page that asks, in each way that the format offers, for something at `origin`. */
export async function callingHomePdf(origin: string) {
  const pdf = await numberedPdf(1);
  const { context, catalog } = pdf;
  const { node } = pdf.getPage(0);
  const address = (name: string) => PDFString.of(`${origin}/${name}`);
  const remoteFile = (name: string) => ({ FS: 'URL', F: address(name) });
  const script = (name: string) => `app.launchURL("${origin}/${name}");`;
  const scriptAction = (name: string) => ({ S: 'JavaScript', JS: PDFString.of(script(name)) });

  pdf.addJavaScript('start', script('document-script'));
  const submit = { S: 'SubmitForm', F: remoteFile('form') };
  catalog.set(
    PDFName.of('OpenAction'),
    context.obj({ S: 'URI', URI: address('uri'), Next: submit }),
  );
  node.set(PDFName.of('AA'), context.obj({ O: scriptAction('open'), C: scriptAction('close') }));
  const link = { Subtype: 'Link', Rect: [0, 0, 600, 800], A: { S: 'URI', URI: address('link') } };
  node.addAnnot(context.register(context.obj(link)));

  const picture = context.stream('', {
    Subtype: 'Image',
    Width: 1,
    Height: 1,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
    F: remoteFile('picture'),
  });
  const otherPage = context.stream('', {
    Subtype: 'Form',
    BBox: [0, 0, 1, 1],
    Ref: { F: remoteFile('page'), Page: 0 },
  });
  node.setXObject(PDFName.of('Picture'), context.register(picture));
  node.setXObject(PDFName.of('Other'), context.register(otherPage));
  node.addContentStream(
    context.register(context.stream('q 9 0 0 9 0 0 cm /Picture Do /Other Do Q')),
  );
  return pdf.save();
}

export type Rgb = [red: number, green: number, blue: number];

export function readJpeg(bytes: Uint8Array) {
  const { width, height, data } = decode(bytes, { useTArray: true });
  const colorAt = (x: number, y: number): Rgb => {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [data[start], data[start + 1], data[start + 2]];
  };
  const inkAt = (x: number, y: number) => inkOf(colorAt(x, y));
  return { width, height, colorAt, inkAt };
}

const INKS = ['black', 'blue', 'green', 'cyan', 'red', 'magenta', 'yellow', 'white'] as const;

/** Each channel as off or on, which JPEG's losses cannot change. */
export const inkOf = (color: Rgb) =>
  INKS[color.reduce((bits, channel) => bits * 2 + Number(channel > 127), 0)];

export const readRender = (dataUri: string) =>
  readJpeg(Buffer.from(dataUri.replace(RENDER_PREFIX, ''), 'base64'));
