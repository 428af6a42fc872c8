import { expect, test } from 'vitest';

import { cell, layOut, lines, paragraph, row, run, section, table } from './layOut';

const field = (name: string) => `<fldSimple instr="${name}">${run('9')}</fldSimple>`;
const float = (style: string) =>
  `<r><pict><rect style="position:absolute;${style}"><wrap type="square"/></rect></pict></r>`;
const CITED = paragraph(`${run('claim')}<r><footnoteReference id="1"/></r>`);

test('the larger of two paragraphs’ spacings parts them', async () => {
  const { find } = await layOut(
    paragraph('one', '<spacing after="200"/>') + paragraph('two', '<spacing before="300"/>'),
  );
  expect([find('one')?.yPt, find('two')?.yPt]).toEqual([66, 101]);
});

test('a heading goes to the next page with a paragraph that would leave one line behind', async () => {
  const text = paragraph(['a', 'b', 'c'].map((one) => run(one)).join('<r><br/></r>'));
  const { pages } = await layOut(lines(8) + paragraph('Heading', '<keepNext/>') + text);
  expect(pages[1]).toBe('Heading a b c');
});

test('a list counts by level, and a deeper level starts again', async () => {
  const level = (index: number, format: string, text: string) =>
    `<lvl ilvl="${index}"><start val="1"/><numFmt val="${format}"/><lvlText val="${text}"/></lvl>`;
  const numbering = `<abstractNum abstractNumId="0">${level(0, 'upperRoman', '%1.')}${level(1, 'lowerLetter', '%1.%2')}</abstractNum><num numId="1"><abstractNumId val="0"/></num>`;
  const items = [0, 1, 1, 0, 1].map((at) =>
    paragraph('x', `<numPr><ilvl val="${at}"/><numId val="1"/></numPr>`),
  );
  expect((await layOut(items.join(''), { numbering })).pages).toEqual([
    'I. x I.a x I.b x II. x II.a x',
  ]);
});

test('italic from a character style undoes the italic that a paragraph style inherits', async () => {
  const styles =
    '<style styleId="Base"><rPr><i/><sz val="28"/></rPr></style><style styleId="Quote"><basedOn val="Base"/></style>' +
    '<style type="character" styleId="Stress"><rPr><i/></rPr></style>';
  const quote = paragraph(
    run('slanted ') + run('upright', '<rStyle val="Stress"/>'),
    '<pStyle val="Quote"/>',
  );
  const { find } = await layOut(quote + paragraph('plain'), { styles });
  expect(find('upright')?.lettering).toEqual({ ...find('plain')?.lettering, sizePt: 14 });
  expect(find('slanted')?.lettering.face).toMatch(/italic/i);
});

test('a long row breaks across pages under its styled heading row', async () => {
  const styles =
    '<style type="table" styleId="T"><tblStylePr type="firstRow"><rPr><color val="FF0000"/></rPr></tblStylePr></style>';
  const rows = row(cell(paragraph('Head')), '<tblHeader/>') + row(cell(lines(11)));
  const { pages, find } = await layOut(table(rows, '<tblStyle val="T"/>'), { styles });
  expect(pages[1]).toBe('Head line10 line11');
  expect([find('Head')?.color, find('line1')?.color]).toEqual(['#ff0000', '#000000']);
});

test('a merged cell keeps all its text across a page break', async () => {
  const first = row(cell(lines(3, 'm'), '<vMerge val="restart"/>') + cell(paragraph('a')));
  const second = row(cell('<p/>', '<vMerge/>') + cell(paragraph('b')));
  const { pages } = await layOut(lines(9) + table(first + second));
  expect([pages[0].slice(-4), pages[1]]).toEqual(['m1 a', 'm2 m3 b']);
});

test('page fields count in the footer and in the body', async () => {
  const footer = paragraph(field('PAGE \\* roman'));
  const body = paragraph(field('NUMPAGES')) + lines(10);
  const { pages } = await layOut(body, { footer }, '<footerReference type="default" r:id="rId2"/>');
  expect([pages[0].slice(0, 9), pages[1]]).toEqual(['i 2 line1', 'ii line10']);
});

test('a footnote begins on its reference’s page and runs over', async () => {
  const { find } = await layOut(CITED, {
    footnotes: `<footnote id="1">${lines(12, 'note')}</footnote>`,
  });
  expect([find('note1')?.page, find('note12')?.page, find('note12')?.yPt]).toEqual([1, 2, 246]);
});

test('columns are levelled before a continuous section', async () => {
  const columns = lines(5) + paragraph('line6', section('<cols num="2" space="400"/>'));
  const { find } = await layOut(columns + paragraph('after'), {}, '<type val="continuous"/>');
  expect(find('line4')).toMatchObject({ xPt: 210, yPt: 66 });
  expect(find('after')).toMatchObject({ page: 1, xPt: 50, yPt: 126 });
});

test('text before a float’s anchor wraps around it too', async () => {
  const picture = float('width:100pt;height:30pt;mso-position-vertical-relative:margin');
  const { find } = await layOut(lines(3) + paragraph(picture));
  expect(['line1', 'line2', 'line3'].map((text) => find(text)?.xPt)).toEqual([159, 159, 50]);
});

test('tracked changes are shown as such, and noted', async () => {
  const changes = `<del author="A"><r><delText>old</delText></r></del><ins author="A">${run('new')}</ins>`;
  const { find, notes } = await layOut(paragraph(changes));
  expect([find('old')?.color, find('new')?.color]).toEqual(['#b5082e', '#b5082e']);
  expect(notes).toContain('tracked changes');
});

test.each([
  [
    'a row taller than the page',
    table(row(cell(lines(30)), '<cantSplit/><trHeight val="30000"/>')),
  ],
  ['a chain of keeps', lines(40, 'kept', '<keepNext/><keepLines/>')],
  ['a float over the whole page', paragraph(float('width:900pt;height:900pt'))],
  ['indents wider than the page', paragraph('narrow', '<ind left="9000" right="9000"/>')],
  [
    'tables nested 25 deep',
    Array.from({ length: 25 }).reduce<string>((inner) => table(row(cell(inner))), lines(25)),
  ],
])('layout gets past %s', async (_, body) => {
  const { pages } = await layOut(body + paragraph('end'));
  expect(pages.length).toBeLessThan(7);
  expect(pages[pages.length - 1]).toContain('end');
});
