import type { OfficeType } from '@/domain/office';
import type { EnginePorts } from '@/domain/ports';
import { createEngine } from '@/engine/createEngine';
import { createEditing } from '@/hooks/office/editing';

import { packagedFonts } from '../../dev/standins/node/fonts';
import { createFakeEngine } from './fakeEngine';
import { createMemoryFiles } from './memoryFiles';
import { createPhoneWith } from './testPhone';

/** Imports a file and opens it as its editor does, with the real Office engine. */
export async function startEditing<Type extends OfficeType>(type: Type, bytes: Uint8Array) {
  const phone = createPhoneWith(createMemoryFiles(), (files) => {
    const { inspect, openOffice } = createEngine({ files, fonts: packagedFonts } as EnginePorts);
    return { ...createFakeEngine(files), inspect, openOffice };
  });
  let services = await phone.start();
  const { id } = await services.library.addFile(phone.files.incoming(`File.${type}`, bytes), null);
  const open = async () =>
    createEditing(services.history, id, await services.office.open(id, type));

  return {
    editing: await open(),
    async reopenAfterKill() {
      services = await phone.restart();
      return open();
    },
    async stored() {
      const { path, modifiedAt, hasDraft } = (await services.library.getDocument(id))!;
      return { modifiedAt, hasDraft, bytes: await phone.files.read(path) };
    },
  };
}
