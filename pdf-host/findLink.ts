import type { LinkQuery, LinkTarget } from '@/domain/openPdf';
import type { PageBox } from '@/domain/pageContent';

import { listLinks } from './content/links';
import type { LoadedFile } from './file';
import type { Pdfium, Pointer } from './pdfium';
import { createShower } from './text/boxes';

/** Which of a destination's numbers are its left and top: for XYZ, FitH, FitR and FitBH. */
const CORNER_BY_VIEW: Record<number, { left?: number; top: number } | undefined> = {
  1: { left: 0, top: 1 },
  3: { top: 0 },
  5: { left: 0, top: 3 },
  7: { top: 0 },
};

const distanceTo = (box: PageBox, { xPt, yPt }: LinkQuery) =>
  Math.hypot(
    Math.max(0, box.leftPt - xPt, xPt - box.rightPt),
    Math.max(0, box.topPt - yPt, yPt - box.bottomPt),
  );

/** How far down its page, as that is shown, a link leads. */
function depthOf(pdfium: Pdfium, document: Pointer, link: Pointer, page: Pointer): number {
  const { scratch } = pdfium;
  const show = createShower(pdfium, page);
  const destination = pdfium.FPDFLink_GetDest(document, link);
  const corner = CORNER_BY_VIEW[pdfium.FPDFDest_GetView(destination, scratch, scratch + 4)];
  const count = pdfium.pdfium.HEAPU32[scratch / 4];
  // PDFium gives 0 for a number that the file leaves open.
  const numberAt = (index = count) =>
    (index < count && pdfium.pdfium.HEAPF32[scratch / 4 + 1 + index]) || NaN;
  const { yPt } = show(numberAt(corner?.left), numberAt(corner?.top));
  return yPt > 0 && yPt < pdfium.FPDF_GetPageHeightF(page) ? yPt : 0;
}

export function findLink(pdfium: Pdfium, file: LoadedFile, query: LinkQuery): LinkTarget | null {
  return file.withPage(query.pageIndex, (document, page) => {
    const [nearest] = [...listLinks(pdfium, document, page)]
      .map(([link, found]) => ({ link, target: found.target, awayPt: distanceTo(found, query) }))
      .filter(({ awayPt }) => awayPt <= query.reachPt)
      // Of two that overlap, the later lies on top.
      .reverse()
      .sort((one, other) => one.awayPt - other.awayPt);
    if (!nearest) return null;
    const { link, target } = nearest;
    if (typeof target === 'string') return { address: target };
    const topPt = file.withPage(target, (_, opened) => depthOf(pdfium, document, link, opened));
    return { pageIndex: target, topPt };
  });
}
