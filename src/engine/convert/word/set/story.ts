import type { Task } from '@/domain/task';

import { BLACK, rgbOf, WHITE } from '../../../drawing/colors';
import { GREY_WEIGHTS } from '../../../office/drawingMl/colorTransforms';
import { createDrawingContext, type DrawingContext } from '../../../office/drawingMl/context';
import type { WordContext } from '../../../office/word/context';
import type { OpenField } from '../../../office/word/fields';
import { readSection, type Section } from '../../../office/word/format/section';
import { createListCounter } from '../../../office/word/listCounter';
import type { TextProperties } from '../../../office/word/styles';
import type { XmlElement } from '../../../office/xml/tree';
import type { Typesetter } from '../../../typeset/typesetter';
import type { PageFacts, Reference } from '../content';
import type { NoteBook } from './noteBook';
import { createTextStyles, type TextStyles } from './textStyles';

/** Text that depends on its page. `word` is asked without one until the page is known. */
export type PagedText = (word: (page?: PageFacts) => string) => { text: string; tag?: Reference };

/** Word's name for one run of text from start to end: the body, a header, a note or a text box. */
export interface Story {
  context: WordContext;
  drawing: DrawingContext;
  styles: TextStyles;
  /** VML defines a kind of shape where it is first used. */
  shapeTypes: Map<string, XmlElement>;
  section: Section;
  /** Only the body itself, and not its tables or frames, can break a page. */
  place: 'body' | 'cell' | 'aside';
  gridPitchPt: number;
  fields: OpenField[];
  labelOf: ReturnType<typeof createListCounter>;
  paged: PagedText;
  /** For text that has no colour of its own. */
  autoColor: string;
  cell?: TextProperties;
  noteBook?: NoteBook;
  /** Inside a note: its number. */
  noteLabel?: string;
}

// Word turns automatic text white on a ground darker than this.
const DARK_GREY = 0.25;

export function onGround(story: Story, ground: string | null | undefined): Story {
  if (!ground) return story;
  const grey = rgbOf(ground).reduce((total, share, at) => total + share * GREY_WEIGHTS[at], 0);
  const autoColor = grey < DARK_GREY ? WHITE : BLACK;
  return autoColor === story.autoColor ? story : { ...story, autoColor };
}

/** Another story of the same document. */
export const asideOf = (story: Story, changes: Partial<Story> = {}): Story => ({
  ...story,
  place: 'aside',
  gridPitchPt: 0,
  fields: [],
  autoColor: BLACK,
  cell: undefined,
  noteBook: undefined,
  ...changes,
});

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
    labelOf: createListCounter(context.numbering),
    paged: (word) => ({ text: word() }),
    autoColor: BLACK,
  };
}
