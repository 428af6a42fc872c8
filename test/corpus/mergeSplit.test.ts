import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expect, test } from 'vitest';

import { corpusFiles } from '../../dev/corpus';
import { runEngine, temporaryFolder } from './runEngine';

// Enough to show a lost picture, font or field, and quick.
const DPI = '24';
const PPM_HEADER = /^P6\s(\d+) (\d+)\s255\s/;
const TIMEOUT_MS = 600_000;

const run = (program: string, ...args: string[]) =>
  spawnSync(program, args, { maxBuffer: 1 << 28 });

const all = corpusFiles('pdf');
const opening = all.filter((path) => run('pdfinfo', path).status === 0);

function renderPages(path: string, ...range: string[]): Buffer[] {
  const pages: Buffer[] = [];
  for (let rest = run('pdftoppm', '-r', DPI, '-cropbox', ...range, path).stdout; rest.length > 0;) {
    const [header, width, height] = PPM_HEADER.exec(rest.toString('latin1', 0, 40)) ?? [''];
    const end = header.length + Number(width) * Number(height) * 3;
    pages.push(rest.subarray(0, end));
    rest = rest.subarray(end);
  }
  return pages;
}

const originals = new Map<string, Buffer[]>();
function originalPages(path: string) {
  if (!originals.has(path)) originals.set(path, renderPages(path));
  return originals.get(path) ?? [];
}

function expectSound(path: string) {
  const { status, stderr } = run('qpdf', '--check', path);
  expect.soft(status, `${basename(path)}: ${stderr}`).toBe(0);
}

/** Bookmarks with their pages as Poppler sees them, and widgets with their values as qpdf does. */
function featuresOf(path: string, firstPage = 0) {
  const xml = run(
    'pdftohtml',
    '-xml',
    '-stdout',
    '-i',
    '-nodrm',
    '-l',
    '1',
    path,
  ).stdout.toString();
  // qpdf gives up on some files that have no form.
  const hasForm = !/^Form:\s+none/m.test(run('pdfinfo', path).stdout.toString());
  const json = run('qpdf', '--json', '--json-key=acroform', path).stdout.toString();
  const widgets: { value: unknown; fieldtype: string; pageposfrom1: number }[] = hasForm
    ? JSON.parse(json).acroform.fields
    : [];
  return {
    bookmarks: [...xml.matchAll(/<item(?: page="(\d+)")?>([^<]*)/g)].map(
      ([, page, title]) => `${title} on ${Number(page) > 0 && Number(page) + firstPage}`,
    ),
    values: widgets
      .filter(({ fieldtype }) => fieldtype !== '/Sig')
      .map(({ value, pageposfrom1: page }) => `${value} on ${page + firstPage}`),
  };
}

test(
  'all PDFs merge into a sound file that looks the same, with their bookmarks and fields',
  { timeout: TIMEOUT_MS },
  () => {
    const { lines, stderr } = runEngine('merge', ...opening);
    expect(lines[0].error, stderr).toBeUndefined();
    const [merged] = lines[0].outputs;
    expectSound(merged);

    const expected: ReturnType<typeof featuresOf> = { bookmarks: [], values: [] };
    let pageCount = 0;
    for (const path of opening) {
      const { bookmarks, values } = featuresOf(path, pageCount);
      expected.bookmarks.push(...bookmarks);
      expected.values.push(...values);
      const before = originalPages(path);
      // In one run, Poppler carries state from one page to the next, so each input gets its own.
      const after = renderPages(
        merged,
        '-f',
        `${pageCount + 1}`,
        '-l',
        `${pageCount + before.length}`,
      );
      before.forEach((page, index) => {
        expect.soft(page.equals(after[index]), `${basename(path)} p${index + 1}`).toBe(true);
      });
      pageCount += before.length;
    }
    expect(Number(run('qpdf', '--show-npages', merged).stdout)).toBe(pageCount);
    const { bookmarks, values } = featuresOf(merged);
    expect(bookmarks).toEqual(expected.bookmarks);
    // Widgets that no form listed join the merged one, but qpdf cannot read them in their source.
    const pageOf = (value: string) => value.slice(value.lastIndexOf(' '));
    const formPages = new Set(expected.values.map(pageOf));
    expect(values.filter((value) => formPages.has(pageOf(value)))).toEqual(expected.values);
  },
);

test(
  "every page splits off sound, looks the same, and is at most 1.25 times qpdf's size",
  { timeout: TIMEOUT_MS },
  () => {
    const { lines } = runEngine('split', '--ranges', 'every', ...all);
    expect(lines.filter(({ error }) => !error).map(({ input }) => input)).toEqual(opening);

    for (const { input, outputs, error, cause } of lines) {
      if (error) {
        expect([error, cause]).toEqual([
          'Cannot open this file',
          expect.stringContaining(basename(input, '.pdf')),
        ]);
        continue;
      }
      const folder = temporaryFolder();
      run('qpdf', '--decrypt', '--split-pages', input, join(folder, '%d.pdf'));
      const peerSizes = readdirSync(folder)
        .sort()
        .map((name) => statSync(join(folder, name)).size);
      expect(outputs).toHaveLength(originalPages(input).length);
      outputs.forEach((part, index) => {
        expectSound(part);
        expect.soft(renderPages(part)[0].equals(originalPages(input)[index]), part).toBe(true);
        expect.soft(statSync(part).size / peerSizes[index], part).toBeLessThanOrEqual(1.25);
      });
    }
  },
);

test('ranges are read as people type them, and one past the end is refused', () => {
  const [typed] = runEngine('split', '--ranges', ' 1 – 1; ', opening[0]).lines;
  expect(typed.outputs.map((part) => renderPages(part).length)).toEqual([1]);

  const { status, lines } = runEngine('split', '--ranges', '1-9999', opening[0]);
  expect(status).toBe(1);
  expect(lines[0]).toMatchObject({
    error: 'Check the pages',
    cause: expect.stringContaining('past the end'),
  });
});
