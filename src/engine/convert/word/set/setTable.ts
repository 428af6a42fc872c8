import { blockElementsOf } from '../../../office/word/blocks';
import type { Cell } from '../../../office/word/model';
import { readTable } from '../../../office/word/table';
import { child, type XmlElement } from '../../../office/xml/tree';
import type { SetBlock, SetCell, SetRow } from '../content';
import { noteTrackedChanges, onGround, type Story } from './story';

async function setContent({ source, format, text }: Cell, story: Story) {
  const blocks = await story.setWhole(source, onGround({ ...story, cell: text }, format.shading));
  const [before, last]: (SetBlock | undefined)[] = blocks.slice(-2);
  // A cell must end in a paragraph. After a nested table, an empty one takes no room.
  return before?.kind === 'table' && last?.kind === 'paragraph' && last.isEmpty
    ? blocks.slice(0, -1)
    : blocks;
}

/** A row's first paragraph speaks for the row. */
function keepsOf({ source, text }: Cell, { context, place }: Story) {
  const { format } = context.formats.ofParagraph(child(blockElementsOf(source)[0], 'pPr'), text);
  return { keepsWithNext: format.keepsWithNext, startsPage: format.startsPage && place === 'body' };
}

export async function setTable(source: XmlElement, outer: Story): Promise<SetBlock[]> {
  const { context } = outer;
  const { isModern, snapsLinesInTables } = context.settings;
  // Cells are read one by one below, so that a long table is set in slices.
  const { format, gridPt, rows: sourceRows } = readTable(source, context, () => []);
  const story: Story = {
    ...outer,
    place: 'cell',
    gridPitchPt: snapsLinesInTables ? outer.gridPitchPt : 0,
  };

  const rows: SetRow[] = [];
  for (const [index, row] of sourceRows.entries()) {
    const cells: SetCell[] = [];
    for (const cell of row.cells) {
      const { column, columnSpan, rowSpan } = cell;
      const merged =
        rowSpan === 0 && rows[index - 1].cells.find((above) => above.column === column);
      const lastRow = index + rowSpan - 1;
      cells.push(
        merged || {
          format: cell.format,
          column,
          columnSpan,
          firstRow: index,
          lastRow,
          blocks: await setContent(cell, story),
        },
      );
    }
    if (row.change) noteTrackedChanges(story);
    rows.push({ format: row.format, cells, ...keepsOf(row.cells[0], outer) });
  }
  const hangsInMargin = !isModern && outer.place !== 'cell';
  return rows.length > 0 ? [{ kind: 'table', format, gridPt, rows, hangsInMargin }] : [];
}
