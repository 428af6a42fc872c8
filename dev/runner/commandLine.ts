import { parseArgs } from 'node:util';

import { type Command, UsageError } from './command';
import { compress } from './commands/compress';
import { convert } from './commands/convert';
import { detect } from './commands/detect';
import { edit } from './commands/edit';
import { highlight } from './commands/highlight';
import { imagesToPdf } from './commands/imagesToPdf';
import { inspect } from './commands/inspect';
import { merge } from './commands/merge';
import { ocr } from './commands/ocr';
import { scan } from './commands/scan';
import { split } from './commands/split';
import { text } from './commands/text';
import { reportFailure, reportResult } from './report';
import { openWorkbench } from './workbench';

const COMMANDS = new Map<string, Command>(
  Object.entries({
    detect,
    scan,
    inspect,
    text,
    ocr,
    merge,
    split,
    compress,
    'images-to-pdf': imagesToPdf,
    highlight,
    edit,
    convert,
  }),
);
const USAGE_STATUS = 2;

const USAGE = [
  'Usage: npm run -s engine -- <command> [--out DIR] [options] FILE...',
  ...[...COMMANDS].map(([name, { options, flags = [] }]) =>
    [...Object.entries(options).map((option) => option.join(' ')), ...flags].reduce(
      (line, option) => `${line} [--${option}]`,
      name,
    ),
  ),
].join('\n  ');

function readArguments([name, ...args]: string[]) {
  const command = COMMANDS.get(name);
  if (!command) throw new UsageError(name ? `There is no command "${name}".` : 'Name a command.');
  const names = ['out', ...Object.keys(command.options)];
  const { flags = [] } = command;
  const { values: given, positionals: inputs } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      [...names, ...flags].map((option) => [
        option,
        { type: flags.includes(option) ? 'boolean' : 'string' } as const,
      ]),
    ),
  });
  const values = Object.fromEntries(names.map((option) => [option, given[option]?.toString()]));
  if (inputs.length === 0) throw new UsageError('Name at least one file.');
  return {
    preload: command.preload,
    work: command.configure(
      values,
      inputs.length,
      flags.filter((flag) => given[flag]),
    ),
    batches: command.resultFor === 'all files' ? [inputs] : inputs.map((input) => [input]),
    outFolder: values.out ?? 'out',
  };
}

async function run({ preload, work, batches, outFolder }: ReturnType<typeof readArguments>) {
  const [workbench] = await Promise.all([openWorkbench(outFolder), preload?.()]);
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
