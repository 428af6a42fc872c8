import { type IParagraphOptions, LeaderType, LineRuleType } from 'docx';

import { HAIRLINE_PT, type Paragraph } from '../blocks';
import type { Lists } from './lists';
import { writeRuns } from './runs';
import { differencesOf, type Styles } from './styles';
import { borderOptionsOf, extentTwips, twips } from './units';

/** An empty paragraph of this height. */
export const spacerOf = (heightPt = HAIRLINE_PT): IParagraphOptions => ({
  spacing: {
    before: extentTwips(heightPt - HAIRLINE_PT),
    line: twips(HAIRLINE_PT),
    lineRule: LineRuleType.EXACT,
  },
  run: { size: HAIRLINE_PT * 2 },
});

function indentOf(
  { startPt, endPt, firstLinePt }: Paragraph,
  isListed: boolean,
  extraTwips: number,
) {
  const [left, right, first] = [twips(startPt), twips(endPt) + extraTwips, twips(firstLinePt)];
  if (!left && !right && !first && !isListed) return undefined;
  return {
    left,
    right: right || undefined,
    ...(first < 0 ? { hanging: -first } : { firstLine: first }),
  };
}

export function paragraphOptionsOf(
  paragraph: Paragraph,
  index: number,
  { styles, lists }: { styles: Styles; lists?: Lists },
): IParagraphOptions {
  const { marker, ruleBelow, isRightToLeft, tabStops } = paragraph;
  const style = styles.styleOf(paragraph);
  const list = lists?.place(paragraph);
  const runs = [...paragraph.runs];
  if (marker && !list) {
    const joint = runs.some(({ text }) => text.includes('\t')) ? '\t' : marker.joint;
    runs.unshift({ text: marker.text + joint, look: marker.look, fitTwips: 0 });
  }
  return {
    style: style.name,
    numbering: list && { reference: list.reference, level: list.level },
    alignment: paragraph.align === 'left' ? undefined : paragraph.align,
    bidirectional: isRightToLeft || undefined,
    // Word draws one border around paragraphs that follow each other with the very same indents.
    indent: indentOf(paragraph, Boolean(list), ruleBelow ? index % 2 : 0),
    spacing: {
      before: extentTwips(paragraph.beforePt) || undefined,
      line: twips(paragraph.linePt),
      lineRule: LineRuleType.EXACT,
    },
    tabStops: tabStops.map(({ align, atPt, hasLeader }) => ({
      type: align,
      position: twips(atPt),
      leader: hasLeader ? LeaderType.DOT : undefined,
    })),
    border: ruleBelow && { bottom: { ...borderOptionsOf(ruleBelow), space: ruleBelow.gapPt } },
    run: list && differencesOf(runs[0].look, style.look),
    children: writeRuns(runs, style.look, isRightToLeft),
  };
}
