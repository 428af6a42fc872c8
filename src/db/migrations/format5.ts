export const FORMAT_5 = `
-- An Office draft: every edit since the last save, however few of them can still be undone.
CREATE TABLE officeEdits (
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  seq INTEGER NOT NULL,
  edit TEXT NOT NULL,
  PRIMARY KEY (documentId, seq)
);

-- The edits of a save that may not have reached the disk yet, and the file that they fit.
CREATE TABLE savedDrafts (
  savedPath TEXT PRIMARY KEY NOT NULL REFERENCES freshFiles (path) ON DELETE CASCADE,
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  basePath TEXT NOT NULL,
  edits TEXT NOT NULL
);

-- Edits fit only the file that they were made on. Save changes it, as does a torn file's repair.
CREATE TRIGGER officeFileChanged AFTER UPDATE OF path ON documents
WHEN OLD.type IN ('docx', 'xlsx', 'pptx') AND NEW.path <> OLD.path BEGIN
  DELETE FROM officeEdits WHERE documentId = OLD.id;
  DELETE FROM editOps WHERE documentId = OLD.id;
  DELETE FROM restorePoints WHERE documentId = OLD.id;
  DELETE FROM drafts WHERE documentId = OLD.id;
END;

-- A conversion keeps its source's name.
DROP INDEX documentsByName;
CREATE UNIQUE INDEX documentsByName ON documents (ifnull(folderId, ''), nameKey, type)
  WHERE deletedAt IS NULL;

UPDATE documents SET thumbnailTriesLeft = 2
WHERE type IN ('docx', 'xlsx', 'pptx') AND warning IS NULL;
`;
