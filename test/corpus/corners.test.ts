import { describe, expect, test } from 'vitest';

import { isValidCrop } from '@/domain/geometry';

import { areaOf, iou } from '../../dev/bench/corners/overlap';
import { detectAll, readTrueCorners } from '../../dev/bench/corners/photos';
import { mean, median } from '../../dev/bench/harness';

describe('the first crop', () => {
  test('has a mean IoU of 0.94, with nine photos in ten at 0.90 or more', async () => {
    const truth = await readTrueCorners();
    const photos = await detectAll('photos');
    const overlaps = photos.map(({ name, detection }) =>
      iou(detection.corners, truth[name].corners),
    );
    expect(photos.filter(({ detection }) => !isValidCrop(detection.corners))).toEqual([]);
    expect(mean(overlaps)).toBeGreaterThanOrEqual(0.94);
    expect(mean(overlaps.map((overlap) => Number(overlap >= 0.9)))).toBeGreaterThanOrEqual(0.9);
  });

  // Some of these show a strip of desk or of a facing page, which may go.
  test('keeps most pictures that a page fills whole, and only trims the rest', async () => {
    const kept = (await detectAll('lighting')).map(({ detection }) => areaOf(detection.corners));
    expect(median(kept)).toBe(1);
    expect(Math.min(...kept)).toBeGreaterThan(0.7);
  });
});
