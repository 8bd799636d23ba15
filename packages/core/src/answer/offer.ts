import type { Message, MessageSummary } from '../model';
import type { MailSearch } from '../search/mail-search';
import { foldResults } from '../search/present/folds';
import type { SearchResult } from '../search/search-result';
import { excerptsOf, type Excerpt } from './excerpts';

const MOST_OFFERED = 5;
/** A plan that moves again and again is followed this far. */
const LONGEST_CHAIN = 8;
/** Of such a chain, what holds now is in the last mails. */
const OFFERED_CHANGES = 2;

/** A mail as a model or a server gets to see it. */
export interface Offered {
  /** `m1` to `m5`. */
  id: string;
  summary: MessageSummary;
  message: Message;
  excerpt: Excerpt;
  /** The id of the offered mail that changes it. */
  changedBy?: string;
}

/**
 * The results that are offered, best first: the leading mail of each story, and then folded mail if
 * there are too few stories. The best story also gives its second mail, since its lead may be a bare
 * "Thanks".
 */
export function leadingResults(results: readonly MessageSummary[]): MessageSummary[] {
  const folds = foldResults(results);
  const [best, ...others] = folds.map(({ lead }) => lead);
  const second = folds[0]?.folded[0];
  const chosen = [...new Set([best, second, ...others, ...results])].filter(Boolean);
  const offered = new Set(chosen.slice(0, MOST_OFFERED));
  return results.filter((result) => offered.has(result));
}

/** A mail, and after it the latest of those that change it. */
async function withChanges(search: MailSearch, mail: MessageSummary): Promise<MessageSummary[]> {
  const changes: MessageSummary[] = [];
  for (let last = mail; last.changedBy && changes.length < LONGEST_CHAIN;) {
    const { changedBy } = await search.story(last.id);
    if (!changedBy) break;
    changes.push((last = changedBy));
  }
  return [mail, ...changes.slice(-OFFERED_CHANGES)];
}

/** The mail to answer from, the top result first. A changed mail comes only with its change. */
export async function offerFor(search: MailSearch, found: SearchResult): Promise<Offered[]> {
  const summaries = new Map<number, MessageSummary>();
  const changers = new Map<number, number>();
  for (const result of leadingResults(found.results)) {
    const chain = await withChanges(search, result);
    const unseen = chain.filter(({ serial }) => !summaries.has(serial));
    if (summaries.size + unseen.length > MOST_OFFERED) continue;
    for (const mail of unseen) summaries.set(mail.serial, mail);
    chain.slice(1).forEach((change, index) => changers.set(chain[index]!.serial, change.serial));
  }

  const messages = await search.messages([...summaries.values()].map(({ id }) => id));
  const kept = [...summaries.values()].filter(({ id }) => messages.some((it) => it.id === id));
  const idOf = (serial?: number): string | undefined => {
    const index = kept.findIndex((summary) => summary.serial === serial);
    return index < 0 ? undefined : `m${index + 1}`;
  };
  const excerpts = excerptsOf(messages, found.focus);
  return kept.map((summary, index) => ({
    id: idOf(summary.serial)!,
    summary,
    message: messages[index]!,
    excerpt: excerpts[index]!,
    changedBy: idOf(changers.get(summary.serial)),
  }));
}
