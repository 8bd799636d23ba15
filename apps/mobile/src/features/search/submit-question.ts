import { ServerError, type Archive } from '@mailsearch/core';
import { invalidateSettings, queryClient } from '@/shared/query-client';
import { beginAsking, dropAnswer, setQuestion, useQueryRun } from '@/store/query-run';
import { searchQuery } from './list-queries';

/** The only way that a question reaches a model or a server. */
export async function submitQuestion(archive: Archive, text: string): Promise<void> {
  setQuestion(text);
  const signal = beginAsking();
  try {
    const [search, route] = await Promise.all([
      queryClient.fetchQuery(searchQuery(archive)),
      archive.answers.route(),
    ]);
    void invalidateSettings();
    if (signal.aborted || route.via === 'none') return;
    if (!search?.text || search.kind !== 'lookup' || search.results.length === 0) return;

    useQueryRun.setState({ answering: { search, via: route.via, answer: null } });
    const answer = await archive.answers.answer(search, new Date(), signal);
    if (signal.aborted) return;
    useQueryRun.setState({ answering: answer && { search, via: route.via, answer } });
  } catch (error) {
    if (signal.aborted) return;
    // The list runs the same search, and says why that failed.
    if (!(error instanceof ServerError)) return dropAnswer();
    useQueryRun.setState(({ answering }) => ({
      answering: answering && { ...answering, failure: error.code },
    }));
  }
}
