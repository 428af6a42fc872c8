import { hasCode } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { damagedError, parseXml, writeXml } from '../xml/syntax';
import type { XmlElement } from '../xml/tree';
import type { Archive } from './archive';
import { keyOf } from './partNames';
import { decodePart, encodePart } from './partText';

/** A string is XML without its declaration. */
export type PartContent = Uint8Array | string | XmlElement;

/**
 * The parts of an Office file. It never changes: `with` gives another, and the old one is the undo.
 * Names have no leading slash. Reading one that is absent or damaged rejects with `cannotOpen`.
 */
export interface Parts {
  names(): string[];
  has(name: string): boolean;
  readBytes(name: string, task: Task): Promise<Uint8Array>;
  /** Without its XML declaration. */
  readText(name: string, task: Task): Promise<string>;
  /** Parsed whole, once. For a part that can be long, use `readText` and `cutXml`. */
  readXml(name: string, task: Task): Promise<XmlElement>;
  /** A part of the file has been asked for, through any version, and could not be read. */
  hasMetDamage(): boolean;
  /** For a reader that finds damage in a part's text, and goes on without that content. */
  noteDamage(): void;
  /** Null removes a part. */
  with(changes: Record<string, PartContent | null>): Parts;
  /** Every part that was not changed keeps its bytes. */
  write(files: Files, target: StoredPath, task: Task): Promise<void>;
}

// About one slice of parsing on the phone.
const LONG_XML_LENGTH = 50_000;

type Changes = Map<string, { name: string; content: PartContent | null }>;

async function bytesOf(content: PartContent, task: Task): Promise<Uint8Array> {
  return content instanceof Uint8Array ? content : encodePart(await xmlOf(content, task), task);
}

async function xmlOf(content: PartContent, task: Task): Promise<string> {
  if (content instanceof Uint8Array) return decodePart(content, task);
  return typeof content === 'string' ? content : writeXml(content);
}

export function partsOf(archive: Archive): Parts {
  const originalTrees = new Map<string, XmlElement>();
  const changedTrees = new WeakMap<object, XmlElement>();
  let hasMetDamage = false;

  function noteFailure(error: unknown): never {
    hasMetDamage ||= !hasCode(error, 'cancelled');
    throw error;
  }

  function version(changes: Changes): Parts {
    const hasKey = (key: string) =>
      changes.has(key) ? changes.get(key)!.content !== null : archive.names.has(key);

    async function contentOf(name: string, task: Task): Promise<PartContent> {
      const key = keyOf(name);
      if (!hasKey(key)) throw damagedError(`${name} is missing`);
      return changes.get(key)?.content ?? archive.unpack(key, task).catch(noteFailure);
    }

    async function readXml(name: string, task: Task): Promise<XmlElement> {
      const key = keyOf(name);
      const change = changes.get(key);
      const known = () => (change ? changedTrees.get(change) : originalTrees.get(key));
      const content = known() ?? (await contentOf(name, task));
      if (typeof content !== 'string' && !(content instanceof Uint8Array)) return content;

      const xml = await xmlOf(content, task);
      if (xml.length > LONG_XML_LENGTH) await task.giveWay();
      // Another reader may have got there meanwhile, and elements are compared by identity.
      const tree = known() ?? parseXml(xml);
      if (change) changedTrees.set(change, tree);
      else originalTrees.set(key, tree);
      return tree;
    }

    return {
      names() {
        const added = [...changes].map(([key, { name }]) => [key, name] as const);
        const all = new Map([...archive.names, ...added]);
        return [...all].filter(([key]) => hasKey(key)).map(([, name]) => name.replace(/\\/g, '/'));
      },
      has: (name) => hasKey(keyOf(name)),
      readBytes: async (name, task) => bytesOf(await contentOf(name, task), task),
      readText: async (name, task) => xmlOf(await contentOf(name, task), task),
      readXml: (name, task) => readXml(name, task).catch(noteFailure),
      hasMetDamage: () => hasMetDamage,
      noteDamage: () => void (hasMetDamage = true),
      with(more) {
        const all = new Map(changes);
        for (const [name, content] of Object.entries(more)) all.set(keyOf(name), { name, content });
        return version(all);
      },
      async write(files, target, task) {
        const packed: [string, Uint8Array | null][] = [];
        for (const [key, { name, content }] of changes) {
          if (content === originalTrees.get(key)) continue;
          await task.checkpoint();
          packed.push([name, content === null ? null : await bytesOf(content, task)]);
        }
        await files.writeInParts(target, (append) => archive.pack(packed, append, task));
      },
    };
  }

  return version(new Map());
}
