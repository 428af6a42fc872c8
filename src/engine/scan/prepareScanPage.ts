import type { PageRecipe, PreparedPage } from '@/domain/engine';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { ScanOutput } from '@/domain/scan';
import type { Task } from '@/domain/task';
import { encodePixels } from '@/engine/graphics/encode';
import { decodeImage } from '@/engine/graphics/pixels';

import { drawPage } from './render/drawPage';
import { layOutPage } from './render/layout';
import { planOutput } from './render/outputPlan';

export async function prepareScanPage(
  { files, graphics }: Pick<EnginePorts, 'files' | 'graphics'>,
  page: PageRecipe,
  output: ScanOutput,
  target: StoredPath,
  task: Task,
): Promise<PreparedPage> {
  const layout = layOutPage(page.corners, page.sourceSize, page.rotation);
  const { size, jpegQuality } = planOutput(layout, page.filter, output);
  const encoding = output.format === 'png' ? 'png' : 'jpeg';
  const photo = decodeImage(graphics, await files.read(page.sourcePath));
  try {
    await task.giveWay();
    const bytes = encodePixels(
      graphics,
      drawPage(graphics, photo, layout, size, page.filter),
      encoding,
      jpegQuality,
    );
    await files.write(target, bytes);
    return {
      ...size,
      widthPt: layout.widthPt,
      heightPt: layout.heightPt,
      path: target,
      sizeBytes: bytes.length,
      encoding,
    };
  } finally {
    photo.dispose();
  }
}
