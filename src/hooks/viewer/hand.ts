import type { StagePoint } from './placedPage';

/** How a finger that the hand took left it. A second finger cancels, however late it lands. */
export type Release = 'tapped' | 'dragged' | 'cancelled';

/** What one finger does on a stage, apart from scrolling. Every method is a worklet. */
export interface Hand {
  /** A double tap zooms and a long press is heard. Under a tool, both would cost a mark. */
  isReading: boolean;
  /** True takes the finger, which then does not scroll. */
  pressFinger(at: StagePoint): boolean;
  /** The same, after a long press. */
  holdFinger(at: StagePoint): boolean;
  /** `isDrag` is false while the finger is within a tap's tremor of where it landed. */
  moveFinger(to: StagePoint, isDrag: boolean): void;
  releaseFinger(how: Release): void;
  tapFinger(at: StagePoint): void;
}

function decline() {
  'worklet';
  return false;
}

export const EMPTY_HAND: Hand = {
  isReading: true,
  pressFinger: decline,
  holdFinger: decline,
  moveFinger: decline,
  releaseFinger: decline,
  tapFinger: decline,
};
