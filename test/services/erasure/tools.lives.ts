import { EACH_TOOL, finishTool, inputsFor } from '../../support/tools';
import { CONTENT, type Life, NAME } from './life';

export const lives: Record<string, Life> = {
  async 'files that went through every tool, and what the tools made'(app) {
    const ids: string[] = [];
    for (const options of EACH_TOOL) {
      const inputs = await inputsFor(app, options, NAME, CONTENT);
      const inOneFile = options.kind === 'split' ? { ...options, isOneFile: true } : options;
      const { documents } = await finishTool(app, inOneFile, inputs, NAME);
      ids.push(...[...inputs, ...documents].map(({ id }) => id));
    }
    await app.services.toolForms.keep({ route: '/tools/merge', documentIds: ids, name: NAME });
    return () => app.services.eraser.eraseDocuments(ids);
  },
};
