import {
  PDFArray,
  type PDFContext,
  type PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { areSameBytes } from '../../image/bytes';
import { Slot, syntaxOf } from '../file/syntax';
import { asDict, dictsAt, nameAt, valueAt } from '../objects';
import { appearancesOf, DEEPEST_NESTING, isStream } from './resources';

const VALUE_TYPES = ['Font', 'FontDescriptor', 'Encoding', 'ExtGState', 'Mask', 'Group'];
/** Only functions, shadings, patterns, resource lists and filter parameters have these. */
const VALUE_KEYS = ['FunctionType', 'ShadingType', 'PatternType', 'ProcSet', 'Columns', 'Registry'];
// Enough to tell nearly all streams of one length apart. Those that remain are compared whole.
const SAMPLED_BYTES = 4096;
const OBJECTS_PER_CHECKPOINT = 32;
// Keeps the time in line with the file where many large streams differ only between their samples.
const MOST_COMPARISONS = 8;

/** Two equal pages, fields, annotations or layers are still two things. Two equal fonts are one. */
function isMereValue(object: PDFObject): boolean {
  if (object instanceof PDFArray)
    return object.get(0) instanceof PDFName || object.get(0) instanceof PDFNumber;
  const dict = asDict(object);
  if (!dict) return isStream(object);
  const type = nameAt(dict, 'Type');
  if (type && type !== 'Pattern') return VALUE_TYPES.includes(type);
  return VALUE_KEYS.some((name) => valueAt(dict, name));
}

function fingerprintOf(bytes: Uint8Array): string {
  const { length } = bytes;
  const step = Math.ceil(length / SAMPLED_BYTES);
  let hash = 0;
  for (let at = length - 1; at >= 0; at -= step) hash = ((hash << 5) - hash + bytes[at]) | 0;
  return `${length} ${hash}`;
}

/** Makes the references to equal streams, fonts and the like lead to one object, which is saved once. */
export async function mergeDuplicates(context: PDFContext, pages: PDFDict[], task: Task) {
  // A form filler rewrites a field's appearance in place, so a shared one would show in both fields.
  const appearances = new Set<PDFObject>();
  for (const page of pages) {
    for (const stream of dictsAt(page, 'Annots').flatMap(appearancesOf)) appearances.add(stream);
    await task.checkpoint();
  }
  const firstBySyntax = new Map<string, { ref: PDFRef; object: PDFObject }[]>();
  const settled = new Map<PDFRef, PDFRef>();

  /** What an object refers to is merged first, so that equal objects read the same. */
  function settle(ref: PDFRef, depth: number): PDFRef {
    const known = settled.get(ref);
    if (known || depth > DEEPEST_NESTING) return known ?? ref;
    settled.set(ref, ref);
    const object = context.lookup(ref);
    if (!object || !isMereValue(object) || appearances.has(object)) return ref;

    const write = (value: PDFObject) =>
      syntaxOf(value, (inner) => new Slot(settle(inner, depth + 1).objectNumber));
    // A length may be a reference, and no two of those are alike.
    if (isStream(object)) object.updateDict();
    const syntax = isStream(object)
      ? write(object.dict) + fingerprintOf(object.contents)
      : write(object);
    const alike = firstBySyntax.get(syntax) ?? [];
    const first = alike.find(
      (one) =>
        !isStream(object) ||
        (isStream(one.object) && areSameBytes(one.object.contents, object.contents)),
    );
    if (!first) {
      if (alike.length < MOST_COMPARISONS) firstBySyntax.set(syntax, [...alike, { ref, object }]);
      return ref;
    }
    context.assign(ref, first.object);
    settled.set(ref, first.ref);
    return first.ref;
  }

  for (const [index, [ref, object]] of context.enumerateIndirectObjects().entries()) {
    settle(ref, 0);
    if (isStream(object) || index % OBJECTS_PER_CHECKPOINT === 0) await task.checkpoint();
  }
}
