import type { Task } from '@/domain/task';
import { memoize } from '@/utils/memoize';

import { findRelated } from '../../../office/package/relationships';
import type { WordContext } from '../../../office/word/context';
import type { RunFormat } from '../../../office/word/format/run';
import { valueOf } from '../../../office/word/format/values';
import { indexChildren, readLazyChildren } from '../../../office/word/lazyChildren';
import type { TrackedChange } from '../../../office/word/model';
import type { FontKind, TextStyle, Underline } from '../../../typeset/types';

/** Which of a run's four fonts a character takes. */
export type FontSlot = 'font' | 'accentedFont' | 'eastAsianFont' | 'complexFont';

export type TextStyles = Awaited<ReturnType<typeof createTextStyles>>;

const UNDERLINES: [RegExp, Underline][] = [
  [/^wav/, 'wavy'],
  [/dash/i, 'dashed'],
  [/^dot/, 'dotted'],
  [/^double/, 'double'],
  [/^thick/, 'thick'],
  [/^words/, 'words'],
];
const SCRIPTS = { baseline: undefined, superscript: 'super', subscript: 'sub' } as const;
// Dark enough to read in print.
const AUTHOR_COLORS = ['#b5082e', '#0646a2', '#2e7d1c', '#692b9d', '#9c5a00', '#00727a'];

export async function createTextStyles({ parts, mainPart }: WordContext, task: Task) {
  const part = await findRelated(parts, mainPart, 'fontTable', task);
  const fonts = indexChildren(await readLazyChildren(parts, part, 'fonts', task), 'font', 'name');

  const kindOf = memoize((family: string): FontKind | undefined => {
    const font = fonts.get(family)?.element();
    if (valueOf(font, 'pitch') === 'fixed') return 'mono';
    return valueOf(font, 'family') === 'roman' ? 'serif' : undefined;
  });

  function styleOf(format: RunFormat, slot: FontSlot, autoColor: string): TextStyle {
    const { underline, kernsFromPt, raisePt } = format;
    const isComplex = slot === 'complexFont';
    const sizePt = isComplex ? format.complexSizePt : format.sizePt;
    const script = SCRIPTS[format.script];
    return {
      family: format[slot],
      familyKind: kindOf(format[slot]),
      sizePt,
      isBold: isComplex ? format.isComplexBold : format.isBold,
      isItalic: isComplex ? format.isComplexItalic : format.isItalic,
      color: format.color ?? autoColor,
      underline: underline
        ? (UNDERLINES.find(([name]) => name.test(underline))?.[1] ?? 'single')
        : undefined,
      underlineColor: format.underlineColor ?? undefined,
      strike: format.isDoubleStruck ? 'double' : format.isStruck ? 'single' : undefined,
      highlight: format.highlight ?? format.shading ?? undefined,
      script,
      baselineShiftPt: (!script && raisePt) || undefined,
      caps: format.isCaps ? 'all' : format.isSmallCaps ? 'small' : undefined,
      letterSpacingPt: format.letterSpacingPt,
      widthScale: format.widthScale,
      isKerned: kernsFromPt > 0 && sizePt >= kernsFromPt,
    };
  }

  const byColor = memoize((autoColor: string) =>
    memoize((slot: FontSlot) => memoize((format: RunFormat) => styleOf(format, slot, autoColor))),
  );
  let authorCount = 0;
  const colorOfAuthor = memoize((_: string) => AUTHOR_COLORS[authorCount++ % AUTHOR_COLORS.length]);

  return {
    of: (format: RunFormat, slot: FontSlot, autoColor: string) => byColor(autoColor)(slot)(format),
    colorOfAuthor,
    /** As Word prints a tracked change: in its author's colour, underlined or struck through. */
    changed: (style: TextStyle, { kind, author }: TrackedChange): TextStyle => ({
      ...style,
      color: colorOfAuthor(author),
      ...(kind === 'inserted'
        ? { underline: 'single', underlineColor: undefined }
        : { strike: 'single' }),
    }),
  };
}
