import type { Drawn } from '@/domain/drawing';
import type { PageSize } from '@/domain/geometry';

import { compose, rotation, scaling, translation } from '../../../../drawing/matrix';
import type { Align, LineMetrics } from '../../../../typeset/types';
import type { Typesetter } from '../../../../typeset/typesetter';
import { radiansOf } from '../../../drawingMl/units';
import type { CellLook } from '../styles/cellLook';
import type { Content } from './content';

/** Text that has been set, and has yet to be given its place. */
export interface Block extends PageSize {
  draw(leftPt: number, topPt: number): Drawn[];
}

export const heightOf = ({ gapPt, ascentPt, descentPt }: LineMetrics) =>
  gapPt + ascentPt + descentPt;
const baselineOf = ({ gapPt, ascentPt }: LineMetrics) => gapPt / 2 + ascentPt;

const rewritten = (content: Content, change: (text: string) => string): Content => ({
  ...content,
  text: change(content.text),
  spans: content.spans?.map((span) => ({ ...span, text: change(span.text) })),
});

export function setLines(
  content: Content,
  roomPt: number,
  align: Align,
  typesetter: Typesetter,
): Block {
  const { text, style, isRightToLeft, spans = [{ text, style }] } = content;
  const paragraph = typesetter.paragraph(spans, { emptyStyle: style, isRightToLeft });
  const lines = paragraph.lines({ leftPt: 0, widthPt: roomPt });
  return {
    widthPt: roomPt === Infinity ? lines[0].widthPt : roomPt,
    heightPt: lines.reduce((sum, line) => sum + heightOf(line), 0),
    draw(xPt, topPt) {
      return lines.flatMap((line) => {
        const baselinePt = topPt + baselineOf(line);
        topPt += heightOf(line);
        return paragraph.place(line, { xPt, baselinePt, align }).items;
      });
    },
  };
}

export function setLine(content: Content, typesetter: Typesetter): Block {
  const { text, style } = content;
  if (content.spans) {
    const unbroken = rewritten(content, (part) => part.replace(/[\t\r\n]/g, ' '));
    return setLines(unbroken, Infinity, 'left', typesetter);
  }
  const metrics = typesetter.metricsOf(style);
  return {
    widthPt: typesetter.widthOf(text, style),
    heightPt: heightOf(metrics),
    draw(xPt, topPt) {
      return typesetter.label(text, style, { xPt, baselinePt: topPt + baselineOf(metrics) });
    },
  };
}

export const scaled = (block: Block, scale: number): Block => ({
  widthPt: block.widthPt * scale,
  heightPt: block.heightPt * scale,
  draw: (leftPt, topPt) => [
    {
      kind: 'group',
      matrix: scaling(scale, scale, [leftPt, topPt]),
      items: block.draw(leftPt, topPt),
    },
  ],
});

function turned(block: Block, degrees: number): Block {
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => Math.abs(ratio(radiansOf(degrees))));
  const widthPt = block.widthPt * cos + block.heightPt * sin;
  const heightPt = block.widthPt * sin + block.heightPt * cos;
  return {
    widthPt,
    heightPt,
    draw(leftPt, topPt) {
      const matrix = compose(
        rotation(degrees),
        translation(leftPt + widthPt / 2, topPt + heightPt / 2),
      );
      return [
        { kind: 'group', matrix, items: block.draw(-block.widthPt / 2, -block.heightPt / 2) },
      ];
    },
  };
}

/** Turned lines run up or down the cell, so its vertical alignment places them. */
function alignOfLines(content: Content, { degrees, horizontal, vertical }: CellLook): Align {
  if (degrees === 0) return horizontal === 'justify' ? 'justify' : content.align;
  if (vertical === 'center') return 'center';
  return (vertical === 'top') === degrees > 0 ? 'left' : 'right';
}

/** Wraps, stacks, shrinks and turns the text as its look asks. It may come out larger than the room. */
export function setBlock(content: Content, look: CellLook, room: PageSize, typesetter: Typesetter) {
  if (look.isStacked) {
    const letters = rewritten(content, (text) => Array.from(text).join('\n'));
    return setLines(
      letters,
      Math.max(room.widthPt, content.style.sizePt),
      content.align,
      typesetter,
    );
  }
  const lengthPt = Math.max(1, look.degrees === 0 ? room.widthPt : room.heightPt);
  let block = setLine(content, typesetter);
  const isTooLong = block.widthPt > lengthPt;
  if (look.isWrapped && (isTooLong || content.text.includes('\n'))) {
    block = setLines(content, lengthPt, alignOfLines(content, look), typesetter);
  } else if (look.isShrunk && isTooLong) {
    block = scaled(block, lengthPt / block.widthPt);
  }
  return look.degrees === 0 ? block : turned(block, look.degrees);
}
