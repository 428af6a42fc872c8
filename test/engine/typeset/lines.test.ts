import { describe, expect, it } from 'vitest';

import type { DrawnText } from '@/domain/drawing';
import type { Align, Inline, ParagraphOptions, TextStyle } from '@/engine/typeset/types';
import { createTypesetter } from '@/engine/typeset/typesetter';

import { packagedFonts } from '../../../dev/standins/node/fonts';

// Every letter is 10 pt wide.
const TYPED: TextStyle = { family: 'Courier New', sizePt: (10 * 2048) / 1229 };
const typesetter = createTypesetter(packagedFonts);

type Content = string | Inline[];
type Options = Partial<ParagraphOptions> & { align?: Align };

const span = (text: string, style: Partial<TextStyle> = {}, tag?: string) => ({
  text,
  style: { ...TYPED, ...style },
  tag,
});

const paragraphOf = (content: Content, options: Options = {}) =>
  typesetter.paragraph(typeof content === 'string' ? [span(content)] : content, {
    emptyStyle: TYPED,
    ...options,
  });

function placed(content: Content, widthPt: number, options: Options = {}) {
  const paragraph = paragraphOf(content, options);
  return paragraph
    .lines({ leftPt: 0, widthPt })
    .map((line) => paragraph.place(line, { xPt: 0, baselinePt: 0, align: options.align }));
}

const textsOf = (...args: Parameters<typeof placed>) =>
  placed(...args).map(({ items }) => items.filter((item) => item.kind === 'text'));
const linesOf = (...args: Parameters<typeof placed>) =>
  textsOf(...args).map((texts) => texts.map(({ text }) => text).join(''));
const spanOf = ({ text, xPt, widthPt }: DrawnText) =>
  `${Math.round(xPt)} ${text} ${Math.round(xPt + widthPt)}`;
const placesOf = (...args: Parameters<typeof placed>) =>
  textsOf(...args).map((texts) => texts.map(spanOf).join(', '));

describe('breaking', () => {
  it.each([
    ['at spaces, which hang past the end', 'one two   three', 70, ['one two', 'three']],
    ['after a hyphen', 'a well-known', 80, ['a well-', 'known']],
    ['not at a minus sign or a slash', 'x -12345 and/or', 70, ['x', '-12345', 'and/or']],
    ['not at a no-break space or hyphen', 'a 10\xa0kg b\u2011c', 60, ['a', '10\xa0kg', 'b-c']],
    ['at a soft hyphen, which shows only there', 'in\xadde\xadpend', 60, ['inde-', 'pend']],
    ['earlier, if the hyphen would not fit', 'in\xadde\xadpend', 45, ['in-', 'de-', 'pend']],
    ['within a word that no line holds', 'abcdefgh i', 50, ['abcde', 'fgh i']],
    ['at each kind of line end', 'a\r\nb\vc\n', 500, ['a', 'b', 'c', '']],
    ['between ideographs, but not before a comma', '租赁合同，出租', 70, ['租赁合', '同，出租']],
    ['after each letter where there is no room', 'ab c\nd', -5, ['a', 'b', 'c', 'd']],
  ])('breaks %s', (_, text, widthPt, lines) => {
    expect(linesOf(text, widthPt)).toEqual(lines);
  });

  it('keeps a word whole across styles', () => {
    const spans = [span('an un'), span('bold', { isBold: true }), span('ed')];

    expect(linesOf(spans, 90)).toEqual(['an', 'unbolded']);
  });

  it('takes a line again in other room', () => {
    const { lineAt } = paragraphOf('one two three');
    const endIn = (widthPt: number) => lineAt(4, { leftPt: 20, widthPt });

    expect([endIn(20), endIn(50), endIn(90)]).toMatchObject([
      { end: 6, isForced: true },
      { end: 8, isForced: false, isLast: false },
      { end: 13, isLast: true },
    ]);
  });

  it('gives the widths that a table column needs', () => {
    const { minPt, maxPt } = paragraphOf('a well-known dog\nends').contentWidths();

    expect([minPt, maxPt].map(Math.round)).toEqual([50, 160]);
  });

  it('loses no letter and always ends, whatever the text and the room', () => {
    const parts = [
      'ab',
      ' ',
      '\t',
      '\n',
      '\xad',
      '\u200b',
      '\u200f',
      'שׁ',
      'سل',
      '租',
      '🦓',
      '\0',
      '𝑥',
    ];
    const lettersOf = (text: string) => Array.from(text.replace(/[^\p{L}]/gu, '')).sort();
    let seed = 1;
    const pick = <Item>(items: Item[]) =>
      items[(seed = (seed * 48271) % 2147483647) % items.length];
    for (let round = 0; round < 400; round++) {
      const text = Array.from({ length: 12 }, () => pick(parts)).join('');
      const lines = linesOf(text, pick([NaN, 0, 15, 45, 200, Infinity]), {
        isRightToLeft: pick([true, false]),
        align: pick<Align>(['center', 'justify', 'distribute']),
        tabStops: [{ atPt: 60, align: pick(['left', 'right', 'decimal'] as const), leader: '.' }],
      });

      expect(lettersOf(lines.join('')), JSON.stringify(text)).toEqual(lettersOf(text));
    }
  });
});

describe('placing', () => {
  it.each<[Align, string[]]>([
    ['left', ['0 ab cd 50', '0 efgh 40']],
    ['center', ['15 ab cd 65', '20 efgh 60']],
    ['right', ['30 ab cd 80', '40 efgh 80']],
    ['justify', ['0 ab cd 80', '0 efgh 40']],
  ])('aligns %s', (align, places) => {
    expect(placesOf('ab cd efgh', 80, { align })).toEqual(places);
  });

  it.each([
    ['left', '100 1,234.5 170'],
    ['center', '65 1,234.5 135'],
    ['right', '30 1,234.5 100'],
    ['decimal', '50 1,234.5 120'],
  ] as const)('sets text at a %s tab stop', (align, place) => {
    const tabStops = [{ atPt: 100, align }];

    expect(placesOf('a\t1,234.5', 300, { tabStops })).toEqual([`0 a 10, ${place}`]);
  });

  it('goes on to default stops, and fills a leader up to a page number past the indent', () => {
    const tabStops = [{ atPt: 100, align: 'right', leader: '.' } as const];

    expect(placesOf('a\t\tb', 300)).toEqual(['0 a 10, 72 b 82']);
    expect(placesOf('One\t12', 70, { tabStops })).toEqual(['0 One 30, 30 ..... 80, 80 12 100']);
  });

  it('starts right-to-left text at the right, with its tabs', () => {
    const [[number, word]] = textsOf('אב\t12', 200, { isRightToLeft: true });

    expect(word.xPt + word.widthPt).toBeCloseTo(200);
    expect(spanOf(number)).toBe('144 12 164');
  });

  it('brings tags back on their lines, with their places', () => {
    const object = { widthPt: 30, heightPt: 40, tag: 'picture' };
    const content = [
      span('ab '),
      span('cd', {}, 'note'),
      span(' efg '),
      object,
      span('', {}, 'end'),
    ];

    const places = placed(content, 70).map((line) =>
      line.places.map(({ tag, box }) => [tag, Math.round(box.leftPt), Math.round(box.widthPt)]),
    );

    expect(places).toEqual([
      [['note', 30, 20]],
      [
        ['picture', 40, 30],
        ['end', 70, 0],
      ],
    ]);
  });

  it('measures and draws a label as a paragraph would', () => {
    const style = { family: 'Verdana', sizePt: 11, isKerned: true, letterSpacingPt: 1 };
    for (const text of ['AVATAR To', 'Жанна 租']) {
      const [{ items }] = placed([{ text, style }], Infinity, { align: 'right' });

      expect(typesetter.label(text, style, { xPt: 0, baselinePt: 0, align: 'right' })).toEqual(
        items,
      );
      expect(items[0]).toMatchObject({ xPt: -typesetter.widthOf(text, style) });
    }
  });
});

describe('line height', () => {
  const heightOf = (content: Content) => {
    const { gapPt, ascentPt, descentPt } = paragraphOf(content).lineAt(0, {
      leftPt: 0,
      widthPt: 500,
    });
    return gapPt + ascentPt + descentPt;
  };

  it.each([
    ['Calibri', 11, 13.43],
    ['Times New Roman', 12, 13.8],
    ['Arial', 10, 11.5],
  ])('of %s at %d pt is Word’s %d pt', (family, sizePt, heightPt) => {
    const spans = [span('x', { family, sizePt }), span('2', { family, sizePt, script: 'super' })];

    expect(heightOf(spans)).toBeCloseTo(heightPt, 2);
  });

  it('is that of the tallest text or picture, and of the paragraph’s mark when there is none', () => {
    expect(heightOf('')).toBeCloseTo(1.1328 * TYPED.sizePt);
    expect(heightOf([span('a'), span('b', { sizePt: 30 })])).toBeCloseTo(1.1328 * 30);
    expect(heightOf([{ widthPt: 10, heightPt: 90 }])).toBe(90);
    expect(heightOf([span('a', { sizePt: 10 }), { widthPt: 10, heightPt: 90 }])).toBeCloseTo(93);
  });
});

it('notes the fonts that it replaced for text that shows, and the characters that it lacks', () => {
  const own = createTypesetter(packagedFonts);
  own.metricsOf({ family: 'Unused', sizePt: 10 });
  for (const family of ['Georgia', 'Calibri', 'Wingdings'])
    own.widthOf('a🦓', { family, sizePt: 10 });

  expect(own.notes.list()).toEqual([
    'Fonts replaced: Georgia with Tinos.',
    'Fonts replaced by ones of the same widths: Calibri.',
    'Left out, as no font here has them: 🦓.',
  ]);
});
