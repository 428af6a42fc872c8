import { expect, test } from 'vitest';

import { createCheckedSaveDialog, PART_BYTES, type SystemSaving } from '@/device/checkedSaveDialog';

import { createMemoryFiles, toBytes, toText } from '../support/memoryFiles';

/** Like Android's own storage, it overwrites a file without shortening it. */
function saveOver(present: string, overrides: Partial<SystemSaving> = {}, copy = 'short') {
  const files = createMemoryFiles(new Map([['data/copy', toBytes(copy)]]));
  const chosen = { text: present };
  const overwrite = (text: string) => void (chosen.text = text + chosen.text.slice(text.length));
  const dialog = createCheckedSaveDialog(files, {
    async save() {
      overwrite(copy);
      return { uri: 'content://chosen', error: null };
    },
    sizeOf: () => chosen.text.length,
    empty: () => void (chosen.text = ''),
    write: (_, bytes, { append }) => overwrite((append ? chosen.text : '') + toText(bytes)),
    ...overrides,
  });
  return { chosen, saving: dialog.saveCopy('data/copy', 'Lease.pdf', 'application/pdf') };
}

test.each(['', 'a much longer file'])(
  'a copy saved over “%s” reads back the same',
  async (present) => {
    const { chosen, saving } = saveOver(present);

    expect(await saving).toBe(true);
    expect(chosen.text).toBe('short');
  },
);

test('a copy of several parts replaces a longer file whole', async () => {
  const copy = `${'a'.repeat(PART_BYTES)}end`;
  const { chosen, saving } = saveOver(`${copy} of the old one`, {}, copy);

  expect(await saving).toBe(true);
  expect([chosen.text.length, chosen.text.slice(-5)]).toEqual([copy.length, 'aaend']);
});

test('backing out is no error', async () => {
  expect(await saveOver('', { save: async () => null }).saving).toBe(false);
});

test('a write that resolves with an error, or rejects, is a failure in plain words', async () => {
  const resolved = async () => ({ uri: 'content://chosen', error: 'No data was copied' });
  const rejected = () => Promise.reject(new Error('write failed: ENOSPC'));

  await expect(saveOver('', { save: resolved }).saving).rejects.toThrow('Could not save');
  await expect(saveOver('', { save: rejected }).saving).rejects.toThrow('Not enough space');
});
