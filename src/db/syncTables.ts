export const SYNC_TABLES = `
  CREATE TABLE sync_folder (id TEXT NOT NULL, joining INTEGER NOT NULL);
  CREATE TABLE sync_files (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE comebacks (note_id TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TABLE attachment_outbox (path TEXT PRIMARY KEY, dirty INTEGER NOT NULL, bytes BLOB);
  CREATE INDEX versions_conflicts ON versions (saved_at) WHERE reason = 'conflict';
`;
