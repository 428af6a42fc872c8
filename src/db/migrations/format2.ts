export const FORMAT_2 = `
ALTER TABLE scanSessions ADD COLUMN name TEXT;
ALTER TABLE scanSessions ADD COLUMN photosNotAdded INTEGER NOT NULL DEFAULT 0;
ALTER TABLE jobs ADD COLUMN sizeBeforeBytes INTEGER;
`;
