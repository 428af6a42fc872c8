import { randomBytes } from 'node:crypto';

import JSZip from 'jszip';
import { expect, onTestFinished, test, vi } from 'vitest';

import { FILE_KINDS } from '@/domain/document';
import { freePartName, withNewPart, withoutOrphans } from '@/engine/office/package/contentTypes';
import { newPackage } from '@/engine/office/package/newPackage';
import { openPackage } from '@/engine/office/package/openPackage';
import type { Parts } from '@/engine/office/package/parts';
import { decodePart, encodePart } from '@/engine/office/package/partText';
import {
  findRelated,
  withoutRelationships,
  withRelationship,
} from '@/engine/office/package/relationships';
import { textOf } from '@/engine/office/xml/tree';
import { createTask } from '@/utils/task';

import { createMemoryFiles } from '../../support/memoryFiles';
import { declaring, lockedOfficeFile, zipOf } from '../../support/officeFiles';
import { changedParts, packageFaults, partsIn } from '../../support/officePackages';

const MAIN = 'word/document.xml';
const task = createTask();
const files = createMemoryFiles();

async function bytesOf(parts: Parts) {
  await parts.write(files, 'data/out', task);
  return files.read('data/out');
}

async function open(bytes: Uint8Array) {
  await files.write('data/in', bytes);
  return openPackage(files, 'data/in', 'docx', task);
}

const SAMPLE = await bytesOf(
  await newPackage(
    [
      {
        name: MAIN,
        contentType: `${FILE_KINDS.docx.mimeType}.main+xml`,
        content: '<document>Rent is 950</document>',
        related: [
          ['chart', 'word/charts/chart1.xml'],
          ['image', 'word/media/logo.png'],
        ],
      },
      {
        name: 'word/charts/chart1.xml',
        contentType: 'application/chart+xml',
        content: '<chart/>',
        related: [
          ['package', 'word/embeddings/data.xlsx'],
          ['image', 'word/media/logo.png'],
        ],
      },
      { name: 'word/embeddings/data.xlsx', contentType: 'a/b', content: new Uint8Array(9) },
      { name: 'word/media/logo.png', contentType: 'image/png', content: new Uint8Array(9) },
    ],
    task,
  ),
);

test('a change to one part leaves every other as it was, and the old version whole', async () => {
  const { parts, mainPart } = await open(SAMPLE);
  const changed = parts.with({ [mainPart]: '<document>Rent is 900</document>' });
  expect(changedParts(SAMPLE, await bytesOf(changed))).toEqual([MAIN]);
  expect(changedParts(SAMPLE, await bytesOf(parts))).toEqual([]);
  expect(packageFaults(SAMPLE)).toEqual([]);
});

test('a new part gets a free name, a content type and a relationship', async () => {
  const { parts } = await open(SAMPLE);
  const name = freePartName(parts, 'word/charts/chart1.xml');
  const part = { name, content: '<chart/>', contentType: 'application/chart+xml' };
  const grown = await withNewPart(parts, part, task);
  const related = await withRelationship(grown, MAIN, { kind: 'chart', target: name }, task);
  expect([name, related.id]).toEqual(['word/charts/chart2.xml', 'rId3']);
  expect(packageFaults(await bytesOf(related.parts))).toEqual([]);
});

test('a part that nothing points at goes with its own parts, and a shared one stays', async () => {
  const { parts } = await open(SAMPLE);
  const cutOff = await withoutRelationships(parts, MAIN, ['rId1'], task);
  const saved = await bytesOf(await withoutOrphans(parts, cutOff, task));
  expect(Object.keys(partsIn(saved)).filter((name) => /chart|data|logo/.test(name))).toEqual([
    'word/media/logo.png',
  ]);
  expect(packageFaults(saved)).toEqual([]);
});

test('a part is found in any case, with backslashes, and read in UTF-16', async () => {
  const { [MAIN]: _, ...others } = partsIn(SAMPLE);
  const xml = '\ufeff<?xml version="1.0" encoding="UTF-16"?><document>Zoë</document>';
  const odd = zipOf({ ...others, 'Word\\Document.xml': Buffer.from(xml, 'utf16le') });
  const { parts, mainPart } = await open(odd);
  expect(textOf(await parts.readXml(mainPart, task))).toBe('Zoë');
  expect(await findRelated(parts, mainPart, 'image', task)).toBe('word/media/logo.png');
});

test('a long part is written and read in steps, and no letter is cut between two', async () => {
  // Three units and seven bytes, so that the steps end at every place in them.
  const xml = `<document>${'租𝄞'.repeat(100_000)}</document>`;
  const checkpoint = vi.fn(task.checkpoint);
  const bytes = await encodePart(xml, { ...task, checkpoint });
  expect(checkpoint.mock.calls.length).toBeGreaterThan(3);
  expect(Buffer.from(bytes).toString().endsWith(xml)).toBe(true);

  for (const written of [bytes, Buffer.from(`\ufeff${xml}`, 'utf16le')]) {
    checkpoint.mockClear();
    expect((await decodePart(written, { ...task, checkpoint })) === xml).toBe(true);
    expect(checkpoint.mock.calls.length).toBeGreaterThan(3);
  }
});

const PHOTO_BYTES = 300_000;
const PHOTOS = Object.fromEntries(
  [1, 2, 3].map((number) => [
    `word/media/photo${number}.png`,
    new Uint8Array(randomBytes(PHOTO_BYTES)),
  ]),
);
const withPhotos = (level?: 0) => zipOf({ ...PHOTOS, ...partsIn(SAMPLE) }, level);

test.each([0, undefined] as const)(
  'a large part is loaded alone and when needed, at level %s',
  async (level) => {
    const load = vi.spyOn(JSZip, 'loadAsync');
    onTestFinished(() => load.mockRestore());
    const photosPerLoad = () =>
      load.mock.calls
        .map(([bytes]) => Math.round((bytes as Uint8Array).length / PHOTO_BYTES))
        .filter(Boolean);

    const { parts } = await open(withPhotos(level));
    expect(textOf(await parts.readXml(MAIN, task))).toBe('Rent is 950');
    expect(photosPerLoad()).toEqual([]);

    const name = 'word/media/photo2.png';
    expect(Buffer.compare(await parts.readBytes(name, task), PHOTOS[name])).toBe(0);
    expect(photosPerLoad()).toEqual([1]);

    await files.remove('data/in');
    expect(changedParts(withPhotos(level), await bytesOf(parts))).toEqual([]);
    expect(photosPerLoad()).toEqual([1, 1, 1]);
  },
);

test('a file that counts too few parts is saved with them all', async () => {
  const miscounted = Buffer.from(SAMPLE);
  miscounted.writeUInt16LE(3, miscounted.length - 12);
  const { parts } = await open(new Uint8Array(miscounted));
  expect(changedParts(SAMPLE, await bytesOf(parts))).toEqual([]);
});

const withFlippedDigit = () => {
  const stored = Buffer.from(zipOf(partsIn(SAMPLE), 0));
  stored.write('1', stored.indexOf('950'));
  return new Uint8Array(stored);
};
const garbling = (zip: Uint8Array, text: string) => {
  const stored = Buffer.from(zip);
  stored.write('x', stored.indexOf(text));
  return new Uint8Array(stored);
};
const bomb = () => zipOf({ ...partsIn(SAMPLE), [MAIN]: new Uint8Array(20e6) });

test.each([
  ['cut short', () => SAMPLE.subarray(0, SAMPLE.length - 200), /cut short/],
  ['with a changed byte', withFlippedDigit, /damaged/],
  ['with a garbled name', () => garbling(SAMPLE, 'logo.png'), /damaged/],
  ['with a large part of a garbled name', () => garbling(withPhotos(), 'photo2'), /damaged/],
  ['with a password', lockedOfficeFile, /password/],
  ['that unpacks to too much', () => declaring(SAMPLE, MAIN, 600e6), /500 MB/],
  ['that lies about its size', () => declaring(bomb(), MAIN, 100), /damaged/],
])('a file %s cannot be opened, and says why', async (_, make, reason) => {
  await expect(open(make()).then(({ parts }) => parts.readXml(MAIN, task))).rejects.toMatchObject({
    code: 'cannotOpen',
    reason: expect.stringMatching(reason),
  });
});

test('a file of 201 MB is refused unread', async () => {
  const read = () => Promise.reject(new Error('It was read'));
  const large = { ...files, sizeOf: async () => 201e6, read, readRange: read };
  await expect(openPackage(large, 'data/in', 'docx', task)).rejects.toMatchObject({
    reason: expect.stringContaining('200 MB'),
  });
});
