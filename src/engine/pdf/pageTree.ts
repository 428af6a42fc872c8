import { type PDFDict, type PDFObject, PDFPageLeaf, PDFPageTree, PDFRef } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { asDict, dictAt, itemsAt, key, nameAt, numberAt, setAt, valueAt } from './objects';

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
// What readers show for a page that has no size.
const LETTER_BOX = [0, 0, 612, 792];
const NODES_PER_CHECKPOINT = 64;

interface Visit {
  entry: PDFObject | undefined;
  inherited: (PDFObject | undefined)[];
}

/**
 * Puts every page directly under one root, with the attributes that it inherited. Nothing later
 * meets a deep tree, a cycle, an untyped page or one page in two places.
 */
export async function flattenPageTree(catalog: PDFDict, task: Task) {
  const { context } = catalog;
  const declaredCount = numberAt(dictAt(catalog, 'Pages'), 'Count');
  const root = PDFPageTree.withContext(context);
  const rootReference = context.register(root);
  const pages: PDFDict[] = [];
  const kids = new Set<PDFRef>();
  const branches = new Set<PDFDict>();
  const waiting: Visit[] = [{ entry: catalog.get(key('Pages')), inherited: [] }];
  let hasGap = false;

  for (let step = 0, visit = waiting.pop(); visit; step++, visit = waiting.pop()) {
    if (step % NODES_PER_CHECKPOINT === 0) await task.checkpoint();
    const { entry, inherited } = visit;
    const node = asDict(context.lookup(entry));
    if (!node || branches.has(node)) {
      hasGap = true;
      continue;
    }
    const attributes = INHERITED.map((name, index) =>
      valueAt(node, name) ? node.get(key(name)) : inherited[index],
    );

    if (valueAt(node, 'Kids') || (nameAt(node, 'Type') === 'Pages' && !valueAt(node, 'Contents'))) {
      branches.add(node);
      // Or else each page would be written with a copy of the list.
      const resources = asDict(attributes[0]);
      if (resources) attributes[0] = context.register(resources);
      for (const kid of itemsAt(node, 'Kids').reverse()) {
        waiting.push({ entry: kid, inherited: attributes });
      }
      continue;
    }

    const page = PDFPageLeaf.fromMapWithContext(node.asMap(), context);
    INHERITED.forEach((name, index) => setAt(page, name, attributes[index]));
    if (!valueAt(page, 'MediaBox')) setAt(page, 'MediaBox', context.obj(LETTER_BOX));
    if (!dictAt(page, 'Resources')) setAt(page, 'Resources', context.obj({}));
    setAt(page, 'Type', key('Page'));
    setAt(page, 'Parent', rootReference);
    const reference = entry instanceof PDFRef && !kids.has(entry) ? entry : context.nextRef();
    context.assign(reference, page);
    kids.add(reference);
    pages.push(page);
  }

  const isCountAsDeclared = pages.length === declaredCount;
  if (pages.length === 0 || (hasGap && !isCountAsDeclared)) throw new Error('Pages are missing');
  setAt(root, 'Kids', context.obj([...kids]));
  setAt(root, 'Count', context.obj(pages.length));
  setAt(catalog, 'Pages', rootReference);
  return { pages, isCountAsDeclared };
}
