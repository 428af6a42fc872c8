import { parseRange } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { Parts } from '../../package/parts';
import { findRelated } from '../../package/relationships';
import type { Pivot } from './book';
import { attributeIn, findTag } from './rawTags';

/** A pivot table lists every item of its source, so only the few tags that matter are read. */
export async function readPivot(
  parts: Parts,
  part: string,
  task: Task,
): Promise<Pivot | undefined> {
  const location = findTag(await parts.readText(part, task), 'location');
  const range = parseRange(attributeIn(location, 'ref') ?? '');
  if (!range) return undefined;
  const cachePart = await findRelated(parts, part, 'pivotCacheDefinition', task);
  const cache = cachePart === undefined ? '' : await parts.readText(cachePart, task);
  return {
    part,
    cachePart,
    range,
    filterRows: Number(attributeIn(location, 'rowPageCount')) || 0,
    sourceTag: findTag(cache, 'worksheetSource'),
    isOutdated: /1|true/.test(attributeIn(findTag(cache, 'pivotCacheDefinition'), 'invalid') ?? ''),
  };
}

/** Its body, and the two columns of its filters. */
export function rangesOfPivot({ range, filterRows }: Pivot): CellRange[] {
  const top = range.top - 1 - filterRows;
  if (filterRows === 0 || top < 0) return [range];
  return [range, { top, left: range.left, bottom: range.top - 2, right: range.left + 1 }];
}
