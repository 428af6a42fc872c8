import type { PageRecipe, PreparedPage } from '@/domain/engine';
import type { StoredPath } from '@/domain/ports/files';
import type { Graphics } from '@/domain/ports/graphics';
import type { ScanOutput } from '@/domain/scan';
import type { Task } from '@/domain/task';
import { toGrey } from '@/engine/graphics/bilevel';
import { encodeBilevelPng } from '@/engine/graphics/bilevelPng';
import { encodePixels } from '@/engine/graphics/encode';
import { encodeGroup4 } from '@/engine/pdf/ccitt';

import { createPageDrawer, type DrawnPage } from './render/drawPage';
import { layOutPage } from './render/layout';
import { planOutput, type OutputPlan } from './render/outputPlan';
import { withPhoto, type RenderPorts } from './render/withPhoto';

async function encodePage(graphics: Graphics, page: DrawnPage, plan: OutputPlan, task: Task) {
  if ('rows' in page && plan.encoding === 'ccitt') return encodeGroup4(page, task);
  if ('rows' in page && plan.encoding === 'png') return encodeBilevelPng(graphics, page, task);
  const pixels = 'rows' in page ? await toGrey(page, task) : page;
  await task.giveWay();
  return encodePixels(graphics, pixels, plan.encoding === 'png' ? 'png' : 'jpeg', plan.jpegQuality);
}

export async function prepareScanPage(
  ports: RenderPorts,
  page: PageRecipe,
  output: ScanOutput,
  target: StoredPath,
  task: Task,
): Promise<PreparedPage> {
  const { files, graphics } = ports;
  const layout = layOutPage(page.corners, page.sourceSize, page.rotation);
  const plan = planOutput(layout, page.filter, output);
  const drawn = await withPhoto(ports, page.sourcePath, task, (photo) =>
    createPageDrawer({ graphics, photo, layout, task })(page.filter, plan.size),
  );
  const bytes = await encodePage(graphics, drawn, plan, task);
  await task.checkpoint();
  await files.write(target, bytes);
  return {
    ...plan.size,
    widthPt: layout.widthPt,
    heightPt: layout.heightPt,
    path: target,
    sizeBytes: bytes.length,
    encoding: plan.encoding,
  };
}
