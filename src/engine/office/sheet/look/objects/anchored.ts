import type { Box, Drawn } from '@/domain/drawing';
import type { Axis } from '@/domain/sheetLook';
import type { Task } from '@/domain/task';
import { clamp } from '@/utils/numbers';

import { resolvedChildren } from '../../../drawingMl/alternateContent';
import { EMU_PER_POINT, pointsAttribute } from '../../../drawingMl/units';
import { findRelated } from '../../../package/relationships';
import { damagedError } from '../../../xml/syntax';
import {
  attribute,
  child,
  descend,
  descendants,
  flagAttribute,
  textOf,
  type XmlElement,
} from '../../../xml/tree';
import type { Worksheet } from '../../model';
import type { Lines } from '../draw/frame';
import type { WorkbookLook } from '../workbookLook';

/** Something that lies over the cells. */
export interface Floating {
  /** In the sheet's points. */
  area: Box;
  isPrinted: boolean;
  draw(box: Box, task: Task): Promise<Drawn[]>;
}

const PLACING_TAGS = ['from', 'to', 'pos', 'ext', 'clientData'];
// Column widths differ this much between fonts and screens. A picture is not stretched for that.
const MOST_DRIFT = 0.2;

/** So far into a row or a column, and never beyond it. */
export function placeAlong(axis: Axis, anyLine: number, offsetPt: number): number {
  const line = clamp(anyLine || 0, 0, axis.count - 1);
  return axis.startOf(line) + Math.min(offsetPt || 0, axis.sizeOf(line));
}

function cornerOf(marker: XmlElement | undefined, { columns, rows }: Lines) {
  const numberIn = (tag: string) => Number(textOf(child(marker, tag)));
  return {
    leftPt: placeAlong(columns, numberIn('col'), numberIn('colOff') / EMU_PER_POINT),
    topPt: placeAlong(rows, numberIn('row'), numberIn('rowOff') / EMU_PER_POINT),
  };
}

const sizeOf = (extent: XmlElement | undefined) => ({
  widthPt: pointsAttribute(extent, 'cx') ?? 0,
  heightPt: pointsAttribute(extent, 'cy') ?? 0,
});

function areaOfAnchor(anchor: XmlElement | undefined, lines: Lines): Box {
  const [from, to, position, extent] = PLACING_TAGS.map((tag) => child(anchor, tag));
  const start = position
    ? { leftPt: pointsAttribute(position, 'x') ?? 0, topPt: pointsAttribute(position, 'y') ?? 0 }
    : cornerOf(from, lines);
  if (!to) return { ...start, ...sizeOf(extent) };
  const end = cornerOf(to, lines);
  const size = {
    widthPt: Math.max(0, end.leftPt - start.leftPt),
    heightPt: Math.max(0, end.topPt - start.topPt),
  };
  const own = sizeOf(descend(anchor, 'pic', 'spPr', 'xfrm', 'ext'));
  const drift = Math.max(
    Math.abs(own.widthPt / size.widthPt - 1),
    Math.abs(own.heightPt / size.heightPt - 1),
  );
  const followsCells = (attribute(anchor, 'editAs') ?? 'twoCell') === 'twoCell';
  return { ...start, ...(!followsCells && drift < MOST_DRIFT ? own : size) };
}

/** Pictures, shapes and charts. */
export async function readAnchored(sheet: Worksheet, lines: Lines, book: WorkbookLook, task: Task) {
  const { parts } = book.workbook;
  const part = await findRelated(parts, sheet.part, 'drawing', task);
  if (part === undefined && child(sheet.xml, 'drawing')) throw damagedError();
  if (part === undefined) return [];
  return resolvedChildren(await parts.readXml(part, task)).flatMap((anchor): Floating[] => {
    const object = resolvedChildren(anchor).find(({ tag }) => !PLACING_TAGS.includes(tag));
    if (!object || flagAttribute(descendants(object, 'cNvPr')[0], 'hidden')) return [];
    const area = areaOfAnchor(anchor, lines);
    const isFlat = area.widthPt * area.heightPt === 0;
    const isLine = /line|connector/i.test(
      attribute(descend(object, 'spPr', 'prstGeom'), 'prst') ?? '',
    );
    // It lies in hidden rows or columns.
    if (isFlat && !isLine && child(anchor, 'to')) return [];
    return [
      {
        area,
        isPrinted: flagAttribute(child(anchor, 'clientData'), 'fPrintsWithSheet') ?? true,
        draw: async (box, drawingTask) =>
          (await import('./drawAnchored')).drawAnchored(object, part, box, book, drawingTask),
      },
    ];
  });
}
