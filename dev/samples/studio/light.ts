import { blend, dim, tint, type Rgb } from './color';
import { ramp } from './noise';
import type { DeskPoint } from './pinhole';

/** A stick with round ends. A few of them make the outline of a hand. */
type Limb = readonly [fromX: number, fromY: number, toX: number, toY: number, radius: number];

export interface Shadow {
  /** Millimetres outside the outline; negative inside it. */
  outline(xMm: number, yMm: number): number;
  at: DeskPoint;
  turnDeg: number;
  blurMm: number;
  depth: number;
}

export interface Lighting {
  color: Rgb;
  brightestAt: DeskPoint;
  /** How far from there the light has fallen to half. */
  reachMm: number;
  shadow?: Shadow;
}

export const LAMP: Rgb = [1, 0.92, 0.79];
export const AFTERNOON: Rgb = [1, 0.975, 0.93];
export const OVERCAST: Rgb = [0.935, 0.97, 1];

/** What is left in a full shadow comes from the sky, and is bluer. */
const SHADE: Rgb = [0.26, 0.29, 0.37];

function distanceToLimbs(limbs: Limb[], x: number, y: number): number {
  let nearest = Infinity;
  for (const limb of limbs) {
    const spanX = limb[2] - limb[0];
    const spanY = limb[3] - limb[1];
    const offX = x - limb[0];
    const offY = y - limb[1];
    const along = (offX * spanX + offY * spanY) / (spanX * spanX + spanY * spanY);
    const share = Math.min(1, Math.max(0, along));
    const distance = Math.sqrt((offX - spanX * share) ** 2 + (offY - spanY * share) ** 2);
    nearest = Math.min(nearest, distance - limb[4]);
  }
  return nearest;
}

const OPEN_HAND: Limb[] = [
  [0, 0, 0, 22, 39],
  [2, 40, 12, 300, 29],
  [-27, -20, -42, -92, 9],
  [-8, -25, -12, -106, 9.5],
  [11, -25, 17, -98, 9],
  [28, -15, 45, -72, 8],
  [-25, 30, -72, -14, 11],
];

const GRIP: Limb[] = [
  [22, 48, 34, 84, 36],
  [40, 100, 90, 320, 30],
  [-44, 4, 0, 16, 9],
  [-46, 26, 0, 36, 9],
  [-43, 48, 0, 56, 8],
  [50, 44, 46, -6, 10],
];

export const hand: Shadow['outline'] = (x, y) => distanceToLimbs(OPEN_HAND, x, y);

export const heldPhone: Shadow['outline'] = (x, y) => {
  const beside = Math.max(0, Math.abs(x) - 22);
  const beyond = Math.max(0, Math.abs(y) - 60);
  return Math.min(Math.sqrt(beside ** 2 + beyond ** 2) - 15, distanceToLimbs(GRIP, x, y));
};

function shadowDepthAt({ outline, at, turnDeg, blurMm, depth }: Shadow, point: DeskPoint) {
  const sine = Math.sin((turnDeg * Math.PI) / 180);
  const cosine = Math.cos((turnDeg * Math.PI) / 180);
  const x = point[0] - at[0];
  const y = point[1] - at[1];
  return depth * ramp(blurMm, -blurMm, outline(x * cosine + y * sine, y * cosine - x * sine));
}

export function lightAt({ color, brightestAt, reachMm, shadow }: Lighting, point: DeskPoint): Rgb {
  const squaredMm = (point[0] - brightestAt[0]) ** 2 + (point[1] - brightestAt[1]) ** 2;
  const light = dim(color, 1 / (1 + squaredMm / reachMm ** 2));
  return shadow ? blend(light, tint(light, SHADE), shadowDepthAt(shadow, point)) : light;
}
