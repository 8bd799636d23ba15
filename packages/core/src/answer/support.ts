import type { Message, Span } from '../model';
import { focusOn } from '../search/question/focus-on';
import { snippetOf } from '../search/present/snippet';
import type { Focus } from '../search/search-result';
import { lineAround } from '../text/lines';
import type { Answer } from './answers';
import { checkFacts, type Asking } from './fact-check';
import type { Offered } from './offer';

const PASSAGE_LENGTH = 240;
/** A table can hold the same figure thousands of times. */
const MAX_PLACES_PER_CLAIM = 20;

/** The lines of a span; of a very long line, only the part around it. */
function passageAround(body: string, span: Span): Span {
  return {
    start: Math.max(lineAround(body, span.start).start, span.start - PASSAGE_LENGTH / 2),
    end: Math.min(lineAround(body, span.end - 1).end, span.end + PASSAGE_LENGTH / 2),
  };
}

/** The passage that holds most of the claims, or else the one that a row would lead with. */
function passageOf(message: Message, evidence: (Span | null)[][], focus: Focus): Span | null {
  const claims = evidence.map((all) =>
    all.flatMap((it) => it ?? []).slice(0, MAX_PLACES_PER_CLAIM),
  );
  const [best] = claims
    .flat()
    .map((place) => {
      const { start, end } = passageAround(message.bodyText, place);
      const held = claims.filter((all) => all.some((it) => it.start >= start && it.end <= end));
      return { passage: { start, end }, count: held.length };
    })
    .sort((a, b) => b.count - a.count);
  if (best) return best.passage;
  const { lead } = snippetOf(message, focus);
  return lead && passageAround(message.bodyText, lead);
}

/** Where each source backs the answer up, and what none of them does. */
export function findSupport(
  answer: string,
  sources: readonly Offered[],
  asked: Asking & { focus: Focus },
): Pick<Answer, 'sources' | 'unverified'> {
  const claims = checkFacts(
    answer,
    sources.map(({ message }) => message),
    asked,
  );
  const focus = { ...asked.focus, terms: [...asked.focus.terms, ...focusOn(answer).terms] };
  return {
    sources: sources.map(({ summary, message }, index) => ({
      message: summary,
      passage: passageOf(
        message,
        claims.map(({ evidence }) => evidence[index] ?? []),
        focus,
      ),
    })),
    unverified: claims
      .filter(({ evidence }) => evidence.every((places) => places.length === 0))
      .map(({ start, end }) => ({ start, end })),
  };
}
