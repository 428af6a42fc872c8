import type { Shape } from '@/domain/pageContent';
import { sumOf } from '@/utils/numbers';
import { boundsOf, encloses, grown, heightOf, sharedHeight } from '@/utils/pageBoxes';

import type { Figure, Piece, Segment } from '../items';
import { createFinder, groupTouching, isNear } from '../measures';
import { FIRST_WORD } from '../read/scripts';
import { textOf } from '../read/segments';

const FUNCTION_NAME = /^(a?(rc)?(sin|cos|tan|cot)h?|log|exp|lim|max|min|sup|inf|det|dim|mod|arg)/;
const RELATION = /[=<>∑∫∏√≤≥≈≠≡∈⊂⊆→⇒⇔∼∝]/;
// In ems.
const WIDEST_GAP = 1.3;
const TALLEST_GAP = 0.9;
const TALLEST_LINE = 1.7;
const TALLEST_BRACKET = 2.5;
const LEAST_CHARACTERS = 4;

const isWord = ({ text, look }: Piece) =>
  !look.isMath && (FIRST_WORD.exec(text)?.[0].length ?? 0) > 2 && !FUNCTION_NAME.test(text);
const isMath = ({ look }: Piece) => look.isMath;
const lengthOf = (pieces: Piece[]) => sumOf(pieces, ({ text }) => text.length);

/** A formula may name a thing or two, but does not begin with a word. */
const isProse = ({ pieces }: Segment) =>
  (isWord(pieces[0]) && pieces[0].endsWord) ||
  lengthOf(pieces.filter(isWord)) > lengthOf(pieces.filter(isMath));

/** The segments that are neither prose nor in a line with it. */
function setApart(segments: Segment[]) {
  const find = createFinder(segments);
  const inProse = new Set(segments.filter(isProse));
  for (const one of inProse) {
    for (const other of find(grown(one, one.sizePt * WIDEST_GAP, 0))) {
      if (sharedHeight(one, other) > heightOf(other) / 4) inProse.add(other);
    }
  }
  return segments.filter((one) => !inProse.has(one));
}

/** Formulas that stand on lines of their own, with the text and shapes that each is made of. */
export function findFormulas(segments: Segment[], shapes: Shape[]) {
  const figures: Figure[] = [];
  const taken = new Set<Segment | Shape>();
  if (!segments.some(({ pieces }) => pieces.some(isMath))) return { figures, taken };

  const [findSegments, findShapes] = [createFinder(segments), createFinder(shapes)];
  const reaches = setApart(segments).map((segment) => ({
    ...grown(segment, (segment.sizePt * WIDEST_GAP) / 2, (segment.sizePt * TALLEST_GAP) / 2),
    segment,
  }));
  for (const group of groupTouching(reaches, 0)) {
    const parts = group.map(({ segment }) => segment);
    const pieces = parts.flatMap((part) => part.pieces);
    const description = parts.map(textOf).join(' ');
    if (!pieces.some(isMath) || lengthOf(pieces) < LEAST_CHARACTERS) continue;

    const box = boundsOf(parts);
    const emPt = Math.max(...parts.map(({ sizePt }) => sizePt));
    const room = grown(box, emPt * TALLEST_BRACKET);
    const near = findShapes(box, emPt / 2);
    const strokes = near.filter((shape) => encloses(room, shape) && !taken.has(shape));
    const isStacked = heightOf(box) > emPt * TALLEST_LINE;
    const endsParagraph = findSegments(box, emPt * 0.7).some(
      (above) => above.topPt < box.topPt && isNear(above.leftPt, box.leftPt, 1),
    );
    const isFormula = RELATION.test(description) || (isStacked && strokes.length > 0);
    if (!isFormula || (endsParagraph && !isStacked)) continue;

    for (const part of [...parts, ...strokes]) taken.add(part);
    const objects = [...pieces, ...strokes].map((one) => one.objects);
    const inked = boundsOf([grown(box, emPt * 0.1, emPt * 0.15), ...strokes]);
    figures.push({ kind: 'figure', ...inked, objects, layer: objects[0][0], description });
  }
  return { figures, taken };
}
