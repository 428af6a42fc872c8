import type { Document, DocumentType, Folder, ListedFolder } from './document';

export const DOCUMENT_KINDS = ['pdf', 'office', 'images', 'text'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const LIBRARY_FILTERS = ['all', 'favorites', ...DOCUMENT_KINDS] as const;
export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

export const LIBRARY_SORTS = ['newest', 'oldest', 'nameUp', 'nameDown', 'largest'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export const LIBRARY_VIEWS = ['list', 'grid'] as const;
export type LibraryView = (typeof LIBRARY_VIEWS)[number];

export type LibraryItem = Document | ListedFolder;

export const isDocument = (item: Document | Folder): item is Document => 'type' in item;

export const parentOf = (item: Document | Folder) =>
  isDocument(item) ? item.folderId : item.parentId;

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

export interface ListQuery {
  folderId: string | null;
  /** Looks through every folder, whatever `folderId` says. */
  isEverywhere?: boolean;
  /** As typed. A name must hold each of its words. */
  search?: string;
  /** A word may then be in the document's text instead. */
  searchesText?: boolean;
  filter?: LibraryFilter;
  /** Empty for folders alone. */
  types?: readonly DocumentType[];
  sort?: LibrarySort;
  limit?: number;
  offset?: number;
}

/** From the top of the library down to a folder. */
export type Trail = Folder[];

export interface Listing {
  /** Folders, then documents. */
  items: LibraryItem[];
  hasMore: boolean;
  /** Where an item lives. Null when all lie in the open folder. */
  placeOf: ((item: LibraryItem) => Trail) | null;
}

/** What a rename, move or restore did to one item. */
export interface Placement {
  id: string;
  parentId: string | null;
  name: string;
  /** The name that it should have had was taken. */
  isNumbered: boolean;
}
