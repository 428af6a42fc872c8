import { expect, test } from 'vitest';

import { WHOLE_PHOTO, type Corners } from '@/domain/geometry';
import { layOutPage } from '@/engine/scan/render/layout';
import { planOutput } from '@/engine/scan/render/outputPlan';

const PHOTO = { widthPx: 3024, heightPx: 4032 };
const A4 = { widthPt: 595, heightPt: 842 };

/** Where a pinhole camera shows a sheet's corners. Angles are degrees; the lens is in 35 mm terms. */
function view(widthMm: number, heightMm: number, { pitch = 0, yaw = 0, lensMm = 26, shakePx = 0 }) {
  const focalPx = (lensMm / 43.27) * Math.hypot(PHOTO.widthPx, PHOTO.heightPx);
  const distanceMm = (focalPx * Math.max(widthMm, heightMm)) / 2200;
  const [tilt, turn] = [pitch, yaw].map((degrees) => (degrees * Math.PI) / 180);
  return WHOLE_PHOTO.map(([across, down], index) => {
    const [u, v] = [(across - 0.5) * widthMm, (down - 0.5) * heightMm];
    const x = u * Math.cos(turn) - v * Math.sin(tilt) * Math.sin(turn);
    const depth = distanceMm - u * Math.sin(turn) - v * Math.sin(tilt) * Math.cos(turn);
    return [
      0.5 + ((focalPx * x) / depth + shakePx * Math.sin(index * 5 + 1)) / PHOTO.widthPx,
      0.5 +
        ((focalPx * v * Math.cos(tilt)) / depth + shakePx * Math.cos(index * 9)) / PHOTO.heightPx,
    ];
  }) as unknown as Corners;
}

test.each([
  ['head on', {}],
  ['head on, with shaky corners', { shakePx: 10 }],
  ['tilted one way', { pitch: 35 }],
  ['tilted one way, with shaky corners', { pitch: 35, shakePx: 10 }],
  ['tilted both ways', { pitch: 40, yaw: 20, shakePx: 5 }],
  ['through a 2× lens', { pitch: 35, yaw: 20, lensMm: 52 }],
  ['through an ultra-wide lens', { pitch: 25, yaw: 20, lensMm: 15 }],
])('an A4 sheet seen %s measures 595 × 842 pt', (_, pose) => {
  expect(layOutPage(view(210, 297, pose), PHOTO, 0)).toMatchObject(A4);
});

test('a tilted Letter sheet is Letter, and is not taken for A4', () => {
  expect(layOutPage(view(215.9, 279.4, { pitch: 30 }), PHOTO, 0)).toMatchObject({
    widthPt: 612,
    heightPt: 792,
  });
});

test('a sheet that lies or is turned on its side is landscape', () => {
  const landscape = { widthPt: 842, heightPt: 595 };
  expect(layOutPage(view(297, 210, { pitch: 20 }), PHOTO, 0)).toMatchObject(landscape);
  expect(layOutPage(view(210, 297, { pitch: 20 }), PHOTO, 270)).toMatchObject(landscape);
});

test('a receipt keeps its narrow shape inside A4', () => {
  const { widthPt, heightPt } = layOutPage(view(80, 200, { pitch: 30, yaw: 10 }), PHOTO, 0);
  expect(heightPt).toBe(842);
  expect(heightPt / widthPt).toBeCloseTo(2.5, 1);
});

test('a long receipt grows past A4 and stays 80 mm wide', () => {
  const { widthPt, heightPt } = layOutPage(view(80, 640, {}), PHOTO, 0);
  expect(widthPt).toBeCloseTo(226.8, 1);
  expect(heightPt).toBeCloseTo(8 * widthPt, 1);
});

test('corners that cross over are refused in plain words', () => {
  const [a, b, c, d] = WHOLE_PHOTO;
  expect(() => layOutPage([a, c, b, d], PHOTO, 0)).toThrow(
    expect.objectContaining({ reason: expect.stringContaining('Crop that page again') }),
  );
});

test('a full page goes into a PDF at 200 dpi, or 300 in B&W, and into a JPEG with all its pixels', () => {
  const photo = { widthPx: 2828, heightPx: 4000 };
  const layout = layOutPage(WHOLE_PHOTO, photo, 0);
  const pdf = { format: 'pdf', size: 'full' } as const;
  expect(planOutput(layout, 'enhance', pdf).size).toEqual({ widthPx: 1653, heightPx: 2339 });
  expect(planOutput(layout, 'bw', pdf).size).toEqual({ widthPx: 2480, heightPx: 3509 });
  expect(planOutput(layout, 'bw', { format: 'jpeg', size: 'full' }).size).toEqual(photo);
});
