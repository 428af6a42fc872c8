import { AppError } from '@/domain/errors';
import { everyPage, readRanges } from '@/domain/pageRanges';
import { planSplit } from '@/services/tools/planSplit';

import type { Command } from '../command';
import { checkToolInputs } from '../toolInputs';

const EVERY_PAGE = 'every';

function chooseRanges(typed: string, pageCount: number) {
  if (typed.trim().toLowerCase() === EVERY_PAGE) return everyPage(pageCount);
  const { ranges, problem } = readRanges(typed, pageCount);
  if (!ranges) throw new AppError('invalidPages', problem);
  return ranges;
}

export const split: Command = {
  options: { ranges: `"1-3,5"|${EVERY_PAGE}` },
  resultFor: 'each file',
  preload: () => import('@/engine/pdf/pages/split'),
  configure: (options) => async (workbench, paths) => {
    const { inputs, pageCounts, warnings } = await checkToolInputs(workbench, paths);
    const ranges = chooseRanges(options.ranges ?? EVERY_PAGE, pageCounts[0]);
    const parts = planSplit(inputs[0].name, ranges, false).map((part) => ({
      ...part,
      target: workbench.freshPath(),
    }));
    const { notes } = await workbench.engine.split(inputs[0], parts, workbench.task);
    const files = parts.map(({ target, name }) => ({ path: target, fileName: `${name}.pdf` }));
    return { outputs: await workbench.handOut(files), warnings, notes };
  },
};
