import { fetchCommands, type FetchBatch, type FetchItem } from './commands';
import { itemKey } from './response';
import type { ImapSession } from './session';
import type { Value } from './values';

/** A message's values in the order of the items asked; undefined where none came. */
export type ItemValues = (Value | undefined)[];

/** Beside a refusal, NIL or an empty value stands for what the server could not read. */
function isWhole(values: ItemValues | undefined): boolean {
  return values?.every((value) => value && value.length > 0) ?? false;
}

/** Fetches the same items of many messages. A message that always fails holds up no other. */
export async function fetchItems(
  session: ImapSession,
  uids: readonly number[],
  items: readonly FetchItem[],
): Promise<Map<number, ItemValues>> {
  const keys = items.map((item) =>
    typeof item === 'string' ? item : itemKey(`BODY[${item.section}]`),
  );
  const found = new Map<number, ItemValues>();

  /** A message's items may come in several responses. Returns whether any was new. */
  function keep(uid: number, given: Map<string, Value>): boolean {
    const values = found.get(uid) ?? keys.map(() => undefined);
    let isNews = false;
    keys.forEach((key, index) => {
      if (values[index] !== undefined || !given.has(key)) return;
      values[index] = given.get(key);
      isNews = true;
    });
    if (isNews) found.set(uid, values);
    return isNews;
  }

  /** Returns the UIDs that a refusal left without an answer. */
  async function attempt(batch: FetchBatch): Promise<number[]> {
    const wanted = new Set(batch.uids);
    const status = await session.run(
      batch.command,
      (response) =>
        response.kind === 'fetch' && wanted.has(response.uid) && keep(response.uid, response.items),
    );
    if (status.result === 'OK' && status.code !== 'EXPUNGEISSUED') return [];
    session.refusals.checkFetch(status);

    const failed = batch.uids.filter((uid) => !isWhole(found.get(uid)));
    for (const uid of failed) found.delete(uid);
    return failed;
  }

  const failed = (await Promise.all(fetchCommands(uids, items).map(attempt))).flat();
  // A server may stop at the first bad message, so each of the rest gets a command of its own.
  await Promise.all(failed.flatMap((uid) => fetchCommands([uid], items)).map(attempt));
  return found;
}
