import { PDFArray, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import type { EnginePorts } from '@/domain/ports';
import type { Task } from '@/domain/task';
import type { ToolInput } from '@/domain/tools';

import { removeSignatures } from '../digitalSignatures';
import { readFieldTree } from '../fieldTree';
import { readPdfAsShown } from '../loadPdf';
import { asDict, dictAt, isString, key, nameAt, valueAt } from '../objects';
import { readDestinations } from './destinations';
import { readOutline } from './outline';
import { readPageLabels } from './pageLabels';
import type { Source } from './selection';

export type PagePorts = Pick<EnginePorts, 'files' | 'pdfReader'>;

const TAG_TYPES = new Set<unknown>(['StructTreeRoot', 'StructElem'].map(key));
const DOCUMENT_TYPES = new Set<unknown>(
  ['Catalog', 'Pages', 'Page', 'Annot', 'Outlines', 'Thread', 'Bead', 'DPart', 'Sig'].map(key),
);

// Tags can be most of a file's objects, so they are not even read.
const isTag = (object: PDFObject) => TAG_TYPES.has(asDict(object)?.get(key('Type')));

/**
 * Whether it belongs to the document's frame, from where every page can be reached. Without a type it
 * is known by its values: keys alone say nothing, as a font may have glyphs called P, K and R.
 */
function isFrame(dict: PDFDict): boolean {
  const type = valueAt(dict, 'Type');
  const isAnnotation =
    valueAt(dict, 'Rect') instanceof PDFArray && nameAt(dict, 'Subtype') !== undefined;
  if (type || isAnnotation) return isAnnotation || DOCUMENT_TYPES.has(type);
  const isUntypedTag =
    nameAt(dict, 'S') && (dict.has(key('K')) || dict.has(key('Pg'))) && dict.has(key('P'));
  const isBead = nameAt(dictAt(dict, 'P'), 'Type') === 'Page';
  const isBookmarkOrField =
    dictAt(dict, 'Parent') && isString(valueAt(dict, 'Title') ?? valueAt(dict, 'T'));
  return Boolean(isUntypedTag || isBead || isBookmarkOrField);
}

/** Reads an input once, for any number of outputs. */
export async function openSource(ports: PagePorts, input: ToolInput, task: Task): Promise<Source> {
  const { pdf, pages, ...state } = await readPdfAsShown(ports, input, task, isTag);
  const { catalog } = pdf;
  const fields = await readFieldTree(catalog, pages, task);
  const destinations = await readDestinations(catalog, pages, task);
  const information = asDict(pdf.context.lookup(pdf.context.trailerInfo.Info));
  const ofDocument = new Set([
    information,
    valueAt(catalog, 'Metadata'),
    ...['AcroForm', 'Names', 'Dests', 'Outlines'].map((name) => dictAt(catalog, name)),
  ]);

  return {
    input,
    catalog,
    information,
    pages,
    fields,
    destinations,
    isVersion2: [pdf.context.header.getVersionString(), nameAt(catalog, 'Version')].includes('2.0'),
    wasEncrypted: state.wasEncrypted,
    wasSigned: removeSignatures(catalog, fields),
    outline: await readOutline(catalog, destinations, task),
    labels: await readPageLabels(catalog, pages.length, task),
    isFrame(object) {
      const dict = asDict(object);
      return ofDocument.has(object) || (dict !== undefined && (fields.has(dict) || isFrame(dict)));
    },
  };
}
