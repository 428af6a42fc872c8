import { rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Engine } from '@/domain/engine';
import { AppError, hasCode } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import { createEngine } from '@/engine/createEngine';
import { takeIn } from '@/services/storage/takeIn';
import { createTask } from '@/utils/task';

import { loadNodePdfium } from '../standins/node/pdfReader';
import { createNodeEnginePorts } from '../standins/node/ports';

/** The production engine on temporary storage, with a way in and a way out for files. */
export interface Workbench {
  engine: Engine;
  files: Files;
  task: Task;
  freshPath(): StoredPath;
  takeIn(input: string): Promise<StoredPath>;
  /** Copies files to a new folder under `--out`, and gives their paths. */
  handOut(outputs: { path: StoredPath; fileName: string }[]): Promise<string[]>;
  /** Erases the temporary storage. The workbench stays usable. */
  clear(): Promise<void>;
}

// npm runs a script in the project's root, wherever it was typed.
const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

async function makeUnusedFolder(parent: string): Promise<string> {
  for (let number = 0; ; number++) {
    const folder = join(parent, String(number));
    // Gives nothing when the folder was already there.
    if (await fs.mkdir(fromCaller(folder), { recursive: true })) return folder;
  }
}

export async function openWorkbench(outFolder: string): Promise<Workbench> {
  const root = await fs.mkdtemp(join(tmpdir(), 'deckle-engine-'));
  // Loading code is the process's start-up, and no part of a result's time.
  const [ports] = await Promise.all([
    createNodeEnginePorts(root),
    loadNodePdfium(),
    import('@/engine/pdf/assembleScanPdf'),
  ]);
  process.once('exit', () => rmSync(root, { recursive: true, force: true }));
  let pathCount = 0;
  const freshPath = (): StoredPath => `data/${pathCount++}`;

  return {
    engine: createEngine(ports),
    files: ports.files,
    // There is no screen to wait for.
    task: createTask({ waitForTurn: async () => {} }),
    freshPath,
    async takeIn(input) {
      const path = freshPath();
      try {
        await takeIn(
          ports.files,
          { uri: pathToFileURL(fromCaller(input)).href, name: input },
          path,
        );
      } catch (error) {
        if (hasCode(error, 'overLimit') || hasCode(error, 'notEnoughSpace')) throw error;
        throw new AppError('missing', 'There is no readable file at this path.', error);
      }
      return path;
    },
    async handOut(outputs) {
      try {
        const folder = await makeUnusedFolder(outFolder);
        for (const { path, fileName } of outputs) {
          const stored = fileURLToPath(ports.files.uriOf(path));
          await fs.copyFile(stored, fromCaller(join(folder, fileName)));
        }
        return outputs.map(({ fileName }) => join(folder, fileName));
      } catch (error) {
        throw new AppError('cannotSave', `Nothing can be written under ${outFolder}.`, error);
      }
    },
    clear: () => fs.rm(join(root, 'data'), { recursive: true, force: true }),
  };
}
