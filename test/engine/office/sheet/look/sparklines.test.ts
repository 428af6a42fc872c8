import { expect, test } from 'vitest';

import { boundsOf } from '@/engine/drawing/paths';

import { cellsOf, downA, openSheets } from '../../../../support/drawnSheets';

/** The first four values make the sparkline that is drawn, 20 points high. The rest are its neighbour's. */
async function draw(settings: string, ...values: (number | null)[]) {
  const member = (cells: string, place: string) =>
    `<sparkline><f>Sales!${cells}</f><sqref>${place}</sqref></sparkline>`;
  const group = `<sparklineGroup ${settings}><colorSeries rgb="FF0000FF"/><colorHigh rgb="FF00FF00"/>${member('A1:A4', 'B1')}${member('A5:A8', 'D1')}</sparklineGroup>`;
  const book = await openSheets(
    `${cellsOf(downA(...values), { 1: 'ht="24" customHeight="1"' })}<extLst>${group}</extLst>`,
  );
  const { paths } = await book.draw('B1');
  const levelOf = (yPt: number) => Math.round(Math.abs(22 - yPt));
  const lineIn = (color: string) => paths.find(({ stroke }) => stroke?.color === color)?.path;
  const levelsIn = (color: string) =>
    lineIn(color)
      ?.points.filter((_, at) => at % 2)
      .map(levelOf);
  const bars = paths.filter(({ fill }) => fill === '#0000ff' || fill === '#00ff00');
  return {
    line: [lineIn('#0000ff')?.verbs, levelsIn('#0000ff')],
    axis: levelsIn('#000000'),
    highs: bars.map(({ fill }) => fill === '#00ff00'),
    /** The foot and the top of each, from the left. */
    bars: bars
      .map(({ path }) => boundsOf(path))
      .sort((one, other) => one.leftPt - other.leftPt)
      .map(({ topPt, heightPt }) => `${levelOf(topPt + heightPt)}-${levelOf(topPt)}`)
      .join(' '),
  };
}

test.each([
  ['zero', 'MLLL', [10, 0, 15, 20]],
  ['gap', 'MML', [0, 10, 20]],
  ['span', 'MLL', [0, 10, 20]],
])('a line shows a blank cell as a %s', async (asked, ...line) => {
  expect(await draw(`displayEmptyCellsAs="${asked}"`, 10, null, 15, 20)).toMatchObject({ line });
});

test.each([
  ['from the lowest value', '', '0-1 0-5 0-10 0-20'],
  ['from the right', 'rightToLeft="1"', '0-20 0-10 0-5 0-1'],
  ['on the group’s axis', 'minAxisType="group" maxAxisType="group"', '0-6 0-7 0-8 0-10'],
  [
    'on a set axis',
    'minAxisType="custom" manualMin="8" maxAxisType="custom" manualMax="18"',
    '0-8 0-12 0-16 0-20',
  ],
])('columns are drawn %s', async (_, settings, bars) => {
  expect(await draw(`type="column" ${settings}`, 12, 14, 16, 20, 0, 40)).toMatchObject({ bars });
});

test('wins and losses each take half the height, and only the greatest win is the high point', async () => {
  expect(await draw('type="stacked" high="1" displayXAxis="1"', 3, 9, 0, -1)).toMatchObject({
    bars: '10-20 10-20 0-10',
    highs: [false, true, false],
    axis: [10, 10],
  });
  expect((await draw('type="stacked"', 3)).bars).toBe('10-20');
});
