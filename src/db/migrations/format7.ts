export const FORMAT_7 = `
-- What a tool's screen holds, for as long as it is open and its job has not started.
CREATE TABLE toolForms (
  route TEXT PRIMARY KEY NOT NULL,
  documentIds TEXT NOT NULL,
  name TEXT
);

CREATE TRIGGER toolInputGone AFTER DELETE ON documents BEGIN
  DELETE FROM toolForms WHERE instr(documentIds, OLD.id);
END;

-- What the photo picker is open for.
CREATE TABLE openPick (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  purpose TEXT NOT NULL,
  openedAt INTEGER NOT NULL
);
`;
