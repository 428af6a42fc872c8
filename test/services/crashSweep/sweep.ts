import { expect } from 'vitest';

import type { StoredPath } from '@/domain/ports/files';
import type { Services } from '@/services/openServices';

import { expectRowsAndFilesToMatch } from '../../support/disk';
import type { Running } from '../../support/library';
import { readMarkedState } from '../../support/marks';
import { expectOwnTextToBeStored } from '../../support/ocr';
import { createTestPhone, type TestPhone } from '../../support/testPhone';
import { changesTheDisk, type Fault } from './faults';

// Each trial has a phone of its own, so their waits for timers can overlap.
const TRIALS_AT_ONCE = 4;

/** All that the user has, by name and by content. */
export async function readState({ phone, services }: Running) {
  const { library, scans, settings } = services;
  const contentOf = (path: StoredPath) =>
    phone.files.stored.has(path) ? phone.files.text(path) : 'no file';

  async function readFolder(folderId: string | null, place: string): Promise<string[]> {
    const lines = (await library.listDocuments({ folderId })).map(
      ({ name, type, pageCount, sizeBytes, isFavorite, path }) =>
        `${place}${name} ${[type, pageCount, sizeBytes, isFavorite]} ${contentOf(path)}`,
    );
    for (const { id, name } of await library.listFolders(folderId)) {
      lines.push(...(await readFolder(id, `${place}${name}/`)));
    }
    return [place, ...lines];
  }

  const lines = await readFolder(null, '/');
  const recycled = await phone.sql<{ name: string; path: StoredPath | null }>(`
    SELECT name, path FROM documents WHERE deletedAt
    UNION ALL SELECT name, NULL FROM folders WHERE deletedAt`);
  lines.push(
    ...recycled.map(({ name, path }) => `recycled ${name} ${path && contentOf(path)}`),
    JSON.stringify(await settings.read()),
  );
  for (const { id } of await phone.sql<{ id: string }>('SELECT id FROM scanSessions')) {
    const { session, pages } = (await scans.get(id))!;
    if (session.status === 'done') continue;
    const described = pages.map(
      ({ sourcePath, filter, rotation, cropSource, corners }) =>
        `${contentOf(sourcePath)} ${filter} ${rotation} ${cropSource === 'user' && corners}`,
    );
    lines.push(`scan of ${described}`);
  }
  lines.push(...(await readMarkedState({ phone, services })));
  const readings = await phone.sql<{ text: string }>('SELECT text FROM readings');
  lines.push(...readings.map(({ text }) => `read ${text}`));
  return lines.sort();
}

export function copyOf(original: TestPhone): TestPhone {
  const phone = createTestPhone();
  original.files.stored.forEach((bytes, path) => phone.files.stored.set(path, bytes));
  phone.database.bytes = original.database.bytes;
  phone.nowMs = original.nowMs;
  return phone;
}

export async function settled(phone: TestPhone, starting: Promise<Services>): Promise<Running> {
  const services = await starting;
  await services.whenIdle();
  return { phone, services };
}

/** Restarts the app, and checks what must hold after any start. */
export async function stateAfterRestart(phone: TestPhone) {
  const app = await settled(phone, phone.restart());
  await expectRowsAndFilesToMatch(phone);
  const stuck = await phone.sql(`
    SELECT status FROM jobs WHERE status NOT IN ('done', 'failed')
    UNION SELECT status FROM scanSessions WHERE status IN ('exporting', 'done')`);
  expect(stuck, 'work left hanging').toEqual([]);
  for (const { path, thumbnailPath } of await app.services.library.listDocuments({
    folderId: null,
  })) {
    expect(thumbnailPath && phone.files.text(thumbnailPath), 'thumbnail').toContain(
      phone.files.text(path),
    );
  }
  await expectOwnTextToBeStored(phone);
  return readState(app);
}

/** Runs `work` with the fault at one of its steps, until it ends or the app dies. */
export type Endure = (
  phone: TestPhone,
  work: () => Promise<unknown>,
) => Promise<'ended' | 'killed'>;

async function tryStep(fault: Fault, stepIndex: number, trial: (endure: Endure) => Promise<void>) {
  let struckAt: string | undefined;
  let tried: TestPhone | undefined;

  const endure: Endure = async (phone, work) => {
    tried = phone;
    const { engine, interceptor } = phone;
    const flushed = new Map(phone.files.stored);
    let stepsLeft = stepIndex;
    await new Promise((resolve, reject) => {
      phone.interceptor = async (step, proceed) => {
        if (!(fault.strikesReads || changesTheDisk(step)) || stepsLeft-- !== 0) return proceed();
        struckAt = `${step.method} ${step.args[0] ?? ''}`;
        const result = await fault.strike(phone, step, proceed);
        if (phone.engine !== engine) resolve(null);
        return result;
      };
      work().then(resolve, reject);
    });
    phone.interceptor = interceptor;
    if (fault.aftermath) phone.kill();
    fault.aftermath?.(phone, flushed, stepIndex);
    return phone.engine === engine ? 'ended' : 'killed';
  };

  await trial(endure).catch((error: Error) => {
    error.message = `With ${fault.name} at step ${stepIndex} (${struckAt ?? 'after the last'}): ${error.message}`;
    throw error;
  });
  // sql.js can have 4,096 files open, and a sweep has more trials than that.
  tried?.kill();
  return struckAt !== undefined;
}

/** Moves the fault on by a step for each trial, until one ends untouched. Returns how many struck. */
export async function atEveryStep(fault: Fault, trial: (endure: Endure) => Promise<void>) {
  const struck: boolean[] = [];
  while (struck.at(-1) ?? true) {
    const steps = Array.from({ length: TRIALS_AT_ONCE }, (_, index) => struck.length + index);
    struck.push(...(await Promise.all(steps.map((step) => tryStep(fault, step, trial)))));
  }
  return struck.filter(Boolean).length;
}
