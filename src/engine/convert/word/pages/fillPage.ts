import type { Section } from '../../../office/word/format/section';
import type { Reference, SetSection } from '../content';
import { reachOf, wrapsText } from '../flow/obstacles';
import {
  type Cursor,
  type Draw,
  type PlacedFloat,
  type Region,
  type Sheet,
  SLACK_PT,
  START,
} from '../flow/types';
import { bottomOf, columnRules, type FilledColumn, fillColumns } from './columns';
import { type Footnote, footnotesOf, measureFootnotes, placeFootnotes } from './footnotes';

/** Where a page begins. */
export interface Position {
  section: number;
  cursor: Cursor;
  carried: Footnote[];
}

/** The room between a page's header and footer. */
export interface PageRoom {
  sheetOf(section: Section): Sheet;
  topPt: number;
  bottomPt: number;
  obstacles: readonly PlacedFloat[];
}

export interface PageBody {
  draw: Draw;
  references: Reference[];
  next: Position;
  /** The last section that has text on the page. */
  lastSection: number;
}

interface Band {
  section: number;
  columns: FilledColumn[];
}

type Stop = { section: number; block: number };

const SHARE_ABOVE = new Map(Object.entries({ center: 0.5, bottom: 1 }));

const sharesPage = (above: Section, below: Section | undefined) =>
  (below?.start === 'continuous' || (below?.start === 'nextColumn' && above.columns.length > 1)) &&
  below.widthPt === above.widthPt &&
  below.heightPt === above.heightPt;

const referencesOf = (columns: FilledColumn[]) => columns.flatMap(({ references }) => references);

const columnsOf = (bands: Band[], areSingle: boolean) =>
  bands.flatMap(({ columns }) => columns.filter(({ isSingle }) => isSingle === areSingle));

function regionOf(section: Section, room: PageRoom, carried: Footnote[]): Region {
  const sheet = room.sheetOf(section);
  const { topPt, bottomPt, obstacles } = room;
  const widthPt = sheet.widthPt - sheet.marginsPt.left - sheet.marginsPt.right;
  const footnotesPt = measureFootnotes(widthPt, carried);
  // Where a footnote that ran over takes most of the page, it is the one that must advance.
  const mustAdvance = footnotesPt([], true) < (bottomPt - topPt) / 2;
  return {
    leftPt: sheet.marginsPt.left,
    widthPt,
    topPt,
    bottomPt,
    sheet,
    obstacles,
    mustAdvance,
    footnotesPt,
    references: [],
  };
}

function fillBands(sections: SetSection[], start: Position, room: PageRoom, stop?: Stop): Band[] {
  const bands: Band[] = [];
  let { topPt, bottomPt, obstacles } = room;
  let afterPt = 0;
  for (let index = start.section; ; index++) {
    const { section } = sections[index];
    const whole = regionOf(section, room, start.carried);
    const mustAdvance = whole.mustAdvance && topPt === room.topPt;
    const references = referencesOf(columnsOf(bands, true));
    const isBalanced = sharesPage(section, sections[index + 1]?.section);
    const columns = fillColumns(
      sections[index],
      index === start.section ? start.cursor : START,
      { ...whole, topPt, bottomPt, obstacles, mustAdvance, references },
      { afterPt, isBalanced, stopAt: stop?.section === index ? stop.block : undefined },
    );
    bands.push({ section: index, columns });
    const last = columns[columns.length - 1];
    if (last.rest || last.endedBy === 'page' || !isBalanced) return bands;

    topPt = bottomOf(columns);
    ({ afterPt } = last);
    obstacles = obstacles.concat(columns.flatMap(({ floats }) => floats));
    for (const { region, references: own, isSingle } of columns) {
      if (!isSingle) bottomPt = Math.min(bottomPt, room.bottomPt - region.footnotesPt!(own, true));
    }
  }
}

const anchoredFloatsOf = (bands: Band[]) =>
  bands.flatMap(({ section, columns }) =>
    columns.flatMap(({ floats, anchors }, column) =>
      floats
        .filter(wrapsText)
        .map((placed) => ({ placed, column, section, block: anchors.get(placed.owner)! })),
    ),
  );

/** A float can lie over text that comes before its anchor. The page is then filled again around it. */
function settleFloats(sections: SetSection[], start: Position, room: PageRoom): Band[] {
  const first = fillBands(sections, start, room);
  const early = anchoredFloatsOf(first)
    .filter(({ placed, column }) => column > 0 || placed.box.topPt < placed.anchorTopPt - SLACK_PT)
    .filter(({ placed }) => reachOf(placed).bottom > room.topPt);
  if (early.length === 0) return first;
  const around = (pinned: typeof early) => ({
    ...room,
    obstacles: room.obstacles.concat(pinned.map(({ placed }) => placed)),
  });
  const second = fillBands(sections, start, around(early));
  const kept = new Set(anchoredFloatsOf(second).map(({ placed }) => placed.owner));
  const lostAt = early.findIndex(({ placed }) => !kept.has(placed.owner));
  // A float that pushed its own anchor off the page goes with it.
  return lostAt < 0
    ? second
    : fillBands(sections, start, around(early.slice(0, lostAt)), early[lostAt]);
}

export function fillPage(sections: SetSection[], start: Position, room: PageRoom): PageBody {
  const bands = settleFloats(sections, start, room);
  const all = bands.flatMap(({ columns }) => columns);
  const { section } = sections[start.section];
  const whole = regionOf(section, room, start.carried);
  const textBottomPt = bottomOf(all);
  const footnotes = [
    placeFootnotes([...start.carried, ...footnotesOf(referencesOf(columnsOf(bands, true)))], {
      ...whole,
      topPt: textBottomPt,
      mustAdvance: start.carried.length > 0 && textBottomPt === room.topPt,
    }),
    ...columnsOf(bands, false).map(({ references, region, bottomPt }) =>
      placeFootnotes(footnotesOf(references), { ...region, topPt: bottomPt, mustAdvance: false }),
    ),
  ];

  const references = referencesOf(all);
  const sparePt = Math.max(0, room.bottomPt - whole.footnotesPt!(references, true) - textBottomPt);
  const dropPt = sparePt * (SHARE_ABOVE.get(section.verticalAlign) ?? 0);
  const last = bands[bands.length - 1];
  const { rest } = all[all.length - 1];
  return {
    references,
    lastSection: last.section - (bands.length > 1 && rest === START ? 1 : 0),
    next: {
      section: last.section + (rest ? 0 : 1),
      cursor: rest ?? START,
      carried: footnotes.flatMap((area) => area.rest),
    },
    draw(canvas, xPt, yPt) {
      for (const { columns, section: index } of bands) {
        for (const { draw } of columns) draw(canvas, xPt, yPt + dropPt);
        if (sections[index].section.hasColumnRules) columnRules(columns)(canvas, xPt, yPt + dropPt);
      }
      for (const { draw } of footnotes) draw(canvas, xPt, yPt);
    },
  };
}
