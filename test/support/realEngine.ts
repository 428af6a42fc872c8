import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import type { StoredPath } from '@/domain/ports/files';
import type { RecodeOptions } from '@/domain/ports/photos';
import { createEngine } from '@/engine/createEngine';

import { createNodeEnginePorts } from '../../dev/standins/node/ports';

/** The production engine on a temporary folder that lasts for one test. */
export async function openRealEngine() {
  const root = await fs.mkdtemp(join(tmpdir(), 'deckle-test-'));
  onTestFinished(() => fs.rm(root, { recursive: true, force: true }));
  const ports = await createNodeEnginePorts(root);
  const recodes: RecodeOptions[] = [];
  let pathCount = 0;
  const freshPath = (): StoredPath => `data/${pathCount++}`;

  const engine = createEngine({
    ...ports,
    photoCodec: {
      recode(source, target, options) {
        recodes.push(options);
        return ports.photoCodec.recode(source, target, options);
      },
    },
  });

  async function store(bytes: Uint8Array) {
    const path = freshPath();
    await ports.files.write(path, bytes);
    return path;
  }

  async function takeIn(bytes: Uint8Array) {
    const sourcePath = freshPath();
    const sourceSize = await engine.takePhotoIn(await store(bytes), sourcePath);
    return { sourcePath, sourceSize, bytes: await ports.files.read(sourcePath) };
  }

  return { ...ports, root, engine, recodes, freshPath, store, takeIn };
}
