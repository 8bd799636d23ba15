export const MAILBOXES = `
CREATE TABLE mailbox (
  id TEXT PRIMARY KEY,
  is_sample INTEGER NOT NULL
) STRICT;
`;
