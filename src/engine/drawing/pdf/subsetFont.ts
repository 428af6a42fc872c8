import { type PDFContext, type PDFDict, type PDFObject, PDFString } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import type { OpenFace } from '../../fonts/faces';
import { subsetOf } from '../../fonts/subset';
import { italicAngleOf } from '../../fonts/tables';
import { newStream, type StreamEntries } from '../../pdf/newStream';
import { toUnicodeOf } from '../../pdf/toUnicode';

// PDF measures glyphs in thousandths of the font size.
export const GLYPH_UNITS = 1000;
const FLAG_SYMBOLIC = 4;
const TAG_LETTERS = 6;
// Codes have two bytes. This leaves room for the text that is being written.
const MOST_CELLS = 30_000;

/** What one code of the font stands for. A glyph has a code for each character and width that it has. */
export interface Cell {
  glyph: number;
  character: string;
  width: number;
  /** As it is written between the brackets of a string. */
  code: string;
}

const byteOf = (value: number) =>
  value === 0x0d ? '\\r' : String.fromCharCode(value).replace(/[()\\]/, '\\$&');

/** Capital letters that tell this subset from others of the same font, also in a merged file. */
function tagOf(cells: Cell[]): string {
  const hash = cells.reduce((sum, { glyph }) => (sum * 31 + glyph) % 26 ** TAG_LETTERS, 1);
  const letterAt = (place: number) =>
    String.fromCharCode(65 + (Math.floor(hash / 26 ** place) % 26));
  return Array.from({ length: TAG_LETTERS }, (_, place) => letterAt(place)).join('');
}

export type SubsetFont = ReturnType<typeof createSubsetFont>;

/** pdf-lib's own fonts take text and not glyphs, and drop the positions that shaping gave them. */
export function createSubsetFont(face: OpenFace) {
  const { font } = face;
  const cells: Cell[] = [];
  const byKey = new Map<string, Cell>();
  const plainBySpacing = new Map<number, Map<number, Cell>>();
  const scaled = (units: number) => Math.round((units * GLYPH_UNITS) / font.unitsPerEm);

  function cellOf(glyph: number, character: string, width: number): Cell {
    const key = `${glyph} ${width} ${character}`;
    let cell = byKey.get(key);
    if (!cell) {
      const number = cells.length + 1;
      cell = { glyph, character, width, code: byteOf(number >> 8) + byteOf(number & 0xff) };
      cells.push(cell);
      byKey.set(key, cell);
    }
    return cell;
  }

  /** For the writer to keep the cells of unshaped characters in, by code point. */
  function plainCells(spacing: number) {
    let plain = plainBySpacing.get(spacing);
    if (!plain) plainBySpacing.set(spacing, (plain = new Map()));
    return plain;
  }

  /** Call once, when every code has been given out. Adds the font's parts, and gives its dictionary. */
  async function embed(
    context: PDFContext,
    add: (object: PDFObject) => PDFObject,
    task: Task,
  ): Promise<PDFDict> {
    const addStream = async (content: string | Uint8Array, entries: StreamEntries = {}) =>
      add(await newStream(context, content, entries, task));
    const { program, glyphs } = subsetOf(face.file, [0, ...cells.map(({ glyph }) => glyph)]);
    const BaseFont = `${tagOf(cells)}+${font.postscriptName}`;
    const { minX, minY, maxX, maxY } = font.bbox;
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: BaseFont,
      Flags: FLAG_SYMBOLIC,
      FontBBox: [minX, minY, maxX, maxY].map(scaled),
      ItalicAngle: italicAngleOf(face.file),
      Ascent: scaled(font.ascent),
      Descent: scaled(font.descent),
      CapHeight: scaled(font.capHeight),
      StemV: 0,
      FontFile2: await addStream(program, { Length1: program.length }),
    });
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: add(descriptor),
      CIDToGIDMap: await addStream(Uint8Array.from(glyphs.flatMap((id) => [id >> 8, id & 0xff]))),
      W: [1, cells.map(({ width }) => width)],
    });
    return context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont,
      Encoding: 'Identity-H',
      DescendantFonts: [add(descendant)],
      ToUnicode: await addStream(toUnicodeOf(cells.map(({ character }) => character))),
    });
  }

  return { face, cellOf, plainCells, embed, isFull: () => cells.length > MOST_CELLS };
}
