import { toAppError } from '@/domain/errors';
import { acceptDocumentName } from '@/domain/names';
import { OFFICE_TYPES, type OfficeType } from '@/domain/office';
import { createTask } from '@/utils/task';

import { draftEditor } from './draft';
import { openSession, type SessionCore } from './session';

export function createOffice(core: SessionCore) {
  const { engine, history, library } = core;
  for (const type of OFFICE_TYPES) history.register(type, draftEditor);

  return {
    open: <Type extends OfficeType>(id: string, type: Type, task = createTask()) =>
      openSession(core, id, type, task).catch((error: unknown) => {
        throw toAppError(error);
      }),
    createBlank: async (type: OfficeType, name: string, folderId: string | null) =>
      library.addMade({
        name: acceptDocumentName(name, type),
        type,
        folderId,
        write: (target) => engine.writeBlank(type, target, createTask()),
      }),
  };
}
