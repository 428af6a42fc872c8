import { expect, test } from 'vitest';

import { zipOf } from '../../../../support/officeFiles';
import { changedParts, partsIn, partText } from '../../../../support/officePackages';
import { openBody, openWord, p, run, wordFile } from '../../../../support/wordEditing';
import { wordFaults } from '../../../../support/wordFaults';

const HEADING = '<w:pStyle w:val="berschrift1"/>';
const GERMAN = {
  styles:
    '<w:style w:default="1" w:styleId="Standard"><w:name w:val="Normal"/></w:style>' +
    '<w:style w:styleId="berschrift1"><w:name w:val="heading 1"/><w:next w:val="Standard"/>' +
    '<w:rPr><w:b/><w:bCs/></w:rPr></w:style>' +
    '<w:style w:styleId="Klausel"><w:pPr><w:numPr><w:numId w:val="4"/></w:numPr></w:pPr></w:style>',
  numbering:
    '<w:abstractNum w:abstractNumId="2"><w:lvl w:ilvl="0"><w:start w:val="1"/><w:lvlText w:val="%1."/>' +
    '</w:lvl></w:abstractNum><w:num w:numId="4"><w:abstractNumId w:val="2"/></w:num>',
};
const clause = (text: string) => p(text, '<w:pStyle w:val="Klausel"/>');

test('emphasis covers the selection alone, in the order of the schema', async () => {
  const [before, after] = ['<w:rFonts w:ascii="Arial"/>', '<w:lang w:val="en"/>'];
  const word = await openBody(p(run('abc', before + after)));
  await word.edit({
    kind: 'emphasis',
    paragraph: 0,
    start: 1,
    end: 2,
    italic: true,
    underline: true,
  });
  const stressed = run('b', `${before}<w:i/><w:iCs/><w:u w:val="single"/>${after}`);
  expect(await word.body()).toBe(p(run('a', before + after) + stressed + run('c', before + after)));
});

test('bold is turned off against a bold style, and on again by saying nothing', async () => {
  const word = await openBody(p('ab', HEADING), GERMAN);
  const setBold = (bold: boolean) =>
    word.edit({ kind: 'emphasis', paragraph: 0, start: 0, end: 1, bold });
  expect(await setBold(true)).toBe(false);
  await setBold(false);
  expect(await word.body()).toBe(
    p(run('a', '<w:b w:val="0"/><w:bCs w:val="0"/>') + run('b'), HEADING),
  );
  await setBold(true);
  expect(await word.body()).toBe(p(run('a') + run('b'), HEADING));
});

test("a heading takes the file's own style, in any language, and body text follows it", async () => {
  const word = await openBody(p(run('Miete', '<w:sz w:val="20"/>')), GERMAN);
  await word.edit({ kind: 'heading', paragraph: 0, level: 1 });
  await word.type(0, 5, 5, '\nText');
  expect(await word.body()).toBe(p('Miete', HEADING) + p('Text'));
  expect(changedParts(word.original, await word.save())).toEqual(['word/document.xml']);
});

test('a file with no styles, no lists and a prefix of its own gains a heading and bullets', async () => {
  const plain = wordFile(p('a') + p('b') + p('c'));
  const renamed = partText(plain, 'word/document.xml').replace(/\bw([:=])/g, 'ns0$1');
  const word = await openWord(zipOf({ ...partsIn(plain), 'word/document.xml': renamed }));
  await word.edit({ kind: 'heading', paragraph: 0, level: 2 });
  for (const paragraph of [1, 2]) await word.edit({ kind: 'list', paragraph, list: 'bullets' });
  await word.edit({ kind: 'level', paragraph: 2, level: 1 });

  const saved = await word.save();
  expect(wordFaults(saved)).toEqual([]);
  expect(partText(saved, 'word/document.xml')).toContain('xmlns:w=');
  expect((await openWord(saved)).shown()).toMatchObject([
    { headingLevel: 2, spans: [{ look: { bold: true } }] },
    { list: { label: '•', level: 0 } },
    { list: { label: '◦', level: 1 } },
  ]);
});

test('numbers follow as items come and go, also where a style gives them', async () => {
  const word = await openBody(clause('a') + clause('b') + clause('c'), GERMAN);
  const labels = () => word.shown().map(({ list }) => list?.label);
  expect(labels()).toEqual(['1.', '2.', '3.']);
  await word.edit({ kind: 'list', paragraph: 0, list: 'none' });
  expect(labels()).toEqual([undefined, '1.', '2.']);
  await word.type(1, 1, 1, '\n\n');
  await word.edit({ kind: 'list', paragraph: 2, list: 'bullets' });
  expect(labels()).toEqual([undefined, '1.', '•', '2.', '3.']);
  const order = partText(await word.save(), 'word/numbering.xml').match(
    /(?<=<w:)(abstractNum|num)(?= )/g,
  );
  expect(order).toEqual(['abstractNum', 'abstractNum', 'num', 'num']);
});
