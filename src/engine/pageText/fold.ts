import type { TextRange } from '@/domain/pageText';

/** A character whose folded form has another length. */
interface Resized extends TextRange {
  foldedStart: number;
  foldedEnd: number;
}

export interface FoldedText {
  folded: string;
  resized: Resized[];
}

const BEYOND_ASCII = /[\ud800-\udbff][\udc00-\udfff]|[^\n -~]/g;
// Accents, Hebrew points, Arabic vowels and stretching, and what has no width.
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// TeX sets an accent as a character of its own, beside its letter.
const LOOSE_ACCENT = /[¨¯´¸ˆˇ˘-˝]/;
/** What people type for the characters that Unicode does not take apart. */
const TYPED_AS = Object.entries({
  ae: 'æ',
  oe: 'œ',
  d: 'đð',
  h: 'ħ',
  l: 'ł',
  o: 'ø',
  "'": '‘’‚ʼ′',
  '"': '“”„',
  '-': '‐‒–—−',
  '/': '⁄',
});

// On Android, changing case or form outside ASCII is a call into Java.
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string) {
  if (LOOSE_ACCENT.test(character)) return '';
  // By way of capitals, ß becomes ss and ς becomes σ. Hangul and kana are put together again.
  const bare = character
    .normalize('NFKD')
    .replace(IGNORED, '')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFC');
  return bare && (TYPED_AS.find(([, forms]) => forms.includes(bare))?.[0] ?? bare);
}

/** Takes case, accents and ligatures out of a text, and keeps the way back to its offsets. */
export function foldText(text: string): FoldedText {
  const resized: Resized[] = [];
  let growth = 0;
  const folded = text.replace(BEYOND_ASCII, (character: string, start: number) => {
    let form = foldedCharacters.get(character);
    if (form === undefined) foldedCharacters.set(character, (form = foldCharacter(character)));
    if (form.length !== character.length) {
      const [end, foldedStart] = [start + character.length, start + growth];
      resized.push({ start, end, foldedStart, foldedEnd: foldedStart + form.length });
      growth += form.length - character.length;
    }
    return form;
  });
  return { folded: folded.toLowerCase(), resized };
}

/** Takes rising ranges back to the original text, where they hold whole ligatures and their accents. */
export function unfoldRanges({ resized }: FoldedText, ranges: TextRange[]): TextRange[] {
  let next = 0;
  let growth = 0;

  function unfold(offset: number, side: keyof TextRange) {
    for (; next < resized.length && resized[next].foldedEnd <= offset; next++) {
      growth = resized[next].foldedEnd - resized[next].end;
    }
    const isInside = next < resized.length && resized[next].foldedStart < offset;
    return isInside ? resized[next][side] : offset - growth;
  }

  return ranges.map(({ start, end }) => ({
    start: unfold(start, 'start'),
    end: unfold(end, 'end'),
  }));
}
