import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Document } from '@/domain/document';
import { useSettings } from '@/store/settings';

import { useImport } from '../imports/useImport';
import { openReading } from '../navigation';
import { usePageChoice } from '../tools/usePageChoice';
import { useBusy } from '../useBusy';
import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { ONE_PHOTO } from './useOcrCamera';

/** The document to read is the route's parameter, which the camera sets too. */
export function useOcrSource() {
  const { library } = useServices();
  const importFiles = useImport();
  const { ids: id } = useLocalSearchParams<{ ids?: string }>();
  const query = useCallback(async () => (id ? library.getDocument(id) : null), [library, id]);
  const found = useLiveQuery('library', query);

  function choose([chosen]: Document[]) {
    if (chosen) router.setParams({ ids: chosen.id });
  }

  return {
    /** Undefined while it is looked up. */
    document: found?.deletedAt ? null : found,
    choose,
    clear: () => router.setParams({ ids: '' }),
    pickFromGallery: () => importFiles(ONE_PHOTO).then(choose),
  };
}

export function useOcrForm({ id, pageCount }: Document) {
  const { ocr } = useServices();
  const choice = usePageChoice(pageCount ?? 1);
  const [isWhole, setIsWhole] = useState(true);
  const [isStarting, whileStarting] = useBusy();
  const ranges = isWhole ? null : choice.ranges;

  return {
    choice,
    isWhole,
    setIsWhole,
    isStarting,
    canStart: isWhole || ranges !== null,
    start: () =>
      whileStarting(async () => {
        Keyboard.dismiss();
        await ocr.start(id, { script: useSettings.getState().ocrScript, ranges });
        openReading(id);
      }),
  };
}
