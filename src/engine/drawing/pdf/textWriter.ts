import { PDFHexString } from '@cantoo/pdf-lib';

import type { DrawnText } from '@/domain/drawing';
import type { Face } from '@/domain/ports/fonts';

import type { OpenFace } from '../../fonts/faces';
import { NEEDS_SHAPING } from '../../typeset/clusters';
import { glyphsOf, shapeOf, SLANT } from '../../typeset/glyphs';
import { measurePlain } from '../../typeset/measure';
import { operand, pathOperators } from './operands';
import { GLYPH_UNITS, type SubsetFont } from './subsetFont';
import type { NamedFont } from './subsetFonts';

const SPACE = 0x20;
// Readers take a gap of a tenth of an em for a word's end. So wider spacing goes into the widths.
const WIDEST_GAP = 50;
// Widths are whole numbers. What that loses is made up once it has come to this much.
const LEAST_MOVE = 8;

/** A glyph a character, with no object made for any. Nearly all text passes through here. */
function showPlain({ face, cellOf, plainCells }: SubsetFont, drawn: DrawnText): string {
  const { text, lettering } = drawn;
  const { knownAdvances } = face;
  const { isKerned } = lettering;
  const unitsPerPt = GLYPH_UNITS / (lettering.sizePt * lettering.widthScale);
  const spacing = lettering.letterSpacingPt * unitsPerPt;
  const wordSpacing = drawn.wordSpacingPt * unitsPerPt;
  const widening = Math.abs(spacing) > WIDEST_GAP ? Math.round(spacing) : 0;
  const cells = plainCells(widening);
  let shown = '[(';
  let owed = 0;
  for (let at = 0; at < text.length; at++) {
    if (owed >= LEAST_MOVE || owed <= -LEAST_MOVE) {
      const move = operand(owed, 1);
      shown += `)${-move}(`;
      owed -= move;
    }
    const code = text.codePointAt(at)!;
    if (code > 0xffff) at++;
    const advance = (knownAdvances[code] || face.advanceOf(code)) * GLYPH_UNITS;
    let cell = cells.get(code);
    if (!cell) {
      const width = Math.max(0, Math.round(advance) + widening);
      cells.set(code, (cell = cellOf(face.glyphOf(code), String.fromCodePoint(code), width)));
    }
    shown += cell.code;
    owed += advance + spacing - cell.width;
    if (code === SPACE) owed += wordSpacing;
    else if (isKerned && at + 1 < text.length) {
      owed += face.kerningOf(code, text.charCodeAt(at + 1)) * GLYPH_UNITS;
    }
  }
  return `${shown})]TJ\n`;
}

/** Fills a glyph's outline, in font units. */
export const glyphOperators = (face: OpenFace, id: number) =>
  `${pathOperators(shapeOf(face, id), 1)}f`;

/** Turns texts into operators. Those that follow each other share a text object, until `close`. */
export function createTextWriter(fontOf: (face: Face) => NamedFont, fillGlyph = glyphOperators) {
  let open: { font?: NamedFont; sizePt?: number; isStroked: boolean } | null = null;
  // Where the last upright text began, from which the next is reached in fewer bytes.
  let lastX = NaN;
  let lastY = NaN;

  function close(): string {
    if (!open) return '';
    const operators = open.isStroked ? '0 Tr ET\n' : 'ET\n';
    open = null;
    lastX = NaN;
    return operators;
  }

  function moveTo({ lettering: { widthScale, isSlanted } }: DrawnText, xPt: number, yPt: number) {
    const x = operand(xPt);
    const y = operand(yPt);
    const isUpright = widthScale === 1 && !isSlanted;
    const operators =
      isUpright && !Number.isNaN(lastX)
        ? `${operand(x - lastX)} ${operand(lastY - y)} Td`
        : `${operand(widthScale, 1e4)} 0 ${isSlanted ? SLANT : 0} -1 ${x} ${y} Tm`;
    lastX = isUpright ? x : NaN;
    lastY = y;
    return operators;
  }

  /** One code for each character: the rest of a ligature's are blanks that share its width. */
  function showShaped({ face, cellOf }: SubsetFont, drawn: DrawnText): string {
    const { sizePt, widthScale, letterSpacingPt } = drawn.lettering;
    const unitsPerPt = GLYPH_UNITS / (sizePt * widthScale);
    const glyphs = glyphsOf(face, drawn);
    let operators = '';
    let [endPt, baselinePt] = [0, NaN];
    for (const { id, xPt, yPt, characters } of glyphs) {
      if (!characters) continue;
      if (yPt === baselinePt) operators += operand((endPt - xPt) * unitsPerPt, 10) || '';
      else operators += `${operators && ']TJ\n'}${moveTo(drawn, xPt, yPt)}[`;
      const carried = Array.from(characters);
      if (drawn.isRightToLeft) carried.reverse();
      const advance = face.advanceOfGlyph(id) * GLYPH_UNITS;
      const whole = Math.max(0, advance + letterSpacingPt * unitsPerPt);
      const width = Math.round(whole / carried.length);
      const codes = carried.map(
        (character, index) => cellOf(index === 0 ? id : face.glyphOf(SPACE), character, width).code,
      );
      operators += `(${codes.join('')})`;
      endPt = xPt + (width * carried.length) / unitsPerPt;
      baselinePt = yPt;
    }
    if (operators) operators += ']TJ\n';

    const riders = glyphs.filter(({ characters }) => !characters);
    if (riders.length > 0) operators += close();
    const scale = sizePt / face.font.unitsPerEm;
    const lean = drawn.lettering.isSlanted ? SLANT : 0;
    const turn = [widthScale, 0, lean, -1].map((share) => operand(share * scale, 1e6)).join(' ');
    for (const { id, xPt, yPt } of riders) {
      operators += `q ${turn} ${operand(xPt)} ${operand(yPt)} cm ${fillGlyph(face, id)} Q\n`;
    }
    return operators;
  }

  function write(drawn: DrawnText, isStroked = false): string {
    const { face, sizePt } = drawn.lettering;
    const font = fontOf(face);
    let operators = open ? '' : 'BT\n';
    open ??= { isStroked: false };
    if (open.font !== font || open.sizePt !== sizePt) {
      operators += `/${font.name} ${operand(sizePt, 1000)} Tf\n`;
      open.font = font;
      open.sizePt = sizePt;
    }
    if (open.isStroked !== isStroked) operators += isStroked ? '2 Tr\n' : '0 Tr\n';
    open.isStroked = isStroked;
    return drawn.isRightToLeft || NEEDS_SHAPING.test(drawn.text)
      ? operators + showShaped(font, drawn)
      : operators + moveTo(drawn, drawn.xPt, drawn.yPt) + showPlain(font, drawn);
  }

  /** Poppler cuts up words that run at an angle, unless each states its text. */
  function writeAtAngle(drawn: DrawnText, isStroked: boolean): string {
    const { text: whole, lettering } = drawn;
    if (drawn.isRightToLeft || NEEDS_SHAPING.test(whole)) return write(drawn, isStroked);
    let { xPt } = drawn;
    let operators = close();
    for (const text of whole.match(/ |[^ ]+/g) ?? []) {
      const shown = write({ ...drawn, text, xPt }, isStroked) + close();
      const stated = `/Span<</ActualText${PDFHexString.fromText(text).toString()}>>BDC\n`;
      operators += text === ' ' ? shown : `${stated}${shown}EMC\n`;
      xPt += measurePlain(fontOf(lettering.face).face, lettering, text, null, 0);
      if (text === ' ') xPt += drawn.wordSpacingPt;
    }
    return operators;
  }

  return { write, writeAtAngle, close };
}
