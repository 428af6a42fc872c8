import type { Drawn } from '@/domain/drawing';

import { joinPaths, linePath, rectPath } from '../../../drawing/paths';
import type { ParagraphFormat } from '../../../office/word/format/paragraph';
import type { Section } from '../../../office/word/format/section';
import type { Inline } from '../../../office/word/model';
import { readObjects, type RelativeSize, type WordObject } from '../../../office/word/objects';
import type { InlineObject } from '../../../typeset/types';
import type { Float, Mark } from '../content';
import { learnShapeTypes } from '../vml/shape';
import { drawWordObject } from './drawWordObject';
import type { Story } from './story';

function sizeOf(object: WordObject, paragraph: ParagraphFormat, section: Section) {
  const { top, left, bottom, right } = section.marginsPt;
  const { widthPt, heightPt, columns } = section;
  const line = columns[0].widthPt - paragraph.startIndentPt - paragraph.endIndentPt;
  const shareOf = (size: RelativeSize | undefined, wholes: Record<string, number>) =>
    size && Math.min(size.share, 2) * wholes[size.from];
  return {
    widthPt:
      shareOf(object.relativeWidth, { page: widthPt, margin: widthPt - left - right, line }) ||
      object.widthPt,
    heightPt:
      shareOf(object.relativeHeight, { page: heightPt, margin: heightPt - top - bottom }) ||
      object.heightPt,
  };
}

/** The pictures, charts, shapes and text boxes of one element, drawn from their own corners. */
export async function setObjects(
  { source, format, change }: Inline,
  paragraph: ParagraphFormat,
  story: Story,
) {
  const set: (Float | InlineObject<Mark>)[] = [];
  learnShapeTypes(source, story);
  for (const object of readObjects(source)) {
    const { floating, staysInCell, overhangPt } = object;
    const { top, left, bottom, right } = overhangPt;
    const corner = floating ? { leftPt: 0, topPt: 0 } : { leftPt: left, topPt: top };
    const box = { ...corner, ...sizeOf(object, paragraph, story.section) };
    const { items, heightPt } = await drawWordObject(object, box, story, change);
    const { widthPt } = box;
    set.push(
      floating
        ? { floating, staysInCell, widthPt, heightPt, overhangPt, items: () => items }
        : {
            widthPt: left + widthPt + right,
            heightPt: top + heightPt + bottom,
            descentPt: -format.raisePt,
            items,
          },
    );
  }
  return set;
}

/** A form's check box, as large as the text around it. */
export function checkBox(sizePt: number, color: string, isChecked: boolean): InlineObject<Mark> {
  const [nearPt, farPt] = [sizePt * 0.1, sizePt * 1.05];
  const square = rectPath({
    leftPt: nearPt,
    topPt: nearPt,
    widthPt: farPt - nearPt,
    heightPt: farPt - nearPt,
  });
  const cross = isChecked
    ? [linePath(nearPt, nearPt, farPt, farPt), linePath(farPt, nearPt, nearPt, farPt)]
    : [];
  const items: Drawn[] = [
    { kind: 'path', path: joinPaths([square, ...cross]), stroke: { color, widthPt: 0.6 } },
  ];
  return { widthPt: farPt + nearPt, heightPt: farPt + nearPt / 2, descentPt: sizePt * 0.2, items };
}
