import type { PreviewRequest } from '@/domain/engine';
import type { EnginePorts } from '@/domain/ports';
import type { Task } from '@/domain/task';
import { encodePixels } from '@/engine/graphics/encode';
import { decodeImage } from '@/engine/graphics/pixels';

import { drawPage } from './render/drawPage';
import { layOutPage, scaleSize } from './render/layout';

export async function previewScanPage(
  { files, graphics }: Pick<EnginePorts, 'files' | 'graphics'>,
  request: PreviewRequest,
  task: Task,
): Promise<void> {
  const photo = decodeImage(graphics, await files.read(request.photoPath));
  try {
    const layout = layOutPage(
      request.corners,
      { widthPx: photo.width(), heightPx: photo.height() },
      0,
    );
    const size = scaleSize(layout, 1280 / Math.max(layout.widthPx, layout.heightPx));
    for (const { filter, path } of request.targets) {
      await task.giveWay();
      await files.write(
        path,
        encodePixels(graphics, drawPage(graphics, photo, layout, size, filter), 'jpeg', 85),
      );
      request.onWritten(filter, size);
    }
  } finally {
    photo.dispose();
  }
}
