import type { LibrarySort, ListQuery } from '@/domain/listing';
import { searchWords } from '@/domain/names';
import type { SqlValue } from '@/domain/ports/database';

import { LIST } from './database';

/** All that follows the table's name in a query, and its parameters. */
type Clauses = [text: string, params: SqlValue[]];
type Condition = [text: string, ...params: SqlValue[]];

export interface DocumentQuery extends ListQuery {
  /** For each word of the search, the form in which a text would hold it. */
  textWords?: string[];
}

const NO_LIMIT = -1;
// Unlike LIKE, `instr` gives % and _ no meaning.
const IN_NAME = 'instr(searchKey, ?)';
const IN_TEXT = 'EXISTS (SELECT 1 FROM texts WHERE documentId = documents.id AND instr(words, ?))';

const ORDERS: Record<LibrarySort, { terms: string; index: string }> = {
  newest: { terms: 'modifiedAt DESC, sortKey', index: 'ByNewest' },
  oldest: { terms: 'modifiedAt, sortKey', index: 'ByOldest' },
  nameUp: { terms: 'sortKey', index: 'ByName' },
  nameDown: { terms: 'sortKey DESC', index: 'ByName' },
  largest: { terms: 'sizeBytes DESC', index: 'BySize' },
};

export const RECYCLED_BEFORE =
  'WHERE deletedWith IS NULL AND deletedAt < ? ORDER BY deletedAt DESC, sortKey LIMIT ?';

function clausesOf(
  query: ListQuery,
  narrowing: Condition[],
  order: string,
  textWords: string[] = [],
): Clauses {
  const words = searchWords(query.search ?? '');
  const conditions: Condition[] = [
    ['deletedAt IS NULL'],
    ...narrowing,
    ...words.map((word, index): Condition =>
      textWords[index] ? [`(${IN_NAME} OR ${IN_TEXT})`, word, textWords[index]] : [IN_NAME, word],
    ),
  ];
  const isInName = words.map(() => `${IN_NAME} > 0`).join(' AND ');
  const [terms, ...termParams]: Condition =
    words.length > 0
      ? [`searchKey = ? DESC, (${isInName}) DESC, ${order}`, words.join(' '), ...words]
      : [order];
  return [
    `WHERE ${conditions.map(([text]) => text).join(' AND ')} ORDER BY ${terms} LIMIT ? OFFSET ?`,
    [
      ...conditions.flatMap(([, ...params]) => params),
      ...termParams,
      query.limit ?? NO_LIMIT,
      query.offset ?? 0,
    ],
  ];
}

/** Named outright: with no statistics, SQLite may prefer an index that makes it sort the folder. */
function indexFor({ isEverywhere, search, filter = 'all', sort = 'newest' }: ListQuery): string {
  if (isEverywhere && (search || filter === 'all')) return 'NOT INDEXED';
  const subject = filter === 'all' || filter === 'favorites' ? filter : 'kind';
  return `INDEXED BY ${subject}${isEverywhere ? 'InLibrary' : 'InFolder'}${ORDERS[sort].index}`;
}

export function documentClauses(query: DocumentQuery): Clauses {
  const { folderId, isEverywhere, types, filter = 'all', sort = 'newest' } = query;
  const narrowing: Condition[] = [];
  if (!isEverywhere) narrowing.push(['folderId IS ?', folderId]);
  if (filter === 'favorites') narrowing.push(['isFavorite = 1']);
  else if (filter !== 'all') narrowing.push(['kind = ?', filter]);
  if (types) narrowing.push([`type IN ${LIST}`, JSON.stringify(types)]);
  const [text, params] = clausesOf(query, narrowing, ORDERS[sort].terms, query.textWords);
  return [`${indexFor(query)} ${text}`, params];
}

/** Folders have no size or date of change, so they always go by name. */
export function folderClauses(query: ListQuery): Clauses {
  const { terms } = ORDERS[query.sort === 'nameDown' ? 'nameDown' : 'nameUp'];
  return clausesOf(query, query.isEverywhere ? [] : [['parentId IS ?', query.folderId]], terms);
}
