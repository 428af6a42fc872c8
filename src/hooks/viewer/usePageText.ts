import { useEffect, useState } from 'react';

import type { PageText, TextRange } from '@/domain/pageText';

import type { ReadText } from './pageTexts';

interface Asking {
  /** A page that is only scrolled past within this time is not asked for. */
  delayMs?: number;
  /** The text is read again when these change: recognition may have added to it. */
  matches?: TextRange[];
}

/** Undefined until it is read. A page that cannot be read says so in its picture's place. */
export function usePageText(
  readText: ReadText,
  pageIndex: number | undefined,
  { delayMs = 0, matches }: Asking = {},
) {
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
  }, [readText, pageIndex, delayMs, matches]);
  return read?.pageIndex === pageIndex ? read?.text : undefined;
}
