import { useEffect, useState } from 'react';

import { type AppError, toAppError } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';
import type { TextPart } from '@/domain/textFile';

import { useServices } from '../useServices';

export interface ShownPart extends TextPart {
  partIndex: number;
}

/** One part of a text file at a time. It stays on screen until the next one has been read. */
export function useTextFile(path: StoredPath, firstPartIndex: number) {
  const { textFiles } = useServices();
  const [wanted, setWanted] = useState<{ partIndex: number }>();
  const [reading, setReading] = useState<{ part?: ShownPart; error?: AppError }>({});
  const partIndex = wanted?.partIndex ?? firstPartIndex;

  useEffect(() => {
    let isWanted = true;
    void textFiles
      .readPart(path, partIndex)
      .then(
        (part) => ({ part: { ...part, partIndex } }),
        (error: unknown) => ({ error: toAppError(error) }),
      )
      .then((read) => isWanted && setReading(read));
    return () => {
      isWanted = false;
    };
  }, [textFiles, path, partIndex, wanted]);

  return {
    ...reading,
    goToPart: (index: number) => setWanted({ partIndex: index }),
    retry: () => setWanted({ partIndex }),
  };
}
