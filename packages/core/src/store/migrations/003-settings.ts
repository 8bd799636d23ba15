export const SETTINGS = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  -- NULL until the owner chooses: the default depends on the device's model.
  ai_enabled INTEGER,
  server_enabled INTEGER NOT NULL DEFAULT 0,
  server_url TEXT,
  server_secret_ref TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);
`;
