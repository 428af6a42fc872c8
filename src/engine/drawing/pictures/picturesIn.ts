import type { Box, Drawn, Picture } from '@/domain/drawing';

import { scaleOf } from '../matrix';
import { uncroppedBox } from '../play';

/** Every picture among some items, with the longest side at which it shows. */
export function picturesIn(items: readonly Drawn[]): Map<Picture, number> {
  const found = new Map<Picture, number>();

  function add(picture: Picture, { widthPt, heightPt }: Box, scale: number) {
    const sidePt = Math.max(Math.abs(widthPt), Math.abs(heightPt)) * scale;
    found.set(picture, Math.max(found.get(picture) ?? 0, sidePt || 0));
  }

  function search(among: readonly Drawn[], scale: number) {
    for (let index = 0; index < among.length; index++) {
      const item = among[index];
      if (item.kind === 'group')
        search(item.items, scale * (item.matrix ? scaleOf(item.matrix) : 1));
      else if (item.kind === 'picture') add(item.picture, uncroppedBox(item), scale);
      else if (item.kind === 'path' && typeof item.fill === 'object') {
        if (item.fill.kind === 'picture') add(item.fill.picture, item.fill.box, scale);
      }
    }
  }

  search(items, 1);
  return found;
}

/** Tells apart the ways in which one file is recoloured. */
export const effectsOf = ({ colorMatrix, clearColor = '' }: Picture) =>
  (colorMatrix?.join() ?? '') + clearColor;
