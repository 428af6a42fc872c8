import type { Color } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { rgbOf, WHITE } from '../../../../drawing/colors';
import { colorFromShares } from '../../../drawingMl/colorTransforms';
import {
  attribute,
  child,
  children,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../../../xml/tree';
import type { Palette } from '../styles/palette';
import { formulaOfThreshold, type Outcome, type Rule, type Surroundings } from './rule';

interface Scale {
  xml: XmlElement;
  /** The same element as Excel 2010 extends it. */
  later: XmlElement | undefined;
  thresholds: number[];
  palette: Palette;
}

type Grader = (value: number) => Outcome;

function percentile(numbers: Float64Array, share: number): number {
  const place = clamp(share, 0, 1) * (numbers.length - 1);
  const below = numbers[Math.floor(place)];
  return below + (numbers[Math.ceil(place)] - below) * (place % 1);
}

function thresholdOf(xml: XmlElement, numbers: Float64Array, around: Surroundings): number {
  const [least, most] = [numbers[0], numbers[numbers.length - 1]];
  const given = () => Number(around.calculate(formulaOfThreshold(xml) || '0'));
  switch (attribute(xml, 'type')) {
    case 'min':
      return least;
    case 'max':
      return most;
    case 'autoMin':
      return Math.min(0, least);
    case 'autoMax':
      return Math.max(0, most);
    case 'percent':
      return least + ((most - least) * given()) / 100;
    case 'percentile':
      return percentile(numbers, given() / 100);
    default:
      return given();
  }
}

const shareBetween = (value: number, from: number, to: number) =>
  to > from ? clamp((value - from) / (to - from), 0, 1) : Number(value >= to);

function colorScale({ xml, thresholds, palette }: Scale): Grader {
  const colors = thresholds.map((_, at) =>
    rgbOf(palette.read(children(xml, 'color')[at]) ?? WHITE),
  );
  const outcomes = new Map<Color, Outcome>();
  return (value) => {
    const step = thresholds.length > 2 && value > thresholds[1] ? 1 : 0;
    const share = shareBetween(value, thresholds[step], thresholds[step + 1]);
    const fill = colorFromShares(
      colors[step].map((from, at) => from + (colors[step + 1][at] - from) * share),
    );
    if (!outcomes.has(fill)) outcomes.set(fill, { accent: { fill } });
    return outcomes.get(fill)!;
  };
}

function dataBar({ xml, later, thresholds: [least, most], palette }: Scale): Grader {
  const full = later ?? xml;
  const colorOf = (tag: string) => palette.read(child(full, tag) ?? child(xml, tag));
  const color = colorOf('color') ?? colorOf('fillColor') ?? WHITE;
  const rim = flagAttribute(full, 'border') ? colorOf('borderColor') : undefined;
  const below = {
    color: colorOf('negativeFillColor') ?? color,
    rim: rim && (colorOf('negativeBorderColor') ?? rim),
  };
  const shortest = (numberAttribute(full, 'minLength') ?? 10) / 100;
  const longest = (numberAttribute(full, 'maxLength') ?? 90) / 100;
  const axis = child(full, 'axisColor') ? attribute(full, 'axisPosition') : 'none';
  const reach = Math.max(-least, most);
  const [from, to] = axis === 'middle' ? [-reach, reach] : [least, most];
  const hasAxis = axis !== 'none' && from < 0;
  const isFaded = flagAttribute(full, 'gradient') ?? true;
  const hidesValue = flagAttribute(xml, 'showValue') === false;

  return (value) => {
    const share = to === 0 && from === 0 ? 0 : shareBetween(value, from, to);
    const ends = hasAxis
      ? { from: shareBetween(0, from, to), to: share }
      : { from: 0, to: shortest + share * (longest - shortest) };
    return { bar: { ...ends, ...(value < 0 ? below : { color, rim }), isFaded }, hidesValue };
  };
}

function iconSet({ xml, thresholds }: Scale): Grader {
  const takesEqual = children(xml, 'cfvo').map((one) => flagAttribute(one, 'gte') ?? true);
  const outcomes = thresholds.map((_, at): Outcome => {
    const own = children(xml, 'cfIcon')[at];
    const set = attribute(own ?? xml, 'iconSet') ?? '3TrafficLights1';
    const hidesValue = flagAttribute(xml, 'showValue') === false;
    return { icon: { set, index: numberAttribute(own, 'iconId') ?? at }, hidesValue };
  });
  if (flagAttribute(xml, 'reverse')) outcomes.reverse();
  return (value) => {
    let at = thresholds.length - 1;
    while (at > 0 && !(takesEqual[at] ? value >= thresholds[at] : value > thresholds[at])) at--;
    return outcomes[at];
  };
}

const GRADERS = new Map(Object.entries({ colorScale, dataBar, iconSet }));

export const isScale = ({ type }: Rule) => GRADERS.has(type);

/** For a rule that shows where each number lies among the others. Undefined if it cannot be followed. */
export async function graderOf(rule: Rule, around: Surroundings, palette: Palette) {
  const [xml, later] = [child(rule.xml, rule.type), child(rule.extension, rule.type)];
  const numbers = await around.numbers();
  const thresholds = children(later ?? xml, 'cfvo').map((one) => thresholdOf(one, numbers, around));
  if (!xml || thresholds.length < 2 || thresholds.some(Number.isNaN)) return undefined;
  return GRADERS.get(rule.type)?.({ xml, later, thresholds, palette });
}
