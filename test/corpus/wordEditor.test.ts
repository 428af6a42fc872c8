import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expect, test } from 'vitest';

import type { WordEdit } from '@/domain/word';

import { corpusFiles, isThorough } from '../../dev/corpus';
import { convertInLibreOffice } from '../../dev/libreOffice';
import { changedParts } from '../support/officePackages';
import { openWord } from '../support/wordEditing';
import { wordFaults } from '../support/wordFaults';
import { runEngine, temporaryFolder } from './runEngine';
import { readWriterParagraphs, type WriterParagraph } from './writerParagraphs';

const SAMPLE = 'dev/samples/files/docx/agreement.docx';
// LibreOffice takes about a second for each, twice. The smallest are taken first.
const FILE_COUNT = isThorough ? Infinity : 8;

interface Trial {
  edits(paragraph: number): WordEdit[];
  /** What LibreOffice should show in place of that paragraph. */
  shown(text: string): Partial<WriterParagraph>[];
}

const typing = (paragraph: number, start: number, end: number, text: string): WordEdit => ({
  kind: 'type',
  paragraph,
  start,
  end,
  text,
});

const TRIALS: Trial[] = [
  {
    edits: (at) => [typing(at, 2, 5, 'é<&')],
    shown: (text) => [{ text: `${text.slice(0, 2)}é<&${text.slice(5)}` }],
  },
  {
    edits: (at) => [typing(at, 4, 4, '\nPasted\n')],
    shown: (text) => [{ text: text.slice(0, 4) }, { text: 'Pasted' }, { text: text.slice(4) }],
  },
  {
    edits: (paragraph) => [
      { kind: 'add', paragraph, side: 'above' },
      typing(paragraph, 0, 0, 'Joined'),
      { kind: 'join', paragraph: paragraph + 1 },
    ],
    shown: (text) => [{ text: `Joined${text}` }],
  },
  {
    edits: (paragraph) => [
      { kind: 'add', paragraph, side: 'below' },
      typing(paragraph + 1, 0, 0, 'Instead'),
      { kind: 'delete', paragraph },
    ],
    shown: () => [{ text: 'Instead' }],
  },
  {
    edits: (paragraph) => [
      { kind: 'emphasis', paragraph, start: 0, end: 3, bold: true },
      { kind: 'emphasis', paragraph, start: 2, end: 6, italic: true, underline: true },
    ],
    shown: (text) => [
      { text, bold: text.slice(0, 3), italic: text.slice(2, 6), underline: text.slice(2, 6) },
    ],
  },
  {
    edits: (paragraph) => [{ kind: 'heading', paragraph, level: 2 }],
    shown: (text) => [{ text, kind: expect.stringMatching(/^Heading_20_2/) }],
  },
  {
    edits: (paragraph) => [
      { kind: 'list', paragraph, list: 'bullets' },
      { kind: 'level', paragraph, level: 1 },
    ],
    shown: (text) => [{ text, kind: expect.stringMatching(/in 2 lists$/) }],
  },
];

/** Gives each trial a paragraph of its own, in as many copies of the file as that takes. */
async function makeCopies(path: string, before: WriterParagraph[], folder: string) {
  const bytes = new Uint8Array(readFileSync(path));
  const original = await openWord(bytes);
  const [texts, shown] = [original.texts(), original.shown()];
  const isOnce = (all: string[], text: string) => all.filter((one) => one === text).length === 1;
  const seen = before.map(({ text }) => text);
  const targets = [...texts.keys()].filter((at) => {
    const isPlain = shown[at].spans.every(
      ({ kind, text, look }) =>
        kind === 'text' && text && !(look.bold || look.italic || look.underline),
    );
    const isBare = shown[at].objects.length + shown[at].notes.length === 0 && !shown[at].isLocked;
    return (
      texts[at].length > 8 &&
      isPlain &&
      isBare &&
      isOnce(texts, texts[at]) &&
      isOnce(seen, texts[at])
    );
  });

  const copies = [];
  for (let done = 0; done < TRIALS.length && targets.length > 0; done += targets.length) {
    const word = await openWord(bytes);
    const expected: Partial<WriterParagraph>[] = [...before];
    const trials = TRIALS.slice(done, done + targets.length);
    // From the end, so that earlier paragraphs keep their numbers.
    for (const [index, trial] of [...trials.entries()].reverse()) {
      const at = targets[Math.floor((index * targets.length) / trials.length)];
      for (const edit of trial.edits(at)) await word.edit(edit);
      const place = expected.indexOf(before[seen.indexOf(texts[at])]);
      expected.splice(place, 1, ...trial.shown(texts[at]));
    }
    const saved = await word.save();
    const oldFaults = wordFaults(bytes);
    expect
      .soft(
        wordFaults(saved).filter((fault) => !oldFaults.includes(fault)),
        path,
      )
      .toEqual([]);
    const others = changedParts(bytes, saved).filter(
      (name) => !/document|styles|numbering|Types/.test(name),
    );
    expect.soft(others, path).toEqual([]);
    const copy = join(folder, `${done}-${basename(path)}`);
    writeFileSync(copy, saved);
    copies.push({ copy, expected });
  }
  return copies;
}

test('after each kind of edit, LibreOffice shows that change and no other', async () => {
  const folder = temporaryFolder();
  const paths = corpusFiles('docx')
    .sort((one, other) => statSync(one).size - statSync(other).size)
    .slice(0, FILE_COUNT);
  const originals = await convertInLibreOffice(paths, 'fodt', folder);
  const copies = [];
  const untried = [];
  for (const [index, path] of paths.entries()) {
    const made = await makeCopies(path, readWriterParagraphs(originals[index]), folder);
    copies.push(...made);
    if (made.length === 0) untried.push(basename(path));
  }
  if (untried.length > 0) console.log(`No plain paragraph to edit in: ${untried.join(', ')}`);
  expect(untried.length).toBeLessThanOrEqual(paths.length / 4);

  const results = await convertInLibreOffice(
    copies.map(({ copy }) => copy),
    'fodt',
    folder,
  );
  for (const [index, { copy, expected }] of copies.entries()) {
    expect.soft(readWriterParagraphs(results[index]), basename(copy)).toMatchObject(expected);
  }
});

test('the runner replaces the first match and appends a paragraph, and changes nothing else', async () => {
  const before = (await openWord(readFileSync(SAMPLE))).texts();
  const { lines } = runEngine(
    'edit',
    '--replace',
    'the ',
    '--with',
    'THIS ',
    '--append',
    '007',
    SAMPLE,
  );
  const after = (await openWord(readFileSync(lines[0].outputs[0]))).texts();
  expect(after.join('\n')).toBe(`${before.join('\n').replace('the ', 'THIS ')}\n007`);
});
