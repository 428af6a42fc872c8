import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';

import { createEngine } from '@/engine/createEngine';

import { createNodeEnginePorts } from '../../../dev/standins/node/ports';
import { createPhoneWith } from '../../support/testPhone';

const STREAM_BYTES = 300_000_000;

/** A PDF of one page, around a stream of zeros that takes no room on most disks. */
async function writeLargePdf(location: string): Promise<number> {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>> endobj',
    '<</Type/Pages/Kids[3 0 R]/Count 1>> endobj',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj',
    `<</Length ${STREAM_BYTES}>> stream`,
  ];
  let head = '%PDF-1.4\n';
  let table = 'xref\n0 5\n0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    table += `${String(head.length).padStart(10, '0')} 00000 n \n`;
    head += `${index + 1} 0 obj ${object}\n`;
  }
  const streamEnd = '\nendstream endobj\n';
  const tableAt = head.length + STREAM_BYTES + streamEnd.length;
  await fs.writeFile(location, head);
  await fs.truncate(location, head.length + STREAM_BYTES);
  await fs.appendFile(
    location,
    `${streamEnd}${table}trailer <</Size 5/Root 1 0 R>>\nstartxref\n${tableAt}\n%%EOF`,
  );
  return (await fs.stat(location)).size;
}

test('a 300 MB file is added, shared and saved without passing through JavaScript', async () => {
  const root = await fs.mkdtemp(join(tmpdir(), 'deckle-'));
  onTestFinished(() => fs.rm(root, { recursive: true, force: true }));
  const outside = join(root, 'Atlas.pdf');
  const sizeBytes = await writeLargePdf(outside);
  const ports = await createNodeEnginePorts(root);
  const phone = createPhoneWith(ports.files, (files) => createEngine({ ...ports, files }));
  let passedBytes = 0;
  phone.interceptor = async ({ args }, proceed) => {
    const result = await proceed();
    for (const value of [...args.flat(), result]) {
      if (typeof value === 'string' || value instanceof Uint8Array) passedBytes += value.length;
    }
    return result;
  };
  const { imports, library, marks, sharing, whenIdle } = await phone.start();

  const picked = [{ uri: pathToFileURL(outside).href, name: 'Atlas.pdf' }];
  const [added] = (await imports.importFiles(picked, null)).added;
  await marks.saveCopy(added.id);
  expect(phone.savedCopies[0].bytes.length).toBe(sizeBytes);
  await sharing.shareDocument(added.id);
  expect(await phone.files.sizeOf(phone.shared[0].path)).toBe(sizeBytes);
  await library.replaceFile(added.id, (target, current) => phone.files.copy(current.path, target));
  await whenIdle();
  const restarted = await phone.restart();
  await restarted.whenIdle();

  expect(await restarted.library.getDocument(added.id)).toMatchObject({
    sizeBytes,
    pageCount: 1,
    warning: null,
  });
  // The test's save dialog reads the copy back. On a phone, Android writes it.
  expect(passedBytes - phone.savedCopies[0].bytes.length).toBeLessThan(sizeBytes / 100);
});
