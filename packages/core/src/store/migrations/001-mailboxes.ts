export const MAILBOXES = `
-- Every key ever written to the keychain and not yet removed: the keychain cannot list its own.
CREATE TABLE keychain_key (
  key TEXT PRIMARY KEY,
  in_use INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

-- There is no status column: 'syncing' lives in memory, so a kill cannot leave it behind.
CREATE TABLE mailbox (
  id TEXT PRIMARY KEY,
  is_sample INTEGER NOT NULL,
  email TEXT NOT NULL DEFAULT '',
  user_name TEXT,
  login_name TEXT NOT NULL DEFAULT '',
  host TEXT NOT NULL DEFAULT '',
  port INTEGER NOT NULL DEFAULT 0,
  tls INTEGER NOT NULL DEFAULT 1,
  credential_ref TEXT NOT NULL DEFAULT '', -- empty for a mailbox without a server
  last_sync_at TEXT,
  is_stopped INTEGER NOT NULL DEFAULT 0, -- by the owner, so it waits for a pull
  problems TEXT NOT NULL DEFAULT '[]' -- JSON: what went wrong in the last import
) STRICT;

CREATE TABLE folder (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  mailbox_id TEXT NOT NULL REFERENCES mailbox (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  uid_validity INTEGER, -- null until the folder is first opened
  last_uid INTEGER NOT NULL DEFAULT 0,
  UNIQUE (mailbox_id, name)
) STRICT;

CREATE TABLE pending_uid (
  folder_id INTEGER NOT NULL REFERENCES folder (id) ON DELETE CASCADE,
  uid INTEGER NOT NULL,
  refused INTEGER NOT NULL DEFAULT 0, -- the server answered without it
  breaks INTEGER NOT NULL DEFAULT 0, -- connections that broke while it was awaited
  PRIMARY KEY (folder_id, uid)
) STRICT, WITHOUT ROWID;
`;
