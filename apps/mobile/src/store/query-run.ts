import type { Answer, SearchResult } from '@mailsearch/core';
import { create } from 'zustand';

export interface Answering {
  /** The results that the question was asked over. */
  search: SearchResult;
  via: Answer['madeBy'];
  /** Null while it is awaited. */
  answer: Answer | null;
}

interface QueryRunState {
  /** What is searched for: the field's text, trimmed, once typing has paused. */
  question: string;
  /** Counts the times that the app, not the keyboard, set the question. */
  rewrites: number;
  answering: Answering | null;
}

export const useQueryRun = create<QueryRunState>(() => ({
  question: '',
  rewrites: 0,
  answering: null,
}));

let asking = new AbortController();

/** Removes the answer and its stars, or cancels the wait for it. */
export function dropAnswer(): void {
  asking.abort();
  useQueryRun.setState({ answering: null });
}

/** Cancels any earlier request, and returns the signal that will cancel this one. */
export function beginAsking(): AbortSignal {
  dropAnswer();
  asking = new AbortController();
  return asking.signal;
}

export function setQuestion(text: string): void {
  const question = text.trim();
  if (question === useQueryRun.getState().question) return;
  dropAnswer();
  useQueryRun.setState({ question });
}

/** Sets the question and puts it in the field. */
export function rewriteQuestion(text: string): void {
  setQuestion(text);
  useQueryRun.setState(({ rewrites }) => ({ rewrites: rewrites + 1 }));
}
