import { type PDFDict, type PDFObject, PDFRef } from '@cantoo/pdf-lib';

import { hasCode } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';
import type { Task } from '@/domain/task';
import type { ToolInput } from '@/domain/tools';

import { removeSignatures } from '../digitalSignatures';
import { readFieldTree } from '../fieldTree';
import { readPdf, toDamagedError } from '../loadPdf';
import { asDict, dictAt, key, nameAt, valueAt } from '../objects';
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

/** Whether it belongs to the document's frame, from where every page can be reached. */
function isFrame(dict: PDFDict): boolean {
  const type = valueAt(dict, 'Type');
  const has = (name: string) => dict.has(key(name));
  const refersTo = (name: string) => dict.get(key(name)) instanceof PDFRef;
  const isAnnotation = has('Rect') && has('Subtype');
  if (type) return isAnnotation || DOCUMENT_TYPES.has(type);
  const isTagOrBead = refersTo('P') && (has('K') || has('Pg') || has('R'));
  return isAnnotation || isTagOrBead || refersTo('Parent');
}

async function countShownPages({ pdfReader }: PagePorts, { path }: ToolInput) {
  try {
    const shown = await pdfReader.open(path);
    await shown.close();
    return shown.pages.length;
  } catch (error) {
    if (hasCode(error, 'cannotOpen')) return 0;
    throw error;
  }
}

/** Reads an input once, for any number of outputs. */
export async function openSource(ports: PagePorts, input: ToolInput, task: Task): Promise<Source> {
  const { pdf, pages, ...state } = await readPdf(ports.files, input, task, isTag);
  // PDFium goes by the declared count, so it can differ only for a file that needed mending.
  if (state.isRepaired || !state.isCountAsDeclared) {
    const shownCount = await countShownPages(ports, input);
    if (shownCount !== pages.length) throw toDamagedError(input);
  }
  const { catalog } = pdf;
  const fields = await readFieldTree(catalog, pages, task);
  const destinations = await readDestinations(catalog, pages, task);
  const ofDocument = new Set([
    pdf.context.lookup(pdf.context.trailerInfo.Info),
    valueAt(catalog, 'Metadata'),
    ...['AcroForm', 'Names', 'Dests', 'Outlines'].map((name) => dictAt(catalog, name)),
  ]);

  return {
    input,
    catalog,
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
