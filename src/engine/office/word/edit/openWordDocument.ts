import type { Step } from '@/domain/office';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import type { OpenWordDocument, Stretch, WordEdit } from '@/domain/word';

import { openPackage } from '../../package/openPackage';
import { readRelated } from '../../package/relationships';
import { readWordContext } from '../context';
import { skipDamaged } from '../lazyChildren';
import { createBodyChange } from './body/change';
import { cutBody } from './body/outline';
import type { Draft, WordFile } from './draft';
import { makeEdit } from './edits/makeEdit';
import { declaringPrefix } from './markup';
import { removeLeftovers } from './parts/leftovers';
import { findExceptions, readProtection } from './protection';
import { createIdSource, createRevisions } from './revisions';
import { findText } from './find';
import { createView } from './view/createView';
import type { DrawObject } from './view/objects';
import { readStories } from './view/stories';
import { createTables } from './view/tables';

export async function openWordDocument(
  ports: Pick<EnginePorts, 'files' | 'fonts'>,
  path: StoredPath,
  openingTask: Task,
): Promise<OpenWordDocument> {
  const { parts, mainPart } = await openPackage(ports.files, path, 'docx', openingTask);
  const xml = declaringPrefix(await parts.readText(mainPart, openingTask));
  const body = await cutBody(xml, openingTask);
  const context = await readWordContext(parts, mainPart, openingTask);
  const settings = await readRelated(parts, mainPart, 'settings', openingTask).catch(skipDamaged);
  const { restriction, isTracking } = readProtection(settings);
  const tables = createTables(context);
  let exceptions: ReturnType<typeof findExceptions> | undefined;
  const file: WordFile = {
    body,
    restriction,
    parts,
    context,
    paragraphs: [],
    exceptions: () => (exceptions ??= findExceptions(body)),
    cellTextOf: (paragraph) => tables.cellAround(paragraph)?.text,
  };

  let drawer: DrawObject | undefined;
  const draw: DrawObject = async (object, task) => {
    const { createDrawer } = await import('./view/drawers');
    return (drawer ??= createDrawer(ports.fonts, context))(object, task);
  };
  const stories = await readStories(body, context, openingTask);
  const { follow, readFirstBlocks, ...view } = createView({ file, tables, stories, draw });
  await readFirstBlocks(openingTask);
  const readBody = () => createBodyChange().xmlOf(body);
  const nextId = createIdSource(readBody);
  let place: Stretch = { paragraph: 0, start: 0, end: 0 };
  let appliedCount = 0;

  function toStep(draft: Draft, before: Stretch, after: Stretch): Step {
    function swap(now: Stretch, more: number) {
      [file.parts, draft.parts] = [draft.parts, file.parts];
      [file.context, draft.context] = [draft.context, file.context];
      [place, exceptions] = [now, undefined];
      appliedCount += more;
      follow(draft.body.swap());
    }
    return { apply: async () => swap(after, 1), revert: async () => swap(before, -1) };
  }

  async function prepare(edit: WordEdit, task: Task) {
    const revisions = createRevisions(isTracking, nextId);
    const draft = {
      file,
      task,
      revisions,
      body: createBodyChange(),
      parts: file.parts,
      context: file.context,
    };
    const caret = await makeEdit(draft, edit);
    if (draft.body.isEmpty()) return null;
    await removeLeftovers(draft);
    const { paragraph = file.paragraphs.length - 1, start = 0, end = 0 } = edit as Partial<Stretch>;
    const before = { paragraph, start, end };
    const after = caret && { paragraph: caret.paragraph, start: caret.offset, end: caret.offset };
    return toStep(draft, before, after || before);
  }

  return {
    ...view,
    restriction,
    prepare,
    lastPlace: () => place,
    find: (wanted, options, task) =>
      findText(file.paragraphs, view.paragraph, { ...options, wanted }, task),
    write(target, task) {
      const changes = appliedCount > 0 ? { [mainPart]: readBody() } : {};
      return file.parts.with(changes).write(ports.files, target, task);
    },
  };
}
