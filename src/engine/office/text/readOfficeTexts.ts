import type { OfficeType } from '@/domain/office';
import type { EnginePorts } from '@/domain/ports';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { orElse } from '../drawingMl/orElse';
import { openPackage } from '../package/openPackage';
import type { Parts } from '../package/parts';
import { readRelationships } from '../package/relationships';
import { readWorkbook } from '../sheet/readWorkbook';
import { shownRows } from '../sheet/shownText';
import { readDeck } from '../slides/deck';
import { linesInXml } from './linesInXml';

/** The lines of a document, of a slide or of a sheet. They are read only if they are asked for. */
type Section = () => Promise<Iterable<string>>;

const KINDS_WITH_TEXT = /^(header|footer|footnotes|endnotes|comments|notesSlide|diagramData)$/;
// In characters: about three printed pages, whose words the phone lists within a slice.
const PIECE_LENGTH = 10_000;

const sectionOf =
  (parts: Parts, name: string, task: Task): Section =>
  async () => {
    const xmls = [await parts.readText(name, task)];
    for (const { kind, target } of (await readRelationships(parts, name, task)).values()) {
      if (KINDS_WITH_TEXT.test(kind))
        xmls.push(await orElse('', () => parts.readText(target, task)));
    }
    return linesInXml(xmls.join(''));
  };

async function listSections(
  files: Files,
  type: OfficeType,
  path: StoredPath,
  task: Task,
): Promise<Section[]> {
  if (type === 'xlsx') {
    const workbook = await readWorkbook(files, path, task);
    return workbook.tabs.map(
      ({ isHidden }, index) =>
        async () =>
          isHidden ? [] : shownRows(workbook, await workbook.readSheet(index, task)),
    );
  }
  const file = await openPackage(files, path, type, task);
  if (type === 'docx') return [sectionOf(file.parts, file.mainPart, task)];
  const { slides } = await readDeck(file, task);
  return slides.map(({ partName }) => sectionOf(file.parts, partName, task));
}

export async function readOfficeTexts(
  { files }: Pick<EnginePorts, 'files'>,
  type: OfficeType,
  path: StoredPath,
  mostLength: number,
  task: Task,
): Promise<string[]> {
  const texts: string[] = [];
  let lengthLeft = mostLength;

  async function add(section: Section) {
    texts.push('');
    for (const line of await section()) {
      await task.checkpoint();
      if (line === '') continue;
      if (type !== 'pptx' && texts[texts.length - 1].length > PIECE_LENGTH) texts.push('');
      texts[texts.length - 1] += `${line.slice(0, lengthLeft)}\n`;
      if ((lengthLeft -= line.length + 1) <= 0) return;
    }
  }

  for (const section of await listSections(files, type, path, task)) {
    if (lengthLeft > 0) await orElse(undefined, () => add(section));
  }
  return texts;
}
