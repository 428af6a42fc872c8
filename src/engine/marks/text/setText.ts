import type { DrawnText } from '@/domain/drawing';
import type { PageSize } from '@/domain/geometry';
import type { TextRequest } from '@/domain/marks';
import type { Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import { startsRightToLeft } from '../../typeset/bidi';
import type { Line, Paragraph } from '../../typeset/types';
import { createTypesetter } from '../../typeset/typesetter';

const TAB = '    ';
const LINE_END = /\r\n|[\n-\r\u2028\u2029]/;

export interface SetText extends PageSize {
  /** Line by line, from left to right. */
  texts: DrawnText[];
}

/** Typed text, for the screen and for the file, in a box that is shrunk to its widest line. */
export async function setText(fonts: Fonts, request: TextRequest, task: Task): Promise<SetText> {
  const typesetter = createTypesetter(fonts);
  const style = { family: 'Noto Sans', sizePt: request.fontSizePt, isKerned: true };
  const lines: { paragraph: Paragraph; line: Line }[] = [];
  for (const text of request.text.replace(/\t/g, TAB).split(LINE_END)) {
    // Shaped words are remembered, so measuring them one by one first cuts the work into slices.
    for (const word of text.split(' ')) {
      await task.checkpoint();
      typesetter.widthOf(word, style);
    }
    const options = { emptyStyle: style, isRightToLeft: startsRightToLeft(text) };
    const paragraph = typesetter.paragraph([{ text, style }], options);
    for (const line of paragraph.lines({ leftPt: 0, widthPt: request.widthPt })) {
      lines.push({ paragraph, line });
    }
  }

  const widthPt = lines.reduce((widest, { line }) => Math.max(widest, line.widthPt), 0);
  // The same for every script, so that a line does not jump when another one is typed in it.
  const { ascentPt, descentPt } = typesetter.metricsOf(style);
  const texts = lines.flatMap(({ paragraph, line }, index) => {
    const placing = { xPt: 0, baselinePt: index * (ascentPt + descentPt) + ascentPt };
    const { items } = paragraph.place({ ...line, room: { leftPt: 0, widthPt } }, placing);
    return items.filter((item) => item.kind === 'text');
  });
  return { texts, widthPt, heightPt: lines.length * (ascentPt + descentPt) };
}
