const PLAIN_SEARCH_KEY = ['øo', 'łl', 'đd', 'ħh', 'æae', 'œoe', "’''", "‘''"].reduce(
  (text, pair) => `replace(${text}, '${pair[0]}', '${pair.slice(1)}')`,
  'searchKey',
);

const AFTER_NUMBER = `ltrim(rest, '0123456789')`;
const NUMBER = `ltrim(substr(rest, 1, length(rest) - length(${AFTER_NUMBER})), '0')`;

/** Gives the rows that exist the keys that `searchKey` and `sortKey` give to new ones. */
const extend = (table: string) => `
ALTER TABLE ${table} ADD COLUMN sortKey TEXT NOT NULL DEFAULT '';
UPDATE ${table} SET searchKey = ${PLAIN_SEARCH_KEY};
UPDATE ${table} SET sortKey = (
  WITH RECURSIVE walk (done, rest) AS (
    SELECT '', searchKey
    UNION ALL SELECT done || substr(rest, 1, 1), substr(rest, 2) FROM walk WHERE rest GLOB '[^0-9]*'
    UNION ALL SELECT done || format('%03d', length(${NUMBER})) || ${NUMBER}, ${AFTER_NUMBER}
      FROM walk WHERE rest GLOB '[0-9]*')
  SELECT max(done) FROM walk);

ALTER TABLE ${table} ADD COLUMN deletedWith TEXT;
CREATE INDEX ${table}InRecycler ON ${table} (deletedWith, deletedAt DESC, sortKey)
  WHERE deletedAt IS NOT NULL;`;

/** An index for each order, so that a list reads only the rows that it shows. */
const listOf = (name: string, columns: string, where: string) => `
CREATE INDEX ${name}ByOldest ON documents (${columns} modifiedAt, sortKey) ${where};
CREATE INDEX ${name}ByNewest ON documents (${columns} modifiedAt DESC, sortKey) ${where};
CREATE INDEX ${name}ByName ON documents (${columns} sortKey) ${where};
CREATE INDEX ${name}BySize ON documents (${columns} sizeBytes DESC) ${where};`;

export const FORMAT_3 = `
${extend('folders')}
DROP INDEX foldersByParent;
CREATE INDEX foldersByParent ON folders (parentId, deletedAt, sortKey);
CREATE INDEX foldersByDeletion ON folders (deletedAt) WHERE deletedAt IS NOT NULL;

DROP INDEX documentsByFolder;
${extend('documents')}
ALTER TABLE documents ADD COLUMN kind TEXT AS (CASE
  WHEN type = 'pdf' THEN 'pdf'
  WHEN type IN ('docx', 'xlsx', 'pptx') THEN 'office'
  WHEN type IN ('jpeg', 'png') THEN 'images'
  ELSE 'text' END);
${listOf('allInFolder', 'folderId, deletedAt,', '')}
${listOf('kindInFolder', 'folderId, kind,', 'WHERE deletedAt IS NULL')}
${listOf('kindInLibrary', 'kind,', 'WHERE deletedAt IS NULL')}
${listOf('favoritesInFolder', 'folderId,', 'WHERE deletedAt IS NULL AND isFavorite = 1')}
${listOf('favoritesInLibrary', 'isFavorite,', 'WHERE deletedAt IS NULL AND isFavorite = 1')}

ALTER TABLE settings ADD COLUMN librarySort TEXT;
ALTER TABLE settings ADD COLUMN libraryView TEXT;
`;
