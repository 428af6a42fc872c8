import type { Sql } from '@/db/database';
import { selectDocuments, selectDocumentsUnder } from '@/db/documents';
import { selectBreadcrumb, selectFolders, selectTrails } from '@/db/folders';
import {
  type LibraryItem,
  type Listing,
  type ListQuery,
  parentOf,
  type Trail,
} from '@/domain/listing';
import { searchWords } from '@/domain/names';
import { listedForm } from '@/engine/pageText/wordList';

export interface FolderListing extends Listing {
  /** To the folder asked for or, once that is deleted, to the nearest above it that is left. */
  trail: Trail;
}

// Every text holds it.
const ONE_LETTER = /^[ -~]$/;

async function findPlaces(sql: Sql, items: LibraryItem[]) {
  const trailTo = await selectTrails(sql, items.map(parentOf));
  return (item: LibraryItem) => trailTo(parentOf(item));
}

/** A search looks through every folder. So does a filter at the top; inside a folder it narrows that folder. */
export async function browse(sql: Sql, asked: ListQuery): Promise<FolderListing> {
  const { search = '', filter = 'all', limit } = asked;
  const trail = (await selectBreadcrumb(sql, asked.folderId)).filter(
    ({ deletedAt }) => deletedAt === null,
  );
  const folderId = trail.at(-1)?.id ?? null;
  const words = searchWords(search);
  const isSearch = words.length > 0;
  const isEverywhere = asked.isEverywhere || isSearch || (filter !== 'all' && folderId === null);
  const searchesText = asked.searchesText && !ONE_LETTER.test(words.join(''));
  const query = {
    ...asked,
    folderId,
    isEverywhere,
    textWords: searchesText ? words.map(listedForm) : [],
  };
  // One row past the limit shows whether there are more.
  const roomAfter = (count: number) => (limit === undefined ? undefined : limit + 1 - count);

  const showsFolders = !isEverywhere || (!asked.isEverywhere && filter === 'all');
  const folders = showsFolders
    ? await selectFolders(sql, folderId, { ...query, limit: roomAfter(0) })
    : [];
  const documents =
    asked.types?.length === 0
      ? []
      : await selectDocuments(sql, { ...query, limit: roomAfter(folders.length) });
  const items = [...folders, ...documents].slice(0, limit);
  return {
    trail,
    items,
    hasMore: items.length < folders.length + documents.length,
    placeOf: isEverywhere ? await findPlaces(sql, items) : null,
  };
}

/** The documents that sharing these documents and folders would send. */
export async function listDocumentsUnder(sql: Sql, ids: string[], limit: number): Promise<Listing> {
  const found = await selectDocumentsUnder(sql, ids, limit + 1);
  const items = found.slice(0, limit);
  const isScattered = new Set(items.map(parentOf)).size > 1;
  return {
    items,
    hasMore: found.length > limit,
    placeOf: isScattered ? await findPlaces(sql, items) : null,
  };
}
