import { spawnSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expect, test } from 'vitest';

import { corpusFiles } from '../../dev/corpus';
import { SHRINKING_KINDS } from '../engine/pdf/compress/kinds';
import { changeBetween, renderWithPoppler } from './pageChanges';
import { askReader, runEngine, temporaryFolder } from './runEngine';

// Out of 255, for a whole page and for its worst patch. A lost, inverted or tinted picture is far past these.
const MOST_CHANGE = { mean: 3, worst: 24 };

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

test('at each level every PDF stays sound, looks the same and does not grow', async () => {
  const paths = [...corpusFiles('pdf').filter(opens), ...(await writeKinds())];
  const originals = paths.map((path) => renderWithPoppler(path));

  for (const level of ['low', 'medium', 'high']) {
    const { lines, stderr } = runEngine('compress', '--level', level, ...paths);
    expect(
      lines.map(({ input, cause }) => cause ?? input),
      stderr,
    ).toEqual(paths);
    lines.forEach((line, index) => {
      const [output] = line.outputs;
      const what = `${basename(output)} at ${level}`;
      if ('unchanged' in line)
        return expect(readFileSync(output).equals(readFileSync(line.input)), what).toBe(true);
      expect.soft(sizeOf(output), what).toBeLessThan(sizeOf(line.input));
      expect.soft(spawnSync('qpdf', ['--check', output]).status, what).toBe(0);
      const pages = renderWithPoppler(output);
      expect(pages.length, what).toBe(originals[index].length);
      pages.forEach((page, pageIndex) => {
        const change = changeBetween(originals[index][pageIndex], page);
        expect.soft(change.mean, `${what}, page ${pageIndex + 1}`).toBeLessThan(MOST_CHANGE.mean);
        expect.soft(change.worst, `${what}, page ${pageIndex + 1}`).toBeLessThan(MOST_CHANGE.worst);
      });
    });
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
