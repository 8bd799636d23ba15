export const MESSAGES = `
CREATE TABLE message (
  serial INTEGER PRIMARY KEY AUTOINCREMENT,
  mailbox_id TEXT NOT NULL REFERENCES mailbox (id),
  folder TEXT NOT NULL,
  uid INTEGER NOT NULL,
  message_id_header TEXT,
  sender TEXT NOT NULL,
  subject TEXT NOT NULL,
  received_at INTEGER NOT NULL, -- milliseconds since 1970
  attachment_names TEXT NOT NULL, -- JSON
  fingerprint INTEGER NOT NULL, -- equal for copies of one mail
  quoted_spans TEXT NOT NULL, -- derived; JSON: start, end, start, end…
  UNIQUE (mailbox_id, folder, uid)
) STRICT;
CREATE INDEX message_by_arrival ON message (received_at);

-- Apart, so that listing and sorting messages reads few pages.
CREATE TABLE message_body (
  serial INTEGER PRIMARY KEY,
  truncated INTEGER NOT NULL,
  recipients TEXT NOT NULL, -- JSON
  body_text TEXT NOT NULL
) STRICT;

-- Kept, so that the first screen never counts rows.
CREATE TABLE message_count (
  mailbox_id TEXT PRIMARY KEY REFERENCES mailbox (id) ON DELETE CASCADE,
  total INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE TRIGGER message_added AFTER INSERT ON message BEGIN
  INSERT INTO message_count VALUES (new.mailbox_id, 1) ON CONFLICT DO UPDATE SET total = total + 1;
END;
CREATE TRIGGER message_removed AFTER DELETE ON message BEGIN
  UPDATE message_count SET total = total - 1 WHERE mailbox_id = old.mailbox_id;
  DELETE FROM message_body WHERE serial = old.serial;
  DELETE FROM mention WHERE serial = old.serial;
END;

CREATE TABLE mention (
  serial INTEGER NOT NULL,
  start INTEGER NOT NULL,
  first_day TEXT NOT NULL,
  last_day TEXT NOT NULL,
  time TEXT,
  quoted INTEGER NOT NULL,
  line_text TEXT NOT NULL,
  PRIMARY KEY (serial, start, first_day)
) STRICT, WITHOUT ROWID;
CREATE INDEX mention_by_day ON mention (first_day, last_day);

-- The rowid is the message's serial. The text is our tokenizer's terms, so FTS5 only splits it.
CREATE VIRTUAL TABLE term_index USING fts5 (subject, sender, body, content = '', tokenize = 'ascii');
-- Imports commit often, and merging eight segments at a time rewrites each term fewer times.
INSERT INTO term_index (term_index, rank) VALUES ('automerge', 8);
CREATE VIRTUAL TABLE vocabulary USING fts5vocab (term_index, 'row');
CREATE VIRTUAL TABLE term_instance USING fts5vocab (term_index, 'instance');

CREATE TABLE upkeep (
  derived_version INTEGER NOT NULL,
  rebuilt_through INTEGER, -- the serial that a rebuild has reached; NULL when none is under way
  traces_left INTEGER NOT NULL -- deleted mail may still be in the files
) STRICT;
INSERT INTO upkeep VALUES (0, NULL, 0);
`;
