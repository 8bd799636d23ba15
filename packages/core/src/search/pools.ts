import type { Pool } from '../store/candidates';
import { isLoneCharacter, matchAny, matchPhrase, matchSender } from '../store/match-expression';
import type { Query } from './query';
import type { WeighedTerm, WeighedWord } from './weigh';

export const RESULT_LIMIT = 50;
const MAX_SCORED_BY_INDEX = 3000;
/** Commoner terms only help to order the chosen, and the commonest are left to the final score. */
const MAX_HELPING_TERMS = 6;
const MAX_SHARE_OF_HELPING_TERM = 0.15;

function termsOf(words: WeighedWord[]): WeighedTerm[] {
  return words
    .flatMap((word) => word.readings.flatMap((reading) => reading.terms))
    .filter((term) => term.messages > 0)
    .sort((a, b) => b.worth - a.worth);
}

/** bm25 costs the same for every message that matches, so the rarest terms choose which do. */
function matchWords({ words, total }: Query): string | null {
  const choosing = new Set<string>();
  let messages = 0;
  for (const term of termsOf(words.filter((word) => !word.hint))) {
    if (choosing.size > 0 && messages + term.messages > MAX_SCORED_BY_INDEX) continue;
    choosing.add(term.term);
    messages += term.messages;
  }
  if (choosing.size === 0) return null;

  const helping = termsOf(words.filter((word) => !word.hint || word.weight >= 1))
    .filter(({ term }) => !choosing.has(term) && !isLoneCharacter(term))
    .filter((term) => term.messages < total * MAX_SHARE_OF_HELPING_TERM)
    .slice(0, MAX_HELPING_TERMS)
    .map(({ term }) => term);
  const chosen = matchAny([...choosing]);
  return helping.length > 0 ? `${chosen} AND ${matchAny([...choosing, ...helping])}` : chosen;
}

/** Where to look for the messages that may reach the list. */
export function poolsFor(query: Query): Pool[] {
  const { range, rangeMeans, sender } = query;
  const phrases = query.phrases.flatMap((phrase) => matchPhrase(phrase) ?? []);
  const words = matchWords(query);
  const match = [...phrases, ...(words ? [words] : [])].join(' AND ') || undefined;
  const arrived = range && rangeMeans === 'arrival' ? range : undefined;
  const pools: Pool[] = [];

  if (match) pools.push({ match, arrived, best: RESULT_LIMIT, newest: 6 });
  if (sender) {
    const from = matchSender(sender.terms);
    pools.push(
      match && !query.senderOnly
        ? { match: `${from} AND ${match}`, arrived, best: 20, newest: 5 }
        : { match: from, arrived, newest: RESULT_LIMIT },
    );
  }
  if (range) {
    const ways = arrived
      ? [{ arrived }]
      : [{ mentions: range }, ...(query.isPast ? [{ arrived: range }] : [])];
    for (const way of ways) {
      if (match && !arrived) pools.push({ match, ...way, best: 20, newest: 5 });
      pools.push({ ...way, newest: match ? 20 : RESULT_LIMIT });
    }
  }
  return pools;
}
