import { create, type Font } from 'fontkit';
import { expect, it } from 'vitest';

import type { Face } from '@/domain/ports/fonts';
import { subsetOf } from '@/engine/fonts/subset';

import { readFace } from '../../../dev/standins/node/fonts';

it.each<[Face, string]>([
  ['Carlito', 'Ará ½ ǻ'],
  ['Caladea Bold', 'Wé €ñ'],
  ['Cousine', 'iŐ ж'],
  ['Noto Sans Arabic', 'إيجار'],
  ['Noto Sans SC', '租赁。'],
])('a subset of %s keeps the outlines and widths of “%s”, and little else', (face, text) => {
  const file = readFace(face);
  const whole = create(file) as Font;
  const wanted = whole.layout(text).glyphs.map(({ id }) => id);
  const shapesIn = (font: Font, ids: number[]) =>
    ids.map((id) => [font.getGlyph(id).advanceWidth, font.getGlyph(id).path.toSVG()]);

  const { program, glyphs } = subsetOf(file, wanted);

  expect(shapesIn(create(program) as Font, glyphs)).toEqual(shapesIn(whole, wanted));
  expect(program.length).toBeLessThan(3000);
});
