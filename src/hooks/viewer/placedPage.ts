import type { PageRegion } from '@/domain/openPdf';
import type { PageSize } from '@/domain/geometry';
import type { PagePoint } from '@/domain/marks';
import type { Size } from '@/utils/fit';

import type { Frame, PageLayout } from './pageLayout';
import type { Viewpoint } from './viewpoint';

/** All that is needed to go between one page's points and the stage. */
export interface PlacedPage extends PageSize {
  pageIndex: number;
  left: number;
  top: number;
  /** The page's scale at zoom 1. */
  unitsPerPt: number;
}

export interface StagePoint {
  x: number;
  y: number;
}

export function placePage(layout: PageLayout, pages: PageSize[], pageIndex: number): PlacedPage {
  const { left, top, width } = layout.frames[pageIndex];
  const { widthPt, heightPt } = pages[pageIndex];
  return { pageIndex, left, top, widthPt, heightPt, unitsPerPt: width / widthPt };
}

export function toPagePoint(page: PlacedPage, view: Viewpoint, { x, y }: StagePoint): PagePoint {
  'worklet';
  return [
    ((x + view.scrollX) / view.zoom - page.left) / page.unitsPerPt,
    ((y + view.scrollY) / view.zoom - page.top) / page.unitsPerPt,
  ];
}

export function toStagePoint(page: PlacedPage, view: Viewpoint, point: PagePoint): StagePoint {
  'worklet';
  return {
    x: (page.left + point[0] * page.unitsPerPt) * view.zoom - view.scrollX,
    y: (page.top + point[1] * page.unitsPerPt) * view.zoom - view.scrollY,
  };
}

export function toStageFrame(page: PlacedPage, view: Viewpoint, region: PageRegion): Frame {
  'worklet';
  const { x, y } = toStagePoint(page, view, [region.leftPt, region.topPt]);
  const scale = page.unitsPerPt * view.zoom;
  return { left: x, top: y, width: region.widthPt * scale, height: region.heightPt * scale };
}

export function pageUnder(pages: PlacedPage[], view: Viewpoint, at: StagePoint) {
  'worklet';
  return pages.find((page) => {
    const yPt = toPagePoint(page, view, at)[1];
    return yPt >= 0 && yPt <= page.heightPt;
  });
}

export function heldOnPage(page: PageSize, point: PagePoint): PagePoint {
  'worklet';
  // Hundredths are finer than any screen or printer, and keep a stroke small to store.
  const held = (valuePt: number, mostPt: number) =>
    Math.round(Math.min(Math.max(valuePt, 0), mostPt) * 100) / 100;
  return [held(point[0], page.widthPt), held(point[1], page.heightPt)];
}

export const regionBetween = ([fromX, fromY]: PagePoint, [toX, toY]: PagePoint): PageRegion => ({
  leftPt: Math.min(fromX, toX),
  topPt: Math.min(fromY, toY),
  widthPt: Math.abs(toX - fromX),
  heightPt: Math.abs(toY - fromY),
});

/** The part of a page that is on the stage. */
export function shownRegion(page: PlacedPage, view: Viewpoint, stage: Size): PageRegion {
  const corner = (x: number, y: number) => heldOnPage(page, toPagePoint(page, view, { x, y }));
  return regionBetween(corner(0, 0), corner(stage.width, stage.height));
}
