import { expect, test, vi } from 'vitest';

import { openFace } from '@/engine/fonts/faces';
import { glyphsOf } from '@/engine/typeset/glyphs';
import { shapeItems } from '@/engine/typeset/shapeAhead';
import { createTypesetter } from '@/engine/typeset/typesetter';
import { createTask } from '@/utils/task';

import { packagedFonts } from '../../../dev/standins/node/fonts';

test('new words are shaped with a pause after each, and not again in layout or drawing', async () => {
  const fonts = { ...packagedFonts };
  const typesetter = createTypesetter(fonts);
  const face = openFace(fonts, 'Noto Sans Arabic');
  const task = createTask();
  const [shaping, pausing] = [vi.spyOn(face.font, 'layout'), vi.spyOn(task, 'checkpoint')];
  const style = { family: 'Arial', sizePt: 12 };
  const spans = ['ظغضث ظغ', 'ضخ ظغضذ'].map((text) => ({ text, style }));

  await typesetter.shapeAhead(spans, task);
  expect([shaping.mock.calls.length, pausing.mock.calls.length]).toEqual([3, 3]);
  const { lines, place } = typesetter.paragraph(spans, { emptyStyle: style, isRightToLeft: true });
  const { items } = place(lines({ leftPt: 0, widthPt: 400 })[0], { xPt: 0, baselinePt: 0 });
  expect(shaping).toHaveBeenCalledTimes(3);

  const other = { ...items.find((item) => item.kind === 'text')!, text: 'ظغضث ظغضش' };
  await shapeItems(fonts, [{ kind: 'group', items: [other] }], task);
  glyphsOf(face, other);
  expect([shaping.mock.calls.length, pausing.mock.calls.length]).toEqual([4, 4]);
});
