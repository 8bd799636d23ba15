import {
  toQueryRun,
  type Archive,
  type MessageSummary,
  type QueryRun,
  type ScheduleLine,
} from '@mailsearch/core';
import type { ScriptedAnswerer } from '@mailsearch/testkit/scripted-answerer';
import type { AskRequest } from './requests';

const RESULTS_WITH_SNIPPETS = 10;

export interface AskReply extends QueryRun {
  count: number;
  results: (Pick<MessageSummary, 'id' | 'messageIdHeader' | 'subject' | 'promotion'> & {
    snippet: string;
    changedBy: string | null;
  })[];
  schedule: Pick<ScheduleLine, 'date' | 'time' | 'state' | 'lineText' | 'messageIdHeader'>[];
  prompt?: string;
}

export async function ask(
  archive: Archive,
  answerer: ScriptedAnswerer,
  { ask: text, now = new Date(), reply }: AskRequest,
): Promise<AskReply> {
  const scripted = typeof reply === 'string';
  answerer.script = scripted ? { reply } : { unavailable: 'notSupported' };
  answerer.prompts = [];

  const found = await archive.search.find(text, now);
  const run = toQueryRun(
    found,
    scripted ? await archive.answers.answer(found, now, new AbortController().signal) : null,
  );
  const shownIds = run.resultIds.slice(0, RESULTS_WITH_SNIPPETS);
  const previews = await archive.search.previews(shownIds, found.focus);
  return {
    ...run,
    count: found.count,
    results: found.results.map(({ id, messageIdHeader, subject, changedBy, promotion }, index) => ({
      id,
      messageIdHeader,
      subject,
      snippet: previews[index]?.snippet.text ?? '',
      changedBy: changedBy?.messageIdHeader ?? null,
      promotion,
    })),
    schedule: found.schedule.map(({ date, time, state, lineText, messageIdHeader }) => ({
      date,
      time,
      state,
      lineText,
      messageIdHeader,
    })),
    prompt: scripted ? answerer.prompts.join('\n') : undefined,
  };
}
