import type { Drawn } from '@/domain/drawing';

import type { Canvas, Draw, Layer, Sheet } from './types';

const inOrder = (layers: Layer[]) =>
  layers
    .map((layer, index) => ({ ...layer, index }))
    .sort((one, other) => one.depth - other.depth || one.index - other.index)
    .map(({ item }) => item);

/** Floats behind the text, then the text, then the floats in front. */
export function drawnBy(draw: Draw, sheet?: Sheet): Drawn[] {
  const canvas: Canvas = { sheet, behind: [], items: [], front: [] };
  draw(canvas, 0, 0);
  return inOrder(canvas.behind).concat(canvas.items, inOrder(canvas.front));
}
