import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import type { PageSize } from '@/domain/geometry';
import { isBoxed } from '@/domain/markGeometry';
import type { Mark } from '@/domain/marks';

import { corpusFiles } from '../../dev/corpus';
import {
  awkwardPdf,
  offsetPt,
  openMarking,
  PX_PER_PT,
  type Raster,
  SCRIPTS,
  signedPdf,
} from '../support/markedPdfs';
import { askReader, runEngine } from './runEngine';

const LEASE = 'dev/samples/files/pdf/lease.pdf';

const opensWithoutPassword = (file: string) => spawnSync('pdfinfo', [file]).status === 0;
const wordsIn = (file: string, ...options: string[]) =>
  String(askReader('pdftotext', '-q', ...options, file, '-'));

function renderInPoppler(file: string, mark: Mark, { widthPt, heightPt }: PageSize): Raster {
  const [width, height] = [widthPt, heightPt].map((pt) => Math.floor(pt * PX_PER_PT));
  const page = mark.pageIndex + 1;
  const options =
    `-q -f ${page} -l ${page} -cropbox -r ${72 * PX_PER_PT} -W ${width} -H ${height}`.split(' ');
  // These must show in a reader that omits annotations.
  if (isBoxed(mark)) options.push('-hide-annotations');
  const data = askReader('pdftoppm', ...options, file).subarray(-width * height * 3);
  return { width, data, channels: 3 };
}

/** Marks the first page, and the first few that differ from it in size or direction. */
async function expectMarksInPlace(bytes: Uint8Array, isEveryPage = false) {
  const { engine, files, store, write, fiveKinds } = await openMarking();
  const source = await store(bytes);
  const pdf = await engine.openPdf(source);
  await pdf.close();
  const sizes = pdf.pages.map(({ widthPt }) => Math.round(widthPt / 10));
  const indices = [...sizes.keys()]
    .filter((index) => isEveryPage || sizes.indexOf(sizes[index]) === index)
    .slice(0, 4);
  const plans = await Promise.all(indices.map((index) => fiveKinds(index, pdf.pages[index])));
  const marked = await write(
    source,
    plans.flatMap(({ marks }) => marks),
  );
  const [input, output] = [source, marked].map((path) => fileURLToPath(files.uriOf(path)));

  const verdictOn = (file: string) => spawnSync('qpdf', ['--check', file]).status;
  const verdict = verdictOn(output);
  if (verdict !== 0) expect(verdict, 'qpdf --check, beside the input’s').toBe(verdictOn(input));
  for (const { marks, inked, area, marginPt } of plans) {
    for (const alike of [marks.filter(isBoxed), marks.filter((mark) => !isBoxed(mark))]) {
      const [before, after] = [input, output].map((file) => renderInPoppler(file, alike[0], area));
      for (const mark of alike) {
        const offset = offsetPt(before, after, inked[marks.indexOf(mark)], marginPt);
        expect.soft(offset, `${mark.kind} on page ${mark.pageIndex + 1}`).toBeLessThan(1);
      }
    }
  }
}

test.each(
  corpusFiles('pdf')
    .filter(opensWithoutPassword)
    .map((file) => [basename(file), file]),
)('all five kinds of mark land within a point in Poppler on %s', (_, file) =>
  expectMarksInPlace(readFileSync(file)),
);

test('and so they do on cropped pages at every rotation', async () => {
  const pdf = await awkwardPdf([0, 90, 180, 270], '2 0 0 2 0 0 cm q');
  await expectMarksInPlace(await pdf.save(), true);
});

test.each([true, false])(
  'and behind a signature (object streams: %s)',
  async (useObjectStreams) => {
    await expectMarksInPlace(await (await signedPdf()).save({ useObjectStreams }));
  },
);

test('Poppler reads every script back as it was typed', async () => {
  const { files, store, write, typed } = await openMarking();
  const lines = await Promise.all(SCRIPTS.map((text) => typed(text)));
  const source = await store(await (await awkwardPdf(SCRIPTS.map(() => 0))).save());

  const marked = await write(
    source,
    lines.map(({ mark }, pageIndex) => ({ ...mark, pageIndex })),
  );

  const withoutDirections = wordsIn(fileURLToPath(files.uriOf(marked))).replace(
    /[\u202a-\u202c]/g,
    '',
  );
  expect(withoutDirections.trim().split(/\s*\f/)).toEqual(SCRIPTS);
});

test('the runner highlights each match on the first page, and changes no word', () => {
  const matches = wordsIn(LEASE, '-l', '1').match(/lease/gi)!.length;

  const { lines, status } = runEngine('highlight', '--find', 'LEASE', LEASE, 'package.json');

  expect(status).toBe(1);
  expect(lines).toMatchObject([{ matches }, { error: 'Cannot open this file' }]);
  const [output] = lines[0].outputs;
  expect(String(askReader('qpdf', '--json', output)).match(/"\/Highlight"/g)).toHaveLength(matches);
  expect(wordsIn(output)).toBe(wordsIn(LEASE));
});
