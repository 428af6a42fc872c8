import type { PhotoPoint, PixelSize } from '@/domain/geometry';

/** Millimetres from the middle of the sheet, rightwards and down the page. */
export type DeskPoint = readonly [xMm: number, yMm: number];
type Vector = readonly [x: number, y: number, z: number];

export interface Pose {
  /** What the middle of the photo shows. */
  aim: DeskPoint;
  distanceMm: number;
  pitchDeg: number;
  yawDeg: number;
  rollDeg: number;
}

/** A phone's main camera sees what a 26 mm lens does on film with a diagonal of 43.3 mm. */
const FOCAL_LENGTH_PER_DIAGONAL = 26 / 43.3;

function turn(first: number, second: number, degrees: number) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return [first * cosine - second * sine, first * sine + second * cosine] as const;
}

function toCameraAxes([x, y, z]: Vector, pose: Pose): Vector {
  [x, y] = turn(x, y, pose.rollDeg);
  [z, y] = turn(z, y, pose.pitchDeg);
  [z, x] = turn(z, x, pose.yawDeg);
  return [x, y, z];
}

/** An ideal camera with its centre in the middle, so a sheet's proportions can be recovered. */
export function createPinhole(pose: Pose, { widthPx, heightPx }: PixelSize) {
  const focalPx = Math.hypot(widthPx, heightPx) * FOCAL_LENGTH_PER_DIAGONAL;
  const { aim, distanceMm } = pose;
  const right = toCameraAxes([1, 0, 0], pose);
  const down = toCameraAxes([0, 1, 0], pose);
  const inward = toCameraAxes([0, 0, 1], pose);

  return {
    toPhoto([xMm, yMm]: DeskPoint): PhotoPoint {
      const [x, y, z] = toCameraAxes([xMm - aim[0], yMm - aim[1], 0], pose);
      const pxPerMm = focalPx / (z + distanceMm);
      return [0.5 + (x * pxPerMm) / widthPx, 0.5 + (y * pxPerMm) / heightPx];
    },

    /** Where a pixel's ray passes at this height above the desk. */
    toDesk(xPx: number, yPx: number, heightMm = 0): DeskPoint {
      const x = (xPx - widthPx / 2) / focalPx;
      const y = (yPx - heightPx / 2) / focalPx;
      const depthMm =
        (distanceMm * inward[2] - heightMm) / (x * inward[0] + y * inward[1] + inward[2]);
      const beyondAimMm = depthMm - distanceMm;
      return [
        aim[0] + depthMm * (x * right[0] + y * right[1]) + beyondAimMm * right[2],
        aim[1] + depthMm * (x * down[0] + y * down[1]) + beyondAimMm * down[2],
      ];
    },
  };
}
