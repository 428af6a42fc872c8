import { useEffect, useState } from 'react';

import type { DrawnPage } from '@/domain/drawing';
import type { Graphics } from '@/domain/ports/graphics';
import { usePorts } from '@/hooks/usePorts';
import { createTask } from '@/utils/task';

const loadPainting = () => import('@/engine/drawing/paint/paintPage');

let viewCount = 0;

/** A document's pictures leave memory with the last view of them. */
async function leave(graphics: Graphics) {
  viewCount--;
  const { forgetPictures } = await import('@/engine/drawing/paint/painter');
  if (viewCount === 0) await forgetPictures(graphics);
}

/** The last picture stays until the next is ready, so that an edit does not blink. */
export function usePainting(page: DrawnPage, widthPx: number, isTransparent: boolean) {
  const ports = usePorts();
  const [painting, setPainting] = useState<{ uri?: string; hasFailed?: boolean }>({});

  useEffect(() => {
    viewCount++;
    return () => void leave(ports.graphics);
  }, [ports]);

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
