import type { PreparedPage } from '@/domain/engine';
import type { PixelSize } from '@/domain/geometry';
import type { ScanFilter, ScanOutput } from '@/domain/scan';

import { POINTS_PER_INCH } from '../../paperSizes';
import { scaleSize, type PageLayout } from './layout';

const LEVELS = {
  full: { tonesDpi: 200, bwDpi: 300, pdfQuality: 78, fileQuality: 88 },
  email: { tonesDpi: 130, bwDpi: 200, pdfQuality: 55, fileQuality: 60 },
};
// One bit cannot hold a soft edge, so a coarse photo is enlarged first to keep its letters' shapes.
const MOST_BW_ENLARGEMENT = 3;
// The largest texture that every phone can draw on.
const LONGEST_SIDE_PX = 4096;

export interface OutputPlan {
  size: PixelSize;
  encoding: PreparedPage['encoding'];
  /** 0–100. */
  jpegQuality: number;
}

export function planOutput(layout: PageLayout, filter: ScanFilter, output: ScanOutput): OutputPlan {
  const level = LEVELS[output.size];
  const pdfEncoding = filter === 'bw' ? 'ccitt' : 'jpeg';
  const encoding = output.format === 'pdf' ? pdfEncoding : output.format;
  const dpi = filter === 'bw' ? level.bwDpi : level.tonesDpi;
  const atDpi = {
    widthPx: Math.ceil((layout.widthPt * dpi) / POINTS_PER_INCH),
    heightPx: Math.ceil((layout.heightPt * dpi) / POINTS_PER_INCH),
  };
  const own = scaleSize(layout, encoding === 'ccitt' ? MOST_BW_ENLARGEMENT : 1);
  const keepsOwn = output.format !== 'pdf' && output.size === 'full';
  const size = keepsOwn || own.widthPx < atDpi.widthPx ? own : atDpi;
  return {
    size: scaleSize(size, Math.min(1, LONGEST_SIDE_PX / Math.max(size.widthPx, size.heightPx))),
    encoding,
    jpegQuality: output.format === 'pdf' ? level.pdfQuality : level.fileQuality,
  };
}
