import { searchCommand, type UidRange } from './commands';
import type { FolderState } from './imap-source';
import { expectWithin, IMAP_LIMITS } from './limits';
import { LAST_POSSIBLE_UID } from './response';
import type { ImapSession } from './session';

/** Sized by the number of messages, not of UIDs: a folder of ten may span billions. */
function firstRanges(sinceUid: number, { uidNext, messageCount }: FolderState): UidRange[] {
  if (messageCount === 0) return [];
  if (uidNext === null) return [{ first: sinceUid + 1, last: Infinity }];
  const span = uidNext - 1 - sinceUid;
  if (span <= 0) return [];
  const most = Math.min(span, messageCount, IMAP_LIMITS.uidsPerFolder);
  const width = Math.ceil(span / Math.ceil(most / IMAP_LIMITS.uidsPerSearch));
  return Array.from({ length: Math.ceil(span / width) }, (_, index) => ({
    first: sinceUid + 1 + index * width,
    last: Math.min(sinceUid + (index + 1) * width, uidNext - 1),
  }));
}

/** A server may cap a result without saying so, keeping either end, so both are asked again. */
function rangesAround(found: number[], { first, last }: UidRange): UidRange[] {
  if (found.length === 0) return [];
  return [
    { first, last: found[0]! - 1 },
    { first: found[found.length - 1]! + 1, last },
  ].filter((range) => range.first <= Math.min(range.last, LAST_POSSIBLE_UID));
}

function sortedOnce(uids: number[]): number[] {
  const sorted = Uint32Array.from(uids).sort();
  return Array.from(sorted.filter((uid, index) => uid !== sorted[index - 1]));
}

/** The open folder's UIDs above `sinceUid`, ascending. */
export async function listUids(
  session: ImapSession,
  state: FolderState,
  sinceUid: number,
): Promise<number[]> {
  const results: number[][] = [];
  let received = 0;
  let total = 0;
  const askedAgain = new Set<UidRange>();

  async function search(range: UidRange): Promise<UidRange[]> {
    const found: number[] = [];
    let isBlank = true;
    const status = await session.run(searchCommand(range), (response) => {
      if (response.kind !== 'search') return false;
      isBlank &&= response.uids.length === 0;
      const before = found.length;
      // `6:*` returns 5 when 5 is the last UID, and a result does not say which search it answers.
      for (const uid of response.uids) if (uid >= range.first && uid <= range.last) found.push(uid);
      expectWithin('uidsPerFolder', (received += found.length - before));
      return before === 0 && found.length > 0;
    });
    session.refusals.check('search', status);
    const uids = sortedOnce(found);
    results.push(uids);
    total += uids.length;
    if (!isBlank || askedAgain.has(range)) return rangesAround(uids, range);
    // A server in trouble may answer OK with nothing.
    askedAgain.add(range);
    return [range];
  }

  const ranges = firstRanges(sinceUid, state);
  // A whole folder that falls short of its count may have mail above a UIDNEXT that is too low.
  const beyond =
    sinceUid === 0 && state.uidNext !== null && state.uidNext <= LAST_POSSIBLE_UID
      ? [{ first: state.uidNext, last: Infinity }]
      : [];
  // Without UIDNEXT the total may include mail that came after EXAMINE, and so proves nothing.
  while (state.uidNext === null || total < state.messageCount) {
    if (ranges.length === 0) ranges.push(...beyond.splice(0));
    if (ranges.length === 0) break;
    expectWithin('searchesPerFolder', results.length + ranges.length);
    const next = ranges.splice(0, IMAP_LIMITS.searchesInFlight);
    ranges.push(...(await Promise.all(next.map(search))).flat());
  }
  // Unlike `flat`, `concat` copies whole arrays at once.
  return ([] as number[]).concat(...results.sort((a, b) => (a[0] ?? 0) - (b[0] ?? 0)));
}
