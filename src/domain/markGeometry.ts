import type { PageRegion } from './openPdf';
import type { PageSize, PixelSize } from './geometry';
import type { BoxedMark, Mark, PagePoint, Stroke } from './marks';

// Any smaller, and a mark could be neither read nor caught again.
const MIN_SIDE_PT = 12;
const MIN_FONT_SIZE_PT = 4;

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.max(least, Math.min(value, most));
}

function enclose(points: PagePoint[], marginPt: number): PageRegion {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x - marginPt);
    top = Math.min(top, y - marginPt);
    right = Math.max(right, x + marginPt);
    bottom = Math.max(bottom, y + marginPt);
  }
  return { leftPt: left, topPt: top, widthPt: right - left, heightPt: bottom - top };
}

/** Top left, top right, bottom left, bottom right: the order in which PDF readers take them. */
export const cornersOf = ({ leftPt, topPt, widthPt, heightPt }: PageRegion): PagePoint[] => [
  [leftPt, topPt],
  [leftPt + widthPt, topPt],
  [leftPt, topPt + heightPt],
  [leftPt + widthPt, topPt + heightPt],
];

export function boundsOf(mark: Mark): PageRegion {
  if (mark.kind === 'highlight') return enclose(mark.rects.flatMap(cornersOf), 0);
  return mark.kind === 'ink' ? enclose(mark.strokes.flat(), mark.widthPt / 2) : mark.box;
}

const distanceToRegion = ([x, y]: PagePoint, { leftPt, topPt, widthPt, heightPt }: PageRegion) =>
  Math.hypot(x - clamp(x, leftPt, leftPt + widthPt), y - clamp(y, topPt, topPt + heightPt));

function distanceToStroke([x, y]: PagePoint, stroke: Stroke): number {
  return stroke.reduce((nearest, [toX, toY], index) => {
    const [fromX, fromY] = stroke[Math.max(0, index - 1)];
    const [runX, runY] = [toX - fromX, toY - fromY];
    const along = ((x - fromX) * runX + (y - fromY) * runY) / (runX ** 2 + runY ** 2 || 1);
    const share = clamp(along, 0, 1);
    return Math.min(nearest, Math.hypot(x - fromX - share * runX, y - fromY - share * runY));
  }, Infinity);
}

function isWithinReach(mark: Mark, point: PagePoint, reachPt: number): boolean {
  if (mark.kind === 'ink') {
    return mark.strokes.some((one) => distanceToStroke(point, one) <= reachPt + mark.widthPt / 2);
  }
  const regions = mark.kind === 'highlight' ? mark.rects : [mark.box];
  return regions.some((region) => distanceToRegion(point, region) <= reachPt);
}

export const isBoxed = (mark: Mark): mark is BoxedMark => 'box' in mark;

/** Bottom first. Every reader draws annotations over what is in the page. */
export const inPaintOrder = (marks: Mark[]): Mark[] => [
  ...marks.filter(isBoxed),
  ...marks.filter((mark) => !isBoxed(mark)),
];

/** The topmost of one page's marks under a point, or else the topmost within reach of it. */
export function markAt(marks: Mark[], point: PagePoint, reachPt: number): Mark | null {
  const topFirst = inPaintOrder(marks).reverse();
  const within = (pt: number) => topFirst.find((mark) => isWithinReach(mark, point, pt));
  return within(0) ?? within(reachPt) ?? null;
}

export function keepOnPage(box: PageRegion, page: PageSize): PageRegion {
  'worklet';
  const leftPt = clamp(box.leftPt, 0, page.widthPt - box.widthPt);
  return { ...box, leftPt, topPt: clamp(box.topPt, 0, page.heightPt - box.heightPt) };
}

/** Stops at the page's edges. */
export function moveMark<Moved extends BoxedMark>(mark: Moved, by: PagePoint, page: PageSize) {
  'worklet';
  const { box } = mark;
  const moved = { ...box, leftPt: box.leftPt + by[0], topPt: box.topPt + by[1] };
  return { ...mark, box: keepOnPage(moved, page) };
}

/** Scales it from its top left, as far as the page allows. Text keeps its line breaks. */
export function resizeMark<Sized extends BoxedMark>(mark: Sized, factor: number, page: PageSize) {
  'worklet';
  const { box } = mark;
  const least =
    mark.kind === 'text'
      ? MIN_FONT_SIZE_PT / mark.fontSizePt
      : MIN_SIDE_PT / Math.max(box.widthPt, box.heightPt);
  const most = Math.min(page.widthPt / box.widthPt, page.heightPt / box.heightPt);
  const scale = clamp(factor, Math.min(1, least), most);
  const scaled = { ...box, widthPt: box.widthPt * scale, heightPt: box.heightPt * scale };
  const font = mark.kind === 'text' && { fontSizePt: mark.fontSizePt * scale };
  return { ...mark, ...font, box: keepOnPage(scaled, page) };
}

/** The largest box of a picture's proportions in the middle of a region. */
export function fitPicture({ widthPx, heightPx }: PixelSize, within: PageRegion): PageRegion {
  const ptPerPx = Math.min(within.widthPt / widthPx, within.heightPt / heightPx);
  const [widthPt, heightPt] = [widthPx * ptPerPx, heightPx * ptPerPx];
  const leftPt = within.leftPt + (within.widthPt - widthPt) / 2;
  return { leftPt, topPt: within.topPt + (within.heightPt - heightPt) / 2, widthPt, heightPt };
}

/** Skia's path builder is one. */
export interface Pen {
  moveTo(x: number, y: number): unknown;
  lineTo(x: number, y: number): unknown;
  quadTo(controlX: number, controlY: number, x: number, y: number): unknown;
}

// Some readers draw nothing for a line of no length.
const DOT_LENGTH_PT = 0.01;

/** The one curve of a stroke, on screen and in the file: each point bends it between two midpoints. */
export function smoothStroke(stroke: Stroke, pen: Pen): void {
  'worklet';
  const last = stroke.length - 1;
  if (last < 0) return;
  pen.moveTo(stroke[0][0], stroke[0][1]);
  for (let index = 1; index < last; index++) {
    const point = stroke[index];
    const next = stroke[index + 1];
    pen.quadTo(point[0], point[1], (point[0] + next[0]) / 2, (point[1] + next[1]) / 2);
  }
  pen.lineTo(stroke[last][0] + DOT_LENGTH_PT, stroke[last][1]);
}

/** Smoothed strokes as an SVG path. */
export function inkPath(strokes: Stroke[]): string {
  'worklet';
  const steps: string[] = [];
  const pen: Pen = {
    moveTo: (x, y) => steps.push(`M${x} ${y}`),
    lineTo: (x, y) => steps.push(`L${x} ${y}`),
    quadTo: (controlX, controlY, x, y) => steps.push(`Q${controlX} ${controlY} ${x} ${y}`),
  };
  for (const stroke of strokes) smoothStroke(stroke, pen);
  return steps.join('');
}
