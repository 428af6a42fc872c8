import { useEffect, useState } from 'react';

import type { Document } from '@/domain/document';
import { type AppError, toAppError } from '@/domain/errors';
import type { Viewed } from '@/services/viewing';

import { useServices } from '../useServices';

export type Opening =
  { kind: 'opening' } | { kind: 'failed'; error: AppError } | (Viewed & { readingPlace: number });

/** Keeps a document open for as long as the caller is mounted, and puts it among the recents. */
export function useViewed({ id, type, path, warning }: Document): Opening {
  const { viewing, library, marks } = useServices();
  const [opening, setOpening] = useState<Opening>({ kind: 'opening' });

  useEffect(() => {
    let isLeft = false;
    const open = async (): Promise<Opening> => ({
      readingPlace: await marks.readingPlace(id),
      ...(await viewing.open({ type, path, warning })),
    });
    const outcome = open().catch((error): Opening => ({
      kind: 'failed',
      error: toAppError(error),
    }));

    void outcome.then((opened) => {
      if (isLeft) return;
      setOpening(opened);
      if (opened.kind !== 'failed') void library.markOpened(id);
    });
    return () => {
      isLeft = true;
      void outcome.then((opened) => (opened.kind === 'pdf' ? opened.pdf.close() : undefined));
    };
  }, [viewing, library, marks, id, type, path, warning]);

  return opening;
}
