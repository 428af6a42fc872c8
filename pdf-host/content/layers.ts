import type { ObjectRange } from '@/domain/pageContent';
import { areaOf, boundsOf, heightOf, widthOf } from '@/utils/pageBoxes';

import { type Pdfium, type Pointer, SCRATCH_BYTES } from '../pdfium';
import { drawObjects, type ListedPage } from './drawObjects';

// "OC" in UTF-16, and the end of the name.
const LAYER_MARK = [0x43004f, 6];
const PROBE_SIDE_PX = 400;

/** PDFium lists the objects of a layer that is switched off, and tells so only by not drawing them. */
export function clipAwayHiddenLayers(pdfium: Pdfium, page: ListedPage) {
  const { scratch, pdfium: runtime } = pdfium;
  const calls = runtime.wasmExports;
  const layers = new Map<Pointer, number[]>();
  page.objects.forEach(({ handle, box }, number) => {
    for (let index = calls.FPDFPageObj_CountMarks(handle) - 1; index >= 0; index--) {
      const mark = calls.FPDFPageObj_GetMark(handle, index);
      calls.FPDFPageObjMark_GetName(mark, scratch + 4, SCRATCH_BYTES - 4, scratch);
      const [length, name] = runtime.HEAPU32.subarray(scratch / 4);
      const isLayer = name === LAYER_MARK[0] && length === LAYER_MARK[1] && areaOf(box) > 0;
      if (isLayer && !layers.get(mark)?.push(number)) layers.set(mark, [number]);
    }
  });
  for (const numbers of layers.values()) {
    const members = numbers.map((number) => page.objects[number]);
    const box = boundsOf(members.map((one) => one.box));
    const objects = numbers.map((number): ObjectRange => [number, number]);
    const pxPerPt = Math.min(2, PROBE_SIDE_PX / Math.max(widthOf(box), heightOf(box)));
    const { rgba } = drawObjects(pdfium, page, { box, objects }, pxPerPt);
    if (new Uint32Array(rgba.buffer).some((pixel) => pixel >>> 24)) continue;
    for (const one of members) one.box = one.clip = boundsOf([]);
  }
}
