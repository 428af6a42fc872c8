import { PDFArray, type PDFObject } from '@cantoo/pdf-lib';

import type { Copier } from '../file/copier';
import { dictAt, dictsAt, fresh, isString, nameAt, setAt, valueAt } from '../objects';
import type { CatalogPart } from './selection';

const LISTS = ['Order', 'RBGroups', 'Locked'] as const;

/** The copied layers of a list that may nest, with the headings of the lists that still hold one. */
function keepCopied(
  copier: Copier,
  list: PDFObject | undefined,
  seen = new Set<PDFObject>(),
): PDFObject[] {
  if (!(list instanceof PDFArray) || seen.has(list)) return [];
  seen.add(list);
  const kept = list.asArray().flatMap((_, index): PDFObject | [] => {
    const item = list.lookup(index);
    if (isString(item)) return item;
    const inner = keepCopied(copier, item, seen);
    return inner.length > 0 ? fresh.obj(inner) : (copier.slotOf(item) ?? []);
  });
  return kept.every(isString) ? [] : kept;
}

/** Layers: without their settings, hidden content would show. It runs after the pages are written. */
export function gatherOptionalContent(): CatalogPart {
  const lists = new Map<string, PDFObject[]>();
  const append = (name: string, items: PDFObject[]) =>
    items.length > 0 && lists.set(name, [...(lists.get(name) ?? []), ...items]);

  return {
    add({ source, copier, isWhole }) {
      const properties = dictAt(source.catalog, 'OCProperties');
      const [all, settings] = [valueAt(properties, 'OCGs'), dictAt(properties, 'D')];
      if (!all) return;
      if (isWhole) copier.copy(all);
      append('OCGs', keepCopied(copier, all));
      for (const name of LISTS) append(name, keepCopied(copier, valueAt(settings, name)));

      const shown = new Set(dictsAt(settings, 'ON'));
      const hiddenAtFirst =
        nameAt(settings, 'BaseState') === 'OFF' ? dictsAt(properties, 'OCGs') : [];
      const hidden = [
        ...hiddenAtFirst.filter((layer) => !shown.has(layer)),
        ...dictsAt(settings, 'OFF'),
      ];
      append(
        'OFF',
        hidden.flatMap((layer) => copier.slotOf(layer) ?? []),
      );

      for (const usage of dictsAt(settings, 'AS')) {
        const layers = keepCopied(copier, valueAt(usage, 'OCGs'));
        const copy = usage.clone();
        setAt(copy, 'OCGs', fresh.obj(layers));
        if (layers.length > 0) append('AS', [copier.copy(copy)]);
      }
    },
    finish(catalog) {
      const { OCGs, ...D } = Object.fromEntries(lists);
      if (OCGs) setAt(catalog, 'OCProperties', fresh.obj({ OCGs, D }));
    },
  };
}
