import type { EnginePorts } from '@/domain/ports';
import type { Files } from '@/domain/ports/files';
import { joinBytes } from '@/engine/image/bytes';

import type { Inputs } from '../../../dev/hermes/cases';
import { createMemoryFiles } from '../../support/memoryFiles';

/** The VM has no disk and no `Buffer`. Each input lies at `data/` and its name. */
export function memoryFiles(inputs: Inputs): Files {
  const files = createMemoryFiles();
  for (const [name, bytes] of Object.entries(inputs)) files.stored.set(`data/${name}`, bytes);
  return {
    ...files,
    async writeInParts(path, produce) {
      const parts: Uint8Array[] = [];
      await produce(async (part) => void parts.push(part.slice()));
      await files.write(path, joinBytes(parts));
    },
  };
}

/** For a file with no picture, which needs neither Skia nor the photo codec. Its faces are inputs. */
export function portsWithFonts(inputs: Inputs) {
  const fonts: EnginePorts['fonts'] = { read: (face) => inputs[face] };
  return { files: memoryFiles(inputs), fonts } as EnginePorts;
}
