import { memoize } from '@/utils/memoize';

import {
  attribute,
  child,
  children,
  descendants,
  numberAttribute,
  type XmlElement,
} from '../xml/tree';
import type { ThemeLookup } from './format/paint';
import { alignNamed, NO_LIST } from './format/paragraph';
import { isOn, numberOf, valueOf } from './format/values';
import { indexChildren, type LazyChild } from './lazyChildren';
import { readTextProperties, type Styles, type TextProperties } from './styles';

export const LEVEL_COUNT = 9;

export interface ListLevel extends TextProperties {
  start: number;
  /** As the file names it: `bullet`, `decimal`, `lowerRoman` and so on. */
  numberFormat: string;
  /** Such as `%1.%2`, where each stands for the count at that level. */
  pattern: string;
  align: 'start' | 'center' | 'end';
  /** What follows the label: `tab`, `space` or `nothing`. */
  suffix: string;
  /** Shows every level in digits. */
  isLegal: boolean;
  /** The count starts again after an item whose level is below this. */
  restartsBelow: number;
  styleId?: string;
}

export interface List {
  /** Lists with one definition share their counts. */
  definitionId: string;
  /** By level: where the count starts when this list is first used. */
  restarts: Map<number, number>;
  level(index: number): ListLevel | undefined;
}

export interface Numbering {
  listIds: string[];
  list(id: string): List | undefined;
}

function readLevel(level: XmlElement, index: number, theme: ThemeLookup): ListLevel {
  // A custom format comes first, and a plain one after it for older readers.
  const format = descendants(level, 'numFmt').pop();
  return {
    ...readTextProperties(level, theme),
    start: numberOf(level, 'start') ?? 0,
    numberFormat: attribute(format, 'val') ?? 'decimal',
    pattern: valueOf(level, 'lvlText') ?? '',
    align: alignNamed(valueOf(level, 'lvlJc')),
    suffix: valueOf(level, 'suff') ?? 'tab',
    isLegal: isOn(child(level, 'isLgl')),
    restartsBelow: numberOf(level, 'lvlRestart') ?? index,
    styleId: valueOf(level, 'pStyle'),
  };
}

const atLevel = (all: XmlElement[], index: number) =>
  all.find((one) => numberAttribute(one, 'ilvl') === index);

export function createNumbering(all: LazyChild[], styles: Styles, theme: ThemeLookup): Numbering {
  const lists = indexChildren(all, 'num', 'numId');
  const definitions = indexChildren(all, 'abstractNum', 'abstractNumId');
  const ownDefinitionId = (listId = '') =>
    valueOf(lists.get(listId)?.element(), 'abstractNumId') ?? '';

  function readList(id: string): List | undefined {
    if (id === NO_LIST || !lists.has(id)) return undefined;
    const ownId = ownDefinitionId(id);
    const linkedStyle = valueOf(definitions.get(ownId)?.element(), 'numStyleLink');
    const linkedId = linkedStyle && ownDefinitionId(styles.get(linkedStyle)?.paragraph.listId);
    const definitionId = linkedId || ownId;
    const levels = children(definitions.get(definitionId)?.element(), 'lvl');
    const overrides = children(lists.get(id)!.element(), 'lvlOverride');
    const restarts = new Map<number, number>();
    for (const override of overrides) {
      const start = numberOf(override, 'startOverride');
      if (start !== undefined) restarts.set(numberAttribute(override, 'ilvl') ?? 0, start);
    }
    const level = memoize((index: number) => {
      const source = child(atLevel(overrides, index), 'lvl') ?? atLevel(levels, index);
      return source && index < LEVEL_COUNT ? readLevel(source, index, theme) : undefined;
    });
    return { definitionId, restarts, level };
  }

  return { listIds: [...lists.keys()], list: memoize(readList) };
}
