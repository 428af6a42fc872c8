import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { type DocumentType, FILE_KINDS } from '@/domain/document';
import type { FileFacts } from '@/domain/engine';
import { AppError } from '@/domain/errors';
import {
  type FormatSigns,
  refuseBySigns,
  unsupported,
  UNTYPED_OFFICE_WARNINGS,
} from '@/domain/fileFormats';
import { LIMITS, MEGABYTE } from '@/domain/limits';

import type { FileReader } from '../../fileReader';
import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { readFirstNames, readZipEntry } from './zipEntry';

const TYPES_BY_FOLDER = new Map<string, DocumentType>([
  ['word', 'docx'],
  ['xl', 'xlsx'],
  ['ppt', 'pptx'],
]);
const CONTENT_TYPES_NAME = '[content_types].xml';
// Room to list 25,000 parts.
const MOST_CONTENT_TYPES_BYTES = 4 * MEGABYTE;
const PACKAGE_PART = /^(\[content_types\]|(_rels|docProps|customXml|word|xl|ppt)\/)/i;
const USUAL_MAIN_PART = /^(word\/document|xl\/workbook|ppt\/presentation)\.xml$/;

const FOREIGN_CONTENT_TYPES: FormatSigns = {
  xlsb: /binary\.macroEnabled\.main/,
  macros: /macroEnabled(Template)?\.main/,
  template: /template\.main/,
  ppsx: /slideshow\.main/,
  visio: /ms-visio\./,
  xps: /xps-fixeddocument/,
};
const FOREIGN_NAMES: FormatSigns = {
  epub: /^META-INF\/container\.xml$/m,
  openDocument: /^mimetype$/m,
  iWork: /^Index\/Document\.iwa$/m,
  app: /^AndroidManifest\.xml$/m,
};

const DAMAGED = 'It is damaged.';
const CUT_SHORT = 'It is damaged or cut short, as after an unfinished download or copy.';

const factsOf = (type: DocumentType, warning: string | null) => ({
  type,
  pageCount: null,
  warning,
});

const typeByFolder = (names: string[]) =>
  names.map((name) => TYPES_BY_FOLDER.get(name.split('/')[0])).find(Boolean);

function refuseArchive(names: string[]): never {
  refuseBySigns(FOREIGN_NAMES, names.join('\n'));
  throw unsupported('zip');
}

function requireWithinLimit(entries: ZipEntry[]) {
  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.unpackedBytes, 0);
  if (unpackedBytes <= LIMITS.officeUnpackedBytes) return;
  throw new AppError(
    'overLimit',
    `An Office file can unpack to ${LIMITS.officeUnpackedBytes / MEGABYTE} MB. ` +
      `This one unpacks to ${Math.ceil(unpackedBytes / MEGABYTE)} MB.`,
  );
}

async function inspectWithoutDirectory(file: FileReader): Promise<FileFacts> {
  const names = await readFirstNames(file);
  if (!PACKAGE_PART.test(names[0] ?? '')) refuseArchive(names);
  const type = typeByFolder(names);
  return type ? factsOf(type, CUT_SHORT) : factsOf('docx', UNTYPED_OFFICE_WARNINGS.stub);
}

/** The part's name is left out where the type is the default for an extension. */
function findMainPart(contentTypes: string) {
  for (const type of TYPES_BY_FOLDER.values()) {
    const at = contentTypes.indexOf(`${FILE_KINDS[type].mimeType}.main+xml`);
    if (at < 0) continue;
    const tag = contentTypes.slice(
      contentTypes.lastIndexOf('<', at),
      contentTypes.indexOf('>', at),
    );
    return { type, name: /PartName\s*=\s*["']\/?([^"']+)/.exec(tag)?.[1].toLowerCase() };
  }
  return null;
}

/** Types a ZIP by its directory and its list of content types. Nothing else is read or inflated. */
export async function inspectPackage(file: FileReader): Promise<FileFacts> {
  const entries = await readZipDirectory(file);
  if (!entries) return inspectWithoutDirectory(file);
  const names = entries.map(({ name }) => name);
  const entryNamed = (wanted: string) => entries.find(({ name }) => name.toLowerCase() === wanted);
  const listing = entryNamed(CONTENT_TYPES_NAME);
  const usualType = typeByFolder(names.filter((name) => USUAL_MAIN_PART.test(name)));
  if (!listing && !usualType) refuseArchive(names);
  requireWithinLimit(entries);

  const listed = listing && (await readZipEntry(file, listing, MOST_CONTENT_TYPES_BYTES));
  const contentTypes = listed ? legacyHookDecode(listed) : '';
  const main = findMainPart(contentTypes);
  if (!main) refuseBySigns(FOREIGN_CONTENT_TYPES, contentTypes);
  const type = main?.type ?? usualType ?? refuseArchive(names);

  if (entries.some((entry) => entry.isEncrypted)) {
    return factsOf(type, 'It is packed with a password.');
  }
  const hasMainPart = main && (main.name === undefined || entryNamed(main.name)?.unpackedBytes);
  return factsOf(type, hasMainPart ? null : DAMAGED);
}
