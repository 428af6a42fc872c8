import { XMLParser } from 'fast-xml-parser';
import { expect, test, vi } from 'vitest';

import { openBody, p, reference, run, table } from '../../../../support/wordEditing';
import { RICH_CONTENT, RICH_PARTS } from './richDocument';

test('a paragraph shows its text, with its deletions, comments and notes under it', async () => {
  const word = await openBody(p(reference('footnote', 5)) + p(RICH_CONTENT), RICH_PARTS);
  expect(word.texts()[1]).toBe('Pay the invoise online²promptly12by card');
  await word.type(0, 0, 1, '');
  expect(word.shown()[1].notes.map(({ label, text }) => `${label}: ${text}`)).toEqual([
    'Deleted by Legal: soon',
    'Comment by Legal: Which site?',
    'Footnote 1: Within 30 days',
  ]);
});

test('white text is readable on paper, and automatic text on a dark cell', async () => {
  const dark = '<w:tcPr><w:shd w:val="clear" w:fill="102040"/></w:tcPr>';
  const word = await openBody(p(run('a', '<w:color w:val="FFFFFF"/>')) + table([dark + p('b')]));
  expect(word.shown().map(({ spans }) => spans[0].look.color)).toEqual(['#000000', '#ffffff']);
});

test('a long table comes in blocks that keep its stripes', async () => {
  const styles =
    '<w:style w:type="table" w:default="1" w:styleId="Striped"><w:tblStylePr w:type="band1Horz">' +
    '<w:tcPr><w:shd w:val="clear" w:fill="EEEEEE"/></w:tcPr></w:tblStylePr></w:style>';
  const rows = Array.from({ length: 11 }, (_, row) => [p(`${row}`)]);
  const { file } = await openBody(table(...rows), { styles });
  expect(file.blocks().length).toBeGreaterThan(1);
  const cells = file.blocks().flatMap(({ key }) => file.table(key).rows.flat());
  expect(cells.map(({ shading }) => shading !== null)).toEqual(rows.map((_, row) => row % 2 === 1));
  expect(file.blockKeyOf(file.keyAt(10)!)).toBe(file.blocks().at(-1)!.key);
});

test('opening a long table reads its first rows, so that the first render need not, and no others', async () => {
  const { file } = await openBody(table(...Array.from({ length: 200 }, (_, row) => [p(`${row}`)])));
  const parse = vi.spyOn(XMLParser.prototype, 'parse');
  for (let row = 0; row < 30; row++) file.paragraph(file.keyAt(row)!);
  expect(parse).not.toHaveBeenCalled();
  file.paragraph(file.keyAt(100)!);
  expect(parse).toHaveBeenCalledOnce();
  parse.mockRestore();
});

test('typing leaves the list and every other paragraph the very same objects', async () => {
  const word = await openBody(p('a') + p('b'));
  const [blocks, [first]] = [word.file.blocks(), word.shown()];
  await word.type(1, 1, 1, 'c');
  expect(word.file.blocks()).toBe(blocks);
  expect(word.shown()[0]).toBe(first);
});

test('a paragraph that cannot be read is labelled, and saved as it was', async () => {
  const tooDeep = p(`${'<a>'.repeat(300)}${'</a>'.repeat(300)}`);
  const word = await openBody(tooDeep + p('a'));
  await word.type(1, 0, 1, 'b');
  expect(word.shown()[0]).toMatchObject({
    isLocked: true,
    notes: [{ label: 'Damaged paragraph' }],
  });
  expect(await word.body()).toBe(tooDeep + p('b'));
});

test('a document with no paragraph has one to type in', async () => {
  const word = await openBody('');
  await word.type(0, 0, 0, 'a');
  expect(await word.body()).toBe(p('a'));
});
