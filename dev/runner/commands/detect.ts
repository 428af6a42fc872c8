import type { Command } from '../command';
import { findCorners, takePhotoIn } from '../photos';

export const detect: Command = {
  options: {},
  resultFor: 'each file',
  configure:
    () =>
    async (workbench, [input]) => {
      const { sourcePath } = await takePhotoIn(workbench, input);
      return { corners: await findCorners(workbench, sourcePath) };
    },
};
