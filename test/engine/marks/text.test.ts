import { expect, test } from 'vitest';

import { openFace } from '@/engine/fonts/faces';
import { setText } from '@/engine/marks/text/setText';
import { glyphsOf } from '@/engine/typeset/glyphs';
import { createTask } from '@/utils/task';

import { packagedFonts } from '../../../dev/standins/node/fonts';
import { awkwardPdf, openMarking, SCRIPTS } from '../../support/markedPdfs';

async function writeAndRead(text: string, widthPt?: number) {
  const { engine, files, store, write, typed } = await openMarking();
  const { mark, layout } = await typed(text, 20, widthPt);
  const path = await write(await store(await (await awkwardPdf([90])).save()), [mark]);
  const pdf = await engine.openPdf(path);
  const page = await pdf.readText(0).finally(() => pdf.close());
  return { read: page.text.trim(), layout, sizeBytes: await files.sizeOf(path) };
}

const piecesOf = async (text: string, widthPt = 500) =>
  (await setText(packagedFonts, { text, fontSizePt: 10, widthPt }, createTask())).texts;
const glyphNamesOf = async (text: string) =>
  (await piecesOf(text)).flatMap((piece) => {
    const face = openFace(packagedFonts, piece.lettering.face);
    return glyphsOf(face, piece).map(({ id }) => face.font.getGlyph(id).name);
  });

test.each([...SCRIPTS, 'שלום (בדיקה) 2027!'])(
  '“%s” is read back as typed, from a small file',
  async (text) => {
    const { read, layout, sizeBytes } = await writeAndRead(text);

    expect(read).toBe(text);
    expect(layout.uncovered).toEqual([]);
    expect(sizeBytes).toBeLessThan(15_000);
  },
);

test('pasted text with line breaks, tabs and narrow spaces wraps as it was previewed', async () => {
  const pasted = 'Rent:\t1\u202f200\u2009€\r\npayable on the first day of every month\u2028Thanks';

  const { read, layout } = await writeAndRead(pasted, 130);

  expect(read.replace(/[^\S\n]+/g, ' ').split('\n')).toEqual([
    'Rent: 1 200 €',
    'payable on the first',
    'day of every month',
    'Thanks',
  ]);
  expect(layout.heightPt).toBeCloseTo(4 * 14 * 1.362);
  expect(layout.widthPt).toBeLessThanOrEqual(130);
});

test('a box that is shrunk to its text, or scaled with it, breaks it in the same places', async () => {
  const text = `${SCRIPTS.join(' ')} Donaudampfschifffahrtsgesellschaft`;
  const lay = async (widthPt: number, fontSizePt: number) => {
    const set = await setText(packagedFonts, { text, widthPt, fontSizePt }, createTask());
    return {
      ...set,
      lines: set.texts.map((one) => [one.text, Math.round(one.yPt / fontSizePt)]),
    };
  };

  for (const widthPt of [25, 61, 140, 333]) {
    const first = await lay(widthPt, 12);
    expect(first.widthPt).toBeLessThan(widthPt + 0.1);
    expect((await lay(first.widthPt * 1.37, 12 * 1.37)).lines).toEqual(first.lines);
  }
});

test('a box narrower than a letter holds one on each line, with its accent', async () => {
  expect((await piecesOf('ae\u0301b', 0)).map(({ text }) => text)).toEqual(['a', 'e\u0301', 'b']);
});

test('right-to-left words run from the right, around numbers and Latin words that do not', async () => {
  const pieces = await piecesOf('שלום 12 May עולם');

  expect(pieces.map(({ text }) => text.trim()).filter(Boolean)).toEqual([
    'עולם',
    'May',
    '12',
    'שלום',
  ]);
  expect(await glyphNamesOf('(א)')).toEqual(['parenleft', 'uni05D0', 'parenright']);
});

test('Arabic letters join, and a Devanagari vowel goes before its consonant', async () => {
  expect(await glyphNamesOf('سلم')).toEqual(['uni0645.fina', 'uni0644.medi', 'uni0633.init']);
  expect((await glyphNamesOf('कि')).join()).toMatch(/^uni093F.*,uni0915$/);
});

test('a character that no font has is named, and is drawn as nothing', async () => {
  const { layout, read } = await writeAndRead('OK🦓ไ🦓');

  expect(layout.uncovered).toEqual(['🦓', 'ไ']);
  expect(read).toBe('OK');
});
