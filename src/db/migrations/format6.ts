export const FORMAT_6 = `
-- A file of text: a stretch of a document's own from 'pageIndex' on, or one page as it was
-- recognised in 'script'. Only its distinct words are here, as every erase rewrites the database.
CREATE TABLE texts (
  path TEXT PRIMARY KEY NOT NULL,
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  pageIndex INTEGER NOT NULL,
  script TEXT,
  words TEXT NOT NULL
);
CREATE INDEX textsByDocument ON texts (documentId, pageIndex);

-- The last result of the OCR tool.
CREATE TABLE readings (
  documentId TEXT PRIMARY KEY NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  script TEXT NOT NULL,
  pages TEXT,
  note TEXT,
  createdAt INTEGER NOT NULL,
  text TEXT NOT NULL
);

ALTER TABLE documents ADD COLUMN textTriesLeft INTEGER NOT NULL DEFAULT 0;
UPDATE documents SET textTriesLeft = 3;
CREATE INDEX documentsAwaitingText ON documents (modifiedAt DESC)
  WHERE textTriesLeft > 0 AND type NOT IN ('jpeg', 'png') AND warning IS NULL;

CREATE TRIGGER textFileChanged AFTER UPDATE OF path ON documents WHEN NEW.path <> OLD.path BEGIN
  DELETE FROM texts WHERE documentId = OLD.id;
  DELETE FROM readings WHERE documentId = OLD.id;
  UPDATE documents SET textTriesLeft = 3 WHERE id = OLD.id;
END;

-- A stretch that a power cut tore is made again.
CREATE TRIGGER ownTextGone AFTER DELETE ON texts WHEN OLD.script IS NULL BEGIN
  UPDATE documents SET textTriesLeft = 3 WHERE id = OLD.documentId;
END;

ALTER TABLE settings ADD COLUMN ocrScript TEXT;
ALTER TABLE settings ADD COLUMN scanText TEXT;
`;
