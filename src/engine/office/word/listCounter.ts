import { symbolsToUnicode } from '../../fonts/symbols';
import { formatCount } from './numberFormats';
import { LEVEL_COUNT, type ListLevel, type Numbering } from './numbering';

export interface ListLabel {
  /** In Unicode, also where the file uses a symbol font. */
  text: string;
  isBullet: boolean;
  level: ListLevel;
}

/** How far each list has come. */
export interface Tally {
  countsByDefinition: Map<string, (number | undefined)[]>;
  restarted: Set<string>;
}

export const newTally = (from?: Tally): Tally => ({
  countsByDefinition: new Map(from?.countsByDefinition),
  restarted: new Set(from?.restarted),
});

/** Gives each list item its label. Hand it every paragraph's format, in reading order. */
export function createListCounter(
  numbering: Numbering,
  { countsByDefinition, restarted } = newTally(),
) {
  return ({ listId, listLevel }: { listId: string; listLevel: number }): ListLabel | undefined => {
    const list = numbering.list(listId);
    const level = list?.level(listLevel);
    if (!list || !level) return undefined;
    const counts = countsByDefinition.get(list.definitionId)?.slice() ?? [];
    countsByDefinition.set(list.definitionId, counts);

    const startOf = (index: number) => list.restarts.get(index) ?? list.level(index)?.start ?? 1;
    const restart = `${listLevel} ${listId}`;
    if (list.restarts.has(listLevel) && !restarted.has(restart)) counts[listLevel] = undefined;
    restarted.add(restart);
    counts[listLevel] = (counts[listLevel] ?? startOf(listLevel) - 1) + 1;
    for (let index = 0; index < LEVEL_COUNT; index++) {
      // A level that was skipped counts as if it had had one item.
      if (index <= listLevel) counts[index] ??= startOf(index);
      else if (
        counts[index] !== undefined &&
        listLevel < (list.level(index)?.restartsBelow ?? index)
      ) {
        counts[index] = undefined;
      }
    }

    const isBullet = level.numberFormat === 'bullet';
    const filled = level.pattern.replace(/%([1-9])/g, (_, digit: string) => {
      const index = Number(digit) - 1;
      const format = list.level(index)?.numberFormat ?? 'decimal';
      const isPlain = level.isLegal && !format.startsWith('decimal');
      return formatCount(counts[index] ?? startOf(index), isPlain ? 'decimal' : format);
    });
    const text = isBullet ? symbolsToUnicode(level.run.font ?? '', level.pattern) : filled;
    return { text, isBullet, level };
  };
}
