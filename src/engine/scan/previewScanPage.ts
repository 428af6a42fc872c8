import type { PreviewRequest } from '@/domain/engine';
import type { Task } from '@/domain/task';
import { toHalfSizeGrey } from '@/engine/graphics/bilevel';
import { encodePixels } from '@/engine/graphics/encode';

import { createPageDrawer } from './render/drawPage';
import { layOutPage, scaleSize } from './render/layout';
import { withPhoto, type RenderPorts } from './render/withPhoto';

// About as many pixels as a page has on a phone's screen.
const LONG_SIDE_PX = 1280;
const JPEG_QUALITY = 88;

export function previewScanPage(
  ports: RenderPorts,
  request: PreviewRequest,
  task: Task,
): Promise<void> {
  const { files, graphics } = ports;
  return withPhoto(ports, request.photoPath, task, async (photo) => {
    const photoSize = { widthPx: photo.width(), heightPx: photo.height() };
    const layout = layOutPage(request.corners, photoSize, 0);
    const size = scaleSize(layout, LONG_SIDE_PX / Math.max(layout.widthPx, layout.heightPx));
    const draw = createPageDrawer({ graphics, photo, layout, task });
    for (const { filter, path } of request.targets) {
      // At screen size one bit would look far rougher than the export, so B&W is drawn finer.
      const drawn = await draw(filter, filter === 'bw' ? scaleSize(size, 2) : size);
      const pixels = 'rows' in drawn ? await toHalfSizeGrey(drawn, task) : drawn;
      await task.checkpoint();
      await files.write(path, encodePixels(graphics, pixels, 'jpeg', JPEG_QUALITY));
      request.onWritten(filter, size);
    }
  });
}
