import { expect, test } from 'vitest';

import { WHOLE_PHOTO } from '@/domain/geometry';
import { type RecognisedLine, uprightQuad } from '@/domain/ports/recogniser';
import { createEngine } from '@/engine/createEngine';
import { recognisePage } from '@/engine/ocr/recognise';
import { createTask } from '@/utils/task';

import { packageFaults, partText } from '../../support/officePackages';
import { decodeJpeg, makeJpeg } from '../../support/pictures';
import { printed } from '../../support/printedLines';
import { openRealEngine } from '../../support/realEngine';
import { writtenPdf } from '../../support/writtenPdfs';

const LATIN = { script: 'latin' } as const;
const PRINT = printed(10, 10, 'Perfectly legible sentence here');
const LONG_TEXT = 'The tenant pays the rent on the first day of each month';
const LONG = printed(10, 10, LONG_TEXT);

async function openWith(answer: (picture: Uint8Array) => Promise<RecognisedLine[]>) {
  const real = await openRealEngine();
  const ports = { ...real, recogniser: { ...real.recogniser } };
  ports.recogniser.recognise = async (path) => answer(await real.files.read(path));
  return { ...ports, engine: createEngine(ports) };
}

async function scanWith(answer: () => Promise<RecognisedLine[]>) {
  const { engine, takeIn, freshPath } = await openWith(answer);
  const { sourcePath, sourceSize } = await takeIn(makeJpeg(84, 118, () => [240, 240, 240]));
  const recipe = {
    sourcePath,
    sourceSize,
    corners: WHOLE_PHOTO,
    rotation: 0,
    filter: 'original',
  } as const;
  const print = await engine.prepareScanPage(
    recipe,
    { format: 'pdf', size: 'full' },
    freshPath(),
    createTask(),
  );
  const target = freshPath();
  const pages = [1, 2, 3].map(() => ({ recipe, print }));
  const { notes } = await engine.assembleSearchableScan(pages, 'latin', target, createTask());
  const pdf = await engine.openPdf(target);
  const texts = await Promise.all(pages.map(async (_, index) => (await pdf.readText(index)).text));
  await pdf.close();
  return { notes, texts };
}

test.each([
  [0, 0, 0],
  [90, 120, 0],
  [180, 120, 160],
  [270, 0, 160],
])(
  'a page that lies at %d° is turned until it reads, and its words lie as it does',
  async (angleDeg, leftPt, topPt) => {
    const isByCorner = (x: number, y: number) =>
      Math.abs(x - leftPt) < 30 && Math.abs(y - topPt) < 30;
    const isOnLine = (x: number, y: number) => (angleDeg % 180 === 0 ? y : x) % 12 < 5;
    const bytes = makeJpeg(120, 160, (x, y) => {
      const level = isByCorner(x, y) ? 0 : isOnLine(x, y) ? 150 : 255;
      return [level, level, level];
    });
    const quad = uprightQuad(0, 0, 100, 10);
    const ports = await openWith(async (picture) => {
      const isUpright = decodeJpeg(picture).data[0] < 60;
      return [{ quad, words: [{ quad, text: isUpright ? 'upright' : '}yB1udn' }] }];
    });
    const picture = { bytes, widthPx: 120, heightPx: 160, widthPt: 120, heightPt: 160 };

    expect(await recognisePage(ports, picture, LATIN, createTask())).toEqual([
      [
        {
          text: 'upright',
          angleDeg,
          leftPt: expect.closeTo(leftPt),
          topPt: expect.closeTo(topPt),
          widthPt: 100,
          heightPt: 10,
        },
      ],
    ]);
  },
);

test('pages that have text are not recognised, and are not written again', async () => {
  const { engine, files, store, freshPath } = await openWith(() => expect.unreachable());
  const [path, target] = [await store(writtenPdf({ texts: ['One', 'Two', 'Three'] })), freshPath()];

  expect(await engine.readPdfPages(path, [2, 0], LATIN, createTask())).toEqual({
    text: 'Three\n\nOne',
    notes: [],
  });
  expect(
    await engine.makeSearchable({ path, name: 'Typed' }, LATIN, target, createTask()),
  ).toMatchObject({ outcome: 'hadText' });
  expect(await files.sizeOf(target)).toBeNull();
});

test('a scan is still written when one page cannot be read, or none can, and its notes say so', async () => {
  let callCount = 0;
  const once = await scanWith(async () =>
    ++callCount === 2 ? Promise.reject(new Error('native')) : PRINT,
  );
  const always = await scanWith(() => Promise.reject(new Error('native')));

  expect(once).toEqual({
    texts: ['Perfectly legible sentence here', '', 'Perfectly legible sentence here'],
    notes: ['Page 2 could not be read, so a search finds nothing there.'],
  });
  expect(always).toEqual({
    texts: ['', '', ''],
    notes: [expect.stringContaining('not searchable')],
  });
});

test('Cancel does not wait for the recogniser, and leaves no picture behind', async () => {
  let isCancelled = false;
  const { engine, files, store } = await openWith(() => new Promise(() => (isCancelled = true)));
  const path = await store(makeJpeg(84, 118, () => [240, 240, 240]));

  await expect(
    engine.ocr(path, LATIN, createTask({ isCancelled: () => isCancelled })),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(await files.list('data/scratch')).toEqual([]);
});

test('a DOCX has a paragraph for each line, and is well formed whatever was read', async () => {
  const { engine, files, freshPath } = await openRealEngine();
  const [docx, txt] = [freshPath(), freshPath()];
  const text = 'Fish & <chips>\fnow\0\ud800\n\nŁódź 租\n3.80';

  await engine.writeText(text, 'docx', docx, createTask());
  await engine.writeText(text, 'txt', txt, createTask());

  const zip = await files.read(docx);
  const paragraphs = partText(zip, 'word/document.xml').match(/<w:p>.*?<\/w:p>/g)!;
  expect(packageFaults(zip)).toEqual([]);
  expect(paragraphs.map((xml) => xml.replace(/<.*?>/g, ''))).toEqual([
    'Fish &amp; &lt;chips&gt; now',
    'Łódź 租',
    '3.80',
  ]);
  expect(await engine.inspect(txt)).toMatchObject({ type: 'txt', warning: null });
  expect((await engine.readTextPart(txt, 0)).text).toBe('Fish & <chips> now\n\nŁódź 租\n3.80\n');
});

test.each([
  ['is added after it', [PRINT, LONG], `${LONG_TEXT}\n\nPerfectly legible sentence here`],
  [
    'is left out when it is only the desk’s grain',
    [printed(0, 0, 'w~ee rR=e ii'), LONG],
    LONG_TEXT,
  ],
  ['has all the photo read as one, when there is much', [PRINT, PRINT, LONG], LONG_TEXT],
])('text around the page of a photo %s', async (_, answers, text) => {
  const { engine, store } = await openWith(async () => answers.shift() ?? []);
  const isOnPage = (x: number, y: number) => x > 40 && x < 200 && y > 45 && y < 275;
  const path = await store(
    makeJpeg(240, 320, (x, y) => (isOnPage(x, y) ? [240, 240, 235] : [70, 50, 30])),
  );

  expect(await engine.ocr(path, LATIN, createTask())).toBe(text);
  expect(answers).toEqual([]);
});
