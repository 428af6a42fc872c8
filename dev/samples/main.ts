// Makes everything in files/: `npm run samples`, or `npm run samples -- pdf images` for a part.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import { chromium } from '@playwright/test';
import { format } from 'prettier';

import { findChromium } from '../chromium';
import { openWorkbench } from '../runner/workbench';
import { build as buildAgreement } from './office/agreement';
import { build as buildBudget } from './office/budget';
import { build as buildTalk } from './office/talk';
import { decode, encodeJpeg, encodePng } from './pictures';
import { createPress, type Press } from './press';
import { DESK_SCENES, FLAT_SCENES } from './scenes';
import { maskInk, photographFlat, photographOnDesk } from './studio/photograph';
import type { Print } from './studio/sheet';

const MM_PER_INCH = 25.4;
/** A little finer than the camera resolves. */
const DESK_PRINT_DPI = 240;
/** Makes it 1600 by 1200 pixels. */
const PICTURE_DPI = 192;
/** Enough for the dev page's list of documents. */
const COVER_DPI = 24;
/** Chromium writes the time of printing, which would make every run's PDFs differ. */
const PDF_DATE = new Date('2026-08-24T09:00:00Z');

const PDFS = {
  lease: {
    title: 'Residential Lease',
    parts: ['style', 'front', 'money', 'living', 'leaving', 'schedules', 'signatures'].map(
      (part) => `fullLease/${part}.html`,
    ),
  },
  invoice: { title: 'Invoice 2026-0187', parts: ['invoice.html'] },
};

async function save(file: string, content: Uint8Array | string) {
  const target = path.join(__dirname, 'files', file);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(target, content);
  console.log(`${file}  ${Math.ceil(content.length / 1000)} kB`);
}

async function printPaper(press: Press, paper: string, dpi: number): Promise<Print> {
  const pixels = await decode(await press.printPng([`${paper}.html`], dpi));
  return { ...pixels, pxPerMm: dpi / MM_PER_INCH };
}

const MAKERS: Record<string, (press: Press) => Promise<void>> = {
  async photos(press) {
    const truth: Record<string, { corners: number[][]; labels: 'generated' }> = {};
    for (const [name, scene] of Object.entries(DESK_SCENES)) {
      const print = await printPaper(press, name, DESK_PRINT_DPI);
      const { photo, corners } = photographOnDesk(print, scene);
      await save(`photos/${name}.jpg`, await encodeJpeg(photo));
      truth[`${name}.jpg`] = {
        corners: corners.map((corner) => corner.map((share) => Number(share.toFixed(4)))),
        labels: 'generated',
      };
    }
    await save('photos/corners.json', await format(JSON.stringify(truth), { parser: 'json' }));
  },

  async lighting(press) {
    for (const [name, scene] of Object.entries(FLAT_SCENES)) {
      const print = await printPaper(press, scene.paper, scene.dpi);
      await save(`lighting/${name}.jpg`, await encodeJpeg(photographFlat(print, scene)));
      await save(`lighting/${name}.truth.png`, await encodePng(maskInk(print)));
    }
  },

  async pdf(press) {
    for (const [name, { title, parts }] of Object.entries(PDFS)) {
      const pdf = await PDFDocument.load(await press.printPdf(parts), { updateMetadata: false });
      pdf.setTitle(title);
      pdf.setCreator('Deckle samples');
      pdf.setCreationDate(PDF_DATE);
      pdf.setModificationDate(PDF_DATE);
      await save(`pdf/${name}.pdf`, await pdf.save());
    }
  },

  docx: async () => save('docx/agreement.docx', await buildAgreement()),
  xlsx: async () => save('xlsx/budget.xlsx', await buildBudget()),
  pptx: async () => save('pptx/talk.pptx', await buildTalk()),

  async images(press) {
    await save('images/harbour.png', await press.printPng(['harbour.svg'], PICTURE_DPI));
  },

  async covers(press) {
    for (const [name, { parts }] of Object.entries(PDFS)) {
      await save(`covers/${name}.png`, await press.printPng(parts, COVER_DPI));
    }
    await save('covers/moving.png', await press.printPng(['../files/text/moving.txt'], COVER_DPI));
    const { engine, files, takeIn, freshPath } = await openWorkbench('out');
    for (const [name, type] of [
      ['agreement', 'docx'],
      ['budget', 'xlsx'],
      ['talk', 'pptx'],
    ] as const) {
      const cover = freshPath();
      await engine.makeThumbnail(
        await takeIn(`${__dirname}/files/${type}/${name}.${type}`),
        type,
        cover,
      );
      await save(`covers/${name}.jpg`, await files.read(cover));
    }
  },
};

async function makeSamples(folders: string[]) {
  const unknown = folders.find((folder) => !Object.hasOwn(MAKERS, folder));
  if (unknown) {
    console.error(
      `There are no "${unknown}" samples. Choose from: ${Object.keys(MAKERS).join(', ')}.`,
    );
    process.exit(1);
  }
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Screen tricks that no printer uses.
    args: ['--font-render-hinting=none', '--disable-lcd-text'],
  });
  try {
    for (const folder of folders) await MAKERS[folder](createPress(browser));
  } finally {
    await browser.close();
  }
}

const asked = process.argv.slice(2);
void makeSamples(asked.length > 0 ? asked : Object.keys(MAKERS));
