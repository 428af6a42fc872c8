import type { Running } from '../../support/library';

/** Resolves when the user is told that it worked, or with the id of the job that will tell them. */
export type Perform = (app: Running) => Promise<unknown>;

export interface Operation {
  name: string;
  /** Builds the old state once, and returns what takes it to the new one. */
  prepare(app: Running): Promise<Perform>;
  /** Words that no stored byte may hold in the new state. */
  erases?: string[];
}

/** Every way in which the app changes stored files. Each feature has a file in `operations/`. */
export const OPERATIONS = Object.values(
  import.meta.glob<Operation[]>('./operations/*.ts', { eager: true, import: 'operations' }),
).flat();
