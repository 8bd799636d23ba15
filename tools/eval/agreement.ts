import type { MailContent, SearchResult } from '@mailsearch/core';
import { readRawMail } from '@mailsearch/core/internals';
import { hamMessages } from '@mailsearch/testkit/ham';
import { openMailIndex } from '@mailsearch/testkit/mail-index';
import { openScanningSearch } from '@mailsearch/testkit/scanning-search';
import { HOUSEHOLD_NOW, readEnronSet } from './data-sets';
import { percent } from './percent';

const TOP = 10;
const MAILS_A_QUOTATION = 20;
const THREE_WORDS = /(?<=\s)[A-Za-z]+ [A-Za-z]+ [A-Za-z]+(?=\s)/g;

/** From the middle of the text, if it has any. */
function quotationOf({ bodyText }: MailContent): string | undefined {
  const all = bodyText.match(THREE_WORDS) ?? [];
  return all[all.length >> 1];
}

function topOf({ results }: Pick<SearchResult, 'results'>): string {
  return results
    .slice(0, TOP)
    .map(({ id }) => id)
    .join();
}

/** Whether search, on real mail, lists what reading and scoring every mail would. */
export async function evaluateAgreement(dataDir: string): Promise<string[]> {
  const { messages, questions } = await readEnronSet(dataDir);
  for (const raw of hamMessages()) messages.push(await readRawMail(raw, HOUSEHOLD_NOW));
  const index = await openMailIndex();
  await index.add(messages);
  const scan = await openScanningSearch(index.store);

  let agreeing = 0;
  for (const { text, now } of questions) {
    if (topOf(await index.search.find(text, now)) === topOf(await scan({ text }, now))) agreeing++;
  }
  let [quoted, found] = [0, 0];
  for (const mail of messages.filter((_, at) => at % MAILS_A_QUOTATION === 0)) {
    const quotation = quotationOf(mail);
    if (!quotation) continue;
    const request = { text: `"${quotation}"`, limit: messages.length };
    const { results } = await index.search.find(request, HOUSEHOLD_NOW);
    quoted++;
    if (results.some(({ messageIdHeader }) => messageIdHeader === mail.messageIdHeader)) found++;
  }
  return [
    `On ${messages.length} real mails, %`,
    `  the same top ${TOP} as scoring every mail  ${percent(agreeing, questions.length)} of ${questions.length}`,
    `  a three-word quotation finds its mail  ${percent(found, quoted)} of ${quoted}`,
    '',
  ];
}
