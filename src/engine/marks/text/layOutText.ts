import type { DrawnText } from '@/domain/drawing';
import type { TextLayout, TextRequest } from '@/domain/marks';
import type { EnginePorts } from '@/domain/ports';
import type { Fonts } from '@/domain/ports/fonts';
import { createTask } from '@/utils/task';

import { mapSteps } from '../../drawing/paths';
import { uncoveredCharacters } from '../../fonts/coverage';
import { openFace } from '../../fonts/faces';
import { createRecall } from '../../fonts/recall';
import { outlineOf } from '../../typeset/glyphs';
import { setText } from './setText';

// The lines of a few pages, so that a keystroke costs one line and not all of them.
const recallOutline = createRecall<string>(200);

function svgOf(fonts: Fonts, drawn: DrawnText): string {
  const face = openFace(fonts, drawn.lettering.face);
  return mapSteps(
    outlineOf(face, drawn),
    (verb, points) => verb + points.map((value) => Math.round(value * 100) / 100).join(' '),
  ).join('');
}

export async function layOutText(
  { fonts }: Pick<EnginePorts, 'fonts'>,
  request: TextRequest,
): Promise<TextLayout> {
  const task = createTask();
  const { texts, widthPt, heightPt } = await setText(fonts, request, task);
  let outline = '';
  for (const drawn of texts) {
    await task.checkpoint();
    outline += recallOutline(JSON.stringify(drawn), () => svgOf(fonts, drawn));
  }
  return { widthPt, heightPt, outline, uncovered: uncoveredCharacters(request.text) };
}
