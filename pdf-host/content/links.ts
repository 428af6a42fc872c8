import type { PageLink } from '@/domain/pageContent';

import type { Pdfium, Pointer } from '../pdfium';
import { createShower } from '../text/boxes';
import { boxAround } from './objects';
import { roundedBox } from './shapes';

const GO_TO = 1;
const OPEN_ADDRESS = 3;

function targetOf(pdfium: Pdfium, document: Pointer, link: Pointer): PageLink['target'] | null {
  const action = pdfium.FPDFLink_GetAction(link);
  const type = action ? pdfium.FPDFAction_GetType(action) : GO_TO;
  if (type === GO_TO) {
    const destination = pdfium.FPDFLink_GetDest(document, link);
    const pageIndex = destination ? pdfium.FPDFDest_GetDestPageIndex(document, destination) : -1;
    return pageIndex < 0 ? null : pageIndex;
  }
  const length = type === OPEN_ADDRESS ? pdfium.FPDFAction_GetURIPath(document, action, 0, 0) : 0;
  if (length <= 1) return null;
  const { malloc, free } = pdfium.pdfium.wasmExports;
  const start = malloc(length);
  pdfium.FPDFAction_GetURIPath(document, action, start, length);
  const address = pdfium.pdfium.UTF8ToString(start);
  free(start);
  return address;
}

/** Links to an address or to a page, each with PDFium's handle. No other action is read. */
export function listLinks(pdfium: Pdfium, document: Pointer, page: Pointer) {
  const show = createShower(pdfium, page);
  const links = new Map<Pointer, PageLink>();
  const count = pdfium.FPDFPage_GetAnnotCount(page);
  for (let index = 0; index < count; index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(page, index);
    const link = pdfium.FPDFAnnot_GetLink(annotation);
    const target = link ? targetOf(pdfium, document, link) : null;
    if (target !== null && pdfium.FPDFLink_GetAnnotRect(link, pdfium.scratch)) {
      const [left, top, right, bottom] = pdfium.pdfium.HEAPF32.subarray(pdfium.scratch / 4);
      links.set(link, { ...roundedBox(boxAround([show(left, top), show(right, bottom)])), target });
    }
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
  return links;
}
