import type { PageRecipe } from '@/domain/engine';
import type { ScanOutput } from '@/domain/scan';

import { layOutPage } from './render/layout';
import { planOutput } from './render/outputPlan';

const BYTES_PER_PIXEL = { ccitt: 0.007, jpeg: 0.12, png: 1 };

export function estimateScanPage(page: PageRecipe, output: ScanOutput): number {
  const layout = layOutPage(page.corners, page.sourceSize, page.rotation);
  const { size, encoding } = planOutput(layout, page.filter, output);
  return Math.round(size.widthPx * size.heightPx * BYTES_PER_PIXEL[encoding]);
}
