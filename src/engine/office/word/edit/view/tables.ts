import type { ShownCell, ShownTable, WordBlock } from '@/domain/word';
import { memoize } from '@/utils/memoize';

import { parseXml } from '../../../xml/syntax';
import type { XmlElement } from '../../../xml/tree';
import type { WordContext } from '../../context';
import { skipDamaged } from '../../lazyChildren';
import type { Cell } from '../../model';
import { readTable } from '../../table';
import { type Branch, enclosing, type Item, leafIn, unwrapped, WRAPPERS } from '../body/outline';
import { w } from '../markup';
import { measureColumns } from './columns';
import { rulesOf } from './looks';

// Even, so that each block starts on the same stripe of a banded table.
const ROWS_PER_BLOCK = 4;
const ROWS_MEASURED = 60;
const FOREIGN = ['altChunk', 'AlternateContent', 'oMathPara'];

export type Tables = ReturnType<typeof createTables>;

const branchesIn = (parent: Branch, tag: string) =>
  unwrapped(parent).filter((item): item is Branch => item.tag === tag && !!item.items);

/** No edit changes a table's rows or cells, so what is read here holds while the file is open. */
export function createTables(context: WordContext) {
  const parse = memoize((xml: string) => {
    try {
      return parseXml(xml);
    } catch (error) {
      return skipDamaged(error);
    }
  });
  function read(owner: Branch, tag: string) {
    const leaf = leafIn(owner, tag);
    return leaf && parse(leaf.content.xml);
  }
  const bare = (owner: Branch, tags: string[], content: XmlElement[] = []) =>
    w(owner.tag, {}, [...tags.flatMap((tag) => read(owner, tag) ?? []), ...content]);

  const firstRows = new Map<number, Branch>();
  const rowsOf = memoize((table: Branch) =>
    branchesIn(table, 'tr').filter((row) => branchesIn(row, 'tc').length > 0),
  );
  const columnsOf = memoize((table: Branch) => {
    const rows = rowsOf(table)
      .slice(0, ROWS_MEASURED)
      .map((row) => ({
        properties: read(row, 'trPr'),
        cells: branchesIn(row, 'tc').map((cell) => ({ cell, properties: read(cell, 'tcPr') })),
      }));
    return measureColumns(read(table, 'tblGrid'), rows);
  });

  /** Reads a block's rows without their text, among enough others for the style to place them. */
  const readBlock = memoize((firstRow: Branch) => {
    const table = enclosing(firstRow, 'tbl')!;
    const all = rowsOf(table);
    const start = all.indexOf(firstRow);
    const above = start > 0 ? [all[0], all[start - 1]] : [];
    const branches = new Map<XmlElement, Branch>();
    const rows = [...above, ...all.slice(start, start + ROWS_PER_BLOCK + 1)].map((row) => {
      const cells = branchesIn(row, 'tc').map((cell) => [bare(cell, ['tcPr']), cell] as const);
      for (const [element, cell] of cells) branches.set(element, cell);
      return bare(
        row,
        ['tblPrEx', 'trPr'],
        cells.map(([element]) => element),
      );
    });
    const { format, rows: read } = readTable(bare(table, ['tblPr'], rows), context, () => []);
    const own = read.slice(above.length).map(({ cells }) => cells);
    const cells = new Map(own.flat().map((cell) => [branches.get(cell.source)!, cell]));
    const isLast = start + ROWS_PER_BLOCK >= all.length;
    return { table, format, rows: own, cells, branches, isFirst: start === 0, isLast };
  });

  const firstRowOf = memoize((cell: Branch): Branch | undefined => {
    const table = enclosing(cell, 'tbl');
    const rows = table ? rowsOf(table) : [];
    const index = rows.indexOf(enclosing(cell, 'tr')!);
    return index < 0 ? undefined : rows[index - (index % ROWS_PER_BLOCK)];
  });

  const ownBlocksOf = memoize((item: Item): WordBlock[] => {
    const { key } = item;
    if (item.tag === 'p') return [{ kind: 'paragraph', key }];
    if (FOREIGN.includes(item.tag))
      return [{ kind: 'labelled', key, label: 'Inserted content', text: '' }];
    if (item.tag !== 'tbl' || !item.items) return [];
    const starts = rowsOf(item).filter((_, index) => index % ROWS_PER_BLOCK === 0);
    for (const row of starts) firstRows.set(row.key, row);
    return starts.map((row) => ({ kind: 'table', key: row.key }));
  });
  const blocksIn = (story: Branch) => unwrapped(story).flatMap((item) => ownBlocksOf(item));
  const blocksOf = (item: Item) =>
    item.items && WRAPPERS.includes(item.tag) ? blocksIn(item) : ownBlocksOf(item);

  function show(key: number): ShownTable {
    const { table, format, rows, branches, isFirst, isLast } = readBlock(firstRows.get(key)!);
    const showCell = (cell: Cell, row: number, at: number): ShownCell => {
      const { column, columnSpan, rowSpan } = cell;
      const { shading, verticalAlign, borders } = cell.format;
      const below = rows.at(row + 1)?.find((one) => one.column + one.columnSpan > column);
      const goesOn = below?.rowSpan === 0;
      const own = rulesOf(borders);
      const rules = {
        top: isFirst && row === 0 ? own.top : undefined,
        left: at === 0 ? own.left : undefined,
        right: own.right ?? rulesOf(rows[row].at(at + 1)?.format.borders ?? {}).left,
        bottom: own.bottom ?? rulesOf(below?.format.borders ?? {}).top,
      };
      const blocks = rowSpan === 0 ? [] : blocksIn(branches.get(cell.source)!);
      return { column, columnSpan, shading, verticalAlign, rules, blocks, goesOn };
    };
    return {
      tableKey: table.key,
      columns: columnsOf(table),
      isRightToLeft: format.isRightToLeft,
      isFirst,
      isLast,
      rows: rows
        .slice(0, ROWS_PER_BLOCK)
        .map((cells, row) => cells.map((cell, at) => showCell(cell, row, at))),
    };
  }

  function cellAround(item: Item) {
    const cell = enclosing(item, 'tc');
    const firstRow = cell && firstRowOf(cell);
    return firstRow ? readBlock(firstRow).cells.get(cell) : undefined;
  }

  /** The key of the body's block that holds an item. */
  function blockKeyOf(item: Item): number {
    const cell = enclosing(item, 'tc');
    const firstRow = cell && firstRowOf(cell);
    return firstRow ? blockKeyOf(firstRow) : item.key;
  }

  const shadingAround = (item: Item | null): string | null =>
    item && (cellAround(item)?.format.shading ?? shadingAround(enclosing(item, 'tc')));

  return { blocksIn, blocksOf, blockKeyOf, show, cellAround, shadingAround };
}
