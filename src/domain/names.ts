import type { DocumentType } from './document';
import { AppError } from './errors';

export const MAX_NAME_LENGTH = 120;
// The longest name on ext4, f2fs and the systems that a shared file may reach.
const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_NAME = 'Untitled';

const FORBIDDEN = /[/\\:*?"<>|]/g;
const LINE_BREAKS = /[\t-\r\u0085\u2028\u2029]+/g;
const CONTROLS = /[\u0000-\u001f\u007f-\u009f\ufeff\ufffe\uffff]/g;
const ONLY_INVISIBLE = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f]*$/;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const ACCENTS = /[\u0300-\u036f]/g;
// Unicode does not take these apart, and people search for them without the stroke or the curl.
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
  '‘': "'",
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const KNOWN_EXTENSION = /\.(pdf|docx|xlsx|pptx|txt|jpe?g|png)$/i;
// Windows cannot unpack a file that is named after one of its devices.
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Drops what a keyboard or a paste leaves behind and nobody can see. */
function tidy(typed: string): string {
  const name = Array.from(typed.replace(LINE_BREAKS, ' ').replace(CONTROLS, ''))
    .filter((character) => !LONE_SURROGATE.test(character))
    .join('')
    .normalize('NFC')
    .trim();
  return ONLY_INVISIBLE.test(name) ? '' : name;
}

const cut = (name: string, length: number) => Array.from(name).slice(0, length).join('').trim();

/** What to tell the user about a typed name, or null when it is fine. */
export function nameProblem(typed: string): string | null {
  const name = tidy(typed);
  if (name === '') return 'Enter a name.';
  if (name.search(FORBIDDEN) >= 0) return 'A name cannot contain / \\ : * ? " < > |';
  const { length } = Array.from(name);
  if (length <= MAX_NAME_LENGTH) return null;
  return `A name can have up to ${MAX_NAME_LENGTH} characters. This one has ${length}.`;
}

/** A typed name as it is stored. Throws `invalidName`. */
export function acceptName(typed: string): string {
  const problem = nameProblem(typed);
  if (problem) throw new AppError('invalidName', problem);
  return tidy(typed);
}

/** For a document of this type, whose own extension is no part of its name. */
export function acceptDocumentName(typed: string, type: DocumentType): string {
  const name = tidy(typed);
  const typedType = KNOWN_EXTENSION.exec(name)?.[1].toLowerCase().replace('jpg', 'jpeg');
  return acceptName((typedType === type && tidy(name.replace(KNOWN_EXTENSION, ''))) || name);
}

/** The nearest valid name, for one that the user did not type. */
export function mendName(raw: string): string {
  return tidy(cut(tidy(raw).replace(FORBIDDEN, '-'), MAX_NAME_LENGTH)) || FALLBACK_NAME;
}

export const nameFromFileName = (fileName: string) =>
  mendName(tidy(fileName).replace(KNOWN_EXTENSION, ''));

const suffixOf = (copy: number) => (copy > 1 ? ` (${copy})` : '');

/** The name of the `copy`th item of that name: `Lease`, `Lease (2)`, `Lease (3)`. */
export function numberedName(name: string, copy: number): string {
  const suffix = suffixOf(copy);
  return cut(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** Equal for duplicate names. The round trip folds letters such as ß and ς too. */
export const nameKey = (name: string) =>
  name.toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, 'σ').normalize('NFC');

/** Ignores accents as well as case. */
export const searchKey = (name: string) =>
  nameKey(name)
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter]);

/** What a name's `searchKey` must hold to match. Names have no extension, so a typed one is dropped. */
export function searchWords(typed: string): string[] {
  const text = tidy(typed);
  return searchKey(text.replace(KNOWN_EXTENSION, '') || text)
    .split(/\s+/)
    .filter(Boolean);
}

/** Each number is led by its length, so that `Page 9` comes before `Page 10`. */
const sortKey = (name: string) =>
  searchKey(name).replace(/\d+/g, (digits) => {
    const number = digits.replace(/^0+/, '');
    return String(number.length).padStart(3, '0') + number;
  });

/** A name, with all that is stored beside it. */
export const keyedName = (name: string) => ({
  name,
  nameKey: nameKey(name),
  searchKey: searchKey(name),
  sortKey: sortKey(name),
});

function utf8Length(character: string): number {
  if (character.length > 1) return 4;
  return character < '\u0080' ? 1 : character < '\u0800' ? 2 : 3;
}

/** The name of a file, or with no extension of a folder, outside the library. */
export function fileNameOf(name: string, extension: string | null, copy = 1): string {
  const dotted = extension ? `.${extension}` : '';
  const mended = mendName(name);
  const hasExtension = dotted !== '' && mended.toLowerCase().endsWith(dotted);
  const stem = (hasExtension ? mended.slice(0, -dotted.length) : mended)
    // A leading dot hides a file, and `..` would lead out of an unpacked ZIP.
    .replace(/^\.+/, '_')
    .replace(DEVICE_NAME, '$1_');

  const ending = suffixOf(copy) + dotted;
  let roomBytes = MAX_FILE_NAME_BYTES - ending.length;
  const fitting = Array.from(stem).filter((character) => (roomBytes -= utf8Length(character)) >= 0);
  return (fitting.join('').trim() || FALLBACK_NAME) + ending;
}
