import { expect, test } from 'vitest';

import { idsOf } from '@/domain/listing';
import { daysLeft } from '@/domain/retention';
import type { Services } from '@/services/openServices';

import { expectRowsAndFilesToMatch } from '../../support/disk';
import { addPdf, namesIn } from '../../support/library';
import { startTestPhone } from '../../support/testPhone';

const DAY_MS = 86_400_000;

const recycled = async ({ recycler }: Services) =>
  (await recycler.list(40)).items.map(({ name }) => name);

/** Tax/Letter and Tax/2025/Return. */
async function startWithTax() {
  const app = await startTestPhone();
  const tax = await app.services.library.createFolder('Tax', null);
  const year = await app.services.library.createFolder('2025', tax.id);
  const letter = await addPdf(app, 'Letter', '', tax.id);
  const taxReturn = await addPdf(app, 'Return', '', year.id);
  await app.services.whenIdle();
  return { ...app, ...app.services, tax, year, letter, taxReturn };
}

test('a folder goes as one entry and returns with its contents, without what was deleted before', async () => {
  const { services, library, recycler, tax, year, letter, taxReturn } = await startWithTax();
  await recycler.delete([letter.id]);
  await recycler.delete([taxReturn.id, year.id, tax.id]);
  expect(await recycler.list(40)).toMatchObject({
    items: [{ name: 'Tax', itemCount: 1 }, { name: 'Letter' }],
    documentCount: 2,
    folderCount: 2,
  });
  expect(await library.browse({ folderId: year.id, search: 'e' })).toMatchObject({
    items: [],
    trail: [],
  });
  await library.createFolder('TAX', null);

  expect(await recycler.restore([tax.id])).toMatchObject([{ name: 'Tax (2)', parentId: null }]);

  expect(await namesIn(services, year.id)).toEqual(['Return']);
  expect(await recycled(services)).toEqual(['Letter']);
});

test('one Undo puts back a file, its folder and that folder’s parent, each where it was', async () => {
  const { services, library, recycler, tax, year, taxReturn } = await startWithTax();
  const ids = idsOf([taxReturn, year, tax]);
  for (const id of ids) await recycler.delete([id]);

  await recycler.restore(ids);

  expect(await library.breadcrumb(year.id)).toEqual([tax, year]);
  expect(await namesIn(services, year.id)).toEqual(['Return']);
  expect(await recycler.restore(ids)).toEqual([]);
});

test.each(['deleted', 'erased'])('an item whose folder was %s returns to the top', async (fate) => {
  const { services, recycler, tax, taxReturn } = await startWithTax();
  await recycler.delete([taxReturn.id]);
  await recycler.delete([tax.id]);
  if (fate === 'erased') await recycler.deleteForever([tax.id]);

  await recycler.restore([taxReturn.id]);

  expect(await namesIn(services)).toEqual(['Return']);
});

test('nothing is erased that is not in the recycler, even if it left a moment ago', async () => {
  const { services, recycler, tax, letter } = await startWithTax();
  await recycler.deleteForever([tax.id, letter.id]);
  await recycler.delete([letter.id]);

  await Promise.all([recycler.empty(), recycler.restore([letter.id])]);

  expect(await namesIn(services, tax.id)).toEqual(['Letter']);
});

test('a start erases what is older than the retention, and keeps the rest', async () => {
  const { phone, recycler, year, letter } = await startWithTax();
  await recycler.setRetention(7);
  await recycler.delete([year.id]);
  phone.nowMs += DAY_MS / 4;
  await recycler.delete([letter.id]);
  phone.nowMs += 6.75 * DAY_MS;

  const services = await phone.restart();

  expect(await recycled(services)).toEqual(['Letter']);
  expect(phone.files.pathsIn('data/documents')).toEqual([letter.path]);
});

test('a purge that fails does not stop the start, and the next start does it', async () => {
  const { phone, recycler, tax } = await startWithTax();
  await recycler.delete([tax.id]);
  phone.nowMs += 31 * DAY_MS;
  const { interceptor } = phone;
  phone.interceptor = ({ args }, proceed) =>
    `${args[0]}`.startsWith('DELETE FROM folders')
      ? Promise.reject(new Error('ENOSPC'))
      : proceed();

  expect(await recycled(await phone.restart())).toEqual(['Tax']);
  await expectRowsAndFilesToMatch(phone);
  phone.interceptor = interceptor;
  expect(await recycled(await phone.restart())).toEqual([]);
});

test('a shorter retention erases at once exactly what it said it would', async () => {
  const { phone, services, settings, recycler, year, letter } = await startWithTax();
  await recycler.delete([year.id]);
  phone.nowMs += 8 * DAY_MS;
  await recycler.delete([letter.id]);

  expect(await recycler.listOlderThan(7, 5)).toMatchObject({
    items: [{ name: '2025' }],
    documentCount: 1,
    folderCount: 1,
  });
  await recycler.setRetention(7);

  expect(await recycled(services)).toEqual(['Letter']);
  expect(await settings.read()).toMatchObject({ retentionDays: 7 });
});

test('days left count a day that has begun, and stay within the retention', () => {
  const left = [-3, 0, 0.9, 1, 6.9, 7, 9].map((days) => daysLeft(0, 7, days * DAY_MS));
  expect(left).toEqual([7, 7, 7, 6, 1, 0, 0]);
});

test('storage is counted by kind, with the recycler apart', async () => {
  const { phone, library, recycler, letter, taxReturn } = await startWithTax();
  await recycler.delete([letter.id]);

  const { parts, usedBytes } = await library.storageUse();

  expect(parts).toContainEqual({ kind: 'pdf', fileCount: 1, sizeBytes: taxReturn.sizeBytes });
  expect(parts).toContainEqual({ kind: 'recycler', fileCount: 1, sizeBytes: letter.sizeBytes });
  expect(usedBytes).toBe(
    [...phone.files.stored.values()].reduce((sum, { length }) => sum + length, 0),
  );
});
