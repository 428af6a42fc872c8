import { expect, test } from 'vitest';

import {
  cell,
  graphicFrame,
  paragraph,
  run,
  solid,
  table,
} from '../../../../dev/samples/office/talk/markup';
import { drawAlone } from '../../../support/drawnSlides';

const saying = (text: string, attributes = '', properties?: string) =>
  cell(paragraph(run(text, 'sz="1000"')), attributes, properties);
const framed = (content: string) => [graphicFrame('table', [10, 20, 1, 1], content)];
const draw = (...rows: string[][]) => drawAlone(framed(table([100, 50], 30, rows)));
const PLAIN_ROW = [saying('a'), saying('b')];

test('a built-in style that the file only names gives a heading and bands', async () => {
  const { paths, words } = await draw(PLAIN_ROW, PLAIN_ROW, PLAIN_ROW, PLAIN_ROW);
  const [head, odd, even, next] = paths
    .filter(({ fill, sides }) => fill && sides[0] === 10)
    .map(({ fill }) => fill);
  expect(head).toBe('#14707e');
  expect(next).toBe(odd);
  expect(even).not.toBe(odd);
  expect([words[0].color, words[2].color]).toEqual(['#ffffff', '#1b2b34']);
  expect(words[0].face).not.toBe(words[2].face);
});

test('a merged cell covers its neighbours, whose text is not shown', async () => {
  const { paths, words, texts } = await draw(
    [saying('whole', 'gridSpan="2" rowSpan="2"'), saying('b', 'hMerge="1"')],
    [saying('c', 'vMerge="1"'), saying('d', 'hMerge="1" vMerge="1"')],
  );
  expect(paths[0].sides).toEqual([10, 20, 150, 60]);
  expect(words).toMatchObject([{ text: 'whole' }]);
  expect(texts).toHaveLength(1);
});

test('a row grows to hold its text, and pushes the next one down', async () => {
  const tall = cell(paragraph(run('x', 'sz="1000"')).repeat(5));
  const { paths } = await draw([tall, saying('b')], PLAIN_ROW);
  expect(paths[2].sides).toEqual([10, 87.2, 100, 30]);
});

test("a cell's own fill and border win over the style, also on the side that it shares", async () => {
  const own = `<a:tcPr><a:lnR w="50800">${solid('accent3')}</a:lnR>${solid('accent2')}</a:tcPr>`;
  const { paths } = await draw([saying('a', '', own), saying('b')]);
  expect(paths[0].fill).toBe('#e8a33d');
  expect(paths.at(-1)).toMatchObject({ sides: [110, 20, 0, 30], stroke: { color: '#c8553d' } });
});

test('a right-to-left table starts on the right', async () => {
  const { paths } = await drawAlone(
    framed(table([100, 50], 30, [PLAIN_ROW]).replace('<a:tblPr', '$& rtl="1"')),
  );
  expect(paths[0].sides).toEqual([60, 20, 100, 30]);
});
