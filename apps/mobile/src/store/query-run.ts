import type { Answer, Day, SearchResult, ServerFailure } from '@mailsearch/core';
import { create } from 'zustand';
import { NO_CHOICES, type Asked, type Choices, type Overrides } from './choices';

export interface Answering {
  /** The results that the question was asked over. */
  search: SearchResult;
  via: Answer['madeBy'];
  /** Null while it is awaited, and after a failure. */
  answer: Answer | null;
  failure?: ServerFailure;
}

interface QueryRunState extends Asked {
  /** The serials of the rows, and the schedule's days, whose folds are open. */
  unfolded: (number | Day)[];
  /** Counts the times that the app, not the keyboard, set the question. */
  rewrites: number;
  answering: Answering | null;
}

/** Always the same array, so that a new question does not draw the old rows again. */
const ALL_FOLDED: QueryRunState['unfolded'] = [];

export const useQueryRun = create<QueryRunState>(() => ({
  question: '',
  choices: NO_CHOICES,
  overrides: {},
  unfolded: ALL_FOLDED,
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
  useQueryRun.setState({ question, overrides: {}, unfolded: ALL_FOLDED });
}

/** Another list is asked for, which starts at its top and has no answer yet. */
function relist(change: Partial<Asked>): void {
  const { overrides } = { ...useQueryRun.getState(), ...change };
  dropAnswer();
  useQueryRun.setState({
    ...change,
    overrides: { ...overrides, limit: undefined },
    unfolded: ALL_FOLDED,
  });
}

export function choose(change: Partial<Choices>): void {
  relist({ choices: { ...useQueryRun.getState().choices, ...change } });
}

export function override(change: Omit<Overrides, 'limit'>): void {
  relist({ overrides: { ...useQueryRun.getState().overrides, ...change } });
}

export function showUpTo(limit: number): void {
  useQueryRun.setState(({ overrides }) => ({ overrides: { ...overrides, limit } }));
}

export function toggleFold(fold: number | Day): void {
  useQueryRun.setState(({ unfolded }) => ({
    unfolded: unfolded.includes(fold)
      ? unfolded.filter((other) => other !== fold)
      : [...unfolded, fold],
  }));
}

/** Sets the question and puts it in the field. */
export function rewriteQuestion(text: string): void {
  setQuestion(text);
  useQueryRun.setState(({ rewrites }) => ({ rewrites: rewrites + 1 }));
}
