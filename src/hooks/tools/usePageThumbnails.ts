import { useEffect, useRef, useState } from 'react';

import type { StoredPath } from '@/domain/ports/files';

import { useServices } from '../useServices';

const WIDTH_PX = 220;

/** Pictures of a PDF's first pages, drawn one after another. A page that fails stays blank. */
export function usePageThumbnails(path: StoredPath, count: number) {
  const { tools } = useServices();
  const [pictures, setPictures] = useState<(string | null)[]>([]);
  const drawnCount = useRef(0);

  useEffect(() => {
    let isWanted = true;
    async function draw() {
      const pdf = await tools.openPages({ path });
      while (isWanted && drawnCount.current < count) {
        const request = { pageIndex: drawnCount.current, widthPx: WIDTH_PX };
        const picture = await pdf.renderPage(request).catch(() => null);
        if (!isWanted) break;
        drawnCount.current++;
        setPictures((known) => [...known, picture]);
      }
      await pdf.close();
    }
    // Pages can be chosen by number without their pictures.
    draw().catch(() => {});
    return () => void (isWanted = false);
  }, [tools, path, count]);

  return pictures;
}
