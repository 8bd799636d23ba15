import { createScriptedAnswerer } from '@mailsearch/testkit/scripted-answerer';
import { ask, type AskReply } from '../driver/ask';
import {
  bareId,
  holdsFact,
  importInbox,
  readInboxes,
  type HouseholdInbox,
  type InboxQuestion,
  type InboxSchedule,
} from './household-inbox';
import { percent } from './percent';

const MEASURES = [
  'first',
  'top five',
  'fact on the row',
  'fact in the prompt',
  'misleading',
  'changes marked',
  'falsely marked',
  'plans found',
  'lines that are plans',
  'outdated shown',
] as const;
type Measure = (typeof MEASURES)[number];
const FAULTS: readonly Measure[] = ['misleading', 'falsely marked', 'outdated shown'];
const VISIBLE_LENGTH = { ja: 60, other: 120 };

/** One case of one measure. `detail` is printed when it went wrong. */
interface Verdict {
  measure: Measure;
  holds: boolean;
  detail: string;
}

interface Case extends Verdict {
  inbox: string;
  kind: string;
  question: string;
}

function judgeLookup(inbox: HouseholdInbox, asked: InboxQuestion, reply: AskReply): Verdict[] {
  const { want, fact, outdated = [] } = asked;
  const [top] = reply.results;
  const rank = reply.results.findIndex((result) => want.includes(bareId(result.messageIdHeader)));
  const detail = `wanted at ${rank + 1}; first is ${top?.messageIdHeader} ${top?.subject}`;
  const verdicts: Verdict[] = [
    { measure: 'first', holds: rank === 0, detail },
    { measure: 'top five', holds: rank >= 0 && rank < 5, detail },
  ];
  if (fact) {
    const visible = VISIBLE_LENGTH[inbox.locale.startsWith('ja') ? 'ja' : 'other'];
    const row = [top?.subject ?? '', top?.snippet.slice(0, visible) ?? ''];
    verdicts.push(
      {
        measure: 'fact on the row',
        holds: rank === 0 && row.some((text) => holdsFact(text, fact)),
        detail: rank === 0 ? `${fact} is not in ${row.join(' / ')}` : 'not first',
      },
      { measure: 'fact in the prompt', holds: holdsFact(reply.prompt ?? '', fact), detail },
    );
  }
  if (outdated.length > 0) {
    const holds = !!top && outdated.includes(bareId(top.messageIdHeader)) && !top.changedBy;
    verdicts.push({ measure: 'misleading', holds, detail });
  }
  for (const { messageIdHeader, subject, changedBy } of reply.results.slice(0, 5)) {
    const label = inbox.labels.get(bareId(messageIdHeader));
    if (!label) continue;
    verdicts.push({
      measure: label.replacedBy ? 'changes marked' : 'falsely marked',
      holds: changedBy !== null,
      detail: `${messageIdHeader} ${subject}`,
    });
  }
  return verdicts;
}

function judgeSchedule({ want, outdated = [] }: InboxSchedule, reply: AskReply): Verdict[] {
  const plans = reply.schedule.filter((line) => line.state === 'plan');
  const gives = (line: (typeof plans)[number], date: string, ids: string[]): boolean =>
    line.date === date && ids.includes(bareId(line.messageIdHeader));
  return [
    ...want.map(({ date, messageIds }): Verdict => ({
      measure: 'plans found',
      holds: plans.some((line) => gives(line, date, messageIds)),
      detail: `${date} ${messageIds.join(' ')}`,
    })),
    ...plans.map((line): Verdict => ({
      measure: 'lines that are plans',
      holds: want.some(({ date, messageIds }) => gives(line, date, messageIds)),
      detail: `${line.date} ${line.messageIdHeader} ${line.lineText}`,
    })),
    ...outdated.map(({ date, messageId }): Verdict => ({
      measure: 'outdated shown',
      holds: plans.some((line) => gives(line, date, [messageId])),
      detail: `${date} ${messageId}`,
    })),
  ];
}

async function askAll(inbox: HouseholdInbox): Promise<Case[]> {
  const answerer = createScriptedAnswerer({ unavailable: 'notSupported' });
  const archive = await importInbox(inbox, answerer);
  const cases: Case[] = [];
  for (const asked of [...inbox.questions, ...inbox.schedules]) {
    const { question } = asked;
    const reply = await ask(archive, answerer, { ask: question, now: inbox.now, reply: 'Yes.' });
    const kind = 'kind' in asked ? asked.kind : 'schedule';
    const verdicts =
      'kind' in asked ? judgeLookup(inbox, asked, reply) : judgeSchedule(asked, reply);
    cases.push(...verdicts.map((verdict) => ({ ...verdict, inbox: inbox.name, kind, question })));
  }
  await archive.close();
  return cases;
}

function table(cases: Case[], by: 'inbox' | 'kind', measures: readonly Measure[]): string[] {
  const groups = [...new Set(cases.map((each) => each[by]))];
  const cell = (measure: Measure, group?: string): string => {
    const own = cases.filter((it) => it.measure === measure && (group ?? it[by]) === it[by]);
    return own.length > 0 ? percent(own.filter((it) => it.holds).length, own.length) : '-';
  };
  const line = (label: string, cells: string[]): string =>
    label.padEnd(22) + cells.map((text) => text.padStart(11)).join('');
  return [
    line(`% by ${by}`, ['all', ...groups]),
    ...measures.map((it) => line(it, [cell(it), ...groups.map((group) => cell(it, group))])),
    '',
  ];
}

export async function evaluateInboxes(dataDir: string, listsMisses: boolean): Promise<string[]> {
  const cases: Case[] = [];
  for (const inbox of readInboxes(dataDir)) cases.push(...(await askAll(inbox)));
  const lookups = cases.filter(({ kind }) => kind !== 'schedule');
  const misses = cases
    .filter(({ measure, holds }) => listsMisses && holds === FAULTS.includes(measure))
    .map((it) => `${it.measure} | ${it.inbox} ${it.kind} | ${it.question} | ${it.detail}`);
  return [
    ...misses,
    ...table(cases, 'inbox', MEASURES),
    ...table(lookups, 'kind', MEASURES.slice(0, 5)),
  ];
}
