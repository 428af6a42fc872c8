import { columnName } from '@/domain/cellNames';
import type { Box, Color, Drawn } from '@/domain/drawing';
import type { LineCounts } from '@/domain/sheetLook';

import type { TextStyle } from '../../../../typeset/types';
import type { Typesetter } from '../../../../typeset/typesetter';
import { pathOfLines } from './borders';
import { cellsUnder, createFrame, type Lines } from './frame';

const SIZE_PT = 8.5;
// Half the height of a capital or a digit.
const HALF_LETTER_PT = 0.36 * SIZE_PT;
const RULE_PT = 0.5;

const fonts = new Map<Color, TextStyle>();

/** The letters of the columns that `window` spans, as high as it is; or its rows' numbers, as wide. */
export function drawHeadings(
  lines: Lines,
  part: keyof LineCounts,
  window: Box,
  ink: { text: Color; rule: Color },
  typesetter: Typesetter,
): Drawn[] {
  if (!fonts.has(ink.text))
    fonts.set(ink.text, { family: 'Arial', sizePt: SIZE_PT, color: ink.text });
  const font = fonts.get(ink.text)!;
  const frame = createFrame(lines, window);
  const { top, left, bottom, right } = cellsUnder(lines, window, -0.01);
  const { widthPt, heightPt } = window;
  const rules: number[] = [];
  const label = (text: string, xPt: number, yPt: number) =>
    typesetter.label(text, font, { xPt, baselinePt: yPt + HALF_LETTER_PT, align: 'center' });

  function drawColumn(column: number) {
    const [from, to, name] = [frame.xOf(column), frame.xOf(column + 1), columnName(column)];
    rules.push(from, 0, from, heightPt, to, 0, to, heightPt);
    const fits = typesetter.widthOf(name, font) <= Math.abs(to - from);
    return fits ? label(name, (from + to) / 2, heightPt / 2) : [];
  }
  function drawRow(row: number) {
    const [from, to] = [frame.yOf(row), frame.yOf(row + 1)];
    rules.push(0, from, widthPt, from, 0, to, widthPt, to);
    return to - from > 2 * HALF_LETTER_PT
      ? label(String(row + 1), widthPt / 2, (from + to) / 2)
      : [];
  }

  const labels =
    part === 'columns'
      ? lines.columns.shownIn(left, right).flatMap(drawColumn)
      : lines.rows.shownIn(top, bottom).flatMap(drawRow);
  return [
    { kind: 'path', path: pathOfLines(rules), stroke: { color: ink.rule, widthPt: RULE_PT } },
    ...labels,
  ];
}
