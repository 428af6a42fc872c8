import type { Font } from 'fontkit/core';

import type { TextMark } from '@/domain/marks';

import { outlineOf, type PlacedGlyph, type PlacedPiece } from '../text/setText';
import { shownText } from '../text/words';
import { createPathPen, operator, rgbOf, rounded } from './operators';
import { GLYPH_UNITS, type SubsetFont } from './subsetFont';

/** A glyph that takes room on the line, with the typed characters that a reader copies from it. */
interface Carrier extends PlacedGlyph {
  characters: string[];
}

/**
 * Deals a piece's characters out to its glyphs in the order of typing, whatever shaping has joined
 * or moved. Accents and dots carry none: readers take a raised character for a new word or line.
 */
function dealCharacters(piece: PlacedPiece) {
  const { glyphs, isRightToLeft } = piece;
  const turned = <Item>(items: Item[]) => (isRightToLeft ? [...items].reverse() : items);
  const left = Array.from(shownText(piece));
  const carriers: Carrier[] = [];
  const riders: PlacedGlyph[] = [];
  for (const placed of turned(glyphs)) {
    const characters = left.splice(0, placed.glyph.codePoints.length);
    if (characters.length > 0 && (placed.advancePt > 0 || carriers.length === 0)) {
      carriers.push({ ...placed, characters });
    } else {
      carriers.at(-1)?.characters.push(...characters);
      riders.push(placed);
    }
  }
  carriers.at(-1)?.characters.push(...left);
  for (const carrier of carriers) carrier.characters = turned(carrier.characters);
  return { carriers: turned(carriers), riders };
}

function traceRiders(riders: PlacedGlyph[], font: Font, fontSizePt: number, operators: string[]) {
  const pen = createPathPen(operators);
  for (const rider of riders) {
    for (const { command, args } of outlineOf(rider, font, fontSizePt).commands) {
      if (command === 'moveTo') pen.moveTo(args[0], args[1]);
      else if (command === 'lineTo') pen.lineTo(args[0], args[1]);
      else if (command === 'quadraticCurveTo') pen.quadTo(args[0], args[1], args[2], args[3]);
    }
  }
}

/** One code for each character: the rest of a ligature's are blanks that share its width. */
function codesOf({ glyph, characters }: Carrier, font: Font, subset: SubsetFont) {
  const width = Math.round(subset.scaled(glyph.advanceWidth) / characters.length);
  const blank = font.glyphForCodePoint(0x20);
  const codes = characters.map((character, index) =>
    subset.codeOf({ glyph: index === 0 ? glyph : blank, character, width }),
  );
  return { hex: codes.join(''), width: width * characters.length };
}

/** The operators of a text mark, on the page as it is shown. */
export function drawText(
  { box, color, fontSizePt }: TextMark,
  pieces: PlacedPiece[],
  subsetOf: (font: Font) => SubsetFont,
): string {
  const unitsPerPt = GLYPH_UNITS / fontSizePt;
  const runs: { subset: SubsetFont; yPt: number; endPt: number; operands: string }[] = [];
  const outlines: string[] = [];

  for (const piece of pieces) {
    const subset = subsetOf(piece.font);
    const { carriers, riders } = dealCharacters(piece);
    traceRiders(riders, piece.font, fontSizePt, outlines);
    for (const carrier of carriers) {
      const { xPt, yPt } = carrier;
      let run = runs.at(-1);
      if (run?.subset !== subset || run.yPt !== yPt) {
        const start = `${operator('Tf', fontSizePt)} ${operator('Tm', 1, 0, 0, -1, xPt, yPt)}`;
        run = { subset, yPt, endPt: xPt, operands: `/${subset.name} ${start} [` };
        runs.push(run);
      }
      const { hex, width } = codesOf(carrier, piece.font, subset);
      run.operands += `${rounded((run.endPt - xPt) * unitsPerPt) || ''}<${hex}>`;
      run.endPt = xPt + width / unitsPerPt;
    }
  }

  return [
    operator('cm', 1, 0, 0, 1, box.leftPt, box.topPt),
    operator('rg', ...rgbOf(color)),
    'BT',
    ...runs.map(({ operands }) => `${operands}] TJ`),
    'ET',
    outlines.length > 0 ? `${outlines.join('\n')} f` : '',
  ].join('\n');
}
