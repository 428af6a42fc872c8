import type { Drawn, DrawnPage } from '@/domain/drawing';
import type { EnginePorts } from '@/domain/ports';
import type { Fonts } from '@/domain/ports/fonts';
import { playMetafile } from '@/engine/drawing/metafile/playMetafile';
import { writeDrawnPdf } from '@/engine/drawing/pdf/writeDrawnPdf';
import { decodeTiff } from '@/engine/drawing/pictures/tiff';
import { deflatePixels } from '@/engine/image/deflatePixels';
import { createTypesetter, type Typesetter } from '@/engine/typeset/typesetter';
import { createTask } from '@/utils/task';

import type { Cases, Inputs } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

const CLAUSE = 'The Tenant pays a well-defined rent of €1,200 (twelve hun\xaddred) each month. ';
const style = { family: 'Calibri', sizePt: 11, isKerned: true };

const fontsOf = (inputs: Inputs): Fonts => ({ read: (face) => inputs[face] });
const pictureOf = (inputs: Inputs, key: string) => ({ key, read: async () => inputs[key] });

function pageOf(typesetter: Typesetter, inputs: Inputs): DrawnPage {
  const box = { leftPt: 10, topPt: 10, widthPt: 30, heightPt: 40 };
  const items: Drawn[] = [{ kind: 'picture', picture: pictureOf(inputs, 'photo'), box }];
  for (let baselinePt = 60; baselinePt < 740;) {
    const spans = [
      { text: '\uf0b7\t', style: { ...style, family: 'Symbol' } },
      { text: CLAUSE.repeat(6), style },
      { text: 'חוזה', style: { ...style, link: { url: 'mailto:rent' } } },
    ];
    const paragraph = typesetter.paragraph(spans, { emptyStyle: style });
    for (const line of paragraph.lines({ leftPt: 0, widthPt: 450 })) {
      baselinePt += 14;
      items.push(...paragraph.place(line, { xPt: 72, baselinePt, align: 'justify' }).items);
    }
  }
  return { widthPt: 595, heightPt: 842, items };
}

export const cases: Cases = {
  'ten full pages are set and written': async (inputs) => {
    // Skia runs outside Hermes, and a JPEG does not need it.
    const ports = { files: memoryFiles({}), fonts: fontsOf(inputs) } as EnginePorts;
    const typesetter = createTypesetter(ports.fonts);
    async function produce(addPage: (page: DrawnPage) => Promise<void>) {
      for (let count = 0; count < 10; count++) await addPage(pageOf(typesetter, inputs));
    }
    await writeDrawnPdf(ports, { notes: typesetter.notes, produce }, 'data/out', createTask());
    return { pdf: await ports.files.read('data/out'), notes: typesetter.notes.list() };
  },
  'a metafile is played': (inputs) =>
    playMetafile({ fonts: fontsOf(inputs) }, pictureOf(inputs, 'logo'), inputs.logo, createTask()),
  'a TIFF is decoded': (inputs) => decodeTiff(inputs.tiff),
  'a megapixel of flat colours is deflated': () => {
    const words = new Int32Array(1_000_000).fill(-1);
    for (let at = 0; at < words.length; at += 37) words[at] = at % 251;
    return deflatePixels({ words, unitBytes: 3, wordsPerRow: 1000 }, 600_000, createTask());
  },
};
