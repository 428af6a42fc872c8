import { copyFileSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import type { SlideEdit } from '@/domain/slides';
import { createTask } from '@/utils/task';

import { popplerTextOf, wordsOf } from '../../dev/bench/popplerWords';
import { corpusFiles, isThorough } from '../../dev/corpus';
import { convertInLibreOffice } from '../../dev/libreOffice';
import { packageFaults } from '../support/officePackages';
import { openRealEngine } from '../support/realEngine';

const TYPED = 'quagga';
// LibreOffice takes seconds over each deck of photographs.
const MOST_BYTES = isThorough ? Infinity : 100_000;

/** Each page's words in any order, without numbers: those of the slides change. */
const pagesOf = (pdfPath: string) =>
  popplerTextOf(pdfPath)!
    .split('\f')
    .slice(0, -1)
    .map((page) => wordsOf(page.replace(/\d/g, ' ')).sort());

test('after each kind of edit, LibreOffice shows that change to a deck and no other', async () => {
  const { engine, files, root, store } = await openRealEngine();
  const task = createTask();
  const paths: string[] = [];
  const trials: { original: number; edited: number; change(pages: string[][]): string[][] }[] = [];

  for (const deck of corpusFiles('pptx').filter((path) => statSync(path).size < MOST_BYTES)) {
    const bytes = readFileSync(deck);
    const file = await engine.openOffice('pptx', await store(bytes), task);
    const original = paths.push(deck) - 1;
    const [first, second] = await Promise.all(
      file
        .slideIds()
        .slice(0, 2)
        .map((_, slide) => file.show(slide, task)),
    );
    const box = first.boxes.find(({ text }) => /\p{L}/u.test(text))?.number;

    async function tryEdit(edit: SlideEdit, change: (pages: string[][]) => string[][]) {
      const step = (await file.prepare(edit, task))!;
      await step.apply(task);
      await file.write('data/edited', task);
      await step.revert(task);
      expect(packageFaults(bytes), deck).toEqual(
        expect.arrayContaining(packageFaults(await files.read('data/edited'))),
      );
      const edited = paths.push(join(root, `${paths.length}.pptx`)) - 1;
      copyFileSync(join(root, 'data/edited'), paths[edited]);
      trials.push({ original, edited, change: first.isHidden ? (pages) => pages : change });
    }

    await tryEdit({ kind: 'duplicate', slide: 0 }, (pages) => [pages[0], ...pages]);
    if (box !== undefined) {
      const changes = [{ start: 0, end: 0, text: `${TYPED} ` }];
      await tryEdit({ kind: 'text', slide: 0, box, changes }, ([page, ...rest]) => [
        [...page, TYPED].sort(),
        ...rest,
      ]);
    }
    if (!second || second.isHidden) continue;
    await tryEdit({ kind: 'move', slide: 0, to: 1 }, ([one, two, ...rest]) => [two, one, ...rest]);
    await tryEdit({ kind: 'delete', slide: 0 }, (pages) => pages.slice(1));
  }

  const shown = (await convertInLibreOffice(paths, 'pdf', join(root, 'shown'))).map(pagesOf);
  expect(trials.length).toBeGreaterThanOrEqual(4);
  for (const { original, edited, change } of trials) {
    expect.soft(shown[edited], paths[original]).toEqual(change(shown[original]));
  }
});
