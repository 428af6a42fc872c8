import type { DrawnPage, Point } from './drawing';
import type { PageSize } from './geometry';
import type { Editable } from './office';
import type { Task } from './task';

/** `slide` and `to` are places in the deck, from 0. */
export type SlideEdit =
  | {
      kind: 'text';
      slide: number;
      box: SlideTextBox['number'];
      /** Each is made in the text that the one before it left. */
      changes: { start: number; end: number; text: string }[];
    }
  | { kind: 'move'; slide: number; to: number }
  /** `add` and `duplicate` put the new slide after this one. */
  | { kind: 'add' | 'duplicate' | 'delete'; slide: number };

export interface SlideTextBox {
  /** Its place among the slide's shapes and table cells, in the file's order. */
  number: number;
  /** Such as "Title" or "Table cell". */
  label: string;
  /** With `\n` after a paragraph and for a line break. */
  text: string;
  /** It is a placeholder that still waits for its text. */
  isPrompt: boolean;
  /** Kept within the slide. */
  corners: readonly Point[];
}

export interface ShownSlide {
  page: DrawnPage;
  title: string;
  isHidden: boolean;
  /** From the back to the front. */
  boxes: SlideTextBox[];
}

export interface OpenPresentation extends Editable<SlideEdit> {
  size: PageSize;
  /** In order. A slide keeps its id when it is moved. */
  slideIds(): string[];
  /** Empty placeholders show their prompts. The result is the same object until the slide changes. */
  show(slide: number, task: Task): Promise<ShownSlide>;
  /** The text of each box, by its number, without drawing anything. */
  readTexts(slide: number, task: Task): Promise<string[]>;
}
