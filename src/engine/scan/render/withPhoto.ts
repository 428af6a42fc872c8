import type { SkImage } from '@shopify/react-native-skia';

import type { Files, StoredPath } from '@/domain/ports/files';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';
import { decodeImage } from '@/engine/graphics/pixels';

export interface RenderPorts {
  files: Pick<Files, 'read' | 'write'>;
  graphics: Graphics;
}

export async function withPhoto<Result>(
  { files, graphics }: RenderPorts,
  path: StoredPath,
  task: Task,
  draw: (photo: SkImage) => Promise<Result>,
): Promise<Result> {
  const bytes = await files.read(path);
  await task.giveWay();
  const photo = decodeImage(graphics, bytes);
  try {
    return await draw(photo);
  } finally {
    photo.dispose();
  }
}
