import { unzipSync } from 'fflate';

import type { SlideEdit } from '@/domain/slides';
import { drawCover } from '@/engine/convert/slides/cover';
import { slidesToPdf } from '@/engine/convert/slides/slidesToPdf';
import { openPresentation } from '@/engine/office/slides/edit/openPresentation';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { memoryFiles, portsWithFonts } from '../memoryFiles';

const EDITS: SlideEdit[] = [
  { kind: 'text', slide: 1, box: 0, changes: [{ start: 0, end: 3, text: 'Zoë’s 😀\n<&>' }] },
  { kind: 'duplicate', slide: 2 },
  { kind: 'move', slide: 3, to: 0 },
  { kind: 'delete', slide: 3 },
  { kind: 'add', slide: 1 },
];

export const cases: Cases = {
  async 'a talk takes each kind of edit, and is saved'(inputs) {
    const [files, task] = [memoryFiles(inputs), createTask()];
    const fonts = { read: (face: string) => inputs[face] };
    const talk = await openPresentation({ files, fonts }, 'data/talk', task);
    for (const edit of EDITS) await (await talk.prepare(edit, task))!.apply(task);
    await talk.write('data/saved', task);
    return unzipSync(await files.read('data/saved'));
  },

  async 'a talk with bullets, a chart, a table and shapes becomes a PDF and a thumbnail'(inputs) {
    const ports = portsWithFonts(inputs);
    const source = { path: 'data/talk', name: 'Talk', type: 'pptx', fitsWidth: false } as const;
    const converted = await slidesToPdf(ports, source, 'data/pdf', createTask());
    const { items } = await drawCover(ports, source.path, createTask());
    return { ...converted, items, pdf: await ports.files.read('data/pdf') };
  },
};
