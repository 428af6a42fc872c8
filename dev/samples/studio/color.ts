import { mix } from './noise';

/** From 0 to 255, or shares of full strength where it describes light. */
export type Rgb = readonly [red: number, green: number, blue: number];

export const blend = (from: Rgb, to: Rgb, share: number): Rgb => [
  mix(from[0], to[0], share),
  mix(from[1], to[1], share),
  mix(from[2], to[2], share),
];

export const dim = (color: Rgb, share: number): Rgb => [
  color[0] * share,
  color[1] * share,
  color[2] * share,
];

export const tint = (color: Rgb, shares: Rgb): Rgb => [
  color[0] * shares[0],
  color[1] * shares[1],
  color[2] * shares[2],
];
