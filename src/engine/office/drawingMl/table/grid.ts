import { clamp } from '@/utils/numbers';

import { child, children, numberAttribute, textOf, type XmlElement } from '../../xml/tree';
import { pointsAttribute } from '../units';

/** Rows and columns, from the first to just past the last. */
export interface Region {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export interface Cell extends Region {
  element: XmlElement;
}

export interface Grid {
  widthsPt: number[];
  /** A row is at least this high. */
  heightsPt: number[];
  /** Without those that a merged cell covers. */
  cells: Cell[];
}

// For a column that holds text, and that the grid does not list.
const UNLISTED_WIDTH_PT = 100;

export function gridOf(table: XmlElement): Grid {
  const widthsPt = children(child(table, 'tblGrid'), 'gridCol').map(
    (one) => pointsAttribute(one, 'w') ?? 0,
  );
  const rows = children(table, 'tr');
  for (const row of rows) {
    children(row, 'tc').forEach((cell, left) => {
      while (left >= widthsPt.length && textOf(cell).trim()) widthsPt.push(UNLISTED_WIDTH_PT);
    });
  }
  const coveredDownTo = widthsPt.map(() => 0);
  const cells: Cell[] = [];
  rows.forEach((row, top) => {
    children(row, 'tc').forEach((element, left) => {
      if (left >= widthsPt.length || coveredDownTo[left] > top) return;
      const span = (name: string, most: number) =>
        clamp(Math.round(numberAttribute(element, name) ?? 1), 1, most);
      const bottom = top + span('rowSpan', rows.length - top);
      const right = left + span('gridSpan', widthsPt.length - left);
      coveredDownTo.fill(bottom, left, right);
      cells.push({ element, top, left, bottom, right });
    });
  });
  return { widthsPt, heightsPt: rows.map((row) => pointsAttribute(row, 'h') ?? 0), cells };
}

/** Where each row or column starts, and where the last one ends. */
export function edgesOf(sizesPt: number[], startPt: number): number[] {
  const edges = [startPt];
  for (const sizePt of sizesPt) edges.push(edges[edges.length - 1] + sizePt);
  return edges;
}
