import { NO_LIST } from '../../format/paragraph';
import { LEVEL_COUNT } from '../../numbering';
import { refusal } from '../body/change';
import { elementOf, type Leaf } from '../body/outline';
import {
  type Draft,
  inheritanceOf,
  openParagraph,
  requireUnlocked,
  rewriteParagraph,
} from '../draft';
import { type Changes, w, withProperties } from '../markup';
import { findBulletList } from '../parts/bulletList';
import { styleNamed } from '../parts/definitions';

const LIST_STYLE = /^list/i;

// A paragraph's own indent would hide the level's.
const placing = (listId: string, level: number): Changes => ({
  numPr: w('numPr', {}, [w('ilvl', { val: level }), w('numId', { val: listId })]),
  ind: null,
});

function listOf(draft: Draft, leaf: Leaf) {
  const { styleId, format } = inheritanceOf(draft, leaf, elementOf(leaf.content));
  const { listId, listLevel } = format;
  const list = draft.context.numbering.list(listId);
  const numberFormat = list?.level(listLevel)?.numberFormat;
  const [isItem, isBullet] = [numberFormat !== undefined, numberFormat === 'bullet'];
  return { styleId, list, listId, listLevel, isItem, isBullet };
}

function openItem(draft: Draft, index: number) {
  const paragraph = openParagraph(draft, index);
  const { leaf, shell, atoms } = paragraph;
  requireUnlocked(draft, paragraph);
  const change = (changes: Changes) =>
    rewriteParagraph(draft, leaf, { shell: draft.revisions.reformat(shell, changes), atoms });
  return { ...listOf(draft, leaf), leaf, shell, change };
}

/** It joins the bulleted list beside it, where there is one. */
export async function addBullet(draft: Draft, index: number) {
  const { leaf, styleId, isBullet, isItem, listLevel, change } = openItem(draft, index);
  if (isBullet) return;
  const beside = [index - 1, index + 1]
    .map((at) => draft.file.paragraphs[at])
    .filter((other) => other?.parent === leaf.parent)
    .map((other) => listOf(draft, other))
    .find((other) => other.isBullet);
  const changes = beside
    ? placing(beside.listId, beside.listLevel)
    : placing(await findBulletList(draft), isItem ? listLevel : 0);
  const { styles } = draft.context;
  const usualId = styles.idOrDefault('paragraph', undefined);
  const listStyleId = beside?.styleId ?? styleNamed(styles, 'list paragraph') ?? usualId;
  if (styleId === usualId && listStyleId !== usualId) {
    changes.pStyle = w('pStyle', { val: listStyleId });
  }
  change(changes);
}

export function leaveList(draft: Draft, index: number) {
  const { leaf, shell, styleId, isItem, change } = openItem(draft, index);
  if (!isItem) return;
  const changes: Changes = { numPr: null, ind: null };
  if (LIST_STYLE.test(draft.context.styles.get(styleId)?.name ?? '')) changes.pStyle = null;
  const { listId } = inheritanceOf(draft, leaf, withProperties(shell, changes)).format;
  change(listId === NO_LIST ? changes : { ...changes, ...placing(NO_LIST, 0) });
}

export async function setListLevel(draft: Draft, index: number, level: number) {
  const { list, listId, listLevel, isItem, isBullet, change } = openItem(draft, index);
  if (!isItem || level === listLevel) return;
  if (list?.level(level)) return change(placing(listId, level));
  if (!isBullet || !Number.isInteger(level) || level < 0 || level >= LEVEL_COUNT) {
    throw refusal('This list has no more levels.');
  }
  change(placing(await findBulletList(draft), level));
}
