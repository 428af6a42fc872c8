import JSZip from 'jszip';

import type { Task } from '@/domain/task';

import { readerOf } from '../../image/bytes';
import { openArchive } from './archive';
import { withNewPart } from './contentTypes';
import { CONTENT_TYPES_PART, PACKAGE_ROOT } from './partNames';
import { type PartContent, type Parts, partsOf } from './parts';
import { withRelationship } from './relationships';

export interface NewPart {
  name: string;
  contentType: string;
  content: PartContent;
  /** Its relationships, which get the ids rId1, rId2 and so on. */
  related?: [kind: string, target: string][];
}

const CONTENT_TYPES =
  '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">' +
  '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
  '<Default Extension="xml" ContentType="application/xml"/></Types>';

/** The first part is the main one. */
export async function newPackage(all: NewPart[], task: Task): Promise<Parts> {
  const zip = await new JSZip().generateAsync({ type: 'uint8array' });
  const empty = await openArchive(readerOf(zip), task);
  let parts = partsOf(empty).with({ [CONTENT_TYPES_PART]: CONTENT_TYPES });
  const relate = async (source: string, kind: string, target: string) => {
    ({ parts } = await withRelationship(parts, source, { kind, target }, task));
  };

  await relate(PACKAGE_ROOT, 'officeDocument', all[0].name);
  for (const part of all) {
    parts = await withNewPart(parts, part, task);
    for (const [kind, target] of part.related ?? []) await relate(part.name, kind, target);
  }
  return parts;
}
