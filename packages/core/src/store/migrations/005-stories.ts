/** An address is stored as its `hashOf`: a key cannot be blanked, and its copies outlast a deletion. */
export const STORIES = `
ALTER TABLE mail ADD COLUMN promotion INTEGER NOT NULL DEFAULT 0;
ALTER TABLE mail ADD COLUMN story INTEGER; -- the serial of its story's first mail, which may be gone; NULL when alone
ALTER TABLE mail ADD COLUMN changed_by INTEGER; -- the serial of the first mail that changes it
ALTER TABLE fact ADD COLUMN changed_by INTEGER;
CREATE INDEX mail_by_story ON mail (story) WHERE story IS NOT NULL;

-- What a mail added to the tables below, so that it can be taken out again.
CREATE TABLE link (
  serial INTEGER PRIMARY KEY,
  received_at INTEGER NOT NULL,
  points INTEGER NOT NULL, -- towards being a promotion, before its sender's history
  doubted_sender INTEGER, -- its sender, if that history decides
  written_to TEXT, -- JSON: the addresses to which the owner sent it
  keys TEXT, -- JSON
  looks_at TEXT, -- JSON: the keys under which it may change earlier mail
  compared TEXT -- the serials of the mails with which it was last compared
) STRICT;
CREATE INDEX link_in_doubt ON link (doubted_sender) WHERE doubted_sender IS NOT NULL;

CREATE TABLE story_key (
  key INTEGER NOT NULL,
  received_at INTEGER NOT NULL,
  serial INTEGER NOT NULL,
  open_until INTEGER NOT NULL, -- until when later mail may change it
  looks_back INTEGER NOT NULL,
  PRIMARY KEY (key, received_at, serial)
) STRICT, WITHOUT ROWID;
CREATE INDEX story_key_looking ON story_key (key, received_at) WHERE looks_back;

-- Mail that waits to be compared with earlier mail.
CREATE TABLE uncompared (serial INTEGER PRIMARY KEY, sender INTEGER NOT NULL) STRICT;
CREATE INDEX uncompared_by_sender ON uncompared (sender);

CREATE TABLE change (
  serial INTEGER NOT NULL,
  changed_by INTEGER NOT NULL,
  effect TEXT NOT NULL, -- mail, quote or repeat
  days TEXT NOT NULL, -- JSON: field, start and first day of each fact concerned
  PRIMARY KEY (serial, changed_by)
) STRICT, WITHOUT ROWID;
CREATE INDEX change_by_changer ON change (changed_by);

CREATE TABLE sender_history (
  address INTEGER PRIMARY KEY,
  adverts INTEGER NOT NULL,
  notices INTEGER NOT NULL,
  letters INTEGER NOT NULL -- from the owner
) STRICT;
`;
