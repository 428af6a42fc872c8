import type { Rules, TextLook } from '@/domain/word';

import { BLACK, rgbOf, WHITE } from '../../../../drawing/colors';
import { type Borders, SIDES } from '../../format/paint';
import type { RunFormat } from '../../format/run';
import { emphasisOf } from '../edits/emphasis';

// Word turns automatic text white on a ground about this dark.
const DARK = 0.38;
const LEAST_DIFFERENCE = 0.12;

function lightnessOf(color: string) {
  const [red, green, blue] = rgbOf(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** White text may lie on a picture or a shape that the editor shows somewhere else. */
function inkOn(ground: string, stated: string | null): string {
  const lightness = lightnessOf(ground);
  if (stated && Math.abs(lightnessOf(stated) - lightness) >= LEAST_DIFFERENCE) return stated;
  return lightness < DARK ? WHITE : BLACK;
}

/** `under` is the shading of the paragraph or its cell. */
export function lookOf(format: RunFormat, under: string | null, isInserted = false): TextLook {
  const ground = format.highlight ?? format.shading;
  return {
    ...emphasisOf(format),
    family: format.isRightToLeft ? format.complexFont : format.font,
    sizePt: format.isRightToLeft ? format.complexSizePt : format.sizePt,
    isStruck: format.isStruck || format.isDoubleStruck,
    isCaps: format.isCaps,
    isInserted,
    color: inkOn(ground ?? under ?? WHITE, format.color),
    ground: ground === (under ?? WHITE) ? null : ground,
  };
}

export function rulesOf(borders: Borders): Rules {
  const rules: Rules = {};
  for (const side of SIDES) if (borders[side]?.widthPt) rules[side] = borders[side];
  return rules;
}
