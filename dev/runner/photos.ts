import type { StoredPath } from '@/domain/ports/files';
import { cropOf } from '@/domain/scan';

import type { Workbench } from './workbench';

export async function takePhotoIn({ engine, takeIn, freshPath }: Workbench, input: string) {
  const sourcePath = freshPath();
  return { sourcePath, sourceSize: await engine.takePhotoIn(await takeIn(input), sourcePath) };
}

export async function findCorners({ engine, task, freshPath }: Workbench, sourcePath: StoredPath) {
  const workingCopy = freshPath();
  await engine.reducePhoto(sourcePath, workingCopy);
  return cropOf(await engine.detectCorners(workingCopy, task)).corners;
}
