import { randomUUID } from 'node:crypto';
import { parse } from 'node:path';

import type { HighlightMark } from '@/domain/marks';
import { findInText } from '@/engine/pageText/find';
import { rangeRects } from '@/engine/pageText/ranges';
import { SIGNATURE_WARNINGS } from '@/services/marks/markRules';
import { HIGHLIGHTER_INKS } from '@/theme/inks';

import { type Command, UsageError } from '../command';
import type { Workbench } from '../workbench';

async function highlightMatches(workbench: Workbench, input: string, word: string) {
  const { engine, task } = workbench;
  const source = { path: await workbench.takeIn(input), name: parse(input).name };
  const pdf = await engine.openPdf(source.path);
  const page = await pdf.readText(0).finally(() => pdf.close());
  const marks = findInText(page.text, word).map((range): HighlightMark => ({
    id: randomUUID(),
    kind: 'highlight',
    pageIndex: 0,
    color: HIGHLIGHTER_INKS.Yellow,
    rects: rangeRects(page, range),
  }));

  const hasMarks = marks.length > 0;
  const path = hasMarks ? workbench.freshPath() : source.path;
  if (hasMarks) await engine.writeMarks(source, marks, path, task);
  const warning =
    hasMarks && pdf.isSigned && SIGNATURE_WARNINGS[await engine.signatureFate(source.path, task)];
  const outputs = await workbench.handOut([{ path, fileName: `${source.name}.pdf` }]);
  return { outputs, matches: marks.length, ...(warning && { warnings: [warning] }) };
}

export const highlight: Command = {
  options: { find: 'WORD' },
  resultFor: 'each file',
  preload: () => import('@/engine/marks/pdf/writeMarks'),
  configure({ find }) {
    if (!find?.trim()) throw new UsageError('--find takes the word to highlight.');
    return (workbench, [input]) => highlightMatches(workbench, input, find);
  },
};
