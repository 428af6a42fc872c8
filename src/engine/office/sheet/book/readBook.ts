import type { SheetTab } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { OfficePackage } from '../../package/openPackage';
import { findRelated, readRelated, readRelationships } from '../../package/relationships';
import { damagedError } from '../../xml/syntax';
import {
  attribute,
  child,
  children,
  descend,
  flagAttribute,
  foreignAttribute,
  numberAttribute,
} from '../../xml/tree';
import type { Book } from './book';
import { fromExcelText, readSharedStrings } from './strings';

const KINDS = new Map<string | undefined, SheetTab['kind']>([
  ['worksheet', 'grid'],
  ['chartsheet', 'chart'],
]);

function firstTabOf(tabs: SheetTab[], active: number): number {
  const canShow = (tab: SheetTab | undefined) => tab && !tab.isHidden && tab.kind !== 'other';
  if (canShow(tabs[active])) return active;
  const first = Math.max(tabs.findIndex(canShow), 0);
  tabs[first].isHidden = false;
  return first;
}

/** Reads all but the sheets. */
export async function readBook({ parts, mainPart }: OfficePackage, task: Task): Promise<Book> {
  const xml = await parts.readXml(mainPart, task);
  const related = await readRelationships(parts, mainPart, task);
  const listed = children(child(xml, 'sheets'), 'sheet');
  if (listed.length === 0) throw damagedError();
  const links = listed.map((sheet) => related.get(foreignAttribute(sheet, 'id') ?? ''));
  const tabs = listed.map((sheet, index): SheetTab => ({
    name: fromExcelText(attribute(sheet, 'name') ?? ''),
    kind: KINDS.get(links[index]?.kind) ?? 'other',
    isHidden: /hidden/i.test(attribute(sheet, 'state') ?? ''),
  }));
  // Excel lists an old macro module as a hidden sheet that has no part.
  if (links.some((link, index) => (link ? !parts.has(link.target) : !tabs[index].isHidden))) {
    throw damagedError();
  }

  const stringsPart = await findRelated(parts, mainPart, 'sharedStrings', task);
  const stringsXml = stringsPart === undefined ? '' : await parts.readText(stringsPart, task);
  const active = numberAttribute(descend(xml, 'bookViews', 'workbookView'), 'activeTab') ?? 0;
  return {
    source: {
      mainPart,
      is1904: flagAttribute(child(xml, 'workbookPr'), 'date1904') ?? false,
      tabs,
      firstTab: firstTabOf(tabs, active),
      sheetParts: links.map((link) => link?.target),
      sheetIndexes: new Map(tabs.map(({ name }, index) => [name.toLowerCase(), index])),
      stringsPart,
      strings: await readSharedStrings(stringsXml, task),
    },
    parts,
    xml,
    styles: await readRelated(parts, mainPart, 'styles', task),
    sheets: [],
    layout: {},
    droppedStrings: [],
    isChainOutdated: false,
    cellsMade: 0,
  };
}
