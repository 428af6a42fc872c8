import type { Command } from '../command';
import { checkToolInputs } from '../toolInputs';

export const merge: Command = {
  options: {},
  resultFor: 'all files',
  preload: () => import('@/engine/pdf/pages/merge'),
  configure: () => async (workbench, paths) => {
    const { inputs, warnings } = await checkToolInputs(workbench, paths);
    const path = workbench.freshPath();
    const { notes } = await workbench.engine.merge(inputs, path, workbench.task);
    const outputs = await workbench.handOut([{ path, fileName: `${inputs[0].name} merged.pdf` }]);
    return { outputs, warnings, notes };
  },
};
