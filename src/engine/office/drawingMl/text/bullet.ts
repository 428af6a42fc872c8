import type { Drawn } from '@/domain/drawing';

import { attribute, child, numberAttribute } from '../../xml/tree';
import { pictureOf } from '../blip';
import type { DrawingContext } from '../context';
import { type MaybeElement, shareAttribute } from '../units';
import type { TextParagraph } from './paragraphs';
import { textStyleOf, USUAL_SIZE_PT } from './textStyle';

// A picture bullet is as high as a capital letter.
const PICTURE_SHARE = 0.7;

export interface Bullet {
  widthPt: number;
  draw(xPt: number, baselinePt: number): Drawn[];
}

function sizeOf(size: MaybeElement, textPt: number): number {
  if (size?.tag === 'buSzPts') return (numberAttribute(size, 'val') ?? 0) / 100 || textPt;
  return textPt * (shareAttribute(size, 'val') || 1);
}

/** It looks like the paragraph's first letter unless it says otherwise. An empty paragraph has none. */
export function bulletOf(
  { format, runs, number }: TextParagraph,
  fontScale: number,
  context: DrawingContext,
): Bullet | undefined {
  const { bullet, bulletColor, bulletFont, isRightToLeft } = format;
  if (!bullet || bullet.tag === 'buNone' || runs.every(({ text }) => text === '\n'))
    return undefined;
  const first = runs[0].format;
  const sizePt = sizeOf(format.bulletSize, first.sizePt ?? USUAL_SIZE_PT) * fontScale;

  if (bullet.tag === 'buBlip') {
    const picture = pictureOf(child(bullet, 'blip'), context);
    const sidePt = sizePt * PICTURE_SHARE;
    const boxAt = (leftPt: number, baselinePt: number) => ({
      leftPt,
      topPt: baselinePt - sidePt,
      widthPt: sidePt,
      heightPt: sidePt,
    });
    if (picture)
      return {
        widthPt: sidePt,
        draw: (...at) => [{ kind: 'picture', picture, box: boxAt(...at) }],
      };
  }

  const style = textStyleOf(
    {
      sizePt,
      fill: bulletColor?.tag === 'buClr' ? bulletColor : first.fill,
      latin: !number && attribute(bulletFont, 'typeface') ? bulletFont : first.latin,
      ...(number && { isBold: first.isBold, isItalic: first.isItalic }),
    },
    context,
  );
  const text = number ?? [...(attribute(bullet, 'char') || '•')][0];
  const label = context.typesetter.paragraph([{ text, style }], {
    emptyStyle: style,
    isRightToLeft,
  });
  const line = label.lineAt(0, { leftPt: 0, widthPt: Infinity });
  return {
    widthPt: line.widthPt,
    draw: (xPt, baselinePt) => label.place(line, { xPt, baselinePt, align: 'left' }).items,
  };
}
