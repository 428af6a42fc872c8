import type { Task } from '@/domain/task';
import type { OpenWordDocument } from '@/domain/word';

import type { Parts } from '../../package/parts';
import { child, type XmlElement } from '../../xml/tree';
import type { WordContext } from '../context';
import type { TextProperties } from '../styles';
import { type BodyChange, refusal } from './body/change';
import { type Branch, elementOf, type Leaf } from './body/outline';
import { type Atom, type FlatParagraph, flatten } from './inline/atoms';
import { rebuild } from './inline/rebuild';
import { type findExceptions, findLocks } from './protection';
import type { Revisions } from './revisions';

/** The open file as it stands. */
export interface WordFile {
  readonly body: Branch;
  readonly restriction: OpenWordDocument['restriction'];
  /** In reading order. */
  paragraphs: Leaf[];
  /** Its main part is out of date: `body` has that. */
  parts: Parts;
  context: WordContext;
  exceptions(): ReturnType<typeof findExceptions>;
  /** What a table's style says about a paragraph in it. */
  cellTextOf(paragraph: Leaf): TextProperties | undefined;
}

/** One edit as it is being prepared. It replaces its own `parts` and `context`, never the file's. */
export interface Draft {
  readonly file: WordFile;
  readonly body: BodyChange;
  readonly revisions: Revisions;
  readonly task: Task;
  parts: Parts;
  context: WordContext;
}

export interface Caret {
  paragraph: number;
  offset: number;
}

export function openParagraph({ file }: Draft, index: number) {
  const leaf = file.paragraphs[index] as Leaf | undefined;
  if (!leaf) throw refusal('That paragraph is not in the document.');
  return { leaf, ...flatten(elementOf(leaf.content)) };
}

export const toElement = (draft: Draft, paragraph: FlatParagraph) =>
  rebuild(paragraph, draft.revisions.admit);

export const rewriteParagraph = (draft: Draft, leaf: Leaf, paragraph: FlatParagraph) =>
  draft.body.rewrite(leaf, toElement(draft, paragraph));

export const inheritanceOf = ({ context, file }: Draft, leaf: Leaf, shell: XmlElement) =>
  context.formats.ofParagraph(child(shell, 'pPr'), file.cellTextOf(leaf));

/** Null among the `touched` stands for the paragraph as a whole. */
export function requireUnlocked(
  { file }: Draft,
  { leaf, atoms }: { leaf: Leaf; atoms: readonly Atom[] },
  touched: readonly (Atom | null)[] = [null],
) {
  const locks = findLocks(file, leaf, atoms);
  const reason = touched.map((atom) => locks.get(atom)).find(Boolean);
  if (reason) throw refusal(reason);
}

export function requireStretch(text: string, start: number, end: number) {
  const isBetweenLetters = (offset: number) =>
    Number.isInteger(offset) && !/[\udc00-\udfff]/.test(text[offset] ?? '');
  if (start >= 0 && start <= end && end <= text.length && [start, end].every(isBetweenLetters))
    return;
  throw refusal('That text is not in the document.');
}
