import { hasFootnote, type Reference, type SetCell, type SetRow, type SetTable } from '../content';
import { type Cursor, type Flow, type Region, SLACK_PT, START } from '../flow/types';
import { type CellContent, fillCell } from './cellContent';
import { contentWidthsOf } from './columns';
import { type Rule, rulesBetween, thicknessOf } from './rules';

export interface PlacedRow {
  row: SetRow;
  index: number;
  /** Along its top. */
  rules: Rule[];
  topPt: number;
  bottomPt: number;
  /** Inside the borders and margins, which are the same for all its cells. */
  textTopPt: number;
  textBottomPt: number;
  /** Of the cells that end in it, on this page. */
  contents: Map<SetCell, CellContent | null>;
  references: Reference[];
  /** Goes on in the next region. */
  isCut: boolean;
}

const widestMargin = ({ cells }: SetRow, side: 'top' | 'bottom') =>
  cells.reduce((most, { format }) => Math.max(most, format.marginsPt[side]), 0);

/** Borders lie on the grid's lines, half in each cell. */
export const insetOf = ({ format }: SetCell, side: 'left' | 'right', table: SetTable) =>
  Math.max(format.marginsPt[side], (format.borders[side]?.widthPt ?? 0) / 2) +
  table.format.cellSpacingPt;

/** Where a cell that reaches down to `placed[at]` begins on this page. */
export function firstRowOf(cell: SetCell, placed: PlacedRow[], at: number): PlacedRow {
  let first = at;
  while (
    placed[first].index > cell.firstRow &&
    placed[first - 1]?.index === placed[first].index - 1
  )
    first--;
  return placed[first];
}

/** Stacks a table's rows in a region, one at a time. */
export function createRowStack(
  table: SetTable,
  edgesPt: number[],
  from: Cursor,
  region: Region,
  flow: Flow,
) {
  const placed: PlacedRow[] = [];
  const { cellSpacingPt } = table.format;
  let { references } = region;

  function fill(
    cell: SetCell,
    bottomPt: number,
    mustAdvance: boolean,
    leavesRoomForNotes: boolean,
  ) {
    const { textTopPt, index } = firstRowOf(cell, placed, placed.length - 1);
    const start = index >= from.at && from.cells?.has(cell) ? from.cells.get(cell) : START;
    if (!start || cell.format.turnDegrees) return null;
    const outerPt = edgesPt[cell.column + cell.columnSpan] - edgesPt[cell.column];
    const measure = leavesRoomForNotes ? region.footnotesPt : undefined;
    const abovePt = measure?.(references, true) ?? 0;
    const above = references;
    return fillCell(cell, flow, {
      from: start,
      widthPt: outerPt - insetOf(cell, 'left', table) - insetOf(cell, 'right', table),
      heightPt: bottomPt - textTopPt - abovePt,
      mustAdvance,
      footnotesPt:
        measure &&
        ((own, isWhole) =>
          own.some(hasFootnote) ? measure(above.concat(own), isWhole) - abovePt : 0),
    });
  }

  function heightOf(cell: SetCell, content: CellContent | null): number {
    const { format, blocks } = cell;
    if (format.turnDegrees)
      return table.rows[cell.lastRow].format.heightPt ? 0 : contentWidthsOf(blocks).minPt;
    const isBlank =
      format.hidesMark &&
      blocks.length === 1 &&
      blocks[0].kind === 'paragraph' &&
      blocks[0].isEmpty;
    return isBlank ? 0 : (content?.heightPt ?? 0);
  }

  /** False, with nothing added, where the row belongs in the next region. */
  function add(index: number, mustAdvance: boolean): boolean {
    const row = table.rows[index];
    const { isExactHeight, staysWhole, heightPt } = row.format;
    const above: PlacedRow | undefined = placed[placed.length - 1];
    const rules = rulesBetween(above?.row, row);
    const topPt = above?.bottomPt ?? region.topPt;
    const textTopPt = topPt + thicknessOf(rules) + widestMargin(row, 'top') + cellSpacingPt;
    const footPt = widestMargin(row, 'bottom') + cellSpacingPt;
    const next: PlacedRow = {
      row,
      index,
      rules,
      topPt,
      textTopPt,
      bottomPt: 0,
      textBottomPt: 0,
      contents: new Map(),
      references: [],
      isCut: false,
    };
    placed.push(next);

    const isResumed = index === from.at && row.cells.every((cell) => from.cells?.has(cell));
    const leastPt = topPt + (isResumed ? 0 : heightPt);
    let neededPt = Math.max(leastPt, textTopPt + footPt);
    let hasBareCell = false;
    for (const cell of row.cells) {
      if (cell.lastRow !== index) continue;
      const content = fill(
        cell,
        isExactHeight ? Infinity : region.bottomPt - footPt,
        mustAdvance,
        true,
      );
      const cellTopPt = firstRowOf(cell, placed, placed.length - 1).textTopPt;
      neededPt = Math.max(neededPt, cellTopPt + heightOf(cell, content) + footPt);
      next.contents.set(cell, content);
      next.references.push(...(content?.references ?? []));
      next.isCut ||= Boolean(content?.rest);
      hasBareCell ||= Boolean(content?.rest && content.isEmpty);
    }

    const limitPt = region.bottomPt - (region.footnotesPt?.(references, true) ?? 0);
    const bottomPt = isExactHeight ? leastPt : neededPt;
    const cannotBeCut = staysWhole || hasBareCell || leastPt > limitPt;
    if (!mustAdvance && (next.isCut ? cannotBeCut : bottomPt > limitPt + SLACK_PT)) {
      placed.pop();
      return false;
    }
    next.bottomPt = Math.max(topPt, Math.min(bottomPt, limitPt));
    next.textBottomPt = next.bottomPt - footPt;
    if (next.references.length > 0) references = references.concat(next.references);
    return true;
  }

  /** Gives the merged cells that reach past the last row as much of their text as fits above. */
  function close() {
    const last = placed[placed.length - 1];
    for (const cell of last.row.cells) {
      if (last.contents.has(cell)) continue;
      const content = fill(cell, last.textBottomPt, false, false);
      last.contents.set(cell, content);
      last.references.push(...(content?.references ?? []));
    }
  }

  return { placed, add, close };
}
