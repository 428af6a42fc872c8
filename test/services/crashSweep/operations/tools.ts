import { EACH_TOOL, inputsFor, startTool } from '../../../support/tools';
import type { Operation } from '../operations';

export const operations: Operation[] = EACH_TOOL.map((options) => ({
  name: `running ${options.kind}`,
  async prepare(app) {
    const inputs = await inputsFor(app, options, 'Lease', 'clause');
    return (running) => startTool(running, options, inputs);
  },
}));
