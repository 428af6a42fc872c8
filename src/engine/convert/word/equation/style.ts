import { linePath } from '../../../drawing/paths';
import type { RunFormat } from '../../../office/word/format/run';
import type { TrackedChange } from '../../../office/word/model';
import { noteTrackedChanges, type Story } from '../set/story';
import { gap, type MathBox, withStroke } from './boxes';

export interface MathStyle {
  story: Story;
  sizePt: number;
  color: string;
  /** Of the paragraph. With it, each run takes its own colour. */
  format?: RunFormat;
  /** On a line of its own, with full-sized fractions and limits above and below. */
  isDisplayed: boolean;
  isScript?: boolean;
  isUpright?: boolean;
  /** There `&` marks where the rows meet. */
  isInArray?: boolean;
  change?: TrackedChange;
}

// Proportions in ems, near TeX's.
export const EMS = { ascent: 0.76, descent: 0.24, axis: 0.27, rule: 0.055, clear: 0.1, thin: 0.17 };
const SCRIPT_SIZE = 0.72;
const SMALLEST_PT = 5;

export const smaller = (style: MathStyle): MathStyle => ({
  ...style,
  sizePt: Math.max(SMALLEST_PT, style.sizePt * SCRIPT_SIZE),
  isDisplayed: false,
  isScript: true,
  isUpright: false,
});

export function glyphs(
  text: string,
  { story, sizePt, color, change }: MathStyle,
  isItalic = false,
  isBold = false,
): MathBox {
  const { typesetter } = story.drawing;
  const plain = { family: 'Cambria Math', sizePt, color, isItalic, isBold };
  const style = change ? story.styles.changed(plain, change) : plain;
  if (change) noteTrackedChanges(story);
  const items = typesetter.label(text, style, { xPt: 0, baselinePt: 0 });
  return {
    widthPt: typesetter.widthOf(text, style),
    ascentPt: EMS.ascent * sizePt,
    descentPt: EMS.descent * sizePt,
    items,
  };
}

export const rule = (widthPt: number, { color, sizePt }: MathStyle) =>
  withStroke(gap(widthPt), linePath(0, 0, widthPt, 0), color, EMS.rule * sizePt);
