/** Users' text is stored as JSON, because SQLite on the web cuts a string at its first NUL. */
export const FORMAT_1 = `
  CREATE TABLE device (id TEXT NOT NULL);
  CREATE TABLE notes (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE bodies (note_id TEXT PRIMARY KEY, body TEXT NOT NULL);

  CREATE TABLE tasks (id TEXT PRIMARY KEY, data TEXT NOT NULL, vanished_at INTEGER);
  CREATE INDEX tasks_vanished ON tasks (vanished_at) WHERE vanished_at IS NOT NULL;

  CREATE TABLE records (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    stamp INTEGER NOT NULL,
    device TEXT NOT NULL,
    dirty INTEGER NOT NULL,
    PRIMARY KEY (kind, key)
  );
  CREATE INDEX records_dirty ON records (dirty) WHERE dirty = 1;

  CREATE TABLE versions (
    id TEXT PRIMARY KEY,
    note_id TEXT NOT NULL,
    saved_at INTEGER NOT NULL,
    reason TEXT NOT NULL,
    dirty INTEGER NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX versions_by_note ON versions (note_id, saved_at);
  CREATE INDEX versions_dirty ON versions (dirty) WHERE dirty = 1;
  CREATE INDEX versions_conflicts ON versions (saved_at) WHERE reason = 'conflict';

  CREATE TABLE sync_folder (id TEXT NOT NULL, joining INTEGER NOT NULL);
  CREATE TABLE sync_files (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE comebacks (note_id TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TABLE attachment_outbox (path TEXT PRIMARY KEY, dirty INTEGER NOT NULL, bytes BLOB);
`;
