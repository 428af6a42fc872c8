import type { DrawnPage } from '@/domain/drawing';
import type { Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import type { WordContext } from '../../office/word/context';
import type { WordObject } from '../../office/word/objects';
import { createTypesetter } from '../../typeset/typesetter';
import { createStory } from './set/createStory';
import { drawWordObject } from './set/drawWordObject';
import type { Story } from './set/story';

/** Draws a picture, chart, shape or text box of the body by itself, for the editor. */
export function createObjectDrawer(fonts: Fonts, context: WordContext) {
  let shared: Story | undefined;
  return async (object: WordObject, task: Task): Promise<DrawnPage> => {
    shared ??= await createStory(context, createTypesetter(fonts), task);
    const story = { ...shared, drawing: { ...shared.drawing, task } };
    const { widthPt } = object;
    const box = { leftPt: 0, topPt: 0, widthPt, heightPt: object.heightPt };
    const { items, heightPt } = await drawWordObject(object, box, story);
    // A level line has no height, and a page must.
    return { widthPt: Math.max(1, widthPt), heightPt: Math.max(1, heightPt), items };
  };
}
