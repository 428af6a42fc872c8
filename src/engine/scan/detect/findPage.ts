import { isValidCrop, WHOLE_PHOTO, type PixelSize } from '@/domain/geometry';
import type { Detection } from '@/domain/scan';
import type { Task } from '@/domain/task';
import type { Pixels } from '@/engine/graphics/pixels';

import { findCandidates, type Candidate } from './candidates';
import { isAlreadyFlat, toCorners, wouldCutPrint } from './crop';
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
// The whole photo loses nothing, so this close behind in rank it wins if it is the surer.
const NEAR_TIE = 1;

const FLAT: Detection = { corners: WHOLE_PHOTO, isSure: true };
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

async function pickBest(candidates: Candidate[], task: Task) {
  const judged: (Candidate & { rank: number; confidence: number })[] = [];
  await inSlices(task, 0, candidates.length, (index) => {
    const { rank, confidence } = score(weights, candidates[index].cues);
    judged.push({ ...candidates[index], rank, confidence });
  });
  const best = judged.reduce((a, b) => (b.rank > a.rank ? b : a));
  const whole = judged[judged.length - 1];
  return best.rank - whole.rank < NEAR_TIE && whole.confidence > best.confidence ? whole : best;
}

/** Proposes outlines on a small copy, takes the best, and refines it at full size. */
export async function findPage(photo: Photo, task: Task): Promise<Detection> {
  const smallSize = smallCopySize(photo);
  if (!smallSize) return UNSURE;
  await task.giveWay();
  const small = photo.read(smallSize);

  const candidates = await findCandidates(small, task);
  const { outline, confidence, inkOutside } = await pickBest(candidates, task);
  if (confidence < MIN_CONFIDENCE || wouldCutPrint(small, outline.corners)) return UNSURE;
  if (isAlreadyFlat(small, outline.corners, inkOutside)) return FLAT;

  await task.giveWay();
  const large = photo.widthPx > small.widthPx ? photo.read(photo) : small;
  const corners = toCorners(large, await refineCorners(small, large, outline, task));
  return isValidCrop(corners) ? { corners, isSure: true } : UNSURE;
}
