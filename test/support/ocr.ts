import { expect } from 'vitest';

import type { Document } from '@/domain/document';
import type { StoredPath } from '@/domain/ports/files';
import type { ReadParams } from '@/services/ocr/readingJobs';

import { fakePdf, fakePdfPages, isFakePicture } from './fakeEngine';
import type { Running } from './library';
import type { TestPhone } from './testPhone';
import { addText } from './tools';

export const ALL_IN_LATIN: ReadParams = { script: 'latin', ranges: null };

/** A PDF of pictures, each of which shows one of these texts. */
export const addScannedPdf = (app: Running, name: string, ...texts: string[]) =>
  addText(app, name, fakePdf(...texts.map((text) => `%JPEG ${text}`)));

export async function readDocument(
  { services }: Running,
  { id }: Document,
  params?: Partial<ReadParams>,
) {
  await services.ocr.start(id, { ...ALL_IN_LATIN, ...params });
  await services.whenIdle();
  return services.ocr.standing(id);
}

/** The names that the Library lists for a search, once all is indexed. */
export async function namesFound({ services }: Pick<Running, 'services'>, search: string) {
  await services.whenIdle();
  const { items } = await services.library.browse({ folderId: null, search, searchesText: true });
  return items.map(({ name }) => name);
}

export async function expectOwnTextToBeStored(phone: TestPhone) {
  const rows = await phone.sql<{ file: StoredPath; stored: StoredPath | null }>(`
    SELECT documents.path AS file, texts.path AS stored FROM documents
    LEFT JOIN texts ON documentId = id AND script IS NULL WHERE type = 'pdf' AND warning IS NULL`);
  for (const { file, stored } of rows) {
    const own = fakePdfPages(phone.files.text(file)).filter((page) => !isFakePicture(page));
    const pages: string[] = stored ? JSON.parse(phone.files.text(stored)).pages : [];
    expect(pages.join(''), 'stored text').toBe(own.join(''));
  }
}
