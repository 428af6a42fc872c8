import type { PDFDict } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import {
  dictAt,
  dictsAt,
  fresh,
  key,
  nameAt,
  numberAt,
  numbersAt,
  removeAt,
  setAt,
} from '../objects';
import { pageLinkedBy } from './destinations';
import { inSlices } from './inSlices';
import type { Draft, Selection } from './selection';

const DEFAULT_BORDER_PT = 1;

function isDrawn(link: PDFDict): boolean {
  const style = dictAt(link, 'BS');
  const borderPt = style ? numberAt(style, 'W') : numbersAt(link, 'Border')[2];
  return (borderPt ?? DEFAULT_BORDER_PT) > 0 || link.has(key('AP'));
}

/** A link to a page left out. One that has a border stays, as the page must look as it did. */
function isIdleLink({ source, copier }: Selection, annotation: PDFDict): boolean {
  if (nameAt(annotation, 'Subtype') !== 'Link') return false;
  const page = pageLinkedBy(annotation, source.destinations);
  return page !== undefined && !copier.slotOf(page) && !isDrawn(annotation);
}

/** Takes a page's annotations along. Their references to each other follow by themselves. */
export async function draftAnnotations(
  selection: Selection,
  page: PDFDict,
  draft: Draft,
  task: Task,
) {
  const { copier } = selection;
  const list = fresh.obj([]);

  function take(annotation: PDFDict) {
    const copy = draft(annotation);
    if (copy.has(key('P'))) setAt(copy, 'P', copier.slotOf(page));
    removeAt(copy, 'StructParent');
  }

  await inSlices(new Set(dictsAt(page, 'Annots')), task, (annotation) => {
    if (!selection.isWhole && isIdleLink(selection, annotation)) return;
    take(annotation);
    list.push(copier.slotOf(annotation) ?? fresh.obj(null));
    // Not every writer lists a pop-up on its page.
    const popUp = dictAt(annotation, 'Popup');
    if (popUp && nameAt(popUp, 'Subtype') === 'Popup') take(popUp);
  });
  setAt(draft(page), 'Annots', list.size() > 0 ? list : undefined);
}
