import type { OfficeEngine, OfficeType } from '@/domain/office';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { Binder } from '../bind';

export const OPENERS = {
  docx: async () => (await import('./word/edit/openWordDocument')).openWordDocument,
  xlsx: async () => (await import('./sheet/openWorkbook')).openWorkbook,
  pptx: async () => (await import('./slides/edit/openPresentation')).openPresentation,
};

const BLANKS = {
  docx: async () => (await import('./word/edit/blank')).BLANK_DOCUMENT,
  xlsx: async () => (await import('./sheet/blank')).BLANK_WORKBOOK,
  pptx: async () => (await import('./slides/edit/blank')).BLANK_PRESENTATION,
};

export const bindOffice = ({ bind, bindLazily }: Binder): OfficeEngine => ({
  openOffice: bind(async (ports, type: OfficeType, path: StoredPath, task: Task) =>
    (await OPENERS[type]())(ports, path, task),
  ) as OfficeEngine['openOffice'],
  readOfficeTexts: bindLazily(async () => (await import('./text/readOfficeTexts')).readOfficeTexts),
  writeBlank: bind(async ({ files }, type, target, task) => {
    const { newPackage } = await import('./package/newPackage');
    const parts = await newPackage(await BLANKS[type](), task);
    await parts.write(files, target, task);
  }),
});
