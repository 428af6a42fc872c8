import { expect, test } from 'vitest';

import { changedParts, partsIn, partText } from '../../../../support/officePackages';
import {
  control,
  field,
  link,
  openBody,
  openWord,
  p,
  run,
  table,
} from '../../../../support/wordEditing';
import { wordFaults } from '../../../../support/wordFaults';
import { INSERTED, RICH_CONTENT, RICH_PARTS } from './richDocument';

test('fixing one letter keeps bold, a link, a note, a comment, a field, revisions and unknown markup', async () => {
  const word = await openBody(p(RICH_CONTENT), RICH_PARTS);
  await word.type(0, 13, 14, 'c');
  expect(await word.body()).toBe(p(RICH_CONTENT.replace('invoise', 'invoice')));
  expect(changedParts(word.original, await word.save())).toEqual(['word/document.xml']);
});

test('paragraphs, links and tables keep their order, and all but the edited one their bytes', async () => {
  const odd = `\n <!-- kept --><w:p  w:rsidR='1' ><w:r><w:t>A&#38;B</w:t></w:r></w:p >`;
  const body = (rent: string) =>
    odd + table([odd, p(run('a') + link('b') + run(rent))]) + odd + table([odd]);
  const word = await openBody(body('900'));
  await word.type(2, 3, 4, '5');
  expect(await word.body()).toBe(body('950'));
});

test('spaces and text that looks like a number come back exactly', async () => {
  const runs = ['Pay ', '007', '1.50', '1e3'].map((text) => run(text)).join('');
  const word = await openBody(p(runs + run('x')));
  await word.type(0, 14, 15, ' 0x1F <&> ');
  expect(await word.body()).toBe(p(runs + run(' 0x1F &lt;&amp;&gt; ')));
});

test('a form feed, NUL and half an emoji still give a sound file', async () => {
  const word = await openBody(p(''));
  await word.type(0, 0, 0, 'a\fb\0c\ud83dd😀\te');
  expect(wordFaults(await word.save())).toEqual([]);
  expect((await openWord(await word.save())).texts()).toEqual(['a bcd😀\te']);
  await expect(word.type(0, 6, 7, '')).rejects.toMatchObject({ code: 'cannotEdit' });
});

test('pasted lines become paragraphs that look like the text they follow, whatever ends them', async () => {
  const word = await openBody(p(run('ad', '<w:b/>')));
  await word.type(0, 1, 1, '1\r\n2\r3\n');
  expect(await word.body()).toBe(
    ['a1', '2', '3', 'd'].map((text) => p(run(text, '<w:b/>'))).join(''),
  );
});

test('Enter gives the id to one half and the section break to the last, and Backspace undoes it', async () => {
  const section = '<w:sectPr><w:cols/></w:sectPr>';
  const named = (xml: string) => xml.replace('<w:p>', '<w:p w14:paraId="1A">');
  const word = await openBody(named(p(link('ab'), section)));
  await word.type(0, 1, 1, '\n');
  expect(await word.body()).toBe(named(p(link('a'))) + p(link('b'), section));
  await word.edit({ kind: 'join', paragraph: 1 });
  expect(await word.body()).toBe(named(p(link('ab'), section)));
});

test('a new or emptied paragraph goes on in the look that the text had', async () => {
  const word = await openBody(p(run('a', '<w:sz w:val="40"/>')));
  await word.type(0, 1, 1, '\n');
  await word.type(0, 0, 1, '');
  for (const index of [0, 1]) await word.type(index, 0, 0, 'b');
  expect(word.shown().map(({ spans }) => spans[0].look.sizePt)).toEqual([20, 20]);
});

test.each([
  ['a link', link('ab')],
  ['a field', field('PAGE', '12')],
])('typing at either edge of %s stays outside it', async (_, xml) => {
  const word = await openBody(p(xml));
  await word.type(0, 2, 2, '>');
  await word.type(0, 0, 0, '(');
  expect(await word.body()).toBe(p(run('(') + xml + run('&gt;')));
});

test("typing in someone else's insertion is not credited to them", async () => {
  const word = await openBody(p(INSERTED));
  await word.type(0, 6, 6, '-');
  expect(word.shown()[0].spans.map(({ text, look }) => look.isInserted && text)).toEqual([
    'prompt',
    false,
    'ly',
  ]);
  expect(wordFaults(await word.save())).toEqual([]);
});

test('a field or an address that is typed over goes, so that nothing brings the old text back', async () => {
  const word = await openBody(p(field('DATE', '1 May')) + p(link('old@example.org')));
  await word.type(0, 0, 5, '2 June');
  await word.type(1, 0, 15, 'new@example.org');
  expect(await word.body()).toBe(p('2 June') + p('new@example.org'));
});

test('deleted text leaves no trace, nor do its footnote and its address', async () => {
  const word = await openBody(p(RICH_CONTENT), RICH_PARTS);
  await word.type(0, 4, 40, '');
  const saved = await word.save();
  expect(word.texts()).toEqual(['Pay ']);
  expect(wordFaults(saved)).toEqual([]);
  for (const name of Object.keys(partsIn(saved))) {
    expect(partText(saved, name)).not.toMatch(/invoise|online|mailto|30 days|promptly|PAGE|sdt/);
  }
});

test('text typed into a bound control stays, in the look of an answer', async () => {
  const bound =
    '<w:id w:val="1"/><w:showingPlcHdr/><w:dataBinding w:xpath="/d"/><w:date w:fullDate="2020"/>';
  const prompt = run('Pick', '<w:rStyle w:val="PlaceholderText"/>');
  const word = await openBody(p(control(bound, prompt)) + control(bound, p(prompt)));
  for (const index of [0, 1]) await word.type(index, 0, 4, 'May');
  const free = '<w:id w:val="1"/><w:date/>';
  expect(await word.body()).toBe(p(control(free, run('May'))) + control(free, p('May')));
});

test('a control outlasts its text, and takes Enter as a line break', async () => {
  const word = await openBody(p(run('Name: ') + control('<w:text/>', run('ab'))));
  await word.type(0, 6, 8, '');
  await word.type(0, 6, 6, 'cd');
  expect(await word.body()).toBe(p(run('Name: ') + control('<w:text/>', run('cd'))));
  await word.type(0, 7, 7, '\n');
  expect(word.texts()).toEqual(['Name: c\nd']);
});

test('text is found across runs and in tables, however its spaces and quotes are written', async () => {
  const cell = p(run('The ten') + field('PAGE', 'ant’s') + run('\u00a0Text here'));
  const { file, task } = await openBody(
    p(run('Rent') + run('hidden', '<w:vanish/>')) + table([cell]),
  );
  const find = (text: string, matchesCase = true) =>
    file.find(text, { matchesCase, most: 9 }, task);
  expect(await find("tenant's Text here")).toMatchObject([{ paragraph: 1, start: 4, end: 22 }]);
  expect([await find('PAGE'), await find('rent'), await find('hidden')]).toEqual([[], [], []]);
  expect(await find('rent', false)).toHaveLength(1);
});
