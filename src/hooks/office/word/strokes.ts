import type { Emphasis, OpenWordDocument, WordEdit } from '@/domain/word';

import type { Typed } from './fieldEvents';
import { textOfSpans, toOffset } from './shownText';

/** Typing that the file does not have yet. It may remove past its paragraph's start. */
export interface Stroke extends Typed {
  key: number;
  emphasis: Emphasis;
  /** It goes on from letters that were just typed. */
  continues: boolean;
  /** Strokes with the same number are one step of Undo. */
  phrase: symbol;
}

/** A place that Enter has since left in an earlier paragraph is found there. */
export function located<Place extends { key: number; fromEnd: number }>(
  file: OpenWordDocument,
  place: Place,
  spansOf = (key: number) => file.paragraph(key).spans,
): Place {
  const fromEnd = place.fromEnd - textOfSpans(spansOf(place.key)).length - 1;
  const key = fromEnd < 0 ? undefined : file.keyAt(file.indexOf(place.key) - 1);
  return key === undefined ? place : located(file, { ...place, key, fromEnd }, spansOf);
}

/** Both as one, where the second starts at the first one's end. */
export function joined(first: Stroke, second: Stroke): Stroke | null {
  const isAlike =
    !second.text || JSON.stringify(first.emphasis) === JSON.stringify(second.emphasis);
  if (first.phrase !== second.phrase || first.fromEnd !== second.fromEnd || !isAlike) return null;
  const kept = first.text.length - second.removed;
  return {
    ...first,
    removed: first.removed + Math.max(0, -kept),
    text: first.text.slice(0, Math.max(0, kept)) + second.text,
  };
}

/** The edit that a stroke begins with, and what is left of the stroke after it. */
export function nextEdit(
  file: OpenWordDocument,
  stroke: Stroke,
): { edit: WordEdit; rest?: Stroke } {
  const { key, removed, text } = stroke;
  const paragraph = file.indexOf(key);
  const { spans, list, headingLevel } = file.paragraph(key);
  const { length } = textOfSpans(spans);
  const caret = Math.max(0, length - stroke.fromEnd);
  const end = toOffset(spans, caret);
  const start = Math.min(end, toOffset(spans, Math.max(0, caret - removed), true));
  const isListItem = list !== null && headingLevel === 0;
  const leaving: WordEdit = { kind: 'list', paragraph, list: 'none' };

  if (removed > caret) {
    const rest = { ...stroke, removed: removed - Math.max(1, caret) };
    if (caret > 0) return { edit: { kind: 'type', paragraph, start, end, text: '' }, rest };
    const edit: WordEdit = isListItem ? leaving : { kind: 'join', paragraph };
    return rest.removed > 0 || text ? { edit, rest } : { edit };
  }
  if (isListItem && length === 0 && text === '\n') {
    return { edit: list.level > 0 ? { kind: 'level', paragraph, level: list.level - 1 } : leaving };
  }
  const continues = (stroke.continues && text !== '') || undefined;
  return { edit: { kind: 'type', paragraph, start, end, text, continues, ...stroke.emphasis } };
}
