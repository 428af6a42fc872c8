import type { EnginePorts } from '@/domain/ports';
import type { RecodeOptions } from '@/domain/ports/photos';
import { planeOf } from '@/engine/image/planes';
import { compress } from '@/engine/pdf/compress/compress';
import { imagesToPdf } from '@/engine/pdf/imagesToPdf';
import { createTask } from '@/utils/task';

import type { Cases, Inputs } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

/** Without Skia and PDFium, which these inputs do not need. */
function portsFor(inputs: Inputs) {
  const files = memoryFiles(inputs);
  const askedOfCodec: RecodeOptions[] = [];
  const ports: Partial<EnginePorts> = {
    files,
    photoCodec: {
      async recode(_source, target, options) {
        askedOfCodec.push(options);
        await files.write(target, inputs.recoded);
        return { widthPx: 100, heightPx: 100 };
      },
    },
  };
  return { ...(ports as EnginePorts), askedOfCodec };
}

const inputNamed = (name: string) => ({ name, path: `data/${name}` as const });

export const cases: Cases = {
  async 'a nested picture is measured and replaced, and the rest is packed'(inputs) {
    const ports = portsFor(inputs);
    const outcome = await compress(ports, inputNamed('report'), 'high', 'data/out', createTask());
    if (ports.askedOfCodec.length !== 1) throw new Error('The picture was not recoded once');
    return [outcome, ports.askedOfCodec, await ports.files.read('data/out')];
  },
  async 'a turned photo and a clear drawing become pages'(inputs) {
    const ports = portsFor(inputs);
    await imagesToPdf(ports, ['photo', 'drawing'].map(inputNamed), 'a4', 'data/out', createTask());
    return ports.files.read('data/out');
  },
  'each channel is taken out of its pixels'() {
    const rgba = Uint8Array.from({ length: 256 }, (_, at) => at);
    return [0, 1, 2, 3].map((channel) => planeOf({ widthPx: 8, heightPx: 8, rgba }, channel));
  },
};
