import { type PDFContext, type PDFObject, PDFString, typedArrayFor } from '@cantoo/pdf-lib';

import type { ReadParagraph, ReadWord } from '@/domain/ocr';
import { turnPoint } from '@/domain/pageText';
import type { Task } from '@/domain/task';

import { operator } from '../../marks/pdf/operators';
import type { PageSpace } from '../../marks/pdf/pageSpace';
import { deflate } from '../../pdf/file/streamFilters';
import { toUnicodeOf } from '../../pdf/toUnicode';
import { spaceAfter } from '../layout/spell';
import { ADVANCE, ASCENT, buildBlankFont, DESCENT, UNITS_PER_EM, wordsToBytes } from './blankFont';

const FONT_NAME = 'DeckleBlank';
const FIXED_PITCH_SYMBOLIC = 5;
const INVISIBLE = '3 Tr';

/** A word's matrix, on a page whose y axis points down. */
function placeOf({ leftPt, topPt, heightPt, angleDeg }: ReadWord): string {
  const along = turnPoint({ xPt: 1, yPt: 0 }, angleDeg);
  const down = turnPoint({ xPt: 0, yPt: (heightPt * ASCENT) / UNITS_PER_EM }, angleDeg);
  const [cos, sin] = [along.xPt, along.yPt];
  return operator('Tm', cos, sin, sin, -cos, leftPt + down.xPt, topPt + down.yPt);
}

/** Writes recognised words as invisible text, each stretched over its picture. `font` is reserved for them. */
export function createHiddenText(context: PDFContext, font: PDFObject, task: Task) {
  const codes = new Map<string, string>();

  function codeOf(character: string) {
    const code = codes.get(character) ?? (codes.size + 1).toString(16).padStart(4, '0');
    codes.set(character, code);
    return code;
  }

  function drawWord(word: ReadWord, space: string): string {
    const letters = Array.from(word.text, codeOf);
    const stretch = (word.widthPt * UNITS_PER_EM) / (letters.length * ADVANCE * word.heightPt);
    const shape = `/Blank ${operator('Tf', word.heightPt)} ${operator('Tz', 100 * stretch)}`;
    // With its space spelt out, no reader has to guess one, or several, from the gap.
    return `${shape} ${placeOf(word)} <${letters.join('')}${space && codeOf(space)}> Tj`;
  }

  const streamOf = async (content: string | Uint8Array, entries = {}) =>
    context.stream(await deflate(typedArrayFor(content), task), {
      ...entries,
      Filter: 'FlateDecode',
    });

  return {
    isEmpty: () => codes.size === 0,

    /** A form to draw over the page. Null when the page has no words but its own. */
    async drawPage(paragraphs: ReadParagraph[], space: Pick<PageSpace, 'matrix' | 'shown'>) {
      const drawn = paragraphs
        .flatMap(({ lines }) => lines)
        .flatMap((words) =>
          words.flatMap((word, index) =>
            word.isOwn ? [] : drawWord(word, spaceAfter(word, words[index + 1])),
          ),
        );
      if (drawn.length === 0) return null;
      const content = `${operator('cm', ...space.matrix)} BT ${INVISIBLE}\n${drawn.join('\n')}\nET`;
      const Resources = { Font: { Blank: font } };
      return streamOf(content, { Type: 'XObject', Subtype: 'Form', BBox: space.shown, Resources });
    },

    /** What `font` is to stand for. Call once, when every page is drawn. */
    async buildFont(add: (object: PDFObject) => PDFObject): Promise<PDFObject> {
      const characters = [...codes.keys()];
      const program = buildBlankFont();
      const descriptor = context.obj({
        ...{ Type: 'FontDescriptor', FontName: FONT_NAME, Flags: FIXED_PITCH_SYMBOLIC },
        ...{ Ascent: ASCENT, CapHeight: ASCENT, Descent: DESCENT, ItalicAngle: 0, StemV: 0 },
        FontBBox: [0, DESCENT, ADVANCE, ASCENT],
        FontFile2: add(await streamOf(program, { Length1: program.length })),
      });
      const [Registry, Ordering] = [PDFString.of('Adobe'), PDFString.of('Identity')];
      const descendant = context.obj({
        ...{ Type: 'Font', Subtype: 'CIDFontType2', BaseFont: FONT_NAME, DW: ADVANCE },
        CIDSystemInfo: { Registry, Ordering, Supplement: 0 },
        FontDescriptor: add(descriptor),
        CIDToGIDMap: add(await streamOf(wordsToBytes([0, ...characters.map(() => 1)]))),
      });
      return context.obj({
        ...{ Type: 'Font', Subtype: 'Type0', BaseFont: FONT_NAME, Encoding: 'Identity-H' },
        DescendantFonts: [add(descendant)],
        ToUnicode: add(await streamOf(toUnicodeOf(characters))),
      });
    },
  };
}
