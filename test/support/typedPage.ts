import type { PageText } from '@/domain/pageText';

/** As on a typewriter: each character is 10 pt square, and lines are 20 pt apart, from (100, 100). */
export function typedPage(...lines: string[]): PageText {
  let next = 0;
  const runs = lines.map((line, row) => {
    const start = next;
    next += line.length + 1;
    const edgesPt = Array.from({ length: line.length + 1 }, (_, column) => 100 + column * 10);
    return { start, angleDeg: 0, topPt: 100 + row * 20, bottomPt: 110 + row * 20, edgesPt };
  });
  return { text: lines.join('\n'), runs };
}

/** The middle of a typed character. */
export const pointAt = (row: number, column: number) => ({
  xPt: 105 + column * 10,
  yPt: 105 + row * 20,
});
