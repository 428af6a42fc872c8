import { expect, test } from 'vitest';

import { at, emu, paragraph, run, shape } from '../../../../dev/samples/office/talk/markup';
import { drawAlone } from '../../../support/drawnSlides';

const NO_INSETS = 'lIns="0" tIns="0" rIns="0" bIns="0"';
const line = (text: string, attributes = '', inside = '') =>
  paragraph(run(text, 'sz="1000"'), attributes, inside);

/** In a box of 200 by 100 points, at 100, 100. A line of 10 pt text is 12 high, with its baseline at 9.6. */
async function set(text: string, attributes = '', inside = '') {
  const settings = `<a:bodyPr ${NO_INSETS} ${attributes}>${inside}</a:bodyPr>`;
  return (await drawAlone([shape({ look: at([100, 100, 200, 100]), settings, text })])).words;
}

test.each([
  ['t', 109.6],
  ['ctr', 153.6],
  ['b', 197.6],
])('text anchored at %s has its baseline at %d', async (anchor, y) => {
  expect(await set(line('Fog'), `anchor="${anchor}"`)).toMatchObject([{ x: 100, y }]);
});

test('spacing counts between paragraphs, and not above the first', async () => {
  const spaced = line(
    'Fog',
    '',
    '<a:spcBef><a:spcPct val="50000"/></a:spcBef><a:spcAft><a:spcPts val="400"/></a:spcAft>',
  );
  expect(await set(spaced + spaced)).toMatchObject([{ y: 109.6 }, { y: 131.6 }]);
});

test('a bullet hangs in the indent, and an empty paragraph has none', async () => {
  const item = (text: string) =>
    line(text, `marL="${emu(30)}" indent="${emu(-20)}"`, '<a:buChar char="•"/>');
  const words = await set(item('') + item('word '.repeat(12)));
  expect(words).toMatchObject([{ text: '•', x: 110 }, { x: 130 }, { x: 130 }]);
});

test('right to left, the bullet hangs on the right', async () => {
  const [bullet, word] = await set(
    line('שלום', `rtl="1" algn="r" marL="${emu(20)}" indent="${emu(-20)}"`, '<a:buChar char="•"/>'),
  );
  expect(bullet.x + bullet.widthPt).toBeCloseTo(300, 1);
  expect(word.x + word.widthPt).toBeCloseTo(280, 1);
});

test('numbers go on past deeper items, and start again after plain text', async () => {
  const item = (level: number, scheme: string) =>
    line('x', `lvl="${level}"`, `<a:buAutoNum ${scheme}/>`);
  const [outer, inner] = [
    item(0, 'type="romanUcPeriod" startAt="3"'),
    item(1, 'type="alphaLcParenBoth"'),
  ];
  const words = await set(outer + inner + inner + outer + inner + line('x') + outer);
  expect(words.map(({ text }) => text).filter((text) => text !== 'x')).toEqual([
    'III.',
    '(a)',
    '(b)',
    'IV.',
    '(a)',
    'III.',
  ]);
});

test('the stored shrinking is kept while the text fits', async () => {
  expect(await set(line('Fog'), '', '<a:normAutofit fontScale="70000"/>')).toMatchObject([
    { sizePt: 7 },
  ]);
});

test('text that has outgrown its box shrinks until it fits, but only if it asks to', async () => {
  const text = line('Fog').repeat(14);
  expect((await set(text, '', '<a:normAutofit/>'))[13]).toMatchObject({ sizePt: 7, y: 192.74 });
  expect((await set(text))[13]).toMatchObject({ sizePt: 10, y: 265.6 });
});

test('empty lines at the end shrink nothing', async () => {
  expect(await set(line('Fog') + '<a:p/>'.repeat(9), '', '<a:normAutofit/>')).toMatchObject([
    { sizePt: 10 },
  ]);
});

test('a shape that fits its text grows with it', async () => {
  const settings = `<a:bodyPr ${NO_INSETS}><a:spAutoFit/></a:bodyPr>`;
  const look = `${at([0, 50, 100, 12])}<a:solidFill><a:prstClr val="red"/></a:solidFill>`;
  const { paths } = await drawAlone([shape({ look, settings, text: line('Fog').repeat(3) })]);
  expect(paths).toMatchObject([{ sides: [0, 50, 100, 36] }]);
});

test('a full column runs on into the next', async () => {
  const words = await set(line('Fog').repeat(9), `numCol="2" spcCol="${emu(20)}"`);
  expect(words.slice(7)).toMatchObject([
    { x: 100, y: 193.6 },
    { x: 210, y: 109.6 },
  ]);
});

test('centred text that does not wrap sticks out on both sides', async () => {
  const words = await set(line('word '.repeat(20).trim(), 'algn="ctr"'), 'wrap="none"');
  expect(words).toHaveLength(1);
  expect(words[0].x + words[0].widthPt / 2).toBeCloseTo(200, 1);
});

test('vertical text starts in the right corner, and East Asian letters stand upright', async () => {
  expect(await set(line('Fog'), 'vert="vert"')).toMatchObject([{ x: 290.4, y: 100, degrees: 90 }]);
  expect(await set(line('Fog'), 'vert="vert270"')).toMatchObject([
    { x: 109.6, y: 200, degrees: -90 },
  ]);
  expect(await set(line('海港'), 'vert="eaVert"')).toMatchObject([
    { y: 108.8, degrees: 0 },
    { y: 118.8, degrees: 0 },
  ]);
});

test('WordArt is stretched over its shape', async () => {
  const [{ x, widthPt, onPage }] = await set(line('Fog'), '', '<a:prstTxWarp prst="textPlain"/>');
  expect(x).toBe(100);
  expect(widthPt * onPage[0]).toBeCloseTo(200);
});
