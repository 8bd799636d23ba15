import { useEffect } from 'react';
import { useAnswerRoute } from '@/shared/use-answer-route';
import { dropAnswer, useQueryRun, type Answering } from '@/store/query-run';
import { answerStands } from './answer-stands';
import type { Listing } from './use-listing';

/** The answer to show over a listing. One that no longer fits it is dropped for good. */
export function useAnswering(listing: Listing): Answering | null {
  const answering = useQueryRun((state) => state.answering);
  const route = useAnswerRoute();
  const search = listing.kind === 'found' ? listing.search : null;
  // The rows of the question before may still be on screen.
  const overItsRows = answering !== null && search?.text === answering.search.text;
  const outdated =
    answering !== null &&
    (listing.kind === 'welcome' ||
      listing.kind === 'emptyMailbox' ||
      (!route.isFetching && route.data?.via !== answering.via) ||
      (overItsRows && !answerStands(answering, search)));
  useEffect(() => {
    if (outdated) dropAnswer();
  }, [outdated]);
  return overItsRows && !outdated ? answering : null;
}
