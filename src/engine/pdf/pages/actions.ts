import { type PDFDict, PDFHexString, type PDFObject } from '@cantoo/pdf-lib';

import {
  asDict,
  dictAt,
  dictsAt,
  fresh,
  isString,
  key,
  nameAt,
  removeAt,
  setAt,
  valueAt,
  valuesAt,
} from '../objects';
import { copyDestination } from './destinations';
import type { Selection } from './selection';

/** The entry in which an action lists the fields or annotations that it acts on. */
const TARGETS_BY_KIND = new Map([
  ['ResetForm', 'Fields'],
  ['SubmitForm', 'Fields'],
  ['Hide', 'T'],
]);

function copyTarget({ copier, renamedFields }: Selection, target: PDFObject | undefined) {
  if (!isString(target)) return copier.slotOf(target);
  const name = target.decodeText();
  // Some writers put a whole dotted name on one top-level field.
  const topName = renamedFields.has(name) ? name : name.split('.')[0];
  const renamed = renamedFields.get(topName);
  return renamed ? PDFHexString.fromText(renamed + name.slice(topName.length)) : target;
}

function copyStep(selection: Selection, action: PDFDict): PDFDict | undefined {
  const kind = nameAt(action, 'S') ?? '';
  if (kind === 'Thread') return undefined;
  const copy = action.clone();
  removeAt(copy, 'Next', 'SD');
  if (kind === 'GoTo') {
    const destination = copyDestination(
      selection.copier,
      selection.source.destinations.find(action),
    );
    setAt(copy, 'D', destination);
    return destination && copy;
  }
  const listName = TARGETS_BY_KIND.get(kind);
  if (listName && valueAt(action, listName)) {
    const targets = valuesAt(action, listName).map((target) => copyTarget(selection, target));
    setAt(copy, listName, fresh.obj(targets.filter(Boolean)));
  }
  return copy;
}

/** An action and those that follow it, in order, without any that lead to a page left out. */
function copyAction(selection: Selection, action: PDFDict | undefined): PDFDict | undefined {
  const steps = new Set<PDFDict>();
  const waiting = [action];
  for (let step = waiting.pop(); step; step = waiting.pop()) {
    if (steps.has(step)) continue;
    steps.add(step);
    for (const next of dictsAt(step, 'Next').reverse()) waiting.push(next);
  }
  const [first, ...rest] = [...steps].flatMap((step) => copyStep(selection, step) ?? []);
  if (rest.length > 0) setAt(first, 'Next', fresh.obj(rest));
  return first;
}

/** Points the destination and actions of a page, annotation, field or bookmark into the output. */
export function relink(selection: Selection, draft: PDFDict) {
  if (draft.has(key('Dest'))) {
    const destination = selection.source.destinations.find(valueAt(draft, 'Dest'));
    setAt(draft, 'Dest', copyDestination(selection.copier, destination));
  }
  // A movie keeps its settings under the same key.
  if (valueAt(dictAt(draft, 'A'), 'S'))
    setAt(draft, 'A', copyAction(selection, dictAt(draft, 'A')));
  const triggers = dictAt(draft, 'AA');
  if (!triggers) return;
  const copy = fresh.obj({});
  for (const trigger of triggers.keys()) {
    const action = copyAction(selection, asDict(triggers.lookup(trigger)));
    if (action) copy.set(trigger, action);
  }
  setAt(draft, 'AA', copy);
}
