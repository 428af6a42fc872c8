import { boundsOf } from '@/domain/markGeometry';
import type { Ink } from '@/domain/marks';
import type { Size } from '@/utils/fit';

/** Centres ink on a pad, and shrinks it if it must. Turning the phone then hides none of it. */
export function refit(ink: Ink, pad: Size): Ink {
  if (ink.strokes.length === 0) return ink;
  const { leftPt, topPt, widthPt, heightPt } = boundsOf({
    ...ink,
    kind: 'ink',
    id: '',
    pageIndex: 0,
  });
  const scale = Math.min(1, pad.width / widthPt, pad.height / heightPt);
  const strokes = ink.strokes.map((stroke) =>
    stroke.map(
      ([x, y]) =>
        [
          pad.width / 2 + (x - leftPt - widthPt / 2) * scale,
          pad.height / 2 + (y - topPt - heightPt / 2) * scale,
        ] as const,
    ),
  );
  return { ...ink, strokes };
}
