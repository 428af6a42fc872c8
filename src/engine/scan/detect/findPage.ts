import { isValidCrop, WHOLE_PHOTO, type PixelSize } from '@/domain/geometry';
import type { Detection } from '@/domain/scan';
import type { Task } from '@/domain/task';
import type { Pixels } from '@/engine/graphics/pixels';

import { findCandidates } from './candidates';
import { shareKept, toCorners, wouldCutPrint } from './crop';
import { refineCorners } from './refine';
import { score } from './scorer';
import weights from './scorerWeights.json';
import { inSlices } from './slices';

// A far-off page keeps a margin of a few pixels, and Hermes stays well under a second.
const SMALL_AREA_PX = 140_000;
// Anything narrower has no room for a page with a desk around it.
const MIN_SIDE_PX = 48;
const MAX_ELONGATION = 8;
// Log-odds. Below this, a crop is more often wrong than right.
const MIN_CONFIDENCE = 0;
// A page that takes up this much is already flat, and warping it would only blur it.
const FLAT_SHARE = 0.98;

const UNSURE: Detection = { corners: WHOLE_PHOTO, isSure: false };

/** The size of the copy that the page is looked for in. Null when a photo cannot hold one. */
export function smallCopySize({ widthPx, heightPx }: PixelSize): PixelSize | null {
  const shortPx = Math.min(widthPx, heightPx);
  if (shortPx < MIN_SIDE_PX || Math.max(widthPx, heightPx) > shortPx * MAX_ELONGATION) return null;
  const scale = Math.sqrt(SMALL_AREA_PX / (widthPx * heightPx));
  return { widthPx: Math.round(widthPx * scale), heightPx: Math.round(heightPx * scale) };
}

export interface Photo extends PixelSize {
  /** The photo's pixels at its own size, or at `smallCopySize`. */
  read(size: PixelSize): Pixels;
}

/** Proposes outlines on a small copy, takes the one that scores best, and refines it at full size. */
export async function findPage(photo: Photo, task: Task): Promise<Detection> {
  const smallSize = smallCopySize(photo);
  if (!smallSize) return UNSURE;
  await task.giveWay();
  const small = photo.read(smallSize);

  const candidates = await findCandidates(small, task);
  let best = { outline: candidates[0].outline, rank: -Infinity, confidence: -Infinity };
  await inSlices(task, 0, candidates.length, (index) => {
    const { outline, cues } = candidates[index];
    const { rank, confidence } = score(weights, cues);
    if (rank > best.rank) best = { outline, rank, confidence };
  });
  if (best.confidence < MIN_CONFIDENCE || wouldCutPrint(small, best.outline.corners)) return UNSURE;
  if (shareKept(toCorners(small, best.outline.corners)) > FLAT_SHARE)
    return { corners: WHOLE_PHOTO, isSure: true };

  await task.giveWay();
  const large = photo.widthPx > small.widthPx ? photo.read(photo) : small;
  const corners = toCorners(large, await refineCorners(small, large, best.outline, task));
  return isValidCrop(corners) ? { corners, isSure: true } : UNSURE;
}
