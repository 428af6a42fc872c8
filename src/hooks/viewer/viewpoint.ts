import type { Extent } from './pageLayout';

/** A point of the content is on the stage at `point × zoom − scroll`. */
export interface Viewpoint {
  zoom: number;
  scrollX: number;
  scrollY: number;
}

type Range = [least: number, most: number];

// A worklet can call only those that are declared above it.

function within(value: number, [least, most]: Range) {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** What is smaller than the stage is held in its middle. */
function scrollRange(spare: number, footroom: number): Range {
  'worklet';
  const least = Math.min(-spare / 2, 0);
  return [least, Math.max(least, footroom - spare)];
}

export function scrollRanges({ stage, content, footroom }: Extent, zoom: number) {
  'worklet';
  return {
    across: scrollRange(stage.width - content.width * zoom, 0),
    down: scrollRange(stage.height - content.height * zoom, footroom),
  };
}

export function keptInBounds(extent: Extent, viewpoint: Viewpoint): Viewpoint {
  'worklet';
  const zoom = within(viewpoint.zoom, [1, extent.maxZoom]);
  const { across, down } = scrollRanges(extent, zoom);
  return {
    zoom,
    scrollX: within(viewpoint.scrollX, across),
    scrollY: within(viewpoint.scrollY, down),
  };
}

/** Changes the zoom so that what lies at `x`, `y` on the stage stays there. */
export function zoomedAbout(extent: Extent, from: Viewpoint, wanted: number, x: number, y: number) {
  'worklet';
  const zoom = within(wanted, [1, extent.maxZoom]);
  const growth = zoom / from.zoom;
  return keptInBounds(extent, {
    zoom,
    scrollX: (from.scrollX + x) * growth - x,
    scrollY: (from.scrollY + y) * growth - y,
  });
}
