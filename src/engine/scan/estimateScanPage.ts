import type { PageRecipe } from '@/domain/engine';
import type { ScanOutput } from '@/domain/scan';

import { layOutPage } from './render/layout';
import { planOutput } from './render/outputPlan';

// Fitted to full pages of print: the bytes of a one-megapixel page. More pixels add fewer bytes each.
const CCITT_BYTES = 15_000;
const PNG_BYTES = { original: 760_000, enhance: 380_000, grayscale: 145_000, bw: 16_000 };
const JPEG_BYTES = { original: 112_000, enhance: 118_000, grayscale: 112_000, bw: 150_000 };
const GROWTH = { ccitt: 0.5, jpeg: 0.7, png: 0.85 };
const JPEG_FIT = { quality: 78, growth: 0.38 };

export function estimateScanPage(page: PageRecipe, output: ScanOutput): number {
  const layout = layOutPage(page.corners, page.sourceSize, page.rotation);
  const { size, encoding, jpegQuality } = planOutput(layout, page.filter, output);
  const qualityGain = ((100 - JPEG_FIT.quality) / (100 - jpegQuality)) ** JPEG_FIT.growth;
  const bytes = {
    ccitt: CCITT_BYTES,
    png: PNG_BYTES[page.filter],
    jpeg: JPEG_BYTES[page.filter] * qualityGain,
  };
  return Math.round(bytes[encoding] * ((size.widthPx * size.heightPx) / 1e6) ** GROWTH[encoding]);
}
