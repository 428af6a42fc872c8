import type { PageBox } from '@/domain/pageContent';
import type { TextPoint } from '@/domain/pageText';
import { boxOfPage, overlapOf } from '@/utils/pageBoxes';

import { sizeOfLoadedPage } from '../draw';
import type { Pdfium, Pointer } from '../pdfium';
import { createShower } from '../text/boxes';

export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

// PDFium's numbers for the kinds of object.
export const TEXT_OBJECT = 1;
export const PATH_OBJECT = 2;
export const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;

// A rectangle has five, with the one that closes it.
const RECTANGLE_POINTS = 5;
// A longer outline is not measured, as every object inside it would pay for that.
const MOST_CLIP_POINTS = 64;

/** What an object takes from the forms that it lies in, and from its own clip. */
interface Setting {
  /** To the page as it is shown. */
  toPage: Matrix;
  clip: PageBox;
  hasShapedClip: boolean;
  isInGroup: boolean;
}

export interface PageObject extends Setting {
  handle: Pointer;
  type: number;
  /** Of the part that shows. Inside out where none does. */
  box: PageBox;
}

const place = ([a, b, c, d, e, f]: Matrix, x: number, y: number): TextPoint => ({
  xPt: a * x + c * y + e,
  yPt: b * x + d * y + f,
});

export function boxAround(points: TextPoint[]): PageBox {
  const [across, down] = [points.map(({ xPt }) => xPt), points.map(({ yPt }) => yPt)];
  return {
    leftPt: Math.min(...across),
    topPt: Math.min(...down),
    rightPt: Math.max(...across),
    bottomPt: Math.max(...down),
  };
}

const floatsOf = ({ pdfium, scratch }: Pdfium) =>
  pdfium.HEAPF32.subarray(scratch / 4, scratch / 4 + 6);

/** From an object's own space to the page as it is shown. */
export function matrixOf(pdfium: Pdfium, handle: Pointer, toPage: Matrix): Matrix {
  pdfium.pdfium.wasmExports.FPDFPageObj_GetMatrix(handle, pdfium.scratch);
  const [a, b, c, d, e, f] = floatsOf(pdfium);
  const [p, q, r, s] = toPage;
  const { xPt, yPt } = place(toPage, e, f);
  return [a * p + b * r, a * q + b * s, c * p + d * r, c * q + d * s, xPt, yPt];
}

export function pointOf(pdfium: Pdfium, segment: Pointer, matrix: Matrix): TextPoint {
  const { scratch, pdfium: runtime } = pdfium;
  runtime.wasmExports.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
  return place(matrix, runtime.HEAPF32[scratch / 4], runtime.HEAPF32[scratch / 4 + 1]);
}

/** Six hexadecimal digits, and an alpha from 0 to 255. */
export function paintOf(pdfium: Pdfium, handle: Pointer, use: 'Fill' | 'Stroke') {
  const { scratch: at, pdfium: runtime } = pdfium;
  const read = runtime.wasmExports[`FPDFPageObj_Get${use}Color`];
  if (!read(handle, at, at + 4, at + 8, at + 12)) return { colour: '000000', alpha: 255 };
  const [red, green, blue, alpha] = runtime.HEAPU32.subarray(at / 4, at / 4 + 4);
  const colour = ((red << 16) | (green << 8) | blue).toString(16).padStart(6, '0').toUpperCase();
  return { colour, alpha };
}

/** The colour that a paint shows on paper. */
export function onWhite({ colour, alpha }: ReturnType<typeof paintOf>) {
  if (alpha === 255) return colour;
  const lighten = (digits: string) =>
    Math.round(255 - ((255 - parseInt(digits, 16)) * alpha) / 255);
  return colour
    .replace(/../g, (digits) => lighten(digits).toString(16).padStart(2, '0'))
    .toUpperCase();
}

function withOwnClip(pdfium: Pdfium, handle: Pointer, setting: Setting): Setting {
  const calls = pdfium.pdfium.wasmExports;
  const paths = calls.FPDFPageObj_GetClipPath(handle);
  let { clip, hasShapedClip } = setting;
  for (let path = calls.FPDFClipPath_CountPaths(paths) - 1; path >= 0; path--) {
    const length = calls.FPDFClipPath_CountPathSegments(paths, path);
    hasShapedClip ||= length > RECTANGLE_POINTS;
    if (length < 1 || length > MOST_CLIP_POINTS) continue;
    const points = Array.from({ length }, (_, index) =>
      pointOf(pdfium, calls.FPDFClipPath_GetPathSegment(paths, path, index), setting.toPage),
    );
    clip = overlapOf(clip, boxAround(points));
  }
  return { ...setting, clip, hasShapedClip };
}

/** All that a page draws, in order, with forms opened. An object's number is its place here. */
export function listObjects(pdfium: Pdfium, page: Pointer, onlyType?: number): PageObject[] {
  const calls = pdfium.pdfium.wasmExports;
  const at = pdfium.scratch;
  const objects: PageObject[] = [];

  function visit(handle: Pointer, outer: Setting) {
    const type = calls.FPDFPageObj_GetType(handle);
    if (onlyType && type !== onlyType && type !== FORM_OBJECT) return;
    const setting = withOwnClip(pdfium, handle, outer);
    if (type === FORM_OBJECT) {
      setting.toPage = matrixOf(pdfium, handle, outer.toPage);
      setting.isInGroup ||= Boolean(calls.FPDFPageObj_HasTransparency(handle));
      const count = calls.FPDFFormObj_CountObjects(handle);
      for (let index = 0; index < count; index++) {
        visit(calls.FPDFFormObj_GetObject(handle, index), setting);
      }
      return;
    }
    calls.FPDFPageObj_GetBounds(handle, at, at + 4, at + 8, at + 12);
    const [left, bottom, right, top] = floatsOf(pdfium);
    const corners = [left, right].flatMap((x) =>
      [bottom, top].map((y) => place(outer.toPage, x, y)),
    );
    objects.push({ ...setting, handle, type, box: overlapOf(boxAround(corners), setting.clip) });
  }

  const show = createShower(pdfium, page);
  const [{ xPt, yPt }, across, up] = [show(0, 0), show(1, 0), show(0, 1)];
  const onPage: Setting = {
    toPage: [across.xPt - xPt, across.yPt - yPt, up.xPt - xPt, up.yPt - yPt, xPt, yPt],
    clip: boxOfPage(sizeOfLoadedPage(pdfium, page)),
    hasShapedClip: false,
    isInGroup: false,
  };
  const count = calls.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) visit(calls.FPDFPage_GetObject(page, index), onPage);
  return objects;
}
