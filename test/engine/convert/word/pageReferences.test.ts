import { expect, test } from 'vitest';

import { cell, layOut, lines, paragraph, row, run, section, table } from './layOut';

const mark = (type: string, more = '') => `<r><fldChar fldCharType="${type}" ${more}/></r>`;
const code = (text: string) => `<r><instrText>${text}</instrText></r>`;
const field = (instruction: string, result: string, more = '') =>
  mark('begin', more) + instruction + mark('separate') + result + mark('end');
const pageOf = (name: string, result = run('9'), more = '') =>
  field(code(` PAGEREF ${name} \\h `), result, more);
const simplePageOf = (name: string, more = '') =>
  `<fldSimple instr="PAGEREF ${name}" ${more}>${run('9')}</fldSimple>`;
const bookmark = (name: string) => `<bookmarkStart name="${name}"/>`;
const heading = (name: string) => paragraph(bookmark(name) + run('Heading'));
const see = (content: string) => paragraph(run('see ') + content);
const textBox = (content: string) =>
  paragraph(
    `<r><pict><rect style="width:200pt;height:20pt"><textbox><txbxContent>${content}</txbxContent></textbox></rect></pict></r>`,
  );
const BREAK = '<r><br type="page"/></r>';
const CITED = paragraph(`${run('claim')}<r><footnoteReference id="1"/></r>`);
const ON_SECOND_PAGE = lines(10) + heading('Terms');

async function seen(...document: Parameters<typeof layOut>) {
  const { pages } = await layOut(...document);
  return Array.from(pages.join(' ').matchAll(/see (\S+)/g), ([, number]) => number);
}

test('a table of contents shows where each heading lands, in its section’s numbers', async () => {
  const contents =
    paragraph(mark('begin') + code('TOC \\o') + mark('separate') + run('see ') + pageOf('a')) +
    see(simplePageOf('b')) +
    see(pageOf('c', '')) +
    see(pageOf('c \\* ALPHABETIC') + mark('end'));
  const preface =
    lines(6) + heading('a') + paragraph('end', section('<pgNumType fmt="lowerRoman"/>'));
  const body = heading('b') + lines(20) + heading('c');
  expect(await seen(contents + preface + body, {}, '<pgNumType start="1"/>')).toEqual([
    'ii',
    '1',
    '3',
    'C',
  ]);
});

test('a longer number still ends at its tab stop', async () => {
  const entry = (number: string) =>
    paragraph(
      `${run('Terms')}<r><tab/></r>${number}`,
      '<tabs><tab val="right" pos="6000"/></tabs>',
    );
  const [corrected, typed] = [
    await layOut(entry(pageOf('Terms')) + ON_SECOND_PAGE, {}, '<pgNumType start="99"/>'),
    await layOut(entry(run('100'))),
  ];
  expect([corrected.find('100')?.xPt, typed.find('100')?.xPt]).toEqual([335, 335]);
});

test('a number follows its heading when correcting it moves that heading', async () => {
  const overTwoLines = run('Error! Bookmark not defined. '.repeat(3));
  expect(await seen(see(pageOf('Terms', overTwoLines)) + lines(8) + heading('Terms'))).toEqual([
    '1',
  ]);
});

test.each([
  ['between two paragraphs', bookmark('terms') + paragraph('Heading')],
  ['in a table', table(row(cell(bookmark('Terms') + paragraph('Heading'))))],
  ['in a text box', textBox(heading('Terms'))],
  ['in a footnote', CITED],
])('a bookmark is found %s', async (_, place) => {
  const footnotes = `<footnote id="1">${heading('Terms')}</footnote>`;
  expect(await seen(see(pageOf('Terms')) + lines(9) + place, { footnotes })).toEqual(['2']);
});

test('a bookmark after a page break belongs to the next page', async () => {
  const body = paragraph(BREAK + bookmark('Terms')) + paragraph('Heading');
  expect(await seen(see(pageOf('Terms')) + body)).toEqual(['2']);
});

test('references in a table, a text box, a footnote and a footer are corrected too', async () => {
  const reference = see(pageOf('Terms'));
  const found = await seen(
    table(row(cell(reference))) + textBox(reference) + CITED + ON_SECOND_PAGE,
    { footer: reference, footnotes: `<footnote id="1">${reference}</footnote>` },
    '<footerReference type="default" r:id="rId2"/>',
  );
  expect(found).toEqual(['2', '2', '2', '2', '2']);
});

test.each([
  ['a missing bookmark', pageOf('Gone', run('4') + run('1')), 'see 41'],
  ['a locked field', pageOf('Terms', run('9'), 'fldLock="1"'), 'see 9'],
  ['a locked simple field', simplePageOf('Terms', 'fldLock="true"'), 'see 9'],
  ['a formula', field(code('=') + pageOf('Terms', code('9')) + code('-1'), run('8')), 'see 8'],
  ['the words around a number', pageOf('Terms \\p', run('auf Seite 9')), 'see auf Seite 2'],
])('the stored text is kept for %s', async (_, reference, shown) => {
  const { pages } = await layOut(see(reference) + ON_SECOND_PAGE);
  expect(pages[0].split(' line1')[0]).toBe(shown);
});

test.each(['PAGEREF Terms', 'PAGE', 'NUMPAGES'])(
  'a %s that has lost its end swallows no text',
  async (instruction) => {
    const unended = mark('begin') + code(instruction) + mark('separate') + run('9');
    const { pages } = await layOut(see(unended + run(' for more')) + lines(1) + heading('Terms'));
    expect(pages).toEqual(['see 1 for more line1 Heading']);
  },
);

test('a bookmark takes no room from a footnote', async () => {
  const { find } = await layOut(CITED + lines(4) + heading('Terms'), {
    footnotes: `<footnote id="1">${lines(4, 'note')}</footnote>`,
  });
  expect([find('note4')?.page, find('Heading')?.page]).toEqual([1, 2]);
});
