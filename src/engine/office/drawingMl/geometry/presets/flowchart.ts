import { penAt } from '../pen';
import {
  oval,
  polygon,
  polyline,
  type Presets,
  rectangle,
  stretched,
  strokeOnly,
  transposed,
  mirrored,
  upended,
} from './kit';
import { POLYGONS } from './polygons';
import { RECTANGLES } from './rectangles';

const SQUARE = rectangle(0, 0, 1, 1);
const CIRCLE = oval(0.5, 0.5, 0.5);
// Where the square's diagonals cross the circle.
const [NEAR, FAR] = [0.146, 0.854];
const IN_CIRCLE = [NEAR, NEAR, FAR, FAR] as const;
const SIXTH = 1 / 6;

const sheet = (right: number, top: number, foot: number) =>
  penAt(0, top)
    .line(right, top, right, foot)
    .curve(right / 2, foot, right / 2, 1.1, 0, 0.94)
    .close();

/** What shows of a sheet that lies behind another, whose top right corner is at x and y. */
const sheetBehind = (left: number, x: number, y: number, foot: number) =>
  polygon(left, y, left, y - 0.085, x + 0.07, y - 0.085, x + 0.07, foot, x, foot, x, y);

const extract = stretched([0.25, 0.5, 0.75, 1], polygon(0, 1, 0.5, 0, 1, 1));

const drum = stretched(
  [SIXTH, 0, 4 * SIXTH, 1],
  penAt(1 - SIXTH, 0)
    .arc(SIXTH, 0.5, 270, 180)
    .line(SIXTH, 1)
    .arc(SIXTH, 0.5, 90, 180)
    .close(),
  strokeOnly(
    penAt(1 - SIXTH, 1)
      .arc(SIXTH, 0.5, 90, 180)
      .end(),
  ),
);

export const FLOWCHART: Presets = {
  flowChartProcess: RECTANGLES.rect,
  flowChartAlternateProcess: (size) => RECTANGLES.roundRect(size),
  flowChartDecision: POLYGONS.diamond,
  flowChartInputOutput: stretched([0.2, 0, 0.8, 1], polygon(0, 1, 0.2, 0, 1, 0, 0.8, 1)),
  flowChartPredefinedProcess: stretched(
    [0.125, 0, 0.875, 1],
    SQUARE,
    strokeOnly(polyline(0.125, 0, 0.125, 1), polyline(0.875, 0, 0.875, 1)),
  ),
  flowChartInternalStorage: stretched(
    [0.125, 0.125, 1, 1],
    SQUARE,
    strokeOnly(polyline(0.125, 0, 0.125, 1), polyline(0, 0.125, 1, 0.125)),
  ),
  flowChartDocument: stretched([0, 0, 1, 0.8], sheet(1, 0, 0.8)),
  flowChartMultidocument: stretched(
    [0, 0.17, 0.86, 0.83],
    sheet(0.86, 0.17, 0.83),
    sheetBehind(0.07, 0.86, 0.17, 0.75),
    sheetBehind(0.14, 0.93, 0.085, 0.67),
  ),
  flowChartTerminator: stretched(
    [0.047, NEAR, 0.953, FAR],
    penAt(0.84, 0).arc(0.16, 0.5, 270, 180).line(0.16, 1).arc(0.16, 0.5, 90, 180).close(),
  ),
  flowChartPreparation: stretched(
    [0.2, 0, 0.8, 1],
    polygon(0, 0.5, 0.2, 0, 0.8, 0, 1, 0.5, 0.8, 1, 0.2, 1),
  ),
  flowChartManualInput: stretched([0, 0.2, 1, 1], polygon(0, 0.2, 1, 0, 1, 1, 0, 1)),
  flowChartManualOperation: stretched([0.2, 0, 0.8, 1], polygon(0, 0, 1, 0, 0.8, 1, 0.2, 1)),
  flowChartConnector: stretched(IN_CIRCLE, CIRCLE),
  flowChartOffpageConnector: stretched([0, 0, 1, 0.8], polygon(0, 0, 1, 0, 1, 0.8, 0.5, 1, 0, 0.8)),
  flowChartPunchedCard: stretched([0, 0.2, 1, 1], polygon(0, 0.2, 0.2, 0, 1, 0, 1, 1, 0, 1)),
  flowChartPunchedTape: stretched(
    [0, 0.2, 1, 0.8],
    penAt(0, 0.1)
      .arc(0.25, 0.1, 180, -180)
      .arc(0.25, 0.1, 180, 180)
      .line(1, 0.9)
      .arc(0.25, 0.1, 0, -180)
      .arc(0.25, 0.1, 0, 180)
      .close(),
  ),
  flowChartSummingJunction: stretched(
    IN_CIRCLE,
    CIRCLE,
    strokeOnly(polyline(NEAR, NEAR, FAR, FAR), polyline(FAR, NEAR, NEAR, FAR)),
  ),
  flowChartOr: stretched(
    IN_CIRCLE,
    CIRCLE,
    strokeOnly(polyline(0.5, 0, 0.5, 1), polyline(0, 0.5, 1, 0.5)),
  ),
  flowChartCollate: stretched([0.25, 0.25, 0.75, 0.75], polygon(0, 0, 1, 0, 0, 1, 1, 1)),
  flowChartSort: stretched(
    [0.25, 0.25, 0.75, 0.75],
    polygon(0, 0.5, 0.5, 0, 1, 0.5),
    polygon(0, 0.5, 0.5, 1, 1, 0.5),
  ),
  flowChartExtract: extract,
  flowChartMerge: upended(extract),
  flowChartOfflineStorage: stretched(
    [0.25, 0, 0.75, 0.5],
    polygon(0, 0, 1, 0, 0.5, 1),
    strokeOnly(polyline(0.4, 0.8, 0.6, 0.8)),
  ),
  flowChartOnlineStorage: stretched(
    [SIXTH, 0, 1 - SIXTH, 1],
    penAt(1, 0).arc(SIXTH, 0.5, 270, -180).line(SIXTH, 1).arc(SIXTH, 0.5, 90, 180).close(),
  ),
  flowChartDelay: stretched(
    [0, NEAR, FAR, FAR],
    penAt(0.5, 0).arc(0.5, 0.5, 270, 180).line(0, 1, 0, 0).close(),
  ),
  flowChartMagneticTape: stretched(
    IN_CIRCLE,
    penAt(0.5, 1).arc(0.5, 0.5, 90, 315).line(1, FAR, 1, 1).close(),
  ),
  flowChartMagneticDrum: drum,
  flowChartMagneticDisk: transposed(mirrored(drum)),
  flowChartDisplay: stretched(
    [SIXTH, 0, 1 - SIXTH, 1],
    penAt(1 - SIXTH, 0)
      .arc(SIXTH, 0.5, 270, 180)
      .line(SIXTH, 1, 0, 0.5, SIXTH, 0)
      .close(),
  ),
};
