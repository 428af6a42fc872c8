import { expect, test } from 'vitest';

import { createTask } from '@/utils/task';

import { DAMAGED, fakePdf } from '../../support/fakeEngine';
import { namesIn } from '../../support/library';
import { bytesOf, cameraJpeg } from '../../support/pictures';
import { openRealEngine } from '../../support/realEngine';
import { createPhoneWith, startTestPhone } from '../../support/testPhone';

test('of 200 files with 3 bad ones, 197 open and the 3 are named', async () => {
  const { phone, services } = await startTestPhone();
  const files = Array.from({ length: 200 }, (_, index) =>
    phone.files.incoming(`Bill ${index}.pdf`, fakePdf(`bill ${index}`)),
  );
  files[0] = phone.files.incoming('Song.mp3', 'ID3');
  files[77] = { uri: 'memory:outside/gone', name: 'In the cloud.pdf' };
  files[199] = phone.files.incoming('Torn.pdf', fakePdf(DAMAGED));
  const progress: number[] = [];
  const task = createTask({ onProgress: (done) => progress.push(done) });

  const { added, rejected } = await services.imports.importFiles(files, null, { task });

  expect(rejected.map(({ name, error }) => [name, error.message])).toEqual([
    ['Song.mp3', 'Unsupported file type'],
    ['In the cloud.pdf', 'Cannot open this file'],
  ]);
  expect(added.filter(({ warning }) => warning).map(({ name }) => name)).toEqual(['Torn']);
  const whole = added.filter(
    ({ name, path }) => phone.files.text(path) === fakePdf(name.toLowerCase()),
  );
  expect(whole).toHaveLength(197);
  expect(progress).toEqual([...files.keys()]);
  expect(phone.files.pathsIn('data/documents')).toHaveLength(198);
  expect(phone.files.pathsIn('data/scratch')).toEqual([]);
});

test('the lists are not read again for each file, and every thumbnail follows', async () => {
  const { phone, services } = await startTestPhone();
  const files = [...'abcdefgh'].map((name) => phone.files.incoming(name, fakePdf(name)));
  let announcements = 0;
  services.changes.subscribe('library', () => announcements++);

  await services.imports.importFiles(files, null);
  expect(announcements).toBe(1);

  await services.whenIdle();
  expect(phone.files.pathsIn('data/thumbnails')).toHaveLength(files.length);
});

test('names are mended, and a duplicate is numbered', async () => {
  const { phone, services } = await startTestPhone();
  const { id } = await services.library.createFolder('Home', null);
  const names = ['Rent: 03/2026?.PDF', 'Lease.pdf', 'lease', '.pdf', `${'n'.repeat(300)}.pdf`];
  const files = names.map((name) => phone.files.incoming(name, fakePdf('page')));
  const { added } = await services.imports.importFiles(files, id);
  expect(added.map(({ name }) => name)).toEqual([
    'Rent- 03-2026-',
    'Lease',
    'lease (2)',
    'Untitled',
    'n'.repeat(120),
  ]);
  expect(await namesIn(services, id)).toHaveLength(5);
});

test('Cancel keeps the files that are in, and leaves nothing of the one on its way', async () => {
  const { phone, services } = await startTestPhone();
  const files = ['A', 'B', 'C'].map((name) => phone.files.incoming(name, fakePdf(name)));
  let isCancelled = false;
  phone.interceptor = ({ args }, proceed) => {
    isCancelled ||= args[0] === files[1].uri;
    return proceed();
  };
  const task = createTask({ isCancelled: () => isCancelled });

  const { rejected } = await services.imports.importFiles(files, null, { task });

  expect(rejected).toEqual([]);
  expect(await namesIn(services)).toEqual(['A']);
  expect(phone.files.pathsIn('data/documents')).toHaveLength(1);
  expect(phone.files.pathsIn('data/scratch')).toEqual([]);
});

test('an import for a tool takes only the types that the tool can use', async () => {
  const { phone, services } = await startTestPhone();
  const files = [
    phone.files.incoming('Photo.pdf', '%JPEG'),
    phone.files.incoming('A', fakePdf('a')),
  ];
  const { rejected } = await services.imports.importFiles(files, null, { types: ['pdf'] });
  expect(rejected[0].error.reason).toBe('Only PDF files can be used here. This one is JPEG.');
  expect(await namesIn(services)).toEqual(['A']);
});

test('a file that is too large, or has no room, is refused before it is copied', async () => {
  const { phone, services } = await startTestPhone();
  const files = ['Huge', 'Large', 'Small'].map((name) => phone.files.incoming(name, fakePdf(name)));
  const declared = new Map<unknown, number>([
    [files[0].uri, 500_000_001],
    [files[1].uri, 80_000_000],
  ]);
  let callsOnThem = 0;
  phone.freeBytes = 50_000_000;
  phone.interceptor = async ({ args }, proceed) => {
    if (!declared.has(args[0])) return proceed();
    callsOnThem++;
    return declared.get(args[0]);
  };

  const { rejected } = await services.imports.importFiles(files, null);

  expect(rejected.map(({ error }) => error.reason)).toEqual([
    'A file can be up to 500 MB. This one is 501 MB.',
    'Free up at least 30 MB on your phone, then try again.',
  ]);
  expect(callsOnThem).toBe(2);
  expect(await namesIn(services)).toEqual(['Small']);
});

test('from the gallery, a picture in another format is converted and a JPEG keeps its bytes', async () => {
  const { files, engine, store } = await openRealEngine();
  const { imports, whenIdle } = await createPhoneWith(files, () => engine).start();
  const pick = async (name: string, bytes: Uint8Array) => ({
    name,
    uri: files.uriOf(await store(bytes)),
  });
  const redDot = bytesOf(
    'GIF89a\x01\0\x01\0\x80\0\0\xff\0\0\0\0\0',
    ',\0\0\0\0\x01\0\x01\0\0\x02\x02D\x01\0;',
  );
  const picked = [await pick('Dot.gif', redDot), await pick('Shot.jpg', cameraJpeg())];

  const { added } = await imports.importFiles(picked, null, { convertsPictures: true });
  const { rejected } = await imports.importFiles(picked, null);
  await whenIdle();

  expect(added[0]).toMatchObject({
    name: 'Dot',
    warning: null,
    sizeBytes: await files.sizeOf(added[0].path),
  });
  expect(await files.read(added[1].path)).toEqual(cameraJpeg());
  expect(rejected.map(({ name }) => name)).toEqual(['Dot.gif']);
  expect(await files.list('data/scratch')).toEqual([]);
});
