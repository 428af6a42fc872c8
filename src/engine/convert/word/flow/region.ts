import type { Flowed, Region } from './types';

/** A region of its own, with no end. */
export const openRegion = (widthPt: number): Region => ({
  leftPt: 0,
  widthPt,
  topPt: 0,
  bottomPt: Infinity,
  sheet: undefined,
  obstacles: [],
  mustAdvance: true,
  footnotesPt: undefined,
  references: [],
});

export const bottomWithSpace = ({ bottomPt, afterPt }: Flowed) => bottomPt + afterPt;
