import type { PDFObject } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { dictAt, fresh, itemsAt, setAt } from '../objects';
import { keyOf, readTree, writeNameTree } from './nameTree';
import type { CatalogPart } from './selection';
import { unusedName } from './unusedName';

const UTF16_MARK = '\xfe\xff';

/** The files attached to merged documents, or the scripts that their forms call. */
export function gatherAttached(treeName: 'EmbeddedFiles' | 'JavaScript', task: Task): CatalogPart {
  const entries = new Map<string, PDFObject>();
  return {
    async add({ source, copier, isWhole }) {
      if (!isWhole) return;
      const tree = dictAt(dictAt(source.catalog, 'Names'), treeName);
      await readTree(tree, 'Names', task, (written, value) => {
        const name = keyOf(written) ?? '';
        const ended = (ending: string) =>
          name + (name.startsWith(UTF16_MARK) ? ending.replace(/./g, '\0$&') : ending);
        const ending = unusedName('', (other) => entries.has(ended(other)));
        entries.set(ended(ending), copier.copy(value));
      });
    },
    finish: (catalog) => writeNameTree(catalog, treeName, entries, task),
  };
}

/** The attachments that are a document's data, such as an electronic invoice. */
export function gatherAssociatedFiles(): CatalogPart {
  const files = fresh.obj([]);
  return {
    add({ source, copier, isWhole }) {
      if (isWhole) for (const file of itemsAt(source.catalog, 'AF')) files.push(copier.copy(file));
    },
    finish(catalog) {
      if (files.size() > 0) setAt(catalog, 'AF', files);
    },
  };
}
