import {
  type IContext,
  type IParagraphOptions,
  LeaderType,
  LineRuleType,
  Paragraph as DocxParagraph,
} from 'docx';

import type { Relations } from '../../docxContent';
import { setAttributes } from '../../docxXml';
import { HAIRLINE_PT, type Paragraph } from '../blocks';
import type { Lists } from './lists';
import { writeRuns } from './runs';
import { differencesOf, type Styles } from './styles';
import { borderOptionsOf, extentTwips, twips } from './units';

export type ParagraphDraft = IParagraphOptions & { listId?: number };

/** A paragraph with the `bullet` option, which is moved to a list that the file already holds. */
class ListItem extends DocxParagraph {
  constructor(private readonly draft: ParagraphDraft) {
    super(draft);
  }

  override prepForXml(context: IContext) {
    const prepared = super.prepForXml(context);
    setAttributes(prepared, 'w:numId', { 'w:val': this.draft.listId });
    return prepared;
  }
}

export const writeParagraph = (draft: ParagraphDraft) =>
  draft.listId ? new ListItem(draft) : new DocxParagraph(draft);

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
  { styles, lists, relations }: { styles: Styles; lists?: Lists; relations: Relations },
): ParagraphDraft {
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
    bullet: list && { level: list.level },
    listId: list?.id,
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
    children: writeRuns(runs, style.look, isRightToLeft, relations),
  };
}
