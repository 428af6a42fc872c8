import { parseArgs } from 'node:util';

import { type Command, UsageError } from './command';
import { detect } from './commands/detect';
import { scan } from './commands/scan';
import { reportFailure, reportResult } from './report';
import { openWorkbench } from './workbench';

const COMMANDS = new Map<string, Command>(Object.entries({ detect, scan }));
const USAGE_STATUS = 2;

const USAGE = [
  'Usage: npm run -s engine -- <command> [--out DIR] [options] FILE...',
  ...[...COMMANDS].map(([name, { options }]) =>
    Object.entries(options).reduce((line, [key, values]) => `${line} [--${key} ${values}]`, name),
  ),
].join('\n  ');

function readArguments([name, ...args]: string[]) {
  const command = COMMANDS.get(name);
  if (!command) throw new UsageError(name ? `There is no command "${name}".` : 'Name a command.');
  const names = ['out', ...Object.keys(command.options)];
  const { values, positionals: inputs } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(names.map((option) => [option, { type: 'string' as const }])),
  });
  if (inputs.length === 0) throw new UsageError('Name at least one file.');
  return {
    work: command.configure(values, inputs.length),
    batches: command.resultFor === 'all files' ? [inputs] : inputs.map((input) => [input]),
    outFolder: values.out ?? 'out',
  };
}

async function run({ work, batches, outFolder }: ReturnType<typeof readArguments>) {
  const workbench = await openWorkbench(outFolder);
  for (const inputs of batches) {
    const start = performance.now();
    try {
      const result = await work(workbench, inputs);
      if (result) reportResult(inputs[0], result, performance.now() - start);
    } catch (error) {
      reportFailure(inputs[0], error);
    }
    await workbench.clear();
  }
}

try {
  void run(readArguments(process.argv.slice(2)));
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = USAGE_STATUS;
}
