import { PDFDocument, PDFName, PDFString, type PDFContext } from '@cantoo/pdf-lib';

export type FontKind = 'Type1' | 'TrueType' | 'Identity' | 'GB1' | 'Japan1' | 'Korea1';

export interface BareLine {
  text: string;
  fontName: string;
  kind: FontKind;
}

/** Each character of a bare line has a square of this side to itself, from the page's top left. */
export const CELL_PT = 40;

const UNICODE_CMAPS = { GB1: 'UniGB-UCS2-H', Japan1: 'UniJIS-UCS2-H', Korea1: 'UniKS-UCS2-H' };
const FIRST_CODE = 0x41;
const NON_SYMBOLIC = 32;

const hex = (code: number, digits = 4) => code.toString(16).toUpperCase().padStart(digits, '0');

function describeFont(context: PDFContext, { text, fontName, kind }: BareLine) {
  const units = [...text].map((character) => hex(character.charCodeAt(0)));
  const named = { Type: 'Font', BaseFont: fontName };
  const FontDescriptor = { FontName: fontName, Flags: NON_SYMBOLIC, Ascent: 800, Descent: -200 };
  if (kind === 'Type1' || kind === 'TrueType') {
    const font = context.obj({
      ...named,
      Subtype: kind,
      FontDescriptor,
      FirstChar: FIRST_CODE,
      LastChar: FIRST_CODE + units.length - 1,
      Widths: units.map(() => 1000),
      Encoding: {
        BaseEncoding: 'WinAnsiEncoding',
        Differences: [FIRST_CODE, ...units.map((unit) => `uni${unit}`)],
      },
    });
    return { font, codes: units.map((_, index) => hex(FIRST_CODE + index, 2)) };
  }

  const codes = kind === 'Identity' ? units.map((_, index) => hex(FIRST_CODE + index)) : units;
  const pairs = codes.map((code, index) => `<${code}> <${units[index]}>`);
  const toUnicode = `begincmap ${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar endcmap`;
  const CIDSystemInfo = { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(kind) };
  const font = context.obj({
    ...named,
    Subtype: 'Type0',
    Encoding: kind === 'Identity' ? 'Identity-H' : UNICODE_CMAPS[kind],
    ToUnicode: kind === 'Identity' ? context.register(context.stream(toUnicode)) : undefined,
    DescendantFonts: [{ ...named, Subtype: 'CIDFontType2', FontDescriptor, CIDSystemInfo }],
  });
  return { font, codes };
}

/** Pages of lines, each in a font that the file names and does not embed. */
export async function bareFontPdf(...pages: BareLine[][]) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  for (const lines of pages) {
    const { node } = pdf.addPage([CELL_PT * 10, CELL_PT * lines.length]);
    const content = lines.map((line, index) => {
      const { font, codes } = describeFont(context, line);
      node.setFontDictionary(PDFName.of(`F${index}`), context.register(font));
      const baseline = (lines.length - index - 0.8) * CELL_PT;
      return `BT /F${index} 30 Tf 10 Tc 2 ${baseline} Td <${codes.join('')}> Tj ET`;
    });
    node.addContentStream(context.register(context.stream(content.join('\n'))));
  }
  return pdf;
}
