import { describe, expect, it } from 'vitest';

import type { PictureMark } from '@/domain/marks';
import { draggedMark, partUnder } from '@/hooks/viewer/markup/grips';

const PAGE = { pageIndex: 0, left: 0, top: 0, widthPt: 600, heightPt: 800, unitsPerPt: 0.5 };
const VIEW = { zoom: 1, scrollX: 0, scrollY: 0 };
// 20 by 10 on the screen, with its middle at 110, 105.
const INITIALS: PictureMark = {
  id: 'initials',
  kind: 'signature',
  pageIndex: 0,
  picturePath: 'data/initials.png',
  box: { leftPt: 200, topPt: 200, widthPt: 40, heightPt: 20 },
};

describe('a mark that is smaller than a finger', () => {
  it.each([
    ['body', 110, 105],
    ['body', 88, 83],
    ['corner', 126, 116],
    ['corner', 145, 135],
    [null, 80, 105],
  ])('is taken by its %s at %i, %i', (part, x, y) => {
    expect(partUnder(PAGE, VIEW, INITIALS, { x, y })).toBe(part);
  });

  it('keeps its proportions when its corner is dragged, and cannot be turned inside out', () => {
    const doubled = { ...INITIALS.box, widthPt: 80, heightPt: 40 };
    expect(draggedMark(PAGE, INITIALS, 'corner', [50, 0]).box).toEqual(doubled);
    expect(draggedMark(PAGE, INITIALS, 'corner', [-300, -300]).box.widthPt).toBe(12);
  });

  it('stops at the edge of its page', () => {
    const { box } = draggedMark(PAGE, INITIALS, 'body', [-900, 900]);
    expect(box).toMatchObject({ leftPt: 0, topPt: 780 });
  });
});
