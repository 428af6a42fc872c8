import type { Box, Drawn, DrawnPage, Picture } from '@/domain/drawing';
import type { OpenPdf } from '@/domain/openPdf';
import { RENDER_PREFIX } from '@/domain/ports/pdfReader';
import { paintPage } from '@/engine/drawing/paint/paintPage';
import { writeDrawnPdf } from '@/engine/drawing/pdf/writeDrawnPdf';
import { decodeImage, type Pixels, readScaled } from '@/engine/graphics/pixels';
import type { Align, Paragraph } from '@/engine/typeset/types';
import { createTypesetter } from '@/engine/typeset/typesetter';
import { createTask } from '@/utils/task';

import { openRealEngine } from './realEngine';

const PX_PER_PT = 2;

export const boxOf = (leftPt: number, topPt: number, widthPt: number, heightPt: number): Box => ({
  leftPt,
  topPt,
  widthPt,
  heightPt,
});

export const pageOf = (items: Drawn[], widthPt = 200, heightPt = 100): DrawnPage => ({
  widthPt,
  heightPt,
  items,
});

export const pictureOf = (bytes: Uint8Array, key = 'picture'): Picture => ({
  key,
  read: async () => bytes,
});

/** All of a paragraph's lines, singly spaced, from the top of a box. */
export function flow(paragraph: Paragraph, box: Box, align?: Align): Drawn[] {
  let yPt = box.topPt;
  return paragraph.lines({ leftPt: 0, widthPt: box.widthPt }).flatMap((line) => {
    const baselinePt = yPt + line.gapPt + line.ascentPt;
    yPt = baselinePt + line.descentPt;
    return paragraph.place(line, { xPt: box.leftPt, baselinePt, align }).items;
  });
}

/** The colour at a place, as three digits from 0 to 4: `400` is red, `222` a middle grey. */
export function roughColorAt({ rgba, widthPx }: Pixels, xPt: number, yPt: number): string {
  const at = 4 * (yPt * PX_PER_PT * widthPx + xPt * PX_PER_PT);
  return Array.from(rgba.subarray(at, at + 3), (value) => Math.round(value / 64)).join('');
}

/** The largest difference (0–255) between the mean colours of two pictures' squares of 6 pt. */
export function worstDifference(one: Pixels, other: Pixels): number {
  const side = 6 * PX_PER_PT;
  const across = Math.ceil(one.widthPx / side);
  const sums = new Float64Array(4 * across * Math.ceil(one.heightPx / side));
  one.rgba.forEach((value, at) => {
    const [x, y] = [(at >> 2) % one.widthPx, (at >> 2) / one.widthPx];
    sums[4 * (Math.floor(y / side) * across + Math.floor(x / side)) + (at & 3)] +=
      value - other.rgba[at];
  });
  return sums.reduce((worst, sum) => Math.max(worst, Math.abs(sum)), 0) / side ** 2;
}

/** Both outputs of the page model, and PDFium to judge the PDF. */
export async function openDrawing() {
  const ports = await openRealEngine();
  const typesetter = createTypesetter(ports.fonts);

  async function write(...pages: DrawnPage[]) {
    const path = ports.freshPath();
    async function produce(addPage: (page: DrawnPage) => Promise<void>) {
      for (const page of pages) await addPage(page);
    }
    await writeDrawnPdf(ports, { notes: typesetter.notes, produce }, path, createTask());
    return path;
  }

  async function inPdfium<Result>(page: DrawnPage, read: (pdf: OpenPdf) => Promise<Result>) {
    const pdf = await ports.pdfReader.open(await write(page));
    return read(pdf).finally(() => pdf.close());
  }

  async function render(page: DrawnPage) {
    const widthPx = page.widthPt * PX_PER_PT;
    const painted = await paintPage(ports, page, { widthPx });
    const uri = await inPdfium(page, (pdf) => pdf.renderPage({ pageIndex: 0, widthPx }));
    const file = new Uint8Array(Buffer.from(uri.slice(RENDER_PREFIX.length), 'base64'));
    const image = decodeImage(ports.graphics, file);
    const printed = readScaled(ports.graphics, image, painted);
    image.dispose();
    return { painted, printed };
  }

  const readBack = (page: DrawnPage) =>
    inPdfium(page, async (pdf) => (await pdf.readText(0)).text.trim().replace(/\s+/g, ' '));

  return { ports, typesetter, write, render, readBack };
}
