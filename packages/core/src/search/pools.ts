import type { Pool } from '../store/candidates';
import { isLoneCharacter, matchAny, matchPeople, matchPhrase } from '../store/match-expression';
import type { Query } from './query';
import type { WeighedTerm, WeighedWord } from './weigh';

export const RESULT_LIMIT = 50;
const FEW = 8;
const MAX_SCORED_BY_INDEX = 3000;
/** Commoner terms only help to order the chosen, and the commonest are left to the final score. */
const MAX_HELPING_TERMS = 5;
const MAX_SHARE_OF_HELPING_TERM = 0.1;

function termsOf(words: WeighedWord[]): WeighedTerm[] {
  return words
    .flatMap((word) => word.readings.flatMap((reading) => reading.terms))
    .filter((term) => term.messages > 0)
    .sort((a, b) => b.worth - a.worth);
}

/** bm25 costs the same for every message that matches, so the rarest terms choose which do. */
function choosingTerms(terms: WeighedTerm[]): string[] {
  const choosing = new Set<string>();
  let messages = 0;
  for (const term of terms) {
    if (choosing.size > 0 && messages + term.messages > MAX_SCORED_BY_INDEX) continue;
    choosing.add(term.term);
    messages += term.messages;
  }
  return [...choosing];
}

function helpingTerms({ words, total }: Query, choosing: string[]): string[] {
  // A word that chooses is in every hit already, and its stand-ins would only slow bm25 down.
  const isOnlyChoice = (word: WeighedWord): boolean => word.terms.join() === choosing.join();
  return termsOf(words.filter((word) => (!word.hint || word.weight >= 1) && !isOnlyChoice(word)))
    .filter(({ term }) => !choosing.includes(term) && !isLoneCharacter(term))
    .filter((term) => term.messages < total * MAX_SHARE_OF_HELPING_TERM)
    .slice(0, MAX_HELPING_TERMS)
    .map(({ term }) => term);
}

function rangeConditions({
  range,
  rangeMeans,
  isPast,
}: Query): Pick<Pool, 'mentions' | 'arrived'>[] {
  if (!range) return [];
  if (rangeMeans === 'arrival') return [{ arrived: range }];
  return isPast ? [{ mentions: range }, { arrived: range }] : [{ mentions: range }];
}

/** Where to look for the messages that may reach the list. */
export function poolsFor(query: Query): Pool[] {
  const { range, rangeMeans, sender } = query;
  const arrived = range && rangeMeans === 'arrival' ? range : undefined;
  const phrases = query.phrases.flatMap((phrase) => matchPhrase(phrase) ?? []);
  const terms = termsOf(query.words.filter((word) => !word.hint));
  const choosing = choosingTerms(terms);
  const helping = helpingTerms(query, choosing);
  const hasTerms = choosing.length > 0;
  const chosen = [...phrases, matchAny(choosing)].join(' AND ');
  const anyTerm = matchAny([...choosing, ...helping]);
  // A sender or a range leaves few messages, so there any term may choose.
  const narrowed = { match: [...phrases, anyTerm].join(' AND '), best: 12, newest: 4 };
  const pools: Pool[] = [];

  if (hasTerms && !arrived) {
    const match = helping.length > 0 ? `${chosen} AND ${anyTerm}` : chosen;
    pools.push({ match, best: RESULT_LIMIT, newest: 6 });
    // bm25 sinks a very long mail, even the only one that has the word.
    const [best] = terms;
    if (best && best.messages <= FEW) pools.push({ match: matchAny([best.term]), newest: FEW });
  }
  if (sender) {
    const from = matchPeople('from', sender.terms);
    pools.push(
      hasTerms && !query.senderOnly
        ? { ...narrowed, match: `${from} AND ${narrowed.match}`, arrived }
        : { match: from, arrived, newest: RESULT_LIMIT },
    );
  }
  for (const condition of rangeConditions(query)) {
    if (hasTerms) pools.push({ ...narrowed, ...condition, ...(arrived && { best: RESULT_LIMIT }) });
    pools.push({ ...condition, newest: hasTerms ? FEW : RESULT_LIMIT });
  }
  return pools;
}
