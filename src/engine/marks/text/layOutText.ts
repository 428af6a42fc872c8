import type { TextLayout, TextRequest } from '@/domain/marks';
import type { EnginePorts } from '@/domain/ports';
import { createTask } from '@/utils/task';

import { uncoveredCharacters } from '../../fonts/coverage';
import { outlineOf, setText } from './setText';

export async function layOutText(
  { fonts }: Pick<EnginePorts, 'fonts'>,
  request: TextRequest,
): Promise<TextLayout> {
  const task = createTask();
  const { pieces, widthPt, heightPt } = await setText(fonts, request, task);
  let outline = '';
  for (const { glyphs, font } of pieces) {
    await task.checkpoint();
    for (const glyph of glyphs) outline += outlineOf(glyph, font, request.fontSizePt).toSVG();
  }
  return { widthPt, heightPt, outline, uncovered: uncoveredCharacters(request.text) };
}
