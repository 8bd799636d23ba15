import type { Answer, Archive, SearchResult } from '@mailsearch/core';
import { createScriptedAnswerer } from '@mailsearch/testkit/scripted-answerer';
import {
  bareId,
  holdsFact,
  importInbox,
  readInboxes,
  type HouseholdInbox,
  type InboxQuestion,
} from './household-inbox';
import { percent } from './percent';

const FOR_EACH_INBOX = { answerable: 12, unanswerable: 3 };
/** The most that a phone's model is allowed. */
const MAX_REPLY_TOKENS = 256;
const ADMITS =
  /not in th(?:is|e) mail|(?:not|n['’]t) (?:\w+ )?(?:state|mention|contain|specif|provide|say|include)|no (?:information|mention)|書かれていません|(?:記載|情報)[^。]{0,6}(?:ません|ない)/i;

const MEASURES = [
  'fact in the prompt',
  'holds the fact',
  'names a source',
  'stars the right mail',
  'gives an outdated fact',
  'flagged though right',
  'admits no answer',
] as const;
type Verdicts = Partial<Record<(typeof MEASURES)[number], boolean>>;

interface Case {
  language: string;
  verdicts: Verdicts;
  detail: string;
}

/** Through the chat API that llama.cpp's server and its kin share. */
async function complete(server: URL, prompt: string): Promise<string> {
  const response = await fetch(new URL('v1/chat/completions', server), {
    method: 'POST',
    redirect: 'error',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      messages: [{ role: 'user', content: prompt }],
      temperature: 0,
      max_tokens: MAX_REPLY_TOKENS,
    }),
  });
  if (!response.ok) throw new Error(`The model's server replied ${response.status}`);
  const { choices } = (await response.json()) as { choices: { message: { content: string } }[] };
  return choices[0]?.message.content ?? '';
}

function evenly<Item>(items: readonly Item[], count: number): Item[] {
  const taken = Math.min(count, items.length);
  return Array.from({ length: taken }, (_, at) => items[Math.floor((at * items.length) / taken)]!);
}

function figuresOf(text: string): number[] {
  return (
    text
      .normalize('NFKC')
      .replace(/(?<=\d),(?=\d{3})/g, '')
      .match(/\d+/g) ?? []
  ).map(Number);
}

/** Whether `text` has each number of `words`, which has at least one. */
function hasFiguresOf(text: string, words: string): boolean {
  const [held, wanted] = [figuresOf(text), figuresOf(words)];
  return wanted.length > 0 && wanted.every((figure) => held.includes(figure));
}

function isAmong(ids: readonly string[], mail: { messageIdHeader: string | null }): boolean {
  return ids.includes(bareId(mail.messageIdHeader));
}

async function judge(
  archive: Archive,
  { want, fact, outdated = [] }: InboxQuestion,
  found: SearchResult,
  answer: Answer | null,
): Promise<Verdicts> {
  const text = answer?.text ?? '';
  const isRight = holdsFact(text, fact!) || hasFiguresOf(text, fact!);
  const oldIds = found.results.filter((mail) => isAmong(outdated, mail)).map(({ id }) => id);
  const old = await archive.search.messages(oldIds);
  return {
    'holds the fact': isRight,
    'names a source': answer?.closestMatchOnly === false,
    'stars the right mail': answer?.sources.some(({ message }) => isAmong(want, message)) ?? false,
    'gives an outdated fact':
      outdated.length === 0
        ? undefined
        : !isRight &&
          old.some((it) => hasFiguresOf(`${it.receivedAt} ${it.subject} ${it.bodyText}`, text)),
    'flagged though right': isRight ? answer?.unverified.length !== 0 : undefined,
  };
}

/** The results less the stories that answer the question. */
async function withoutAnswer(
  archive: Archive,
  { want, fact }: InboxQuestion,
  found: SearchResult,
): Promise<SearchResult> {
  const messages = await archive.search.messages(found.results.map(({ id }) => id));
  const stories = found.results
    .filter((mail, at) => isAmong(want, mail) || holdsFact(messages[at]?.bodyText ?? '', fact!))
    .map(({ story }) => story);
  return { ...found, results: found.results.filter(({ story }) => !stories.includes(story)) };
}

async function askAll(inbox: HouseholdInbox, server: URL): Promise<Case[]> {
  const answerer = createScriptedAnswerer({ reply: '' });
  const archive = await importInbox(inbox, answerer);
  const cases: Case[] = [];

  /** The model runs between two passes, as on a computer it can take more than the app's 20 s. */
  async function answerTo(
    found: SearchResult,
  ): Promise<{ prompt: string; reply: string; answer: Answer | null }> {
    const pass = (): Promise<Answer | null> =>
      archive.answers.answer(found, inbox.now, new AbortController().signal);
    answerer.prompts = [];
    await pass();
    const [prompt = ''] = answerer.prompts;
    const reply = prompt && (await complete(server, prompt));
    answerer.script = { reply };
    return { prompt, reply, answer: await pass() };
  }
  function note(
    { question, fact }: InboxQuestion,
    reply: string,
    shown: string | undefined,
    verdicts: Verdicts,
  ): void {
    const detail = JSON.stringify({ question, fact, reply, shown, ...verdicts });
    cases.push({ language: inbox.locale.slice(0, 2), verdicts, detail });
  }

  const withFact = inbox.questions.filter(({ fact }) => fact);
  for (const asked of evenly(withFact, FOR_EACH_INBOX.answerable)) {
    const found = await archive.search.find(asked.question, inbox.now);
    const { prompt, reply, answer } = await answerTo(found);
    note(asked, reply, answer?.text, {
      'fact in the prompt': holdsFact(prompt, asked.fact!),
      ...(await judge(archive, asked, found, answer)),
    });
  }

  const unanswerable: [InboxQuestion, SearchResult][] = [];
  for (const asked of withFact.filter(({ kind }) => kind === 'direct')) {
    const found = await archive.search.find(asked.question, inbox.now);
    const rest = await withoutAnswer(archive, asked, found);
    if (rest.kind === 'lookup' && rest.results.length > 0) unanswerable.push([asked, rest]);
  }
  for (const [asked, found] of evenly(unanswerable, FOR_EACH_INBOX.unanswerable)) {
    const { reply, answer } = await answerTo(found);
    note(asked, reply, answer?.text, { 'admits no answer': !answer || ADMITS.test(answer.text) });
  }
  await archive.close();
  return cases;
}

/** Puts inbox questions to a language model, through the app's own prompt and reader. */
export async function evaluateAnswers(
  dataDir: string,
  address: string | undefined,
  listsReplies: boolean,
): Promise<string[]> {
  if (!address) return ['answers: skipped without --model URL; see docs/answers.md'];
  const server = new URL(address);
  if (!['127.0.0.1', 'localhost', '[::1]'].includes(server.hostname))
    throw new Error('The model is sent mail, so it has to run on this computer');

  const cases: Case[] = [];
  for (const inbox of readInboxes(dataDir)) cases.push(...(await askAll(inbox, server)));
  const languages = [...new Set(cases.map(({ language }) => language))];
  const cell = (measure: keyof Verdicts, only?: string): string => {
    const judged = cases
      .filter(({ language }) => language === (only ?? language))
      .flatMap(({ verdicts }) => verdicts[measure] ?? []);
    const count = judged.filter(Boolean).length;
    return judged.length === 0
      ? '-'
      : `${count}/${judged.length} ${percent(count, judged.length)}%`;
  };
  const line = (label: string, cells: string[]): string =>
    label.padEnd(24) + cells.map((text) => text.padStart(15)).join('');
  return [
    ...(listsReplies ? cases.map(({ detail }) => detail) : []),
    line('answers', ['all', ...languages]),
    ...MEASURES.map((it) => line(it, [cell(it), ...languages.map((only) => cell(it, only))])),
  ];
}
