import type { Font, Glyph, Path } from 'fontkit/core';

import type { PageSize } from '@/domain/geometry';
import type { TextRequest } from '@/domain/marks';
import type { Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import { bidi, type Piece, shape, splitIntoWords, widthEmOf } from './words';
import { wrap } from './wrap';

// Noto Sans's own, for every script, so that a line does not jump when another one is typed in it.
const LINE_HEIGHT_EM = 1.362;
const BASELINE_EM = 1.069;
const TAB = '    ';
const LINE_END = /\r\n|[\n-\r\u2028\u2029]/;

export interface PlacedGlyph {
  glyph: Glyph;
  /** Its origin, from the top left of the text. */
  xPt: number;
  yPt: number;
  advancePt: number;
}

export interface PlacedPiece extends Piece {
  /** From left to right. */
  glyphs: PlacedGlyph[];
}

export interface SetText extends PageSize {
  /** Line by line, from left to right. */
  pieces: PlacedPiece[];
}

async function linesOf(fonts: Fonts, paragraph: string, widthEm: number, task: Task) {
  const levels = bidi.getEmbeddingLevels(paragraph);
  const isRightToLeft = levels.paragraphs[0]?.level === 1;
  // Cutting a paragraph into lines leaves the pieces of each in the same order.
  const ranks: number[] = [];
  bidi.getReorderedIndices(paragraph, levels).forEach((offset, rank) => (ranks[offset] = rank));

  const lines = await wrap(await splitIntoWords(fonts, paragraph, levels, task), widthEm, task);
  return lines.map((pieces) => ({
    pieces: pieces.sort((one, other) => ranks[one.start] - ranks[other.start]),
    widthEm: widthEmOf(pieces),
    isRightToLeft,
  }));
}

/** The one layout of typed text, for the screen and for the file. */
export async function setText(fonts: Fonts, request: TextRequest, task: Task): Promise<SetText> {
  const { text, fontSizePt } = request;
  const lines: Awaited<ReturnType<typeof linesOf>> = [];
  for (const paragraph of text.replace(/\t/g, TAB).split(LINE_END)) {
    lines.push(...(await linesOf(fonts, paragraph, request.widthPt / fontSizePt, task)));
  }
  const widestEm = lines.reduce((widest, line) => Math.max(widest, line.widthEm), 0);

  const pieces = lines.flatMap((line, lineIndex) => {
    const baselinePt = (lineIndex * LINE_HEIGHT_EM + BASELINE_EM) * fontSizePt;
    let penPt = line.isRightToLeft ? (widestEm - line.widthEm) * fontSizePt : 0;
    return line.pieces.map((piece): PlacedPiece => {
      const ptPerUnit = fontSizePt / piece.font.unitsPerEm;
      const run = shape(piece);
      const glyphs = run.positions.map(({ xAdvance, xOffset, yOffset }, index) => {
        const [xPt, yPt] = [penPt + xOffset * ptPerUnit, baselinePt - yOffset * ptPerUnit];
        penPt += xAdvance * ptPerUnit;
        return { glyph: run.glyphs[index], xPt, yPt, advancePt: xAdvance * ptPerUnit };
      });
      return { ...piece, glyphs };
    });
  });
  const heightPt = lines.length * LINE_HEIGHT_EM * fontSizePt;
  return { pieces, widthPt: widestEm * fontSizePt, heightPt };
}

/** A glyph's shape where it stands. */
export function outlineOf({ glyph, xPt, yPt }: PlacedGlyph, font: Font, fontSizePt: number): Path {
  const ptPerUnit = fontSizePt / font.unitsPerEm;
  return glyph.path.transform(ptPerUnit, 0, 0, -ptPerUnit, xPt, yPt);
}
