import { LIMITS } from '@/domain/limits';
import type { Mark } from '@/domain/marks';
import { isOfficeType, type OfficeType } from '@/domain/office';
import type { OpenPdf } from '@/domain/openPdf';
import type { StoredPath } from '@/domain/ports/files';
import { readAllText } from '@/engine/pageText/readAllText';
import { createTask } from '@/utils/task';

import { type Bench, INPUT, OUTPUT, SOURCE } from './bench';
import { editAndSave } from './editors';
import { requireNumbersInPdf, requireSoundDocx } from './judges';

const LATIN = { script: 'latin' } as const;
const BOX = { leftPt: 10, topPt: 10, widthPt: 80, heightPt: 30 };
const MARKS: Mark[] = [
  { id: 'a', kind: 'highlight', pageIndex: 0, color: '#FFFF00', rects: [BOX] },
  { id: 'b', kind: 'text', pageIndex: 0, color: '#000000', box: BOX, text: 'Paid', fontSizePt: 9 },
];
const task = createTask();

async function withPdf<Result>(
  { engine }: Bench,
  path: StoredPath,
  read: (pdf: OpenPdf) => Promise<Result>,
) {
  const pdf = await engine.openPdf(path);
  return read(pdf).finally(() => pdf.close());
}

/** Gives its text. A PDF that the engine has written must open. */
async function checkWrittenPdf(bench: Bench) {
  requireNumbersInPdf(await bench.ports.files.read(OUTPUT));
  return withPdf(bench, OUTPUT, (pdf) => readAllText(pdf, task)).catch(() => {
    throw new Error('The PDF that was written cannot be read');
  });
}

async function workOnOffice(bench: Bench, type: OfficeType) {
  await editAndSave(bench, type);
  await bench.tryTo('convert', async () => {
    const { notes } = await bench.engine.convert(
      { ...SOURCE, type, fitsWidth: false },
      OUTPUT,
      task,
    );
    bench.outcome.converted = { notes, text: await checkWrittenPdf(bench) };
  });
}

async function workOnPdf(bench: Bench, pageCount: number) {
  const { engine, ports, tryTo } = bench;
  const pageIndexes = [...new Set([0, pageCount - 1])];
  const writing = (name: string, write: () => Promise<unknown>) =>
    tryTo(name, async () => (await write()) === false || checkWrittenPdf(bench));

  await tryTo('index', () => withPdf(bench, INPUT, (pdf) => readAllText(pdf, task)));
  await tryTo('view', () =>
    withPdf(bench, INPUT, async (pdf) => {
      await pdf.measurePages();
      await pdf.renderPage({ pageIndex: pageCount - 1, widthPx: 64 });
      await pdf.readText(0);
    }),
  );
  await writing('mark', () => engine.writeMarks(SOURCE, MARKS, OUTPUT, task));
  // The app refuses these before a tool starts.
  if (pageCount > LIMITS.toolInputPages) return;
  await writing('merge', () => engine.merge([SOURCE, SOURCE], OUTPUT, task));
  await writing('split', () => engine.split(SOURCE, [{ pageIndexes, target: OUTPUT }], task));
  await writing(
    'compress',
    async () => (await engine.compress(SOURCE, 'high', OUTPUT, task)).isSmaller,
  );
  await tryTo('read', () => engine.readPdfPages(INPUT, pageIndexes, LATIN, task));
  await writing('make searchable', async () => {
    const { outcome } = await engine.makeSearchable(SOURCE, LATIN, OUTPUT, task);
    return outcome === 'written';
  });
  await tryTo('convert', async () => {
    await engine.convert({ ...SOURCE, type: 'pdf', fitsWidth: false }, OUTPUT, task);
    requireSoundDocx(await ports.files.read(OUTPUT));
  });
}

async function workOnPicture(bench: Bench) {
  const { engine, tryTo } = bench;
  await tryTo('add to a scan', () => engine.takePhotoIn(INPUT, OUTPUT));
  await tryTo('place on a page', () => engine.takePictureIn(INPUT, OUTPUT));
  await tryTo('read', () => engine.ocr(INPUT, LATIN, task));
  await tryTo('make a PDF', async () => {
    await engine.imagesToPdf([SOURCE], 'a4', OUTPUT, task);
    await checkWrittenPdf(bench);
  });
}

/** All that the app can do with the file at `INPUT`, as whatever its import takes it for. */
export async function putToEveryUse(bench: Bench) {
  const { engine, outcome, tryTo } = bench;
  const facts = await tryTo('import', () => engine.inspect(INPUT));
  if (!facts) return;
  const { type, pageCount, warning } = facts;
  if (warning) outcome.refusals.import = warning;
  await tryTo('thumbnail', () => engine.makeThumbnail(INPUT, type, OUTPUT));
  if (isOfficeType(type)) await workOnOffice(bench, type);
  else if (type === 'txt') await tryTo('view', () => engine.readTextPart(INPUT, 0));
  else if (type !== 'pdf') await workOnPicture(bench);
  else if (pageCount) await workOnPdf(bench, pageCount);
}
