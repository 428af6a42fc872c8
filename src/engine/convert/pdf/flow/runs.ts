import { type Run, SOFT_HYPHEN } from '../blocks';
import type { Dress, Piece } from '../items';
import { UNSPACED } from '../read/scripts';
import type { Vocabulary } from '../read/vocabulary';
import type { Row } from './rows';

const BROKEN_ADDRESS = /(\/|www\.).*[/_=&]$/;

/** Decides what stands between the end of one line and the start of the next. */
export function joinLines(above: Row, row: Row, vocabulary: Vocabulary) {
  const [last, first] = [above.pieces[above.pieces.length - 1], row.pieces[0]];
  // In a line that carries a paragraph on, a wide gap is a stretched space.
  for (const piece of row.pieces) if (piece.joint === '\t') piece.joint = ' ';
  const isAttached = last.text.length > 1 || (last.joint === '' && above.pieces.length > 1);

  if (isAttached && last.text.endsWith('-')) {
    const stem = last.text.slice(0, -1);
    const hyphen = /[/@]/.test(stem) ? 'hard' : vocabulary.hyphenBetween(stem, first.text);
    last.text = stem + (hyphen === 'soft' ? SOFT_HYPHEN : '-');
    first.joint = hyphen === 'hanging' ? ' ' : '';
    return;
  }
  const isInLink =
    typeof last.link === 'string' &&
    /[./]/.test(last.text) &&
    last.link.includes(last.text + first.text.slice(0, 3));
  const isUnspaced =
    UNSPACED.test(last.text.slice(-1)) ||
    UNSPACED.test(first.text[0]) ||
    vocabulary.areOneKoreanWord(last, first);
  // Word would not break an address by itself, and the page would grow.
  if (isInLink || BROKEN_ADDRESS.test(last.text)) first.joint = '\n';
  else first.joint = isUnspaced || (isAttached && /[–—/]$/.test(last.text)) ? '' : ' ';
}

const areDressedAlike = (a: Dress, b: Dress) =>
  a.look === b.look &&
  a.fitTwips === b.fitTwips &&
  a.script === b.script &&
  a.isUnderlined === b.isUnderlined &&
  a.isStruck === b.isStruck &&
  a.shade === b.shade &&
  a.link === b.link &&
  a.isPageNumber === b.isPageNumber;

const isMarked = (one: Dress) =>
  Boolean(one.script || one.isUnderlined || one.isStruck || one.shade || one.isPageNumber) ||
  one.link !== undefined;

export function runsOf(pieces: Piece[]): Run[] {
  const runs: Run[] = [];
  for (const piece of pieces) {
    const last = runs[runs.length - 1];
    if (last && areDressedAlike(last, piece) && !(piece.joint === '\t' && isMarked(piece))) {
      last.text += piece.joint + piece.text;
      continue;
    }
    const { look, fitTwips, script, isUnderlined, isStruck, shade, link, isPageNumber } = piece;
    let { text } = piece;
    // The space beside an underlined word is not underlined.
    if (last && piece.joint) {
      const isOneMark = piece.joint === ' ' && areDressedAlike({ ...last, look, fitTwips }, piece);
      if (!isMarked(last) || isOneMark) last.text += piece.joint;
      else if (isMarked(piece)) runs.push({ text: piece.joint, look, fitTwips });
      else text = piece.joint + text;
    }
    runs.push({ text, look, fitTwips, script, isUnderlined, isStruck, shade, link, isPageNumber });
  }
  return runs;
}
