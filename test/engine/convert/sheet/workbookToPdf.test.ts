import { expect, test } from 'vitest';

import { cellName } from '@/domain/cellNames';

import { CHART_PARTS } from '../../../../dev/samples/office/budget';
import { BUDGET_SHEET } from '../../../../dev/samples/office/budget/sheets';
import { STYLES } from '../../../../dev/samples/office/budget/styles';
import { cellsOf, openSheets, stylesOf } from '../../../support/drawnSheets';

const FITTED = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';

/** Each cell holds its own name. */
function named(rows: number, columns: number, rowStep = 1) {
  const names = Array.from({ length: rows * columns }, (_, at) =>
    cellName({ row: Math.floor(at / columns) * rowStep, column: at % columns }),
  );
  return cellsOf(Object.fromEntries(names.map((name) => [name, name])));
}

const print = async (content: string, names: Record<string, string> = {}) => {
  const definedNames = Object.entries(names)
    .map(
      ([name, cells]) =>
        `<definedName name="_xlnm.${name}" localSheetId="0">${cells}</definedName>`,
    )
    .join('');
  return (await openSheets({ sheets: [{ name: 'Sales', content }], definedNames })).print();
};
const firstWords = async (content: string) => (await print(content)).map(({ words }) => words[0]);

test('a budget of 14 columns takes one page on its side, two upright, and one when fitted to the width', async () => {
  const onItsSide = await (await openSheets(BUDGET_SHEET, STYLES)).print();
  expect(onItsSide.map(({ widthPt }) => Math.round(widthPt))).toEqual([842]);
  const book = await openSheets(BUDGET_SHEET.replace('landscape', 'portrait'), STYLES);
  expect(await book.print()).toHaveLength(2);
  const [page, ...more] = await book.print(true);
  expect(more).toEqual([]);
  expect([page.widthPt, page.heightPt].map(Math.round)).toEqual([595, 842]);
  expect(page.words).toEqual(expect.arrayContaining(['Month', 'Year', '34,160']));
});

test('only the print areas are printed, each on its own page of the chosen paper', async () => {
  const pages = await print(`${named(5, 5)}<pageSetup paperSize="5"/>`, {
    Print_Area: 'Sales!$B$2:$C$2,Sales!$E:$E',
  });
  expect(pages.map(({ words }) => words.join())).toEqual(['B2,C2', 'E1,E2,E3,E4,E5']);
  expect(pages[0]).toMatchObject({ widthPt: 612, heightPt: 1008 });
});

test('breaks set by hand are kept, in either order of pages', async () => {
  const breaks =
    '<rowBreaks><brk id="1" man="1"/></rowBreaks><colBreaks><brk id="2" man="1"/></colBreaks>';
  expect(await firstWords(named(2, 3) + breaks)).toEqual(['A1', 'A2', 'C1', 'C2']);
  expect(await firstWords(`${named(2, 3)}<pageSetup pageOrder="overThenDown"/>${breaks}`)).toEqual([
    'A1',
    'C1',
    'A2',
    'C2',
  ]);
});

test('titles are repeated on later pages, and every other cell is printed once', async () => {
  const pages = await print(named(60, 12), { Print_Titles: 'Sales!$A:$A,Sales!$1:$1' });
  expect(pages.map(({ words }) => words[0])).toEqual(['A1', 'A1', 'A1', 'A1']);
  const others = pages.flatMap(({ words }) => words).filter((word) => !/^A|^.1$/.test(word));
  expect([others.length, new Set(others).size]).toEqual([59 * 11, 59 * 11]);
});

test('a scale is obeyed, and fitting shrinks no more than it must and never enlarges', async () => {
  const sizes = async (content: string) =>
    (await print(content)).map(({ texts }) => texts[0].lettering.sizePt);
  expect(await sizes(`${named(1, 1)}<pageSetup scale="50"/>`)).toEqual([5.5]);
  expect(await sizes(`${FITTED}${named(1, 1)}<pageSetup scale="50"/>`)).toEqual([11]);
  // 648 points between the margins of Letter, for 1,500 of rows.
  const rows = `${FITTED}<sheetFormatPr defaultRowHeight="15"/>${named(100, 1)}`;
  expect(await sizes(`${rows}<pageSetup/>`)).toEqual([expect.closeTo(11 * 0.43)]);
  expect(await sizes(`${rows}<pageSetup fitToHeight="0"/>`)).toEqual([11, 11, 11]);
});

test('margins, centring, gridlines and headings are obeyed', async () => {
  const [plain] = await print(`${cellsOf({ A1: 'x' })}<pageMargins left="2" top="3"/>`);
  expect([plain.find('x').xPt, Math.floor(plain.find('x').yPt / 18), plain.paths]).toEqual([
    145.5,
    12,
    [],
  ]);
  const [centred] = await print(
    `${cellsOf({ A1: 'x' })}<printOptions horizontalCentered="1" verticalCentered="1" gridLines="1" headings="1"/>`,
  );
  expect(centred.words).toEqual(['A', '1', 'x']);
  expect(centred.find('x').xPt / centred.widthPt).toBeCloseTo(0.5, 1);
  expect(centred.find('x').yPt / centred.heightPt).toBeCloseTo(0.5, 1);
  expect(centred.paths).toHaveLength(3);
});

test('hidden sheets, rows and columns and empty pages stay out', async () => {
  const content = `<cols><col min="2" max="2" hidden="1"/></cols>${cellsOf({ A1: 'near', B1: 'secret', A2: 'secret', XFD1048576: 'far' }, { 2: 'hidden="1"' })}`;
  const book = await openSheets({
    sheets: [
      { name: 'Shown', content },
      { name: 'Hidden', content: cellsOf({ A1: 'secret' }), isHidden: true },
      { name: 'Empty', content: '<sheetData/>' },
    ],
  });
  expect((await book.print()).map(({ words }) => words)).toEqual([['near'], ['far']]);
});

test('headers and footers have their three parts, their fields and a first page of their own', async () => {
  const texts =
    '<oddHeader>&amp;L&amp;B&amp;A&amp;RR&amp;&amp;D: &amp;F</oddHeader><oddFooter>&amp;P/&amp;N</oddFooter><firstHeader>Cover</firstHeader>';
  const [first, second] = await print(
    `${named(2, 1, 100)}<headerFooter differentFirst="1">${texts}</headerFooter>`,
  );
  expect(first.words).toEqual(['Cover', 'A1']);
  expect(second.words.join('')).toBe('SalesR&D: Book.xlsx2/2A101');
  expect(second.find('Sales').xPt).toBe(54);
  expect(second.find('2/2').yPt).toBeGreaterThan(0.9 * second.heightPt);
});

test('a chart sheet fills a page on its side', async () => {
  const book = await openSheets({
    sheets: [
      {
        name: 'Trend',
        kind: 'chartsheet',
        content: '<drawing r:id="rId1"/>',
        related: [['drawing', 'drawings/drawing1']],
      },
    ],
    parts: CHART_PARTS,
  });
  const [page] = await book.print();
  expect(page.widthPt).toBeGreaterThan(page.heightPt);
  expect(page.find('Dec').xPt).toBeGreaterThan(0.8 * page.widthPt);
});

test('the same date prints alike in both date systems', async () => {
  for (const [is1904, serial] of [
    [false, 46_395],
    [true, 44_933],
  ] as const) {
    const sheets = [{ name: 'Dates', content: cellsOf({ A1: [serial, 1] }) }];
    const book = await openSheets({ sheets, is1904, styles: stylesOf({ format: 'd mmm yy' }) });
    expect((await book.print())[0].words).toEqual(['8 Jan 27']);
  }
});

test('a sheet that would print on more than 5,000 pages is refused with that limit', async () => {
  await expect(print(named(5001, 1, 60))).rejects.toMatchObject({
    code: 'overLimit',
    reason: expect.stringContaining('5000 pages'),
  });
});
