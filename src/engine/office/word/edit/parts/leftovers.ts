import { withoutOrphans } from '../../../package/contentTypes';
import {
  findRelated,
  readRelationships,
  withoutRelationships,
} from '../../../package/relationships';
import { cutXml, joinXml } from '../../../xml/cut';
import { skipDamaged } from '../../lazyChildren';
import type { Draft } from '../draft';

const NOTE_KINDS = ['footnote', 'endnote', 'comment'];
const RELATIONSHIP = /\s(?!w:)[\w.-]+:(?:id|embed|link|dm|lo|qs|cs|relid|href|pict)=["']([^"']+)/g;

const valuesIn = (xml: string, pattern: RegExp) =>
  Array.from(xml.matchAll(pattern), ([, id]) => id);

/** Takes children out of a part that the document points at. Null where there are none to take. */
async function takeOut(draft: Draft, kind: string, rootTag: string, id: RegExp, ids: string[]) {
  const { parts, task } = draft;
  const name = ids.length > 0 && (await findRelated(parts, draft.context.mainPart, kind, task));
  if (!name) return null;
  const cutting = parts.readText(name, task).then((xml) => cutXml(xml, rootTag, task));
  const cut = await cutting.catch(skipDamaged);
  const isTaken = (piece: string) => ids.includes(id.exec(piece)?.[1] ?? '');
  if (!cut?.pieces.some(isTaken)) return null;
  const rest = joinXml({ ...cut, pieces: cut.pieces.filter((piece) => !isTaken(piece)) });
  draft.parts = parts.with({ [name]: rest });
  return { name, rest, taken: cut.pieces.filter(isTaken).join('') };
}

/** Newer versions of Word keep a comment's replies and dates in three more parts. */
async function takeOutThreads(draft: Draft, comments: string) {
  const [paragraphId, durableId] = [/paraId="(\w+)/, /durableId="(\w+)/];
  const paragraphs = valuesIn(comments, new RegExp(paragraphId, 'g'));
  await takeOut(draft, 'commentsExtended', 'commentsEx', paragraphId, paragraphs);
  const known = await takeOut(draft, 'commentsIds', 'commentsIds', paragraphId, paragraphs);
  const durable = valuesIn(known?.taken ?? '', new RegExp(durableId, 'g'));
  await takeOut(draft, 'commentsExtensible', 'commentsExtensible', durableId, durable);
}

async function dropRelationships(draft: Draft, part: string, ids: string[]) {
  if (ids.length === 0) return;
  const { parts, task } = draft;
  const related = await readRelationships(parts, part, task);
  const all = [...ids];
  for (const { kind, target } of ids.flatMap((id) => related.get(id) ?? [])) {
    // SmartArt's data names its drawing by a relationship of the document.
    if (kind !== 'diagramData' || !parts.has(target)) continue;
    all.push(...valuesIn(await parts.readText(target, task), /\srelId="([^"]+)/g));
  }
  const fewer = await withoutRelationships(parts, part, all, task);
  if (fewer !== parts) draft.parts = await withoutOrphans(parts, fewer, task);
}

/** `readers` give what may still use an id, the cheapest first. */
async function sweep(draft: Draft, part: string, removed: string, readers: (() => string)[]) {
  const lostIds = (pattern: RegExp) =>
    readers.reduce(
      (ids, read) => {
        const used = new Set(ids.length > 0 ? valuesIn(read(), pattern) : []);
        return ids.filter((id) => !used.has(id));
      },
      valuesIn(removed, pattern),
    );

  for (const kind of NOTE_KINDS.filter((one) => removed.includes(`${one}Reference`))) {
    const ids = lostIds(new RegExp(`[<:]${kind}Reference\\s[^>]*?\\bid=["']([^"']+)`, 'g'));
    const notes = await takeOut(draft, `${kind}s`, `${kind}s`, /[\s:]id=["']([^"']+)/, ids);
    if (!notes) continue;
    if (kind === 'comment') await takeOutThreads(draft, notes.taken);
    await sweep(draft, notes.name, notes.taken, [() => notes.rest]);
  }
  await dropRelationships(draft, part, lostIds(RELATIONSHIP));
}

/** Removes the notes, comments, pictures and addresses that only the deleted text pointed at. */
export function removeLeftovers(draft: Draft) {
  const { body, file, context } = draft;
  const readers = [() => body.added.join(''), () => body.xmlOf(file.body)];
  return sweep(draft, context.mainPart, body.removed.join(''), readers);
}
