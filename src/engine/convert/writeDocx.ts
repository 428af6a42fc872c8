// `docx` packs a file in one call that cannot be cut, and that takes the longer the more the file
// holds. So it packs an empty one, and the content is put in afterwards.
import { Document, type IPropertiesOptions, Packer } from 'docx';

import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { readerOf } from '../image/bytes';
import { openArchive } from '../office/package/archive';
import { CONTENT_TYPES_PART, relationshipsPartOf } from '../office/package/partNames';
import { partsOf } from '../office/package/parts';
import { NO_RELATIONSHIPS } from '../office/package/relationships';
import { cutXml, joinXml } from '../office/xml/cut';
import { writeXml } from '../office/xml/syntax';
import { createContent, type DocxContent, MAIN_PART } from './docxContent';

const LISTS_PART = 'word/numbering.xml';

export interface NewDocx {
  /** The title must have been through `withoutForbidden`. */
  options: Pick<IPropertiesOptions, 'title' | 'creator' | 'lastModifiedBy' | 'styles'>;
  fill(content: DocxContent): Promise<void>;
}

export async function writeDocx(
  files: Files,
  { options, fill }: NewDocx,
  target: StoredPath,
  task: Task,
): Promise<void> {
  await task.giveWay();
  const file = new Document({ ...options, sections: [{ children: [] }] });
  const packed = new Uint8Array(await Packer.toArrayBuffer(file));
  const empty = partsOf(await openArchive(readerOf(packed), task));

  const { content, gathered } = createContent(file);
  await fill(content);
  const { blocks, lastSection, listDefinitions, listInstances, contentTypes, parts } = gathered;

  async function setChildren(name: string, tag: string, change: (own: string[]) => string[]) {
    await task.checkpoint();
    // Only the lists of relationships of new parts are absent.
    const xml = empty.has(name) ? await empty.readText(name, task) : writeXml(NO_RELATIONSHIPS);
    const cut = (await cutXml(xml, tag, task))!;
    parts[name] = joinXml({ ...cut, pieces: change(cut.pieces) });
  }

  await setChildren(MAIN_PART, 'body', () => blocks.concat(lastSection));
  if (listDefinitions.length > 0) {
    await setChildren(LISTS_PART, 'numbering', (own) => listDefinitions.concat(own, listInstances));
  }
  if (contentTypes.length > 0) {
    await setChildren(CONTENT_TYPES_PART, 'Types', (own) => own.concat(contentTypes));
  }
  for (const [source, added] of Object.entries(gathered.relationships)) {
    await setChildren(relationshipsPartOf(source), 'Relationships', (own) => own.concat(added));
  }
  await empty.with(parts).write(files, target, task);
}
