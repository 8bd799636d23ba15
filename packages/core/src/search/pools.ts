import type { Pool } from '../store/candidates';
import { matchAny, matchPhrase, matchSender } from '../store/match-expression';
import { P } from './p';
import type { Query } from './query';
import type { WeighedTerm, WeighedWord } from './weigh';

export const RESULT_LIMIT = 50;

function termsOf(words: WeighedWord[]): WeighedTerm[] {
  return words
    .flatMap((word) => word.readings.flatMap((reading) => reading.terms))
    .filter((term) => term.messages > 0)
    .sort((a, b) => b.worth - a.worth);
}

/** bm25 costs the same for every message that matches, so the rarest terms choose which do. */
function matchWords({ words, total }: Query): string | null {
  const terms = termsOf(words.filter((word) => !word.hint));
  if (terms.length === 0) return null;

  const choosing: WeighedTerm[] = [];
  let messages = 0;
  for (const term of terms) {
    if (choosing.length > 0 && messages + term.messages > P.budget) continue;
    choosing.push(term);
    messages += term.messages;
  }
  const any = (some: WeighedTerm[]): string => matchAny([...new Set(some.map(({ term }) => term))]);
  const helping = [
    ...terms,
    ...termsOf(words.filter((word) => word.hint && word.weight === 1)),
  ].filter((term) => !choosing.includes(term) && term.messages < total * P.common);
  return helping.length > 0
    ? `${any(choosing)} AND ${any([...choosing, ...helping])}`
    : any(choosing);
}

/** Where to look for the messages that may reach the list. */
export function poolsFor(query: Query): Pool[] {
  const { range, rangeMeans, sender } = query;
  const phrases = query.phrases.flatMap((phrase) => matchPhrase(phrase) ?? []);
  const words = matchWords(query);
  const match = [...phrases, ...(words ? [words] : [])].join(' AND ') || undefined;
  const arrived = range && rangeMeans === 'arrival' ? range : undefined;
  const pools: Pool[] = [];

  if (match) pools.push({ match, arrived, best: P.best, newest: 10 });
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
