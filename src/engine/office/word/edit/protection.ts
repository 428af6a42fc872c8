import type { OpenWordDocument } from '@/domain/word';

import { attribute, child, flagAttribute, type XmlElement } from '../../xml/tree';
import { isOn } from '../format/values';
import { type Branch, controlAround, elementOf, type Item, type Leaf } from './body/outline';
import type { Atom } from './inline/atoms';
import { controlOf, fieldNameOf, locksContent } from './inline/enclosures';

type Restriction = OpenWordDocument['restriction'];

const LOCKED = 'Its author has locked this part of the document.';
const REASONS = {
  form: 'This document is a protected form. Only its blanks can be filled in.',
  readOnly: 'Its author has protected this document from editing.',
};
const PERMISSION = /<(?:[\w.-]+:)?perm(Start|End)\s[^>]*>/g;
const FREE_SECTION = /formProt\s[^>]*val=["'](0|false|off)/;

export function readProtection(settings: XmlElement | undefined) {
  const protection = child(settings, 'documentProtection');
  const allowed = flagAttribute(protection, 'enforcement') ? attribute(protection, 'edit') : '';
  const password = child(settings, 'writeProtection');
  const needsPassword = attribute(password, 'hash') ?? attribute(password, 'hashValue');
  const isTracking = allowed === 'trackedChanges' || isOn(child(settings, 'trackRevisions'));
  let restriction: Restriction = isTracking ? 'tracked' : 'none';
  if (allowed === 'forms') restriction = 'form';
  if (allowed === 'readOnly' || allowed === 'comments' || needsPassword) restriction = 'readOnly';
  return { restriction, isTracking };
}

const leavesIn = (item: Item): Leaf[] => (item.items ? item.items.flatMap(leavesIn) : [item]);

/** What a protected document leaves open: whole sections of a form, and ranges for everyone. */
export function findExceptions(body: Branch) {
  const exceptions = new Map<Leaf, { ranges: string[]; section: { isFree: boolean } }>();
  let ranges: string[] = [];
  let section = { isFree: false };
  for (const leaf of leavesIn(body)) {
    const { xml } = leaf.content;
    exceptions.set(leaf, { ranges, section });
    for (const [tag, end] of xml.matchAll(PERMISSION)) {
      const id = /\bid=["']([^"']*)/.exec(tag)?.[1] ?? '';
      if (end === 'End') ranges = ranges.filter((one) => one !== id);
      else if (tag.includes('everyone')) ranges = [...ranges, id];
    }
    if (!xml.includes('sectPr')) continue;
    section.isFree = FREE_SECTION.test(xml);
    section = { isFree: false };
  }
  return exceptions;
}

interface Protected {
  restriction: Restriction;
  exceptions(): ReturnType<typeof findExceptions>;
}

/** Why each atom cannot be changed. The key null is for the paragraph as a whole. */
export function findLocks(file: Protected, leaf: Leaf, atoms: readonly Atom[]) {
  const { restriction } = file;
  const outer = controlAround(leaf);
  const outerControl = outer && elementOf(outer.content);
  const reason = restriction === 'form' || restriction === 'readOnly' ? REASONS[restriction] : '';
  const exceptions = reason ? file.exceptions().get(leaf) : undefined;
  const ranges = new Set(exceptions?.ranges);
  const locks = new Map<Atom | null, string>();

  for (const atom of [...atoms, null]) {
    const node = atom?.node;
    if (node?.tag === 'permEnd') ranges.delete(attribute(node, 'id') ?? '');
    if (attribute(node, 'edGrp') === 'everyone') ranges.add(attribute(node, 'id') ?? '');
    const control = (atom && controlOf(atom)) ?? outerControl;
    const isBlank = control || atom?.fields.some((one) => fieldNameOf(one).startsWith('FORM'));
    const isFillable = restriction === 'form' && (isBlank || exceptions?.section.isFree);
    if (locksContent(control)) locks.set(atom, LOCKED);
    else if (reason && ranges.size === 0 && !isFillable) locks.set(atom, reason);
  }
  return locks;
}
