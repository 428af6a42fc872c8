import { rangeName } from '@/domain/cellNames';
import type { Task } from '@/domain/task';

import { withoutOrphans } from '../../package/contentTypes';
import { readRelationships, withoutRelationships } from '../../package/relationships';
import { rewrite, withAttributes } from '../../xml/build';
import { child, children, foreignAttribute, textOf, type XmlElement } from '../../xml/tree';
import { type Book, type Pivot, setSheetXml } from '../book/book';
import { REF } from '../book/errors';
import { tagWith, withTag } from '../book/rawTags';
import { withCache } from '../calc/chartCache';
import { sourceRangeOf } from '../calc/outdatePivots';
import { chartsOf } from '../calc/refreshCharts';
import { linkIdsIn } from './dropLinks';
import { moveDrawing, moveLegacyDrawing } from './moveDrawings';
import { moveElements } from './moveElements';
import { refuse } from './refusals';
import { movedRange, movedText, type Shift } from './shift';
import { withChangedText } from './xmlChanges';

export async function changeTree(
  book: Book,
  part: string,
  task: Task,
  change: (old: XmlElement) => XmlElement,
) {
  const old = await book.parts.readXml(part, task);
  const changed = change(old);
  if (changed !== old) book.parts = book.parts.with({ [part]: changed });
}

async function changeText(book: Book, part: string, task: Task, change: (old: string) => string) {
  const old = await book.parts.readText(part, task);
  const changed = change(old);
  if (changed !== old) book.parts = book.parts.with({ [part]: changed });
}

async function movePivot(book: Book, shift: Shift, sheet: number, pivot: Pivot, task: Task) {
  const moved = { ...pivot };
  if (sheet === shift.sheet) moved.range = movedRange(shift, pivot.range) ?? pivot.range;
  if (moved.range !== pivot.range) {
    const ref = rangeName(moved.range);
    await changeText(book, pivot.part, task, (xml) => withTag(xml, 'location', { ref }));
  }
  const source = sourceRangeOf(book, pivot);
  if (source?.sheet !== shift.sheet || !pivot.cachePart) return moved;
  const range = movedRange(shift, source);
  if (!range) refuse(`A pivot table on ${book.sheets[sheet].name} would be left without any data.`);
  if (!range || range === source) return moved;
  const ref = rangeName(range);
  await changeText(book, pivot.cachePart, task, (xml) => withTag(xml, 'worksheetSource', { ref }));
  return { ...moved, sourceTag: tagWith(pivot.sourceTag, { ref }) };
}

/** A series whose cells are all deleted loses its copy of their values too. */
function moveChart(book: Book, shift: Shift, chart: XmlElement): XmlElement {
  const lost = new Set<XmlElement | undefined>();
  return rewrite(chart, (one) => {
    if (lost.size > 0 && lost.has(child(one, 'f'))) return withCache(book, one, [], {});
    if (one.tag !== 'f' && one.tag !== 'sqref') return one;
    const moved = withChangedText(one, (text) => movedText(book, shift, text));
    if (moved !== one && textOf(moved).includes(REF.error)) lost.add(moved);
    return moved;
  });
}

const withoutTables = (xml: XmlElement, ids: string[]) =>
  rewrite(xml, (one) => {
    if (one.tag === 'tablePart')
      return ids.includes(foreignAttribute(one, 'id') ?? '') ? null : one;
    if (one.tag !== 'tableParts' || ids.length === 0) return one;
    const count = children(one).length;
    return count > 0 ? withAttributes(one, { count }) : null;
  });

async function moveSheet(book: Book, shift: Shift, index: number, goneParts: string[], task: Task) {
  const { part, xml } = book.sheets[index];
  const related = [...(await readRelationships(book.parts, part, task)).values()];
  const tableIds = related.filter(({ target }) => goneParts.includes(target)).map(({ id }) => id);
  const moved = withoutTables(moveElements(book, shift, index, xml), tableIds);
  setSheetXml(book, index, moved);

  const keptLinks = new Set(linkIdsIn(moved));
  const goneIds = [...tableIds, ...linkIdsIn(xml).filter((id) => !keptLinks.has(id))];
  const fewer = await withoutRelationships(book.parts, part, goneIds, task);
  book.parts = tableIds.length > 0 ? await withoutOrphans(book.parts, fewer, task) : fewer;

  const own = index === shift.sheet ? shift : undefined;
  const follow = (text: string) => movedText(book, shift, text, index);
  for (const { kind, target } of new Map(related.map((one) => [one.target, one])).values()) {
    if (!book.parts.has(target)) continue;
    if (kind === 'drawing') {
      await changeTree(book, target, task, (old) => moveDrawing(old, own, follow));
    } else if (kind === 'vmlDrawing') {
      await changeText(book, target, task, (old) => moveLegacyDrawing(old, own, follow));
    } else if (kind === 'ctrlProp' || (own && /^(comments|threadedComment)$/.test(kind))) {
      await changeTree(book, target, task, (old) => moveElements(book, shift, index, old));
    }
  }
}

/** Follows a shift through all that is neither a cell, a name nor a table. */
export async function moveParts(book: Book, shift: Shift, goneParts: string[], task: Task) {
  for (const { index, part, pivots: old } of book.sheets) {
    if (!part) continue;
    await moveSheet(book, shift, index, goneParts, task);
    const pivots: Pivot[] = [];
    for (const pivot of old) pivots.push(await movePivot(book, shift, index, pivot, task));
    if (old.length > 0) book.sheets[index] = { ...book.sheets[index], pivots };
    await task.checkpoint();
  }
  for (const { part } of await chartsOf(book, task)) {
    await changeTree(book, part, task, (old) => moveChart(book, shift, old));
  }
}
