import { spawnSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expect, test } from 'vitest';

import { corpusFiles } from '../../dev/corpus';
import { SHRINKING_KINDS } from '../engine/pdf/compress/kinds';
import { changeBetween, type RenderedPage, renderWithPoppler } from './pageChanges';
import { askReader, runEngine, temporaryFolder } from './runEngine';

// Out of 255, for a whole page and for its worst patch. A lost, inverted or tinted picture is far past these.
const MOST_CHANGE = { mean: 3, worst: 24 };
const LEVELS = ['low', 'medium', 'high'];

const sizeOf = (path: string) => statSync(path).size;
const opens = (path: string) => spawnSync('pdfinfo', [path]).status === 0;

async function writeKinds(): Promise<string[]> {
  const folder = temporaryFolder();
  return Promise.all(
    Object.entries(SHRINKING_KINDS).map(async ([name, make]) => {
      writeFileSync(join(folder, `${name}.pdf`), await make());
      return join(folder, `${name}.pdf`);
    }),
  );
}

function expectSoundAndAlike(original: RenderedPage[], output: string, what: string) {
  expect.soft(spawnSync('qpdf', ['--check', output]).status, what).toBe(0);
  const pages = renderWithPoppler(output);
  expect(pages.length, what).toBe(original.length);
  pages.forEach((page, pageIndex) => {
    const change = changeBetween(original[pageIndex], page);
    expect.soft(change.mean, `${what}, page ${pageIndex + 1}`).toBeLessThan(MOST_CHANGE.mean);
    expect.soft(change.worst, `${what}, page ${pageIndex + 1}`).toBeLessThan(MOST_CHANGE.worst);
  });
}

test('at each level every PDF stays sound, looks the same and does not grow', async () => {
  const paths = [...corpusFiles('pdf').filter(opens), ...(await writeKinds())];
  const runs = LEVELS.map((level) => runEngine('compress', '--level', level, ...paths));
  for (const { lines, stderr } of runs) {
    expect(
      lines.map(({ input, cause }) => cause ?? input),
      stderr,
    ).toEqual(paths);
  }

  for (const [index, input] of paths.entries()) {
    let original: RenderedPage[] | undefined;
    // Poppler takes seconds over a scan, and the levels often give the very same file.
    const judged: Buffer[] = [];
    for (const [at, level] of LEVELS.entries()) {
      const line = runs[at].lines[index];
      const [output] = line.outputs;
      const bytes = readFileSync(output);
      const what = `${basename(output)} at ${level}`;
      if ('unchanged' in line) expect(bytes.equals(readFileSync(input)), what).toBe(true);
      else if (!judged.some((other) => other.equals(bytes))) {
        judged.push(bytes);
        expect.soft(bytes.length, what).toBeLessThan(sizeOf(input));
        expectSoundAndAlike((original ??= renderWithPoppler(input)), output, what);
      }
    }
  }
});

test('all pictures make a sound PDF, at most 2% and 20 kB larger than they are', () => {
  const pictures = [...corpusFiles('images'), ...corpusFiles('photos').slice(0, 2)];
  const [pdf] = runEngine('images-to-pdf', '--size', 'fit', ...pictures).lines[0].outputs;
  askReader('qpdf', '--check', pdf);
  expect(sizeOf(pdf)).toBeLessThan(
    1.02 * pictures.reduce((sum, path) => sum + sizeOf(path), 0) + 20_000,
  );
  expect(/Exif\0|xmpmeta|Photoshop/.test(readFileSync(pdf, 'latin1'))).toBe(false);

  const pages = renderWithPoppler(pdf);
  expect(pages.length).toBe(pictures.length);
  // One photo stored in eight ways, where the corpus has it.
  const turned = pages.filter((_, index) => /exif-\d/.test(pictures[index]));
  for (const page of turned)
    expect(changeBetween(turned[0], page).mean).toBeLessThan(MOST_CHANGE.mean);
});
