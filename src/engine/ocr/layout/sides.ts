import { countLetters, gapBetween, median, type Piece, startsSmall, widthOf } from './pieces';
import { lineText } from './spell';

// These three are in heights of the line. A newspaper's column is wider, and most labels narrower.
const NARROWEST_COLUMN = 9;
// Bullets and clause numbers are narrower.
const NARROWEST_SIDE = 2.5;
// A table's rows are padded, and the lines of an address are not.
const PADDED_GAP = 0.8;
const LONGEST_ADDRESS = 6;
// Of the widest line on its side.
const FULL_SHARE = 0.85;

/** What a row has next to a gutter. */
export type Sides = [left: Piece | undefined, right: Piece | undefined];

const shareOf = <One>(all: One[], holds: (one: One) => boolean) =>
  all.filter(holds).length / all.length;

const endsInColon = ({ words }: Piece) => /[:：]$/.test(words[words.length - 1].text);

function mayBeLabel(piece: Piece): boolean {
  const text = lineText(piece.words);
  return endsInColon(piece) || (text[0] !== text[0].toLowerCase() && !/[,.;!]$/.test(text));
}

function describeSide(pieces: Piece[]) {
  const text = pieces.map(({ words }) => lineText(words)).join('');
  const width = median(pieces.map((piece) => widthOf(piece) / piece.heightPt));
  const fullPt = Math.max(...pieces.map(widthOf)) * FULL_SHARE;
  const isWide = width >= NARROWEST_COLUMN;
  return {
    pieces,
    isWords: width >= NARROWEST_SIDE && countLetters(text) > text.length / 2,
    isWide,
    isFilled: isWide && shareOf(pieces, (piece) => widthOf(piece) > fullPt) > 2 / 3,
    runsOn: isWide && shareOf(pieces, ({ words }) => startsSmall(words)) > 0.5,
    wrapped: pieces.filter(
      ({ words }, index) => index > 0 && startsSmall(words) && widthOf(pieces[index - 1]) > fullPt,
    ),
  };
}

type Side = ReturnType<typeof describeSide>;

/** Labels on the left, beside each of which a value starts. */
function areLabelled(rows: Sides[], left: Side, right: Side): boolean {
  const labelled = rows.filter(([label]) => label && mayBeLabel(label));
  const labels = left.pieces.filter(mayBeLabel);
  if (labels.length < Math.max(3, left.pieces.length * 0.6)) return false;
  if (shareOf(labelled, ([, value]) => !!value && !right.wrapped.includes(value)) < 0.8)
    return false;
  if (shareOf(labels, endsInColon) > 0.5) return true;
  const gaps = labels
    .slice(1)
    .map((label, index) => gapBetween(labels[index], label) / label.heightPt);
  return median(gaps) > PADDED_GAP || (labels.length > LONGEST_ADDRESS && !left.isFilled);
}

/** Two texts side by side, where a table or a receipt has cells that belong to their rows. */
export function areColumns(rows: Sides[]): boolean {
  const [left, right] = [0, 1].map((side) => describeSide(rows.flatMap((row) => row[side] ?? [])));
  if (Math.min(left.pieces.length, right.pieces.length) < 2) return false;
  if (!left.isWords || !right.isWords || areLabelled(rows, left, right)) return false;
  // The edge of a facing page is narrow, but has about as many lines.
  const [prose, other] = left.runsOn ? [left, right] : [right, left];
  return (
    (left.isWide && right.isWide) ||
    (prose.runsOn && other.pieces.length > prose.pieces.length * 0.6)
  );
}
