import {
  historyEntry,
  historyPoints,
  PROMOTION_POINTS,
  type SenderHistory,
} from '../../insight/promotion';
import { LISTED } from '../places';
import type { Sql } from '../store';

/** What one mail counts for in the histories. Each address is its `hashOf`. */
export interface Counted {
  serial: number;
  sender: number;
  points: number;
  /** Null unless the owner wrote it. */
  writtenTo: number[] | null;
}

const NONE: SenderHistory = { adverts: 0, notices: 0, letters: 0 };

function differences(
  added: readonly Counted[],
  removed: readonly Counted[],
): Map<number, SenderHistory> {
  const byAddress = new Map<number, SenderHistory>();
  const of = (address: number): SenderHistory =>
    byAddress.get(address) ?? byAddress.set(address, { ...NONE }).get(address)!;
  const count = ({ sender, points, writtenTo }: Counted, step: number): void => {
    if (writtenTo) return writtenTo.forEach((address) => (of(address).letters += step));
    const entry = historyEntry(points);
    const history = of(sender);
    history.adverts += step * entry.adverts;
    history.notices += step * entry.notices;
  };
  for (const mail of added) count(mail, 1);
  for (const mail of removed) count(mail, -1);
  return byAddress;
}

/** Judges the added mail, and judges a sender's doubtful mail again when its history tips over. */
export async function updatePromotions(
  sql: Sql,
  added: readonly Counted[],
  removed: readonly Counted[],
): Promise<void> {
  const steps = differences(added, removed);
  const histories = await sql.query<SenderHistory & { address: number }>(
    `INSERT INTO sender_history
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET adverts = adverts + excluded.adverts,
       notices = notices + excluded.notices, letters = letters + excluded.letters
     RETURNING *`,
    [
      JSON.stringify(
        [...steps].map(([address, step]) => [address, step.adverts, step.notices, step.letters]),
      ),
    ],
  );

  const bonus = new Map<number, number>();
  const tipped: [number, number][] = [];
  const empty: number[] = [];
  for (const history of histories) {
    const { address, adverts, notices, letters } = history;
    const step = steps.get(address) ?? NONE;
    const points = historyPoints(history);
    const before = {
      adverts: adverts - step.adverts,
      notices: notices - step.notices,
      letters: letters - step.letters,
    };
    bonus.set(address, points);
    if (points !== historyPoints(before)) tipped.push([address, points]);
    if (adverts + notices + letters === 0) empty.push(address);
  }
  // No address may outlast its mail.
  if (empty.length > 0)
    await sql.query(`DELETE FROM sender_history WHERE address IN ${LISTED}`, [
      JSON.stringify(empty),
    ]);

  const promotions = added.filter(
    ({ sender, points, writtenTo }) =>
      !writtenTo && points + (bonus.get(sender) ?? 0) >= PROMOTION_POINTS,
  );
  await sql.query(
    `UPDATE mail SET promotion = verdict.holds
     FROM (
       SELECT value AS serial, value IN ${LISTED} AS holds FROM json_each(?)
       UNION ALL
       SELECT serial, points + (value ->> 1) >= ${PROMOTION_POINTS}
       FROM json_each(?) CROSS JOIN link ON doubted_sender = value ->> 0) AS verdict
     WHERE mail.serial = verdict.serial AND promotion != verdict.holds`,
    [promotions.map(({ serial }) => serial), added.map(({ serial }) => serial), tipped].map(
      (list) => JSON.stringify(list),
    ),
  );
}
