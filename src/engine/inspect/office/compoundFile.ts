// Microsoft's compound file holds the old Office formats, and a new one that has a password.
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import type { FileFacts } from '@/domain/engine';
import {
  type FormatSigns,
  refuseBySigns,
  unsupported,
  UNTYPED_OFFICE_WARNINGS,
} from '@/domain/fileFormats';

import type { FileReader } from '../../fileReader';
import { viewOf } from '../../image/bytes';
import { nullIfOutOfRange } from './outOfRange';

const FOREIGN_STREAMS: FormatSigns = {
  doc: /^WordDocument$/im,
  xls: /^(Workbook|Book)$/im,
  ppt: /^PowerPoint Document$/im,
  mail: /^__substg/m,
};

const HEADER = { sectorShift: 30, firstDirectorySector: 48, firstIndexSector: 68, index: 76 };
const HEADER_INDEX_LENGTH = 109;
const ENTRY = { bytes: 128, nameBytes: 64, left: 68, right: 72, child: 76 };
// Numbers from here up mark the end of a chain, or no entry.
const FIRST_MARK = 0xfffffffa;
// Ends a chain that loops. It holds at least 4,000 entries.
const MOST_DIRECTORY_SECTORS = 1000;

async function readDirectory(file: FileReader): Promise<Uint8Array[]> {
  const numberAt = async (offset: number) => viewOf(await file.read(offset, 4)).getUint32(0, true);
  const header = viewOf(await file.read(0, HEADER.index + 4 * HEADER_INDEX_LENGTH));
  const sectorBytes = header.getUint16(HEADER.sectorShift, true) === 12 ? 4096 : 512;
  const perSector = sectorBytes / 4;
  const offsetOf = (sector: number) => (sector + 1) * sectorBytes;

  /** The header lists the first sectors of the allocation table, and a chain lists the rest. */
  async function tableSector(position: number) {
    if (position < HEADER_INDEX_LENGTH) return header.getUint32(HEADER.index + 4 * position, true);
    let sector = header.getUint32(HEADER.firstIndexSector, true);
    let slot = position - HEADER_INDEX_LENGTH;
    for (; slot >= perSector - 1; slot -= perSector - 1) {
      sector = await numberAt(offsetOf(sector + 1) - 4);
    }
    return numberAt(offsetOf(sector) + 4 * slot);
  }

  const entries: Uint8Array[] = [];
  let sector = header.getUint32(HEADER.firstDirectorySector, true);
  for (let count = 0; count < MOST_DIRECTORY_SECTORS && sector < FIRST_MARK; count++) {
    const bytes = (await file.read(offsetOf(sector), sectorBytes)).slice();
    if (bytes.length < sectorBytes) break;
    for (let at = 0; at < sectorBytes; at += ENTRY.bytes) {
      entries.push(bytes.subarray(at, at + ENTRY.bytes));
    }
    const table = await tableSector(Math.floor(sector / perSector));
    sector = await numberAt(offsetOf(table) + 4 * (sector % perSector));
  }
  return entries;
}

/** Only those at the top: a workbook that is pasted into a letter lies deeper. */
function topLevelNames(entries: Uint8Array[]): string[] {
  const names: string[] = [];
  const ids = new Set(entries.slice(0, 1).map((root) => viewOf(root).getUint32(ENTRY.child, true)));
  for (const id of ids) {
    if (id >= entries.length) continue;
    const view = viewOf(entries[id]);
    const padded = legacyHookDecode(entries[id].subarray(0, ENTRY.nameBytes), 'utf-16le');
    names.push(padded.split('\0')[0]);
    ids.add(view.getUint32(ENTRY.left, true)).add(view.getUint32(ENTRY.right, true));
  }
  return names;
}

export async function inspectCompoundFile(file: FileReader): Promise<FileFacts> {
  const names = topLevelNames((await readDirectory(file).catch(nullIfOutOfRange)) ?? []);
  if (names.includes('EncryptedPackage')) {
    return { type: 'docx', pageCount: null, warning: UNTYPED_OFFICE_WARNINGS.locked };
  }
  refuseBySigns(FOREIGN_STREAMS, names.join('\n'));
  throw unsupported('compound');
}
