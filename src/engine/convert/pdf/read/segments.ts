import type { ObjectRange } from '@/domain/pageContent';
import { boundsOf, sharedWidth } from '@/utils/pageBoxes';

import type { Look, Piece, Segment } from '../items';
import { commonest, cutBefore, medianOf } from '../measures';
import { LETTER } from './scripts';

// All in ems. A piece's box hugs its letters, so that lines which are set solid do not overlap.
const ASCENT = 0.72;
const DESCENT = 0.18;
const WIDEST_SPACE = 0.75;
const WIDEST_STRETCHED_SPACE = 2.2;
const MOST_STEP = 0.6;
// Times a line's usual space. TeX widens the one after a sentence.
const UNEVEN = 1.7;

interface Place {
  leftPt: number;
  rightPt: number;
  baselinePt: number;
}

/** A space at the end of `text` says that a word ends there. */
export const pieceOf = (text: string, look: Look, place: Place, objects: ObjectRange): Piece => ({
  text: text.trimEnd(),
  endsWord: text.endsWith(' '),
  look,
  leftPt: place.leftPt,
  rightPt: place.rightPt,
  baselinePt: place.baselinePt,
  topPt: place.baselinePt - look.sizePt * ASCENT,
  bottomPt: place.baselinePt + look.sizePt * DESCENT,
  objects,
  joint: '',
  fitTwips: 0,
});

/** The piece whose size and baseline are its line's. */
export function leadOf(pieces: Piece[]): Piece {
  if (pieces.every(({ look }) => look.sizePt === pieces[0].look.sizePt)) {
    return pieces[pieces.length >> 1];
  }
  const weightOf = ({ text, look }: Piece) => text.length * look.sizePt ** 4;
  const sizePt = commonest(pieces, ({ look }) => look.sizePt, weightOf);
  const sized = pieces.filter(({ look }) => look.sizePt === sizePt);
  return sized.sort((a, b) => a.baselinePt - b.baselinePt)[sized.length >> 1];
}

export function segmentOf(pieces: Piece[]): Segment {
  const { baselinePt, look } = leadOf(pieces);
  const { leftPt, topPt, rightPt, bottomPt } = boundsOf(pieces);
  return {
    kind: 'text',
    pieces,
    baselinePt,
    sizePt: look.sizePt,
    leftPt,
    topPt,
    rightPt,
    bottomPt,
  };
}

export const textOf = ({ pieces }: { pieces: Piece[] }) =>
  pieces
    .map(({ text, endsWord }) => (endsWord ? `${text} ` : text))
    .join('')
    .trimEnd();

/** Cuts a line at each gap that is more than a space, also where justifying has widened its spaces. */
export function segmentsOfLine(pieces: Piece[]): Segment[] {
  const spacesPt = pieces
    .slice(1)
    .flatMap((piece, index) => (pieces[index].endsWord ? -sharedWidth(piece, pieces[index]) : []));
  const wordCount = pieces.filter(({ text }) => LETTER.test(text)).length;
  const isProse = spacesPt.length >= 3 && wordCount > pieces.length * 0.6;
  const unevenPt = isProse ? medianOf(spacesPt) * UNEVEN : 0;

  return cutBefore(pieces, (piece, before) => {
    const emPt = Math.max(piece.look.sizePt, before.look.sizePt);
    const widestPt = Math.min(
      Math.max(emPt * WIDEST_SPACE, unevenPt),
      emPt * WIDEST_STRETCHED_SPACE,
    );
    const stepPt = Math.abs(piece.baselinePt - before.baselinePt);
    const smallerPt = Math.min(piece.look.sizePt, before.look.sizePt);
    return -sharedWidth(piece, before) > widestPt || stepPt > Math.min(emPt * MOST_STEP, smallerPt);
  }).map(segmentOf);
}

/** The same segments without some of their pieces. */
export const withoutPieces = (segments: Segment[], gone: Set<Piece>): Segment[] =>
  gone.size === 0
    ? segments
    : segments.flatMap(({ pieces }) => segmentsOfLine(pieces.filter((one) => !gone.has(one))));
