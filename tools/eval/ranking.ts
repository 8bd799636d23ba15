import { formatPerson } from '@mailsearch/core';
import type { DataSet, LabelledQuestion } from './data-sets';
import { openMailIndex } from '@mailsearch/testkit/mail-index';
import { percent } from './percent';
import { openPlainBm25 } from './plain-bm25';

/** Where the first right message stands, from 0; Infinity if it is not listed. */
interface Outcome {
  question: LabelledQuestion;
  ours: number;
  plain: number;
}

function position(
  results: { messageIdHeader: string | null }[],
  question: LabelledQuestion,
): number {
  const index = results.findIndex((result) =>
    question.messageIds.includes(result.messageIdHeader ?? ''),
  );
  return index < 0 ? Infinity : index;
}

async function askAll({ messages, questions }: DataSet): Promise<Outcome[]> {
  const index = await openMailIndex();
  const plain = openPlainBm25();
  const outcomes: Outcome[] = [];
  let addedUntil = '';
  for (const question of [...questions].sort((a, b) => a.now.getTime() - b.now.getTime())) {
    const now = question.now.toISOString();
    const arrived =
      now === addedUntil
        ? []
        : messages.filter(({ receivedAt }) => receivedAt > addedUntil && receivedAt <= now);
    addedUntil = now;
    await index.add(arrived);
    plain.add(arrived.map((mail) => ({ ...mail, from: formatPerson(mail.from) })));
    const { results } = await index.search.find(question.text, question.now);
    outcomes.push({
      question,
      ours: position(results, question),
      plain: position(plain.find(question.text), question),
    });
  }
  return outcomes;
}

function row(label: string, outcomes: Outcome[]): string {
  const scores = (['plain', 'ours'] as const).map((system) =>
    [1, 5]
      .map((top) =>
        percent(outcomes.filter((each) => each[system] < top).length, outcomes.length).padStart(5),
      )
      .join(' / '),
  );
  return `${label.padEnd(22)}${String(outcomes.length).padStart(9)}   ${scores.join('   ')}`;
}

const HEADING = `${'first / top five, %'.padEnd(22)}questions      plain BM25     Mail Search`;

export async function evaluateRanking(set: DataSet): Promise<string[]> {
  const outcomes = await askAll(set);
  const kinds = [...new Set(outcomes.map(({ question }) => question.kind))];
  const byKind = kinds.map((kind) =>
    row(
      `  ${kind}`,
      outcomes.filter(({ question }) => question.kind === kind),
    ),
  );
  return [HEADING, row(set.name, outcomes), ...(kinds.length > 1 ? byKind : []), ''];
}
