import type { Document } from '@/domain/document';
import type { ToolOptions } from '@/services/tools/runTool';

import { fakePdf } from './fakeEngine';
import { PADDING } from './fakeEngine/tools';
import type { Running } from './library';

export const addText = ({ phone, services }: Running, name: string, text: string) =>
  services.library.addFile(phone.files.incoming(name, text), null);

export const startTool = (
  { services }: Running,
  options: ToolOptions,
  documents: Document[],
  name = 'Result',
  confirm = async (_: string[]) => true,
) =>
  services.tools.start(
    { options, documentIds: documents.map(({ id }) => id), name, folderId: null },
    confirm,
  );

export async function finishTool(...args: Parameters<typeof startTool>) {
  const jobId = await startTool(...args);
  const { jobs, whenIdle } = args[0].services;
  await whenIdle();
  return (await jobs.getCard(jobId!))!;
}

export const EACH_TOOL: ToolOptions[] = [
  { kind: 'merge' },
  {
    kind: 'split',
    ranges: [
      { first: 1, last: 1 },
      { first: 2, last: 2 },
    ],
    isOneFile: false,
  },
  { kind: 'compress', level: 'high' },
  { kind: 'imagesToPdf', paper: 'a4' },
  { kind: 'convert', from: 'pdf', fitsWidth: false },
];

/** Documents that the tool can work on, holding this text. */
export async function inputsFor(app: Running, { kind }: ToolOptions, name: string, text: string) {
  const content = kind === 'imagesToPdf' ? `%JPEG ${text}` : fakePdf(text + PADDING, text);
  const first = await addText(app, name, content);
  return kind === 'merge' ? [first, await addText(app, name, content)] : [first];
}
