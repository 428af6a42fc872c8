import JSZip from 'jszip';

import type { Document } from '@/domain/document';
import { writeZip } from '@/services/sharing/writeZip';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

export const cases: Cases = {
  async 'a folder is packed, and reads back whole'() {
    const lease = new Uint8Array(1_500_000).map((_, index) => index * 31 + (index >> 8));
    const files = memoryFiles({ lease });
    const document = {
      path: 'data/lease',
      sizeBytes: lease.length,
      type: 'pdf',
    } as unknown as Document;
    const modifiedAt = Date.UTC(2026, 2, 14);
    const entries = [
      { name: 'Квартира/', modifiedAt },
      { name: 'Квартира/Bail 📄.pdf', modifiedAt, document },
    ];
    await writeZip(files, entries, 'cache/all.zip', createTask());

    const zip = await JSZip.loadAsync(await files.read('cache/all.zip'), { checkCRC32: true });
    return Promise.all(
      Object.values(zip.files).map(async (file) => [file.name, await file.async('uint8array')]),
    );
  },
};
