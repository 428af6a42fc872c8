import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { slidesToPdf } from '@/engine/convert/slides/slidesToPdf';
import type { NewPart } from '@/engine/office/package/newPackage';
import { createTask } from '@/utils/task';

import { build } from '../../../../dev/samples/office/talk';
import { deckParts } from '../../../../dev/samples/office/talk/deckParts';
import { SLIDES } from '../../../../dev/samples/office/talk/slides';
import { zipParts } from '../../../../dev/samples/office/zipParts';
import { withoutFonts } from '../../../support/drawnSlides';
import { changedParts, packageFaults } from '../../../support/officePackages';
import { openRealEngine } from '../../../support/realEngine';

const HIDDEN = { ...SLIDES[1], attributes: 'show="0"' };

async function convert(parts: NewPart[], task = createTask()) {
  const ports = await openRealEngine();
  const source = { path: await ports.store(await zipParts(parts)), name: 'Talk', fitsWidth: false };
  const target = ports.freshPath();
  const { notes, pageCount = 0 } = await slidesToPdf(
    ports,
    { ...source, type: 'pptx' },
    target,
    task,
  );
  const pdf = await ports.pdfReader.open(target);
  const pages: string[] = [];
  while (pages.length < pageCount) pages.push((await pdf.readText(pages.length)).text);
  await pdf.close();
  return { notes: withoutFonts(notes), pages };
}

const changing = (parts: NewPart[], name: RegExp, change: (xml: string) => string) =>
  parts.map((part) =>
    name.test(part.name) ? { ...part, content: change(String(part.content)) } : part,
  );

test('the sample is what its generator makes, and is a sound package', async () => {
  const sample = readFileSync('dev/samples/files/pptx/talk.pptx');
  expect(changedParts(sample, await build())).toEqual([]);
  expect(packageFaults(sample)).toEqual([]);
});

test("each slide becomes a page of real text, without the speaker's notes", async () => {
  const { pages, notes } = await convert(deckParts(SLIDES));
  const phrases = [
    'Harbour Ferries',
    '75,300 passengers',
    'September',
    'Lighthouse round trip',
    'Open bookings',
  ];
  expect(pages).toEqual(phrases.map((phrase) => expect.stringContaining(phrase)));
  expect(pages.join()).not.toContain('regatta');
  expect(notes).toEqual([]);
});

test('hidden slides stay out, and the card says so', async () => {
  expect(await convert(deckParts([HIDDEN, SLIDES[0]]))).toEqual({
    pages: [expect.stringContaining('Harbour Ferries')],
    notes: ['Left out: hidden slides.'],
  });
  await expect(convert(deckParts([HIDDEN]))).rejects.toMatchObject({
    reason: 'All of its slides are hidden.',
  });
});

test('a damaged slide keeps its page, and a file with no other fails', async () => {
  const cutShort = (name: RegExp) =>
    changing(deckParts(SLIDES.slice(0, 2)), name, (xml) => xml.slice(0, 500));
  expect(await convert(cutShort(/slide1.xml/))).toEqual({
    pages: [expect.stringContaining('This slide is damaged'), expect.stringContaining('busiest')],
    notes: [
      expect.stringContaining('Part of this file is damaged'),
      'Left out: slides that cannot be read.',
    ],
  });
  await expect(convert(cutShort(/slide\d.xml/))).rejects.toMatchObject({
    reason: 'It is damaged.',
  });
});

test.each(['', '0', '-7', '1e300', 'constructor'])(
  'no attribute that says "%s" fails the file',
  async (value) => {
    for (const step of [3, 7]) {
      let count = 0;
      const spoil = (xml: string) =>
        xml.replace(/="[^"]*"/g, (found) => (++count % step ? found : `="${value}"`));
      const { pages } = await convert(changing(deckParts(SLIDES), /slide|theme/, spoil));
      expect(pages).toHaveLength(SLIDES.length);
    }
  },
);

test('cancelling in the middle of a slide stops the conversion', async () => {
  let checksLeft = Infinity;
  const task = createTask({
    onProgress: (done) => void (done === 3 && (checksLeft = 15)),
    isCancelled: () => checksLeft-- === 0,
  });
  await expect(convert(deckParts(SLIDES), task)).rejects.toMatchObject({ code: 'cancelled' });
});
