import type { PDFDict } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { dictAt, dictsAt, nameAt, valueAt } from './objects';

/** A form field, or one of its widgets. */
export interface Field {
  dict: PDFDict;
  parent: Field | undefined;
  /** Parents come before their kids, and kids keep their order. */
  order: number;
  /** Its own or inherited, such as `Tx` or `Sig`. */
  type: string | undefined;
  hasNamedAncestor: boolean;
}

const FIELDS_PER_CHECKPOINT = 64;

/** The fields that the form lists, and those that only a widget on a page leads to. */
export async function readFieldTree(catalog: PDFDict, pages: PDFDict[], task: Task) {
  const fields = new Map<PDFDict, Field>();

  function add(dict: PDFDict, parent: Field | undefined): Field {
    const type = nameAt(dict, 'FT') ?? parent?.type;
    const hasNamedAncestor = Boolean(parent?.hasNamedAncestor || valueAt(parent?.dict, 'T'));
    const field = { dict, parent, order: fields.size, type, hasNamedAncestor };
    fields.set(dict, field);
    return field;
  }

  function addWithAncestors(dict: PDFDict) {
    const line = new Set<PDFDict>();
    let above: PDFDict | undefined = dict;
    // Some writers give a widget its page as the parent.
    while (above && !fields.has(above) && !line.has(above) && nameAt(above, 'Type') !== 'Page') {
      line.add(above);
      above = dictAt(above, 'Parent');
    }
    [...line].reduceRight((parent, kid) => add(kid, parent), above && fields.get(above));
  }

  for (const dict of dictsAt(dictAt(catalog, 'AcroForm'), 'Fields')) {
    addWithAncestors(dict);
    if (fields.size % FIELDS_PER_CHECKPOINT === 0) await task.checkpoint();
  }
  for (const field of fields.values()) {
    for (const kid of dictsAt(field.dict, 'Kids')) if (!fields.has(kid)) add(kid, field);
    if (field.order % FIELDS_PER_CHECKPOINT === 0) await task.checkpoint();
  }
  for (const page of pages) {
    const annotations = dictsAt(page, 'Annots');
    annotations.filter((dict) => nameAt(dict, 'Subtype') === 'Widget').forEach(addWithAncestors);
    if (annotations.length > 0) await task.checkpoint();
  }
  return fields;
}
