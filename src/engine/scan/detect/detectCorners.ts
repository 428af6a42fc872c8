import type { PixelSize } from '@/domain/geometry';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Detection } from '@/domain/scan';
import type { Task } from '@/domain/task';
import { decodeImage, readScaled } from '@/engine/graphics/pixels';

import { findPage } from './findPage';

/** Finds the page in a photo's working copy. */
export async function detectCorners(
  { files, graphics }: Pick<EnginePorts, 'files' | 'graphics'>,
  photoPath: StoredPath,
  task: Task,
): Promise<Detection> {
  const bytes = await files.read(photoPath);
  await task.giveWay();
  const image = decodeImage(graphics, bytes);
  try {
    const read = (size: PixelSize) => readScaled(graphics, image, size);
    return await findPage({ widthPx: image.width(), heightPx: image.height(), read }, task);
  } finally {
    image.dispose();
  }
}
