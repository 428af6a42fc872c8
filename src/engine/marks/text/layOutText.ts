import type { TextLayout, TextRequest } from '@/domain/marks';
import type { EnginePorts } from '@/domain/ports';
import { createTask } from '@/utils/task';

import { uncoveredCharacters } from '../../fonts/coverage';
import { createRecall } from './recall';
import { outlineOf, setText } from './setText';

const recallOutline = createRecall<string>();

export async function layOutText(
  { fonts }: Pick<EnginePorts, 'fonts'>,
  request: TextRequest,
): Promise<TextLayout> {
  const { fontSizePt } = request;
  const task = createTask();
  const { pieces, widthPt, heightPt } = await setText(fonts, request, task);
  let outline = '';
  for (const { glyphs, font, text, isRightToLeft } of pieces) {
    await task.checkpoint();
    const place = [glyphs[0]?.xPt, glyphs[0]?.yPt];
    outline += recallOutline([font.postscriptName, fontSizePt, isRightToLeft, place, text], () =>
      glyphs.map((glyph) => outlineOf(glyph, font, fontSizePt).toSVG()).join(''),
    );
  }
  return { widthPt, heightPt, outline, uncovered: uncoveredCharacters(request.text) };
}
