import type { PDFDict, PDFObject } from '@cantoo/pdf-lib';

import type { ToolInput } from '@/domain/tools';

import type { Field } from '../fieldTree';
import type { Copier } from '../file/copier';
import type { Destinations } from './destinations';
import type { Outline } from './outline';
import type { PageLabel } from './pageLabels';

export interface Source {
  input: ToolInput;
  catalog: PDFDict;
  information: PDFDict | undefined;
  pages: PDFDict[];
  fields: Map<PDFDict, Field>;
  destinations: Destinations;
  outline: Outline;
  /** By page index. */
  labels: (PageLabel | undefined)[];
  isVersion2: boolean;
  wasEncrypted: boolean;
  wasSigned: boolean;
  /** Such an object is copied only when it is chosen, and never because something refers to it. */
  isFrame(object: PDFObject): boolean;
}

/** What one source gives to one output. */
export interface Selection {
  source: Source;
  pageIndexes: number[];
  /** In a merge, what belongs to the document and to no page comes along too. */
  isWhole: boolean;
  copier: Copier;
  /** The new names of top-level form fields whose names were taken. */
  renamedFields: Map<string, string>;
}

/** Gives the output's copy of a page, annotation or field, which may be changed freely. */
export type Draft = (original: PDFDict) => PDFDict;

/** One concept of the format, which gathers from each source and ends as entries of the catalog. */
export interface CatalogPart {
  add(selection: Selection): void | Promise<void>;
  finish(catalog: PDFDict): void | Promise<void>;
}
