import { turnPoint, type TextPoint, type TextRun } from '@/domain/pageText';

import type { Pdfium, Pointer } from '../pdfium';

/** The room that a character takes in its line, on that line's axes. */
export interface Box extends Pick<TextRun, 'angleDeg' | 'topPt' | 'bottomPt'> {
  leftPt: number;
  rightPt: number;
}

// In ems. Mathematical fonts declare a height of several lines, for the sake of their brackets.
const TALLEST_LINE = 1.6;
const USUAL_ASCENT = 0.9;
const USUAL_DESCENT = 0.25;

/** PDFium shows a page that lacks its /Type, but gives -1 for its rotation. */
const quarterTurnsOf = (pdfium: Pdfium, page: Pointer) =>
  Math.max(0, pdfium.FPDFPage_GetRotation(page));

/** Takes a point from the file's coordinates to the page as it is shown: cropped and rotated. */
export function createShower(pdfium: Pdfium, page: Pointer): (x: number, y: number) => TextPoint {
  pdfium.FPDF_GetPageBoundingBox(page, pdfium.scratch);
  const [left, top, right, bottom] = pdfium.pdfium.HEAPF32.subarray(pdfium.scratch / 4);
  return [
    (x: number, y: number) => ({ xPt: x - left, yPt: top - y }),
    (x: number, y: number) => ({ xPt: y - bottom, yPt: x - left }),
    (x: number, y: number) => ({ xPt: right - x, yPt: y - bottom }),
    (x: number, y: number) => ({ xPt: top - y, yPt: right - x }),
  ][quarterTurnsOf(pdfium, page)];
}

export type Measurer = ReturnType<typeof createMeasurer>;

/** Measures characters, by PDFium's numbers for them. */
export function createMeasurer(pdfium: Pdfium, page: Pointer, textPage: Pointer) {
  const { scratch, pdfium: runtime } = pdfium;
  const calls = runtime.wasmExports;
  const show = createShower(pdfium, page);
  const pageAngleDeg = quarterTurnsOf(pdfium, page) * 90;
  const float = (index: number) => runtime.HEAPF32[scratch / 4 + index];
  const double = (index: number) => runtime.HEAPF64[scratch / 8 + index];

  function originOf(index: number, angleDeg: number) {
    calls.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
    return turnPoint(show(double(0), double(1)), -angleDeg);
  }

  function inkHeightOf(index: number) {
    pdfium.FPDFText_GetCharBox(textPage, index, scratch, scratch + 8, scratch + 16, scratch + 24);
    return Math.max(double(1) - double(0), double(3) - double(2));
  }

  function measure(index: number): Box {
    const fontSize = calls.FPDFText_GetFontSize(textPage, index);
    calls.FPDFText_GetMatrix(textPage, index, scratch);
    const emPt = Math.abs(fontSize) * Math.hypot(float(2), float(3));
    const slopeDeg = (Math.atan2(float(1) * fontSize, float(0) * fontSize) * 180) / Math.PI;
    const angleDeg = (Math.round((pageAngleDeg - slopeDeg + 360) * 10) % 3600) / 10;

    calls.FPDFText_GetLooseCharBox(textPage, index, scratch);
    const boundsWidthPt = Math.abs(float(2) - float(0));
    const boundsHeightPt = Math.abs(float(1) - float(3));
    const middle = turnPoint(show((float(0) + float(2)) / 2, (float(1) + float(3)) / 2), -angleDeg);

    const isSideways = (angleDeg - pageAngleDeg) % 180 !== 0;
    let widthPt = isSideways ? boundsHeightPt : boundsWidthPt;
    let heightPt = isSideways ? boundsWidthPt : boundsHeightPt;
    if (angleDeg % 90 !== 0) {
      // Of a slanting box PDFium gives only the upright bounds, whose middle is the box's own.
      const slant = turnPoint({ xPt: 1, yPt: 0 }, angleDeg);
      const spread = Math.abs(slant.xPt) + Math.abs(slant.yPt);
      widthPt = 2 * Math.abs(middle.xPt - originOf(index, angleDeg).xPt);
      heightPt = Math.abs((boundsWidthPt + boundsHeightPt) / spread - widthPt);
    }

    let topPt = middle.yPt - heightPt / 2;
    let bottomPt = topPt + heightPt;
    if (heightPt > emPt * TALLEST_LINE && inkHeightOf(index) < emPt * TALLEST_LINE) {
      const baselinePt = originOf(index, angleDeg).yPt;
      topPt = baselinePt - emPt * USUAL_ASCENT;
      bottomPt = baselinePt + emPt * USUAL_DESCENT;
    }
    const leftPt = middle.xPt - widthPt / 2;
    return { angleDeg, topPt, bottomPt, leftPt, rightPt: leftPt + widthPt };
  }

  const boxes = new Map<number, Box>();
  const boxOf = (index: number) => boxes.get(index) ?? boxes.set(index, measure(index)).get(index)!;
  const pageWidthPt = pdfium.FPDF_GetPageWidthF(page);
  const pageHeightPt = pdfium.FPDF_GetPageHeightF(page);

  return {
    boxOf,
    originOf,
    /** True for a space that is not in the file, and that PDFium has put for a gap. */
    isGuessed: (index: number) => pdfium.FPDFText_IsGenerated(textPage, index) === 1,
    /** As the letters of one ligature do. */
    sharesBox(first: number, second: number) {
      const [a, b] = [boxOf(first), boxOf(second)];
      return a.leftPt === b.leftPt && a.rightPt === b.rightPt && a.topPt === b.topPt;
    },
    /** False for what the page's edge cuts off. */
    isShown(index: number) {
      const { angleDeg, leftPt, rightPt, topPt, bottomPt } = boxOf(index);
      const middle = { xPt: (leftPt + rightPt) / 2, yPt: (topPt + bottomPt) / 2 };
      const { xPt, yPt } = turnPoint(middle, angleDeg);
      const outsidePt = Math.max(-xPt, -yPt, xPt - pageWidthPt, yPt - pageHeightPt);
      return outsidePt <= (bottomPt - topPt) / 4;
    },
  };
}
