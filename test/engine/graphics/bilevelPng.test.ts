import { expect, test } from 'vitest';

import { toGrey } from '@/engine/graphics/bilevel';
import { encodeBilevelPng } from '@/engine/graphics/bilevelPng';
import { createTask } from '@/utils/task';

import { decode } from '../../../dev/samples/pictures';
import { everyRun } from '../../support/everyRun';
import { graphics } from '../../support/litPages';

test('a black and white PNG is one bit deep and decodes to the same pixels', async () => {
  const picture = everyRun(301);
  const png = await encodeBilevelPng(graphics, picture, createTask());
  const { widthPx, rgba } = await decode(png);
  const { grey } = await toGrey(picture, createTask());
  expect([png[24], widthPx]).toEqual([1, 301]);
  expect(grey.findIndex((level, at) => level !== rgba[at * 4])).toBe(-1);
});
