import type { CellAddress, CellRange, SheetTab } from '@/domain/sheet';

import type { Parts } from '../../package/parts';
import type { XmlElement } from '../../xml/tree';
import type { Table } from '../model';
import type { CellReader, Formula } from './cells';
import type { RowPages } from './rows';
import type { SharedStrings } from './strings';

/** A formula that is written once, in this cell, for a range. */
export interface Anchor extends CellAddress {
  formula: Formula;
  range: CellRange;
}

/** Filled from the top, as far as anyone has asked. */
export interface Anchors {
  rowsSeen: number;
  groups: Map<string, Anchor>;
  arrays: Anchor[];
}

export interface Pivot {
  part: string;
  cachePart: string | undefined;
  range: CellRange;
  /** Its filters stand above it, and an empty row lies between. */
  filterRows: number;
  /** The `worksheetSource` of its cache. Empty where its data is not on a sheet. */
  sourceTag: string;
  /** Its source has changed since Excel last refreshed it. */
  isOutdated: boolean;
}

/** Never changed: an edit makes another that shares the rows it left alone. */
export interface Sheet {
  readonly index: number;
  readonly name: string;
  readonly part: string;
  /** Of its rows and cells. */
  readonly prefix: string;
  /** Without its rows. */
  readonly xml: XmlElement;
  /** What stood before and after the rows in the file, and the tree of that. */
  readonly original: { head: string; tail: string; xml: XmlElement };
  readonly rows: RowPages;
  readonly readCells: CellReader;
  readonly anchors: Anchors;
  readonly tables: readonly Table[];
  readonly pivots: readonly Pivot[];
  readonly isChanged: boolean;
}

/** What no edit changes. */
export interface Source {
  mainPart: string;
  is1904: boolean;
  tabs: SheetTab[];
  firstTab: number;
  sheetParts: (string | undefined)[];
  /** By name in lower case. */
  sheetIndexes: Map<string, number>;
  stringsPart: string | undefined;
  strings: SharedStrings;
}

/** One version of the workbook. An edit works on a `draftOf` it, and the old version is the undo. */
export interface Book {
  readonly source: Source;
  /** Its sheets and its main part go in here only on saving. */
  parts: Parts;
  xml: XmlElement;
  styles: XmlElement | undefined;
  /** It has gaps until every sheet is read, as the first edit makes sure. */
  readonly sheets: Sheet[];
  /** The same object in all versions between which no row or column has moved. */
  layout: object;
  /** The shared strings that edits have taken out of cells, a list for each edit. */
  droppedStrings: readonly (readonly number[])[];
  /** Formulas have come, gone or moved. */
  isChainOutdated: boolean;
  /** A rough count of all that edits have put in memory, in cells. */
  cellsMade: number;
}

export const draftOf = (book: Book): Book => ({ ...book, sheets: book.sheets.slice() });

export const noAnchors = (): Anchors => ({ rowsSeen: 0, groups: new Map(), arrays: [] });

export function setSheetXml(book: Book, index: number, xml: XmlElement) {
  const sheet = book.sheets[index];
  if (xml !== sheet.xml) book.sheets[index] = { ...sheet, xml, isChanged: true };
}
