import { describe, expect, it } from 'vitest';

import { layOutImage, layOutPages } from '@/hooks/viewer/pageLayout';
import { parsePageNumber } from '@/hooks/viewer/pageNumber';
import {
  atReadingPlace,
  atTopOfPage,
  currentPageIndex,
  pagesInView,
  readingPlaceOf,
  samePlaceIn,
  withInView,
} from '@/hooks/viewer/pagesInView';
import { keptInBounds, zoomedAbout } from '@/hooks/viewer/viewpoint';

// Pages come out 400 × 600 and slides 400 × 200, with 8 around each.
const STAGE = { width: 416, height: 700 };
const pagesOf = (count: number, heightPt = 900) => Array(count).fill({ widthPt: 600, heightPt });
const book = layOutPages(pagesOf(5000), STAGE, 50);
const slides = layOutPages(pagesOf(10, 300), STAGE, 50);
const at = (scrollY: number, zoom = 1) => ({ zoom, scrollX: 0, scrollY });

describe('the viewpoint', () => {
  it('stops at the start, and at the end with room for the indicator', () => {
    expect(keptInBounds(slides.extent, at(-500)).scrollY).toBe(0);
    expect(keptInBounds(slides.extent, at(1e9)).scrollY).toBe(8 + 10 * 208 - 700 + 50);
  });

  it('holds what is smaller than the stage in its middle', () => {
    expect(keptInBounds(layOutImage(2, STAGE).extent, at(90)).scrollY).toBe(-(700 - 216) / 2);
    expect(keptInBounds(layOutImage(1 / 6, STAGE).extent, at(0)).scrollX).toBe(-(416 - 130) / 2);
  });

  it.each([3, 100])('keeps the point under the fingers when asked for zoom %d', (wanted) => {
    const { zoom, scrollX, scrollY } = zoomedAbout(book.extent, at(2_000_000), wanted, 100, 250);

    expect(zoom).toBe(Math.min(wanted, 8));
    expect([(scrollX + 100) / zoom, (scrollY + 250) / zoom]).toEqual([100, 2_000_250]);
  });

  it('zooms further into a plan than into a letter', () => {
    expect(layOutPages([{ widthPt: 3000, heightPt: 2000 }], STAGE, 0).extent.maxZoom).toBe(30);
  });

  it('keeps the line at the top when the phone is turned', () => {
    const turned = layOutPages(pagesOf(5000), { width: 816, height: 300 }, 50);
    const halfWayDownPage701 = at(8 + 700 * 608 + 300);

    expect(samePlaceIn(turned, book, halfWayDownPage701).scrollY).toBe(8 + 700 * 1208 + 600);
    expect(samePlaceIn(turned, book, at(0)).scrollY).toBe(0);
  });
});

describe('the pages in view', () => {
  it('are those on the stage, and those within reach of it', () => {
    expect(pagesInView(book, at(608 * 100))).toEqual([100, 101]);
    expect(pagesInView(book, at(608 * 100), 700)).toEqual([98, 99, 100, 101, 102]);
    expect(pagesInView(book, at(608 * 100 * 4, 4))).toEqual([100]);
  });

  it('have as the current one the most fully shown, the first at the start and the last at the end', () => {
    expect([200, 300].map((y) => currentPageIndex(book, at(y)))).toEqual([0, 1]);
    expect([0, 100, 1438].map((y) => currentPageIndex(slides, at(y)))).toEqual([0, 1, 9]);
  });

  it.each([1, 2.5, 8])('make a page current by a jump to it at zoom %d', (zoom) => {
    for (const pageIndex of [0, 1, 2500, 4998, 4999]) {
      expect(currentPageIndex(book, atTopOfPage(book, at(0, zoom), pageIndex))).toBe(pageIndex);
    }
  });
});

describe('a typed page number', () => {
  it.each(['12', ' 12 ', '012', '١٢', '۱۲', '१२', '１２'])('reads "%s" as the twelfth', (typed) => {
    expect(parsePageNumber(typed, 12)).toBe(11);
  });

  it.each(['', '0', '13', '-1', '1.5', '1e1', '1 2', 'two'])('refuses "%s"', (typed) => {
    expect(parsePageNumber(typed, 12)).toBeNull();
  });
});

describe('the reading place', () => {
  it('is the same line at any zoom and on any screen', () => {
    const place = readingPlaceOf(book, at(3 * (46 * 608 + 152), 3));
    expect(place).toBe(46.25);
    const wide = layOutPages(pagesOf(5000), { width: 816, height: 300 }, 50);
    expect(atReadingPlace(wide, place)).toEqual(at(46.25 * 1208));
  });

  it('is the last page when the document has grown shorter', () => {
    expect(currentPageIndex(slides, atReadingPlace(slides, 46.25))).toBe(9);
  });
});

describe('a match', () => {
  const match = { left: 100, top: 200, width: 60, height: 12 };

  it('that is in clear view moves nothing', () => {
    expect(withInView(book, at(1000), match)).toEqual(at(1000));
  });

  it('is brought above the keyboard, and in from the side', () => {
    const hidden = { ...match, left: 700, top: 600 };
    expect(withInView(book, at(1000, 3), hidden)).toEqual({ zoom: 3, scrollX: 522, scrollY: 1425 });
  });
});
