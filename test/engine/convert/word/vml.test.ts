import { expect, test } from 'vitest';

import { boxOf, layOut, paragraph } from './layOut';

const AT_CORNER =
  'position:absolute;mso-position-horizontal-relative:page;mso-position-vertical-relative:page';
const [RED, YELLOW, BLUE] = ['#ff0000', '#ffff00', '#0000ff'];

/** It fills 120 by 60 points at the page's top left. */
const draw = (tag: string, attributes: string, inside = '', before = '') =>
  layOut(
    paragraph(
      `<r><pict>${before}<${tag} style="${AT_CORNER};width:120pt;height:60pt" ${attributes}>${inside}</${tag}></pict></r>`,
    ),
  );

test('a rounded rectangle’s corners are a share of its shorter side, and its shadow lies under it', async () => {
  const {
    paths: [shadow, ground, line],
  } = await draw(
    'roundrect',
    'arcsize="10923f" fillcolor="#f00 [3212]" strokeweight="2pt"',
    '<stroke color="blue" opacity=".2" dashstyle="dash"/><shadow on="t" offset="4pt"/>',
  );
  const alongTop = ground.path.points.filter((_, at, all) => at % 2 === 0 && all[at + 1] < 0.01);
  expect(alongTop.map(Math.round)).toEqual(expect.arrayContaining([10, 110]));
  expect([ground.fill, shadow.fill, boxOf(shadow)]).toEqual([RED, '#808080', [4, 2, 120, 60]]);
  expect(line.stroke).toEqual({ color: `${BLUE}33`, widthPt: 2, dashPt: [8, 6] });
});

test('an arrow follows its type’s formulas, and holds its text in its shaft', async () => {
  const type =
    '<shapetype id="arrow" coordsize="120,60" adj="90,10" path="m@0,l@0@1,0@1,0@2@0@2@0,60,120,30xe">' +
    '<formulas><f eqn="val #0"/><f eqn="val #1"/><f eqn="sum height 0 #1"/></formulas><path textboxrect="0,@1,@0,@2"/></shapetype>';
  const inside = `<imagedata o:title=""/><textbox inset="0,0,0,0"><txbxContent>${paragraph('Go')}</txbxContent></textbox>`;
  const { paths, find } = await draw('shape', 'type="#arrow" adj=",20"', inside, type);
  expect(paths[0].path.points).toEqual([90, 0, 90, 20, 0, 20, 0, 40, 90, 40, 90, 60, 120, 30]);
  expect(find('Go')).toMatchObject({ xPt: 0, yPt: 36 });
});

test('a part of a path can go without its fill, or without its line', async () => {
  const { paths } = await draw(
    'shape',
    'coordsize="120,60" path="m,nsl120,,120,60xem10,10nfr20,,,20e"',
  );
  expect(paths.map((one) => [Boolean(one.fill), ...boxOf(one)])).toEqual([
    [true, 0, 0, 120, 60],
    [false, 10, 10, 20, 20],
  ]);
});

test('a group places its members in its own units', async () => {
  const arc = '<arc style="left:600;top:0;width:600;height:600" endangle="180" filled="f"/>';
  const { paths } = await draw('group', 'coordorigin="300,0" coordsize="1200,600"', arc);
  expect(paths.map(boxOf)).toEqual([[60, 0, 30, 60]]);
});

test.each([
  ['type="gradient" colors=".5 yellow" focus="100%"', [BLUE, YELLOW, RED]],
  ['type="gradient" focus="50%"', [RED, BLUE, BLUE, RED]],
  ['type="gradient" focus="-50%"', [BLUE, RED, RED, BLUE]],
  ['type="gradientRadial" focus="100%"', [RED, BLUE]],
])('a fill of %s has its colours in order', async (fill, colors) => {
  const { paths } = await draw('rect', 'fillcolor="red"', `<fill color2="blue" ${fill}/>`);
  expect(paths[0].fill).toMatchObject({ stops: colors.map((color) => ({ color })) });
});
