// The browser preview loads this file too, so it imports nothing from Node.
import type { Message } from '@mailsearch/core';
import {
  BLANK_MAIL,
  focusOn,
  lineAround,
  readInsight,
  readQuestion,
  snippetOf,
} from '@mailsearch/core/internals';

const MAX_QUOTE_LENGTH = 240;
const MAIL = /<mail id="(\w+)">\n([^]*?)\n\n([^<]*)\n<\/mail>/g;

/** Quotes the line that a row would lead with, from the first offered mail that still holds. */
export function demoReply(prompt: string): string {
  const question = /<question>(.*)<\/question>/.exec(prompt)?.[1] ?? '';
  const mails = [...prompt.matchAll(MAIL)];
  const [, id, headers = '', bodyText = ''] =
    mails.find(([, , head]) => !/^Changed later/m.test(head ?? '')) ?? [];
  const subject = /^Subject: (.*)/m.exec(headers)?.[1] ?? '';
  const date = new Date(`${/^Date: (\S+)/m.exec(headers)?.[1] ?? '2000-01-01'}T12:00`);
  const mail = { ...BLANK_MAIL, subject, bodyText, receivedAt: date.toISOString() };
  const { facts, quoted, footers } = readInsight(mail, 'en-US');
  const focus = { ...focusOn(question), asksFor: readQuestion(question, date).asksFor };
  const { lead } = snippetOf({ ...mail, facts, quoted, footers } as Message, focus);
  if (!lead) return 'Not in this mail.';
  const line = {
    start: lineAround(bodyText, lead.start).start,
    end: lineAround(bodyText, lead.end - 1).end,
  };
  const { start, end } = line.end - line.start <= MAX_QUOTE_LENGTH ? line : lead;
  return `${bodyText.slice(start, end)}\nSources: ${id}`;
}
