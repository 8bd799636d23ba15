import type { Message, Span } from '../model';
import { focusOn } from '../search/question/focus-on';
import { bestPassage } from '../search/present/passage';
import type { Focus } from '../search/search-result';
import { lineAround } from '../text/lines';
import type { Answer } from './answers';
import { checkFacts } from './facts';

const PASSAGE_LENGTH = 240;
/** A table can hold the same figure thousands of times. */
const MAX_PLACES_PER_FACT = 20;

/** The lines of a span; of a very long line, only the part around it. */
function passageAround(body: string, span: Span): Span {
  return {
    start: Math.max(lineAround(body, span.start).start, span.start - PASSAGE_LENGTH / 2),
    end: Math.min(lineAround(body, span.end - 1).end, span.end + PASSAGE_LENGTH / 2),
  };
}

function passageOfWords(body: string, focus: Focus): Span | null {
  const matches = bestPassage(body, focus, PASSAGE_LENGTH);
  return matches && passageAround(body, matches);
}

/** The passage that holds most of the facts. */
function passageOfFacts(body: string, evidence: Span[][]): Span | null {
  const facts = evidence.map((places) => places.slice(0, MAX_PLACES_PER_FACT));
  const candidates = facts
    .flat()
    .filter((place) => place.start < body.length)
    .map((place) => {
      const { start, end } = passageAround(body, place);
      const held = facts.filter((places) =>
        places.some((it) => it.start >= start && it.end <= end),
      );
      return { passage: { start, end }, count: held.length };
    });
  return candidates.sort((a, b) => b.count - a.count)[0]?.passage ?? null;
}

/** Where each source backs the answer up, and what none of them does. */
export function findSupport(
  answer: string,
  messages: readonly Message[],
  question: Focus,
  now: Date,
): Pick<Answer, 'sources' | 'unverified'> {
  const facts = checkFacts(answer, messages, now);
  const focus = { ...question, terms: [...question.terms, ...focusOn(answer).terms] };
  return {
    sources: messages.map(({ id, bodyText }, index) => {
      const evidence = facts.map((fact) => fact.evidence[index] ?? []);
      return {
        messageId: id,
        passage: passageOfFacts(bodyText, evidence) ?? passageOfWords(bodyText, focus),
      };
    }),
    unverified: facts
      .filter(({ evidence }) => evidence.every((places) => places.length === 0))
      .map(({ start, end }) => ({ start, end })),
  };
}
