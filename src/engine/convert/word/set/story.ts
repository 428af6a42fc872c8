import { BLACK, rgbOf, WHITE } from '../../../drawing/colors';
import { GREY_WEIGHTS } from '../../../office/drawingMl/colorTransforms';
import type { DrawingContext } from '../../../office/drawingMl/context';
import type { WordContext } from '../../../office/word/context';
import type { OpenField } from '../../../office/word/fields';
import type { Section } from '../../../office/word/format/section';
import type { createListCounter } from '../../../office/word/listCounter';
import type { TextProperties } from '../../../office/word/styles';
import type { XmlElement } from '../../../office/xml/tree';
import type { Landings, PageFacts, Reference, SetBlock } from '../content';
import type { NoteBook } from './noteBook';
import type { TextStyles } from './textStyles';

/** Text that depends on its own page or a bookmark's. It is asked with neither until they are known. */
export type Wording = (page?: PageFacts, landings?: Landings) => string;

export type PagedText = (word: Wording) => { text: string; tag?: Reference };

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
  /** Those that wait for the next paragraph. */
  looseBookmarks: string[];
  /** Inside a text box or a footnote, whose bookmarks count as on the page that it belongs to. */
  onBookmark?(name: string): void;
  labelOf: ReturnType<typeof createListCounter>;
  paged: PagedText;
  /** For text that has no colour of its own. */
  autoColor: string;
  cell?: TextProperties;
  noteBook?: NoteBook;
  /** Inside a note: its number. */
  noteLabel?: string;
  /** Sets the whole of a cell, a header, a note or a text box. */
  setWhole(holder: XmlElement, story: Story): Promise<SetBlock[]>;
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
  looseBookmarks: [],
  autoColor: BLACK,
  cell: undefined,
  noteBook: undefined,
  ...changes,
});

export const noteTrackedChanges = ({ drawing }: Story) =>
  drawing.typesetter.notes.add(
    'This document has tracked changes. Insertions are underlined and deletions are struck through.',
  );
