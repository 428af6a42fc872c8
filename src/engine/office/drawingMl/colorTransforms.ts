import type { Color } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { alphaOf, colorOf, rgbOf } from '../../drawing/colors';
import type { XmlElement } from '../xml/tree';
import { degreesAttribute, shareAttribute } from './units';

/** Three shares from 0 to 1. A hue is a share of the full turn. */
type Triple = number[];

const toLinear = (share: number) =>
  share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
export const fromLinear = (share: number) =>
  share <= 0.0031308 ? share * 12.92 : 1.055 * share ** (1 / 2.4) - 0.055;

export const colorFromShares = ([red, green, blue]: Triple, alpha = 1) =>
  colorOf(red * 255, green * 255, blue * 255, alpha);

export const GREY_WEIGHTS = [0.299, 0.587, 0.114];

export function toHsl([red, green, blue]: Triple): Triple {
  const most = Math.max(red, green, blue);
  const least = Math.min(red, green, blue);
  const [range, lightness] = [most - least, (most + least) / 2];
  if (range < 1e-9) return [0, 0, lightness];
  let sixths = (red - green) / range + 4;
  if (most === red) sixths = (green - blue) / range + 6;
  else if (most === green) sixths = (blue - red) / range + 2;
  return [(sixths % 6) / 6, range / (1 - Math.abs(2 * lightness - 1)), lightness];
}

/** Office lets saturation pass 1, and cuts off the channels instead. */
export function fromHsl([hue, saturation, lightness]: Triple): Triple {
  const level = clamp(lightness, 0, 1);
  const reach = Math.max(0, saturation) * Math.min(level, 1 - level);
  return [0, 8, 4].map((start) => {
    const twelfths = (start + (hue - Math.floor(hue)) * 12) % 12;
    return clamp(level - reach * clamp(Math.min(twelfths - 3, 9 - twelfths), -1, 1), 0, 1);
  });
}

const inLinearLight = (rgb: Triple, change: (share: number, channel: number) => number) =>
  rgb.map((share, channel) => fromLinear(clamp(change(toLinear(share), channel), 0, 1)));

const HSL_CHANNELS = ['hue', 'sat', 'lum'];
const RGB_CHANNELS = ['red', 'green', 'blue'];

/** `lumMod` multiplies, `lumOff` adds and `lum` sets, and so for every channel. */
function changed(tag: string, present: number, amount: number): number {
  if (tag.endsWith('Mod')) return present * amount;
  return tag.endsWith('Off') ? present + amount : amount;
}

function transformed(rgb: Triple, tag: string, amount: number): Triple {
  const name = tag.replace(/Mod$|Off$/, '');
  const change = (channels: string[]) => (share: number, channel: number) =>
    channels[channel] === name ? changed(tag, share, amount) : share;
  if (HSL_CHANNELS.includes(name)) return fromHsl(toHsl(rgb).map(change(HSL_CHANNELS)));
  if (RGB_CHANNELS.includes(name)) return inLinearLight(rgb, change(RGB_CHANNELS));
  switch (tag) {
    case 'tint':
      return inLinearLight(rgb, (share) => 1 - (1 - share) * amount);
    case 'shade':
      return inLinearLight(rgb, (share) => share * amount);
    case 'inv':
      return inLinearLight(rgb, (share) => 1 - share);
    case 'comp':
      return transformed(rgb, 'hueOff', 0.5);
    case 'gray':
      return rgb.map(() => rgb.reduce((sum, share, at) => sum + share * GREY_WEIGHTS[at], 0));
    case 'gamma':
      return rgb.map(fromLinear);
    case 'invGamma':
      return rgb.map(toLinear);
    default:
      return rgb;
  }
}

/** Applies the children of a colour element, in their order. */
export function withTransforms(color: Color, transforms: readonly XmlElement[]): Color {
  if (transforms.length === 0) return color;
  let rgb = rgbOf(color);
  let alpha = alphaOf(color);
  for (const transform of transforms) {
    const { tag } = transform;
    const amount =
      tag === 'hue' || tag === 'hueOff'
        ? (degreesAttribute(transform, 'val') ?? 0) / 360
        : (shareAttribute(transform, 'val') ?? 0);
    if (tag.startsWith('alpha')) alpha = clamp(changed(tag, alpha, amount), 0, 1);
    else rgb = transformed(rgb, tag, amount);
  }
  return colorFromShares(rgb, alpha);
}
