import type { Mark, Stroke } from '@/domain/marks';
import type { EnginePorts } from '@/domain/ports';
import { writeMarks } from '@/engine/marks/pdf/writeMarks';
import { layOutText } from '@/engine/marks/text/layOutText';
import { createTask } from '@/utils/task';

import type { Cases, Inputs } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

const text = 'Łukasz Жанна office\tالسلام عليكم (12) שלום\nनमस्ते क्षत्रिय, a well-known word';
const box = { leftPt: 20.5, topPt: 30, widthPt: 160, heightPt: 80 };
const common = { pageIndex: 1, color: '#1D4ED8' };
const stroke: Stroke = Array.from({ length: 200 }, (_, step) => [step / 3, (step * step) % 41]);
const MARKS: Mark[] = [
  { ...common, id: 'h', kind: 'highlight', rects: [box] },
  { ...common, id: 'k', kind: 'ink', widthPt: 2, strokes: [stroke] },
  { ...common, id: 't', kind: 'text', box, text, fontSizePt: 14 },
  { ...common, id: 'i', kind: 'image', box, picturePath: 'data/photo' },
];

const fontsOf = (inputs: Inputs) => ({ read: (face: string) => inputs[face] });

const marking = (name: 'plain' | 'signed') => async (inputs: Inputs) => {
  const files = memoryFiles(inputs);
  // PDFium and Skia run outside Hermes, and a JPEG needs neither.
  const pdfReader = { open: async () => ({ isSigned: name === 'signed', close: async () => {} }) };
  const ports = { files, pdfReader, fonts: fontsOf(inputs) } as unknown as EnginePorts;
  await writeMarks(ports, { path: `data/${name}`, name }, MARKS, 'data/marked', createTask());
  const marked = await files.read('data/marked');
  return { marked, isPrefixKept: inputs[name].every((byte, offset) => byte === marked[offset]) };
};

export const cases: Cases = {
  'four scripts are shaped, ordered and wrapped': (inputs) =>
    layOutText({ fonts: fontsOf(inputs) }, { text, fontSizePt: 14, widthPt: box.widthPt }),
  'marks are written into a turned page': marking('plain'),
  'marks are added behind a signature': marking('signed'),
};
