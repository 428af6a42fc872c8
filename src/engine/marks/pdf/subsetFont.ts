import { type PDFContext, PDFString } from '@cantoo/pdf-lib';
import type { Font, Glyph } from 'fontkit/core';

import type { Task } from '@/domain/task';

import { addStream } from './addStream';

// PDF measures glyphs in thousandths of the font size.
export const GLYPH_UNITS = 1000;
const FLAG_SYMBOLIC = 4;
// A CMap takes no more in one block.
const MAPPINGS_PER_BLOCK = 100;
const TAG_LETTERS = 6;

/** What one code of the font stands for. A glyph has a code for each character that it carries. */
export interface Cell {
  glyph: Glyph;
  character: string;
  width: number;
}

const hexOf = (unit: number) => unit.toString(16).padStart(4, '0');
const utf16HexOf = (text: string) => text.replace(/[^]/g, (unit) => hexOf(unit.charCodeAt(0)));

function toUnicodeOf(cells: Cell[]): string {
  const pairs = cells.map((cell, index) => `<${hexOf(index + 1)}> <${utf16HexOf(cell.character)}>`);
  const blocks: string[] = [];
  while (pairs.length > 0) {
    const block = pairs.splice(0, MAPPINGS_PER_BLOCK);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <ffff> endcodespacerange
${blocks.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;
}

/** Capital letters that tell this subset from others of the same font, also in a merged file. */
function tagOf(cells: Cell[]): string {
  const hash = cells.reduce((sum, { glyph }) => (sum * 31 + glyph.id) % 26 ** TAG_LETTERS, 1);
  const letterAt = (place: number) =>
    String.fromCharCode(65 + (Math.floor(hash / 26 ** place) % 26));
  return Array.from({ length: TAG_LETTERS }, (_, place) => letterAt(place)).join('');
}

export type SubsetFont = ReturnType<typeof createSubsetFont>;

/** pdf-lib's own fonts take text and not glyphs, and drop the positions that shaping gave them. */
export function createSubsetFont(context: PDFContext, font: Font) {
  const ref = context.nextRef();
  const cells: Cell[] = [];
  const codes = new Map<string, string>();
  const scaled = (units: number) => Math.round((units * GLYPH_UNITS) / font.unitsPerEm);

  function codeOf(cell: Cell): string {
    const key = `${cell.glyph.id} ${cell.width} ${cell.character}`;
    const code = codes.get(key) ?? hexOf(cells.push(cell));
    codes.set(key, code);
    return code;
  }

  /** Call once, when every code has been given out. */
  async function embed(task: Task): Promise<void> {
    const subset = font.createSubset();
    const glyphIds = [0, ...cells.map(({ glyph }) => subset.includeGlyph(glyph))];
    const program = subset.encode();
    const BaseFont = `${tagOf(cells)}+${font.postscriptName}`;
    const { minX, minY, maxX, maxY } = font.bbox;
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: BaseFont,
      Flags: FLAG_SYMBOLIC,
      FontBBox: [minX, minY, maxX, maxY].map(scaled),
      ItalicAngle: font.italicAngle,
      Ascent: scaled(font.ascent),
      Descent: scaled(font.descent),
      CapHeight: scaled(font.capHeight),
      StemV: 0,
      FontFile2: await addStream(context, program, { Length1: program.length }, task),
    });
    const glyphMap = Uint8Array.from(glyphIds.flatMap((id) => [id >> 8, id & 0xff]));
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: context.register(descriptor),
      CIDToGIDMap: await addStream(context, glyphMap, {}, task),
      W: [1, cells.map(({ width }) => width)],
    });
    const whole = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendant)],
      ToUnicode: await addStream(context, toUnicodeOf(cells), {}, task),
    });
    context.assign(ref, whole);
  }

  return { ref, name: `F${ref.objectNumber}`, scaled, codeOf, embed };
}
