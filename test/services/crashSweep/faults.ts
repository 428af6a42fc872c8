import { toSaveError } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';

import type { Interceptor, Step } from '../../support/steps';
import type { TestPhone } from '../../support/testPhone';

export interface Fault {
  name: string;
  /** Striking at a read is the same as striking at the next write, except for a fault of reading. */
  strikesReads?: boolean;
  /** It can undo what the user was told is saved. */
  losesSavedWork?: boolean;
  /** What the user must be told, if the operation fails of it. */
  message?: string;
  strike(phone: TestPhone, step: Step, proceed: () => Promise<unknown>): Promise<unknown>;
  /** What else has happened to the disk by the next start. */
  aftermath?(phone: TestPhone, flushed: ReadonlyMap<StoredPath, Uint8Array>, seed: number): void;
}

const TARGET_ARGUMENT: Record<string, number> = {
  write: 0,
  writeInParts: 0,
  copy: 1,
  move: 1,
  takeIn: 1,
};

const needsSpace = ({ port, method, args }: Step) =>
  port === 'files'
    ? method in TARGET_ARGUMENT
    : !/^\s*(SELECT|PRAGMA|BEGIN|ROLLBACK)/.test(`${args[0]}`);

export const changesTheDisk = (step: Step) => needsSpace(step) || step.method === 'remove';

/** A file that is being written is left half done. */
async function breakOff({ files }: TestPhone, step: Step, proceed: () => Promise<unknown>) {
  if (step.port !== 'files' || !needsSpace(step) || step.method === 'writeInParts') return;
  const path = step.args[TARGET_ARGUMENT[step.method]] as StoredPath;
  await proceed();
  const bytes = await files.read(path);
  await files.write(path, bytes.slice(0, bytes.length / 2));
}

/** As the adapters do, a file's write rejects with a typed error, and all else with a raw one. */
async function refuse(phone: TestPhone, step: Step, proceed: () => Promise<unknown>, why: string) {
  await breakOff(phone, step, proceed);
  throw step.port === 'files' && needsSpace(step) ? toSaveError(why) : new Error(why);
}

const kill: Fault['strike'] = async (phone, step, proceed) => {
  await breakOff(phone, step, proceed);
  phone.kill();
};

const TEARS: ((bytes: Uint8Array) => Uint8Array | null)[] = [
  () => null,
  () => new Uint8Array(),
  (bytes) => bytes.slice(0, bytes.length / 2),
  (bytes) => bytes.slice().fill(0, bytes.length / 2),
];

export const FAULTS: Fault[] = [
  {
    name: 'one failed call',
    strikesReads: true,
    strike: (phone, step, proceed) => refuse(phone, step, proceed, 'EIO: I/O error'),
  },
  {
    name: 'a full disk',
    message: 'Not enough space',
    strike(phone, firstStep, proceedWithFirst) {
      const whileFull: Interceptor = (step, proceed) => {
        const why = step.port === 'files' ? 'ENOSPC' : 'database or disk is full';
        return needsSpace(step) ? refuse(phone, step, proceed, why) : proceed();
      };
      phone.interceptor = whileFull;
      return whileFull(firstStep, proceedWithFirst);
    },
  },
  { name: 'a kill', strike: kill },
  {
    name: 'a power cut',
    losesSavedWork: true,
    strike: kill,
    // Only the database is flushed, so every file written since the start is torn.
    aftermath({ files: { stored } }, flushed, seed) {
      const unflushed = [...stored].filter(([path, bytes]) => flushed.get(path) !== bytes);
      for (const [index, [path, bytes]] of unflushed.entries()) {
        const left = TEARS[(seed + index) % TEARS.length](bytes);
        if (left) stored.set(path, left);
        else stored.delete(path);
      }
    },
  },
];
