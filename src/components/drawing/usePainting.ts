import { useEffect, useState } from 'react';

import type { DrawnPage } from '@/domain/drawing';
import { keepPictures } from '@/engine/drawing/paint/keepPictures';
import { usePorts } from '@/hooks/usePorts';
import { createTask } from '@/utils/task';

const loadPainting = () => import('@/engine/drawing/paint/paintPage');

/** The last picture stays until the next is ready, so that an edit does not blink. */
export function usePainting(page: DrawnPage, widthPx: number, isTransparent: boolean) {
  const ports = usePorts();
  const [painting, setPainting] = useState<{ uri?: string; hasFailed?: boolean }>({});

  useEffect(() => keepPictures(), []);

  useEffect(() => {
    if (!(widthPx > 0)) return;
    let isCancelled = false;
    const task = createTask({ isCancelled: () => isCancelled });
    loadPainting()
      .then(({ paintPageToUri }) => paintPageToUri(ports, page, { widthPx, isTransparent }, task))
      .then(
        (uri) => isCancelled || setPainting({ uri }),
        () => isCancelled || setPainting({ hasFailed: true }),
      );
    return () => {
      isCancelled = true;
    };
  }, [ports, page, widthPx, isTransparent]);

  return painting;
}
