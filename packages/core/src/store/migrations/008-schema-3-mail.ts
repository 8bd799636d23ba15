/**
 * Moves schema 3's mail into the new tables. No body is read or written, and it comes after the
 * tables' last ALTER and before their indexes, so that 100,000 messages take under a second.
 */
export const SCHEMA_3_MAIL = `
INSERT INTO mail (serial, message_id_header, fingerprint, sender_name, sender_address,
  sender_spelling, subject, received_at, attachment_names, is_sample, read_by_schema_3,
  fact_kinds, plans_until)
SELECT serial, message_id_header, fingerprint, name, lower(address), nullif(address, lower(address)),
  subject, received_at, attachment_names, mailbox_id = 'sample', 1, last_day NOT NULL, last_day
FROM (
  SELECT *,
    CASE WHEN bracket THEN rtrim(substr(sender, 1, bracket - 1)) WHEN is_bare THEN ''
      ELSE sender END AS name,
    CASE WHEN bracket THEN rtrim(substr(sender, bracket + 1), '>') WHEN is_bare THEN sender
      ELSE '' END AS address,
    (SELECT max(last_day) FROM mention WHERE mention.serial = split.serial) AS last_day
  FROM (
    -- A sender was "Name <address>" or one of the two. The rtrim finds the last "<".
    SELECT *, instr(sender, '@') AND NOT instr(sender, ' ') AS is_bare,
      CASE WHEN substr(sender, -1) != '>' THEN 0
        WHEN sender NOT GLOB '*<*<*' THEN instr(sender, '<')
        ELSE length(rtrim(sender, replace(sender, '<', ''))) END AS bracket
    FROM message
    LIMIT -1 OFFSET 0) AS split -- keeps each value from being worked out again at every use
  LIMIT -1 OFFSET 0);
DELETE FROM sqlite_sequence WHERE name = 'mail';
UPDATE sqlite_sequence SET name = 'mail' WHERE name = 'message';
CREATE INDEX mail_by_arrival ON mail (received_at);
CREATE INDEX mail_by_identity ON mail (fingerprint);
CREATE INDEX mail_from_schema_3 ON mail (message_id_header) WHERE read_by_schema_3;

-- A copy becomes a place of the first, and its own rows leave.
CREATE TABLE copy (serial INTEGER PRIMARY KEY, original INTEGER);
INSERT INTO copy SELECT value, original
FROM (
  SELECT min(serial) AS original, json_group_array(serial) AS serials
  FROM (SELECT fingerprint FROM mail GROUP BY fingerprint HAVING count(*) > 1)
  CROSS JOIN mail USING (fingerprint)
  GROUP BY mail.message_id_header, mail.fingerprint,
    iif(mail.message_id_header IS NULL, received_at, 0)), json_each(serials)
WHERE value != original;
INSERT INTO leaving SELECT serial FROM copy;

INSERT INTO place (mailbox_id, folder, uid, serial, position, to_complete)
SELECT mailbox_id, folder, uid, coalesce(original, serial), coalesce(serial - original, 0),
  mailbox_id NOT IN ('sample', 'local')
FROM message LEFT JOIN copy USING (serial) ORDER BY mailbox_id, folder, uid;
CREATE INDEX place_by_mail ON place (serial, position);

-- A mention kept no end, and two could share a start.
INSERT INTO fact (serial, position, kind, field, start, end, quoted, first_day, last_day, role,
  time, line_text)
SELECT serial, start * 10000000 + CAST(julianday(first_day) AS INTEGER), 'day', 'body', start, start,
  quoted, first_day, last_day, 'plan', time, line_text
FROM mention WHERE serial NOT IN leaving;
CREATE INDEX fact_by_day ON fact (first_day, last_day) WHERE first_day NOT NULL;

UPDATE mail_count SET total =
  (SELECT count(DISTINCT serial) FROM place WHERE mailbox_id = mail_count.mailbox_id)
WHERE EXISTS (SELECT 1 FROM copy);
UPDATE upkeep SET mail_total = (SELECT count(*) FROM mail) - (SELECT count(*) FROM copy),
  old_terms_hold_traces = traces_left, has_old_terms = traces_left OR EXISTS (SELECT 1 FROM mail);

DROP TABLE copy;
DROP TABLE message;
DROP TABLE mention;

CREATE TRIGGER place_added AFTER INSERT ON place WHEN NOT EXISTS (
  SELECT 1 FROM place
  WHERE serial = new.serial AND position != new.position AND +mailbox_id = new.mailbox_id)
BEGIN
  INSERT INTO mail_count VALUES (new.mailbox_id, 1) ON CONFLICT DO UPDATE SET total = total + 1;
END;

CREATE TRIGGER story_outdated AFTER UPDATE OF stories_version ON mail
WHEN new.stories_version = 0 AND old.stories_version != 0
BEGIN
  INSERT OR IGNORE INTO stale VALUES (new.received_at, new.serial);
END;
`;
