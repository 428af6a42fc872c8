import type { DrawnPage } from '@/domain/drawing';

import { encodePixels } from '../../graphics/encode';
import type { DrawingPorts } from '../pdf/drawings';
import { paintPage } from './paintPage';

const QUALITY = 85;

/** On white, with its longer side this long. */
export async function drawnPageToJpeg(
  ports: DrawingPorts,
  page: DrawnPage,
  maxSidePx: number,
): Promise<Uint8Array> {
  const widthPx = maxSidePx * Math.min(1, page.widthPt / page.heightPt);
  return encodePixels(ports.graphics, await paintPage(ports, page, { widthPx }), 'jpeg', QUALITY);
}
