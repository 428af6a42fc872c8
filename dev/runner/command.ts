import type { Workbench } from './workbench';

export class UsageError extends Error {}

export type Options = Record<string, string | undefined>;

/** The fields of a result line, besides `input` and `ms`. */
export type Result = { outputs?: string[] } & Record<string, unknown>;

export interface Command {
  /** Each option's name, with its values as the usage message shows them. */
  options: Record<string, string>;
  /** The options that take no value. */
  flags?: string[];
  /** Loads the engine code that the command needs, so that no result is charged for it. */
  preload?(): Promise<unknown>;
  resultFor: 'each file' | 'all files';
  /**
   * Throws a `UsageError` for a bad option, before any work starts.
   * The work gives null when it has reported every one of its inputs as bad.
   */
  configure(
    options: Options,
    inputCount: number,
    givenFlags: string[],
  ): (workbench: Workbench, inputs: string[]) => Promise<Result | null>;
}

export function choose<Choice extends string | number>(
  option: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((one) => String(one) === value.trim().toLowerCase());
  if (choice === undefined) {
    throw new UsageError(`--${option} takes ${choices.join(', ')}; not "${value}".`);
  }
  return choice;
}
