import { useLayoutEffect, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import type { Box } from '@/domain/drawing';
import type { SheetView } from '@/domain/sheetLook';

import { useLiveViewpoint } from '../../viewer/useViewpoint';
import { keptInBounds, type Viewpoint } from '../../viewer/viewpoint';
import { fromSheetStart, type GridLayout, revealing, tracksOf, USUAL_ZOOM } from './gridLayout';

const AT_THE_START: Viewpoint = { zoom: USUAL_ZOOM, scrollX: 0, scrollY: 0 };

interface Shown {
  view: SheetView;
  layout: GridLayout;
  /** The chosen cell. It is brought into view when `choice` changes. */
  area: Box | null;
  choice: unknown;
  isTyping: boolean;
}

/** Rows above may have grown to fit their text, and the first row in view must not move for that. */
function samePlace(before: Shown, now: Shown, from: Viewpoint): Viewpoint {
  const { unitsPerPt } = tracksOf(before.layout, from);
  const row = before.view.rows.lineAt(from.scrollY / unitsPerPt);
  const shiftPt = now.view.rows.startOf(row) - before.view.rows.startOf(row);
  const moved = {
    ...fromSheetStart(before.layout, from),
    scrollY: from.scrollY + shiftPt * unitsPerPt,
  };
  return keptInBounds(now.layout.extent, fromSheetStart(now.layout, moved));
}

const isApart = (one: Viewpoint, other: Viewpoint) =>
  Math.hypot(one.scrollX - other.scrollX, one.scrollY - other.scrollY) > 0.5;

/** A new size must not undo a scroll away from the cell, unless the user is typing in it. */
function needsRevealing(before: Shown, now: Shown, from: Viewpoint) {
  if (now.choice !== before.choice) return true;
  if (now.layout.extent.stage === before.layout.extent.stage || !before.area) return false;
  return now.isTyping || !isApart(revealing(before.layout, from, before.area), from);
}

/** Where a tab was left, and what was chosen on it then. */
export interface Bookmark {
  viewpoint: Viewpoint;
  choice: unknown;
}

export function useGridViewpoint(now: Shown, bookmarks: Map<number, Bookmark>, sheet: number) {
  const { layout, area, choice } = now;
  const bookmark = bookmarks.get(sheet);
  const left = fromSheetStart(layout, bookmark?.viewpoint ?? AT_THE_START);
  const start = area && bookmark?.choice !== choice ? revealing(layout, left, area) : left;
  const viewpoint = useLiveViewpoint(layout.extent, keptInBounds(layout.extent, start));
  const shown = useRef(now);

  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = now;
    const from = viewpoint.read();
    const kept = samePlace(before, now, from);
    if (isApart(kept, from)) scheduleOnUI(viewpoint.moveTo, kept);
    if (!area || !needsRevealing(before, now, from)) return;
    const wanted = revealing(layout, kept, area);
    if (isApart(wanted, kept)) scheduleOnUI(viewpoint.glideTo, wanted);
  });

  useLayoutEffect(
    () => () => {
      const last = shown.current;
      bookmarks.set(sheet, {
        viewpoint: fromSheetStart(last.layout, viewpoint.read()),
        choice: last.choice,
      });
    },
    [bookmarks, sheet, viewpoint],
  );

  return viewpoint;
}
