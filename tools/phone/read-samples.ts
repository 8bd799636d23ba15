import { findDates, readQuestion, readRawMail, tokenize } from '@mailsearch/core/internals';

export interface Samples {
  /** Each message's bytes, a character for each. */
  mails: string[];
  questions: string[];
}

const NOW = new Date('2025-10-08T03:00:00Z');

/** What the core makes of the samples. Both Node and the Hermes VM run this. */
export async function readSamples({ mails, questions }: Samples): Promise<unknown> {
  const messages = [];
  for (const mail of mails) {
    const bytes = Uint8Array.from(mail, (character) => character.charCodeAt(0));
    const content = await readRawMail(bytes, NOW);
    const dates = findDates(content.bodyText, new Date(content.receivedAt));
    messages.push({ ...content, dates, terms: tokenize(`${content.subject} ${content.bodyText}`) });
  }
  return { messages, questions: questions.map((question) => readQuestion(question, NOW)) };
}
