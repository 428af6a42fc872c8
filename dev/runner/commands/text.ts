import { AppError } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';
import type { TextPart } from '@/domain/textFile';
import { readAllText } from '@/engine/pageText/readAllText';
import { identifyFile, requireType } from '@/services/imports/identifyFile';

import type { Command } from '../command';
import type { Workbench } from '../workbench';

async function readTextFile({ engine }: Workbench, path: StoredPath) {
  const parts: TextPart[] = [];
  do parts.push(await engine.readTextPart(path, parts.length));
  while (parts.length < parts[0].partCount);

  const text = parts.map((part) => part.text).join('');
  const warning = parts.find((part) => part.warning)?.warning;
  return warning ? { text, warnings: [warning] } : { text };
}

async function readPdf({ engine, task }: Workbench, path: StoredPath) {
  const pdf = await engine.openPdf(path);
  return { text: await readAllText(pdf, task).finally(() => pdf.close()) };
}

export const text: Command = {
  options: {},
  resultFor: 'each file',
  configure:
    () =>
    async (workbench, [input]) => {
      const path = await workbench.takeIn(input);
      const { type, warning } = await identifyFile(workbench.engine, path, input);
      requireType(type, ['txt', 'pdf']);
      if (warning) throw new AppError('cannotOpen', warning);
      return type === 'txt' ? readTextFile(workbench, path) : readPdf(workbench, path);
    },
};
