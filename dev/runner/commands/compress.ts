import { COMPRESS_LEVELS, type CompressLevel, DEFAULT_COMPRESS_LEVEL } from '@/domain/tools';

import { choose, type Command } from '../command';
import { checkToolInputs } from '../toolInputs';

const LEVELS = Object.keys(COMPRESS_LEVELS) as CompressLevel[];

export const compress: Command = {
  options: { level: LEVELS.join('|') },
  preload: () => import('@/engine/pdf/compress/compress'),
  resultFor: 'each file',
  configure(options) {
    const level = choose('level', options.level ?? DEFAULT_COMPRESS_LEVEL, LEVELS);

    return async (workbench, paths) => {
      const { inputs, warnings } = await checkToolInputs(workbench, paths);
      const [input] = inputs;
      const target = workbench.freshPath();
      const { isSmaller } = await workbench.engine.compress(input, level, target, workbench.task);
      const outputs = await workbench.handOut([
        { path: isSmaller ? target : input.path, fileName: `${input.name}.pdf` },
      ]);
      return {
        outputs,
        ...(!isSmaller && { unchanged: true }),
        ...(warnings.length > 0 && { warnings }),
      };
    };
  },
};
