import { useEffect, useState } from 'react';

import type { PageText } from '@/domain/pageText';

import type { ReadText } from './pageTexts';

/** Undefined until it is read. A page that cannot be read says so in its picture's place. */
export function usePageText(readText: ReadText, pageIndex: number | undefined) {
  const [read, setRead] = useState<{ pageIndex: number; text: PageText }>();
  useEffect(() => {
    if (pageIndex === undefined) return;
    let isWanted = true;
    readText(pageIndex).then(
      (text) => isWanted && setRead({ pageIndex, text }),
      () => {},
    );
    return () => void (isWanted = false);
  }, [readText, pageIndex]);
  return read?.pageIndex === pageIndex ? read?.text : undefined;
}
