export const REFRESH = `
-- The server's count of messages when its UIDs last added up to it. NULL: list them all next time.
ALTER TABLE folder ADD COLUMN server_count INTEGER;
-- NULL, or what became of the offer to get the mail that a provider's cap hides.
ALTER TABLE folder ADD COLUMN older_mail TEXT;
-- Set on a folder's twin at the provider's export host, whose UIDs may be other ones.
ALTER TABLE folder ADD COLUMN twin_of INTEGER REFERENCES folder (id) ON DELETE CASCADE;

-- Its failure has proved to be its own, so it no longer counts as waiting.
ALTER TABLE pending_uid ADD COLUMN is_skipped INTEGER NOT NULL DEFAULT 0;
-- The mail is stored, and only what the first release left out is to be fetched.
ALTER TABLE pending_uid ADD COLUMN is_upgrade INTEGER NOT NULL DEFAULT 0;
-- Milliseconds since 1970. Mail received from then on counts as new; with NULL, none does.
ALTER TABLE pending_uid ADD COLUMN new_from INTEGER;
-- A time at which it had not been delivered yet, if a refresh saw it arrive.
ALTER TABLE pending_uid ADD COLUMN delivered_after TEXT;
UPDATE pending_uid SET is_skipped = 1 WHERE refused;

CREATE TABLE new_mark (
  serial INTEGER PRIMARY KEY REFERENCES mail (serial) ON DELETE CASCADE
) STRICT;
`;
