import { PDFDocument, PDFHeader, PDFRef } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { charactersOf, dictAt, key } from '../objects';
import { flattenPageTree } from '../pageTree';
import { readCrossReferences } from './crossReferences';
import { type Encryption, openEncryption } from './encryption';
import { createObjectReader, type LeavesOut } from './objectReader';
import { rebuildCrossReferences } from './repair';

export interface ReadOptions {
  /** Finds the objects without the file's cross-references. */
  repairs: boolean;
  leavesOut?: LeavesOut;
}

// Offsets count from the header, which mail and web servers sometimes push back by up to 1 kB.
const HEAD_BYTES = 1032;

/**
 * Fills a pdf-lib document. Its own `load` cannot be cancelled, ignores the cross-references, searches
 * streams byte by byte for their ends, and garbles decrypted strings.
 */
export async function readDocument(
  file: Uint8Array,
  { repairs, leavesOut }: ReadOptions,
  task: Task,
) {
  const header = /%PDF-(?:(\d)\.(\d))?/.exec(charactersOf(file.subarray(0, HEAD_BYTES)));
  if (!header) throw new Error('The header is missing');
  const bytes = file.subarray(header.index);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context, catalog } = pdf;
  for (const [reference] of context.enumerateIndirectObjects()) context.delete(reference);
  if (header[1]) context.header = PDFHeader.forVersion(Number(header[1]), Number(header[2]));

  const { places, trailers, objectStreams } = repairs
    ? await rebuildCrossReferences(context, bytes, task)
    : { ...(await readCrossReferences(context, bytes, task)), objectStreams: [] };
  const [Root, Info, Encrypt, ID] = ['Root', 'Info', 'Encrypt', 'ID'].map((name) =>
    trailers.map((trailer) => trailer.get(key(name))).find(Boolean),
  );
  if (!(Root instanceof PDFRef)) throw new Error('No trailer names the catalog');

  const reader = createObjectReader(context, bytes, places, task);
  let encryption: Encryption | undefined;
  if (Encrypt) {
    await reader.readFrom([Encrypt, ID].filter((value) => value instanceof PDFRef));
    encryption = await openEncryption(context.obj({ Encrypt, ID }), task);
    reader.decryptWith(encryption);
  }
  for (const { number, offset } of objectStreams) {
    const isReplaced = (member: number) => {
      const place = places.get(member);
      return place && 'offset' in place && place.offset > offset;
    };
    if (isReplaced(number)) continue;
    for (const member of (await reader.openObjectStream(number)).offsets.keys()) {
      if (!isReplaced(member)) places.set(member, { objectStream: number });
    }
  }
  await reader.readFrom(
    [Root, Info, ID].filter((value) => value instanceof PDFRef),
    leavesOut,
  );

  catalog.delete(key('Pages'));
  const entries = dictAt(context.obj({ Root }), 'Root')?.entries() ?? [];
  for (const [name, value] of entries) catalog.set(name, value);
  context.assign(Root, catalog);
  context.trailerInfo = { Root, Info, ID };
  return {
    pdf,
    isRepaired: repairs,
    wasEncrypted: Boolean(Encrypt),
    encryption,
    ...(await flattenPageTree(catalog, task)),
  };
}
