import { holdsRange } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { orElse } from '../../drawingMl/orElse';
import { readRelationships } from '../../package/relationships';
import { descend, flagAttribute, type XmlElement } from '../../xml/tree';
import { remember } from '../book/remember';
import type { Worksheet } from '../model';
import type { Lines } from './draw/frame';
import { type Objects, readObjects } from './objects/objects';
import { createRangeIndex } from './rangeIndex';
import { boundsOfRanges, readRules, type Rule } from './rules/rule';
import { createRules, type Rules } from './rules/rules';
import { columnsOf, rowsOf } from './sizes';
import { type StyledTable, styleTables } from './styles/tables';
import { createRowFitter } from './text/fitRow';
import type { WorkbookLook } from './workbookLook';

/** All that drawing a sheet needs. It is good until the next edit. */
export interface SheetLook extends Lines {
  book: WorkbookLook;
  sheet: Worksheet;
  showsZeros: boolean;
  tables: StyledTable[];
  rules: Rules;
  objects: Objects;
  mergesIn(range: CellRange): CellRange[];
  withMerges(range: CellRange): CellRange;
}

/** By these, the grid puts off what would have it read all of a long sheet before showing any. */
export interface Shortcuts {
  fitterOf: typeof createRowFitter;
  takesRule(rule: Rule, sheet: Worksheet): boolean;
}

const NO_SHORTCUTS: Shortcuts = { fitterOf: createRowFitter, takesRule: () => true };

const rulesOf = remember(readRules);

export const windowOf = (sheet: Worksheet) => descend(sheet.xml, 'sheetViews', 'sheetView');

/** The parts of a kind that a sheet points at. A damaged one is passed over. */
export async function readPartsOf(
  sheet: Worksheet,
  kind: string,
  { workbook }: WorkbookLook,
  task: Task,
) {
  const found: XmlElement[] = [];
  for (const related of (await readRelationships(workbook.parts, sheet.part, task)).values()) {
    const xml =
      related.kind === kind &&
      (await orElse(null, () => workbook.parts.readXml(related.target, task)));
    if (xml) found.push(xml);
  }
  return found;
}

export async function readSheetLook(
  book: WorkbookLook,
  index: number,
  task: Task,
  { fitterOf, takesRule }: Shortcuts = NO_SHORTCUTS,
): Promise<SheetLook> {
  const sheet = await book.workbook.readSheet(index, task);
  const columns = columnsOf(sheet, book);
  const mergesIn = createRangeIndex(sheet.merges, (merge) => merge);
  const rows = await rowsOf(sheet, book, fitterOf({ book, sheet, columns, mergesIn }), task);
  const lines = {
    rows,
    columns,
    isRightToLeft: Boolean(flagAttribute(windowOf(sheet), 'rightToLeft')),
  };

  function withMerges(range: CellRange): CellRange {
    for (;;) {
      const wider = boundsOfRanges([range].concat(mergesIn(range)));
      if (holdsRange(range, wider)) return range;
      range = wider;
    }
  }

  return {
    ...lines,
    book,
    sheet,
    showsZeros: flagAttribute(windowOf(sheet), 'showZeros') ?? true,
    tables: styleTables(
      sheet.tables,
      await readPartsOf(sheet, 'pivotTable', book, task),
      book.styles,
    ),
    rules: createRules(
      rulesOf(sheet.xml).filter((rule) => takesRule(rule, sheet)),
      sheet,
      book,
    ),
    objects: await readObjects(sheet, lines, book, task),
    mergesIn,
    withMerges,
  };
}
