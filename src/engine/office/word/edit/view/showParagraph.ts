import type { ShownNote, ShownParagraph } from '@/domain/word';

import { readParagraph } from '../../blocks';
import type { ListLabel } from '../../listCounter';
import type { Inline, Paragraph } from '../../model';
import { controlAround, elementOf, type Leaf } from '../body/outline';
import type { WordFile } from '../draft';
import { flatten } from '../inline/atoms';
import { headingLevelOf } from '../parts/headingStyle';
import { findLocks } from '../protection';
import type { XmlElement } from '../../../xml/tree';
import type { Count } from './counts';
import { lookOf, rulesOf } from './looks';
import { type DrawObject, objectsOf } from './objects';
import { spansOf } from './spans';
import type { Stories } from './stories';
import type { Tables } from './tables';

export interface Viewed {
  file: WordFile;
  tables: Tables;
  stories: Stories;
  draw: DrawObject;
}

export interface Neighbourhood {
  count: Count | undefined;
  /** The styles of the paragraphs before and after it. */
  styleIds: (string | undefined)[];
}

// Half of what Word gives on each side, as the screen adds the two.
const AUTOMATIC_SPACING_PT = 7;
// The screen cannot indent a first line, so a gap parts such paragraphs.
const GAP_FOR_INDENT_PT = 5;
const NOTE_NAMES = { footnote: 'Footnote', endnote: 'Endnote' };

// A phone's fonts lack the rarer signs of Wingdings.
const RARE_SIGN = /[\u2b00-\u2bff\ud800-\uf8ff]/;

function labelTextOf({ text, isBullet }: ListLabel) {
  if (!isBullet) return text;
  return text === 'o' ? '◦' : RARE_SIGN.test(text) ? '•' : text;
}

const by = (what: string, author?: string) => (author ? `${what} by ${author}` : what);

function readNotes({ inlines }: Paragraph, stories: Stories, count: Count | undefined) {
  const next = { footnote: 0, endnote: 0, ...count?.notesBefore };
  const marks = new Map<Inline, string>();
  const notes: ShownNote[] = [];
  for (const inline of inlines) {
    if (inline.kind === 'comment') {
      const { text, author } = stories.noteOf('comment', inline.id);
      notes.push({ kind: 'comment', label: by('Comment', author), text });
    }
    if (inline.kind !== 'noteReference') continue;
    const mark = inline.hasOwnMark ? '' : stories.markOf(inline.note, next[inline.note]++);
    if (inline.change?.kind === 'deleted') continue;
    marks.set(inline, mark);
    const { text } = stories.noteOf(inline.note, inline.id);
    notes.push({ kind: 'note', label: `${NOTE_NAMES[inline.note]} ${mark}`.trim(), text });
  }
  return { marks, notes };
}

/** Deleted text is listed under its paragraph, as Word lists it in the margin. */
function readDeletions({ inlines, markChange }: Paragraph, hasText: boolean): ShownNote[] {
  const byAuthor = new Map<string, string>();
  let isAdjacent = false;
  function add(author: string, text: string) {
    const earlier = byAuthor.get(author);
    byAuthor.set(author, earlier ? `${earlier}${isAdjacent ? '' : ' … '}${text}` : text);
    isAdjacent = true;
  }
  for (const inline of inlines) {
    const text = inline.kind === 'object' ? '(drawing)' : inline.kind === 'text' && inline.text;
    if (text && inline.change?.kind === 'deleted') add(inline.change.author, text);
    else if (text) isAdjacent = false;
  }
  if (hasText && markChange?.kind === 'deleted') add(markChange.author, '¶');
  return [...byAuthor]
    .filter(([, text]) => text.replace(/…/g, '').trim())
    .map(([author, text]) => ({ kind: 'deleted', label: by('Deleted', author), text }));
}

export function showParagraph(
  { file, tables, stories, draw }: Viewed,
  leaf: Leaf,
  source: XmlElement,
  { count, styleIds }: Neighbourhood,
): ShownParagraph {
  const { context } = file;
  const cell = tables.cellAround(leaf);
  const paragraph = readParagraph(source, context, { cell: cell?.text });
  const { format, styleId, markFormat } = paragraph;
  const { atoms } = flatten(source);
  const ground = format.shading ?? tables.shadingAround(leaf);
  const outer = controlAround(leaf);
  const control = outer && elementOf(outer.content);
  const { marks, notes } = readNotes(paragraph, stories, count);
  const spans = spansOf({ paragraph, atoms, control, ground, noteMarks: marks });
  const hasText = spans.some(({ text }) => text);
  const locks = findLocks(file, leaf, atoms);
  const label = count?.label;
  const spacing = (side: 0 | 1, statedPt: number, isAutomatic: boolean) => {
    if (format.isContextual && styleIds[side] === styleId) return 0;
    return isAutomatic ? AUTOMATIC_SPACING_PT : Math.max(0, statedPt);
  };
  const leastBeforePt = format.firstLinePt > 0 && !cell ? GAP_FOR_INDENT_PT - format.afterPt : 0;
  const section: ShownNote = { kind: 'section', label: 'Section break', text: '' };

  return {
    spans,
    markLook: lookOf(markFormat, ground),
    objects: objectsOf(atoms, context, draw),
    notes: [
      ...readDeletions(paragraph, hasText),
      ...notes,
      ...(paragraph.sectionEnd ? [section] : []),
    ],
    align: format.align === 'center' || format.align === 'end' ? format.align : 'start',
    isRightToLeft: format.isRightToLeft,
    indentPt: Math.max(0, format.startIndentPt + Math.min(0, format.firstLinePt)),
    beforePt: Math.max(leastBeforePt, spacing(0, format.beforePt, format.isAutoBefore)),
    afterPt: spacing(1, format.afterPt, format.isAutoAfter),
    shading: format.shading === '#ffffff' && !cell ? null : format.shading,
    rules: rulesOf(format.borders),
    headingLevel: headingLevelOf(context.styles.get(styleId)),
    list: label
      ? { label: labelTextOf(label), isBullet: label.isBullet, level: format.listLevel }
      : null,
    isInTable: cell !== undefined,
    isLocked: locks.size > atoms.length,
    isAbsent:
      cell?.rowSpan === 0 ||
      (!hasText && (markFormat.isHidden || paragraph.markChange?.kind === 'deleted')),
  };
}
