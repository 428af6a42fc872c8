import type { Task } from '@/domain/task';
import type { Pixels } from '@/engine/graphics/pixels';

import { CELL_PX, summariseCells, type Cells } from './cells';
import { halve, pixelAt, splitColours, type Colour, type ColourPlanes } from './colours';
import { findEdges, type Edges } from './edges';
import { measureEnclosure } from './enclosure';
import { choosePalette } from './palette';

/** All that is measured once on the small copy, for the later steps to look up. */
export interface Survey extends Cells {
  planes: ColourPlanes;
  edges: Edges;
  /** Found at half size, where a blurred or faint edge rises above the noise. */
  softEdges: Edges;
  enclosure: Float32Array;
  palette: Colour[];
}

export async function surveyPhoto(small: Pixels, task: Task): Promise<Survey> {
  const planes = await splitColours(small, task);
  const edges = await findEdges(planes, task);
  const softEdges = await findEdges(await halve(planes, task), task);
  const { ground, ink } = await summariseCells(planes, edges, task);
  const enclosure = await measureEnclosure(ground, task);
  const palette = await choosePalette(ground, task);
  return { planes, edges, softEdges, ground, ink, enclosure, palette };
}

export const cellAt = ({ ground }: Survey, x: number, y: number) =>
  pixelAt(ground, x / CELL_PX, y / CELL_PX);
