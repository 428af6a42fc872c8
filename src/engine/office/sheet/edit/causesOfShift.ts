import { rangesMeet } from '@/domain/cellNames';
import type { Task } from '@/domain/task';

import { filledBy } from '../book/anchors';
import type { Book } from '../book/book';
import { eachFormula } from '../book/rows';
import { type CellKey, keyOf, placeOf } from '../calc/cellKeys';
import { precedentsOfCell } from '../calc/dependents';
import { type Causes, noCauses } from '../calc/jobs';
import { outdatePivots } from '../calc/outdatePivots';
import type { Area } from '../formula/values';
import { isResized, linesOf, movedAddress, nearestLine, type Shift } from './shift';

/** For a draft in which nothing has moved yet. The keys are those that the cells will have. */
export async function causesOfShift(book: Book, shift: Shift, task: Task): Promise<Causes> {
  const causes = noCauses();
  const resizedTables = book.sheets[shift.sheet].tables.filter(({ range }) =>
    isResized(shift, range),
  );

  // A table's column also grows by a row that is added at either end of it.
  const changesSize = (area: Area) =>
    area.sheet === shift.sheet &&
    (isResized(shift, area) ||
      (shift.isRows &&
        (area.top === shift.at || area.bottom === shift.at - 1) &&
        resizedTables.some(({ range }) => rangesMeet(range, area))));
  const isReached = (area: Area) =>
    area.sheet === shift.sheet && linesOf(shift, area)[1] >= shift.at;

  /** A plain formula takes from a range the value in line with its own cell. */
  function mayFallOutOfLine(area: Area, line: number, newLine: number): boolean {
    const [first, last] = linesOf(shift, area);
    const step = area.sheet === shift.sheet ? nearestLine(shift, first) - first : 0;
    const isBeside = [line, newLine - step].some((one) => one >= first && one <= last);
    return first < last && step !== newLine - line && isBeside;
  }

  function movedKey(key: CellKey): CellKey[] {
    const place = placeOf(key);
    const to = place.sheet === shift.sheet ? movedAddress(shift, place) : place;
    return to ? [keyOf(place.sheet, to.row, to.column)] : [];
  }

  for (const sheet of book.sheets) {
    const isOwn = sheet.index === shift.sheet;
    await eachFormula(sheet, task, (cell, row) => {
      const [key] = movedKey(keyOf(sheet.index, row, cell.column));
      if (key === undefined) return;
      const line = shift.isRows ? row : cell.column;
      const newLine = isOwn ? nearestLine(shift, line) : line;
      const { areas, usesPlaces, isOpenEnded } = precedentsOfCell(book, sheet.index, row, cell);
      const isMoved = usesPlaces && (newLine !== line || areas.some(isReached));
      const isCut =
        isOwn && cell.formula!.kind === 'spill' && isResized(shift, filledBy(row, cell));
      if (isOpenEnded || isMoved || isCut || areas.some(changesSize)) causes.outdated.add(key);
      else if (areas.some((area) => mayFallOutOfLine(area, line, newLine)))
        causes.doubted.push(key);
    });
  }
  causes.changed = new Set((await outdatePivots(book, changesSize, task)).flatMap(movedKey));
  return causes;
}
