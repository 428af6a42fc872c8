/** A released migration is never edited: a change to the schema is a new one. */
export const FORMAT_1 = `
CREATE TABLE folders (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  parentId TEXT REFERENCES folders (id),
  createdAt INTEGER NOT NULL,
  deletedAt INTEGER
);
CREATE UNIQUE INDEX foldersByName ON folders (ifnull(parentId, ''), nameKey)
  WHERE deletedAt IS NULL;
CREATE INDEX foldersByParent ON folders (parentId, deletedAt, searchKey);

CREATE TABLE documents (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  type TEXT NOT NULL,
  path TEXT NOT NULL UNIQUE,
  thumbnailPath TEXT UNIQUE,
  thumbnailTriesLeft INTEGER NOT NULL DEFAULT 0,
  isInspected INTEGER NOT NULL DEFAULT 1,
  folderId TEXT REFERENCES folders (id),
  sizeBytes INTEGER NOT NULL,
  pageCount INTEGER,
  warning TEXT,
  isFavorite INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  modifiedAt INTEGER NOT NULL,
  lastOpenedAt INTEGER,
  deletedAt INTEGER,
  origin TEXT NOT NULL
);
CREATE UNIQUE INDEX documentsByName ON documents (ifnull(folderId, ''), nameKey)
  WHERE deletedAt IS NULL;
CREATE INDEX documentsByFolder ON documents (folderId, deletedAt, modifiedAt DESC, searchKey);
CREATE INDEX documentsByOpening ON documents (lastOpenedAt) WHERE lastOpenedAt IS NOT NULL;
CREATE INDEX documentsByDeletion ON documents (deletedAt) WHERE deletedAt IS NOT NULL;
CREATE INDEX documentsAwaitingThumbnail ON documents (modifiedAt DESC)
  WHERE thumbnailTriesLeft > 0;

CREATE TABLE scanSessions (
  id TEXT PRIMARY KEY NOT NULL,
  status TEXT NOT NULL,
  applyAllFilter TEXT,
  createdAt INTEGER NOT NULL
);

CREATE TABLE scanPages (
  id TEXT PRIMARY KEY NOT NULL,
  sessionId TEXT NOT NULL REFERENCES scanSessions (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  sourcePath TEXT NOT NULL UNIQUE,
  sourceWidthPx INTEGER NOT NULL,
  sourceHeightPx INTEGER NOT NULL,
  corners TEXT NOT NULL,
  cropSource TEXT NOT NULL,
  rotation INTEGER NOT NULL,
  filter TEXT NOT NULL,
  deletedAt INTEGER
);
CREATE INDEX scanPagesBySession ON scanPages (sessionId, position);

CREATE TABLE jobs (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL,
  title TEXT NOT NULL,
  inputIds TEXT NOT NULL,
  params TEXT NOT NULL,
  status TEXT NOT NULL,
  outputIds TEXT NOT NULL DEFAULT '[]',
  outputFolderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
  notes TEXT NOT NULL DEFAULT '[]',
  errorCode TEXT,
  error TEXT,
  createdAt INTEGER NOT NULL,
  seenAt INTEGER
);

CREATE TABLE annotations (
  id TEXT PRIMARY KEY NOT NULL,
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  kind TEXT NOT NULL,
  data TEXT NOT NULL,
  color TEXT NOT NULL,
  createdAt INTEGER NOT NULL
);
CREATE INDEX annotationsByDocument ON annotations (documentId, page);

CREATE TABLE editOps (
  id TEXT PRIMARY KEY NOT NULL,
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  seq INTEGER NOT NULL,
  op TEXT NOT NULL,
  undone INTEGER NOT NULL DEFAULT 0,
  UNIQUE (documentId, seq)
);

CREATE TABLE drafts (
  documentId TEXT PRIMARY KEY NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  updatedAt INTEGER NOT NULL,
  dirty INTEGER NOT NULL
);

CREATE TABLE signatures (
  id TEXT PRIMARY KEY NOT NULL,
  imagePath TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL
);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  theme TEXT NOT NULL,
  retentionDays INTEGER NOT NULL,
  defaultExport TEXT NOT NULL
);

-- Files that may not have reached the disk yet, each with what it replaced.
CREATE TABLE freshFiles (
  seq INTEGER PRIMARY KEY,
  path TEXT NOT NULL UNIQUE,
  fingerprint TEXT NOT NULL,
  writtenAt INTEGER NOT NULL,
  replacedPath TEXT UNIQUE,
  replacedValues TEXT
);

-- Its one row is written once every file on the disk has been accounted for.
CREATE TABLE upkeep (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  needsScrub INTEGER NOT NULL DEFAULT 0
);
`;
