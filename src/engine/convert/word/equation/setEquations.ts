import { translation } from '../../../drawing/matrix';
import type { ParagraphFormat } from '../../../office/word/format/paragraph';
import type { RunFormat } from '../../../office/word/format/run';
import { valueOf } from '../../../office/word/format/values';
import type { Inline } from '../../../office/word/model';
import { child, children, descendants, type XmlElement } from '../../../office/xml/tree';
import type { Inline as SetInline } from '../../../typeset/types';
import type { Mark } from '../content';
import { spansOf } from '../set/spans';
import type { Story } from '../set/story';
import { heightOf } from './boxes';
import { layOutTerms } from './layOutMath';

/** An equation on a line of its own is centred, whatever its paragraph says. */
export function alignOfEquation(inlines: Inline[]): ParagraphFormat['align'] | undefined {
  const displayed = inlines.find(({ source }) => source.tag === 'oMathPara');
  if (!displayed || inlines.some((one) => one.kind === 'text' && one.text.trim())) return undefined;
  const side = valueOf(child(displayed.source, 'oMathParaPr'), 'jc');
  return side === 'left' ? 'start' : side === 'right' ? 'end' : 'center';
}

/** An `m:oMath` or `m:oMathPara`. Each of its terms flows by itself, so a long one can wrap. */
export function setEquations(
  source: XmlElement,
  baseFormat: RunFormat,
  story: Story,
): SetInline<Mark>[] {
  const isDisplayed = source.tag === 'oMathPara';
  const [firstRun] = descendants(source, 'r');
  const format = story.context.formats.ofRun(children(firstRun, 'rPr').pop(), baseFormat);
  const style = {
    story,
    sizePt: format.sizePt,
    color: story.autoColor,
    format: baseFormat,
    isDisplayed,
  };
  return (isDisplayed ? children(source, 'oMath') : [source]).flatMap((equation, index) => [
    ...(index > 0 ? spansOf('\n', { format }, story) : []),
    ...layOutTerms(equation, style).map((box): SetInline<Mark> => {
      const { widthPt, descentPt, ascentPt, items } = box;
      return {
        widthPt,
        heightPt: heightOf(box),
        descentPt,
        items: [{ kind: 'group', matrix: translation(0, ascentPt), items }],
      };
    }),
  ]);
}
