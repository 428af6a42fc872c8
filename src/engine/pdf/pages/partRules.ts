import { type PDFObject, PDFRawStream } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';
import type { ToolInput } from '@/domain/tools';

import type { CopyRules } from '../file/copier';
import { toDamagedError } from '../loadPdf';
import { asDict, key, removeAt } from '../objects';
import { compactStream, isWasteful } from './compactStream';
import { createResourceTrimmer } from './resources';

/** What is known to be a page's own. Any other entry might speak of the whole document. */
const PAGE_ENTRIES = new Set(
  [
    ...['Type', 'Parent', 'Resources', 'Contents', 'Annots', 'Group', 'Rotate', 'UserUnit'],
    ...['MediaBox', 'CropBox', 'BleedBox', 'TrimBox', 'ArtBox', 'BoxColorInfo', 'OutputIntents'],
    ...['AA', 'AF', 'Dur', 'Trans', 'Tabs', 'VP', 'LGIDict'],
  ].map(key),
);

/** Readies each object for a split's parts. It changes the loaded source, so nothing is done twice. */
export function preparePartsOf(input: ToolInput, task: Task): CopyRules['prepare'] {
  const trimResources = createResourceTrimmer(task);

  async function rework(object: PDFObject, hasResources: boolean) {
    try {
      if (hasResources) await trimResources(object);
    } catch (error) {
      throw toDamagedError(input, error);
    }
    if (object instanceof PDFRawStream && isWasteful(object)) await compactStream(object, task);
  }

  return (object) => {
    const isStream = object instanceof PDFRawStream;
    const dict = isStream ? object.dict : asDict(object);
    if (!dict) return undefined;
    // Drawing programs keep their own copy of all pages here.
    removeAt(dict, 'PieceInfo');
    if (dict.get(key('Type')) === key('Page')) {
      for (const name of dict.keys()) if (!PAGE_ENTRIES.has(name)) dict.delete(name);
    }
    const hasResources = dict.has(key('Resources'));
    return hasResources || (isStream && isWasteful(object))
      ? rework(object, hasResources)
      : undefined;
  };
}
