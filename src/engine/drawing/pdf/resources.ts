import type { PDFObject } from '@cantoo/pdf-lib';

import { Written } from '../../pdf/file/syntax';

type Kind = 'Font' | 'XObject' | 'ExtGState' | 'Shading' | 'Pattern';

export type Resources = ReturnType<typeof createResources>;

/** What one content stream uses. */
export function createResources() {
  const kinds = new Map<Kind, Map<PDFObject | string, string>>();

  return {
    /** Gives the name, with its slash, of a reference or of a dictionary's syntax. */
    nameOf(kind: Kind, value: PDFObject | string, ownName?: string): string {
      let names = kinds.get(kind);
      if (!names) kinds.set(kind, (names = new Map()));
      let name = names.get(value);
      if (!name) names.set(value, (name = `/${ownName ?? kind[0] + names.size}`));
      return name;
    },
    dictionary(): PDFObject {
      const entries = Array.from(kinds, ([kind, names]) => {
        const named = Array.from(names, ([value, name]) => `${name} ${value.toString()}`);
        return `/${kind}<<${named.join('')}>>`;
      });
      return new Written(`<<${entries.join('')}>>`);
    },
  };
}
