import { useEffect, useState } from 'react';

import type { PageText } from '@/domain/pageText';

import type { ReadText } from './pageTexts';

/**
 * Undefined until it is read. A page that cannot be read says so in its picture's place.
 * With `delayMs`, a page that is only scrolled past is not asked for.
 */
export function usePageText(readText: ReadText, pageIndex: number | undefined, delayMs = 0) {
  const [read, setRead] = useState<{ pageIndex: number; text: PageText }>();
  useEffect(() => {
    if (pageIndex === undefined) return;
    let isWanted = true;
    const ask = () =>
      readText(pageIndex).then(
        (text) => isWanted && setRead({ pageIndex, text }),
        () => {},
      );
    const timer = delayMs > 0 ? setTimeout(ask, delayMs) : void ask();
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [readText, pageIndex, delayMs]);
  return read?.pageIndex === pageIndex ? read?.text : undefined;
}
