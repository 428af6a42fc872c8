import { memoize } from '@/utils/memoize';

import { child, descend, type XmlElement } from '../xml/tree';
import type { ThemeLookup } from './format/paint';
import {
  overlayParagraph,
  type ParagraphFormat,
  PLAIN_PARAGRAPH,
  readParagraphProperties,
} from './format/paragraph';
import { PLAIN_RUN, readRunProperties, type RunFormat } from './format/run';
import { valueOf } from './format/values';
import { indexChildren, type LazyChild } from './lazyChildren';

export type StyleType = 'paragraph' | 'character' | 'table' | 'numbering';

/** What a style, or a part of a table style, says about text. */
export interface TextProperties {
  paragraph: Partial<ParagraphFormat>;
  run: Partial<RunFormat>;
}

/** Its properties are its own, without those that it inherits. */
export interface Style extends TextProperties {
  id: string;
  /** Built-in styles have English names, such as `heading 1`, in every language. */
  name: string;
  source: XmlElement;
}

export interface Styles {
  defaults: { paragraph: ParagraphFormat; run: RunFormat };
  idsOf(type: StyleType): string[];
  get(id: string): Style | undefined;
  /** The id itself if the file has such a style, or else that of the type's default. */
  idOrDefault(type: StyleType, id: string | undefined): string;
  /** The style and all that it is based on, the most basic first. */
  chainOf(id: string): Style[];
  /** All that a style's chain says about runs. */
  runOf(id: string): Partial<RunFormat>;
}

export const readTextProperties = (owner: XmlElement, theme: ThemeLookup): TextProperties => ({
  paragraph: readParagraphProperties(child(owner, 'pPr'), theme),
  run: readRunProperties(child(owner, 'rPr'), theme),
});

export function createStyles(all: LazyChild[], theme: ThemeLookup): Styles {
  const byId = indexChildren(all, 'style', 'styleId');
  const typeOf = (style: LazyChild) => style.attribute('type') ?? 'paragraph';
  const defaultIds = new Map<string, string>();
  if (byId.has('Normal')) defaultIds.set('paragraph', 'Normal');
  for (const [id, style] of byId) {
    if (/^(1|true|on)$/.test(style.attribute('default') ?? '')) defaultIds.set(typeOf(style), id);
  }

  const get = memoize((id: string): Style | undefined => {
    const source = byId.get(id)?.element();
    if (!source) return undefined;
    return {
      id,
      name: valueOf(source, 'name') ?? id,
      source,
      ...readTextProperties(source, theme),
    };
  });

  const chainOf = memoize((id: string) => {
    const chain = new Set<Style>();
    for (let style = get(id); style && !chain.has(style);) {
      chain.add(style);
      const parentId = valueOf(style.source, 'basedOn');
      style = parentId === undefined ? undefined : get(parentId);
    }
    return [...chain].reverse();
  });

  const defaults = all.find(({ tag }) => tag === 'docDefaults')?.element();
  const paragraph = readParagraphProperties(descend(defaults, 'pPrDefault', 'pPr'), theme);
  const run = readRunProperties(descend(defaults, 'rPrDefault', 'rPr'), theme);
  return {
    defaults: {
      paragraph: overlayParagraph(PLAIN_PARAGRAPH, paragraph),
      run: { ...PLAIN_RUN, ...run },
    },
    idsOf: (type) => [...byId].filter(([, style]) => typeOf(style) === type).map(([id]) => id),
    get,
    idOrDefault(type, id) {
      const style = id === undefined ? undefined : byId.get(id);
      return style && typeOf(style) === type ? id! : (defaultIds.get(type) ?? '');
    },
    chainOf,
    runOf: memoize((id: string) =>
      chainOf(id).reduce<Partial<RunFormat>>((under, style) => ({ ...under, ...style.run }), {}),
    ),
  };
}
