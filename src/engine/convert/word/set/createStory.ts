import type { Task } from '@/domain/task';

import { BLACK } from '../../../drawing/colors';
import { createDrawingContext } from '../../../office/drawingMl/context';
import type { WordContext } from '../../../office/word/context';
import { readSection } from '../../../office/word/format/section';
import { createListCounter } from '../../../office/word/listCounter';
import type { Typesetter } from '../../../typeset/typesetter';
import { setWhole } from './setBlocks';
import type { Story } from './story';
import { createTextStyles } from './textStyles';

/** The one that a document's other stories are made from. */
export async function createStory(
  context: WordContext,
  typesetter: Typesetter,
  task: Task,
): Promise<Story> {
  return {
    context,
    drawing: await createDrawingContext(context, typesetter, task),
    styles: await createTextStyles(context, task),
    shapeTypes: new Map(),
    section: readSection(undefined, context.themeLookup),
    place: 'aside',
    gridPitchPt: 0,
    fields: [],
    looseBookmarks: [],
    labelOf: createListCounter(context.numbering),
    paged: (word) => ({ text: word() }),
    autoColor: BLACK,
    setWhole,
  };
}
