import type { Task } from '@/domain/task';

import { withoutOrphans } from '../../package/contentTypes';
import type { PartContent, Parts } from '../../package/parts';
import { readRelationships, withoutRelationships } from '../../package/relationships';
import { element } from '../../xml/build';
import { child, flagAttribute, type XmlElement } from '../../xml/tree';
import type { Book } from '../book/book';
import { withChangedAttributes, withChildAfter } from '../edit/xmlChanges';
import { withoutDroppedStrings } from './eraseStrings';
import { writeSheet } from './writeSheet';

const BEFORE_CALCULATION = ['sheets', 'functionGroups', 'externalReferences', 'definedNames'];

function askingToBeCalculated(workbook: XmlElement): XmlElement {
  const settings = child(workbook, 'calcPr') ?? element(workbook.prefix, 'calcPr');
  if (flagAttribute(settings, 'fullCalcOnLoad')) return workbook;
  const asking = withChangedAttributes(settings, { fullCalcOnLoad: 1 });
  return withChildAfter(workbook, BEFORE_CALCULATION, asking);
}

/** Excel offers a repair if its list of formulas names a cell without one, and makes a missing list anew. */
async function withoutChain(parts: Parts, mainPart: string, task: Task): Promise<Parts> {
  const related = [...(await readRelationships(parts, mainPart, task)).values()];
  const ids = related.filter(({ kind }) => kind === 'calcChain').map(({ id }) => id);
  if (ids.length === 0) return parts;
  return withoutOrphans(parts, await withoutRelationships(parts, mainPart, ids, task), task);
}

export async function partsToSave(book: Book, task: Task): Promise<Parts> {
  const { mainPart, stringsPart } = book.source;
  const changes: Record<string, PartContent> = { [mainPart]: book.xml };
  for (const sheet of book.sheets) {
    if (!sheet?.isChanged) continue;
    const { xml, lacksResults } = await writeSheet(sheet, task);
    changes[sheet.part] = xml;
    if (lacksResults) changes[mainPart] = askingToBeCalculated(book.xml);
  }
  const strings = await withoutDroppedStrings(book, task);
  if (strings && stringsPart) changes[stringsPart] = strings;
  const parts = book.parts.with(changes);
  return book.isChainOutdated ? withoutChain(parts, mainPart, task) : parts;
}
