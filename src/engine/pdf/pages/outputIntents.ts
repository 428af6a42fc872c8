import { type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { dictsAt, key, setAt, valueAt } from '../objects';
import { keyOf } from './nameTree';
import type { CatalogPart, Selection } from './selection';

/** In a merge, each page names its own source's intents, as PDF 2.0 allows. */
export function passIntentsToPage({ source, isWhole }: Selection, page: PDFDict) {
  if (!isWhole || page.has(key('OutputIntents'))) return;
  setAt(page, 'OutputIntents', source.catalog.get(key('OutputIntents')));
}

/** The catalog's intents recolour every page, so they are kept when all sources have the same. */
export function gatherOutputIntents(): CatalogPart {
  const conditions = new Set<string>();
  let first: PDFObject | undefined;
  return {
    add({ source: { catalog }, copier }) {
      const names = dictsAt(catalog, 'OutputIntents').map(
        (intent) => `(${keyOf(valueAt(intent, 'OutputConditionIdentifier'))})`,
      );
      conditions.add(names.join());
      const intents = valueAt(catalog, 'OutputIntents');
      first ??= intents && copier.copy(intents);
    },
    finish(catalog) {
      if (conditions.size === 1) setAt(catalog, 'OutputIntents', first);
    },
  };
}
