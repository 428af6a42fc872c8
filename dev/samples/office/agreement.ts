import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  Document,
  ExternalHyperlink,
  Footer,
  FootnoteReferenceRun,
  ImageRun,
  Packer,
  PageNumber,
  Paragraph,
  type ParagraphChild,
  Tab,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';

const [NAVY, SEA, MIST, RULE, GREY] = ['14304F', '176C9A', 'EAF3F8', 'C3D3DE', '55636F'];
/** A4, less an inch on each side. */
const TEXT_TWIPS = 9026;

const FEES = [
  ['Charge', 'When it is due', 'Amount'],
  ['Berth, 8.5 metres at £240 a metre', '1 April', '£2,040.00'],
  ['Shore power and water', '1 April', '£180.00'],
  ['Lift out and hull wash', 'On the day', '£265.00'],
  ['Deposit for two gate keys', 'On signing', '£50.00'],
  ['Total for the year', '', '£2,535.00'],
];

const SIGNATURES = [
  ['', 'For the Harbour', 'The Owner'],
  ['Name', '', ''],
  ['Signature', '', ''],
  ['Date', '', ''],
];

type Content = string | ParagraphChild;

const runsOf = (content: Content[]) =>
  content.map((one) => (typeof one === 'string' ? new TextRun(one) : one));
const bold = (text: string) => new TextRun({ text, bold: true });
const italic = (text: string) => new TextRun({ text, italics: true });
const body = (...content: Content[]) => new Paragraph({ children: runsOf(content) });
const heading = (text: string) => new Paragraph({ text, heading: 'Heading1' });
const subheading = (text: string) => new Paragraph({ text, heading: 'Heading2' });
const list = (reference: string, items: string[]) =>
  items.map((text) => new Paragraph({ text, numbering: { reference, level: 0 } }));

function table(rows: string[][], columnWidths: number[], hasTotal: boolean) {
  const [line, none] = [{ style: 'single', size: 4, color: RULE }, { style: 'none' }] as const;
  const cell = (text: string, row: number, column: number) => {
    const isTotal = hasTotal && row === rows.length - 1;
    const fill = row === 0 ? NAVY : isTotal ? MIST : undefined;
    const run = new TextRun({
      text,
      bold: fill ? true : undefined,
      color: row === 0 ? 'FFFFFF' : undefined,
    });
    const alignment = hasTotal && column === 2 ? 'right' : undefined;
    return new TableCell({
      width: { size: columnWidths[column], type: 'dxa' },
      shading: fill ? { fill, type: 'clear' } : undefined,
      children: [new Paragraph({ style: 'TableText', alignment, children: text ? [run] : [] })],
    });
  };
  return new Table({
    width: { size: TEXT_TWIPS, type: 'dxa' },
    columnWidths,
    margins: { top: 90, bottom: 90, left: 140, right: 140 },
    borders: {
      top: line,
      bottom: line,
      insideHorizontal: line,
      left: none,
      right: none,
      insideVertical: none,
    },
    rows: rows.map(
      (texts, row) =>
        new TableRow({
          tableHeader: row === 0 || undefined,
          children: texts.map((text, column) => cell(text, row, column)),
        }),
    ),
  });
}

const content = (picture: Uint8Array) => [
  new Paragraph({ text: 'Berth Agreement', heading: 'Title' }),
  new Paragraph({ text: 'Quireford Harbour Trust, for the 2027 season', style: 'Subtitle' }),
  body(
    'This agreement is between ',
    bold('Quireford Harbour Trust'),
    ' (the Harbour) and the owner of the sailing boat ',
    italic('Paper Moon'),
    ' (the Owner). It sets out where the boat lies, what that costs, and what each side may expect of the other.',
  ),
  heading('The berth'),
  body(
    'The Harbour gives the Owner the use of ',
    bold('berth 14 on the East Pontoon'),
    ' from 1 April 2027 to 31 March 2028. The berth takes a boat of up to nine metres and has water at every tide.',
    new FootnoteReferenceRun(1),
  ),
  body(
    new ImageRun({
      type: 'png',
      data: picture,
      transformation: { width: 320, height: 240 },
      altText: { name: 'Harbour', description: 'Two sailing boats and a lighthouse at sunset' },
    }),
  ),
  new Paragraph({ text: 'The harbour mouth, seen from the East Pontoon.', style: 'Caption' }),
  heading('Fees'),
  body('All amounts include tax. The deposit is returned with the keys.'),
  table(FEES, [4826, 2400, 1800], true),
  heading('What each side does'),
  subheading('The Harbour'),
  ...list('bullets', [
    'Keeps the pontoons, lights and gates in good repair.',
    'Checks every mooring line each morning, and again after a gale.',
    'Gives a week’s notice before it moves the boat, except in an emergency.',
  ]),
  subheading('The Owner'),
  ...list('bullets', [
    'Keeps the boat seaworthy, and insured against damage to others.',
    'Goes no faster than four knots inside the breakwater.',
    'Takes oil, paint and batteries to the bins behind the harbour office.',
  ]),
  body(
    'The ',
    new ExternalHyperlink({
      link: 'https://harbour.example/rules',
      children: [new TextRun({ text: 'harbour rules', style: 'Hyperlink' })],
    }),
    ' are part of this agreement. A printed copy hangs in the office.',
  ),
  heading('Ending the agreement'),
  ...list('numbers', [
    'Either side may end this agreement with two months’ notice in writing.',
    'The Harbour refunds the berth fee for each whole month that is left.',
    'The Owner clears the berth and returns the keys by noon on the last day.',
  ]),
  heading('Signatures'),
  body('Each side keeps one signed copy.'),
  table(SIGNATURES, [1626, 3700, 3700], false),
];

const listLevel = (format: 'bullet' | 'decimal', text: string) => ({
  level: 0,
  format,
  text,
  style: { paragraph: { indent: { left: 480, hanging: 300 } }, run: { color: SEA } },
});

const style = (name: string) => ({ id: name.replace(' ', ''), name, basedOn: 'Normal' });

const STYLES = {
  default: {
    document: {
      run: { font: 'Calibri', size: 22 },
      paragraph: { spacing: { after: 140, line: 264, lineRule: 'auto' } },
    },
    title: {
      run: { font: 'Cambria', size: 56, bold: true, color: NAVY },
      paragraph: { spacing: { after: 20 } },
    },
    heading1: {
      run: { font: 'Cambria', size: 30, bold: true, color: NAVY },
      paragraph: { keepNext: true, outlineLevel: 0, spacing: { before: 300, after: 80 } },
    },
    heading2: {
      run: { size: 24, bold: true, color: SEA },
      paragraph: { keepNext: true, outlineLevel: 1, spacing: { before: 160, after: 60 } },
    },
    listParagraph: { paragraph: { spacing: { after: 80 } } },
    hyperlink: { run: { color: SEA, underline: {} } },
  },
  paragraphStyles: [
    { id: 'Normal', name: 'Normal' },
    {
      ...style('Subtitle'),
      run: { size: 26, color: GREY },
      paragraph: {
        spacing: { after: 260 },
        border: { bottom: { style: 'single', size: 12, space: 8, color: SEA } },
      },
    },
    { ...style('Caption'), run: { size: 18, italics: true, color: GREY } },
    { ...style('Table Text'), paragraph: { spacing: { after: 0, line: 240, lineRule: 'auto' } } },
  ],
} as const;

const footer = () =>
  new Footer({
    children: [
      new Paragraph({
        tabStops: [{ type: 'right', position: TEXT_TWIPS }],
        children: [
          'Quireford Harbour Trust',
          new Tab(),
          'Page ',
          PageNumber.CURRENT,
          ' of ',
          PageNumber.TOTAL_PAGES,
        ].map((one) => new TextRun({ children: [one], size: 18, color: GREY })),
      }),
    ],
  });

export async function build(): Promise<Uint8Array> {
  const picture = await readFile(path.join(__dirname, '../files/images/harbour.png'));
  const note = ' The least depth is 1.8 metres, at the lowest spring tides.';
  const document = new Document({
    title: 'Berth Agreement',
    creator: 'Quireford Harbour Trust',
    lastModifiedBy: 'Quireford Harbour Trust',
    styles: STYLES,
    numbering: {
      config: [
        { reference: 'bullets', levels: [listLevel('bullet', '•')] },
        { reference: 'numbers', levels: [listLevel('decimal', '%1.')] },
      ],
    },
    footnotes: { 1: { children: [new Paragraph({ text: note, style: 'FootnoteText' })] } },
    sections: [{ footers: { default: footer() }, children: content(picture) }],
  });
  return new Uint8Array(await Packer.toArrayBuffer(document));
}
