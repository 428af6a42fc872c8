import type { Face } from '@/domain/ports/fonts';

// Written by `npm run fonts`: for each face, the lengths in base 36 of the stretches of code
// points that it lacks and has, in turn.
import STRETCHES from './faceCoverage.json';

const boundsByFace = new Map<Face, number[]>();

function boundsOf(face: Face) {
  let bounds = boundsByFace.get(face);
  if (!bounds) {
    let codePoint = 0;
    bounds = STRETCHES[face].split(' ').map((length) => (codePoint += parseInt(length, 36)));
    boundsByFace.set(face, bounds);
  }
  return bounds;
}

/** Answers from a table, so that no font need be loaded. */
export function hasGlyph(face: Face, codePoint: number): boolean {
  const bounds = boundsOf(face);
  let passed = 0;
  let high = bounds.length;
  while (passed < high) {
    const middle = (passed + high) >> 1;
    if (bounds[middle] <= codePoint) passed = middle + 1;
    else high = middle;
  }
  return passed % 2 === 1;
}
