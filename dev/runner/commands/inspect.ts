import { identifyFile } from '@/services/imports/identifyFile';

import type { Command } from '../command';

export const inspect: Command = {
  options: {},
  preload: () => import('@/engine/inspect/office/officePackage'),
  resultFor: 'each file',
  configure:
    () =>
    async ({ engine, takeIn }, [input]) => ({
      ...(await identifyFile(engine, await takeIn(input), input)),
    }),
};
