import type { PDFDict } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import type { Field } from '../fieldTree';
import { dictAt, dictsAt, fresh, itemsAt, nameAt, removeAt, setAt, valueAt } from '../objects';
import { groupInSlices, inSlices } from './inSlices';
import type { Draft, Selection } from './selection';

const VALUE_ENTRIES = ['V', 'DV'];

/** The widgets on these pages and the fields above them, parents first. */
export function keptFields({ source, isWhole }: Selection, pages: PDFDict[]): Field[] {
  if (isWhole || source.fields.size === 0) return [...source.fields.values()];
  const annotations = pages.flatMap((page) => dictsAt(page, 'Annots'));
  const kept = new Set(annotations.flatMap((annotation) => source.fields.get(annotation) ?? []));
  for (const { parent } of kept) if (parent) kept.add(parent);
  return [...kept].sort((one, other) => one.order - other.order);
}

/** A field that lost kids must not keep the values and choices that were only theirs. */
function forgetLostKids({ dict, type }: Field, copy: PDFDict, kids: PDFDict[]) {
  for (const name of VALUE_ENTRIES) {
    const state = type === 'Btn' ? nameAt(dict, name) : undefined;
    const isUsedBy = (kid: PDFDict) => {
      if (valueAt(kid, 'T')) return !valueAt(kid, name);
      const states = dictAt(dictAt(kid, 'AP'), 'N');
      return !state || !states || valueAt(states, state);
    };
    if (!kids.some(isUsedBy)) removeAt(copy, name);
  }
  if (type === 'Btn' && valueAt(dict, 'Opt')) {
    const [options, allKids] = [itemsAt(dict, 'Opt'), dictsAt(dict, 'Kids')];
    setAt(copy, 'Opt', fresh.obj(kids.map((kid) => options[allKids.indexOf(kid)])));
  }
}

/** Takes the fields along, tied only to each other. */
export async function draftFields(
  { copier }: Selection,
  fields: Field[],
  draft: Draft,
  task: Task,
) {
  await inSlices(fields, task, ({ dict, parent }) => {
    setAt(draft(dict), 'Parent', copier.slotOf(parent?.dict));
    removeAt(draft(dict), 'Kids');
  });
  const families = await groupInSlices(fields, task, ({ parent }) => parent);
  await inSlices(families, task, ([parent, family]) => {
    if (!parent) return;
    const kids = family.map(({ dict }) => dict);
    const copy = draft(parent.dict);
    setAt(copy, 'Kids', fresh.obj(kids.map(copier.slotOf)));
    if (kids.length < itemsAt(parent.dict, 'Kids').length) forgetLostKids(parent, copy, kids);
  });
}
