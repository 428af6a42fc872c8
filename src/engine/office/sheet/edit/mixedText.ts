import { changeBetween } from '@/utils/textChange';

import type { TextRun } from '../model';

/**
 * The runs of a cell with mixed formats, after its text was mended. New text looks like what it
 * replaces, or else like the text before it. Undefined where none of the old text is left.
 */
export function runsWithText(runs: readonly TextRun[], text: string): TextRun[] | undefined {
  const old = runs.map((run) => run.text).join('');
  const change = changeBetween(old, text);
  if (change.end - change.start === old.length) return undefined;
  const model = change.start < change.end ? change.start : Math.max(0, change.start - 1);

  let end = 0;
  return runs.flatMap(({ text: own, properties }) => {
    const start = end;
    end += own.length;
    const head = own.slice(0, Math.max(0, change.start - start));
    const typed = start <= model && model < end ? change.text : '';
    const mended = head + typed + own.slice(Math.max(0, change.end - start));
    return mended ? { text: mended, properties } : [];
  });
}
