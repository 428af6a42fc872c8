import { useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Box } from '@/domain/drawing';
import { TOUCH_TARGET } from '@/theme/metrics';

import { EMPTY_HAND, type Hand } from '../../viewer/hand';
import type { StagePoint } from '../../viewer/placedPage';
import type { LiveViewpoint } from '../../viewer/useViewpoint';
import { type GridLayout, sheetPointAt, tracksOf } from './gridLayout';
import type { SheetDesk } from './sheetDesk';

// A handle that is dragged this near to the stage's edge scrolls the sheet.
const EDGE = 32;
// A handle must go this far into a cell to take it in, as no drag is quite straight.
const SLACK_PT = 7;

function pastEdge(at: number, length: number) {
  'worklet';
  return (Math.min(0, at - EDGE) + Math.max(0, at - length + EDGE)) / 2;
}

/** A tap chooses a cell, and dragging the handle at the corner of `handled` stretches the choice. */
export function useGridHand(
  desk: SheetDesk,
  layout: GridLayout,
  viewpoint: LiveViewpoint,
  handled: Box | null,
) {
  const handledBox = useSharedValue(handled);
  useEffect(() => handledBox.set(handled), [handledBox, handled]);
  // From the finger to the corner that it holds.
  const aim = useSharedValue({ xPt: 0, yPt: 0 });

  return useMemo((): Hand => {
    const { read, moveTo } = viewpoint;
    const { tapAt, stretchTo } = desk;

    const pressFinger = (at: StagePoint) => {
      'worklet';
      const box = handledBox.get();
      if (!box) return false;
      const point = sheetPointAt(layout, read(), at);
      const xPt = box.leftPt + box.widthPt - point.xPt;
      const yPt = box.topPt + box.heightPt - point.yPt;
      aim.set({ xPt, yPt });
      return Math.hypot(xPt, yPt) * tracksOf(layout, read()).unitsPerPt <= TOUCH_TARGET / 2;
    };
    const moveFinger = (to: StagePoint, isDrag: boolean) => {
      'worklet';
      if (!isDrag) return;
      const { zoom, scrollX, scrollY } = read();
      const { width, height } = layout.extent.stage;
      moveTo({
        zoom,
        scrollX: scrollX + pastEdge(to.x, width),
        scrollY: scrollY + pastEdge(to.y, height),
      });
      const { xPt, yPt } = sheetPointAt(layout, read(), to);
      scheduleOnRN(stretchTo, xPt + aim.get().xPt - SLACK_PT, yPt + aim.get().yPt - SLACK_PT);
    };
    const tapFinger = (at: StagePoint) => {
      'worklet';
      const { xPt, yPt } = sheetPointAt(layout, read(), at);
      scheduleOnRN(tapAt, xPt, yPt);
    };
    return { ...EMPTY_HAND, isReading: false, pressFinger, moveFinger, tapFinger };
  }, [desk, layout, viewpoint, handledBox, aim]);
}
