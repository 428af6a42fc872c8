import { strToU8, type Zippable, zipSync } from 'fflate';

import { FILE_KINDS } from '@/domain/document';

export type OfficeType = 'docx' | 'xlsx' | 'pptx';

export const MAIN_PARTS = {
  docx: 'word/document.xml',
  xlsx: 'xl/workbook.xml',
  pptx: 'ppt/presentation.xml',
};

type Parts = Record<string, string | Uint8Array>;

export function zipOf(parts: Parts, level: 0 | 6 = 6): Uint8Array {
  const entries: Zippable = {};
  for (const [name, content] of Object.entries(parts)) {
    entries[name] = typeof content === 'string' ? strToU8(content) : content;
  }
  return zipSync(entries, { level, mtime: '2026-03-14' });
}

export const contentTypes = (mainPart: string, contentType: string) =>
  `<?xml version="1.0"?><Types><Override PartName="/${mainPart}" ContentType="${contentType}"/></Types>`;

/** The least that makes an Office file of its type. */
export const officeParts = (type: OfficeType, mainPart = MAIN_PARTS[type]): Parts => ({
  '[Content_Types].xml': contentTypes(mainPart, `${FILE_KINDS[type].mimeType}.main+xml`),
  [mainPart]: '<?xml version="1.0"?><root/>',
});

/** Changes the size that the directory declares for an entry. */
export function declaring(zip: Uint8Array, name: string, unpackedBytes: number): Uint8Array {
  const changed = Buffer.from(zip);
  changed.writeUInt32LE(unpackedBytes, changed.lastIndexOf(name) - 46 + 24);
  return new Uint8Array(changed);
}

const SECTOR_BYTES = 512;
const ENTRY_BYTES = 128;
const END_OF_CHAIN = 0xfffffffe;

/** A compound file with empty streams. The last of `names` holds those in `nested`. */
export function compoundFile(names: string[], nested: string[] = []): Uint8Array {
  const all = ['Root Entry', ...names, ...nested];
  const sectorCount = Math.ceil((all.length * ENTRY_BYTES) / SECTOR_BYTES);
  // The header, the allocation table in sector 0, and then the directory.
  const file = Buffer.alloc((2 + sectorCount) * SECTOR_BYTES, 0xff);
  file.write('d0cf11e0a1b11ae1', 'hex');
  file.writeUInt16LE(9, 30);
  file.writeUInt32LE(1, 48);
  file.writeUInt32LE(0, 76);
  for (let sector = 1; sector <= sectorCount; sector++) {
    file.writeUInt32LE(sector < sectorCount ? sector + 1 : END_OF_CHAIN, SECTOR_BYTES + 4 * sector);
  }
  for (const [id, name] of all.entries()) {
    const at = 2 * SECTOR_BYTES + id * ENTRY_BYTES;
    file.write(name.padEnd(32, '\0'), at, 'utf16le');
    const isParent = id === 0 || id === names.length;
    if (id + 1 < all.length) file.writeUInt32LE(id + 1, at + (isParent ? 76 : 72));
  }
  return new Uint8Array(file);
}

export const lockedOfficeFile = () =>
  compoundFile(['\x06DataSpaces', '\x05SummaryInformation', 'EncryptionInfo', 'EncryptedPackage']);
