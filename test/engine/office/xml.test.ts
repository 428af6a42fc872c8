import { expect, test } from 'vitest';

import { element, rewrite, withAttributes } from '@/engine/office/xml/build';
import { cutXml, joinXml } from '@/engine/office/xml/cut';
import { createRepeatParser } from '@/engine/office/xml/repeats';
import { parseXml, writeXml } from '@/engine/office/xml/syntax';
import { attribute, child, children, foreignAttribute, textOf } from '@/engine/office/xml/tree';
import { createTask } from '@/utils/task';

const cut = (xml: string, tag: string) => cutXml(xml, tag, createTask());

test.each([
  '<w:p><w:t xml:space="preserve">Pay </w:t><w:t>007</w:t><w:t>1.50</w:t><w:t>1e3</w:t></w:p>',
  '<a><r/><link/><r/>text<tbl/><r b="true" c=""/></a>',
  '<a b="x &amp; &quot;y&quot; &#10;" c=" 0x1F " d="1 > 0">&lt;&#x41;&amp;amp;</a>',
  '<a><!-- <b> --><![CDATA[<c> & ]]>\n  <?mark it="here"?></a>',
])('%s is written back as it was read', (xml) => {
  expect(writeXml(parseXml(xml))).toBe(xml);
});

test('quotes in an attribute survive, whichever kind enclosed it', () => {
  const again = parseXml(writeXml(parseXml(`<a b='say "hi"' c="it's"/>`)));
  expect([attribute(again, 'b'), attribute(again, 'c')]).toEqual(['say "hi"', "it's"]);
});

test('readers find elements and attributes under any prefix', () => {
  const root = parseXml('<x:list><x:item id="256" rel:id="rId2" x:val="a&amp;b"/></x:list>');
  const item = child(root, 'item');
  expect([attribute(item, 'id'), foreignAttribute(item, 'id'), attribute(item, 'val')]).toEqual([
    '256',
    'rId2',
    'a&b',
  ]);
});

test('typed text stays text, without what XML cannot hold', () => {
  const typed = '<b>&amp; "x"\0 one\ftwo \ud83d 😀\uffff';
  const read = parseXml(writeXml(element('w:', 't', { name: typed }, [typed])));
  expect([textOf(read), attribute(read, 'name')]).toEqual(
    Array(2).fill('<b>&amp; "x" one two  😀'),
  );
});

test('a rewrite leaves the old tree whole, and shares what it did not change', () => {
  const old = parseXml('<a><b><c/></b><d><e/><f/></d></a>');
  const changed = rewrite(old, (one) =>
    one.tag === 'f' ? null : one.tag === 'e' ? withAttributes(one, { n: 1 }) : one,
  );
  expect(writeXml(changed)).toBe('<a><b><c/></b><d><e n="1"/></d></a>');
  expect(writeXml(old)).toBe('<a><b><c/></b><d><e/><f/></d></a>');
  expect(children(changed)[0]).toBe(children(old)[0]);
});

test.each(['', 'words', '<a><b>', '<a><b c="1'])('%j is refused as damaged', (xml) => {
  expect(() => parseXml(xml)).toThrow(expect.objectContaining({ reason: 'It is damaged.' }));
});

test('XML that is nested too deep is refused with the limit', () => {
  expect(() => parseXml('<a>'.repeat(300) + '</a>'.repeat(300))).toThrow(
    expect.objectContaining({ code: 'cannotOpen', reason: expect.stringContaining('256') }),
  );
});

test('cutting finds each child, past nested twins, comments and ">" in attributes', async () => {
  const pieces = [
    '<w:p a="1>/"><w:pPr/><w:box><w:p/><w:p>in</w:p></w:box></w:p>',
    '\n<!-- </w:body> --><w:p/>',
    '<w:p><![CDATA[</w:p>]]></w:p >',
  ];
  const xml = `<w:document><w:bodyPr/><w:body>${pieces.join('')} </w:body></w:document>`;
  const found = (await cut(xml, 'body'))!;
  expect(found.pieces).toEqual(pieces);
  expect(joinXml(found)).toBe(xml);
});

test('an empty parent is opened, an absent one gives null, and one cut short is refused', async () => {
  expect(await cut('<s><data/></s>', 'data')).toEqual({
    head: '<s><data>',
    pieces: [],
    tail: '</data></s>',
  });
  expect(await cut('<s/>', 'data')).toBeNull();
  await expect(cut('<s><data><row><c/>', 'data')).rejects.toMatchObject({ code: 'cannotOpen' });
});

test.each([
  '<p><pPr><rPr><i/></rPr></pPr><r> <rPr><b/></rPr> <t>a</t></r><r><rPr><i/></rPr></r></p>',
  '<r><rPr><b/><rPrChange><rPr><i/></rPr></rPrChange></rPr><rPr><u/></rPr></r>',
  '<r><rPr><rPrChange><rPr/></rPrChange></rPr><rPr/><rPr a="1"><b/></rPr></r>',
  '<r><!--<rPr><i/></rPr>--><t><![CDATA[<rPr><u/></rPr>]]></t><rPr><b/></rPr></r>',
  `<p><pPr>${'<tab/>'.repeat(500)}<rPr><b/></rPr></pPr></p>`,
  ' <w:rPr><w:b/></w:rPr>',
])('parsing repeats once gives the same tree: %#', (xml) => {
  expect(createRepeatParser(['pPr', 'rPr'])(xml)).toEqual(parseXml(xml));
});

test('a repeated element is the same object in every piece', () => {
  const parse = createRepeatParser(['rPr']);
  const [first, second] = ['a', 'b'].map((text) =>
    parse(`<w:r><w:rPr><w:b/></w:rPr>${text}</w:r>`),
  );
  expect(second.children[0]).toBe(first.children[0]);
});
