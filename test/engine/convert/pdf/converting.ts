import {
  PDFDocument,
  type PDFFont,
  type PDFPage,
  type PDFPageDrawTextOptions,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { expect } from 'vitest';

import type { ReadTerms } from '@/domain/ocr';
import type { EnginePorts } from '@/domain/ports';
import { pdfToWord } from '@/engine/convert/pdf/pdfToWord';
import { unescapeXml } from '@/engine/office/xml/escape';
import { createTask } from '@/utils/task';

import { packageFaults, partsIn, partText } from '../../../support/officePackages';
import { openRealEngine } from '../../../support/realEngine';
import { wordFaults } from '../../../support/wordFaults';

export const PROSE =
  'The mill takes its water from the upper pond and gives it back below the weir, where the ' +
  'stream is slow enough for the fibres to settle before they reach the meadows of the lower farm.';
const PAGE_HEIGHT_PT = 800;
export const PITCH_PT = 14;

/** Draws on a page of 600 by 800 points, from its top left. */
function penOf(page: PDFPage, font: PDFFont) {
  const write = (text: string, x: number, baseline: number, options: PDFPageDrawTextOptions = {}) =>
    page.drawText(text, {
      x,
      y: PAGE_HEIGHT_PT - baseline,
      size: 11,
      font,
      lineHeight: PITCH_PT,
      ...options,
    });
  return {
    page,
    write,
    wrap: (text: string, x: number, baseline: number, maxWidth: number) =>
      write(text, x, baseline, { maxWidth }),
    rule: (x: number, y: number, toX: number, toY: number) =>
      page.drawLine({
        start: { x, y: PAGE_HEIGHT_PT - y },
        end: { x: toX, y: PAGE_HEIGHT_PT - toY },
        thickness: 0.5,
      }),
  };
}

export async function newPdf() {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  const addPage = () => penOf(pdf.addPage([600, PAGE_HEIGHT_PT]), font);
  return { pdf, font, addPage, ...addPage() };
}

/** A standard font under another name. */
export async function fontNamed(pdf: PDFDocument, customName: string) {
  return pdf.embedFont(StandardFonts.TimesRoman, { customName });
}

const elementsIn = (xml: string, tag: string): string[] =>
  xml.match(new RegExp(`<w:${tag}[ >].*?</w:${tag}>`, 'g')) ?? [];

/** A tab is `\t`, and a soft hyphen `¬`. */
export const textIn = (xml: string) =>
  unescapeXml(
    xml
      .replace(/^<\?xml.*?>\s*/, '')
      .replace(/<w:tab\/>/g, '\t')
      .replace(/<w:softHyphen\/>/g, '¬')
      .replace(/<[^>]*>/g, ''),
  );

export async function convert(
  pdf: PDFDocument,
  change: (ports: EnginePorts) => Partial<EnginePorts> = () => ({}),
  task = createTask(),
  reading?: ReadTerms,
) {
  const ports = await openRealEngine();
  const [path, target] = [await ports.store(await pdf.save()), ports.freshPath()];
  const source = { path, name: 'Mill', type: 'pdf', fitsWidth: false, reading } as const;
  const { notes } = await pdfToWord({ ...ports, ...change(ports) }, source, target, task);
  const zip = await ports.files.read(target);
  expect([...packageFaults(zip), ...wordFaults(zip)]).toEqual([]);

  const xml = partText(zip, 'word/document.xml');
  const paragraphs = elementsIn(xml, 'p');
  const partsLike = (start: string) =>
    Object.entries(partsIn(zip)).filter(([name]) => name.startsWith(start));
  return {
    notes,
    zip,
    xml,
    texts: paragraphs
      .map((one) => textIn(one.replace(/<w:drawing>.*<\/w:drawing>/, '')))
      .filter(Boolean),
    paragraphWith: (text: string) => paragraphs.find((one) => textIn(one).includes(text))!,
    runWith: (text: string) => elementsIn(xml, 'r').find((one) => textIn(one).includes(text))!,
    rows: elementsIn(xml, 'tr').map((row) => elementsIn(row, 'tc').map(textIn)),
    media: partsLike('word/media/').map(([, bytes]) => bytes),
    partsLike,
    pageCount: xml.match(/w:val="nextPage"/g)?.length,
  };
}
