export function find<Found extends HTMLElement>(parent: ParentNode, selector: string): Found {
  const found = parent.querySelector<Found>(selector);
  if (!found) throw new Error(`dev/public/index.html has no ${selector}`);
  return found;
}

/** A new copy of a template in dev/public/index.html. */
export function fromTemplate(id: 'panel' | 'document' | 'photo' | 'drawer'): HTMLElement {
  const { content } = find<HTMLTemplateElement>(document, `template#${id}`);
  return document.importNode(find(content, '*'), true);
}
