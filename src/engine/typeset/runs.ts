import type { Notes } from '../drawing/notes';
import { splitByFace } from '../fonts/coverage';
import { symbolsToUnicode } from '../fonts/symbols';
import { levelsOf } from './bidi';
import { NEEDS_SHAPING } from './clusters';
import type { Look, LookOf, Pen } from './looks';
import { measurePlain, measureShaped } from './measure';
import { firstPassing } from './search';
import type { Inline, InlineObject } from './types';

/** Anything but the letters and signs that every text face has, and that need no more than a width. */
export const UNCOMMON = /[^ -~\xa0-\xac\xae-\xff–—‘’“”•…€]/;
export const OBJECT_MARK = '\ufffc';
const LINE_END = /\r\n|[\v-\r\u2028\u2029]/g;
const CONTROL = /[^\t\n -~\xa0-\ufffb\ufffd]/g;
const HYPHEN = /[\u2010\u2011]/g;

/** A stretch of a paragraph in one face, style and direction. */
export type Run = { start: number; end: number; level: number } & (
  | { kind: 'text'; look: Look; pen: Pen }
  /** `unseen` is a line's end, or characters that no face has. */
  | { kind: 'tab' | 'unseen'; look: Look }
  | { kind: 'object'; object: InlineObject }
);

export interface MeasuredText<Tag = unknown> {
  text: string;
  isCommon: boolean;
  runs: Run[];
  /** Where the pen stands before each character, on one endless line with tabs of no width. */
  pens: Float64Array;
  tagged: { tag: Tag; start: number; end: number }[];
}

/** The text as it shows, with one kind of line end and without control codes. */
function shownText(text: string, { style, isSymbolic }: Look): string {
  let shown = text;
  if (isSymbolic || UNCOMMON.test(text)) {
    shown = symbolsToUnicode(style.family, text).replace(LINE_END, '\n').replace(CONTROL, '');
  }
  return style.caps === 'all' && !isSymbolic ? shown.toUpperCase() : shown;
}

/** Few faces have the hyphens that differ only in where a line may break. */
export const withPlainHyphens = (text: string) => text.replace(HYPHEN, '-');

type Piece =
  { text: string; look: Look; isSmall: boolean } | { text: string; object: InlineObject };

/** Spans that look the same become one piece, so that letters join and kern across them. */
function addText(pieces: Piece[], text: string, look: Look, isSmall: boolean) {
  const last: Piece | undefined = pieces[pieces.length - 1];
  if (last && 'look' in last && last.look === look && last.isSmall === isSmall) last.text += text;
  else if (text) pieces.push({ text, look, isSmall });
  return text.length;
}

export function gather<Tag>(inlines: readonly Inline<Tag>[], lookOf: LookOf) {
  const pieces: Piece[] = [];
  const tagged: MeasuredText<Tag>['tagged'] = [];
  let end = 0;
  for (const inline of inlines) {
    const start = end;
    if ('text' in inline) {
      const look = lookOf(inline.style);
      const text = shownText(inline.text, look);
      if (inline.style.caps !== 'small') end += addText(pieces, text, look, false);
      else {
        for (const letter of text) {
          end += addText(pieces, letter.toUpperCase(), look, letter.toUpperCase() !== letter);
        }
      }
    } else {
      pieces.push({ text: OBJECT_MARK, object: inline });
      end++;
    }
    if (inline.tag !== undefined) tagged.push({ tag: inline.tag, start, end });
  }
  return { pieces, tagged };
}

/** Cuts a paragraph into runs and measures every character, once. */
export function measureText<Tag>(
  inlines: readonly Inline<Tag>[],
  isRightToLeft: boolean,
  lookOf: LookOf,
  notes: Notes,
): MeasuredText<Tag> {
  const { pieces, tagged } = gather(inlines, lookOf);
  const text = pieces.length === 1 ? pieces[0].text : pieces.map((piece) => piece.text).join('');
  const isCommon = !UNCOMMON.test(text);
  const levels = isCommon && !isRightToLeft ? null : levelsOf(text, isRightToLeft);
  const pens = new Float64Array(text.length + 1);
  const runs: Run[] = [];
  let start = 0;

  function addRun(run: Run, widthPt: number) {
    runs.push(run);
    pens.fill(pens[start] + widthPt, start + 1, run.end + 1);
    start = run.end;
  }

  function addBlank(kind: 'tab' | 'unseen', length: number, look: Look) {
    addRun({ kind, start, end: start + length, level: levels?.[start] ?? 0, look }, 0);
  }

  function addLetters(letters: string, look: Look, pen: Pen, mayNeedShaping: boolean) {
    const first = start;
    const last = start + letters.length;
    while (start < last) {
      const level = levels?.[start] ?? 0;
      let end = levels ? start + 1 : last;
      while (end < last && levels?.[end] === level) end++;
      const part = letters.slice(start - first, end - first);
      if (level % 2 === 1 || (mayNeedShaping && NEEDS_SHAPING.test(part))) {
        measureShaped(pen.face, pen.lettering, part, level % 2 === 1, pens, start);
      } else measurePlain(pen.face, pen.lettering, part, pens, start);
      runs.push({ kind: 'text', start, end, level, look, pen });
      start = end;
    }
  }

  function addUncommon(uncommon: string, look: Look, isSmall: boolean) {
    for (const part of withPlainHyphens(uncommon).split(/([\t\n])/)) {
      if (part === '\t' || part === '\n') addBlank(part === '\t' ? 'tab' : 'unseen', 1, look);
      else if (UNCOMMON.test(part)) {
        for (const { face, text: letters } of splitByFace(part, look.faces)) {
          if (face) addLetters(letters, look, look.penOf(face, isSmall), true);
          else {
            Array.from(letters).forEach(notes.missingCharacter);
            addBlank('unseen', letters.length, look);
          }
        }
      } else if (part) addLetters(part, look, look.penOf(look.faces[0], isSmall), false);
    }
  }

  for (const piece of pieces) {
    if ('object' in piece) {
      const { object } = piece;
      const level = levels?.[start] ?? 0;
      addRun({ kind: 'object', start, end: start + 1, level, object }, object.widthPt || 0);
    } else if (isCommon) {
      addLetters(
        piece.text,
        piece.look,
        piece.look.penOf(piece.look.faces[0], piece.isSmall),
        false,
      );
    } else addUncommon(piece.text, piece.look, piece.isSmall);
  }
  return { text, isCommon, runs, pens, tagged };
}

/** The index of the run that holds an offset, or the number of runs at the text's end. */
export const runIndexAt = (runs: Run[], offset: number) =>
  firstPassing(runs, ({ end }) => end > offset);
