import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Document } from '@/domain/document';
import type { FoundLine } from '@/services/texts/findLine';
import { createTask } from '@/utils/task';

import { useServices } from '../useServices';

/** Looked for row by row, so that a search reads the text of only the rows in view. */
export function useFoundLine({ id, name }: Pick<Document, 'id' | 'name'>, search: string) {
  const { ocr } = useServices();
  const [found, setFound] = useState<{ id: string; line: FoundLine | null }>();

  useEffect(() => {
    let isLeft = false;
    // The row is of use without its line.
    ocr.findLine({ id, name }, search, createTask({ isCancelled: () => isLeft })).then(
      (line) => isLeft || setFound({ id, line }),
      () => {},
    );
    return () => void (isLeft = true);
  }, [ocr, id, name, search]);

  // The line of the last search stays until the next arrives, but not in a row that is reused.
  return found?.id === id ? found.line : null;
}

/** The line on which a document opens, if the Library's search found it by its text. */
export const useOpeningLine = (document: Pick<Document, 'id' | 'name'>) =>
  useFoundLine(document, useLocalSearchParams<{ search?: string }>().search ?? '');
