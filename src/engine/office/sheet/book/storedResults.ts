import type { Task } from '@/domain/task';

import { attribute, child, flagAttribute, textOf } from '../../xml/tree';
import type { Book, Sheet } from './book';
import { cellsIn, eachRow } from './rows';

/**
 * `missing`: some formula has none. `doubtful`: the file asks for them to be calculated, or they are all
 * 0 and Excel did not write them. `placeholders`: asked for and all 0, as from a program that does not calculate.
 * `dated`: some formula reads the clock, and its result is that of the day on which the file was saved.
 */
export type StoredResults = 'none' | 'sound' | 'dated' | 'missing' | 'doubtful' | 'placeholders';

const asksToBeCalculated = ({ xml }: Book) =>
  flagAttribute(child(xml, 'calcPr'), 'fullCalcOnLoad') === true ||
  flagAttribute(child(xml, 'calcPr'), 'calcCompleted') === false;

export const isRoundedAsShown = ({ xml }: Book) =>
  flagAttribute(child(xml, 'calcPr'), 'fullPrecision') === false;

const READS_CLOCK = /(?:TODAY|NOW)\(/i;
const RESULT = /<f[^>]*>(?:[^<]*<\/f>)?<v(?:>([^<]*)|\/>)/y;

/** Parses only the rows whose text does not plainly show a result after each formula. */
export async function judgeStoredResults(
  book: Book,
  sheet: Sheet,
  task: Task,
): Promise<StoredResults> {
  let [hasFormulas, isMissing, areAllZero] = [false, false, true];
  let isDated = READS_CLOCK.test(textOf(child(book.xml, 'definedNames')));

  function showsResults(xml: string): boolean {
    for (let at = xml.indexOf('<f'); at >= 0; at = xml.indexOf('<f', at + 1)) {
      RESULT.lastIndex = at;
      const found = RESULT.exec(xml);
      if (!found || (!found[1] && !xml.endsWith('"str">', at))) return false;
      hasFormulas = true;
      areAllZero &&= parseFloat(found[1]) === 0;
    }
    return true;
  }

  await eachRow(sheet, task, (row) => {
    if (!row.mayHaveFormulas) return;
    isDated ||= row.xml.includes('()') && READS_CLOCK.test(row.xml);
    if (isMissing || (!sheet.prefix && showsResults(row.xml))) return;
    for (const { formula, value } of cellsIn(sheet, row)) {
      if (!formula) continue;
      hasFormulas = true;
      isMissing ||= value === null;
      areAllZero &&= value === 0;
    }
  });

  if (!hasFormulas) return 'none';
  if (asksToBeCalculated(book)) return areAllZero ? 'placeholders' : 'doubtful';
  if (areAllZero && !attribute(child(book.xml, 'calcPr'), 'calcId')) return 'doubtful';
  return isMissing ? 'missing' : isDated ? 'dated' : 'sound';
}
