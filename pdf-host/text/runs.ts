import { endOfRun, type TextRun } from '@/domain/pageText';

import type { Box } from './boxes';

/** What one box on the page spells: a character, or the letters of a ligature. */
export interface Glyph {
  box: Box;
  start: number;
  end: number;
}

const RIGHT_TO_LEFT = /[\u0590-\u065f\u066d-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const FIRST_RIGHT_TO_LEFT = 0x590;
// In heights of the line. A wider gap is one between columns.
const WIDEST_SPACE = 1.5;
// A drop capital or a footnote's mark must not set the height of its line.
const MOST_HEIGHT_RATIO = 1.4;

/** Hebrew, Arabic and their kin, without the digits. */
export const isRightToLeft = (code: number) =>
  code >= FIRST_RIGHT_TO_LEFT && RIGHT_TO_LEFT.test(String.fromCodePoint(code));

const rounded = (lengthPt: number) => Math.round(lengthPt * 10) / 10;

function continues(run: TextRun, last: Box, box: Box, isLeftward: boolean) {
  const heightPt = Math.min(run.bottomPt - run.topPt, box.bottomPt - box.topPt);
  const jointHeightPt = Math.max(run.bottomPt, box.bottomPt) - Math.min(run.topPt, box.topPt);
  const stepPt = isLeftward ? last.rightPt - box.rightPt : box.leftPt - last.leftPt;
  const gapPt = stepPt - (last.rightPt - last.leftPt);
  return (
    run.angleDeg === box.angleDeg &&
    jointHeightPt <= heightPt * MOST_HEIGHT_RATIO &&
    stepPt >= 0 &&
    gapPt <= heightPt * WIDEST_SPACE
  );
}

/** Joins glyphs that follow each other along a line, so that each needs only one number. */
export function joinIntoRuns(text: string, glyphs: Glyph[]): TextRun[] {
  const runs: TextRun[] = [];
  let wasLeftward = false;
  glyphs.forEach(({ box, start, end }, index) => {
    const { angleDeg, topPt, bottomPt } = box;
    const isLeftward = isRightToLeft(text.charCodeAt(start));
    const fromPt = isLeftward ? box.rightPt : box.leftPt;
    const toPt = isLeftward ? box.leftPt : box.rightPt;
    let run = runs[runs.length - 1];
    const isJoined =
      run &&
      isLeftward === wasLeftward &&
      text[start - 1] !== '\n' &&
      continues(run, glyphs[index - 1].box, box, isLeftward);

    if (!isJoined) runs.push((run = { start, angleDeg, topPt, bottomPt, edgesPt: [] }));
    else if (endOfRun(run) === start) run.edgesPt.pop();
    for (let offset = start; offset <= end; offset++) {
      run.edgesPt.push(rounded(fromPt + ((toPt - fromPt) * (offset - start)) / (end - start)));
    }
    run.topPt = rounded(Math.min(run.topPt, topPt));
    run.bottomPt = rounded(Math.max(run.bottomPt, bottomPt));
    wasLeftward = isLeftward;
  });
  return runs;
}
