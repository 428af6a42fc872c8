import { hasCode } from '@/domain/errors';
import { togglePage, writeRanges, type PageRange } from '@/domain/pageRanges';

export const NOT_SEARCHABLE = 'so a search finds nothing there.';

/** Lets a long document go on past a page that cannot be read, and says afterwards which they were. */
export function createUnreadPages() {
  let ranges: PageRange[] = [];
  let count = 0;
  let firstError: unknown;

  return {
    count: () => count,
    firstError: () => firstError,

    /** Null when the page could not be read. Cancel and a full disk stop the whole work. */
    async spare<Read>(pageIndex: number, reading: Promise<Read>): Promise<Read | null> {
      try {
        return await reading;
      } catch (error) {
        if (hasCode(error, 'cancelled') || hasCode(error, 'notEnoughSpace')) throw error;
        firstError ??= error;
        ranges = togglePage(ranges, pageIndex + 1);
        count++;
        return null;
      }
    },

    notes: (consequence: string): string[] =>
      count === 0
        ? []
        : [`Page${count > 1 ? 's' : ''} ${writeRanges(ranges)} could not be read, ${consequence}`],
  };
}
