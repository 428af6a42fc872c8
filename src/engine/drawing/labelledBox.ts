import type { Box, Drawn } from '@/domain/drawing';

import type { Typesetter } from '../typeset/typesetter';
import { colorOf } from './colors';
import { rectPath } from './paths';

const FILL = colorOf(243, 244, 246);
const STROKE = { color: colorOf(156, 163, 175), widthPt: 0.5 };
const LABEL = { family: 'Arial', sizePt: 9, color: colorOf(75, 85, 99) };
const LINE_PT = 11;
const PADDING_PT = 3;

/** Holds the place of what cannot be drawn, and names it. The caller adds the note. */
export function labelledBox(typesetter: Typesetter, box: Box, label: string): Drawn {
  const paragraph = typesetter.paragraph([{ text: label, style: LABEL }], { emptyStyle: LABEL });
  const lines = paragraph.lines({ leftPt: PADDING_PT, widthPt: box.widthPt - 2 * PADDING_PT });
  const topPt = box.topPt + Math.max(0, box.heightPt - lines.length * LINE_PT) / 2;
  const text = lines.flatMap((line, index) => {
    const baselinePt = topPt + index * LINE_PT + line.gapPt + line.ascentPt;
    return paragraph.place(line, { xPt: box.leftPt, baselinePt, align: 'center' }).items;
  });
  const path = rectPath(box);
  return {
    kind: 'group',
    items: [
      { kind: 'path', path, fill: FILL, stroke: STROKE },
      { kind: 'group', clip: path, items: text },
    ],
  };
}
