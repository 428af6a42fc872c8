import { describe, expect, test } from 'vitest';

import { isValidCrop, WHOLE_PHOTO } from '@/domain/geometry';
import type { Pixels } from '@/engine/graphics/pixels';
import { findPage } from '@/engine/scan/detect/findPage';
import { createTask } from '@/utils/task';

import { clip, iou } from '../../../../dev/bench/corners/overlap';
import type { Recipe } from '../../../../dev/bench/corners/scenes/recipe';
import { drawScene } from '../../../../dev/bench/corners/scenes/scene';

// The scorer was fitted on none of these.
const SEEDS = [1, 2, 3, 4];
const PLAIN: Recipe = {
  paper: 'letter',
  desk: 'wood',
  framing: 'near',
  hasClutter: false,
  hasUnderlay: false,
  hasHand: false,
};

/** A scene is drawn at the small copy's size, so it stands for both copies. */
const detect = (pixels: Pixels, task = createTask()) =>
  findPage({ ...pixels, read: () => pixels }, task);

describe('findPage', () => {
  test.each<[string, Partial<Recipe>]>([
    ['white paper on a white desk', { desk: 'white' }],
    ['a page on patterned cloth', { desk: 'cloth' }],
    ['a distant page among clutter', { framing: 'far', hasClutter: true }],
    ['a page with a thumb on its edge', { hasHand: true }],
    ['a page with pictures printed near its edges', { paper: 'magazine' }],
    ['a card on a white desk', { paper: 'card', desk: 'white' }],
    ['a narrow receipt', { paper: 'receipt' }],
    ['a folded leaflet', { paper: 'leaflet' }],
    ['both pages of an open notebook', { paper: 'spread' }],
    ['a page that nearly fills the photo', { framing: 'tight' }],
    ['a page that runs out of the photo', { framing: 'leaving' }],
  ])('finds %s', async (_, recipe) => {
    for (const seed of SEEDS) {
      const scene = drawScene(seed, { ...PLAIN, ...recipe });
      const { corners, isSure } = await detect(scene.pixels);
      expect(iou(corners, clip(scene.corners, WHOLE_PHOTO)), `seed ${seed}`).toBeGreaterThan(0.9);
      expect(isSure).toBe(true);
      expect(isValidCrop(corners)).toBe(true);
    }
  });

  test.each(['letter', 'magazine', 'notes'] as const)(
    'keeps a flat page whole: %s',
    async (paper) => {
      for (const seed of SEEDS) {
        const { pixels } = drawScene(seed, { paper, framing: 'flat' });
        expect(await detect(pixels), `seed ${seed}`).toEqual({
          corners: WHOLE_PHOTO,
          isSure: true,
        });
      }
    },
  );

  test('is unsure of a desk with no page on it, and keeps the whole photo', async () => {
    for (const seed of SEEDS) {
      const { pixels } = drawScene(seed, { ...PLAIN, framing: 'absent' });
      expect(await detect(pixels), `seed ${seed}`).toEqual({ corners: WHOLE_PHOTO, isSure: false });
    }
  });

  test('stops part way when it is cancelled', async () => {
    let checks = 0;
    const task = createTask({ isCancelled: () => ++checks > 100 });
    await expect(detect(drawScene(1, PLAIN).pixels, task)).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});
