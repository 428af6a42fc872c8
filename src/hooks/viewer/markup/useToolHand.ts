import { useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import type { BoxedMark, PagePoint, Stroke } from '@/domain/marks';

import type { Hand, Release } from '../hand';
import {
  heldOnPage,
  pageUnder,
  type PlacedPage,
  type StagePoint,
  toPagePoint,
} from '../placedPage';
import type { LiveViewpoint } from '../useViewpoint';
import { useWetInk } from '../useWetInk';
import type { Markup } from './createMarkup';
import type { Touch } from './desk';
import { draggedMark, handleUnder, partUnder } from './grips';
import { useLiveSelection } from './useLiveSelection';

export type ToolHand = ReturnType<typeof useToolHand>;

/** What a finger has hold of. It stays with the page on which it landed. */
type Grip = { page: PlacedPage; from: PagePoint; to: PagePoint } & (
  | { kind: 'ink' | 'highlight' }
  /** `aim` is the place in the text for which the finger stands, as a handle hangs below it. */
  | { kind: 'selection'; aim: PagePoint }
  /** `moved` is kept here, as an earlier edit that lands meanwhile resets the live mark. */
  | { kind: 'mark'; mark: BoxedMark; moved?: BoxedMark; part: 'body' | 'corner' }
);

// In the screen's units.
const TAP_REACH = 10;
const LEAST_INK_STEP = 1.5;

/** Gives a lone finger to the selection's handles, the selected mark or the tool, in that order. */
export function useToolHand(markup: Markup, viewpoint: LiveViewpoint, nearPages: PlacedPage[]) {
  const tool = useStore(markup.store, (state) => state.tool);
  const { liveMark, liveEnds } = useLiveSelection(markup);
  const wetInk = useWetInk();
  const inkPage = useSharedValue<PlacedPage | null>(null);
  const grip = useSharedValue<Grip | null>(null);
  const isDragging = useSharedValue(false);
  const pages = useSharedValue(nearPages);
  useEffect(() => pages.set(nearPages), [pages, nearPages]);

  const hand = useMemo((): Hand => {
    const { read } = viewpoint;
    const { tap, hold, select, putDown, sweep, dropSweep, takeHandle, dragSelection } = markup;
    const { strokes, beginStroke, extendStroke, lastStroke, wipeStroke, letDry } = wetInk;

    const keepStroke = (pageIndex: number, id: number, points: Stroke) =>
      void markup.addStroke(pageIndex, points).then(() => letDry(id));

    const landingOn = (page: PlacedPage, at: StagePoint) => {
      'worklet';
      const from = toPagePoint(page, read(), at);
      return { page, from, to: from };
    };
    const touchOn = (page: PlacedPage, at: StagePoint): Touch => {
      'worklet';
      const point = heldOnPage(page, toPagePoint(page, read(), at));
      return {
        pageIndex: page.pageIndex,
        point,
        reachPt: TAP_REACH / page.unitsPerPt / read().zoom,
      };
    };

    const gripHandle = (at: StagePoint): Grip | null => {
      'worklet';
      const ends = liveEnds.get();
      const page = pages.get().find(({ pageIndex }) => pageIndex === ends?.pageIndex);
      const end = ends && page && handleUnder(page, read(), ends, at);
      if (!end) return null;
      const { top, foot } = ends[end];
      scheduleOnRN(takeHandle, end);
      const aim = [(top.xPt + foot.xPt) / 2, (top.yPt + foot.yPt) / 2] as const;
      return { ...landingOn(page, at), kind: 'selection', aim };
    };
    const gripMark = (at: StagePoint): Grip | null => {
      'worklet';
      const mark = liveMark.get();
      const page = pages.get().find(({ pageIndex }) => pageIndex === mark?.pageIndex);
      const part = mark && page && partUnder(page, read(), mark, at);
      return part ? { ...landingOn(page, at), kind: 'mark', mark, part } : null;
    };
    const gripTool = (at: StagePoint): Grip | null => {
      'worklet';
      const page = pageUnder(pages.get(), read(), at);
      if (!page || (tool !== 'ink' && tool !== 'highlight')) return null;
      const { point } = touchOn(page, at);
      if (tool === 'ink') {
        if (inkPage.get()?.pageIndex !== page.pageIndex) strokes.set([]);
        inkPage.set(page);
        beginStroke(point);
      }
      return { page, from: point, to: point, kind: tool };
    };

    const pressFinger = (at: StagePoint) => {
      'worklet';
      grip.set(gripHandle(at) ?? gripMark(at) ?? gripTool(at));
      return grip.get() !== null;
    };

    const holdFinger = (at: StagePoint) => {
      'worklet';
      const page = pageUnder(pages.get(), read(), at);
      if (!page) return false;
      const landing = landingOn(page, at);
      grip.set({ ...landing, kind: 'selection', aim: landing.from });
      scheduleOnRN(hold, touchOn(page, at));
      return true;
    };

    const moveFinger = (at: StagePoint, isDrag: boolean) => {
      'worklet';
      const held = grip.get();
      if (!held) return;
      const { page, from } = held;
      const point = toPagePoint(page, read(), at);
      const to = heldOnPage(page, point);
      if (held.kind === 'ink') {
        return extendStroke(to, LEAST_INK_STEP / page.unitsPerPt / read().zoom);
      }
      if (!isDrag) return;
      const by = [point[0] - from[0], point[1] - from[1]] as const;
      isDragging.set(true);
      if (held.kind === 'mark') {
        const moved = draggedMark(page, held.mark, held.part, by);
        grip.set({ ...held, moved });
        return liveMark.set(moved);
      }
      grip.set({ ...held, to });
      if (held.kind === 'selection') {
        scheduleOnRN(dragSelection, [held.aim[0] + by[0], held.aim[1] + by[1]] as const);
      } else scheduleOnRN(sweep, { pageIndex: page.pageIndex, point: from }, to, false);
    };

    const releaseFinger = (how: Release) => {
      'worklet';
      const held = grip.get();
      if (!held) return;
      const { pageIndex } = held.page;
      isDragging.set(false);
      if (held.kind === 'ink') {
        const { id, points } = lastStroke();
        if (how === 'cancelled') wipeStroke(id);
        else scheduleOnRN(keepStroke, pageIndex, id, points);
      } else if (held.kind === 'highlight') {
        if (how === 'dragged') scheduleOnRN(sweep, { pageIndex, point: held.from }, held.to, true);
        else scheduleOnRN(dropSweep);
      } else if (held.kind === 'mark') {
        const moved = how === 'dragged' ? held.moved : undefined;
        liveMark.set(moved ?? held.mark);
        if (moved) scheduleOnRN(putDown, moved);
      }
    };

    const tapFinger = (at: StagePoint) => {
      'worklet';
      const held = grip.get();
      // A handle or a corner that was only touched keeps its selection.
      if (held?.kind === 'selection' || (held?.kind === 'mark' && held.part === 'corner')) return;
      const page = pageUnder(pages.get(), read(), at);
      if (page) scheduleOnRN(tap, touchOn(page, at));
      else scheduleOnRN(select, null);
    };

    const isReading = tool === 'select';
    return { isReading, pressFinger, holdFinger, moveFinger, releaseFinger, tapFinger };
  }, [markup, viewpoint, tool, wetInk, inkPage, liveMark, liveEnds, grip, isDragging, pages]);

  return { hand, liveMark, isDragging, wetInk, inkPage };
}
