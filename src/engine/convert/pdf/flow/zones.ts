// Decides whether things that stand side by side are columns, a table, or only lines with tabs.
import { grown, heightOf, sharedHeight, widthOf } from '@/utils/pageBoxes';

import { MOST_COLUMNS } from '../blocks';
import { isSegment, type Item, type Segment } from '../items';
import { createFinder, cutBefore, isNear, medianOf } from '../measures';
import { LETTER, startsCapital, startsSmall } from '../read/scripts';
import { isMarker } from './markers';
import { type Bundle, findChannels, joinBundles, slicesOf, stripsOf } from './strips';

export interface Zone {
  slices: Bundle[];
  /** One for columns. */
  rows: Item[][];
  isColumns: boolean;
}

// All in ems of the text around.
const NARROWEST_GUTTER = 0.65;
const PARAGRAPH_GAP = 0.7;
const SECTION_GAP = 2;
const NARROWEST_COLUMN = 8;
const WIDEST_PITCH = 2.6;
const CLEAR_GAP = 0.25;
const SAME_LINE = 0.4;
const NEXT_LINE = 0.8;
const LEAST_DATA_ROWS = 3;
const LEAST_DATA_COLUMNS = 3;

/** The lines of a slice that carry on a sentence from the line above. */
function findRunOns(slice: Bundle): Segment[] {
  const segments = slice.items.filter(isSegment);
  const findFull = createFinder(
    segments.filter(
      (one) =>
        widthOf(one) > widthOf(slice) * 0.6 &&
        (one.pieces.length > 1 || widthOf(one) > one.sizePt * NARROWEST_COLUMN),
    ),
  );
  return segments.filter((segment) => {
    const { pieces, sizePt, baselinePt } = segment;
    const { text } = pieces[0];
    const isCaseless = LETTER.test(text[0]) && !startsCapital(text);
    const mayRunOn =
      startsSmall(text) || (isCaseless && widthOf(slice) > sizePt * NARROWEST_COLUMN);
    if (!mayRunOn || isMarker(text)) return false;
    return findFull(grown(segment, 0, sizePt * (WIDEST_PITCH - 1))).some(
      (above) => above.baselinePt < baselinePt - sizePt / 2 && isNear(above.sizePt, sizePt, 1),
    );
  });
}

/** True where two things are beside each other and cannot share a line. */
function clash(a: Item, b: Item) {
  if (a.kind !== 'text' || b.kind !== 'text') return sharedHeight(a, b) > 2;
  const emPt = Math.min(a.sizePt, b.sizePt);
  const stepPt = Math.abs(a.baselinePt - b.baselinePt);
  return (
    stepPt > emPt * SAME_LINE && stepPt < (a.baselinePt > b.baselinePt ? a : b).sizePt * NEXT_LINE
  );
}

const acrossPage = (item: Item) => grown(item, Infinity, 0);

/** The bullets or numbers of a list belong with its items. */
function withMarkersJoined(slices: Bundle[], emPt: number) {
  const holdsMarkers = ({ items }: Bundle) =>
    items.every((one) => isSegment(one) && one.pieces.length === 1 && isMarker(one.pieces[0].text));
  return cutBefore(
    slices,
    (slice, before) => !holdsMarkers(before) || slice.leftPt - before.rightPt > 4 * emPt,
  ).map(joinBundles);
}

function judge(strips: Bundle[], emPt: number): Zone | null {
  const items = strips.flatMap((strip) => strip.items);
  const slices = withMarkersJoined(slicesOf(items, emPt * NARROWEST_GUTTER), emPt);
  if (slices.length < 2 || slices.length > MOST_COLUMNS) return null;
  const sliceOf = new Map(
    slices.flatMap((slice) => slice.items.map((one) => [one, slice] as const)),
  );
  const breadthOf = (some: Item[]) => new Set(some.map((one) => sliceOf.get(one))).size;
  const find = createFinder(items);
  const besides = (item: Item) =>
    find(acrossPage(item), -1).filter((other) => sliceOf.get(other) !== sliceOf.get(item));

  const runOnsBySlice = slices.map(findRunOns);
  const runOns = new Set<Item>(runOnsBySlice.flat());
  const isData =
    strips.filter((strip) => breadthOf(strip.items) >= LEAST_DATA_COLUMNS).length >=
    LEAST_DATA_ROWS;
  const needsCells = (item: Item) =>
    besides(item).some((one) => runOns.has(item) || clash(item, one));
  if (!isData && !items.some(needsCells)) return null;

  const headsOf = (strip: Bundle) =>
    strip.items.filter(({ topPt }) => topPt < strip.topPt + emPt / 2);
  const firstsOf = (strip: Bundle) => [
    ...new Map([...strip.items].reverse().map((one) => [sliceOf.get(one), one])).values(),
  ];
  const isAfterGap = (strip: Bundle, before: Bundle) =>
    strip.topPt - before.bottomPt > emPt * PARAGRAPH_GAP;
  const startsRow = (strip: Bundle) =>
    breadthOf(strip.items) > 1 && !firstsOf(strip).some((one) => runOns.has(one));
  // Columns of prose seldom start their paragraphs side by side, and a table's cells always do.
  const levelStartCount = strips.filter(
    (strip, at) =>
      at > 0 &&
      isAfterGap(strip, strips[at - 1]) &&
      startsRow(strip) &&
      breadthOf(headsOf(strip)) === slices.length,
  ).length;
  const isProse = (slice: Bundle, at: number) =>
    widthOf(slice) > emPt * NARROWEST_COLUMN && runOnsBySlice[at].length >= 2;
  const widthsPt = slices.map(widthOf);
  const hasSidebar = Math.max(...widthsPt) > 2 * Math.min(...widthsPt);
  const areApart =
    slices.every(isProse) && levelStartCount * 8 * emPt < heightOf(joinBundles(slices)) / 2;
  // A row must not be cut where the lines of two cells are out of step.
  const isClear = (strip: Bundle, before: Bundle) =>
    isData || strip.topPt - before.bottomPt > emPt * CLEAR_GAP;
  const rows = areApart
    ? [strips]
    : cutBefore(strips, (strip, before) => startsRow(strip) && isClear(strip, before));
  return {
    slices,
    isColumns: areApart && !hasSidebar,
    rows: rows.map((row) => joinBundles(row).items),
  };
}

/** Leaves out what lies above and below the part that is truly side by side, such as a title. */
function trim(strips: Bundle[], emPt: number, gapEms: number, isCore: (part: Bundle[]) => boolean) {
  const parts = cutBefore(strips, (strip, before) => strip.topPt - before.bottomPt > emPt * gapEms);
  const first = parts.length > 1 ? parts.findIndex(isCore) : -1;
  if (first < 0) return strips;
  let last = parts.length - 1;
  while (last > first && !isCore(parts[last])) last--;
  return parts.slice(first, last + 1).flat();
}

/** The tallest stretch in which things stand side by side, with what is above and below it. */
export function findZone(items: Item[]): { above: Item[]; zone: Zone; below: Item[] } | null {
  if (items.length < 2) return null;
  const emPt = medianOf(items.filter(isSegment).map(({ sizePt }) => sizePt)) ?? 10;
  const strips = stripsOf(items);
  for (const { first, end } of findChannels(strips, emPt * NARROWEST_GUTTER)) {
    const whole = strips.slice(first, end);
    const found = judge(whole, emPt);
    if (!found) continue;
    const isBroad = (part: Bundle[]) => {
      const { leftPt, rightPt } = joinBundles(part);
      return found.slices.some((slice) => leftPt < slice.leftPt && slice.leftPt < rightPt);
    };
    const core = found.isColumns
      ? trim(whole, emPt, SECTION_GAP, (part) => judge(part, emPt) !== null)
      : trim(whole, emPt, PARAGRAPH_GAP, isBroad);
    const trimmed = core.length < whole.length ? judge(core, emPt) : null;
    const start = trimmed ? strips.indexOf(core[0]) : first;
    return {
      above: joinBundles(strips.slice(0, start)).items,
      zone: trimmed ?? found,
      below: joinBundles(strips.slice(trimmed ? start + core.length : end)).items,
    };
  }
  return null;
}
