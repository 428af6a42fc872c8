import { type Corners, isValidCrop, type PhotoPoint } from './geometry';
import type { Rotation } from './scan';

/** Handles 0–3 are the corners, and 4–7 the middles of the sides that start at them. */
export const HANDLE_COUNT = 8;

// Each function is a worklet, since the drag runs on the UI thread. One must follow those it calls.

function insidePhoto(x: number, y: number): PhotoPoint {
  'worklet';
  return [Math.min(1, Math.max(0, x)), Math.min(1, Math.max(0, y))];
}

export function between(from: PhotoPoint, to: PhotoPoint, share: number): PhotoPoint {
  'worklet';
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

export function handlePoint(corners: Corners, handle: number): PhotoPoint {
  'worklet';
  return handle < 4
    ? corners[handle]
    : between(corners[handle % 4], corners[(handle + 1) % 4], 0.5);
}

/** Slides a side's end along its neighbouring side, so that the other sides keep their lines. */
function slideEnd(end: PhotoPoint, neighbour: PhotoPoint, normal: PhotoPoint, drag: PhotoPoint) {
  'worklet';
  const span = (neighbour[0] - end[0]) * normal[0] + (neighbour[1] - end[1]) * normal[1];
  const [x, y] = between(end, neighbour, (drag[0] * normal[0] + drag[1] * normal[1]) / span);
  return insidePhoto(x, y);
}

/** The crop after a handle is dragged, or null where it would cross itself or collapse. */
export function dragHandle(corners: Corners, handle: number, drag: PhotoPoint): Corners | null {
  'worklet';
  const moved: [PhotoPoint, PhotoPoint, PhotoPoint, PhotoPoint] = [...corners];
  const first = corners[handle % 4];
  if (handle < 4) {
    moved[handle] = insidePhoto(first[0] + drag[0], first[1] + drag[1]);
  } else {
    const second = corners[(handle + 1) % 4];
    const normal: PhotoPoint = [first[1] - second[1], second[0] - first[0]];
    moved[handle % 4] = slideEnd(first, corners[(handle + 3) % 4], normal, drag);
    moved[(handle + 1) % 4] = slideEnd(second, corners[(handle + 2) % 4], normal, drag);
  }
  return isValidCrop(moved) ? moved : null;
}

/** The same crop on the photo turned clockwise, again starting from the top left. */
export function turnCorners(corners: Corners, rotation: Rotation): Corners {
  const turn = ([x, y]: PhotoPoint): PhotoPoint => [1 - y, x];
  let turned = corners;
  for (let degrees = 0; degrees < rotation; degrees += 90) {
    turned = [turn(turned[3]), turn(turned[0]), turn(turned[1]), turn(turned[2])];
  }
  return turned;
}
