import { type PDFDict, PDFNumber, type PDFObject } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { asDict, dictAt, fresh, isString, nameAt, numberAt, setAt, valueAt } from '../objects';
import { keyOf, readTree } from './nameTree';
import type { CatalogPart } from './selection';

/** What a reader shows as a page's number, such as "iv" or "A-2". */
export interface PageLabel {
  style: string | undefined;
  prefix?: PDFObject;
  number: number;
}

export async function readPageLabels(catalog: PDFDict, pageCount: number, task: Task) {
  const ranges = new Map<number, PageLabel>();
  await readTree(dictAt(catalog, 'PageLabels'), 'Nums', task, (firstIndex, value) => {
    const range = asDict(catalog.context.lookup(value));
    const prefix = valueAt(range, 'P');
    if (!range || !(firstIndex instanceof PDFNumber)) return;
    ranges.set(firstIndex.asNumber(), {
      style: nameAt(range, 'S'),
      prefix: isString(prefix) ? prefix : undefined,
      number: numberAt(range, 'St') ?? 1,
    });
  });
  let label: PageLabel | undefined;
  const labels = Array.from({ length: ranges.size > 0 ? pageCount : 0 }, (_, index) => {
    label = ranges.get(index) ?? (label && { ...label, number: label.number + 1 });
    return label;
  });
  // Labels that only count the pages would give a merged file several pages called 1.
  const isPlain = (one: PageLabel | undefined, index: number) =>
    one?.style === 'D' && !keyOf(one.prefix) && one.number === index + 1;
  return labels.every(isPlain) ? [] : labels;
}

/** A page without a label is numbered by its place in the output. */
export function gatherPageLabels(): CatalogPart {
  const ranges: PDFObject[] = [];
  let pageCount = 0;
  let hasLabels = false;
  let last: PageLabel | undefined;

  return {
    add({ source, pageIndexes }) {
      hasLabels ||= source.labels.length > 0;
      for (const index of pageIndexes) {
        const label = source.labels[index] ?? { style: 'D', number: pageCount + 1 };
        const { style, prefix, number } = label;
        if (!last || style !== last.style || prefix !== last.prefix || number !== last.number + 1) {
          ranges.push(fresh.obj(pageCount), fresh.obj({ S: style, P: prefix, St: number }));
        }
        last = label;
        pageCount++;
      }
    },
    finish(catalog) {
      if (hasLabels) setAt(catalog, 'PageLabels', fresh.obj({ Nums: ranges }));
    },
  };
}
