import type { Task } from '@/domain/task';

import { colourGap, meanColour, pixelAt, type Colour } from './colours';
import { squash } from './plane';
import { bestFirst } from './ranking';
import type { Segment } from './segments';
import { inSlices } from './slices';
import { cellAt, type Survey } from './survey';

/** A segment, rated as a piece of a page's border. */
export interface Border extends Segment {
  left: Colour;
  right: Colour;
  /** 0–1: high between two surfaces, low for lines of text, rules and grain. */
  promise: number;
}

// These bound the time on a photo full of pattern.
const MAX_RATED = 1500;
const MAX_KEPT = 320;
const SAMPLES = 6;
// Past the edge's own blur, and within a narrow margin.
const NEAR_PX = 3;
const FAR_PX = 5.5;

function lookBeside(survey: Survey, { line, start, lengthPx }: Segment, hand: number) {
  const { planes, edges } = survey;
  const outX = -line.dy * hand;
  const outY = line.dx * hand;
  const pixels: number[] = [];
  let roughness = 0;
  let enclosure = 0;
  for (let sample = 0.5; sample < SAMPLES; sample++) {
    const x = start.x + (line.dx * lengthPx * sample) / SAMPLES;
    const y = start.y + (line.dy * lengthPx * sample) / SAMPLES;
    const near = pixelAt(planes, x + outX * NEAR_PX, y + outY * NEAR_PX);
    const far = pixelAt(planes, x + outX * FAR_PX, y + outY * FAR_PX);
    pixels.push(near, far);
    roughness += (edges.strength[near] + edges.strength[far]) / 2 / SAMPLES;
    enclosure += survey.enclosure[cellAt(survey, x + outX * FAR_PX, y + outY * FAR_PX)] / SAMPLES;
  }
  return { colour: meanColour(planes, pixels), roughness, enclosure };
}

function rate(survey: Survey, segment: Segment): Border {
  const { line, start, end, lengthPx, strength } = segment;
  const left = lookBeside(survey, segment, -1);
  const right = lookBeside(survey, segment, 1);
  const standsOut = squash(strength, 1 + 2 * Math.min(left.roughness, right.roughness));
  const divides = squash(colourGap(left.colour, right.colour), 2 + strength / 2);
  const encloses = squash(
    Math.abs(left.enclosure - right.enclosure),
    4 + Math.min(left.enclosure, right.enclosure),
  );
  // White on white neither divides nor encloses, so each can only treble the rating.
  const promise = (standsOut * (1 + 2 * divides) * (1 + 2 * encloses)) / 9;
  return { line, start, end, lengthPx, strength, left: left.colour, right: right.colour, promise };
}

/** What some pieces of one edge are worth. Length counts by its root, or stripes would win. */
export function worthOf(pieces: Border[]): number {
  return Math.sqrt(
    pieces.reduce((sum, { promise, lengthPx }) => sum + promise * promise * lengthPx, 0),
  );
}

/** The segments that are most like a page's border, best first. */
export async function pickBorders(survey: Survey, segments: Segment[], task: Task) {
  const longest = bestFirst(segments, (segment) => segment.lengthPx).slice(0, MAX_RATED);
  const borders: Border[] = [];
  await inSlices(task, 0, longest.length, (index) => borders.push(rate(survey, longest[index])));
  return bestFirst(borders, (border) => border.promise * border.lengthPx).slice(0, MAX_KEPT);
}
