import { dayOf } from '../dates/days';
import type { Day } from '../model';
import { createPacer } from '../pacing';
import { createCatalogueReader, perCatalogue, type Catalogue } from '../store/catalogue';
import { membersOf, sizeOf } from '../store/mail-set';
import { readSummaries } from '../store/message-reads';
import type { Store } from '../store/store';
import { hasUnspaced } from '../text/scripts';
import { focusOn } from './question/focus-on';
import { readQuestion, type Question } from './question/question';
import { resolveQuestion } from './question/resolve';
import { bestFirst, topBy } from './rank/order';
import { isHeldByAny } from './rank/profile';
import { scoreMail, type Scores } from './rank/score';
import { weighWords, type WeighedWord } from './rank/weigh';
import { createIndexReader } from './retrieve/index-reader';
import { retrieve } from './retrieve/retrieve';
import { RESULT_LIMIT, type Focus, type SearchRequest, type SearchResult } from './search-result';
import { WEIGHTS } from './weights';

export interface Found extends Omit<SearchResult, 'schedule'> {
  /** The mail that is about the question's words, if it has words and a range. */
  onTopic: Set<number> | null;
}

export type Finder = (request: SearchRequest, now: Date) => Promise<Found>;

/** Each costs a scan of every text on the screen. */
const MAX_MARKED_WORDINGS = 12;

/** What to mark: the wordings that the listed mail holds, the weightiest first. */
function focusOf(question: Question, words: readonly WeighedWord[], listed: number[]): Focus {
  const weights = new Map<string, number>();
  const ideas = new Map<string, number>();
  for (const [idea, { wordings }] of words.filter((word) => !word.hint).entries()) {
    const held = wordings
      .filter(({ kind, profile }) => kind === 'typed' || isHeldByAny(profile, listed))
      .sort((a, b) => b.worth - a.worth)
      .slice(0, MAX_MARKED_WORDINGS);
    for (const { terms, worth } of held) {
      for (const term of terms) {
        if (worth / terms.length < (weights.get(term) ?? 0)) continue;
        weights.set(term, worth / terms.length);
        ideas.set(term, idea);
      }
    }
  }
  const required = question.filters.flatMap((it) =>
    (it.kind === 'subject' || it.kind === 'filename') && !it.negated ? focusOn(it.text).terms : [],
  );
  return {
    terms: [...weights]
      .map(([term, weight]): Focus['terms'][number] => ({ term, weight, idea: ideas.get(term) }))
      .concat(required),
    range: question.rangeMeans === 'mention' ? question.range : null,
    asksFor: question.asksFor,
  };
}

/** The likeliest correction of each word, if it found something. */
function correctionsOf(words: readonly WeighedWord[]): SearchResult['corrections'] {
  const used = words.flatMap(
    ({ wordings }) => wordings.find(({ standIn }) => standIn?.kind === 'correction')?.standIn ?? [],
  );
  return [...new Map(used.map(({ typed, word }) => [typed, { typed, used: word }])).values()];
}

/** The contenders that are about the same thing as the best. */
function onTopic({ contenders, aptness }: Scores): number[] {
  const best = contenders.reduce((most, serial) => Math.max(most, aptness[serial]!), 0);
  return contenders.filter((serial) => aptness[serial]! > WEIGHTS.onTopic * best);
}

function listOf(
  scores: Scores,
  question: Question,
  catalogue: Catalogue,
  today: Day,
  { order, limit = RESULT_LIMIT }: SearchRequest,
): { withWords: number[]; rangeOnly: number[] } {
  const byOrder = (serials: ArrayLike<number>, room: number): number[] =>
    topBy(serials, order === 'newest' ? catalogue.arrival : scores.score, catalogue, room);
  const withWords =
    order === 'newest'
      ? byOrder([...byOrder(membersOf(scores.matching), limit), ...scores.changes], limit)
      : bestFirst(scores, question, catalogue, today, limit);
  return { withWords, rangeOnly: byOrder(scores.rangeOnly, limit - withWords.length) };
}

/** Reads the question, scores every mail that it matches, and lists the best. */
export function createFinder(store: Store, openReader = createIndexReader): Finder {
  const readCatalogue = createCatalogueReader(store);
  const readerOf = perCatalogue((catalogue) => openReader(store, catalogue));

  return async (request, now) => {
    const question = await resolveQuestion(store, readQuestion(request, now, store.locale));
    const catalogue = await readCatalogue();
    const evidence = await retrieve(store, readerOf(catalogue), catalogue, question);
    const pace = createPacer();
    const words = weighWords(evidence);
    await pace();
    const today = dayOf(now);
    const scores = scoreMail(question, evidence, words, today, request.limit ?? RESULT_LIMIT);
    const { withWords, rangeOnly } = listOf(scores, question, catalogue, today, request);
    const { matching, changes, fit } = scores;

    const { kind, range, rangeMeans, filters, people } = question;
    const meant = words.filter((word) => !word.hint);
    const about = range && meant.length > 0 ? onTopic(scores) : null;
    return {
      text: request.text,
      kind,
      terms: [...new Set(meant.flatMap((it) => (hasUnspaced(it.typed) ? it.terms : [it.typed])))],
      range,
      rangeMeans,
      sender: people.find(({ role }) => role === 'from')?.name ?? null,
      corrections: correctionsOf(words),
      focus: focusOf(question, words, withWords),
      filters,
      count: sizeOf(matching) + changes.length + scores.rangeOnly.length,
      results: await readSummaries(store, [...withWords, ...rangeOnly]),
      rangeOnly: rangeOnly.length,
      nothingInRange: about !== null && !about.some((it) => fit?.of(it) ?? true),
      onTopic: about && new Set(about),
    };
  };
}
