import type { SkPicture } from '@shopify/react-native-skia';

import type { Drawn } from '@/domain/drawing';
import type { EnginePorts } from '@/domain/ports';
import type { Task } from '@/domain/task';

// Photos are sharp at the usual zoom on a dense screen. All else is outlines, and sharp at any.
const PICTURE_PX_PER_PT = 4.5;

/** As drawing commands, which the UI thread plays again at each frame. */
export async function recordItems(
  ports: EnginePorts,
  items: Drawn[],
  task: Task,
): Promise<SkPicture> {
  const { withPainter } = await import('@/engine/drawing/paint/painter');
  return withPainter(
    ports,
    items,
    PICTURE_PX_PER_PT,
    (paint) => {
      const recorder = ports.graphics.skia.PictureRecorder();
      paint(recorder.beginRecording());
      const picture = recorder.finishRecordingAsPicture();
      recorder.dispose();
      return picture;
    },
    task,
  );
}
