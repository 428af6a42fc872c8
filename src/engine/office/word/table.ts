import { clamp } from '@/utils/numbers';

import { attribute, child, children, type XmlElement } from '../xml/tree';
import type { WordContext } from './context';
import { alignNamed } from './format/paragraph';
import { overlayTable, readRowFormat } from './format/table';
import { lengthPt, numberOf, valueOf } from './format/values';
import type { Block, Row, Table } from './model';
import type { TextProperties } from './styles';
import { readTableStyle } from './tableStyle';
import { changeIn, contentOf } from './wrappers';

// Word stops at 63 cells in a row. Its grid can be finer than that, but not by much.
const WIDEST_SPAN = 256;

interface Slot {
  source: XmlElement;
  column: number;
  columnSpan: number;
  rowSpan: number;
}

const ofTag = (parent: XmlElement, tag: string) =>
  contentOf(parent).filter((one) => one.tag === tag);

const countOf = (properties: XmlElement | undefined, tag: string, least: number) =>
  Math.round(clamp(numberOf(properties, tag) ?? least, least, WIDEST_SPAN));

const continues = (merge: XmlElement | undefined) =>
  merge !== undefined && attribute(merge, 'val') !== 'restart';

function placeCells(rows: XmlElement[]): Slot[][] {
  let above = new Map<number, Slot>();
  return rows.map((row) => {
    const slots: Slot[] = [];
    const owners = new Map<number, Slot>();
    let column = countOf(child(row, 'trPr'), 'gridBefore', 0);
    for (const source of ofTag(row, 'tc')) {
      const properties = child(source, 'tcPr');
      const columnSpan = countOf(properties, 'gridSpan', 1);
      if (slots.length > 0 && continues(child(properties, 'hMerge'))) {
        slots[slots.length - 1].columnSpan += columnSpan;
      } else {
        const merge = child(properties, 'vMerge');
        const owner = continues(merge) ? above.get(column) : undefined;
        const slot = { source, column, columnSpan, rowSpan: owner ? 0 : 1 };
        if (owner) owner.rowSpan++;
        if (merge) owners.set(column, owner ?? slot);
        slots.push(slot);
      }
      column += columnSpan;
    }
    above = owners;
    return slots;
  });
}

/** `readContent` gives the blocks of a `w:tc`, whose text the table's style formats as `text`. */
export function readTable(
  source: XmlElement,
  context: WordContext,
  readContent: (cell: XmlElement, text: TextProperties) => Block[],
): Table {
  const style = readTableStyle(child(source, 'tblPr'), context);
  const rowSources = ofTag(source, 'tr').filter((row) => ofTag(row, 'tc').length > 0);
  let columnCount = 0;
  let headerCount = 0;

  const rows = placeCells(rowSources).map((slots, rowIndex): Row => {
    const row = rowSources[rowIndex];
    const properties = child(row, 'trPr');
    const rowFormat = readRowFormat(properties);
    if (rowFormat.isHeader && headerCount === rowIndex) headerCount++;
    const excepted = overlayTable(style.format, child(row, 'tblPrEx'), context.themeLookup);
    const cells = slots.map((slot, index) => {
      const place = {
        row: rowIndex,
        column: index,
        top: rowIndex === 0,
        bottom: rowIndex + Math.max(1, slot.rowSpan) === rowSources.length,
        left: index === 0,
        right: index === slots.length - 1,
        isHeading: rowIndex < Math.max(1, headerCount),
      };
      const { format, text } = style.cellAt(place, excepted, child(slot.source, 'tcPr'));
      columnCount = Math.max(columnCount, slot.column + slot.columnSpan);
      return { ...slot, format, text, blocks: readContent(slot.source, text) };
    });
    return { source: row, format: rowFormat, change: changeIn(properties), cells };
  });

  const grid = children(child(source, 'tblGrid'), 'gridCol');
  const gridPt = Array.from({ length: columnCount }, (_, column) =>
    Math.max(0, lengthPt(grid[column], 'w') ?? 0),
  );
  const rowAlign = valueOf(child(rowSources[0], 'trPr'), 'jc');
  const format = rowAlign ? { ...style.format, align: alignNamed(rowAlign) } : style.format;
  return { kind: 'table', source, format, gridPt, rows };
}
