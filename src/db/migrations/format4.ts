export const FORMAT_4 = `
ALTER TABLE documents ADD COLUMN readingPlace REAL NOT NULL DEFAULT 0;

ALTER TABLE signatures ADD COLUMN widthPx INTEGER NOT NULL DEFAULT 1;
ALTER TABLE signatures ADD COLUMN heightPx INTEGER NOT NULL DEFAULT 1;

-- So that the state of Undo and Redo is read without reading the steps.
CREATE INDEX editOpsByState ON editOps (documentId, undone, seq);

-- What Discard and Clear drafts return to. 'position' is where the history passes through that
-- state, and is null once no undo or redo can reach it.
CREATE TABLE restorePoints (
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  position INTEGER,
  content TEXT NOT NULL,
  editOps TEXT NOT NULL,
  PRIMARY KEY (documentId, kind)
);

-- A document's own copy of each picture that is placed on it.
CREATE TABLE markPictures (
  path TEXT PRIMARY KEY NOT NULL,
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  signatureId TEXT
);
CREATE INDEX markPicturesByDocument ON markPictures (documentId);

ALTER TABLE annotations ADD COLUMN picturePath TEXT
  REFERENCES markPictures (path) ON DELETE CASCADE;
CREATE INDEX annotationsByPicture ON annotations (picturePath);
CREATE INDEX annotationsByAge ON annotations (documentId, createdAt);

-- A picture that a power cut tore takes its steps with it, as it does its marks.
CREATE TRIGGER markPictureGone AFTER DELETE ON markPictures BEGIN
  DELETE FROM editOps WHERE documentId = OLD.documentId AND instr(op, OLD.path);
END;
`;
