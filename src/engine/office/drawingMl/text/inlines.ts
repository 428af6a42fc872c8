import { rotation } from '../../../drawing/matrix';
import type { Inline, TextStyle } from '../../../typeset/types';
import type { DrawingContext } from '../context';
import type { Run } from './paragraphs';
import type { RunFormat } from './runFormat';
import { type FontSlot, textStyleOf, USUAL_SIZE_PT } from './textStyle';

/** Which letters of a vertical line stand upright. */
export type Upright = 'eastAsian' | 'all';

const COMPLEX = '\\u0590-\\u0eff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const EAST_ASIAN = '\\u2e80-\\ud7af\\uf900-\\ufaff\\uff00-\\uffef';
const SYMBOL = '\\uf000-\\uf0ff';
const NOT_LATIN = new RegExp(`[${COMPLEX}${EAST_ASIAN}${SYMBOL}]`);
const STRETCHES = new RegExp(
  `([${COMPLEX}][${COMPLEX} \\u200c\\u200d]*)|([${EAST_ASIAN}]+)|([${SYMBOL}]+)`,
);
/** In the order in which splitting by `STRETCHES` gives them. */
const SLOTS: FontSlot[] = ['latin', 'cs', 'ea', 'sym'];
// Brackets and dashes turn with the line.
const TURNS_WITH_LINE = /[\u3008-\u301c\u30fc\uff08\uff09\uff5e\n\t]/;
// Of the letter's square.
const BASELINE_SHARE = 0.88;

/** PowerPoint rounds a shrunk size to a whole point. */
export const scaledFormat = (format: RunFormat, fontScale: number): RunFormat =>
  fontScale === 1
    ? format
    : { ...format, sizePt: Math.max(1, Math.round((format.sizePt ?? USUAL_SIZE_PT) * fontScale)) };

/** Each letter is turned back by as much as its line will be turned. */
function standing(text: string, style: TextStyle, { typesetter }: DrawingContext): Inline[] {
  const { sizePt } = style;
  const placing = {
    xPt: sizePt / 2,
    baselinePt: sizePt * BASELINE_SHARE,
    align: 'center',
  } as const;
  const matrix = rotation(-90, [sizePt / 2, sizePt / 2]);
  return Array.from(text, (letter): Inline => {
    if (TURNS_WITH_LINE.test(letter)) return { text: letter, style };
    const items = [
      { kind: 'group', matrix, items: typesetter.label(letter, style, placing) } as const,
    ];
    return { widthPt: sizePt, heightPt: sizePt, descentPt: sizePt - placing.baselinePt, items };
  });
}

export function inlinesOf(
  runs: Run[],
  fontScale: number,
  upright: Upright | undefined,
  context: DrawingContext,
) {
  return runs.flatMap((run): Inline | Inline[] => {
    const format = scaledFormat(run.format, fontScale);
    if (!upright && !NOT_LATIN.test(run.text))
      return { text: run.text, style: textStyleOf(format, context) };
    return run.text.split(STRETCHES).flatMap((text, index) => {
      if (!text) return [];
      const slot = SLOTS[index % SLOTS.length];
      const style = textStyleOf(format, context, slot);
      return upright === 'all' || (upright && slot === 'ea')
        ? standing(text, style, context)
        : { text, style };
    });
  });
}
