import { expect, test } from 'vitest';

import type { RecognisedLine } from '@/domain/ports/recogniser';
import { arrange, arrangeAsGiven } from '@/engine/ocr/layout/arrange';
import { plainText } from '@/engine/ocr/layout/spell';
import { ownLines, toPageText } from '@/engine/ocr/pageText';
import { wordAt } from '@/engine/pageText/pointing';
import { rangeText } from '@/engine/pageText/ranges';

import { placed, printed, TWO_COLUMNS, TWO_COLUMNS_TEXT } from '../../support/printedLines';
import { typedPage } from '../../support/typedPage';

const read = (lines: RecognisedLine[], angleDeg = 0) => plainText(arrange(placed(lines, angleDeg)));

test.each([0, 4, -7, 90, 180, 268])(
  'a page of two columns that lies at %d° is read column by column',
  (angleDeg) => {
    expect(read([...TWO_COLUMNS].reverse(), angleDeg)).toBe(TWO_COLUMNS_TEXT);
  },
);

test('lines that the recogniser ran across three columns are taken apart', () => {
  const lines = printed(
    0,
    0,
    'One line of the first    Then comes the second    And last of the three',
    'and another under it,    with a line to follow    runs down the far end',
    'and then it is ended.    and one more to close.   of this printed page.',
  );

  expect(read(lines).split('\n\n')).toEqual([
    'One line of the first and another under it, and then it is ended.',
    'Then comes the second with a line to follow and one more to close.',
    'And last of the three runs down the far end of this printed page.',
  ]);
});

test.each([0, 4, -4])(
  'a receipt keeps each price with its item, %d points off its line',
  (curlPt) => {
    const items = ['Sourdough loaf, sliced and wrapped', 'free range eggs, half a dozen', 'TOTAL'];
    const prices = ['3.80 A', '2.45 A', '£6.25'];

    expect(read([...printed(200, 50 + curlPt, ...prices), ...printed(10, 50, ...items)])).toBe(
      items.map((item, row) => `${item} ${prices[row]}`).join('\n'),
    );
  },
);

test('a form keeps each value with its label, and an address and a list keep their lines', () => {
  const form = [
    ...printed(0, 0, 'Paid with', 'Served at', 'Returns'),
    ...printed(
      120,
      0,
      'A card that ends in 4417',
      'The counter by the door',
      'Within a month of today',
    ),
  ];
  const address = ['The Odd Turnip', '41 Folio Street', 'Quireford'];
  const list = [
    '1. Keep the garden tidy all year round',
    '2. Pay the rent on the first of a month',
  ];

  expect(read(form)).toContain('\nServed at The counter by the door\n');
  expect(read(printed(0, 0, ...address))).toBe(address.join('\n'));
  expect(read(printed(0, 0, ...list))).toBe(list.join('\n'));
});

const LABELS = [
  'Name of the policy holder',
  'Address of the insured home',
  'Date on which cover starts',
];
const VALUES = [
  'The Odd Turnip Limited',
  '41 Folio Street, Quireford',
  'The first day of September',
];
const padded = (lines: string[]) => lines.flatMap((line) => [line, '']);

test.each([
  ['long labels in padded rows', padded(LABELS), padded(VALUES)],
  ['long labels with colons', LABELS.map((label) => `${label}:`), VALUES],
  [
    'values in small letters',
    padded(['Colour', 'Fabric', 'Washing']),
    padded([
      'dark blue with stripes',
      'cotton with some linen',
      'by hand, in water that is only warm',
    ]),
  ],
])('a table of %s is read by rows', (_, labels, values) => {
  const text = read([...printed(0, 0, ...labels), ...printed(180, 0, ...values)]);

  expect(text.split(/\n+/)).toEqual(
    labels.flatMap((label, row) => (label ? `${label} ${values[row]}` : [])),
  );
});

test('two addresses side by side are read one after the other', () => {
  const from = ['The Odd Turnip Limited', 'Unit 4, 41 Folio Street', 'Quireford on the Water'];
  const to = ['Wobbly Wheel Cycle Works', 'Unit 7, Lower Ream Road', 'Quireford under the Hill'];

  expect(read([...printed(0, 0, ...from), ...printed(180, 0, ...to)])).toBe(
    `${from.join('\n')}\n\n${to.join('\n')}`,
  );
});

test('short columns under a table are read as columns, and the table by rows', () => {
  const lines = [
    ...printed(0, 0, 'Pay', 'Tax', 'Dues', 'Loan', 'Net'),
    ...printed(250, 0, '9.00', '1.00', '2.00', '3.00', '3.00'),
    ...printed(
      0,
      100,
      'You have taken half of',
      'your days, and may take',
      'the rest in the spring.',
    ),
    ...printed(
      160,
      100,
      'Pay comes early in the',
      'winter, so hand in your',
      'sheets by the eleventh.',
    ),
  ];

  expect(read(lines)).toContain(
    'Net 3.00\n\nYou have taken half of your days, and may take the rest in the spring.\n\nPay comes',
  );
});

test('an indent starts a paragraph where no gap does', () => {
  const lines = printed(
    0,
    0,
    '   The ferry left at dawn, and by noon we',
    'could see the lighthouse on the far bank.',
    '   Nobody was waiting for us at the quay',
    'when we landed.',
  );

  expect(arrange(placed(lines)).map(({ lines: { length } }) => length)).toEqual([2, 2]);
});

test('Chinese gains no spaces, and Korean keeps its own', () => {
  expect(read(printed(0, 0, '合同 签字 。 OK'))).toBe('合同签字。 OK');
  expect(read(printed(0, 0, '한국어 서명'))).toBe('한국어 서명');
});

test('a note up the margin follows the page, and is not mixed into its lines', () => {
  const margin = placed(printed(-160, 5, 'Received on Tuesday'), 270);

  expect(plainText(arrange([...margin, ...placed(TWO_COLUMNS)]))).toBe(
    `${TWO_COLUMNS_TEXT}\n\nReceived on Tuesday`,
  );
});

test('a line whose words turn, as around a seal, is read', () => {
  const [line] = placed(printed(0, 0, 'Paid in full'));
  const curved = line.map((word, index) => ({ ...word, angleDeg: index === 0 ? 0 : 60 }));

  expect(plainText(arrange([curved])).split(/\s+/)).toEqual(['Paid', 'in', 'full']);
});

test('what XML cannot hold is dropped from a recognised word', () => {
  expect(read(printed(0, 0, 'be\0fore \f \ud800 after𠮷'))).toBe('before after𠮷');
});

test('a page’s own text keeps its words and their order, and gains paragraphs', () => {
  const own = typedPage(
    'The tenant pays the rent on the first day of',
    'each month.',
    'The garden is kept tidy.',
  );

  expect(plainText(arrangeAsGiven(ownLines(own)))).toBe(
    'The tenant pays the rent on the first day of each month.\nThe garden is kept tidy.',
  );
});

test('the viewer finds a recognised word under a finger, on a page that lies on its side', () => {
  const page = toPageText(arrange(placed(printed(100, -200, 'first second third'), 90)));

  expect(rangeText(page, wordAt(page, { xPt: 195, yPt: 145 })!)).toBe('second');
});
