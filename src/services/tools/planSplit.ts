import { MAX_NAME_LENGTH } from '@/domain/names';
import { pageIndexesOf, type PageRange, writeRanges } from '@/domain/pageRanges';

// A longer list of ranges would crowd the name out.
const LONGEST_LIST = 30;

function partName(name: string, ranges: PageRange[]): string {
  const list = writeRanges(ranges);
  const ending = list.length <= LONGEST_LIST ? ` p${list}` : ' pages';
  return (
    [...name]
      .slice(0, MAX_NAME_LENGTH - ending.length)
      .join('')
      .trimEnd() + ending
  );
}

/** The files of a split, named like `Lease p1-3`. */
export const planSplit = (name: string, ranges: PageRange[], isOneFile: boolean) =>
  (isOneFile ? [ranges] : ranges.map((range) => [range])).map((group) => ({
    name: partName(name, group),
    pageIndexes: group.flatMap(pageIndexesOf),
  }));
