export const MAIL = `
-- One row a distinct mail. It is narrow, so that listing and ranking read few pages.
CREATE TABLE mail (
  serial INTEGER PRIMARY KEY AUTOINCREMENT,
  message_id_header TEXT,
  fingerprint INTEGER NOT NULL,
  sender_name TEXT NOT NULL,
  sender_address TEXT NOT NULL, -- in lower case
  sender_spelling TEXT, -- the address as written, where that differs
  subject TEXT NOT NULL,
  received_at INTEGER NOT NULL, -- milliseconds since 1970
  attachment_names TEXT NOT NULL, -- JSON
  is_own INTEGER NOT NULL DEFAULT 0, -- from a mailbox's address, or in a Sent folder
  is_discarded INTEGER NOT NULL DEFAULT 0, -- every place is Junk or Trash
  is_sample INTEGER NOT NULL,
  read_by_schema_3 INTEGER NOT NULL DEFAULT 0, -- so a new copy's text may differ from it
  text_length INTEGER NOT NULL DEFAULT 0, -- of the body without its footers
  fact_kinds INTEGER NOT NULL, -- bit i stands for FACT_KINDS[i]
  plans_until TEXT, -- the last day that a plan names
  terms_version INTEGER NOT NULL DEFAULT 0,
  facts_version INTEGER NOT NULL DEFAULT 0,
  stories_version INTEGER NOT NULL DEFAULT 0
) STRICT;

ALTER TABLE message_body RENAME TO mail_body;

-- Apart from the body, so that deriving again rewrites no text.
CREATE TABLE mail_detail (
  serial INTEGER PRIMARY KEY,
  cc TEXT, -- JSON: pairs of name and address
  in_reply_to TEXT,
  refs TEXT, -- JSON
  bulk_headers TEXT, -- JSON
  sent_offset INTEGER,
  text_cut INTEGER,
  locked TEXT,
  invitation TEXT, -- JSON
  quoted TEXT NOT NULL, -- JSON, like footers: pairs of start and end
  footers TEXT NOT NULL
) STRICT;

CREATE TABLE place (
  mailbox_id TEXT NOT NULL,
  folder TEXT NOT NULL,
  uid INTEGER NOT NULL,
  serial INTEGER NOT NULL,
  position INTEGER NOT NULL, -- the lowest is the mail's first place
  role TEXT, -- of the folder, if that is sent, junk or trash
  to_complete INTEGER NOT NULL DEFAULT 0, -- the server may have what schema 3 did not keep
  PRIMARY KEY (mailbox_id, folder, uid)
) STRICT, WITHOUT ROWID;

CREATE TABLE fact (
  serial INTEGER NOT NULL,
  position INTEGER NOT NULL, -- among the mail's facts
  kind TEXT NOT NULL,
  field TEXT NOT NULL,
  start INTEGER NOT NULL,
  end INTEGER NOT NULL,
  quoted INTEGER NOT NULL,
  value TEXT, -- of every kind but a day; the rest are a day's
  first_day TEXT,
  last_day TEXT,
  role TEXT,
  time TEXT,
  time_start INTEGER,
  time_end INTEGER,
  line_start INTEGER,
  line_end INTEGER,
  line_text TEXT, -- NULL, like value, where the body has that text at that span
  PRIMARY KEY (serial, position)
) STRICT, WITHOUT ROWID;

-- Mail without a place, whose rows wait to be erased. No reader may count it.
CREATE TABLE leaving (serial INTEGER PRIMARY KEY) STRICT;

-- Mail that waits to be derived again.
CREATE TABLE stale (
  received_at INTEGER NOT NULL,
  serial INTEGER NOT NULL,
  PRIMARY KEY (received_at, serial)
) STRICT, WITHOUT ROWID;

-- Holds the file's free pages for a moment, to overwrite them.
CREATE TABLE filler (id INTEGER PRIMARY KEY, zeros BLOB) STRICT;

-- Schema 3's index answers for the mail whose terms_version is still 0.
DROP TABLE vocabulary;
DROP TABLE term_instance;
ALTER TABLE term_index RENAME TO old_term_index;
CREATE VIRTUAL TABLE old_vocabulary USING fts5vocab (old_term_index, 'row');
CREATE VIRTUAL TABLE old_term_instance USING fts5vocab (old_term_index, 'instance');

-- The rowid is the mail's serial. The text is our tokenizer's terms, so FTS5 only splits it.
CREATE VIRTUAL TABLE term_index USING fts5 (
  subject, sender, recipients, body, quoted, footer, files,
  content = '', contentless_delete = 1, tokenize = 'ascii');
-- Imports commit often, and merging eight segments at a time rewrites each term fewer times.
INSERT INTO term_index (term_index, rank) VALUES ('automerge', 8);
-- Room for all the terms of one commit, which then makes one segment.
INSERT INTO term_index (term_index, rank) VALUES ('hashsize', 8388608);
-- Erasing merges in steps of its own size.
INSERT INTO term_index (term_index, rank) VALUES ('deletemerge', 0);
CREATE VIRTUAL TABLE vocabulary USING fts5vocab (term_index, 'row');
CREATE VIRTUAL TABLE term_instance USING fts5vocab (term_index, 'instance');

ALTER TABLE message_count RENAME TO mail_count;

ALTER TABLE upkeep DROP COLUMN derived_version;
ALTER TABLE upkeep DROP COLUMN rebuilt_through;
ALTER TABLE upkeep ADD COLUMN mail_total INTEGER NOT NULL DEFAULT 0;
ALTER TABLE upkeep ADD COLUMN versions TEXT NOT NULL DEFAULT ''; -- those that stale was filled for
ALTER TABLE upkeep ADD COLUMN needs_rewrite INTEGER NOT NULL DEFAULT 0;
ALTER TABLE upkeep ADD COLUMN has_old_terms INTEGER NOT NULL DEFAULT 0;
ALTER TABLE upkeep ADD COLUMN old_terms_hold_traces INTEGER NOT NULL DEFAULT 0;
`;
