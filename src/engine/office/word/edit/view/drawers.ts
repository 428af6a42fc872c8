import type { Drawn } from '@/domain/drawing';
import type { Fonts } from '@/domain/ports/fonts';

import { layOutMath } from '../../../../convert/word/equation/layOutMath';
import { createObjectDrawer } from '../../../../convert/word/objectToPage';
import { createStory } from '../../../../convert/word/set/createStory';
import type { Story } from '../../../../convert/word/set/story';
import { BLACK } from '../../../../drawing/colors';
import { translation } from '../../../../drawing/matrix';
import { createTypesetter } from '../../../../typeset/typesetter';
import { children } from '../../../xml/tree';
import type { WordContext } from '../../context';
import type { DrawObject } from './objects';

const EQUATION_SIZE_PT = 11;
// Slanted letters and tall signs reach past their boxes.
const MARGIN_PT = 3;

/** Brings in the fonts and the page layout, so it is loaded when the first object is shown. */
export function createDrawer(fonts: Fonts, context: WordContext): DrawObject {
  const drawObject = createObjectDrawer(fonts, context);
  let story: Story | undefined;
  return async (object, task) => {
    if (!('tag' in object)) return drawObject(object, task);
    story ??= await createStory(context, createTypesetter(fonts), task);
    const page = { widthPt: 1, heightPt: MARGIN_PT, items: [] as Drawn[] };
    for (const line of children(object, 'oMath')) {
      const style = { story, sizePt: EQUATION_SIZE_PT, color: BLACK, isDisplayed: true };
      const { widthPt, ascentPt, descentPt, items } = layOutMath(line, style);
      page.items.push({
        kind: 'group',
        matrix: translation(MARGIN_PT, page.heightPt + ascentPt),
        items,
      });
      page.widthPt = Math.max(page.widthPt, widthPt + 2 * MARGIN_PT);
      page.heightPt += ascentPt + descentPt + MARGIN_PT;
    }
    return page;
  };
}
