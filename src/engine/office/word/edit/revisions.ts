import { rewrite, withAttributes } from '../../xml/build';
import { attribute, child, type XmlElement } from '../../xml/tree';
import { REVISIONS } from './inline/atoms';
import { type Changes, propertiesOf, w, withChanges, without, withProperties } from './markup';

// There is no account to take a name from.
const AUTHOR = 'Deckle user';
// Word counts from 0 through all of a file's parts, so these meet none of its own.
const FIRST_ID = 1_000_000;
const LARGE_ID = /:id=["'](\d{7,})/g;
const NUMBERED = [...REVISIONS, 'rPrChange', 'pPrChange', 'numberingChange'];

export type Revisions = ReturnType<typeof createRevisions>;

export const isOwn = (revision?: XmlElement) => attribute(revision, 'author') === AUTHOR;

/** Gives ids that the body does not use. It reads the body when the first is needed. */
export function createIdSource(readBody: () => string) {
  let used: Set<number> | undefined;
  let next = FIRST_ID;
  return () => {
    used ??= new Set([...readBody().matchAll(LARGE_ID)].map(([, id]) => Number(id)));
    while (used.has(next)) next++;
    return next++;
  };
}

/** For one edit. */
export function createRevisions(isTracking: boolean, nextId: () => number) {
  const written = new Set<string>();
  const mark = (tag: string, content: XmlElement[] = []) =>
    w(tag, { id: nextId(), author: AUTHOR }, content);

  function renumber(one: XmlElement): XmlElement {
    const id = NUMBERED.includes(one.tag) ? attribute(one, 'id') : undefined;
    if (id === undefined) return one;
    if (written.has(id)) return withAttributes(one, { [`${one.prefix}id`]: nextId() });
    written.add(id);
    return one;
  }

  return {
    isTracking,
    mark,
    /** The second half of a revision that was cut in two gets an id of its own. */
    admit: (shell: XmlElement) => renumber(rewrite(shell, renumber)),
    /** Changes a shell's properties. Under Track Changes, the old ones are kept beside them. */
    reformat(shell: XmlElement, changes: Changes): XmlElement {
      const old = propertiesOf(shell);
      const tag = `${old.tag}Change`;
      if (!isTracking || child(old, tag)) return withProperties(shell, changes);
      const record = mark(tag, [withChanges(old, without('rPr', 'sectPr', ...REVISIONS))]);
      return withProperties(shell, { ...changes, [tag]: record });
    },
  };
}
