import { expect, test } from 'vitest';

import { createCheckedSaveDialog, type SystemSaving } from '@/device/checkedSaveDialog';

import { createMemoryFiles, toBytes, toText } from '../support/memoryFiles';

/** Like Android's own storage, it overwrites a file without shortening it. */
function saveOver(present: string, overrides: Partial<SystemSaving> = {}) {
  const files = createMemoryFiles(new Map([['data/copy', toBytes('short')]]));
  const chosen = { text: present };
  const dialog = createCheckedSaveDialog(files, {
    async save() {
      chosen.text = `short${chosen.text.slice('short'.length)}`;
      return { uri: 'content://chosen', error: null };
    },
    sizeOf: () => chosen.text.length,
    openEmptied() {
      chosen.text = '';
      return { writeBytes: (bytes) => void (chosen.text += toText(bytes)), close() {} };
    },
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

test('backing out is no error', async () => {
  expect(await saveOver('', { save: async () => null }).saving).toBe(false);
});

test('a write that resolves with an error, or rejects, is a failure in plain words', async () => {
  const resolved = async () => ({ uri: 'content://chosen', error: 'No data was copied' });
  const rejected = () => Promise.reject(new Error('write failed: ENOSPC'));

  await expect(saveOver('', { save: resolved }).saving).rejects.toThrow('Could not save');
  await expect(saveOver('', { save: rejected }).saving).rejects.toThrow('Not enough space');
});
