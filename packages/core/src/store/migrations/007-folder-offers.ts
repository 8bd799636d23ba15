export const FOLDER_OFFERS = `
-- The folders that are on offer since a mailbox's INBOX-only import, until taken or declined.
CREATE TABLE folder_offer (
  mailbox_id TEXT NOT NULL REFERENCES mailbox (id) ON DELETE CASCADE,
  role TEXT NOT NULL,
  PRIMARY KEY (mailbox_id, role)
) STRICT, WITHOUT ROWID;

INSERT INTO folder_offer
SELECT mailbox.id, value FROM mailbox, json_each('["sent", "archive"]')
WHERE credential_ref != ''
  AND NOT EXISTS (SELECT 1 FROM folder WHERE mailbox_id = mailbox.id AND name != 'INBOX');
`;
