import { BorderStyle, type IBorderOptions, ShadingType } from 'docx';

import { TWIPS_PER_PT } from '../blocks';
import type { Border } from '../items';
import { within } from '../measures';

export const twips = (lengthPt: number) => Math.round(lengthPt * TWIPS_PER_PT);
/** For a length that the format does not let fall below zero. */
export const extentTwips = (lengthPt: number) => Math.max(0, twips(lengthPt));
export const emus = (lengthPt: number) => Math.round(lengthPt * 12_700);
export const pixels = (lengthPt: number) => (lengthPt * 96) / 72;

export const shadingOf = (fill?: string) =>
  fill ? { type: ShadingType.CLEAR, color: 'auto', fill } : undefined;

/** Its size is in eighths of a point, from 2 to 96. */
export const borderOptionsOf = ({ colour, widthPt }: Border): IBorderOptions => ({
  style: BorderStyle.SINGLE,
  color: colour,
  size: within(Math.round(widthPt * 8), 2, 96),
});
