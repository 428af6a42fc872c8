import { PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Engine } from '@/domain/engine';
import type { PageRegion } from '@/domain/openPdf';
import type { PageSize } from '@/domain/geometry';
import { boundsOf } from '@/domain/markGeometry';
import type { Mark } from '@/domain/marks';
import type { StoredPath } from '@/domain/ports/files';
import { RENDER_PREFIX } from '@/domain/ports/pdfReader';
import { createTask } from '@/utils/task';

import { decodeJpeg, makeJpeg } from './pictures';
import { openRealEngine } from './realEngine';

export const SCRIPTS = [
  'Łukasz ő Жанна ₹ ✓',
  'office Tiếng Việt Ελλάδα',
  'السلام عليكم لا بيت الله',
  'שלום עולם',
  'नमस्ते क्षत्रिय कर्म किताब',
  '合同签字 日本語かな 한국어 서명',
];

/** The crop box is offset, fractional, inherited, back to front and partly outside the media box. */
export async function awkwardPdf(rotations: number[], content = '') {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  pdf.catalog.Pages().set(PDFName.of('CropBox'), context.obj([400.25, 590, 30.5, 61.75]));
  for (const rotation of rotations) {
    const { node } = pdf.addPage();
    node.set(PDFName.of('MediaBox'), context.obj([-20, 10, 450, 560]));
    node.set(PDFName.of('Rotate'), context.obj(rotation));
    node.set(PDFName.of('Contents'), context.register(context.stream(content)));
  }
  return pdf;
}

/** It has all that a reader looks for in a signed file, but no real certificate. */
export async function signedPdf() {
  const pdf = await awkwardPdf([0, 90]);
  const { context, catalog } = pdf;
  const signature = { Type: 'Sig', ByteRange: [0, 10, 20, 30], Contents: PDFHexString.of('3082') };
  const field = {
    FT: 'Sig',
    T: PDFString.of('Landlord'),
    V: context.register(context.obj(signature)),
  };
  const Fields = [context.register(context.obj(field))];
  catalog.set(PDFName.of('AcroForm'), context.obj({ Fields, SigFlags: 3 }));
  return pdf;
}

export async function openMarking() {
  const bench = await openRealEngine();
  const { engine, graphics, store, freshPath } = bench;

  async function write(path: StoredPath, marks: Mark[]) {
    const target = freshPath();
    await engine.writeMarks({ path, name: 'Lease' }, marks, target, createTask());
    return target;
  }

  async function typed(text: string, topPt = 20, widthPt = 300, fontSizePt = 14) {
    const layout = await engine.layOutText({ text, fontSizePt, widthPt });
    const box = { leftPt: 20, topPt, widthPt: layout.widthPt, heightPt: layout.heightPt };
    const mark = { id: text, kind: 'text', pageIndex: 0, color: '#000000', text, fontSizePt, box };
    return { layout, mark: mark as Mark };
  }

  /** One of each kind in magenta or blue, with where its colour must show. None looks the same when turned. */
  async function fiveKinds(pageIndex: number, page: PageSize) {
    const unit = Math.min(20, page.widthPt / 8, page.heightPt / 12);
    const row = (index: number) => ({
      leftPt: 2 * unit,
      topPt: (1 + 2 * index) * unit,
      widthPt: 4 * unit,
      heightPt: unit,
    });
    const common = { pageIndex, color: '#FF00FF' };
    const signaturePath = freshPath();
    await engine.drawSignature(
      {
        ...common,
        widthPt: 20,
        strokes: [
          [
            [0, 0],
            [380, 0],
          ],
          [
            [0, 0],
            [0, 80],
          ],
        ],
      },
      signaturePath,
    );
    const isTopLeft = (x: number, y: number) => x < 320 && y < 80;
    const imagePath = await store(
      makeJpeg(640, 160, (x, y) => [255, isTopLeft(x, y) ? 0 : 255, 255]),
    );
    const request = { text: 'FL', fontSizePt: 1.2 * unit, widthPt: 4 * unit };
    const { outline } = await engine.layOutText(request);
    const glyphs = graphics.skia.Path.MakeFromSVGString(outline)!.computeTightBounds();

    const marks: Mark[] = [
      { ...common, id: 'h', kind: 'highlight', color: '#0000FF', rects: [row(0)] },
      {
        ...common,
        id: 'k',
        kind: 'ink',
        widthPt: unit / 4,
        strokes: [
          [
            [2 * unit, 3 * unit],
            [6 * unit, 4 * unit],
          ],
        ],
      },
      { ...common, id: 't', kind: 'text', box: row(2), ...request },
      { pageIndex, id: 's', kind: 'signature', box: row(3), picturePath: signaturePath },
      { pageIndex, id: 'i', kind: 'image', box: row(4), picturePath: imagePath },
    ];
    const inked = marks.map(boundsOf);
    inked[2] = {
      leftPt: row(2).leftPt + glyphs.x,
      topPt: row(2).topPt + glyphs.y,
      widthPt: glyphs.width,
      heightPt: glyphs.height,
    };
    inked[4] = { ...row(4), widthPt: 2 * unit, heightPt: unit / 2 };
    const area = { leftPt: 0, topPt: 0, widthPt: 8 * unit, heightPt: 11 * unit };
    return { marks, inked, area, marginPt: unit / 2 };
  }

  return { ...bench, write, typed, fiveKinds };
}

export const PX_PER_PT = 4;

export interface Raster {
  width: number;
  data: Uint8Array;
  channels: number;
}

export async function renderInPdfium(
  engine: Engine,
  path: StoredPath,
  pageIndex: number,
  region: PageRegion,
): Promise<Raster> {
  const pdf = await engine.openPdf(path);
  const picture = await pdf.renderPage({ pageIndex, region, widthPx: region.widthPt * PX_PER_PT });
  await pdf.close();
  return { ...decodeJpeg(fromBase64(picture.slice(RENDER_PREFIX.length))), channels: 4 };
}

/** How far the edges of the colour that a page has gained lie from a region's. */
export function offsetPt(before: Raster, after: Raster, region: PageRegion, marginPt: number) {
  const { leftPt, topPt, widthPt, heightPt } = region;
  const wanted = [leftPt, topPt, leftPt + widthPt, topPt + heightPt];
  const [left, top, right, bottom] = wanted.map((pt, side) =>
    Math.round((pt + (side < 2 ? -marginPt : marginPt)) * PX_PER_PT),
  );
  const magentaOf = ({ data }: Raster, at: number) => (data[at] + data[at + 2]) / 2 - data[at + 1];
  const lossAt = (at: number) => before.data[at] - after.data[at];
  let found = [Infinity, Infinity, -Infinity, -Infinity];
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const at = (y * after.width + x) * after.channels;
      // A mark darkens a light ground, and tints a dark one.
      const gain = magentaOf(after, at) - Math.max(0, magentaOf(before, at));
      // A highlight can only take light away, and a dark ground has little to lose.
      const hasLostItsGreen = lossAt(at + 1) > Math.max(24, before.data[at + 1] / 2);
      if (Math.max(gain, lossAt(at), lossAt(at + 1)) < 64 && !hasLostItsGreen) continue;
      found = [
        Math.min(found[0], x),
        Math.min(found[1], y),
        Math.max(found[2], x + 1),
        Math.max(found[3], y + 1),
      ];
    }
  }
  return Math.max(...found.map((px, side) => Math.abs(px / PX_PER_PT - wanted[side])));
}
