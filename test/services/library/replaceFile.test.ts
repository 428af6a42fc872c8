import { expect, test } from 'vitest';

import { DAMAGED, fakePdf } from '../../support/fakeEngine';
import { addPdf, replacePdf } from '../../support/library';
import { startTestPhone } from '../../support/testPhone';

async function startWithLease() {
  const app = await startTestPhone();
  const lease = await addPdf(app, 'Lease', 'long '.repeat(5000));
  await app.services.whenIdle();
  return { ...app, app, lease, storedVersions: () => app.phone.files.pathsIn('data/documents') };
}

test('a short file saved over a long one reads back as exactly its own bytes', async () => {
  const { app, phone, lease } = await startWithLease();

  await replacePdf(app, lease.id, 'a', 'b');

  const saved = (await (await phone.restart()).library.getDocument(lease.id))!;
  expect(phone.files.text(saved.path)).toBe(fakePdf('a', 'b'));
  expect(saved).toMatchObject({ pageCount: 2, sizeBytes: fakePdf('a', 'b').length });
  expect(saved.modifiedAt).toBeGreaterThan(lease.modifiedAt);
});

test('a failed save keeps the file, its draft and its history', async () => {
  const { app, phone, services, lease, storedVersions } = await startWithLease();
  await phone.sql('INSERT INTO drafts VALUES (?, 1, 1)', [lease.id]);
  await phone.sql("INSERT INTO editOps VALUES ('op', ?, 1, '{}', 0)", [lease.id]);
  const before = await services.library.getDocument(lease.id);

  await expect(replacePdf(app, lease.id, DAMAGED)).rejects.toThrow('Could not save');

  expect(await services.library.getDocument(lease.id)).toEqual(before);
  expect(storedVersions()).toEqual([lease.path]);
  expect(await phone.sql('SELECT dirty, seq FROM drafts, editOps')).toEqual([{ dirty: 1, seq: 1 }]);
});

test('the old file stays until a start that comes after the new one has reached the disk', async () => {
  const { app, phone, lease, storedVersions } = await startWithLease();
  const saved = await replacePdf(app, lease.id, 'new');

  phone.kill();
  await (await phone.start()).whenIdle();
  expect(storedVersions()).toEqual([lease.path, saved.path]);

  await phone.restart();
  expect(storedVersions()).toEqual([saved.path]);
});

test.each<[string, (bytes: Uint8Array) => Uint8Array | null]>([
  ['missing', () => null],
  ['empty', () => new Uint8Array()],
  ['cut short', (bytes) => bytes.slice(0, -1)],
  ['of full length but ending in zeros', (bytes) => bytes.slice().fill(0, -1)],
])(
  'when a power cut leaves the last two saves %s, the one before them returns',
  async (_, tear) => {
    const { app, phone, lease, storedVersions } = await startWithLease();
    const whole = await replacePdf(app, lease.id, 'second', 'version');
    const torn = [
      await replacePdf(app, lease.id, 'third'),
      await replacePdf(app, lease.id, 'fourth'),
    ];
    await app.services.whenIdle();
    for (const { path } of torn) {
      const left = tear(await phone.files.read(path));
      await (left ? phone.files.write(path, left) : phone.files.remove(path));
    }

    const services = await phone.restart();
    await services.whenIdle();

    const document = (await services.library.getDocument(lease.id))!;
    expect(document).toEqual({ ...whole, thumbnailPath: expect.any(String) });
    expect(phone.files.text(document.thumbnailPath!)).toContain('second');
    expect(storedVersions()).toEqual([whole.path]);
    expect(services.notices).toEqual([
      '“Lease” was not fully saved when your phone switched off. The version before it is back.',
    ]);
  },
);

test('a long run of saves keeps one old file, and not all of them', async () => {
  const { app, phone, lease, storedVersions } = await startWithLease();

  for (let save = 1; save <= 10; save++) {
    phone.nowMs += 300_000;
    await replacePdf(app, lease.id, `save ${save}`);
  }

  expect(storedVersions().map(phone.files.text)).toEqual([fakePdf('save 9'), fakePdf('save 10')]);
});

test('a document that is erased while it is being saved stays erased', async () => {
  const { app, phone, services, lease } = await startWithLease();
  const resume = phone.engine.stall('inspect');
  const saving = replacePdf(app, lease.id, 'new');

  await services.eraser.eraseDocuments([lease.id]);
  resume();

  await expect(saving).rejects.toMatchObject({ code: 'missing' });
  expect(phone.files.stored.size).toBe(0);
});
