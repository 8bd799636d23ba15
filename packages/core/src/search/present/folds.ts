import type { MessageSummary } from '../../model';

/** A row of the list, with the mail that is folded under it. */
export interface Fold {
  lead: MessageSummary;
  /** Newest first. */
  folded: MessageSummary[];
  /** What the folded mail is to the lead. */
  kind: 'earlier' | 'later' | 'related' | 'promotions';
}

function kindOf(lead: MessageSummary, folded: readonly MessageSummary[]): Fold['kind'] {
  if (lead.promotion) return 'promotions';
  if (folded.every(({ receivedAt }) => receivedAt <= lead.receivedAt)) return 'earlier';
  return folded.every(({ receivedAt }) => receivedAt >= lead.receivedAt) ? 'later' : 'related';
}

/**
 * Folds each story, and each sender's promotions, under the first of them. The mail whose id is in
 * `shown` keeps a row of its own.
 */
export function foldResults(
  results: readonly MessageSummary[],
  shown: ReadonlySet<string> = new Set(),
): Fold[] {
  const rows: MessageSummary[][] = [];
  const open = new Map<string | number, MessageSummary[]>();
  for (const message of results) {
    const { promotion, from, story } = message;
    // Shops vary their addresses from one campaign to the next, and keep their name.
    const key = promotion ? (from.name || from.address).toLowerCase() : story;
    const row = open.get(key);
    if (row && !shown.has(message.id)) row.push(message);
    else {
      const own = [message];
      rows.push(own);
      if (!row) open.set(key, own);
    }
  }
  return rows.map(([lead, ...folded]) => ({
    lead: lead!,
    folded: folded.sort((a, b) => Date.parse(b.receivedAt) - Date.parse(a.receivedAt)),
    kind: kindOf(lead!, folded),
  }));
}
