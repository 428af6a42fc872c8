import type { Files } from '@/domain/ports/files';

import type { Inputs } from '../../../dev/hermes/cases';
import { createMemoryFiles } from '../../support/memoryFiles';

/** The VM has no disk and no `Buffer`. Each input lies at `data/` and its name. */
export function memoryFiles(inputs: Inputs): Files {
  const files = createMemoryFiles();
  for (const [name, bytes] of Object.entries(inputs)) files.stored.set(`data/${name}`, bytes);
  return {
    ...files,
    async writeInParts(path, produce) {
      const written: number[] = [];
      await produce(async (part) => part.forEach((byte) => written.push(byte)));
      await files.write(path, new Uint8Array(written));
    },
  };
}
