import { derive, DERIVED_VERSIONS, replaceDerived, type NumberedMail } from './derive';
import { readContents } from './message-reads';
import { LISTED } from './places';
import type { QueuedDatabase, Sql, StepPacing } from './store';

export const VERSIONS_MARK = Object.values(DERIVED_VERSIONS).join('.');

/** A step's commit holds up a search that comes during it, so steps are small. */
const MAILS_A_STEP = 24;
const MAILS_AN_ATTENDED_STEP = 4;
const CHARACTERS_A_MAIL = 2500;

const LACKS_TERMS = `(terms_version != ${DERIVED_VERSIONS.terms}
  OR NOT EXISTS (SELECT 1 FROM term_index_docsize WHERE id = mail.serial))`;
const IS_STALE = `mail.serial NOT IN leaving AND (facts_version != ${DERIVED_VERSIONS.facts}
  OR stories_version != ${DERIVED_VERSIONS.stories} OR ${LACKS_TERMS})`;

/** Lists all mail, which is quick; `rebuildSome` passes over what is current. */
export async function listStaleMail(sql: Sql): Promise<void> {
  await sql.exec(`
    INSERT OR IGNORE INTO stale SELECT received_at, serial FROM mail ORDER BY received_at, serial;
    UPDATE upkeep SET versions = '${VERSIONS_MARK}'`);
}

interface StaleRow {
  time: number;
  serial: number;
  isStale: number | null;
  lacksTerms: number;
}

/** Derives the newest stale mail again, and returns how many it took off the list. */
export async function rebuildSome(
  database: QueuedDatabase,
  locale: string,
  { turn, isAttended }: StepPacing,
): Promise<number> {
  const size = isAttended() ? MAILS_AN_ATTENDED_STEP : MAILS_A_STEP;
  const rows = await database.query<StaleRow>(
    `SELECT stale.received_at AS time, stale.serial, ${IS_STALE} AS isStale,
       ${LACKS_TERMS} AS lacksTerms
     FROM stale LEFT JOIN mail USING (serial)
     ORDER BY stale.received_at DESC, stale.serial DESC LIMIT ${size}`,
  );
  const contents = await readContents(
    database,
    rows.filter(({ isStale }) => isStale).map(({ serial }) => serial),
  );
  const mails: NumberedMail[] = [];
  const taken: number[][] = [];
  let characters = 0;
  for (const { time, serial, lacksTerms } of rows) {
    if (characters > size * CHARACTERS_A_MAIL) break;
    taken.push([time, serial]);
    const content = contents.get(serial);
    if (!content) continue;
    mails.push({ ...(await derive(content, locale, turn, lacksTerms === 1)), serial });
    characters += content.bodyText.length;
  }

  await database.transaction(async (sql) => {
    // Meanwhile a refresh may have completed a mail, or the owner deleted it.
    const still = await sql.query<{ serial: number }>(
      `SELECT serial FROM mail WHERE serial IN ${LISTED} AND ${IS_STALE}`,
      [JSON.stringify(mails.map(({ serial }) => serial))],
    );
    await sql.query(
      `DELETE FROM stale WHERE (received_at, serial) IN
         (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      [JSON.stringify(taken)],
    );
    await replaceDerived(
      sql,
      mails.filter(({ serial }) => still.some((row) => row.serial === serial)),
    );
  });
  if (isAttended()) {
    // Left to grow, the log would be copied in one long piece, within some commit.
    await turn();
    await database.exec('PRAGMA wal_checkpoint(PASSIVE)');
  }
  return taken.length;
}
