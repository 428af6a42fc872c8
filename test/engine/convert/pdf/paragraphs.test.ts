import {
  endMarkedContent,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  PDFString,
  rgb,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import { partText } from '../../../support/officePackages';
import { convert, fontNamed, newPdf, PITCH_PT, PROSE, textIn } from './converting';

test("the PDF's words come in their order, in paragraphs with no break or box for a line", async () => {
  const { pdf, wrap } = await newPdf();
  wrap(PROSE, 72, 100, 300);
  wrap(PROSE.replace('mill', 'press'), 72, 180, 300);
  const { texts, xml } = await convert(pdf);
  expect(texts).toEqual([PROSE, PROSE.replace('mill', 'press')]);
  expect(xml).not.toMatch(/<w:br|framePr|txbxContent/);
  expect(xml).toContain('<w:pgSz w:w="12000" w:h="16000"');
});

test("a hyphen that only breaks a word is soft, and a word's own stays", async () => {
  const { pdf, write } = await newPdf();
  const lines = [
    'A hand-made sheet takes a long time to dry, as the manu-',
    'facture of it is slow, and the maker of such good hand-',
    'made paper is very likely to be someone who is self-',
    'employed.',
  ];
  write(lines.join('\n'), 72, 100);
  const [text] = (await convert(pdf)).texts;
  expect(text).toMatch(/manu¬facture .* good hand-made paper .* self-employed\.$/);
});

test('the short lines of an address stay apart', async () => {
  const { pdf, write, wrap } = await newPdf();
  const address = ['The Paper Mill', 'Upper Pond Lane', 'Weirside'];
  write(address.join('\n'), 72, 100);
  wrap(PROSE, 72, 170, 456);
  expect((await convert(pdf)).texts).toEqual([...address, PROSE]);
});

test('words keep their font, size, weight, slant, colour, rise, underline and link', async () => {
  const { pdf, page, font, write, wrap, rule } = await newPdf();
  wrap(PROSE, 72, 100, 456);
  const loud = await pdf.embedFont(StandardFonts.HelveticaBoldOblique);
  write('mind the wheel.', 72, 200, { font: loud, size: 9, color: rgb(1, 0, 0) });
  write('40 m', 72, 240);
  write('2', 72 + font.widthOfTextAtSize('40 m', 11), 236, { size: 7 });
  write('Opening times', 72, 280);
  rule(72, 281.5, 72 + font.widthOfTextAtSize('Opening times', 11), 281.5);
  write('SECTION', 72, 320);
  for (const [y, address] of [
    [515, 'https://example.org/a b'],
    [475, 'file:///run.exe'],
  ] as const) {
    const A = { S: 'URI', URI: PDFString.of(address) };
    page.node.addAnnot(
      pdf.context.register(pdf.context.obj({ Subtype: 'Link', Rect: [70, y, 150, y + 16], A })),
    );
  }

  const { runWith, zip, texts } = await convert(pdf);
  expect(runWith('mind')).toMatch(/"Arial".*<w:b\/>.*<w:i\/>.*"FF0000".*<w:sz w:val="18"/);
  expect(runWith('2')).toContain('superscript');
  expect(runWith('Opening')).toContain('<w:u ');
  expect(texts.slice(2)).toEqual(['40 m2', 'Opening times', 'SECTION']);
  const relationships = partText(zip, 'word/_rels/document.xml.rels');
  expect(relationships).toContain('https://example.org/a%20b');
  expect(relationships).not.toContain('run.exe');
});

test('a title is a centred heading, and a replaced font is named', async () => {
  const { pdf, font, write, wrap } = await newPdf();
  write('The Mill', 300 - font.widthOfTextAtSize('The Mill', 20) / 2, 80, { size: 20 });
  write('Water', 72, 120, { size: 14, font: await fontNamed(pdf, 'ABCDEF+MinionPro-Bold') });
  wrap(PROSE, 72, 140, 456);
  const { paragraphWith, notes } = await convert(pdf);
  expect(paragraphWith('The Mill')).toMatch(/"Heading1".*<w:jc w:val="center"/);
  expect(paragraphWith('Water')).toContain('"Heading2"');
  expect(notes).toEqual([expect.stringMatching(/^Fonts replaced: Minion with (Times|Cambria)/)]);
});

test('bullets and numbers become lists, and an initial stays text', async () => {
  const { pdf, write } = await newPdf();
  const items = [
    ['1.', 'Soak the rags'],
    ['2.', 'Beat them'],
    ['•', 'Linen is best'],
  ];
  items.forEach(([marker, text], index) => {
    write(marker, 72, 100 + index * PITCH_PT);
    write(text, 90, 100 + index * PITCH_PT);
  });
  write('E. coli lives in the pond', 72, 200);
  const { texts, paragraphWith } = await convert(pdf);
  const listOf = (text: string) => /<w:numId w:val="(\d+)"/.exec(paragraphWith(text))?.[1];
  expect(texts).toEqual([...items.map(([, text]) => text), 'E. coli lives in the pond']);
  expect(listOf('Soak')).toBe(listOf('Beat'));
  expect(new Set([listOf('Soak'), listOf('Linen'), undefined]).size).toBe(3);
});

test('lines that every page repeats become one header and one footer with a page number', async () => {
  const { pdf, addPage, ...first } = await newPdf();
  [first, addPage(), addPage()].forEach(({ write, wrap }, index) => {
    write('A history of the mill', 72, 40);
    wrap(PROSE, 72, 200, 456);
    write(`Page ${index + 7}`, 72, 770);
  });
  const { texts, zip, xml, partsLike } = await convert(pdf);
  const textsOf = (start: string) => partsLike(start).map(([name]) => textIn(partText(zip, name)));
  expect(texts).toEqual([PROSE, PROSE, PROSE]);
  expect(textsOf('word/header')).toEqual(['A history of the mill']);
  expect(textsOf('word/footer')).toEqual(['Page PAGE']);
  expect(xml.match(/<w:pgNumType w:start="\d+"/g)).toEqual(['<w:pgNumType w:start="7"']);
});

test('text in a layer that is switched off stays out', async () => {
  const { pdf, page, write } = await newPdf();
  const [shown, hidden] = ['Shown', 'Hidden'].map((name) =>
    pdf.context.register(pdf.context.obj({ Type: 'OCG', Name: PDFString.of(name) })),
  );
  pdf.catalog.set(
    PDFName.of('OCProperties'),
    pdf.context.obj({ OCGs: [shown, hidden], D: { OFF: [hidden] } }),
  );
  page.node
    .normalizedEntries()
    .Resources.set(PDFName.of('Properties'), pdf.context.obj({ Question: shown, Answer: hidden }));
  ['Question', 'Answer'].forEach((name, index) => {
    page.pushOperators(
      PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
        PDFName.of('OC'),
        PDFName.of(name),
      ]),
    );
    write(name, 72, 100 + index * 40);
    page.pushOperators(endMarkedContent());
  });
  expect((await convert(pdf)).texts).toEqual(['Question']);
});

test('a filled field is kept, and a word that is blacked out does not come back', async () => {
  const { pdf, page, write } = await newPdf();
  write('Account', 72, 100);
  write('12345678', 200, 100);
  page.drawRectangle({ x: 198, y: 696, width: 52, height: 14, color: rgb(0, 0, 0) });
  const field = pdf.getForm().createTextField('town');
  field.setText('Weirside');
  field.addToPage(page, { x: 72, y: 600, width: 200, height: 20 });
  const { texts, xml } = await convert(pdf);
  expect(texts).toEqual(['Account', 'Weirside']);
  expect(xml).not.toContain('12345678');
});
