import { DEFAULT_PAPER, PAPER_CHOICES } from '@/domain/tools';

import { choose, type Command } from '../command';
import { checkPictureInputs } from '../toolInputs';

export const imagesToPdf: Command = {
  options: { size: PAPER_CHOICES.join('|') },
  preload: () => import('@/engine/pdf/imagesToPdf'),
  resultFor: 'all files',
  configure(options) {
    const paper = choose('size', options.size ?? DEFAULT_PAPER, PAPER_CHOICES);

    return async (workbench, paths) => {
      const inputs = await checkPictureInputs(workbench, paths);
      const path = workbench.freshPath();
      await workbench.engine.imagesToPdf(inputs, paper, path, workbench.task);
      return { outputs: await workbench.handOut([{ path, fileName: `${inputs[0].name}.pdf` }]) };
    };
  },
};
