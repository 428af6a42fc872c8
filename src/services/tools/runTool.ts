import { selectSettings } from '@/db/settings';
import { CONVERSIONS, type ConvertibleType } from '@/domain/convert';
import type { Document } from '@/domain/document';
import type { PageRange } from '@/domain/pageRanges';
import type { Script } from '@/domain/ports/recogniser';
import type { CompressLevel, PaperChoice, ToolInput } from '@/domain/tools';

import type { Core } from '../core';
import type { JobContext, JobOutput, JobResult } from '../jobs/handler';
import { makeSearchable } from '../ocr/makeSearchable';
import { createKeeperAsSeen } from '../texts/pageKeeper';
import { planSplit } from './planSplit';

export type ToolOptions =
  | { kind: 'merge' }
  | { kind: 'split'; ranges: PageRange[]; isOneFile: boolean }
  | { kind: 'compress'; level: CompressLevel }
  | { kind: 'imagesToPdf'; paper: PaperChoice }
  | { kind: 'searchable'; script: Script }
  | { kind: 'convert'; from: ConvertibleType; fitsWidth: boolean };

export const outputTypeOf = (options: ToolOptions) =>
  options.kind === 'convert' ? CONVERSIONS[options.from] : 'pdf';

export interface ToolRun extends JobContext {
  name: string;
  documents: Document[];
  /** The same, with their marks and edits. */
  inputs: ToolInput[];
  /** Of all the inputs together. */
  pageCount: number;
}

function whyNoSmaller(level: CompressLevel): string {
  const way =
    level === 'high' ? 'Deckle cannot make it any smaller.' : 'A higher level may still shrink it.';
  return `No file was added. ${way}`;
}

export async function runTool(
  core: Core,
  options: ToolOptions,
  { name, documents, inputs, pageCount, task, newOutputPath }: ToolRun,
): Promise<Omit<JobResult, 'origin' | 'folderId'>> {
  const { db, engine, files } = core;
  if (options.kind === 'split') {
    const parts = planSplit(name, options.ranges, options.isOneFile).map((part) => ({
      ...part,
      target: newOutputPath('pdf'),
    }));
    const { notes } = await engine.split(inputs[0], parts, task);
    const outputs = parts.map((part): JobOutput => ({
      name: part.name,
      type: 'pdf',
      path: part.target,
      pageCount: part.pageIndexes.length,
    }));
    return { outputs, notes, newFolderName: outputs.length > 1 ? name : undefined };
  }

  const type = outputTypeOf(options);
  const path = newOutputPath(type);
  const outputs: JobOutput[] = [{ name, type, path, pageCount }];
  switch (options.kind) {
    case 'convert': {
      const { ocrScript: script } = await selectSettings(db);
      const reading = { script, keeper: await createKeeperAsSeen(core, documents[0], script) };
      const source = { ...inputs[0], type: options.from, fitsWidth: options.fitsWidth, reading };
      const converted = await engine.convert(source, path, task);
      return {
        outputs: [{ ...outputs[0], pageCount: converted.pageCount }],
        notes: converted.notes,
      };
    }
    case 'merge': {
      // The engine knows the total only once it has opened the last input.
      const report = (done: number) => task.report(done, pageCount);
      return { outputs, ...(await engine.merge(inputs, path, { ...task, report })) };
    }
    case 'imagesToPdf':
      return { outputs, ...(await engine.imagesToPdf(inputs, options.paper, path, task)) };
    case 'searchable': {
      const source = { document: documents[0], input: inputs[0], script: options.script };
      const { isWritten, notes } = await makeSearchable(core, source, path, task);
      return { outputs: isWritten ? outputs : [], notes };
    }
    case 'compress': {
      const { isSmaller, notes } = await engine.compress(inputs[0], options.level, path, task);
      if (!isSmaller) return { outputs: [], notes: [whyNoSmaller(options.level)] };
      return { outputs, notes, sizeBeforeBytes: await files.sizeOf(inputs[0].path) };
    }
  }
}
